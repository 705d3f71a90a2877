import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { CallButton } from '~/components/crisis/CallButton';
import { SmsButton } from '~/components/crisis/SmsButton';
import type { SafetyPlanItem } from '~/domain/safetyPlan';

export function SafetyPlanItemRow({
  item: { text, phoneNumber, section },
}: {
  item: SafetyPlanItem;
}) {
  const { t } = useTranslation();

  if (section === 'reasons')
    return (
      <AppText variant="section" font="serif">
        {text}
      </AppText>
    );
  return (
    <View className="gap-2">
      <View className="flex-row gap-2.5">
        <AppText aria-hidden color="accent" font="semibold">
          •
        </AppText>
        <View className="flex-1">
          <AppText>{text}</AppText>
          {phoneNumber ? (
            <AppText variant="secondary" color="textMuted">
              {phoneNumber}
            </AppText>
          ) : null}
        </View>
      </View>
      {phoneNumber ? (
        <View className="flex-row flex-wrap gap-2.5">
          <CallButton
            phoneNumber={phoneNumber}
            label={t('safetyPlan.call')}
            accessibilityLabel={t('safetyPlan.callLabel', { name: text })}
            size="compact"
            className="grow"
          />
          <SmsButton
            phoneNumber={phoneNumber}
            label={t('safetyPlan.text')}
            accessibilityLabel={t('safetyPlan.textLabel', { name: text })}
            size="compact"
            className="grow"
          />
        </View>
      ) : null}
    </View>
  );
}
