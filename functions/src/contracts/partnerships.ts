import { z } from 'zod';

import { countDaysBetween, formatUtcDate, MS_PER_HOUR } from './localDates.ts';
import { dailyCountsSchema } from './partnerEvents.ts';
import { instantSchema, localDateSchema } from './primitives.ts';

export const MAX_PARTNERS = 10;

/** A member's latest sequence of consecutive check-in dates, in that member's own calendar. */
const checkInStreakSchema = z.object({
  startDate: localDateSchema,
  endDate: localDateSchema,
  lastCheckInAt: instantSchema,
});
export type CheckInStreak = z.infer<typeof checkInStreakSchema>;

const memberSchema = z.object({
  displayName: z.string(),
  checkInStreak: checkInStreakSchema.nullable(),
});

/** `partnerships/{partnershipId}`. `members` and `dailyCounts` are keyed by uid. */
export const partnershipDocumentSchema = z.object({
  /** `ended` exists only while the server deletes the partnership; clients cannot read it. */
  status: z.enum(['active', 'ended']),
  memberUids: z.array(z.string()).length(2),
  members: z.record(z.string(), memberSchema),
  dailyCounts: z.record(z.string(), dailyCountsSchema),
  createdAt: instantSchema,
});
export type PartnershipDocument = z.infer<typeof partnershipDocumentSchema>;

export function getPartnerUid(partnership: PartnershipDocument, ownUid: string): string {
  const partnerUid = partnership.memberUids.find((uid) => uid !== ownUid);
  if (!partnerUid) throw new Error('partnership.memberUids has no uid other than ownUid');
  return partnerUid;
}

/** Two days, and one hour for a daylight saving change. */
const MAX_CHECK_IN_INTERVAL_MS = 49 * MS_PER_HOUR;
const MIN_UTC_OFFSET_MS = -12 * MS_PER_HOUR;

/** The partner's time zone is not shared, so this is true if it is true in any time zone. */
function canPartnerExtendStreak(streak: CheckInStreak, now: Date): boolean {
  const earliestCurrentDate = formatUtcDate(now.getTime() + MIN_UTC_OFFSET_MS);
  return (
    countDaysBetween(streak.endDate, earliestCurrentDate) <= 1 &&
    now.getTime() - Date.parse(streak.lastCheckInAt) < MAX_CHECK_IN_INTERVAL_MS
  );
}

/** Counts the consecutive dates on which both members checked in, each by their own calendar. */
export function calculateSharedStreak(
  partnership: PartnershipDocument,
  viewer: { uid: string; today: string; now: Date },
): number {
  const own = partnership.members[viewer.uid]?.checkInStreak;
  const partner = partnership.members[getPartnerUid(partnership, viewer.uid)]?.checkInStreak;
  if (!own || countDaysBetween(own.endDate, viewer.today) > 1) return 0;
  if (!partner || !canPartnerExtendStreak(partner, viewer.now)) return 0;

  const startDate = own.startDate > partner.startDate ? own.startDate : partner.startDate;
  const endDate = own.endDate < partner.endDate ? own.endDate : partner.endDate;
  return Math.max(0, countDaysBetween(startDate, endDate) + 1);
}
