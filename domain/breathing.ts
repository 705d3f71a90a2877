import { sumBy } from 'es-toolkit/math/sumBy';

export const BREATHING_PATTERN_IDS = ['slow', 'box', 'fourSevenEight'] as const;

export type BreathingPatternId = (typeof BREATHING_PATTERN_IDS)[number];

interface BreathingPhase {
  kind: 'inhale' | 'holdFull' | 'exhale' | 'holdEmpty';
  durationMs: number;
}

export interface BreathingPattern {
  phases: BreathingPhase[];
  cycleCountOptions: number[];
  defaultCycleCount: number;
}

interface BreathingPosition {
  cycleIndex: number;
  phase: BreathingPhase;
  phaseElapsedMs: number;
}

export const BREATHING_PATTERNS: Record<BreathingPatternId, BreathingPattern> = {
  slow: {
    phases: [
      { kind: 'inhale', durationMs: 4000 },
      { kind: 'exhale', durationMs: 6000 },
    ],
    cycleCountOptions: [6, 12, 30],
    defaultCycleCount: 12,
  },
  box: {
    phases: [
      { kind: 'inhale', durationMs: 4000 },
      { kind: 'holdFull', durationMs: 4000 },
      { kind: 'exhale', durationMs: 4000 },
      { kind: 'holdEmpty', durationMs: 4000 },
    ],
    cycleCountOptions: [4, 8, 16],
    defaultCycleCount: 8,
  },
  fourSevenEight: {
    phases: [
      { kind: 'inhale', durationMs: 4000 },
      { kind: 'holdFull', durationMs: 7000 },
      { kind: 'exhale', durationMs: 8000 },
    ],
    cycleCountOptions: [2, 4, 8],
    defaultCycleCount: 4,
  },
};

export function getCycleDurationMs(pattern: BreathingPattern): number {
  return sumBy(pattern.phases, (phase) => phase.durationMs);
}

export function getBreathingPosition(
  pattern: BreathingPattern,
  elapsedMs: number,
): BreathingPosition {
  const cycleDurationMs = getCycleDurationMs(pattern);
  const cycleIndex = Math.floor(elapsedMs / cycleDurationMs);
  let phaseElapsedMs = elapsedMs % cycleDurationMs;
  for (const phase of pattern.phases) {
    if (phaseElapsedMs < phase.durationMs) return { cycleIndex, phase, phaseElapsedMs };
    phaseElapsedMs -= phase.durationMs;
  }
  throw new RangeError(`elapsedMs must be finite, received ${elapsedMs}`);
}

/** Returns how full the lungs are at `position`, from 0 to 1, eased at both ends of a breath. */
export function calculateExpansion({ phase, phaseElapsedMs }: BreathingPosition): number {
  const easedProgress = (1 - Math.cos((Math.PI * phaseElapsedMs) / phase.durationMs)) / 2;
  return { inhale: easedProgress, holdFull: 1, exhale: 1 - easedProgress, holdEmpty: 0 }[
    phase.kind
  ];
}
