import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { STARTERS } from '~/components/chat/starters';
import { ThreadScreen } from '~/components/chat/ThreadScreen';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { useIsChatLoaded } from '~/hooks/useChatThread';
import { useRecord } from '~/hooks/useCollection';
import { useLastDefined } from '~/hooks/useLastDefined';
import { chatThreadStore } from '~/stores/chat';
import { createId } from '~/utils/ids';

/** The id `new` opens a thread that is stored with its first draft or message. */
export default function ThreadRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ id: string; starter?: string }>();
  const [newThreadId] = useState(createId);
  const isNew = params.id === 'new';
  const threadId = isNew ? newThreadId : params.id;
  const isLoaded = useIsChatLoaded();
  // Clearing the draft of a thread without messages removes the thread.
  const thread = useLastDefined(useRecord(chatThreadStore, threadId));
  const starter = STARTERS.find(({ id }) => id === params.starter);

  if (!isLoaded || (!isNew && !thread)) {
    return <MissingRecordScreen title={t('common.tabs.talk')} isLoaded={isLoaded} />;
  }
  return (
    <ThreadScreen
      key={threadId}
      threadId={threadId}
      title={thread?.title ?? t('chat.threads.untitled')}
      defaultText={starter ? t(`chat.starters.${starter.id}.text`) : ''}
    />
  );
}
