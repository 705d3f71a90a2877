import { z } from 'zod';

import { documentIdSchema, instantSchema, localDateSchema } from './primitives.ts';

export const CHECK_IN_TEMPLATE_IDS = ['checkingIn', 'goingWell', 'needEncouragement'] as const;

export const CELEBRATION_TEMPLATE_IDS = [
  'proudOfYou',
  'wellDone',
  'keepGoing',
  'thinkingOfYou',
  'thankYou',
] as const;

export const COUNT_TEMPLATE_ID = 'habitsCompleted';
export const MAX_DAILY_COUNT = 99;
/** An older `localDate` is rejected with `dateOutOfRange` and pruned from daily counts. */
export const MAX_EVENT_AGE_DAYS = 35;
export const FEED_PAGE_SIZE = 20;

const checkInSchema = z.strictObject({
  type: z.literal('checkin'),
  templateId: z.enum(CHECK_IN_TEMPLATE_IDS),
});

const celebrationSchema = z.strictObject({
  type: z.literal('celebration'),
  templateId: z.enum(CELEBRATION_TEMPLATE_IDS),
});

const countUpdateSchema = z.strictObject({
  type: z.literal('countUpdate'),
  templateId: z.literal(COUNT_TEMPLATE_ID),
  /** The total for `localDate`, not an increment. 0 deletes the stored event. */
  count: z.int().min(0).max(MAX_DAILY_COUNT),
  /** Absent for the total of all habits that are shared with this partner. */
  commitmentId: documentIdSchema.optional(),
});

function createEventSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.discriminatedUnion('type', [
    checkInSchema.extend(shape),
    celebrationSchema.extend(shape),
    countUpdateSchema.extend(shape),
  ]);
}

export const partnerEventRequestSchema = createEventSchema({
  partnershipId: documentIdSchema,
  localDate: localDateSchema,
});
export type PartnerEventRequest = z.infer<typeof partnerEventRequestSchema>;

/** `partnerships/{partnershipId}/events/{eventId}` */
export const partnerEventDocumentSchema = createEventSchema({
  senderUid: z.string(),
  localDate: localDateSchema,
  at: instantSchema,
});
export type PartnerEventDocument = z.infer<typeof partnerEventDocumentSchema>;

/** Counts by local date. A date whose count is 0 has no key. */
export const dailyCountsSchema = z.record(localDateSchema, z.int().positive());
export type DailyCounts = z.infer<typeof dailyCountsSchema>;
