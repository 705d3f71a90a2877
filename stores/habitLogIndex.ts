import { shallow } from 'zustand/vanilla/shallow';

import type { HabitLog } from '~/domain/habits';
import { getMonthKey, type LocalDate } from '~/utils/dates';

import { habitLogStore } from './habits';

type Logs = readonly HabitLog[];

const NO_LOGS: Logs = [];

function groupByHabit(partitions: Logs[]): Map<string, Logs> {
  const logsByHabit = new Map<string, HabitLog[]>();
  for (const log of partitions.flat()) {
    const logs = logsByHabit.get(log.habitId);
    if (logs) logs.push(log);
    else logsByHabit.set(log.habitId, [log]);
  }
  return logsByHabit;
}

/**
 * Returns a lookup of one habit's logs in the partitions that `isIncluded` accepts. Its results
 * keep their identity until one of those partitions changes.
 */
function createLogIndex(isIncluded: (partitionKey: string, monthKey: string) => boolean) {
  let indexedState: unknown;
  let indexedDate: LocalDate | undefined;
  let indexedPartitions: Logs[] = [];
  let logsByHabit = new Map<string, Logs>();

  return function getLogs(habitId: string, today: LocalDate): Logs {
    const state = habitLogStore.store.getState();
    if (state !== indexedState || today !== indexedDate) {
      const monthKey = getMonthKey(today);
      const partitions: Logs[] = [];
      state.partitions.forEach((logs, key) => {
        if (isIncluded(key, monthKey)) partitions.push(logs);
      });
      if (!shallow(partitions, indexedPartitions)) logsByHabit = groupByHabit(partitions);
      indexedState = state;
      indexedDate = today;
      indexedPartitions = partitions;
    }
    return logsByHabit.get(habitId) ?? NO_LOGS;
  };
}

export const getCurrentMonthLogs = createLogIndex((key, monthKey) => key.startsWith(monthKey));

/** A log for today does not change the result, so values derived from it can be cached. */
export const getEarlierMonthLogs = createLogIndex((key, monthKey) => key < monthKey);
