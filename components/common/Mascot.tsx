import { memo } from 'react';
import { View, type DimensionValue } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { CLOUD_PATH } from '~/constants/mascot';
import { MASCOT_COLORS, MOOD_COLORS } from '~/constants/theme';
import type { MoodScore } from '~/domain/mood';

export type MascotExpression = MoodScore | 'default' | 'resting';

interface Features {
  mouthPath: string;
  isMouthOpen?: boolean;
  closedEyesPath?: string;
  eyebrowsPath?: string;
  rainPath?: string;
  sun?: 'small' | 'bright';
  hasCheeks?: boolean;
}

const SMILE: Features = { mouthPath: 'M52 75q8 8 16 0', sun: 'small', hasCheeks: true };

const FEATURES: Record<MascotExpression, Features> = {
  1: {
    mouthPath: 'M51 82q9-9 18 0',
    eyebrowsPath: 'M40 57l10-4M80 57l-10-4',
    rainPath: 'M40 102l-3 9M62 102l-3 9M84 102l-3 9',
  },
  2: { mouthPath: 'M53 80q7-5 14 0', rainPath: 'M62 102l-3 9' },
  3: { mouthPath: 'M53 78h14' },
  4: SMILE,
  5: {
    mouthPath: 'M51 73h18a9 9 0 0 1-18 0Z',
    isMouthOpen: true,
    closedEyesPath: 'M42 65q5-7 10 0M68 65q5-7 10 0',
    sun: 'bright',
    hasCheeks: true,
  },
  default: SMILE,
  resting: {
    mouthPath: 'M55 77q5 4 10 0',
    closedEyesPath: 'M42 63q5 6 10 0M68 63q5 6 10 0',
    hasCheeks: true,
  },
};

interface MascotProps {
  expression?: MascotExpression;
  size: DimensionValue;
}

export const Mascot = memo(function Mascot({ expression = 'default', size }: MascotProps) {
  const features = FEATURES[expression];
  const cloudColor = typeof expression === 'number' ? MOOD_COLORS[expression] : MASCOT_COLORS.cloud;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width="100%" height="100%" viewBox="0 0 120 120">
        <G
          fill="none"
          stroke={MASCOT_COLORS.outline}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {features.sun === 'small' && <Circle cx={90} cy={39} r={15} fill={MASCOT_COLORS.sun} />}
          {features.sun === 'bright' && (
            <G>
              <Circle cx={89} cy={35} r={17} fill={MASCOT_COLORS.brightSun} />
              <Path d="M89 10V5M107 17l4-4M114 35h4M71 17l-4-4" stroke={MASCOT_COLORS.sunRay} />
            </G>
          )}
          {features.rainPath && <Path d={features.rainPath} stroke={MASCOT_COLORS.rain} />}
          <Path d={CLOUD_PATH} fill={cloudColor} />
          {features.hasCheeks && (
            <G fill={MASCOT_COLORS.cheek} opacity={0.6} stroke="none">
              <Ellipse cx={36} cy={74} rx={5.5} ry={3.6} />
              <Ellipse cx={84} cy={74} rx={5.5} ry={3.6} />
            </G>
          )}
          {features.closedEyesPath ? (
            <Path d={features.closedEyesPath} />
          ) : (
            <G fill={MASCOT_COLORS.outline} stroke="none">
              <Circle cx={47} cy={64} r={3.8} />
              <Circle cx={73} cy={64} r={3.8} />
            </G>
          )}
          {features.eyebrowsPath && <Path d={features.eyebrowsPath} strokeWidth={3} />}
          {features.isMouthOpen ? (
            <Path d={features.mouthPath} fill={MASCOT_COLORS.outline} strokeWidth={3} />
          ) : (
            <Path d={features.mouthPath} />
          )}
        </G>
      </Svg>
    </View>
  );
});
