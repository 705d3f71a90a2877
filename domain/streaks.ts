import type { LocalDate } from '~/utils/dates';

import {
  getTodayStatus,
  isCountedStatus,
  listPastStatuses,
  type HabitDayStatus,
} from './habitDays';
import type { Habit, HabitLog } from './habits';

const RATE_DAY_COUNT = 30;

interface Streaks {
  streak: number;
  bestStreak: number;
}

/** The dates before today. A log for today does not change it, so callers can cache it. */
interface HabitHistory extends Streaks {
  statuses: HabitDayStatus[];
}

export interface HabitTotals extends Streaks {
  /** The percentage of counted dates in the last 30 that are done. Absent if none is counted. */
  recentPercentage?: number;
  /** True if the latest counted date of the last 30 broke the streak. */
  isStreakBroken: boolean;
}

function advanceStreaks(streaks: Streaks, status: HabitDayStatus): Streaks {
  if (!isCountedStatus(status)) return streaks;
  const streak = status === 'done' ? streaks.streak + 1 : 0;
  return { streak, bestStreak: Math.max(streak, streaks.bestStreak) };
}

export function buildHabitHistory(
  habit: Habit,
  logs: readonly HabitLog[],
  today: LocalDate,
): HabitHistory {
  const statuses = listPastStatuses(habit, logs, today);
  return { ...statuses.reduce(advanceStreaks, { streak: 0, bestStreak: 0 }), statuses };
}

/** Takes constant time for any length of `history`. */
export function calculateHabitTotals(
  history: HabitHistory,
  todayStatus: HabitDayStatus,
): HabitTotals {
  const { streak, bestStreak } = advanceStreaks(history, todayStatus);
  const statuses = [...history.statuses.slice(1 - RATE_DAY_COUNT), todayStatus].filter(
    isCountedStatus,
  );
  if (statuses.length === 0) return { streak, bestStreak, isStreakBroken: false };

  const doneCount = statuses.filter((status) => status === 'done').length;
  const recentPercentage = Math.round((100 * doneCount) / statuses.length);
  return { streak, bestStreak, recentPercentage, isStreakBroken: streak === 0 };
}

/**
 * Counts the consecutive scheduled dates up to `today` that have a completion (build) or no lapse
 * (reduce). Without a log, `today` neither breaks nor extends the streak.
 */
export function calculateStreak(habit: Habit, logs: readonly HabitLog[], today: LocalDate): number {
  const todayLog = logs.find(({ habitId, date }) => date === today && habitId === habit.id);
  const history = buildHabitHistory(habit, logs, today);
  return calculateHabitTotals(history, getTodayStatus(habit, todayLog, today)).streak;
}
