import { z } from 'zod';

import { countDaysBetween, type LocalDate } from '~/utils/dates';

import { instantSchema, recordSchema } from './records';

export const AFFIRMATION_THEMES = [
  'kindness',
  'worry',
  'hardDays',
  'rest',
  'courage',
  'connection',
] as const;
export const MAX_AFFIRMATION_LENGTH = 160;

export const customAffirmationSchema = recordSchema.extend({
  createdAt: instantSchema,
  text: z.string().min(1),
});

export type CustomAffirmation = z.infer<typeof customAffirmationSchema>;

export interface Affirmation {
  id: string;
  theme: (typeof AFFIRMATION_THEMES)[number] | 'custom';
  text: string;
}

export type AffirmationFilter = Affirmation['theme'] | 'all' | 'favorites';

/** Alternates between `groups`, and starts one item later on each date. */
export function interleaveGroupsForDate<Item>(groups: readonly Item[][], date: LocalDate): Item[] {
  const rowCount = Math.max(...groups.map((group) => group.length));
  const items = Array.from({ length: rowCount }, (_, index) =>
    groups.flatMap((group) => group.slice(index, index + 1)),
  ).flat();
  const startIndex = countDaysBetween('2000-01-01', date) % items.length;
  return [...items.slice(startIndex), ...items.slice(0, startIndex)];
}
