import { randomInt } from 'es-toolkit/math/randomInt';

export const SEQUENCE_TILE_COUNT = 4;

interface SequenceGame {
  /** The tile indexes to repeat. Level N has N + 1 of them. */
  sequence: number[];
  /** How many of them the player has repeated. */
  enteredCount: number;
  phase: 'ready' | 'playback' | 'input' | 'passed' | 'missed';
}

export function createSequenceGame(): SequenceGame {
  const sequence = [randomInt(SEQUENCE_TILE_COUNT), randomInt(SEQUENCE_TILE_COUNT)];
  return { sequence, enteredCount: 0, phase: 'ready' };
}

export function getSequenceLevel({ sequence }: SequenceGame): number {
  return sequence.length - 1;
}

/** Starts playback: one tile longer after a pass, and unchanged after a miss. */
export function startRound({ sequence, phase }: SequenceGame): SequenceGame {
  return {
    sequence: phase === 'passed' ? [...sequence, randomInt(SEQUENCE_TILE_COUNT)] : sequence,
    enteredCount: 0,
    phase: 'playback',
  };
}

export function enterTile(game: SequenceGame, tileIndex: number): SequenceGame {
  if (game.phase !== 'input') return game;
  if (game.sequence[game.enteredCount] !== tileIndex) return { ...game, phase: 'missed' };
  const enteredCount = game.enteredCount + 1;
  return {
    ...game,
    enteredCount,
    phase: enteredCount === game.sequence.length ? 'passed' : 'input',
  };
}
