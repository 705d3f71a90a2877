import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Mascot } from '~/components/common/Mascot';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

export function ThreadGreeting() {
  const { t } = useTranslation();
  const isShortScreen = useIsShortScreen();

  return (
    <View className="grow items-center justify-center">
      {!isShortScreen && (
        <View className="mb-4 rounded-full bg-primaryTint p-5">
          <Mascot size={120} />
        </View>
      )}
      <AppText variant="heading" className="text-center">
        {t('chat.thread.greeting')}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {t('chat.thread.greetingHint')}
      </AppText>
    </View>
  );
}
