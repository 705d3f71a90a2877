import { createHabit, createRoutineBlock } from '~/tests/support/planningFactories';

import { buildTimeline } from './timeline';

const THURSDAY = '2026-06-04';

function listTitles(blocks, habits) {
  return buildTimeline(blocks, habits, THURSDAY).flatMap(({ items }) =>
    items.map((item) => (item.block ?? item.habit).title),
  );
}

describe('buildTimeline', () => {
  it('lists habits without a slot after the evening', () => {
    expect(
      listTitles([createRoutineBlock({ slot: 'evening' })], [createHabit({ routineSlot: 'any' })]),
    ).toEqual(['Shower', 'Walk']);
  });

  it('inserts a habit between blocks by its reminder time', () => {
    const blocks = [
      createRoutineBlock({ title: 'Eat', time: '08:00', order: 2 }),
      createRoutineBlock({ time: '07:00' }),
    ];

    expect(
      listTitles(blocks, [createHabit({ routineSlot: 'morning', reminderAt: '07:30' })]),
    ).toEqual(['Shower', 'Walk', 'Eat']);
  });

  it.each([
    ['unscheduled', { days: [1] }],
    ['paused', { pauses: [{ startDate: THURSDAY }] }],
    ['paused for one day', { pauses: [{ startDate: THURSDAY, endDate: THURSDAY }] }],
    ['archived', { isArchived: true }],
  ])('omits a habit that is %s', (_state, overrides) => {
    expect(listTitles([], [createHabit(overrides)])).toEqual([]);
  });
});
