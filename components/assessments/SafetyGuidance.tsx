import { router } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';

export function SafetyGuidance() {
  const { t } = useTranslation();

  return (
    <View className="gap-2 rounded-3xl bg-dangerTint p-4 pb-2">
      <View className="flex-row items-center gap-2">
        <AppIcon icon={LifeBuoy} color="danger" size={22} />
        <AppText role="heading" variant="section" color="danger" className="flex-1">
          {t('assessments.safety.title')}
        </AppText>
      </View>
      <AppText className="mb-1">{t('assessments.safety.message')}</AppText>
      <Button
        variant="danger"
        label={t('assessments.safety.action')}
        onPress={() => router.navigate('/crisis')}
      />
      <Button
        variant="dangerText"
        size="compact"
        label={t('crisis.safetyPlan.title')}
        onPress={() => router.navigate('/tools/safety-plan')}
      />
    </View>
  );
}
