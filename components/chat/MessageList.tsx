import { Fragment, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Button } from '~/components/common/Button';
import type { ChatMessage } from '~/domain/chat';
import { useAutoScroll } from '~/hooks/useAutoScroll';
import { usePendingMessageId } from '~/hooks/useChatThread';

import { AssistantMessage } from './AssistantMessage';
import { ReportSheet } from './ReportSheet';
import { RetryRow } from './RetryRow';
import { StreamingReply } from './StreamingReply';
import { ThreadGreeting } from './ThreadGreeting';
import { UserMessage } from './UserMessage';

const PAGE_SIZE = 30;

interface MessageListProps {
  threadId: string;
  messages: readonly ChatMessage[];
  canRetry: boolean;
  onRetry(message: ChatMessage): void;
}

export function MessageList({ threadId, messages, canRetry, onRetry }: MessageListProps) {
  const { t } = useTranslation();
  const pendingMessageId = usePendingMessageId(threadId);
  const autoScrollProps = useAutoScroll(pendingMessageId);
  const [startIndex, setStartIndex] = useState(Math.max(0, messages.length - PAGE_SIZE));
  const [isReporting, setIsReporting] = useState(false);
  const openReport = useCallback(() => setIsReporting(true), []);

  function renderMessage(message: ChatMessage) {
    const { id, role, text, status, isStopped } = message;
    if (role === 'assistant') {
      return <AssistantMessage key={id} text={text} isStopped={isStopped} onReport={openReport} />;
    }
    const isUnanswered = status !== 'sent';
    return (
      <Fragment key={id}>
        <UserMessage text={text} />
        {isUnanswered && id === pendingMessageId && <StreamingReply threadId={threadId} />}
        {isUnanswered && id !== pendingMessageId && (
          <RetryRow onRetry={canRetry ? () => onRetry(message) : undefined} />
        )}
      </Fragment>
    );
  }

  return (
    <>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        // Index 0 is the button, which stays in position when earlier messages are inserted.
        maintainVisibleContentPosition={{ minIndexForVisible: 1 }}
        contentContainerClassName="grow gap-5 px-5 py-3"
        {...autoScrollProps}
      >
        {startIndex > 0 && (
          <Button
            label={t('chat.thread.showEarlier')}
            variant="text"
            size="compact"
            onPress={() => setStartIndex(Math.max(0, startIndex - PAGE_SIZE))}
          />
        )}
        {messages.length === 0 && <ThreadGreeting />}
        {messages.slice(startIndex).map(renderMessage)}
      </ScrollView>
      {isReporting && <ReportSheet onClose={() => setIsReporting(false)} />}
    </>
  );
}
