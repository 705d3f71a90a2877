import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '~/constants/theme';
import { playSelectionHaptic } from '~/utils/haptics';

import { PressableScale } from './PressableScale';
import { RowContent, type RowContentProps } from './RowContent';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

/** A setting whose whole row is the switch. */
export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps) {
  const isMotionReduced = useReducedMotion();

  function handlePress() {
    playSelectionHaptic();
    onChange(!isOn);
  }

  return (
    <PressableScale role="switch" aria-checked={isOn} disabled={isDisabled} onPress={handlePress}>
      <RowContent {...content}>
        <View className={`w-12 rounded-full p-[3px] ${isOn ? 'bg-primary' : 'bg-outline'}`}>
          <Animated.View
            style={{
              alignSelf: 'flex-start',
              transform: [{ translateX: isOn ? THUMB_TRAVEL : 0 }],
              transitionProperty: 'transform',
              transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
            }}
          >
            <View className="h-[22px] w-[22px] rounded-full bg-onPrimary" />
          </Animated.View>
        </View>
      </RowContent>
    </PressableScale>
  );
}
