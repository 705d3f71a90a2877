import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Mascot } from '~/components/common/Mascot';
import { PressableScale } from '~/components/common/PressableScale';
import { Tag } from '~/components/common/Tag';

interface AssistantMessageProps {
  /** Empty until the first delta arrives. */
  text: string;
  isStopped?: boolean;
  /** Absent while the reply is streaming. */
  onReport?(): void;
}

export const AssistantMessage = memo(function AssistantMessage({
  text,
  isStopped,
  onReport,
}: AssistantMessageProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-2.5">
      <View className="-mt-1.5">
        <Mascot expression={text ? 'default' : 'resting'} size={34} />
      </View>
      <View className="flex-1">
        {text ? (
          <AppText selectable aria-label={t('chat.thread.speakers.assistant', { text })}>
            {text}
          </AppText>
        ) : (
          <AppText color="textMuted">{t('chat.thread.thinking')}</AppText>
        )}
        {onReport && (
          <View className="-mb-4 -mt-1 flex-row flex-wrap items-center gap-x-2.5">
            {isStopped && <Tag label={t('chat.thread.stopped')} />}
            <PressableScale onPress={onReport} className="min-h-11 flex-row items-center gap-1.5">
              <AppIcon icon={Flag} color="textMuted" size={12} />
              <AppText variant="label" color="textMuted">
                {t('chat.report.title')}
              </AppText>
            </PressableScale>
          </View>
        )}
      </View>
    </View>
  );
});
