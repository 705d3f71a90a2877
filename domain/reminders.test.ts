import { createGoal, createHabit } from '~/tests/support/planningFactories';

import { pauseHabit } from './habitSchedule';
import { deriveReminderSchedule } from './reminders';

const THURSDAY = '2026-06-04';

function deriveSchedule({ habits = [], goals = [], ...settings }) {
  return deriveReminderSchedule({ settings, habits, goals }, THURSDAY);
}

describe('deriveReminderSchedule', () => {
  const habit = createHabit({ reminderAt: '08:00' });
  const goal = createGoal({ reminderAt: '18:00' });

  it('gives each daily reminder one trigger, the mood reminder first', () => {
    const schedule = deriveSchedule({ moodReminderAt: '21:00', habits: [habit], goals: [goal] });

    expect(schedule.map(({ route }) => route)).toEqual([
      '/mood/check-in',
      '/habits/habit-1',
      '/goals/goal-1',
    ]);
  });

  it('orders weekly triggers from the weekday of today', () => {
    const schedule = deriveSchedule({ habits: [{ ...habit, days: [0, 3, 4] }] });

    expect(schedule.map(({ weekday }) => weekday)).toEqual([4, 0, 3]);
  });

  it('omits paused habits and completed goals', () => {
    expect(
      deriveSchedule({
        habits: [pauseHabit(habit, THURSDAY)],
        goals: [{ ...goal, status: 'done' }],
      }),
    ).toEqual([]);
  });

  it.each([
    [false, [undefined, undefined]],
    [true, ['Walk', 'Run a 5K']],
  ])('with areTitlesShown %s has the titles %j', (areTitlesShown, expectedTitles) => {
    const schedule = deriveSchedule({ areTitlesShown, habits: [habit], goals: [goal] });

    expect(schedule.map(({ title }) => title)).toEqual(expectedTitles);
  });
});
