import { range } from 'es-toolkit/math/range';

import { COLORS, MASCOT_COLORS, NIGHT_GRADIENT } from '~/constants/theme';
import { BREATHING_PATTERNS, calculateExpansion, getBreathingPosition } from '~/domain/breathing';

import { AnimatedMascot } from './AnimatedMascot';
import { CENTER_X, easeProgress, FRAME_SIZE, interpolateValue, type SceneProps } from './timeline';

const CAPTION_INDEX = { firstInhale: 3, settle: 7 };
const FAST_BREATH_SECONDS = 1.25;
const MASCOT_Y = 262;
const TRACE = { baselineY: 446, height: 44, unitsPerSecond: 36 };
const STARS = [
  { x: 44, y: 170 },
  { x: 84, y: 330 },
  { x: 30, y: 268 },
  { x: 402, y: 158 },
  { x: 446, y: 244 },
  { x: 412, y: 346 },
];

/** Returns lung expansion from 0 to 1. Breaths are fast while `pacedSeconds` is negative. */
function getExpansion(pacedSeconds: number): number {
  if (pacedSeconds < 0) return 0.35 * Math.sin((Math.PI * pacedSeconds) / FAST_BREATH_SECONDS) ** 2;
  return calculateExpansion(getBreathingPosition(BREATHING_PATTERNS.slow, pacedSeconds * 1000));
}

export function BreathingScene({ timeline: { seconds, getElapsedSeconds } }: SceneProps) {
  const pacedSeconds = getElapsedSeconds(CAPTION_INDEX.firstInhale);
  const settledSeconds = getElapsedSeconds(CAPTION_INDEX.settle);
  const expansion = getExpansion(pacedSeconds);
  const getTraceY = (x: number) =>
    TRACE.baselineY -
    TRACE.height * getExpansion(pacedSeconds + (x - CENTER_X) / TRACE.unitsPerSecond);
  const tracePoints = range(FRAME_SIZE + 1).map((x) => `${x},${getTraceY(x)}`);

  return (
    <>
      <linearGradient id="night" x2={0} y2={1}>
        <stop stopColor={NIGHT_GRADIENT[0]} />
        <stop offset={1} stopColor={NIGHT_GRADIENT[1]} />
      </linearGradient>
      <rect width={FRAME_SIZE} height={FRAME_SIZE} fill="url(#night)" />
      <g fill={COLORS.light.lavender}>
        {STARS.map(({ x, y }) => (
          <circle key={x} cx={x} cy={y} r={2} opacity={0.55 + 0.35 * Math.sin(seconds + x)} />
        ))}
        {[102, 126].map((radius) => (
          <circle
            key={radius}
            cx={CENTER_X}
            cy={MASCOT_Y}
            r={radius * interpolateValue(0.74, 1, expansion)}
            opacity={0.2}
          />
        ))}
      </g>
      <AnimatedMascot
        x={CENTER_X}
        y={MASCOT_Y - 4}
        scale={interpolateValue(1.2, 1.6, expansion)}
        seconds={seconds}
        happiness={easeProgress(pacedSeconds + 3, 14)}
        sunProgress={easeProgress(settledSeconds, 2)}
        hasClosedEyes={pacedSeconds >= 0 && settledSeconds < 1}
      />
      <polyline
        points={tracePoints.join(' ')}
        stroke={COLORS.light.lavender}
        strokeWidth={3}
        opacity={0.7}
      />
      <circle cx={CENTER_X} cy={getTraceY(CENTER_X)} r={8} fill={MASCOT_COLORS.sun} />
    </>
  );
}
