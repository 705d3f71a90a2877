import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface PeriodStepperProps {
  unit: 'month' | 'year';
  title: string;
  isCurrentPeriod: boolean;
  onStep(offset: -1 | 1): void;
}

/** The title row of a card that pages through past months or years. */
export function PeriodStepper({ unit, title, isCurrentPeriod, onStep }: PeriodStepperProps) {
  const { t } = useTranslation();

  return (
    <View className="-mr-2 -mt-2 flex-row items-center">
      <AppText aria-live="polite" variant="button" className="flex-1">
        {title}
      </AppText>
      <IconButton
        icon={ChevronLeft}
        color="accent"
        label={t(`common.previousPeriod.${unit}`)}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon={ChevronRight}
        color="accent"
        label={t(`common.nextPeriod.${unit}`)}
        isDisabled={isCurrentPeriod}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
