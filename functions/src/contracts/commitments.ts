import { z } from 'zod';

import { getWeekStartDate } from './localDates.ts';
import { dailyCountsSchema, type DailyCounts } from './partnerEvents.ts';
import { instantSchema } from './primitives.ts';

export const COMMITMENT_TEMPLATE_IDS = [
  'move',
  'goOutside',
  'meditate',
  'journal',
  'read',
  'windDown',
  'reachOut',
  'keepHabit',
] as const;
export type CommitmentTemplateId = (typeof COMMITMENT_TEMPLATE_IDS)[number];

/** Proposed and active commitments in one partnership. */
export const MAX_COMMITMENTS = 5;
export const MAX_WEEKLY_TARGET = 21;

export const commitmentTermsSchema = z.object({
  templateId: z.enum(COMMITMENT_TEMPLATE_IDS),
  weeklyTarget: z.int().min(1).max(MAX_WEEKLY_TARGET),
  /** The proposer's first weekday (0 is Sunday). Both phones use it, so their totals agree. */
  weekStartsOn: z.int().min(0).max(6),
});

/** `partnerships/{partnershipId}/commitments/{commitmentId}`. Declining or ending deletes it. */
export const commitmentDocumentSchema = commitmentTermsSchema.extend({
  status: z.enum(['proposed', 'active']),
  proposerUid: z.string(),
  /** Keyed by uid. */
  dailyCounts: z.record(z.string(), dailyCountsSchema),
  createdAt: instantSchema,
});
export type CommitmentDocument = z.infer<typeof commitmentDocumentSchema>;

/** Sums one member's counts in the week that contains `localDate`. */
export function calculateWeeklyCount(
  dailyCounts: DailyCounts | undefined,
  localDate: string,
  weekStartsOn: number,
): number {
  const weekStartDate = getWeekStartDate(localDate, weekStartsOn);
  return Object.entries(dailyCounts ?? {})
    .filter(([date]) => getWeekStartDate(date, weekStartsOn) === weekStartDate)
    .reduce((total, [, count]) => total + count, 0);
}
