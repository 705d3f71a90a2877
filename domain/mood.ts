import { z } from 'zod';

import { compareStrings } from '~/utils/arrays';
import {
  MS_PER_MINUTE,
  toInstant,
  toLocalDate,
  type LocalDate,
  type LocalTime,
} from '~/utils/dates';

import { instantSchema, localDateSchema, recordSchema, type Unsaved } from './records';

export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
export const MAX_MOOD_NOTE_LENGTH = 500;

export type MoodScore = (typeof MOOD_SCORES)[number];

const MOOD_EMOJI: Record<MoodScore, string> = { 1: '😢', 2: '🙁', 3: '😐', 4: '🙂', 5: '😄' };

export const moodEntrySchema = recordSchema.extend({
  createdAt: instantSchema,
  localDate: localDateSchema,
  /** Minutes ahead of UTC where the entry was made: -420 in Los Angeles in summer. */
  utcOffsetMinutes: z.number(),
  score: z.literal(MOOD_SCORES),
  emoji: z.string(),
  feelings: z.array(z.string()),
  note: z.string().max(MAX_MOOD_NOTE_LENGTH).optional(),
});

export type MoodEntry = z.infer<typeof moodEntrySchema>;
export type MoodTimestamp = Pick<MoodEntry, 'createdAt' | 'localDate' | 'utcOffsetMinutes'>;

export interface MoodDraft {
  score: MoodScore;
  feelings: string[];
  note: string;
  /** Absent until the user chooses one. The entry then takes the time at which it is saved. */
  timestamp?: MoodTimestamp;
}

/** Records `instant` with the date and UTC offset that it has in the device's time zone. */
export function createMoodTimestamp(instant: Date): MoodTimestamp {
  return {
    createdAt: instant.toISOString(),
    localDate: toLocalDate(instant),
    // Subtraction gives 0 in UTC, where negation gives -0.
    utcOffsetMinutes: 0 - instant.getTimezoneOffset(),
  };
}

/** Returns the wall-clock time at which the entry was made, in any current time zone. */
export function getMoodLocalTime({ createdAt, utcOffsetMinutes }: MoodTimestamp): LocalTime {
  const wallClock = new Date(Date.parse(createdAt) + utcOffsetMinutes * MS_PER_MINUTE);
  return wallClock.toISOString().slice(11, 16);
}

/** Starts a draft from route parameters. An invalid `score` or a `date` not in the past is ignored. */
export function createMoodDraft(
  params: { score?: string; date?: string },
  today: LocalDate,
): MoodDraft {
  const date = localDateSchema.safeParse(params.date).data;
  return {
    score: MOOD_SCORES.find((score) => String(score) === params.score) ?? 3,
    feelings: [],
    note: '',
    timestamp: date && date < today ? createMoodTimestamp(toInstant(date)) : undefined,
  };
}

export function buildMoodEntry(id: string, draft: MoodDraft, now: Date): Unsaved<MoodEntry> {
  const { createdAt, localDate, utcOffsetMinutes } = draft.timestamp ?? createMoodTimestamp(now);
  return {
    id,
    createdAt,
    localDate,
    utcOffsetMinutes,
    score: draft.score,
    emoji: MOOD_EMOJI[draft.score],
    feelings: draft.feelings,
    note: draft.note.trim() || undefined,
  };
}

export function compareMoodEntries(first: MoodEntry, second: MoodEntry): number {
  return (
    compareStrings(first.localDate, second.localDate) ||
    compareStrings(first.createdAt, second.createdAt)
  );
}

/** `meanScore` must be from 1 to 5. */
export function roundMoodScore(meanScore: number): MoodScore {
  return Math.round(meanScore) as MoodScore;
}
