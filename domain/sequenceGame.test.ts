import { enterTile, startRound } from './sequenceGame';

const INITIAL_GAME = { sequence: [2, 0], enteredCount: 0, phase: 'input' };
const enterTiles = (...indexes) => indexes.reduce(enterTile, INITIAL_GAME);

it.each([
  ['input', [2]],
  ['passed', [2, 0]],
  ['missed', [2, 1]],
])('is in the %s phase after the tiles %j', (expectedPhase, indexes) => {
  expect(enterTiles(...indexes).phase).toBe(expectedPhase);
});

it('ignores a tile during playback', () => {
  expect(enterTile(startRound(INITIAL_GAME), 1).phase).toBe('playback');
});

it('appends one tile after a pass', () => {
  expect(startRound(enterTiles(2, 0)).sequence).toEqual([2, 0, expect.any(Number)]);
});

it('repeats the sequence from its start after a miss', () => {
  expect(startRound(enterTiles(2, 1))).toEqual({
    sequence: [2, 0],
    enteredCount: 0,
    phase: 'playback',
  });
});
