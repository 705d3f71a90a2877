import type { Href } from 'expo-router';
import { t } from 'i18next';
import BookOpen from 'lucide-react-native/icons/book-open';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Compass from 'lucide-react-native/icons/compass';
import FileText from 'lucide-react-native/icons/file-text';
import Flower2 from 'lucide-react-native/icons/flower-2';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Puzzle from 'lucide-react-native/icons/puzzle';
import Repeat from 'lucide-react-native/icons/repeat';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import Wind from 'lucide-react-native/icons/wind';

import type { Badge } from '~/components/common/IconBadge';

export const TOOL_LINKS = {
  breathing: { icon: Wind, tone: 'info', href: '/tools/breathing' },
  grounding: { icon: Hand, tone: 'success', href: '/tools/grounding' },
  meditation: { icon: Flower2, tone: 'primary', href: '/tools/meditation' },
  focus: { icon: Timer, tone: 'warning', href: '/tools/focus' },
  affirmations: { icon: Sparkles, tone: 'info', href: '/tools/affirmations' },
  journal: { icon: NotebookPen, tone: 'primary', href: '/journal' },
  assessments: { icon: ClipboardList, tone: 'info', href: '/assessments' },
  habits: { icon: Repeat, tone: 'success', href: '/habits' },
  goals: { icon: Target, tone: 'warning', href: '/goals' },
  lifeMap: { icon: Compass, tone: 'primary', href: '/planner/life-map' },
  routines: { icon: Sunrise, tone: 'info', href: '/planner/routines' },
  library: { icon: BookOpen, tone: 'warning', href: '/library' },
  games: { icon: Puzzle, tone: 'success', href: '/tools/games' },
  safetyPlan: { icon: ShieldCheck, tone: 'primary', href: '/tools/safety-plan' },
  resources: { icon: HeartHandshake, tone: 'info', href: '/tools/resources' },
  together: { icon: Users, tone: 'success', href: '/together' },
  summary: { icon: FileText, tone: 'primary', href: '/settings/summary' },
} satisfies Record<string, Badge & { href: Href }>;

export type ToolId = keyof typeof TOOL_LINKS;

export interface ToolLinkProps {
  toolId: ToolId;
  /** A current figure or state. It replaces the tool's fixed subtitle. */
  status?: string;
}

export function getToolBadge(toolId: ToolId): Badge {
  const { icon, tone } = TOOL_LINKS[toolId];
  return { icon, tone };
}

/** Returns the badge, route, title and subtitle of a tool. */
export function describeTool({ toolId, status }: ToolLinkProps) {
  return {
    ...TOOL_LINKS[toolId],
    title: t(`tools.links.${toolId}.title`),
    subtitle: status ?? t(`tools.links.${toolId}.subtitle`),
  };
}
