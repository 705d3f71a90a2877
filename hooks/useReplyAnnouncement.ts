import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ChatMessage } from '~/domain/chat';
import { announceMessage } from '~/utils/toast';

/** Has the screen reader speak a reply or a failure that arrives while the thread is on screen. */
export function useReplyAnnouncement(lastMessage: ChatMessage | undefined): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const previousMessageRef = useRef(lastMessage);

  useEffect(() => {
    const isNew = lastMessage !== previousMessageRef.current;
    previousMessageRef.current = lastMessage;
    if (!isNew || !isFocused) return;
    if (lastMessage?.role === 'assistant') {
      announceMessage(lastMessage.text);
    } else if (lastMessage?.status === 'failed') {
      announceMessage(t('chat.thread.failed'));
    }
  }, [lastMessage, isFocused, t]);
}
