import { expect, it } from 'vitest';

import { calculateWeeklyCount } from './commitments.ts';

// 31 May and 7 June 2026 are Sundays.
const dailyCounts = { '2026-05-30': 1, '2026-05-31': 2, '2026-06-01': 4, '2026-06-07': 8 };

it.each([
  ['Monday', 1, 12],
  ['Sunday', 0, 6],
  ['Saturday', 6, 7],
])('sums the week that starts on %s', (_weekday, weekStartsOn, expectedCount) => {
  expect(calculateWeeklyCount(dailyCounts, '2026-06-03', weekStartsOn)).toBe(expectedCount);
});

it('returns 0 for a week without counts', () => {
  expect(calculateWeeklyCount(dailyCounts, '2026-06-08', 1)).toBe(0);
});
