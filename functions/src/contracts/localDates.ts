// `new Date('yyyy-MM-dd')` is midnight UTC, so this arithmetic is independent of the time zone.

export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 24 * MS_PER_HOUR;

export function formatUtcDate(epochMs: number): string {
  return new Date(epochMs).toISOString().slice(0, 10);
}

export function shiftDate(localDate: string, dayCount: number): string {
  return formatUtcDate(Date.parse(localDate) + dayCount * MS_PER_DAY);
}

export function countDaysBetween(startDate: string, endDate: string): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MS_PER_DAY;
}

/** Returns the first date of the week that contains `localDate`. Weekday 0 is Sunday. */
export function getWeekStartDate(localDate: string, weekStartsOn: number): string {
  const weekday = new Date(localDate).getUTCDay();
  return shiftDate(localDate, -((weekday - weekStartsOn + 7) % 7));
}
