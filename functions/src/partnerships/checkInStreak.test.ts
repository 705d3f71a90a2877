import { expect, it } from 'vitest';

import { applyCheckIn } from './checkInStreak.ts';

const at = '2026-06-05T12:00:00.000Z';
const streak = {
  startDate: '2026-06-01',
  endDate: '2026-06-03',
  lastCheckInAt: '2026-06-03T12:00:00.000Z',
};

it('starts a streak on the first check-in', () => {
  expect(applyCheckIn(null, { localDate: '2026-06-05', at })).toEqual({
    startDate: '2026-06-05',
    endDate: '2026-06-05',
    lastCheckInAt: at,
  });
});

it.each([
  ['keeps the dates on the same date', '2026-06-03', '2026-06-01'],
  ['extends the streak on the next date', '2026-06-04', '2026-06-01'],
  ['restarts the streak after a missed date', '2026-06-05', '2026-06-05'],
])('%s', (_title, localDate, expectedStartDate) => {
  expect(applyCheckIn(streak, { localDate, at })).toEqual({
    startDate: expectedStartDate,
    endDate: localDate,
    lastCheckInAt: at,
  });
});

it('ignores an earlier date', () => {
  expect(applyCheckIn(streak, { localDate: '2026-06-02', at })).toEqual(streak);
});
