import { useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import type { ChatMessage } from '~/domain/chat';
import type { Unsaved } from '~/domain/records';
import { getRequestErrorCode, type RequestErrorCode } from '~/domain/requestErrors';
import {
  addActiveReply,
  appendReplyDelta,
  findActiveReply,
  removeActiveReply,
} from '~/stores/activeReplies';
import { getAiConsent, updateAiConsent } from '~/stores/aiConsent';
import { chatMessageStore, saveOutgoingMessage, saveReply } from '~/stores/chat';
import { loadChatPayload } from '~/stores/chatPayload';
import { createId } from '~/utils/ids';

import { useAsyncAction } from './useAsyncAction';
import { useRequestErrorCode } from './useRequestErrorCode';

export interface OutgoingMessage extends Pick<ChatMessage, 'id' | 'text'> {
  /** Called once the message is stored, when its draft can be cleared. */
  onSaved?(): void;
}

/** The only path to the AI. A request continues after the screen closes. */
export function useSendMessage(threadId: string) {
  const { authClient, chatClient, networkMonitor } = useServices();
  const [messageAwaitingConsent, setMessageAwaitingConsent] = useState<OutgoingMessage>();
  const [errorCode, setErrorCode] = useRequestErrorCode();

  /** Streams and stores the reply. Returns the reason if `message` has to be marked as failed. */
  async function requestReply(
    uid: string,
    message: Unsaved<ChatMessage>,
    signal: AbortSignal,
  ): Promise<RequestErrorCode | undefined> {
    const { context, history, contextCategories } = await loadChatPayload(uid, threadId);
    // Consent can end while the records load.
    if (!getAiConsent(uid).granted) return 'cancelled';

    const failureCode = await chatClient
      .streamReply(
        { isConsentGranted: true, message: message.text, history, context: context || undefined },
        { signal, onDelta: (delta) => appendReplyDelta(threadId, delta) },
      )
      .then(() => undefined, getRequestErrorCode);

    const text = findActiveReply(threadId)?.text.trim();
    const isThreadDeleted = text === undefined || !chatMessageStore.findRecord(message.id);
    if (isThreadDeleted) return undefined;

    const isStopped = failureCode === 'cancelled';
    if (!text || (failureCode && !isStopped)) return failureCode ?? 'replyIncomplete';
    await saveReply(message, { id: createId(), text, contextCategories, isStopped });
    return undefined;
  }

  async function deliverMessage(uid: string, outgoing: OutgoingMessage, signal: AbortSignal) {
    const message = await saveOutgoingMessage(threadId, outgoing);
    outgoing.onSaved?.();
    const failureCode = await requestReply(uid, message, signal);
    if (!failureCode) return;

    setErrorCode(failureCode);
    await chatMessageStore.update(message.id, () => ({ status: 'failed' }));
    // The provider has changed, or consent was revoked on another phone.
    if (failureCode === 'consentRequired') {
      await updateAiConsent(uid, () => ({ granted: false }));
      setMessageAwaitingConsent(message);
    }
  }

  const { run: sendMessage } = useAsyncAction(async (outgoing: OutgoingMessage) => {
    const uid = authClient.store.getState().user?.uid;
    setErrorCode(undefined);
    setMessageAwaitingConsent(undefined);
    if (!uid || !networkMonitor.isOnline() || findActiveReply(threadId)) return;
    if (!getAiConsent(uid).granted) return setMessageAwaitingConsent(outgoing);

    const signal = addActiveReply(threadId, outgoing.id);
    await deliverMessage(uid, outgoing, signal).finally(() => removeActiveReply(threadId));
  });

  return {
    sendMessage,
    /** The failure of the last send. */
    errorCode,
    /** Pass it to `sendMessage` again once consent is granted. */
    messageAwaitingConsent,
    declineConsent: () => setMessageAwaitingConsent(undefined),
  };
}
