import type { LucideIcon } from 'lucide-react-native';
import Anchor from 'lucide-react-native/icons/anchor';
import Armchair from 'lucide-react-native/icons/armchair';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import Wind from 'lucide-react-native/icons/wind';

import type { ToolId } from '~/components/tools/toolLinks';
import type { Tone } from '~/constants/theme';

export const RESOURCE_PAGES = {
  suicidalThoughts: { icon: Anchor, tone: 'primary', relatedToolIds: ['safetyPlan', 'grounding'] },
  panicAttack: { icon: Wind, tone: 'info', relatedToolIds: ['breathing', 'grounding'] },
  findingHelp: { icon: Stethoscope, tone: 'info', relatedToolIds: ['assessments', 'summary'] },
  firstAppointment: { icon: Armchair, tone: 'warning', relatedToolIds: ['summary', 'journal'] },
  supportingSomeone: { icon: HandHeart, tone: 'success', relatedToolIds: ['grounding', 'journal'] },
} satisfies Record<string, { icon: LucideIcon; tone: Tone; relatedToolIds: ToolId[] }>;

export type ResourceId = keyof typeof RESOURCE_PAGES;

export function isResourceId(value: string): value is ResourceId {
  return Object.keys(RESOURCE_PAGES).includes(value);
}
