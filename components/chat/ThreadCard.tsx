import { router } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { IconButton } from '~/components/common/IconButton';
import { Tag } from '~/components/common/Tag';
import { getChatDraftId, type ChatThread } from '~/domain/chat';
import { useThreadMessages } from '~/hooks/useChatThread';
import { useRecord } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { chatMessageStore } from '~/stores/chat';
import { formatRelativeInstant } from '~/utils/dateFormats';
import { collapseWhitespace } from '~/utils/text';

interface ThreadCardProps {
  thread: ChatThread;
  onOpenOptions(thread: ChatThread): void;
}

export const ThreadCard = memo(function ThreadCard({ thread, onOpenOptions }: ThreadCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const draft = useRecord(chatMessageStore, getChatDraftId(thread.id));
  const lastMessage = useThreadMessages(thread.id).at(-1);
  const title = thread.title ?? t('chat.threads.untitled');

  return (
    <View className="mb-3">
      <Card
        variant="record"
        className="gap-0.5"
        onPress={() => router.navigate({ pathname: '/talk/[id]', params: { id: thread.id } })}
      >
        <View className="flex-row flex-wrap items-center gap-x-2 pr-9">
          <AppText variant="secondary" color="textMuted">
            {formatRelativeInstant(thread.lastActiveAt, today)}
          </AppText>
          {draft && <Tag label={t('chat.threads.draft')} />}
          {lastMessage?.role === 'user' && (
            <Tag label={t('chat.threads.unanswered')} tone="warning" />
          )}
        </View>
        <AppText variant="button" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="compact" color="textMuted" numberOfLines={2}>
          {collapseWhitespace((draft ?? lastMessage)?.text ?? '')}
        </AppText>
      </Card>
      <IconButton
        icon={Ellipsis}
        color="textMuted"
        label={t('chat.threads.optionsLabel', { title })}
        className="absolute right-1.5 top-1"
        onPress={() => onOpenOptions(thread)}
      />
    </View>
  );
});
