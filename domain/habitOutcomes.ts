import { groupBy } from 'es-toolkit/array/groupBy';

import type { LocalDate } from '~/utils/dates';

import { getTodayStatus, isCountedStatus, listPastDays } from './habitDays';
import { sortHabits, type Habit, type HabitLog } from './habits';

interface HabitOutcome {
  habit: Habit;
  /** Scheduled dates outside pauses. Today is one of them only once it has a log. */
  dueDates: LocalDate[];
  /** The due dates with a completion or, for a reduce habit, without a lapse. */
  doneDates: LocalDate[];
}

/** Returns the outcome of each habit from `startDate` to `today`, without visiting earlier days. */
export function listHabitOutcomes(
  habits: readonly Habit[],
  logs: readonly HabitLog[],
  startDate: LocalDate,
  today: LocalDate,
): HabitOutcome[] {
  const logsByHabitId = groupBy(logs, ({ habitId }) => habitId);

  return sortHabits(habits).map((habit) => {
    const ownLogs = logsByHabitId[habit.id] ?? [];
    const recentLogs = ownLogs.filter(({ date }) => date >= startDate);
    const hasStartedEarlier = habit.localDate < startDate || recentLogs.length < ownLogs.length;
    const localDate = hasStartedEarlier ? startDate : habit.localDate;
    const todayLog = recentLogs.find(({ date }) => date === today);
    const dueDays = [
      ...listPastDays({ ...habit, localDate }, recentLogs, today),
      { date: today, status: getTodayStatus(habit, todayLog, today) },
    ].filter(({ status }) => isCountedStatus(status));

    return {
      habit,
      dueDates: dueDays.map(({ date }) => date),
      doneDates: dueDays.filter(({ status }) => status === 'done').map(({ date }) => date),
    };
  });
}
