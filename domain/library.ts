import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { recordSchema } from './records';

export const LIBRARY_TYPES = ['book', 'video', 'profile'] as const;
export const LIBRARY_TOPICS = [
  'anxiety',
  'low-mood',
  'stress-burnout',
  'sleep',
  'self-compassion',
  'habits',
  'focus',
  'goals',
  'mindfulness',
  'relationships',
  'grief',
  'resilience',
  'meaning',
  'movement',
] as const;
export const MAX_LIBRARY_NOTE_LENGTH = 2000;

const MAX_ACTION_TITLE_LENGTH = 60;

export type LibraryType = (typeof LIBRARY_TYPES)[number];
export type LibraryTopic = (typeof LIBRARY_TOPICS)[number];

const textSchema = z.string().min(1);
const topicSchema = z.enum(LIBRARY_TOPICS);
const actionSchema = z.strictObject({
  /** Pre-fills the title of a habit or a goal. */
  title: textSchema.max(MAX_ACTION_TITLE_LENGTH),
  detail: textSchema,
});

const summarySchema = z.strictObject({
  id: z.string().regex(/^[a-z0-9-]+$/),
  title: textSchema,
  /** The first topic is the primary topic. */
  topics: z.tuple([topicSchema], topicSchema),
  premises: z.array(textSchema).min(1).max(3),
  takeaways: z.array(textSchema).min(3).max(5),
  actions: z.array(actionSchema).min(2).max(3),
  contentNote: textSchema.optional(),
  caveat: z.strictObject({ text: textSchema, url: z.httpUrl() }).optional(),
});

const publishedWorkSchema = summarySchema.extend({
  creators: z.array(textSchema).min(1),
  year: z.int(),
});

const bookSchema = publishedWorkSchema.extend({
  type: z.literal('book'),
  subtitle: textSchema.optional(),
  publisher: textSchema.optional(),
  isbn: z
    .string()
    .regex(/^\d{13}$/)
    .optional(),
});

const talkSchema = publishedWorkSchema.extend({
  type: z.literal('video'),
  event: textSchema,
  durationSeconds: z.int().positive(),
  url: z.httpUrl(),
});

const originalVideoSchema = summarySchema.extend({
  type: z.literal('video'),
  /** Source of the captions in the video file and of the transcript. */
  captions: z.array(z.strictObject({ text: textSchema, seconds: z.int().positive() })).min(1),
  citedItemIds: z.array(textSchema).min(1),
});

const profileSchema = summarySchema.extend({
  type: z.literal('profile'),
  occupation: textSchema,
  /** Each takeaway of a profile is one fact. `takeawayNumbers` start at 1. */
  sources: z
    .array(
      z.strictObject({ url: z.httpUrl(), takeawayNumbers: z.array(z.int().positive()).min(1) }),
    )
    .min(1),
});

export const libraryItemSchema = z.union([
  bookSchema,
  talkSchema,
  originalVideoSchema,
  profileSchema,
]);

/** `id` equals `itemId`, so an item has at most one note. */
export const libraryNoteSchema = recordSchema.extend({
  itemId: textSchema,
  text: z.string().max(MAX_LIBRARY_NOTE_LENGTH),
});

/** `id` is the id of the library item. */
export const libraryBookmarkSchema = recordSchema;

export type LibraryItem = z.infer<typeof libraryItemSchema>;
export type LibraryAction = z.infer<typeof actionSchema>;
export type Book = z.infer<typeof bookSchema>;
export type RecordedTalk = z.infer<typeof talkSchema>;
export type OriginalVideo = z.infer<typeof originalVideoSchema>;
export type LibraryNote = z.infer<typeof libraryNoteSchema>;

export function isOriginalVideo(item: LibraryItem): item is OriginalVideo {
  return 'captions' in item;
}

export function isTalk(item: LibraryItem): item is RecordedTalk {
  return 'event' in item;
}

/** Returns the creators of a work or the occupation in a profile. An original video has neither. */
export function getByline(item: LibraryItem): string | undefined {
  if (item.type === 'profile') return item.occupation;
  return isOriginalVideo(item) ? undefined : item.creators.join(', ');
}

/** Returns the premises, takeaways and actions as paragraphs. */
export function listSummaryParagraphs(item: LibraryItem): string[] {
  return [
    ...item.premises,
    ...item.takeaways,
    ...item.actions.flatMap((action) => [action.title, action.detail]),
  ];
}

export function getDurationSeconds(video: RecordedTalk | OriginalVideo): number {
  return isTalk(video) ? video.durationSeconds : sumBy(video.captions, ({ seconds }) => seconds);
}
