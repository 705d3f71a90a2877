import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';

export const UserMessage = memo(function UserMessage({ text }: { text: string }) {
  const { t } = useTranslation();

  return (
    <View className="max-w-[82%] self-end rounded-[18px] rounded-br bg-primaryContainer px-3.5 py-3">
      <AppText selectable aria-label={t('chat.thread.speakers.user', { text })}>
        {text}
      </AppText>
    </View>
  );
});
