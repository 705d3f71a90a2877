import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';

import { COLORS, MASCOT_COLORS, MOOD_COLORS } from '~/constants/theme';

import { AnimatedMascot } from './AnimatedMascot';
import { TextPill } from './TextPill';
import {
  easeProgress,
  FRAME_SIZE,
  interpolateColor,
  interpolateValue,
  type SceneProps,
} from './timeline';

const CAPTION_INDEX = {
  tired: 1,
  shrink: 2,
  anchor: 3,
  celebrate: 4,
  repeat: 5,
  lapse: 6,
  ending: 7,
};
const GROUND_Y = 424;
const STEP = { startX: 140, width: 76, rise: 38, initialHeight: 226 };
const JUMP = { seconds: 0.9, height: 46 };
/** One jump for each step. */
const JUMP_STARTS = [
  { captionIndex: CAPTION_INDEX.celebrate, delaySeconds: 0.6 },
  { captionIndex: CAPTION_INDEX.repeat, delaySeconds: 0.9 },
  { captionIndex: CAPTION_INDEX.repeat, delaySeconds: 2.9 },
  { captionIndex: CAPTION_INDEX.lapse, delaySeconds: 4.2 },
];
const FAILED_JUMP_START_SECONDS = [1.2, 3];
const CONFETTI_COLORS = [COLORS.light.primary, MASCOT_COLORS.brightSun, MASCOT_COLORS.cheek];

function Confetti({ x, y, progress }: { x: number; y: number; progress: number }) {
  return range(9).map((index) => (
    <path
      key={index}
      d={`M${interpolateValue(52, 88, progress)} 0h9`}
      transform={`translate(${x} ${y}) rotate(${-10 - index * 20})`}
      stroke={CONFETTI_COLORS[index % CONFETTI_COLORS.length]}
      strokeWidth={6 * Math.sin(Math.PI * progress)}
    />
  ));
}

function Step({
  index,
  shrinkProgress,
  completion,
}: {
  index: number;
  shrinkProgress: number;
  completion: number;
}) {
  const height = interpolateValue(STEP.initialHeight, STEP.rise * (index + 1), shrinkProgress);

  return (
    <g transform={`translate(${STEP.startX + STEP.width * index} ${GROUND_Y - height})`}>
      <rect
        width={
          STEP.width + interpolateValue(index < JUMP_STARTS.length - 1 ? 30 : 0, -4, shrinkProgress)
        }
        height={height + 14}
        rx={14}
        style={{ fill: interpolateColor(COLORS.light.lavender, COLORS.light.primary, completion) }}
      />
      <path
        d="M27 20l7 7l12-14"
        stroke={COLORS.light.onPrimary}
        strokeWidth={4}
        opacity={completion}
      />
    </g>
  );
}

export function HabitScene({ timeline: { seconds, getElapsedSeconds } }: SceneProps) {
  const getProgress = (captionIndex: number, delaySeconds = 0, durationSeconds = 0.5) =>
    easeProgress(getElapsedSeconds(captionIndex) - delaySeconds, durationSeconds);

  const stepPosition = sum(
    JUMP_STARTS.map((start) => getProgress(start.captionIndex, start.delaySeconds, JUMP.seconds)),
  );
  const failedJumpCount = sum(
    FAILED_JUMP_START_SECONDS.map((start) => easeProgress(seconds - start, JUMP.seconds)),
  );
  const jumpHeight = JUMP.height * Math.abs(Math.sin(Math.PI * (stepPosition + failedJumpCount)));
  const mascotX = STEP.startX - 54 + STEP.width * stepPosition;
  const mascotY = GROUND_Y - 35 - STEP.rise * stepPosition - jumpHeight;
  const happiness =
    0.5 * (1 - getProgress(CAPTION_INDEX.tired)) +
    getProgress(CAPTION_INDEX.shrink, 1, 2) -
    0.6 * (getProgress(CAPTION_INDEX.lapse) - getProgress(CAPTION_INDEX.lapse, 3));
  const labelExit = getProgress(CAPTION_INDEX.repeat);

  return (
    <>
      <rect width={FRAME_SIZE} height={FRAME_SIZE} fill={COLORS.light.warningTint} />
      <circle cx={440} cy={360} r={190} fill={MOOD_COLORS[5]} />
      {JUMP_STARTS.map(({ captionIndex, delaySeconds }, index) => (
        <Step
          key={index}
          index={index}
          shrinkProgress={getProgress(CAPTION_INDEX.shrink, 0.5 + index * 0.2, 1.4)}
          completion={getProgress(captionIndex, delaySeconds + JUMP.seconds, 0.3)}
        />
      ))}
      <rect y={GROUND_Y} width={FRAME_SIZE} height={FRAME_SIZE - GROUND_Y} fill={MOOD_COLORS[4]} />
      <TextPill
        text="Read a book a week"
        x={292}
        y={166}
        scale={1 - getProgress(CAPTION_INDEX.shrink)}
        fill={COLORS.light.surface}
      />
      <TextPill
        text="After I make a drink"
        x={150}
        y={176}
        scale={getProgress(CAPTION_INDEX.anchor, 0.6) - labelExit}
        fill={MOOD_COLORS[4]}
      />
      <TextPill
        text="Read one page"
        x={150}
        y={224}
        scale={getProgress(CAPTION_INDEX.shrink, 2) - labelExit}
        fill={COLORS.light.surface}
      />
      <Confetti x={mascotX} y={mascotY} progress={getProgress(CAPTION_INDEX.celebrate, 1.4, 1.6)} />
      <Confetti x={mascotX} y={mascotY} progress={getProgress(CAPTION_INDEX.lapse, 5, 1.6)} />
      <AnimatedMascot
        x={mascotX + 14 * getProgress(CAPTION_INDEX.lapse, 4.2, JUMP.seconds)}
        y={mascotY}
        scale={0.98 + 0.015 * Math.sin(seconds * 2)}
        seconds={seconds}
        happiness={happiness}
        sunProgress={getProgress(CAPTION_INDEX.ending, 0, 1.2)}
        hasClosedEyes={
          getElapsedSeconds(CAPTION_INDEX.tired) > 1 &&
          getElapsedSeconds(CAPTION_INDEX.shrink) < 0.8
        }
      />
    </>
  );
}
