import { xor } from 'es-toolkit/array/xor';

import { addLocalDays, getWeekday, type LocalDate } from '~/utils/dates';

import type { Habit } from './habits';

export const HABIT_GROUPS = ['build', 'reduce', 'paused', 'archived'] as const;

type Schedule = Pick<Habit, 'days' | 'pastSchedules'>;

/** Whether the schedule in force on `date` includes its weekday. Pauses are not considered. */
export function isScheduledOn(habit: Schedule, date: LocalDate): boolean {
  const { days } = habit.pastSchedules.find(({ endDate }) => date <= endDate) ?? habit;
  return days.includes(getWeekday(date));
}

export function isPausedOn(habit: Habit, date: LocalDate): boolean {
  return habit.pauses.some(({ startDate, endDate = date }) => startDate <= date && date <= endDate);
}

/** False while the habit is archived or in a pause that has no end date. */
export function isHabitActive(habit: Habit): boolean {
  return !habit.isArchived && habit.pauses.every(({ endDate }) => endDate !== undefined);
}

export function getHabitGroup(habit: Habit): (typeof HABIT_GROUPS)[number] {
  if (habit.isArchived) return 'archived';
  return isHabitActive(habit) ? habit.direction : 'paused';
}

export function isDueToday(habit: Habit, today: LocalDate): boolean {
  return isHabitActive(habit) && isScheduledOn(habit, today) && !isPausedOn(habit, today);
}

/** Applies `days` from `today`. Earlier dates keep the schedule that they had. */
export function changeSchedule(habit: Schedule, days: number[], today: LocalDate): Schedule {
  const { pastSchedules } = habit;
  const endDate = addLocalDays(today, -1);
  const isPastRecorded = pastSchedules.some((schedule) => schedule.endDate >= endDate);

  if (isPastRecorded || xor(habit.days, days).length === 0) return { days, pastSchedules };
  return { days, pastSchedules: [...pastSchedules, { days: habit.days, endDate }] };
}

export function pauseHabit(habit: Habit, today: LocalDate): Habit {
  if (!isHabitActive(habit)) return habit;
  return { ...habit, pauses: [...habit.pauses, { startDate: today }] };
}

/** Archiving includes a pause, so the archived dates do not break the streak after a resume. */
export function archiveHabit(habit: Habit, today: LocalDate): Habit {
  return { ...pauseHabit(habit, today), isArchived: true };
}

/** Makes a paused or archived habit due again from `today`. */
export function resumeHabit(habit: Habit, today: LocalDate): Habit {
  const yesterday = addLocalDays(today, -1);
  const pauses = habit.pauses
    .map(({ startDate, endDate = yesterday }) => ({ startDate, endDate }))
    .filter(({ startDate, endDate }) => startDate <= endDate);
  return { ...habit, pauses, isArchived: false };
}
