import { listDatesEndingOn, type LocalDate, DAYS_PER_WEEK, getWeekday } from '~/utils/dates';

import type { Habit, HabitLog } from './habits';
import { isPausedOn, isScheduledOn } from './habitSchedule';

const MS_PER_DAY = 86_400_000;

/**
 * `done` extends a streak, `missed` and `lapsed` break it, and the others do neither.
 * `pending` is today without a log. `uncounted` is an unscheduled date with a log.
 */
export type HabitDayStatus =
  'done' | 'missed' | 'lapsed' | 'pending' | 'paused' | 'unscheduled' | 'uncounted';

interface HabitDay {
  log: HabitLog | undefined;
  isScheduled: boolean;
  isPaused: boolean;
}

/** A log takes precedence over a pause, so pausing keeps what was logged earlier on that date. */
function resolveStatus(
  { log, isScheduled, isPaused }: HabitDay,
  defaultStatus: HabitDayStatus,
): HabitDayStatus {
  if (!isScheduled) return log ? 'uncounted' : 'unscheduled';
  if (log) return log.done ? 'done' : 'lapsed';
  return isPaused ? 'paused' : defaultStatus;
}

export function getTodayStatus(
  habit: Habit,
  log: HabitLog | undefined,
  today: LocalDate,
): HabitDayStatus {
  const day = { log, isScheduled: isScheduledOn(habit, today), isPaused: isPausedOn(habit, today) };
  return resolveStatus(day, 'pending');
}

/**
 * Returns the status of each date from the start of `habit` to the day before `today`.
 * `logs` can be in any order and can include the logs of other habits.
 */
export function listPastStatuses(
  habit: Habit,
  logs: readonly HabitLog[],
  today: LocalDate,
): HabitDayStatus[] {
  const ownLogs = logs.filter(({ habitId }) => habitId === habit.id);
  const startDate = ownLogs.reduce(
    (first, { date }) => (date < first ? date : first),
    habit.localDate,
  );
  const startWeekday = getWeekday(startDate);
  const startMs = Date.parse(startDate);
  // A date without a time parses as UTC, where all days have the same length.
  const getDayIndex = (date: LocalDate) => (Date.parse(date) - startMs) / MS_PER_DAY;

  const logsByDayIndex = new Map(ownLogs.map((log) => [getDayIndex(log.date), log]));
  const schedules = habit.pastSchedules.map(({ days, endDate }) => ({
    days,
    endIndex: getDayIndex(endDate),
  }));
  const pauseFlags = new Array<boolean>(Math.max(0, getDayIndex(today))).fill(false);
  for (const pause of habit.pauses) {
    const endIndex = getDayIndex(pause.endDate ?? today);
    if (endIndex >= 0)
      pauseFlags.fill(true, Math.max(0, getDayIndex(pause.startDate)), endIndex + 1);
  }

  const defaultStatus = habit.direction === 'build' ? 'missed' : 'done';
  return pauseFlags.map((isPaused, dayIndex) => {
    const { days } = schedules.find(({ endIndex }) => dayIndex <= endIndex) ?? habit;
    const isScheduled = days.includes((startWeekday + dayIndex) % DAYS_PER_WEEK);
    return resolveStatus(
      { log: logsByDayIndex.get(dayIndex), isScheduled, isPaused },
      defaultStatus,
    );
  });
}

/** Returns `listPastStatuses` with the date of each status. */
export function listPastDays(
  habit: Habit,
  logs: readonly HabitLog[],
  today: LocalDate,
): { date: LocalDate; status: HabitDayStatus }[] {
  const statuses = listPastStatuses(habit, logs, today);
  const dates = listDatesEndingOn(today, statuses.length + 1);
  return statuses.map((status, index) => ({ date: dates[index] as LocalDate, status }));
}

/** True for the statuses that enter a streak or a completion rate. */
export function isCountedStatus(status: HabitDayStatus): boolean {
  return status === 'done' || status === 'missed' || status === 'lapsed';
}
