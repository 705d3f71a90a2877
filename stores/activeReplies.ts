import { createStore } from 'zustand/vanilla';

interface ActiveReply {
  /** The id of the message that is being answered. */
  messageId: string;
  /** The deltas received so far. */
  text: string;
  controller: AbortController;
}

/** The running request of each thread, by thread id. It is never persisted. */
export const activeReplyStore = createStore<Partial<Record<string, ActiveReply>>>(() => ({}));

export function findActiveReply(threadId: string): ActiveReply | undefined {
  return activeReplyStore.getState()[threadId];
}

/** Returns the signal that `abortReply` aborts. */
export function addActiveReply(threadId: string, messageId: string): AbortSignal {
  const controller = new AbortController();
  activeReplyStore.setState({ [threadId]: { messageId, text: '', controller } });
  return controller.signal;
}

export function appendReplyDelta(threadId: string, delta: string): void {
  const reply = findActiveReply(threadId);
  if (reply) activeReplyStore.setState({ [threadId]: { ...reply, text: reply.text + delta } });
}

export function removeActiveReply(threadId: string): void {
  activeReplyStore.setState({ [threadId]: undefined });
}

export function abortReply(threadId: string): void {
  findActiveReply(threadId)?.controller.abort();
}

export function abortAllReplies(): void {
  Object.keys(activeReplyStore.getState()).forEach(abortReply);
}
