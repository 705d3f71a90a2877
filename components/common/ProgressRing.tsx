import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '~/context/ThemeContext';

const STROKE_WIDTH = 4;

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  progress: number;
  size: number;
}

/** A decorative ring for the night scene, drawn clockwise from the top around `children`. */
export function ProgressRing({ progress, size, children }: ProgressRingProps) {
  const colors = useColors();
  const center = size / 2;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size}>
          <Circle cx={center} cy={center} r={center} fill={colors.lavender} opacity={0.08} />
          {progress > 0 && (
            <Circle
              cx={center}
              cy={center}
              r={radius}
              fill="none"
              stroke={colors.lavender}
              strokeWidth={STROKE_WIDTH}
              strokeLinecap="round"
              strokeDasharray={[circumference * progress, circumference]}
              transform={`rotate(-90 ${center} ${center})`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}
