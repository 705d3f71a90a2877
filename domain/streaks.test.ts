import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';

import { listPastDays } from './habitDays';
import { ALL_WEEKDAYS } from './habits';
import { archiveHabit, changeSchedule, pauseHabit, resumeHabit } from './habitSchedule';
import { buildHabitHistory, calculateHabitTotals, calculateStreak } from './streaks';

const [MONDAY, WEDNESDAY, FRIDAY] = [1, 3, 5];
const JUNE_1_TO_3 = ['2026-06-01', '2026-06-02', '2026-06-03'];

describe('calculateStreak for a build habit', () => {
  const habit = createHabit();

  it('ignores today while it has no log', () => {
    expect(calculateStreak(habit, createHabitLogs(habit, JUNE_1_TO_3), '2026-06-04')).toBe(3);
  });

  it('counts a completion for today at once', () => {
    const logs = createHabitLogs(habit, [...JUNE_1_TO_3, '2026-06-04']);

    expect(calculateStreak(habit, logs, '2026-06-04')).toBe(4);
  });

  it('returns 0 when the last scheduled date has no log', () => {
    expect(calculateStreak(habit, createHabitLogs(habit, JUNE_1_TO_3), '2026-06-05')).toBe(0);
  });

  it('ignores a completion on an unscheduled date', () => {
    const logs = createHabitLogs(habit, JUNE_1_TO_3);

    expect(calculateStreak({ ...habit, days: [MONDAY, WEDNESDAY] }, logs, '2026-06-04')).toBe(2);
  });

  it('applies a schedule change from its date', () => {
    const original = createHabit({ days: [MONDAY, WEDNESDAY, FRIDAY] });
    const changed = { ...original, ...changeSchedule(original, ALL_WEEKDAYS, '2026-06-08') };
    const logs = createHabitLogs(habit, ['2026-06-01', '2026-06-03', '2026-06-05', '2026-06-08']);

    expect(calculateStreak(changed, logs, '2026-06-08')).toBe(4);
  });

  it.each([
    ['paused', pauseHabit],
    ['archived', archiveHabit],
  ])('skips the dates on which the habit was %s', (_state, deactivateHabit) => {
    const resumed = resumeHabit(deactivateHabit(habit, '2026-06-04'), '2026-06-07');
    const logs = createHabitLogs(habit, [...JUNE_1_TO_3, '2026-06-07']);

    expect(calculateStreak(resumed, logs, '2026-06-07')).toBe(4);
  });

  it('keeps the completion of the date on which a pause starts', () => {
    const logs = createHabitLogs(habit, JUNE_1_TO_3);

    expect(calculateStreak(pauseHabit(habit, '2026-06-03'), logs, '2026-06-09')).toBe(3);
  });

  it('counts across the start of daylight saving time in New York', () => {
    const logs = createHabitLogs(habit, ['2026-03-07', '2026-03-08', '2026-03-09']);

    expect(calculateStreak(createHabit({ localDate: '2026-03-07' }), logs, '2026-03-09')).toBe(3);
  });

  it('starts at a log that precedes the creation date', () => {
    const logs = createHabitLogs(habit, ['2026-05-30', '2026-05-31', '2026-06-01']);

    expect(calculateStreak(habit, logs, '2026-06-01')).toBe(3);
  });

  it('ignores the logs of other habits', () => {
    const logs = createHabitLogs(createHabit({ id: 'other' }), JUNE_1_TO_3);

    expect(calculateStreak(habit, logs, '2026-06-03')).toBe(0);
  });
});

describe('calculateStreak for a reduce habit', () => {
  const habit = createHabit({ direction: 'reduce' });

  it('counts the whole days since the last lapse', () => {
    expect(calculateStreak(habit, createHabitLogs(habit, ['2026-06-03']), '2026-06-06')).toBe(2);
  });

  it('returns 0 for a lapse today', () => {
    expect(calculateStreak(habit, createHabitLogs(habit, ['2026-06-06']), '2026-06-06')).toBe(0);
  });

  it('counts from the creation date without a lapse', () => {
    expect(calculateStreak(habit, [], '2026-06-06')).toBe(5);
  });
});

describe('calculateHabitTotals', () => {
  const habit = createHabit();
  const logs = createHabitLogs(habit, JUNE_1_TO_3);
  const calculateTotalsOn = (today) =>
    calculateHabitTotals(buildHabitHistory(habit, logs, today), 'pending');

  it('keeps the best streak after a missed date', () => {
    expect(calculateTotalsOn('2026-06-05')).toEqual({
      streak: 0,
      bestStreak: 3,
      recentPercentage: 75,
      isStreakBroken: true,
    });
  });

  it('limits the rate to the 30 dates that end with today', () => {
    expect(calculateTotalsOn('2026-07-02').recentPercentage).toBe(3);
  });

  it('reports no rate and no broken streak on the first date', () => {
    expect(calculateTotalsOn('2026-06-01')).toEqual({
      streak: 0,
      bestStreak: 0,
      isStreakBroken: false,
    });
  });
});

describe('listPastDays', () => {
  it('returns the dates from the start to yesterday', () => {
    const habit = createHabit();

    expect(listPastDays(habit, createHabitLogs(habit, ['2026-06-02']), '2026-06-03')).toEqual([
      { date: '2026-06-01', status: 'missed' },
      { date: '2026-06-02', status: 'done' },
    ]);
  });
});
