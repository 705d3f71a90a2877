import { MAX_JOURNAL_TEXT_LENGTH } from '~/domain/journal';
import { convertTextToHtml } from '~/domain/journalHtml';
import type { LocalDate } from '~/utils/dates';
import type { ReadableFile } from '~/utils/readableFile';

import type { ImportOptions } from './dateColumn';
import { parseDaylioCsv } from './daylio';
import { assertImportSize, ImportError } from './importError';
import { parseLoopZip, type HabitImport } from './loop';
import type { ImportedMoodEntry, MoodImport } from './moodEntries';
import { parsePixyJson } from './pixy';

export const IMPORT_SOURCES = ['daylio', 'pixy', 'loop'] as const;
/** A journal entry is one stored value, which is limited to 1 MB. */
const MAX_NOTE_BYTES = 990_000;

export type ImportSource = (typeof IMPORT_SOURCES)[number];
export type ParsedImport = MoodImport & HabitImport;

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('invalidEncoding', 'bytes must be valid UTF-8');
  }
}

function assertNoteSize({ note = '' }: ImportedMoodEntry): void {
  if (note.length <= MAX_JOURNAL_TEXT_LENGTH) return;
  const byteCount = new TextEncoder().encode(JSON.stringify(convertTextToHtml(note))).length;
  if (byteCount > MAX_NOTE_BYTES) {
    throw new ImportError(
      'noteTooLong',
      `note must be at most ${MAX_NOTE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

/** Checks the size of `file`, then reads and parses it. Rejects with `ImportError`. */
export async function readImportFile(
  source: ImportSource,
  file: ReadableFile,
  options: ImportOptions = {},
): Promise<ParsedImport> {
  assertImportSize(file.byteCount);
  const bytes = await file.readBytes(0, file.byteCount);
  if (source === 'loop') return { ...parseLoopZip(bytes, options), entries: [] };

  const parseText = source === 'daylio' ? parseDaylioCsv : parsePixyJson;
  const moodImport = parseText(decodeText(bytes), options);
  moodImport.entries.forEach(assertNoteSize);
  return { ...moodImport, habits: [] };
}

/** Returns the first and last date of the entries and completions, if there are any. */
export function findDateRange({ entries, habits }: ParsedImport) {
  const dates: LocalDate[] = [
    ...entries.map(({ localDate }) => localDate),
    ...habits.flatMap(({ logs }) => logs.map(({ date }) => date)),
  ];
  if (dates.length === 0) return undefined;
  return {
    startDate: dates.reduce((first, date) => (date < first ? date : first)),
    endDate: dates.reduce((last, date) => (date > last ? date : last)),
  };
}
