import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextLink } from '~/components/common/TextLink';
import { TimerScreen } from '~/components/timers/TimerScreen';

export default function FocusRoute() {
  const { t } = useTranslation();

  return (
    <TimerScreen
      kind="focus"
      footerAccessory={
        <View className="self-center">
          <TextLink
            icon={History}
            color="lavender"
            label={t('timers.history.open')}
            onPress={() => router.navigate('/tools/focus/history')}
          />
        </View>
      }
    />
  );
}
