import { use } from 'react';
import { useWindowDimensions } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ANIMATION_DURATION_MS, MOOD_COLORS } from '~/constants/theme';
import { ThemeContext } from '~/context/ThemeContext';
import type { MoodScore } from '~/domain/mood';

const OPACITIES = { light: 0.42, dark: 0.16 };

/** A circle in the colour of `score` that ends `height` below the status bar. */
export function MoodBackdrop({ score, height }: { score: MoodScore; height: number }) {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const scheme = use(ThemeContext);
  const size = width * 1.6;

  return (
    <Animated.View
      style={{
        position: 'absolute',
        top: insets.top + height - size,
        left: (width - size) / 2,
        width: size,
        height: size,
        borderRadius: size / 2,
        opacity: OPACITIES[scheme],
        backgroundColor: MOOD_COLORS[score],
        transitionProperty: 'backgroundColor',
        transitionDuration: ANIMATION_DURATION_MS,
      }}
    />
  );
}
