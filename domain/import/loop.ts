import { createContentId } from './contentId';
import { findCsvLayout, parseCsvNumber, parseCsvRows, type CsvRow } from './csvTable';
import type { ImportOptions } from './dateColumn';
import { ImportError } from './importError';
import { readLoopArchive } from './loopArchive';
import { parseCheckmarks, type DailyTarget } from './loopCheckmarks';
import type { SkippedRow } from './skippedRow';

/** `repetitionCount` completions in every `intervalDays` days. */
interface HabitFrequency {
  repetitionCount: number;
  intervalDays: number;
}

interface ImportedHabitLog {
  /** yyyy-MM-dd. A habit has at most one log for a date. */
  date: string;
  done: true;
}

export interface ImportedHabit {
  /** Derived from the title, so that it survives reordering and a longer history. */
  id: string;
  title: string;
  isArchived: boolean;
  frequency: HabitFrequency;
  /** True when the frequency, such as 3 in 7, names no weekdays. False for a daily habit. */
  needsWeekdays: boolean;
  /** Completions, oldest first. For a numeric habit, the days that met its target. */
  logs: ImportedHabitLog[];
  /** Dates (yyyy-MM-dd) of one-day pauses, oldest first. */
  skips: string[];
}

export interface HabitImport {
  habits: ImportedHabit[];
  skippedRows: SkippedRow[];
}

const REQUIRED_COLUMN_SETS = [
  ['position', 'name', 'frequencynumerator', 'frequencydenominator'],
  ['position', 'name', 'numrepetitions', 'interval'],
];

function parseHabitRows(text: string): CsvRow[] {
  const layout = findCsvLayout(text, REQUIRED_COLUMN_SETS);
  if (!layout) {
    throw new ImportError(
      'unrecognizedFormat',
      'Habits.csv must have Position, Name and two frequency columns',
    );
  }
  return parseCsvRows(text, layout);
}

function parsePositiveInteger(cell: string | undefined): number | undefined {
  const value = parseCsvNumber(cell);
  return value !== undefined && Number.isInteger(value) && value > 0 ? value : undefined;
}

function parseFrequency({ cells }: CsvRow): HabitFrequency | undefined {
  const repetitionCount = parsePositiveInteger(cells.frequencynumerator ?? cells.numrepetitions);
  const intervalDays = parsePositiveInteger(cells.frequencydenominator ?? cells.interval);
  return repetitionCount && intervalDays ? { repetitionCount, intervalDays } : undefined;
}

function parseDailyTarget({ cells }: CsvRow, frequency: HabitFrequency): DailyTarget | undefined {
  const amount = parseCsvNumber(cells.targetvalue);
  if (cells.type?.toUpperCase() !== 'NUMERICAL' || amount === undefined) return undefined;
  if (cells.targettype?.toUpperCase() === 'AT_MOST') return { type: 'atMost', amount };
  // A weekly or monthly minimum is a total, which a single day does not have to reach.
  return frequency.intervalDays === 1 && amount > 0 ? { type: 'atLeast', amount } : undefined;
}

/** Returns a function that derives an id from a title and the number of its earlier uses. */
function createHabitIdGenerator(): (title: string) => string {
  const countsByTitle = new Map<string, number>();
  return (title) => {
    const key = title.toLowerCase();
    const count = countsByTitle.get(key) ?? 0;
    countsByTitle.set(key, count + 1);
    return createContentId(['loop', key, String(count)]);
  };
}

/** Parses a Loop Habit Tracker export. Throws `ImportError` when the archive is unusable. */
export function parseLoopZip(bytes: Uint8Array, options: ImportOptions = {}): HabitImport {
  const { habitsFile, checkmarkFilesByPosition } = readLoopArchive(bytes);
  const { filePath } = habitsFile;
  const generateHabitId = createHabitIdGenerator();
  const habitsByPosition = new Map<number, ImportedHabit>();
  const skippedHabitRows: SkippedRow[] = [];
  const skippedCheckmarkRows: SkippedRow[][] = [];

  for (const row of parseHabitRows(habitsFile.text)) {
    const { line, cells } = row;
    const title = cells.name?.normalize('NFC');
    const position = parsePositiveInteger(cells.position);
    const frequency = parseFrequency(row);
    if (!title) {
      skippedHabitRows.push({ filePath, line, reason: 'missingName' });
    } else if (!position) {
      skippedHabitRows.push({ filePath, line, reason: 'invalidValue' });
    } else if (!frequency) {
      skippedHabitRows.push({ filePath, line, reason: 'invalidFrequency' });
    } else if (habitsByPosition.has(position)) {
      skippedHabitRows.push({ filePath, line, reason: 'duplicate' });
    } else {
      const file = checkmarkFilesByPosition.get(position);
      const checkmarks = file && parseCheckmarks(file, parseDailyTarget(row, frequency), options);
      skippedCheckmarkRows.push(checkmarks?.skippedRows ?? []);
      habitsByPosition.set(position, {
        id: generateHabitId(title),
        title,
        isArchived: cells.archived?.toLowerCase() === 'true',
        frequency,
        needsWeekdays: frequency.repetitionCount < frequency.intervalDays,
        logs: checkmarks?.completedDates.map((date) => ({ date, done: true })) ?? [],
        skips: checkmarks?.pausedDates ?? [],
      });
    }
  }
  return {
    habits: [...habitsByPosition.values()],
    skippedRows: [...skippedHabitRows, ...skippedCheckmarkRows.flat()],
  };
}
