import Lock from 'lucide-react-native/icons/lock';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChatSignInPrompt } from '~/components/chat/ChatSignInPrompt';
import { ConversationStarters } from '~/components/chat/ConversationStarters';
import { ThreadCard } from '~/components/chat/ThreadCard';
import { ThreadOptionsSheet } from '~/components/chat/ThreadOptionsSheet';
import { InlineNotice } from '~/components/common/InlineNotice';
import { LoadingState } from '~/components/common/LoadingState';
import { OfflineNotice } from '~/components/common/OfflineNotice';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { sortThreads, type ChatThread } from '~/domain/chat';
import { useIsChatLoaded } from '~/hooks/useChatThread';
import { useIsEmpty, useRecords } from '~/hooks/useCollection';
import { useSession } from '~/hooks/useSession';
import { chatThreadStore } from '~/stores/chat';

export default function ThreadListRoute() {
  const { t } = useTranslation();
  const isAnonymous = useSession().status === 'signedOut';
  const isLoaded = useIsChatLoaded();
  const isEmpty = useIsEmpty(chatThreadStore);
  const records = useRecords(chatThreadStore);
  const threads = useMemo(() => (isLoaded ? sortThreads(records) : []), [isLoaded, records]);
  const [selectedThread, setSelectedThread] = useState<ChatThread>();

  return (
    <Screen title={t('common.tabs.talk')} exit="none" layout="fixed">
      <RecordList
        data={threads}
        renderItem={({ item }) => <ThreadCard thread={item} onOpenOptions={setSelectedThread} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <UnreadableDataNotice />
            {!isAnonymous && <OfflineNotice message={t('chat.composer.offline')} />}
            {isAnonymous ? <ChatSignInPrompt /> : <ConversationStarters />}
            {!isLoaded && <LoadingState />}
            {threads.length > 0 && <SectionHeader title={t('chat.threads.title')} />}
            {isEmpty && !isAnonymous && (
              <InlineNotice tone="success" icon={Lock} message={t('chat.threads.empty')} />
            )}
          </View>
        }
      />
      {selectedThread && (
        <ThreadOptionsSheet thread={selectedThread} onClose={() => setSelectedThread(undefined)} />
      )}
    </Screen>
  );
}
