import { View } from 'react-native';

import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { playSelectionHaptic } from '~/utils/haptics';

import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  /** Sizes the segments to their labels. In Yoga, growing segments widen an auto-sized parent. */
  isCompact?: boolean;
  onChange: NoInfer<(value: Value) => void>;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  isCompact,
  onChange,
}: SegmentedControlProps<Value>) {
  function handleSelect(selectedValue: Value) {
    playSelectionHaptic();
    onChange(selectedValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className="max-w-full flex-row px-[3px]">
      <View className="absolute inset-x-0 inset-y-1 rounded-[13px] bg-primaryTint" />
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableScale
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => handleSelect(option.value)}
            className={`min-h-11 shrink py-[7px] ${isCompact ? 'grow-0' : 'grow'}`}
          >
            <View
              className={`grow justify-center rounded-[10px] px-3 py-1 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
            >
              <AppText
                variant="secondary"
                font={isSelected ? 'medium' : 'regular'}
                color={isSelected ? 'accent' : 'textMuted'}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                className="text-center"
              >
                {option.label}
              </AppText>
            </View>
          </PressableScale>
        );
      })}
    </View>
  );
}
