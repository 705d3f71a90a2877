import { t } from 'i18next';
import Hand from 'lucide-react-native/icons/hand';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';

import type { Fact } from '~/components/common/FactList';

const FACT_BADGES = [
  { id: 'checkIns', icon: Hand, tone: 'primary' },
  { id: 'counts', icon: Hash, tone: 'info' },
  { id: 'privacy', icon: Lock, tone: 'success' },
] as const;

/** Returns what a partnership shares and what it never shares. */
export function listPartnerFacts(): Fact[] {
  return FACT_BADGES.map(({ id, ...badge }) => ({
    ...badge,
    title: t(`together.facts.${id}.title`),
    subtitle: t(`together.facts.${id}.subtitle`),
  }));
}
