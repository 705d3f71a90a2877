import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getTodayStatus, type HabitDayStatus } from '~/domain/habitDays';
import { getHabitLogId, type Habit } from '~/domain/habits';
import { buildHabitHistory, calculateHabitTotals, type HabitTotals } from '~/domain/streaks';
import { getCurrentMonthLogs, getEarlierMonthLogs } from '~/stores/habitLogIndex';
import { habitLogStore } from '~/stores/habits';
import { countDaysBetween, type LocalDate } from '~/utils/dates';

import { useRecord } from './useCollection';
import { useIsFullyReadable } from './useIsFullyReadable';
import { useToday } from './useToday';

export interface HabitProgress {
  /** Absent until every log is loaded and readable, because the totals could be wrong. */
  totals?: HabitTotals;
  getStatus(date: LocalDate): HabitDayStatus;
}

/** Re-renders only for the logs of `habit`. A log for today does not re-evaluate earlier dates. */
export function useHabitProgress(habit: Habit): HabitProgress {
  const today = useToday();
  const isComplete = useIsFullyReadable(habitLogStore);
  const todayLog = useRecord(habitLogStore, getHabitLogId(habit.id, today));
  const earlierLogs = useStore(habitLogStore.store, () => getEarlierMonthLogs(habit.id, today));
  const monthLogs = useStore(
    habitLogStore.store,
    useShallow(() => getCurrentMonthLogs(habit.id, today).filter(({ date }) => date < today)),
  );
  const isLoaded = useStore(habitLogStore.store, (state) => state.isLoaded);
  const history = useMemo(
    () => (isLoaded ? buildHabitHistory(habit, earlierLogs.concat(monthLogs), today) : undefined),
    [isLoaded, habit, earlierLogs, monthLogs, today],
  );
  const todayStatus = getTodayStatus(habit, todayLog, today);

  function getStatus(date: LocalDate): HabitDayStatus {
    if (date === today) return todayStatus;
    if (date > today) return 'unscheduled';
    const ageInDays = countDaysBetween(date, today);
    return history?.statuses.at(-ageInDays) ?? 'unscheduled';
  }

  return {
    totals: history && isComplete ? calculateHabitTotals(history, todayStatus) : undefined,
    getStatus,
  };
}
