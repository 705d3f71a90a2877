import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { ImportOptions } from './dateColumn';
import { parseLocalTime } from './dateSpellings';
import { assertImportSize, ImportError } from './importError';
import { createMoodImport, type MoodFormat, type MoodImport, type MoodRow } from './moodEntries';
import type { SkippedRow } from './skippedRow';

const PIXY_FORMAT: MoodFormat = {
  name: 'pixy',
  scoresByLabel: new Map([
    ['extremely_bad', 1],
    ['very_bad', 1],
    ['bad', 2],
    ['neutral', 3],
    ['good', 4],
    ['very_good', 5],
    ['extremely_good', 5],
  ]),
  isTimeRequired: false,
};

const DATE_TIME = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(?::[\d.]+)?(Z|[+-]\d\d:?\d\d)?$/;
const ZERO_OFFSET = /^(?:Z|[+-]00:?00)$/;

const tagsSchema = z.array(z.object({ id: z.string(), title: z.string().nullish() })).nullish();

const exportSchema = z.object({
  items: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]),
  tags: tagsSchema,
  settings: z.object({ tags: tagsSchema }).nullish(),
});

const itemSchema = z.object({
  date: z.string().trim().nullish(),
  dateTime: z.string().trim().nullish(),
  rating: z.string().nullish(),
  message: z.string().nullish(),
  emotions: z.array(z.string()).nullish(),
  tags: tagsSchema,
});

function parseJson(text: string): unknown {
  try {
    // trim() also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    throw new ImportError('invalidJson', 'text must be valid JSON');
  }
}

/** Pixy writes `dateTime` in UTC, so a zero offset does not reveal the user's local time. */
function parseDateTime(dateTime: string, dateText: string): Pick<MoodRow, 'localTime' | 'instant'> {
  const [, date, time = '', offset = ''] = DATE_TIME.exec(dateTime) ?? [];
  const instant = offset ? parseISO(dateTime) : undefined;
  return {
    localTime: date === dateText && !ZERO_OFFSET.test(offset) ? parseLocalTime(time) : undefined,
    instant: instant && isValid(instant) ? instant.toISOString() : undefined,
  };
}

/** Parses a Pixy JSON export. Throws `ImportError` when the file as a whole is unusable. */
export function parsePixyJson(text: string, options: ImportOptions = {}): MoodImport {
  assertImportSize(text.length);
  const { data: pixyExport, error } = exportSchema.safeParse(parseJson(text));
  if (error) throw new ImportError('unrecognizedFormat', z.prettifyError(error));

  const tags = [...(pixyExport.settings?.tags ?? []), ...(pixyExport.tags ?? [])];
  const tagTitlesById = new Map(tags.map((tag) => [tag.id, tag.title]));
  const rows: MoodRow[] = [];
  const invalidRows: SkippedRow[] = [];

  // Old exports key `items` by date.
  const dateKeys = Array.isArray(pixyExport.items) ? [] : Object.keys(pixyExport.items);
  Object.values(pixyExport.items).forEach((value, index) => {
    const line = index + 1;
    const { data: item } = itemSchema.safeParse(value);
    if (!item) {
      invalidRows.push({ line, reason: 'invalidValue' });
      return;
    }
    const dateText = item.date ?? dateKeys[index] ?? '';
    rows.push({
      line,
      dateText,
      moodLabel: item.rating ?? '',
      feelings: [
        ...(item.emotions ?? []).map((emotion) => emotion.replace(/_/g, ' ')),
        ...(item.tags ?? []).map((tag) => tagTitlesById.get(tag.id) ?? tag.title ?? ''),
      ],
      note: item.message ?? '',
      ...parseDateTime(item.dateTime ?? '', dateText),
    });
  });

  const { entries, skippedRows } = createMoodImport(rows, PIXY_FORMAT, options);
  return {
    entries,
    skippedRows: [...invalidRows, ...skippedRows].sort((left, right) => left.line - right.line),
  };
}
