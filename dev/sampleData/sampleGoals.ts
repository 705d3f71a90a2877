import { createDefaultGoal, type Goal, type Milestone } from '~/domain/goals';
import { goalStore } from '~/stores/goals';
import { addLocalDays, toInstant } from '~/utils/dates';

import type { SampleContext } from './sampleContext';

export async function addSampleGoals(context: SampleContext): Promise<void> {
  const { dates, today } = context;
  const createdAt = toInstant(dates[0] ?? today);

  function createGoal(
    id: string,
    fields: Partial<Goal>,
    milestones: Omit<Milestone, 'id' | 'goalId'>[] = [],
  ): Goal {
    return {
      ...createDefaultGoal(id, createdAt),
      ...fields,
      milestones: milestones.map((milestone) => ({
        ...milestone,
        id: context.createId(),
        goalId: id,
      })),
      updatedAt: createdAt.toISOString(),
    };
  }

  await goalStore.merge([
    createGoal(
      'sample-run',
      {
        title: 'Run a 5K',
        framework: 'WOOP',
        frameworkFields: {
          outcome: 'More energy and better sleep',
          obstacle: 'I talk myself out of it after work',
          plan: 'If I feel tired, then I walk the first kilometre',
        },
        dueDate: addLocalDays(today, 65),
        reminderAt: '18:00',
        sourceId: 'lifeItem:sample-life-1',
      },
      [
        { title: 'Find running shoes', done: true },
        { title: 'Run 1 km', done: true },
        { title: '3 km without stopping', done: false, dueDate: today },
      ],
    ),
    createGoal('sample-evenings', {
      title: 'Calmer evenings',
      why: 'I want to end the day feeling that some of it was mine.',
      framework: 'OKR',
      frameworkFields: { objective: 'Leave work at work and wind down properly' },
      keyResults: [
        {
          id: context.createId(),
          title: 'Dinners cooked at home',
          baseline: 0,
          current: 8,
          target: 20,
        },
        {
          id: context.createId(),
          title: 'Screen hours after dinner',
          baseline: 4,
          current: 2.5,
          target: 1,
        },
      ],
      notes: 'Leaving the charger in the kitchen helps more than anything else.',
    }),
    createGoal(
      'sample-course',
      {
        title: 'Finish the drawing course',
        frameworkFields: { specific: 'All twelve lessons', measurable: 'One lesson each Sunday' },
        dueDate: addLocalDays(today, 90),
      },
      [
        { title: 'Lessons 1 to 4', done: true },
        { title: 'Lessons 5 to 8', done: false, dueDate: addLocalDays(today, 30) },
        { title: 'Lessons 9 to 12', done: false, dueDate: addLocalDays(today, 80) },
      ],
    ),
    createGoal('sample-dentist', { title: 'Book the dentist', status: 'done' }),
  ]);
}
