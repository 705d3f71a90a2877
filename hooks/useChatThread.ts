import { useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { getChatDraftId, type ChatMessage } from '~/domain/chat';
import { activeReplyStore } from '~/stores/activeReplies';
import {
  chatMessageStore,
  chatThreadStore,
  listThreadMessages,
  saveChatDraft,
} from '~/stores/chat';

import { useAutosave } from './useAutosave';
import { useIsLoaded } from './useCollection';
import { useLeaveGuard } from './useLeaveGuard';

export function useIsChatLoaded(): boolean {
  const areThreadsLoaded = useIsLoaded(chatThreadStore);
  return useIsLoaded(chatMessageStore) && areThreadsLoaded;
}

/** The array keeps its identity until one of its messages changes. */
export function useThreadMessages(threadId: string): ChatMessage[] {
  return useStore(
    chatMessageStore.store,
    useShallow(() => listThreadMessages(threadId)),
  );
}

/** Returns the id of the message whose request is running. A delta causes no render. */
export function usePendingMessageId(threadId: string): string | undefined {
  return useStore(activeReplyStore, (replies) => replies[threadId]?.messageId);
}

/** The composer's text, saved as the thread's draft. `defaultText` is saved only once edited. */
export function useChatDraft(threadId: string, defaultText: string) {
  const [text, setText] = useState(
    () => chatMessageStore.findRecord(getChatDraftId(threadId))?.text ?? defaultText,
  );
  const { status, scheduleSave, flush } = useAutosave((draft: string) =>
    saveChatDraft(threadId, draft),
  );
  const guard = useLeaveGuard(status === 'failed');

  function changeText(newText: string) {
    setText(newText);
    scheduleSave(newText);
  }

  function clearText() {
    changeText('');
    void flush();
  }

  return { text, guard, changeText, clearText };
}
