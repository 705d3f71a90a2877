import { z } from 'zod';

import {
  ALL_WEEKDAYS,
  buildHabitLog,
  createDefaultHabit,
  type Habit,
  type HabitLog,
} from '~/domain/habits';
import { archiveHabit, isPausedOn } from '~/domain/habitSchedule';
import { localDateSchema, recordSchema } from '~/domain/records';
import { compareStrings } from '~/utils/arrays';
import { addLocalDays, DAYS_PER_WEEK, getWeekday, type LocalDate } from '~/utils/dates';

import { IMPORTED_UPDATED_AT } from './importedRecord';
import type { ImportedHabit } from './loop';

/**
 * The dates that were imported for the habit with this `id`. Undoing a completion removes its log,
 * so without this record the next import would add the completion again.
 */
export const habitImportSchema = recordSchema.extend({ dates: z.array(localDateSchema) });

/** Returns as many weekdays as the frequency needs, choosing those with the most completions. */
export function suggestWeekdays({ frequency, logs }: ImportedHabit): number[] {
  const weeklyCount = (frequency.repetitionCount / frequency.intervalDays) * DAYS_PER_WEEK;
  const loggedWeekdays = logs.map(({ date }) => getWeekday(date));
  return ALL_WEEKDAYS.map((weekday) => ({
    weekday,
    logCount: loggedWeekdays.filter((loggedWeekday) => loggedWeekday === weekday).length,
  }))
    .sort((first, second) => second.logCount - first.logCount)
    .slice(0, Math.max(1, Math.round(weeklyCount)))
    .map(({ weekday }) => weekday)
    .sort();
}

/** Returns the pauses of `habit`, with a one-day pause for each of `dates` that they lack. */
export function addDailyPauses(habit: Habit, dates: readonly LocalDate[]): Habit['pauses'] {
  const newDates = dates.filter((date) => !isPausedOn(habit, date));
  return [...habit.pauses, ...newDates.map((date) => ({ startDate: date, endDate: date }))];
}

export function buildImportedHabit(imported: ImportedHabit, days: number[], now: Date): Habit {
  const defaults = { ...createDefaultHabit(imported.id, now), updatedAt: IMPORTED_UPDATED_AT };
  const pauses = addDailyPauses(defaults, imported.skips);
  const habit = { ...defaults, title: imported.title, days, pauses };
  if (!imported.isArchived) return habit;

  // Loop does not export the date of archiving. The days after the last completion are not missed.
  const lastDate = imported.logs.at(-1)?.date;
  return archiveHabit(habit, lastDate ? addLocalDays(lastDate, 1) : habit.localDate);
}

/** Returns the logs in date order, so that consecutive logs share a stored partition. */
export function buildImportedLogs(habits: readonly ImportedHabit[]): HabitLog[] {
  return habits
    .flatMap(({ id, logs }) => logs.map(({ date, done }) => buildHabitLog(id, date, done)))
    .map((log) => ({ ...log, updatedAt: IMPORTED_UPDATED_AT }))
    .sort((first, second) => compareStrings(first.date, second.date));
}
