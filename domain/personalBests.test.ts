import { isBetterScore } from './personalBests';

it.each([
  ['sequence', 1, undefined, true],
  ['sequence', 5, 4, true],
  ['sequence', 3, 4, false],
  ['memory-1', 3, 4, true],
  ['memory-1', 4, 4, false],
  ['memory-1', 5, 4, false],
])('compares the %s score %i with the best score %p', (id, score, bestScore, expected) => {
  expect(isBetterScore(id, score, bestScore)).toBe(expected);
});
