import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import type { MoodScore } from '~/domain/mood';
import type { LocalDate, LocalTime } from '~/utils/dates';

import { createContentId } from './contentId';
import { parseDateColumn, type DateCell, type ImportOptions } from './dateColumn';
import type { SkippedRow } from './skippedRow';

export interface ImportedMoodEntry {
  /** Derived from the content, and independent of `score` and of the phone's time zone. */
  id: string;
  localDate: LocalDate;
  /** Always set for Daylio; set for Pixy only when the file states a local time. */
  localTime?: LocalTime;
  /** ISO instant in UTC. Set for a Pixy item whose `dateTime` names a UTC offset. */
  instant?: string;
  moodLabel: string;
  /** Absent until an unknown `moodLabel` is mapped with `applyMoodScores`. */
  score?: MoodScore;
  feelings: string[];
  /** Plain text of any length. A title is its first paragraph. */
  note?: string;
}

export interface MoodImport {
  entries: ImportedMoodEntry[];
  skippedRows: SkippedRow[];
}

/** The fields of one source row, before validation. */
export interface MoodRow
  extends DateCell, Pick<ImportedMoodEntry, 'localTime' | 'instant' | 'moodLabel' | 'feelings'> {
  note: string;
}

export interface MoodFormat {
  /** Part of every id. */
  name: string;
  /** Keys are lower-case. */
  scoresByLabel: ReadonlyMap<string, MoodScore>;
  isTimeRequired: boolean;
}

function normalizeText(text: string): string {
  return text.normalize('NFC').trim();
}

/** Returns a function that unifies labels that differ in case, encoding or a final period. */
function createLabelNormalizer(knownLabels: string[]): (label: string) => string {
  const spellingsByKey = new Map(knownLabels.map((label) => [label, label]));
  return (label) => {
    const key = label.normalize('NFKC').trim().toLowerCase().replace(/\b\.$/, '');
    const spelling = spellingsByKey.get(key) ?? normalizeText(label);
    spellingsByKey.set(key, spelling);
    return spelling;
  };
}

function createEntry(
  row: MoodRow,
  localDate: LocalDate,
  moodLabel: string,
  format: MoodFormat,
): ImportedMoodEntry {
  const { localTime, instant } = row;
  const score = format.scoresByLabel.get(moodLabel);
  const note = normalizeText(row.note);
  const feelings = uniqBy(row.feelings.map(normalizeText).filter(Boolean), (feeling) =>
    feeling.toLowerCase(),
  );
  const id = createContentId([
    format.name,
    localDate,
    instant ?? localTime ?? '',
    moodLabel.toLowerCase(),
    note.toLowerCase(),
    ...feelings.map((feeling) => feeling.toLowerCase()).sort(),
  ]);

  const entry: ImportedMoodEntry = { id, localDate, moodLabel, feelings };
  if (localTime) entry.localTime = localTime;
  if (instant) entry.instant = instant;
  if (score) entry.score = score;
  if (note) entry.note = note;
  return entry;
}

/** Validates `rows`. Each becomes one entry or one skipped row, in the order of the file. */
export function createMoodImport(
  rows: readonly MoodRow[],
  format: MoodFormat,
  options: ImportOptions,
): MoodImport {
  const localDatesByText = parseDateColumn(rows, options);
  const normalizeLabel = createLabelNormalizer([...format.scoresByLabel.keys()]);
  const entriesById = new Map<string, ImportedMoodEntry>();
  const skippedRows: SkippedRow[] = [];

  for (const row of rows) {
    const { line } = row;
    const localDate = localDatesByText.get(row.dateText);
    const moodLabel = normalizeLabel(row.moodLabel);
    if (!localDate) {
      skippedRows.push({ line, reason: 'invalidDate' });
    } else if (format.isTimeRequired && !row.localTime) {
      skippedRows.push({ line, reason: 'invalidTime' });
    } else if (!moodLabel) {
      skippedRows.push({ line, reason: 'missingMood' });
    } else {
      const entry = createEntry(row, localDate, moodLabel, format);
      if (entriesById.has(entry.id)) skippedRows.push({ line, reason: 'duplicate' });
      else entriesById.set(entry.id, entry);
    }
  }
  return { entries: [...entriesById.values()], skippedRows };
}

/** Returns each label that has no score, in order of first appearance. */
export function findUnknownMoodLabels(entries: readonly ImportedMoodEntry[]): string[] {
  return uniq(entries.filter((entry) => entry.score === undefined).map((entry) => entry.moodLabel));
}

/** Scores the entries that have no score. A label missing from `scoresByLabel` stays unscored. */
export function applyMoodScores(
  entries: readonly ImportedMoodEntry[],
  scoresByLabel: ReadonlyMap<string, MoodScore>,
): ImportedMoodEntry[] {
  return entries.map((entry) => {
    const score = entry.score ?? scoresByLabel.get(entry.moodLabel);
    return score === entry.score ? entry : { ...entry, score };
  });
}
