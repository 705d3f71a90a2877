import { findCsvLayout, parseCsvRows, type CsvRow } from './csvTable';
import type { ImportOptions } from './dateColumn';
import { parseLocalTime } from './dateSpellings';
import { assertImportSize, ImportError } from './importError';
import { createMoodImport, type MoodFormat, type MoodImport, type MoodRow } from './moodEntries';
import { convertNoteToPlainText } from './noteText';

const DAYLIO_FORMAT: MoodFormat = {
  name: 'daylio',
  scoresByLabel: new Map([
    ['awful', 1],
    ['bad', 2],
    ['meh', 3],
    ['good', 4],
    ['rad', 5],
  ]),
  isTimeRequired: true,
};

const REQUIRED_COLUMN_SETS = [
  ['fulldate', 'time', 'mood'],
  ['year', 'date', 'time', 'mood'],
];

function getDateText({ cells }: CsvRow): string {
  const { fulldate, date = '', year = '' } = cells;
  // A spreadsheet can add the year of the re-save to a 2018-format `date` such as "30 May".
  return fulldate ?? `${date.replace(/\d{4}/, '')} ${year}`;
}

/** Returns the only number of the localised `date` column: 30 for "30 May". */
function getDayOfMonth({ cells }: CsvRow): number | undefined {
  const match = /^\D*(\d\d?)\D*$/.exec(cells.date ?? '');
  return match ? Number(match[1]) : undefined;
}

function getNote({ cells, extraCells }: CsvRow): string {
  // `note` is the last column, so an unquoted comma in it produces extra cells.
  const body = [cells.note, ...extraCells].filter(Boolean).join(', ');
  // A row without the header's `scales` field has its title in that column.
  const shiftedTitle = cells.note === undefined ? cells.scales : undefined;
  return [shiftedTitle ?? '', cells.notetitle ?? '', body]
    .map(convertNoteToPlainText)
    .filter(Boolean)
    .join('\n\n');
}

function createMoodRow(row: CsvRow): MoodRow {
  const { time = '', mood = '', activities = '' } = row.cells;
  return {
    line: row.line,
    dateText: getDateText(row),
    dayOfMonth: getDayOfMonth(row),
    localTime: parseLocalTime(time),
    moodLabel: mood,
    feelings: activities.split('|'),
    note: getNote(row),
  };
}

/** Parses a Daylio CSV export. Throws `ImportError` when the file as a whole is unusable. */
export function parseDaylioCsv(text: string, options: ImportOptions = {}): MoodImport {
  assertImportSize(text.length);
  const layout = findCsvLayout(text, REQUIRED_COLUMN_SETS);
  if (!layout) {
    throw new ImportError(
      'unrecognizedFormat',
      'A Daylio header must have the columns time, mood, and either full_date or year and date',
    );
  }
  return createMoodImport(parseCsvRows(text, layout).map(createMoodRow), DAYLIO_FORMAT, options);
}
