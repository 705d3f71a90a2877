import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';

import { buildHabit } from './habitDraft';

const habit = createHabit({ localDate: '2026-06-05' });
const draft = { ...habit, days: [1, 3, 5] };

it('replaces the schedule of a habit that was created today', () => {
  expect(buildHabit(draft, habit, [], '2026-06-05').pastSchedules).toEqual([]);
});

it('keeps the earlier schedule of a habit that has a log before today', () => {
  const logs = createHabitLogs(habit, ['2026-06-04']);

  expect(buildHabit(draft, habit, logs, '2026-06-05').pastSchedules).toEqual([
    { days: [0, 1, 2, 3, 4, 5, 6], endDate: '2026-06-04' },
  ]);
});
