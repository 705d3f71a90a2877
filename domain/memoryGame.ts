import { shuffle } from 'es-toolkit/array/shuffle';

export const MEMORY_LEVELS = [1, 2, 3, 4, 5] as const;

export type MemoryLevel = (typeof MEMORY_LEVELS)[number];

const PAIR_COUNTS: Record<MemoryLevel, number> = { 1: 3, 2: 6, 3: 8, 4: 10, 5: 12 };

export interface MemoryGame<Face = string> {
  /** The face of each card, by position. */
  cards: Face[];
  matchedFaces: Face[];
  /** The positions of the face-up cards without a match: at most two. */
  revealedIndexes: number[];
  /** One turn reveals two cards. */
  turnCount: number;
}

export function createMemoryGame<Face>(
  level: MemoryLevel,
  faces: readonly Face[],
): MemoryGame<Face> {
  const selectedFaces = shuffle(faces).slice(0, PAIR_COUNTS[level]);
  return {
    cards: shuffle([...selectedFaces, ...selectedFaces]),
    matchedFaces: [],
    revealedIndexes: [],
    turnCount: 0,
  };
}

/** Reveals the card at `index`. A mismatched pair that is still face up is turned over first. */
export function revealCard<Face>(game: MemoryGame<Face>, index: number): MemoryGame<Face> {
  const { cards, matchedFaces, revealedIndexes } = game;
  const face = cards[index];
  const firstIndex = revealedIndexes.length === 1 ? revealedIndexes[0] : undefined;
  if (face === undefined || matchedFaces.includes(face) || index === firstIndex) return game;
  if (firstIndex === undefined) return { ...game, revealedIndexes: [index] };

  const turnCount = game.turnCount + 1;
  if (cards[firstIndex] !== face)
    return { ...game, turnCount, revealedIndexes: [firstIndex, index] };
  return { cards, turnCount, matchedFaces: [...matchedFaces, face], revealedIndexes: [] };
}

export function isMemoryGameWon({ cards, matchedFaces }: MemoryGame): boolean {
  return matchedFaces.length * 2 === cards.length;
}
