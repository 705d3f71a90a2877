import { router } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineNotice } from '~/components/common/InlineNotice';
import { OfflineNotice } from '~/components/common/OfflineNotice';
import { RequestErrorNotice } from '~/components/common/RequestErrorNotice';
import { Screen } from '~/components/common/Screen';
import { hasRecentRiskPhrase } from '~/domain/chat';
import type { RequestErrorCode } from '~/domain/requestErrors';
import { usePendingMessageId, useThreadMessages } from '~/hooks/useChatThread';
import { useIsOnline } from '~/hooks/useIsOnline';
import { useReplyAnnouncement } from '~/hooks/useReplyAnnouncement';
import { useSendMessage } from '~/hooks/useSendMessage';
import { useSession } from '~/hooks/useSession';

import { AiDisclaimer } from './AiDisclaimer';
import { Composer } from './Composer';
import { ConsentSheet } from './ConsentSheet';
import { MessageList } from './MessageList';

/** Failures that an immediate retry cannot fix. The others only mark the message. */
const EXPLAINED_ERROR_CODES: readonly RequestErrorCode[] = [
  'unauthenticated',
  'rateLimited',
  'notConfigured',
];

interface ThreadScreenProps {
  threadId: string;
  title: string;
  defaultText: string;
}

export function ThreadScreen({ threadId, title, defaultText }: ThreadScreenProps) {
  const { t } = useTranslation();
  const { status, user } = useSession();
  const isOnline = useIsOnline();
  const messages = useThreadMessages(threadId);
  const pendingMessageId = usePendingMessageId(threadId);
  const { sendMessage, errorCode, messageAwaitingConsent, declineConsent } =
    useSendMessage(threadId);
  useReplyAnnouncement(messages.at(-1));

  const hasRiskInThread = useMemo(() => hasRecentRiskPhrase(messages), [messages]);
  const canSend = status === 'signedIn' && isOnline && pendingMessageId === undefined;

  return (
    <Screen title={title} layout="fixed">
      <View className="px-5 pb-1">
        <AiDisclaimer />
      </View>
      <View className="flex-1">
        <MessageList
          threadId={threadId}
          messages={messages}
          canRetry={canSend}
          onRetry={sendMessage}
        />
      </View>
      <Composer
        threadId={threadId}
        defaultText={defaultText}
        canSend={canSend}
        hasRiskInThread={hasRiskInThread}
        onSend={sendMessage}
      >
        <OfflineNotice message={t('chat.composer.offline')} />
        {status === 'signedOut' ? (
          <InlineNotice
            message={t('chat.thread.signedOut')}
            action={{ label: t('common.signIn'), onPress: () => router.navigate('/sign-in') }}
          />
        ) : (
          <RequestErrorNotice
            errorCode={EXPLAINED_ERROR_CODES.find((code) => code === errorCode)}
          />
        )}
      </Composer>
      {user && messageAwaitingConsent && (
        <ConsentSheet
          uid={user.uid}
          origin="send"
          onGranted={() => sendMessage(messageAwaitingConsent)}
          onDecline={declineConsent}
        />
      )}
    </Screen>
  );
}
