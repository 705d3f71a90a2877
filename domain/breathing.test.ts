import { BREATHING_PATTERNS, calculateExpansion, getBreathingPosition } from './breathing';

it.each([
  [0, 0, 'inhale'],
  [3999, 0, 'inhale'],
  [4000, 0, 'holdFull'],
  [11_000, 0, 'exhale'],
  [19_000, 1, 'inhale'],
])('at %d ms, 4-7-8 is in cycle %d, phase %s', (elapsedMs, cycleIndex, kind) => {
  const position = getBreathingPosition(BREATHING_PATTERNS.fourSevenEight, elapsedMs);

  expect(position).toMatchObject({ cycleIndex, phase: { kind } });
});

it.each([
  [0, 0],
  [2000, 0.5],
  [6000, 1],
  [10_000, 0.5],
  [14_000, 0],
])('at %d ms, box breathing has expansion %d', (elapsedMs, expectedExpansion) => {
  const position = getBreathingPosition(BREATHING_PATTERNS.box, elapsedMs);

  expect(calculateExpansion(position)).toBeCloseTo(expectedExpansion);
});
