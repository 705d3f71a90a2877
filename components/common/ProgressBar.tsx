import { clamp } from 'es-toolkit/math/clamp';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '~/constants/theme';

interface ProgressBarProps {
  /** From 0 to 1. */
  progress: number;
  /** The accessible name. */
  label: string;
  isOnPrimary?: boolean;
}

export function ProgressBar({ progress, label, isOnPrimary }: ProgressBarProps) {
  const isMotionReduced = useReducedMotion();
  const percentage = Math.round(clamp(progress, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      className={`overflow-hidden rounded-full ${isOnPrimary ? 'bg-highlight' : 'bg-primaryTint'}`}
    >
      <Animated.View
        style={{
          width: `${percentage}%`,
          transitionProperty: 'width',
          transitionDuration: isMotionReduced ? 0 : ANIMATION_DURATION_MS,
        }}
      >
        <View className={`h-2 rounded-full ${isOnPrimary ? 'bg-onPrimary' : 'bg-primary'}`} />
      </Animated.View>
    </View>
  );
}
