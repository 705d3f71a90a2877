import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';

import { listHabitOutcomes } from './habitOutcomes';

function getOutcome(habit, logDates) {
  return listHabitOutcomes(
    [habit],
    createHabitLogs(habit, logDates),
    '2026-06-03',
    '2026-06-05',
  )[0];
}

it('covers the dates from startDate to yesterday', () => {
  expect(getOutcome(createHabit(), ['2026-06-02', '2026-06-04'])).toMatchObject({
    dueDates: ['2026-06-03', '2026-06-04'],
    doneDates: ['2026-06-04'],
  });
});

it('includes today once it has a log', () => {
  expect(getOutcome(createHabit(), ['2026-06-05']).doneDates).toEqual(['2026-06-05']);
});

it('omits the dates before the habit started', () => {
  expect(getOutcome(createHabit({ localDate: '2026-06-04' }), []).dueDates).toEqual(['2026-06-04']);
});

it('counts the dates without a lapse for a reduce habit', () => {
  const habit = createHabit({ direction: 'reduce' });

  expect(getOutcome(habit, ['2026-06-03']).doneDates).toEqual(['2026-06-04']);
});
