import { countDaysBetween } from '../contracts/localDates.ts';
import { MAX_EVENT_AGE_DAYS, type DailyCounts } from '../contracts/partnerEvents.ts';

/** A phone's date is at most one day ahead of `utcDate`. */
export function isDateInRange(localDate: string, utcDate: string): boolean {
  const ageDays = countDaysBetween(localDate, utcDate);
  return ageDays >= -1 && ageDays <= MAX_EVENT_AGE_DAYS;
}

/** Every member has a key from the start, so an empty map does not reveal a withdrawn count. */
export function createEmptyCounts(memberUids: string[]): Record<string, DailyCounts> {
  return Object.fromEntries(memberUids.map((uid) => [uid, {}]));
}

/** Sets the count of one date, and drops zero counts and dates that are out of range. */
export function applyCount(
  dailyCounts: DailyCounts | undefined,
  update: { localDate: string; count: number },
  utcDate: string,
): DailyCounts {
  const entries = Object.entries({ ...dailyCounts, [update.localDate]: update.count });
  return Object.fromEntries(
    entries.filter(([date, count]) => count > 0 && isDateInRange(date, utcDate)),
  );
}
