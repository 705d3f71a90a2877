import { MS_PER_MINUTE } from '~/utils/dates';

import { buildFocusSession, sumWeekFocusMinutes } from './focusSessions';
import { createRunningTimer } from './timers';

const START = new Date('2026-06-01T23:50:00');
const timer = createRunningTimer('focus', 'session', 25, START);
const endTimerAfter = (minutes) =>
  buildFocusSession(timer, START.getTime() + minutes * MS_PER_MINUTE);

describe('buildFocusSession', () => {
  it.each([
    [18, { minutes: 18, completed: false }],
    [24.99, { minutes: 24, completed: false }],
    [25, { minutes: 25, completed: true }],
    [40, { minutes: 25, completed: true }],
  ])('ends a 25-minute timer after %d minutes as %j', (elapsedMinutes, expected) => {
    expect(endTimerAfter(elapsedMinutes)).toMatchObject(expected);
  });

  it('returns no session under one minute', () => {
    expect(endTimerAfter(0.9)).toBeUndefined();
  });

  it('keeps the start date of a session that passes midnight', () => {
    expect(endTimerAfter(25).localDate).toBe('2026-06-01');
  });
});

describe('sumWeekFocusMinutes', () => {
  const sessions = [
    { localDate: '2026-05-30', minutes: 50 },
    { localDate: '2026-05-31', minutes: 15 },
    { localDate: '2026-06-01', minutes: 25 },
  ];

  it.each([
    [0, 40],
    [1, 25],
    [6, 90],
  ])('starts the week on weekday %i', (firstWeekday, expectedMinutes) => {
    expect(sumWeekFocusMinutes(sessions, '2026-06-04', firstWeekday)).toBe(expectedMinutes);
  });
});
