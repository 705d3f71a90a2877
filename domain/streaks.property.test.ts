import fc from 'fast-check';

import { createHabit } from '~/tests/support/planningFactories';
import { addLocalDays, getWeekday } from '~/utils/dates';

import { ALL_WEEKDAYS, buildHabitLog, HABIT_DIRECTIONS } from './habits';
import { changeSchedule, pauseHabit, resumeHabit } from './habitSchedule';
import { calculateStreak } from './streaks';

/** The simulated range includes a month boundary and the start of daylight saving time. */
const FIRST_DATE = '2026-02-24';

const weekdaysArbitrary = fc.subarray(ALL_WEEKDAYS, { minLength: 1 });
const dayArbitrary = fc.record({
  action: fc.constantFrom(
    'none',
    'none',
    'none',
    'none',
    'pause',
    'resume',
    'resume',
    'reschedule',
  ),
  days: weekdaysArbitrary,
  done: fc.constantFrom(true, true, true, true, true, undefined, undefined, false),
});
const scenarioArbitrary = fc.record({
  direction: fc.constantFrom(...HABIT_DIRECTIONS),
  initialDays: weekdaysArbitrary,
  creationIndex: fc.nat(4),
  inputs: fc.array(dayArbitrary, { minLength: 1, maxLength: 60, size: 'max' }),
});

function calculateActualStreak({ direction, initialDays, creationIndex, inputs }) {
  let habit = createHabit({
    direction,
    days: initialDays,
    localDate: addLocalDays(FIRST_DATE, creationIndex),
  });
  const logs = [];

  inputs.forEach(({ action, days, done }, index) => {
    const date = addLocalDays(FIRST_DATE, index);
    if (done !== undefined) logs.unshift(buildHabitLog(habit.id, date, done));
    if (index < creationIndex) return;
    if (action === 'pause') habit = pauseHabit(habit, date);
    if (action === 'resume') habit = resumeHabit(habit, date);
    if (action === 'reschedule') habit = { ...habit, ...changeSchedule(habit, days, date) };
  });
  return calculateStreak(habit, logs, addLocalDays(FIRST_DATE, inputs.length - 1));
}

/** Keeps a counter day by day, with no stored schedule history or pause range. */
function calculateExpectedStreak({ direction, initialDays, creationIndex, inputs }) {
  let currentDays = initialDays;
  let isPaused = false;
  let hasStarted = false;
  let streak = 0;

  inputs.forEach(({ action, days, done }, index) => {
    const isCreated = index >= creationIndex;
    if (isCreated && action === 'pause') isPaused = true;
    if (isCreated && action === 'resume') isPaused = false;
    if (isCreated && action === 'reschedule') currentDays = days;
    hasStarted ||= isCreated || done !== undefined;
    if (!hasStarted || !currentDays.includes(getWeekday(addLocalDays(FIRST_DATE, index)))) return;

    const isToday = index === inputs.length - 1;
    if (done === undefined && (isPaused || isToday)) return;
    streak = (done ?? direction === 'reduce') ? streak + 1 : 0;
  });
  return streak;
}

it('equals a naive day-by-day count', () => {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      expect(calculateActualStreak(scenario)).toBe(calculateExpectedStreak(scenario));
    }),
    { seed: 1, numRuns: 1000 },
  );
});
