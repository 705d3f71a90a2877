import { z } from 'zod';

import { compareStrings, countByFrequency } from '~/utils/arrays';
import { toLocalDate } from '~/utils/dates';
import { collapseWhitespace } from '~/utils/text';

import { sanitizeHtml } from './htmlSanitizer';
import { containsText } from './journalHtml';
import { instantSchema, localDateSchema, recordSchema, type Unsaved } from './records';

/** The editor's limit on visible text. A longer imported or restored entry is kept whole. */
export const MAX_JOURNAL_TEXT_LENGTH = 100_000;
export const MAX_TAG_INPUT_LENGTH = 60;
export const JOURNAL_TEMPLATE_IDS = ['gratitude', 'worry', 'thoughtRecord'] as const;

export const journalEntrySchema = recordSchema.extend({
  createdAt: instantSchema,
  localDate: localDateSchema,
  title: z.string().optional(),
  /** Every read, write and restore parses the record, so no other markup is stored or shown. */
  bodyHtml: z.string().overwrite(sanitizeHtml),
  tags: z.array(z.string()),
});

export type JournalEntry = z.infer<typeof journalEntrySchema>;
export type JournalDraft = Unsaved<JournalEntry>;
export type JournalTemplateId = (typeof JOURNAL_TEMPLATE_IDS)[number];

export function createJournalDraft(id: string, now: Date): JournalDraft {
  return { id, createdAt: now.toISOString(), localDate: toLocalDate(now), bodyHtml: '', tags: [] };
}

/** True if `draft` has neither a title nor text. */
export function isBlankJournalDraft(draft: JournalDraft): boolean {
  return !draft.title?.trim() && !containsText(draft.bodyHtml);
}

/** Splits `input` at commas and hash signs into lower-case tags. */
export function parseTags(input: string): string[] {
  return input
    .split(/[,#]/)
    .map((tag) => collapseWhitespace(tag).toLowerCase())
    .filter(Boolean);
}

/** Returns the tags of `entries`, the most used first. */
export function listJournalTags(entries: readonly JournalEntry[]): string[] {
  return countByFrequency(entries.flatMap(({ tags }) => tags)).map(([tag]) => tag);
}

/** Returns a copy of `entries` with the newest first. */
export function sortJournalEntries(entries: readonly JournalEntry[]): JournalEntry[] {
  return [...entries].sort(
    (first, second) =>
      compareStrings(second.localDate, first.localDate) ||
      compareStrings(second.createdAt, first.createdAt),
  );
}
