import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SegmentedControl } from '~/components/common/SegmentedControl';
import { useColors } from '~/context/ThemeContext';
import { TIMER_DURATIONS, type TimerKind } from '~/domain/timers';

interface DurationPickerProps {
  kind: TimerKind;
  minutes: number;
  onChange(minutes: number): void;
}

export function DurationPicker({ kind, minutes, onChange }: DurationPickerProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { presetMinutes, stepMinutes, maxMinutes } = TIMER_DURATIONS[kind];

  return (
    <View className="w-full gap-1">
      <SegmentedControl
        label={t('timers.presetsLabel')}
        options={presetMinutes.map((value) => ({
          value,
          label: t('timers.minutes', { minutes: value }),
        }))}
        value={minutes}
        onChange={onChange}
      />
      <Slider
        // The native slider is not a View, so it reads only the `accessibility*` spelling.
        accessibilityLabel={t('timers.sliderLabel')}
        accessibilityValue={{ text: t('timers.minutes', { minutes }) }}
        aria-valuenow={minutes}
        minimumValue={stepMinutes}
        maximumValue={maxMinutes}
        step={stepMinutes}
        value={minutes}
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors.lavender}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.onPrimary}
        style={{ height: 44 }}
      />
    </View>
  );
}
