import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '~/components/common/Tag';
import { TextLink } from '~/components/common/TextLink';

/** Marks the message above it as failed. `onRetry` is absent while nothing can be sent. */
export function RetryRow({ onRetry }: { onRetry?(): void }) {
  const { t } = useTranslation();

  return (
    <View className="-mb-2 -mt-5 flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="min-h-11 max-w-full justify-center">
        <Tag icon={CircleAlert} tone="warning" label={t('chat.thread.failed')} />
      </View>
      {onRetry && <TextLink icon={RotateCcw} label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}
