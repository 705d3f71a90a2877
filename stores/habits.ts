import { buildHabitLog, habitLogSchema, habitSchema, type Habit } from '~/domain/habits';
import { getMonthKey, type LocalDate } from '~/utils/dates';

import { recordSharedCompletion, setHabitPartnerships } from './partnerSharing';
import { Collection } from './persistence/Collection';

export const habitStore = new Collection({
  name: 'habits',
  schema: habitSchema,
  portability: 'restorable',
  getPartitionKey: (habit) => habit.id,
  startupPartitionCount: Infinity,
});

export const habitLogStore = new Collection({
  name: 'habitLogs',
  schema: habitLogSchema,
  portability: 'restorable',
  getPartitionKey: (log) => getMonthKey(log.date),
  // Today shows the completions of the current date.
  startupPartitionCount: 1,
});

/** Logs a completion (build) or a lapse (reduce) on `date`, or removes it if it is logged. */
export async function toggleHabitLog(habit: Habit, date: LocalDate): Promise<void> {
  const log = buildHabitLog(habit.id, date, habit.direction === 'build');
  const isLogged = habitLogStore.findRecord(log.id)?.done === log.done;
  await (isLogged ? habitLogStore.remove([log.id]) : habitLogStore.save(log));
  // A lapse never changes what a partner sees.
  if (log.done) await recordSharedCompletion(habit, date, !isLogged);
}

/** The habit is removed last, so an interrupted deletion can be repeated. */
export async function deleteHabit(habitId: string): Promise<void> {
  await setHabitPartnerships(habitId, []);
  const logs = await habitLogStore.loadRecords();
  await habitLogStore.remove(logs.filter((log) => log.habitId === habitId).map(({ id }) => id));
  await habitStore.remove([habitId]);
}
