import { expect, it } from 'vitest';

import { calculateSharedStreak } from './partnerships.ts';

function createStreak(startDate, endDate, lastCheckInAt = `${endDate}T09:00:00Z`) {
  return { startDate, endDate, lastCheckInAt };
}

function calculateStreak({ own, partner, today, now = `${today}T12:00:00Z` }) {
  const partnership = {
    memberUids: ['own', 'partner'],
    members: { own: { checkInStreak: own }, partner: { checkInStreak: partner } },
  };
  return calculateSharedStreak(partnership, { uid: 'own', today, now: new Date(now) });
}

const threeDays = createStreak('2026-06-01', '2026-06-03');
const fiveDays = createStreak('2026-06-01', '2026-06-05');

it('returns 0 until both members have checked in', () => {
  expect(calculateStreak({ own: threeDays, partner: null, today: '2026-06-03' })).toBe(0);
});

it('counts the dates on which both members checked in', () => {
  const partner = createStreak('2026-06-02', '2026-06-03');

  expect(calculateStreak({ own: threeDays, partner, today: '2026-06-03' })).toBe(2);
});

it("keeps the streak before today's check-ins", () => {
  expect(calculateStreak({ own: threeDays, partner: threeDays, today: '2026-06-04' })).toBe(3);
});

it('returns 0 after the viewer misses a date', () => {
  expect(calculateStreak({ own: threeDays, partner: fiveDays, today: '2026-06-05' })).toBe(0);
});

it('returns 0 after the partner misses a date', () => {
  expect(calculateStreak({ own: fiveDays, partner: threeDays, today: '2026-06-05' })).toBe(0);
});

it('keeps the streak on 5 June in Tokyo while it is 4 June for a partner in Los Angeles', () => {
  const partner = createStreak('2026-06-01', '2026-06-03', '2026-06-03T07:00:00-07:00');
  const now = '2026-06-04T23:00:00-07:00';

  expect(calculateStreak({ own: fiveDays, partner, today: '2026-06-05', now })).toBe(3);
});
