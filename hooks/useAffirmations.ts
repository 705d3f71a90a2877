import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AFFIRMATION_THEMES,
  interleaveGroupsForDate,
  type Affirmation,
  type AffirmationFilter,
} from '~/domain/affirmations';
import { customAffirmationStore, favoriteAffirmationStore } from '~/stores/affirmations';

import { useRecords } from './useCollection';
import { useToday } from './useToday';

/** Returns the affirmations that match `filter`. The stores must be loaded. */
export function useAffirmations(filter: AffirmationFilter): Affirmation[] {
  const { t } = useTranslation();
  const today = useToday();
  const customRecords = useRecords(customAffirmationStore);
  // Read once, so that a card stays listed after its favourite is removed.
  const [favoriteIds] = useState(() => favoriteAffirmationStore.getRecords().map(({ id }) => id));

  const bundledGroups = AFFIRMATION_THEMES.map((theme) => {
    const lines: Record<string, string> = t(`affirmations.lines.${theme}`, { returnObjects: true });
    return Object.entries(lines).map(([key, text]) => ({ id: `${theme}.${key}`, theme, text }));
  });
  const affirmations: Affirmation[] = [
    ...customRecords.map(({ id, text }) => ({ id, text, theme: 'custom' as const })),
    ...interleaveGroupsForDate(bundledGroups, today),
  ];

  if (filter === 'all') return affirmations;
  return affirmations.filter(({ id, theme }) =>
    filter === 'favorites' ? favoriteIds.includes(id) : theme === filter,
  );
}
