import { z } from 'zod';

import { errorCodeSchema } from './errors.ts';

export const AI_CHAT_PATH = 'aiChat';

/** Also the limit of a reply, so that every reply is valid as a history entry. */
export const MAX_MESSAGE_LENGTH = 4000;
/** A turn is one message of either role. */
export const MAX_HISTORY_TURNS = 20;
export const MAX_CONTEXT_LENGTH = 2000;

const messageTextSchema = z.string().trim().min(1).max(MAX_MESSAGE_LENGTH);

const chatTurnSchema = z.strictObject({
  role: z.enum(['user', 'assistant']),
  text: messageTextSchema,
});
export type ChatTurn = z.infer<typeof chatTurnSchema>;

export const chatRequestSchema = z.strictObject({
  // The default turns a missing flag into `consentRequired` instead of `invalidRequest`.
  isConsentGranted: z.boolean().default(false),
  message: messageTextSchema,
  /** Earlier turns, oldest first, without `message`. */
  history: z.array(chatTurnSchema).max(MAX_HISTORY_TURNS),
  context: z.string().max(MAX_CONTEXT_LENGTH).optional(),
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

/**
 * JSON in the `data` field of each server-sent `message` event. A reply is complete only after
 * `done`. A failure before the first delta is an ordinary error response instead of a stream.
 */
export const chatStreamEventSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('delta'), text: z.string() }),
  z.object({ type: z.literal('done') }),
  z.object({ type: z.literal('error'), code: errorCodeSchema }),
]);
export type ChatStreamEvent = z.infer<typeof chatStreamEventSchema>;

export const REPORT_REASONS = [
  'harmful',
  'medicalAdvice',
  'offensive',
  'inaccurate',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];
