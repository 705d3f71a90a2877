import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import type { ChatMessage } from '~/domain/chat';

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
      AccessibilityInfo.announceForAccessibility(lastMessage.text);
    } else if (lastMessage?.status === 'failed') {
      AccessibilityInfo.announceForAccessibility(t('chat.thread.failed'));
    }
  }, [lastMessage, isFocused, t]);
}
