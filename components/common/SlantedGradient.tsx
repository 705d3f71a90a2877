import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Polygon, Stop } from 'react-native-svg';

import { useColors } from '~/context/ThemeContext';

const VARIANTS = {
  onSurface: { points: '0,0 55,0 47,100 0,100', color: 'accent', opacity: 0.09 },
  onPrimary: { points: '55,0 100,0 100,100 45,100', color: 'onPrimary', opacity: 0.13 },
} as const;

/** A decoration that fills its parent, which must clip its overflow. */
export function SlantedGradient({ variant }: { variant: keyof typeof VARIANTS }) {
  const colors = useColors();
  const gradientId = useId();
  const { points, color, opacity } = VARIANTS[variant];

  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors[color]} stopOpacity={opacity} />
            <Stop offset="1" stopColor={colors[color]} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <Polygon points={points} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
