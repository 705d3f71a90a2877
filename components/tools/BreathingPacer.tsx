import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { Mascot } from '~/components/common/Mascot';
import { ProgressRing } from '~/components/common/ProgressRing';
import { BREATHING_UPDATE_INTERVAL_MS } from '~/hooks/useBreathingSession';
import { useIsShortScreen } from '~/hooks/useIsShortScreen';

const EXHALED_LEVEL = 0.66;

interface BreathingPacerProps {
  /** From 0 (exhaled) to 1 (inhaled). */
  expansion: number;
  /** Progress of the whole session, from 0 to 1. */
  progress: number;
}

export function BreathingPacer({ expansion, progress }: BreathingPacerProps) {
  const size = useIsShortScreen() ? 176 : 310;
  const isMotionReduced = useReducedMotion();
  const level = EXHALED_LEVEL + (1 - EXHALED_LEVEL) * expansion;

  return (
    <ProgressRing progress={progress} size={size}>
      <Animated.View
        style={{
          opacity: isMotionReduced ? level : 1,
          transform: [{ scale: isMotionReduced ? 1 : level }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: BREATHING_UPDATE_INTERVAL_MS,
          transitionTimingFunction: 'linear',
        }}
      >
        <View className="rounded-full bg-highlight" style={{ padding: size * 0.11 }}>
          <View className="rounded-full bg-lavender" style={{ padding: size * 0.09 }}>
            <Mascot expression="resting" size={size * 0.52} />
          </View>
        </View>
      </Animated.View>
    </ProgressRing>
  );
}
