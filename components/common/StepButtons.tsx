import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from './Button';

interface StepButtonsProps {
  /** Omitted on the first step. */
  onBack?(): void;
  next: ButtonProps;
}

/** The footer of a flow with one step a page. */
export function StepButtons({ onBack, next }: StepButtonsProps) {
  const { t } = useTranslation();

  return (
    <View className="flex-row gap-2.5">
      {onBack && (
        <Button label={t('common.back')} variant="outlined" onPress={onBack} className="flex-1" />
      )}
      <Button {...next} className="flex-1" />
    </View>
  );
}
