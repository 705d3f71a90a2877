import { union } from 'es-toolkit/array/union';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getHabitLogId } from '~/domain/habits';
import {
  addDailyPauses,
  buildImportedHabit,
  buildImportedLogs,
  habitImportSchema,
  suggestWeekdays,
} from '~/domain/import/habitRecords';
import type { ImportSource, ParsedImport } from '~/domain/import/importFile';
import type { ImportedHabit } from '~/domain/import/loop';
import { applyMoodScores, type ImportedMoodEntry } from '~/domain/import/moodEntries';
import { buildMoodRecords } from '~/domain/import/moodRecords';
import type { MoodScore } from '~/domain/mood';
import type { LocalDate } from '~/utils/dates';

import { enqueueBulkOperation, mergeInBatches, type ProgressListener } from './bulkOperations';
import { exportStatusStore } from './exportStatus';
import { habitLogStore, habitStore } from './habits';
import { journalEntryStore } from './journalEntries';
import { moodEntryStore } from './moodEntries';
import { Collection } from './persistence/Collection';

export const habitImportStore = new Collection({
  name: 'habitImports',
  schema: habitImportSchema,
  portability: 'restorable',
  getPartitionKey: (habitImport) => habitImport.id,
});

export interface ImportPlan {
  source: ImportSource;
  parsedImport: ParsedImport;
  newEntries: ImportedMoodEntry[];
  newHabits: ImportedHabit[];
  /** The habits that the phone has, each with only its new logs and skips. */
  existingHabits: ImportedHabit[];
  /** Entries, habits and completions that an earlier import added. */
  unchangedCount: number;
}

export interface ImportAnswers {
  scoresByLabel: ReadonlyMap<string, MoodScore>;
  /** A habit without an answer gets `suggestWeekdays`. */
  weekdaysByHabitId: ReadonlyMap<string, number[]>;
}

/** A habit that was deleted has no imported dates, so that it can be imported again in full. */
function listImportedDates(habitId: string): LocalDate[] {
  if (!habitStore.findRecord(habitId)) return [];
  return habitImportStore.findRecord(habitId)?.dates ?? [];
}

function omitImportedDates(habit: ImportedHabit): ImportedHabit {
  const importedDates = new Set(listImportedDates(habit.id));
  const isNew = (date: LocalDate) =>
    !importedDates.has(date) && !habitLogStore.findRecord(getHabitLogId(habit.id, date));
  return {
    ...habit,
    logs: habit.logs.filter(({ date }) => isNew(date)),
    skips: habit.skips.filter(isNew),
  };
}

export function countImportedLogs(habits: readonly ImportedHabit[]): number {
  return sumBy(habits, ({ logs }) => logs.length);
}

/** Compares `parsedImport` with the stores. It writes nothing. */
export async function planImport(
  source: ImportSource,
  parsedImport: ParsedImport,
): Promise<ImportPlan> {
  const stores = [moodEntryStore, habitStore, habitLogStore, habitImportStore];
  await Promise.all(stores.map((store) => store.loadRecords()));

  const { entries, habits } = parsedImport;
  const newEntries = entries.filter(({ id }) => !moodEntryStore.findRecord(id));
  const newHabits = habits.filter(({ id }) => !habitStore.findRecord(id));
  const storedHabits = habits.filter(({ id }) => habitStore.findRecord(id));
  const existingHabits = storedHabits.map(omitImportedDates);
  const storedEntryCount = entries.length - newEntries.length;
  const storedLogCount = countImportedLogs(storedHabits) - countImportedLogs(existingHabits);
  const unchangedCount = storedEntryCount + storedHabits.length + storedLogCount;
  return { source, parsedImport, newEntries, newHabits, existingHabits, unchangedCount };
}

function saveImportedDates({ id, logs, skips }: ImportedHabit): Promise<void> {
  const newDates = [...logs.map(({ date }) => date), ...skips];
  return habitImportStore.save({ id, dates: union(listImportedDates(id), newDates) });
}

/**
 * `planImport` looks for mood entries and habits, so each is written after the records that belong
 * to it. An interrupted import is then completed by the next one.
 */
export function applyImport(
  { source, newEntries, newHabits, existingHabits }: ImportPlan,
  { scoresByLabel, weekdaysByHabitId }: ImportAnswers,
  onProgress?: ProgressListener,
): Promise<void> {
  return enqueueBulkOperation(async () => {
    const scoredEntries = applyMoodScores(newEntries, scoresByLabel);
    const { moodEntries, journalEntries } = buildMoodRecords(scoredEntries, source);
    const habitLogs = buildImportedLogs([...newHabits, ...existingHabits]);
    await mergeInBatches(
      [
        { collection: journalEntryStore, records: journalEntries },
        { collection: moodEntryStore, records: moodEntries },
        { collection: habitLogStore, records: habitLogs },
      ],
      onProgress,
    );

    for (const habit of newHabits) {
      const days = weekdaysByHabitId.get(habit.id) ?? suggestWeekdays(habit);
      await saveImportedDates(habit);
      await habitStore.merge([buildImportedHabit(habit, days, new Date())]);
    }
    for (const habit of existingHabits) {
      const { id, skips } = habit;
      if (skips.length > 0) {
        await habitStore.update(id, (stored) => ({ pauses: addDailyPauses(stored, skips) }));
      }
      await saveImportedDates(habit);
    }
    await exportStatusStore.updateValue({ lastImportedAt: new Date().toISOString() });
  });
}
