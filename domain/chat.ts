import { z } from 'zod';

import { MAX_HISTORY_TURNS, MAX_MESSAGE_LENGTH } from '~/functions/src/contracts/chat';
import { compareStrings } from '~/utils/arrays';

import { CONTEXT_CATEGORIES, type ContextCategory } from './aiConsent';
import { instantSchema, localDateSchema, recordSchema } from './records';
import { containsRiskPhrase } from './riskPhrases';

const MESSAGES_PER_BLOCK = 50;

export const chatThreadSchema = recordSchema.extend({
  createdAt: instantSchema,
  localDate: localDateSchema,
  /** Absent until the first message is sent or the user renames the thread. */
  title: z.string().optional(),
  lastActiveAt: instantSchema,
});

export const chatMessageSchema = recordSchema.extend({
  threadId: z.string().min(1),
  /** Ascending position within the thread. Values can have gaps. */
  index: z.int().nonnegative(),
  role: z.enum(['user', 'assistant']),
  text: z.string(),
  /** For a reply, the categories that it can quote, directly or through earlier replies. */
  contextCategories: z.array(z.enum(CONTEXT_CATEGORIES)),
  sentAt: instantSchema,
  /** A `sending` message whose request is not running was interrupted, and counts as failed. */
  status: z.enum(['draft', 'sending', 'sent', 'failed']),
  /** True for a reply that was stopped before its end. */
  isStopped: z.boolean().optional(),
});

export type ChatThread = z.infer<typeof chatThreadSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export function getChatDraftId(threadId: string): string {
  return `draft/${threadId}`;
}

/** A draft has its own partition, so an autosave does not rewrite a block of messages. */
export function getMessagePartitionKey({ threadId, index, status }: ChatMessage): string {
  if (status === 'draft') return getChatDraftId(threadId);
  const blockIndex = Math.floor(index / MESSAGES_PER_BLOCK);
  return `${threadId}/${String(blockIndex).padStart(5, '0')}`;
}

export function isSendableText(text: string): boolean {
  return text.trim() !== '' && text.length <= MAX_MESSAGE_LENGTH;
}

/** Returns a copy of `threads`, the most recently active first. */
export function sortThreads(threads: readonly ChatThread[]): ChatThread[] {
  return [...threads].sort((first, second) =>
    compareStrings(second.lastActiveAt, first.lastActiveAt),
  );
}

/** Returns the latest sent messages, without those that can quote a category that is now off. */
export function selectHistory(
  messages: readonly ChatMessage[],
  enabledCategories: readonly ContextCategory[],
): ChatMessage[] {
  return messages
    .filter(
      ({ status, contextCategories }) =>
        status === 'sent' &&
        contextCategories.every((category) => enabledCategories.includes(category)),
    )
    .slice(-MAX_HISTORY_TURNS);
}

/** Checks the latest messages of either role, whether or not they were delivered. */
export function hasRecentRiskPhrase(messages: readonly ChatMessage[]): boolean {
  return messages.slice(-MAX_HISTORY_TURNS).some(({ text }) => containsRiskPhrase(text));
}
