import {
  chatMessageSchema,
  chatThreadSchema,
  getChatDraftId,
  getMessagePartitionKey,
  type ChatMessage,
} from '~/domain/chat';
import type { Unsaved } from '~/domain/records';
import { convertToTitle } from '~/domain/titles';
import { getMonthKey, toLocalDate } from '~/utils/dates';

import { abortReply, removeActiveReply } from './activeReplies';
import { Collection } from './persistence/Collection';

export const chatThreadStore = new Collection({
  name: 'chatThreads',
  schema: chatThreadSchema,
  portability: 'restorable',
  getPartitionKey: (thread) => getMonthKey(thread.localDate),
});

export const chatMessageStore = new Collection({
  name: 'chatMessages',
  schema: chatMessageSchema,
  portability: 'restorable',
  getPartitionKey: getMessagePartitionKey,
  compareRecords: (first, second) => first.index - second.index,
});

/** Returns the loaded messages of a thread in ascending order, without its draft. */
export function listThreadMessages(threadId: string): ChatMessage[] {
  const { partitions } = chatMessageStore.store.getState();
  const keyPrefix = `${threadId}/`;
  return [...partitions.keys()]
    .filter((key) => key.startsWith(keyPrefix))
    .sort()
    .flatMap((key) => partitions.get(key) ?? []);
}

/** Creates the thread if necessary. `defaultTitle` applies only if the thread has no title. */
function recordThreadActivity(threadId: string, defaultTitle?: string): Promise<void> {
  const now = new Date();
  const thread = chatThreadStore.findRecord(threadId);
  return chatThreadStore.save({
    id: threadId,
    createdAt: now.toISOString(),
    localDate: toLocalDate(now),
    ...thread,
    title: thread?.title ?? defaultTitle,
    lastActiveAt: now.toISOString(),
  });
}

function buildUserMessage(
  fields: Pick<ChatMessage, 'id' | 'threadId' | 'index' | 'text' | 'status'>,
): Unsaved<ChatMessage> {
  return { ...fields, role: 'user', contextCategories: [], sentAt: new Date().toISOString() };
}

/** A blank `text` removes the draft, and its thread too if that holds nothing else. */
export async function saveChatDraft(threadId: string, text: string): Promise<void> {
  const id = getChatDraftId(threadId);
  if (text.trim()) {
    if (!chatThreadStore.findRecord(threadId)) await recordThreadActivity(threadId);
    return chatMessageStore.save(
      buildUserMessage({ id, threadId, index: 0, text, status: 'draft' }),
    );
  }
  await chatMessageStore.remove([id]);
  // The first message sets the title. Counting messages would miss those that are unreadable.
  if (!chatThreadStore.findRecord(threadId)?.title) await chatThreadStore.remove([threadId]);
}

/** Stores a message as `sending` at the end of its thread. A retry passes its existing `id`. */
export async function saveOutgoingMessage(
  threadId: string,
  { id, text }: Pick<ChatMessage, 'id' | 'text'>,
): Promise<Unsaved<ChatMessage>> {
  await recordThreadActivity(threadId, convertToTitle(text).title);
  const previousMessage = listThreadMessages(threadId).findLast((message) => message.id !== id);
  const index = previousMessage ? previousMessage.index + 1 : 0;
  const message = buildUserMessage({ id, threadId, index, text, status: 'sending' });
  await chatMessageStore.save(message);
  return message;
}

/** Stores `reply` after `message`, and marks both as sent. */
export function saveReply(
  message: Unsaved<ChatMessage>,
  reply: Pick<ChatMessage, 'id' | 'text' | 'contextCategories' | 'isStopped'>,
): Promise<void> {
  return chatMessageStore.save(
    {
      ...reply,
      threadId: message.threadId,
      index: message.index + 1,
      role: 'assistant',
      sentAt: new Date().toISOString(),
      status: 'sent',
    },
    { ...message, status: 'sent' },
  );
}

/** The thread is removed last, so an interrupted deletion can be repeated. */
export async function deleteThread(threadId: string): Promise<void> {
  abortReply(threadId);
  removeActiveReply(threadId);
  await chatMessageStore.loadRecords();
  const messageIds = listThreadMessages(threadId).map(({ id }) => id);
  await chatMessageStore.remove([...messageIds, getChatDraftId(threadId)]);
  await chatThreadStore.remove([threadId]);
}
