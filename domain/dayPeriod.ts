export const DAY_PERIODS = ['morning', 'afternoon', 'evening'] as const;

export type DayPeriod = (typeof DAY_PERIODS)[number];

/** `hour` is 0 to 23. The hours before 05:00 belong to the evening. */
export function getDayPeriod(hour: number): DayPeriod {
  if (hour < 5 || hour >= 17) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}
