import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

export function LoadingState() {
  const { t } = useTranslation();

  return (
    <View className="grow items-center justify-center p-10">
      <ActivityIndicator aria-label={t('common.loading')} size={32} />
    </View>
  );
}
