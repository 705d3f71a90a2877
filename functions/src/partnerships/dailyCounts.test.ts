import { expect, it } from 'vitest';

import { applyCount, isDateInRange } from './dailyCounts.ts';

const today = '2026-06-05';

it.each([
  ['2026-04-30', false],
  ['2026-05-01', true],
  ['2026-06-06', true],
  ['2026-06-07', false],
])('isDateInRange(%s) is %s on 5 June', (localDate, expected) => {
  expect(isDateInRange(localDate, today)).toBe(expected);
});

it("replaces the date's count", () => {
  expect(applyCount({ [today]: 3 }, { localDate: today, count: 1 }, today)).toEqual({ [today]: 1 });
});

it('removes the date when the count is 0', () => {
  expect(applyCount({ [today]: 3 }, { localDate: today, count: 0 }, today)).toEqual({});
});

it('prunes dates that are older than 35 days', () => {
  const dailyCounts = { '2026-04-30': 1, '2026-05-01': 2 };

  expect(applyCount(dailyCounts, { localDate: today, count: 1 }, today)).toEqual({
    '2026-05-01': 2,
    [today]: 1,
  });
});
