import { range } from 'es-toolkit/math/range';

import { COLORS, MOOD_COLORS } from '~/constants/theme';

import { AnimatedMascot } from './AnimatedMascot';
import { TextPill } from './TextPill';
import { CENTER_X, easeProgress, FRAME_SIZE, interpolateValue, type SceneProps } from './timeline';

const CAPTION_INDEX = { senses: 1, firstSense: 2, result: 7, ending: 8 };
const THOUGHTS = ['what if…', 'if only…', 'I should…', 'and then…'];
const ORBIT = { y: 236, radiusX: 164, radiusY: 78 };
const SENSE_ROW = { y: 388, spacing: 84 };
const DOT_ROW = { y: 448, spacing: 28 };
const SENSES = [
  {
    name: 'sight',
    color: MOOD_COLORS[2],
    iconPath: 'M-16 0q16-20 32 0q-16 20-32 0ZM-4 0a4 4 0 1 0 8 0a4 4 0 1 0-8 0',
  },
  {
    name: 'touch',
    color: MOOD_COLORS[4],
    iconPath: 'M-6 3v-14M0-1v-14M6-1v-12M12-7v11q0 11-11 11q-6 0-9-4l-6-8',
  },
  { name: 'hearing', color: MOOD_COLORS[5], iconPath: 'M-14-3v6M-7-9v18M0-14v28M7-7v14M14-3v6' },
  {
    name: 'smell',
    color: COLORS.light.lavender,
    iconPath: 'M-9-13l5 4l4-6l4 6l5-4v6a9 9 0 0 1-18 0ZM0 2v13q2-7 10-7M0 15q-2-7-10-7',
  },
  {
    name: 'taste',
    color: MOOD_COLORS[1],
    iconPath: 'M-13-4h21v9q0 8-8 8h-5q-8 0-8-8ZM8-2h3a4 4 0 0 1 0 9h-3M-7-14v4M2-14v4',
  },
];

function SenseRow({ timeline: { getElapsedSeconds } }: SceneProps) {
  return SENSES.map(({ name, color, iconPath }, index) => {
    const activeSeconds = getElapsedSeconds(CAPTION_INDEX.firstSense + index);
    const remainingSeconds = -getElapsedSeconds(CAPTION_INDEX.firstSense + index + 1);
    const emphasis = easeProgress(activeSeconds, 0.4) * easeProgress(remainingSeconds, 0.4);
    const entrance = easeProgress(
      getElapsedSeconds(CAPTION_INDEX.senses) - 0.4 - index * 0.25,
      0.5,
    );
    const x = CENTER_X + (index - 2) * SENSE_ROW.spacing;
    const dotCount = SENSES.length - index;

    return (
      <g key={name}>
        <g
          transform={`translate(${x} ${SENSE_ROW.y - 8 * emphasis}) scale(${entrance + 0.45 * emphasis})`}
        >
          <circle r={28} fill={COLORS.light.primaryTint} />
          <circle r={28} fill={color} opacity={easeProgress(activeSeconds, 0.4)} />
          <path d={iconPath} stroke={COLORS.light.onMood} strokeWidth={2.6} />
        </g>
        {range(dotCount).map((dotIndex) => (
          <g
            key={dotIndex}
            opacity={emphasis}
            transform={`translate(${CENTER_X + (dotIndex - (dotCount - 1) / 2) * DOT_ROW.spacing} ${DOT_ROW.y})`}
          >
            <circle r={8} stroke={COLORS.light.primary} strokeWidth={2} />
            <circle
              r={8 * easeProgress(activeSeconds - 1 - dotIndex * 0.95, 0.3)}
              fill={COLORS.light.primary}
            />
          </g>
        ))}
      </g>
    );
  });
}

export function GroundingScene({ timeline }: SceneProps) {
  const { seconds, getElapsedSeconds } = timeline;
  const calmProgress = easeProgress(getElapsedSeconds(CAPTION_INDEX.firstSense), 24);
  // The angle approaches a limit, so the orbit decelerates and stops clear of the mascot.
  const orbitAngle = 0.7 + Math.PI * (1 - Math.exp(-seconds / 6));

  return (
    <>
      <rect width={FRAME_SIZE} height={FRAME_SIZE} fill={COLORS.light.primaryTint} />
      <circle
        cx={CENTER_X}
        cy={ORBIT.y + 14}
        r={112 * easeProgress(getElapsedSeconds(CAPTION_INDEX.result), 2)}
        fill={COLORS.light.lavender}
      />
      <ellipse cx={CENTER_X} cy={470} rx={460} ry={150} fill={COLORS.light.surface} />
      {THOUGHTS.map((thought, index) => {
        const angle = orbitAngle + (2 * Math.PI * index) / THOUGHTS.length;
        return (
          <TextPill
            key={thought}
            text={thought}
            x={CENTER_X + ORBIT.radiusX * Math.cos(angle) * interpolateValue(1, 1.25, calmProgress)}
            y={ORBIT.y + ORBIT.radiusY * Math.sin(angle)}
            scale={interpolateValue(1, 0.5, calmProgress)}
            fill={COLORS.light.lavender}
          />
        );
      })}
      <AnimatedMascot
        x={CENTER_X + 14 * Math.sin(seconds * 1.6) * (1 - calmProgress)}
        y={interpolateValue(ORBIT.y + 5 * Math.sin(seconds * 2.3), 266, calmProgress)}
        scale={interpolateValue(1.3, 1.65, calmProgress)}
        seconds={seconds}
        happiness={calmProgress}
        sunProgress={easeProgress(getElapsedSeconds(CAPTION_INDEX.ending), 1.2)}
      />
      <SenseRow timeline={timeline} />
    </>
  );
}
