import { useStore } from 'zustand';

import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { routineBlockStore } from '~/stores/planner';

import { DayTimeline } from './DayTimeline';
import { FirstSteps } from './FirstSteps';

export function TodayPlanSection() {
  const hasHabits = useRecords(habitStore).some((habit) => !habit.isArchived);
  const hasBlocks = useRecords(routineBlockStore).length > 0;
  const hasGoals = useStore(goalStore.store, () =>
    goalStore.getRecords().some((goal) => goal.status === 'active'),
  );
  const areGoalsLoaded = useIsLoaded(goalStore);

  if (hasHabits || hasBlocks || hasGoals) return <DayTimeline />;
  return areGoalsLoaded ? <FirstSteps /> : null;
}
