import { CLOUD_PATH } from '~/constants/mascot';
import { MASCOT_COLORS, MOOD_COLORS } from '~/constants/theme';

import { interpolateColor, interpolateValue } from './timeline';

const BLINK_INTERVAL_SECONDS = 3.7;
const BLINK_DURATION_SECONDS = 0.14;

interface AnimatedMascotProps {
  x: number;
  y: number;
  scale: number;
  seconds: number;
  /** From 0 (blue, frowning) to 1 (white, smiling). */
  happiness: number;
  /** From 0 (the sun is hidden) to 1 (risen). */
  sunProgress: number;
  hasClosedEyes?: boolean;
}

/** The mascot with a continuous expression. `x` and `y` are its centre. */
export function AnimatedMascot({
  x,
  y,
  scale,
  seconds,
  happiness,
  sunProgress,
  hasClosedEyes,
}: AnimatedMascotProps) {
  const isBlinking =
    seconds % BLINK_INTERVAL_SECONDS > BLINK_INTERVAL_SECONDS - BLINK_DURATION_SECONDS;
  const mouthY = interpolateValue(80, 75, happiness);
  const mouthCurve = interpolateValue(-6, 8, happiness);

  return (
    <g
      transform={`translate(${x} ${y}) scale(${scale}) translate(-60 -60)`}
      stroke={MASCOT_COLORS.outline}
      strokeWidth={4}
    >
      <circle
        cx={interpolateValue(72, 90, sunProgress)}
        cy={interpolateValue(62, 39, sunProgress)}
        r={15}
        fill={MASCOT_COLORS.sun}
      />
      <path
        d={CLOUD_PATH}
        style={{ fill: interpolateColor(MOOD_COLORS[2], MASCOT_COLORS.cloud, happiness) }}
      />
      {[36, 84].map((cheekX) => (
        <ellipse
          key={cheekX}
          cx={cheekX}
          cy={74}
          rx={5.5}
          ry={3.6}
          fill={MASCOT_COLORS.cheek}
          opacity={0.6 * happiness}
          stroke="none"
        />
      ))}
      {hasClosedEyes || isBlinking ? (
        <path d="M42 63q5 6 10 0M68 63q5 6 10 0" />
      ) : (
        <path d="M47 64h0M73 64h0" strokeWidth={7.6} />
      )}
      <path d={`M52 ${mouthY}q8 ${mouthCurve} 16 0`} />
    </g>
  );
}
