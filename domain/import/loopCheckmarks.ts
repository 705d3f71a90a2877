import { createHeaderlessLayout, findCsvLayout, parseCsvNumber, parseCsvRows } from './csvTable';
import { parseDateColumn, type ImportOptions } from './dateColumn';
import type { ArchiveFile } from './loopArchive';
import type { SkippedRow } from './skippedRow';

/** The amount that completes one day of a numeric habit. */
export interface DailyTarget {
  type: 'atLeast' | 'atMost';
  amount: number;
}

export interface Checkmarks {
  /** yyyy-MM-dd, ascending. */
  completedDates: string[];
  /** yyyy-MM-dd, ascending. */
  pausedDates: string[];
  skippedRows: SkippedRow[];
}

const UNKNOWN = -1;
const NO = 0;
const YES_AUTO = 1;
const YES_MANUAL = 2;
const SKIP = 3;
const VALUES_BY_NAME = new Map(Object.entries({ UNKNOWN, NO, YES_AUTO, YES_MANUAL, SKIP }));
const NUMERIC_VALUE_SCALE = 1000;
const COLUMNS = ['date', 'value'];

function parseValue(text: string): number | undefined {
  const value = VALUES_BY_NAME.get(text.toUpperCase()) ?? parseCsvNumber(text);
  return value !== undefined && Number.isInteger(value) && value >= UNKNOWN ? value : undefined;
}

function isCompletion(value: number, target: DailyTarget | undefined): boolean {
  // YES_AUTO marks a day on which the frequency required nothing.
  if (value === UNKNOWN || value === YES_AUTO || value === SKIP) return false;
  if (!target) return value !== NO;
  const amount = value / NUMERIC_VALUE_SCALE;
  return target.type === 'atMost' ? amount <= target.amount : amount >= target.amount;
}

/** Parses one habit's Checkmarks.csv. Without a `target`, any positive amount is a completion. */
export function parseCheckmarks(
  { filePath, text }: ArchiveFile,
  target: DailyTarget | undefined,
  options: ImportOptions,
): Checkmarks {
  const layout = findCsvLayout(text, [COLUMNS]) ?? createHeaderlessLayout(text, COLUMNS);
  const rows = parseCsvRows(text, layout).map(({ line, cells }) => ({
    line,
    dateText: cells.date ?? '',
    value: parseValue(cells.value ?? ''),
  }));
  const localDatesByText = parseDateColumn(rows, options);
  const seenDates = new Set<string>();
  const completedDates: string[] = [];
  const pausedDates: string[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const { line, dateText, value } of rows) {
    const date = localDatesByText.get(dateText);
    if (!date) {
      skippedRows.push({ filePath, line, reason: 'invalidDate' });
    } else if (value === undefined) {
      skippedRows.push({ filePath, line, reason: 'invalidValue' });
    } else if (seenDates.has(date)) {
      skippedRows.push({ filePath, line, reason: 'duplicate' });
    } else {
      seenDates.add(date);
      if (value === SKIP) pausedDates.push(date);
      if (isCompletion(value, target)) completedDates.push(date);
    }
  }
  return { completedDates: completedDates.sort(), pausedDates: pausedDates.sort(), skippedRows };
}
