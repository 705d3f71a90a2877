import { uniq } from 'es-toolkit/array/uniq';

import { normalizeFeeling } from '~/domain/feelings';
import type { JournalEntry } from '~/domain/journal';
import { convertTextToHtml } from '~/domain/journalHtml';
import {
  buildMoodEntry,
  createMoodTimestamp,
  MAX_MOOD_NOTE_LENGTH,
  type MoodEntry,
  type MoodTimestamp,
} from '~/domain/mood';
import { MS_PER_MINUTE, toInstant } from '~/utils/dates';

import { IMPORTED_UPDATED_AT } from './importedRecord';
import type { ImportedMoodEntry } from './moodEntries';

/** Keeps the file's date and time. What the file omits comes from the device's time zone. */
function createTimestamp({ localDate, localTime, instant }: ImportedMoodEntry): MoodTimestamp {
  const date = instant ? new Date(instant) : toInstant(localDate, localTime);
  const timestamp = { ...createMoodTimestamp(date), localDate };
  if (!localTime) return timestamp;

  const wallClockMinutes = Date.parse(`${localDate}T${localTime}:00Z`) / MS_PER_MINUTE;
  const utcOffsetMinutes = wallClockMinutes - Math.floor(date.getTime() / MS_PER_MINUTE);
  return { ...timestamp, utcOffsetMinutes };
}

export function hasLongNote({ note = '' }: ImportedMoodEntry): boolean {
  return note.length > MAX_MOOD_NOTE_LENGTH;
}

/** A long note becomes a journal entry tagged `journalTag`. Throws if an entry has no score. */
export function buildMoodRecords(entries: readonly ImportedMoodEntry[], journalTag: string) {
  const moodEntries: MoodEntry[] = [];
  const journalEntries: JournalEntry[] = [];

  for (const entry of entries) {
    const { id, score, note = '' } = entry;
    if (!score) throw new RangeError(`entry.score must be defined for id ${id}`);
    const timestamp = createTimestamp(entry);
    const feelings = uniq(entry.feelings.map(normalizeFeeling));
    const draft = { score, feelings, timestamp, note: hasLongNote(entry) ? '' : note };
    const moodEntry = buildMoodEntry(id, draft, new Date(timestamp.createdAt));
    moodEntries.push({ ...moodEntry, updatedAt: IMPORTED_UPDATED_AT });

    if (hasLongNote(entry)) {
      journalEntries.push({
        id,
        updatedAt: IMPORTED_UPDATED_AT,
        createdAt: timestamp.createdAt,
        localDate: timestamp.localDate,
        bodyHtml: convertTextToHtml(note),
        tags: [journalTag],
      });
    }
  }
  return { moodEntries, journalEntries };
}
