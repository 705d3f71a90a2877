import { createGoal, createMilestone } from '~/tests/support/planningFactories';

import { getGoalChanges, listDueMilestones, listTodayGoals } from './goals';

const TODAY = '2026-06-04';

describe('listDueMilestones', () => {
  it.each([
    ['overdue', { dueDate: '2026-06-01' }, 1],
    ['due today', { dueDate: TODAY }, 1],
    ['completed today', { dueDate: TODAY, done: true, completionDate: TODAY }, 1],
    ['completed earlier', { dueDate: TODAY, done: true, completionDate: '2026-06-03' }, 0],
    ['due tomorrow', { dueDate: '2026-06-05' }, 0],
    ['undated', {}, 0],
  ])('filters a milestone that is %s', (_state, overrides, expectedCount) => {
    const goal = createGoal({ milestones: [createMilestone(overrides)] });

    expect(listDueMilestones(goal, TODAY)).toHaveLength(expectedCount);
  });
});

describe('listTodayGoals', () => {
  it('returns the active goals that are due or have a reminder', () => {
    const goals = [
      createGoal({ id: 'reminder', reminderAt: '18:00' }),
      createGoal({ id: 'due', dueDate: TODAY }),
      createGoal({ id: 'future', dueDate: '2026-07-01' }),
      createGoal({ id: 'done', reminderAt: '18:00', status: 'done' }),
    ];

    expect(listTodayGoals(goals, TODAY).map(({ id }) => id)).toEqual(['due', 'reminder']);
  });
});

it('returns only the edited fields of a draft, including a cleared one', () => {
  const goal = createGoal({ dueDate: '2026-07-01', milestones: [createMilestone()] });

  const changes = getGoalChanges({ ...goal, title: 'Run a 10K ', dueDate: undefined }, goal);

  expect(changes).toStrictEqual({ title: 'Run a 10K', dueDate: undefined });
});
