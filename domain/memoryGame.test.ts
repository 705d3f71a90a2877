import { countBy } from 'es-toolkit/array/countBy';

import { createMemoryGame, isMemoryGameWon, revealCard } from './memoryGame';

const INITIAL_GAME = { cards: [...'abab'], matchedFaces: [], revealedIndexes: [], turnCount: 0 };
const revealCards = (...indexes) => indexes.reduce(revealCard, INITIAL_GAME);

it.each([
  [1, 3],
  [3, 8],
  [5, 12],
])('deals level %i as %i pairs', (level, pairCount) => {
  const { cards } = createMemoryGame(level, [...'abcdefghijkl']);

  expect(Object.values(countBy(cards, (face) => face))).toEqual(Array(pairCount).fill(2));
});

it('matches two equal faces in one turn', () => {
  expect(revealCards(0, 2)).toMatchObject({
    matchedFaces: ['a'],
    revealedIndexes: [],
    turnCount: 1,
  });
});

it('leaves a mismatched pair face up', () => {
  expect(revealCards(0, 1)).toMatchObject({
    matchedFaces: [],
    revealedIndexes: [0, 1],
    turnCount: 1,
  });
});

it('hides a mismatched pair when a third card is revealed', () => {
  expect(revealCards(0, 1, 2).revealedIndexes).toEqual([2]);
});

it('does not match a card with itself', () => {
  expect(revealCards(0, 0)).toEqual(revealCards(0));
});

it('ignores a matched card', () => {
  expect(revealCards(0, 2, 1, 0)).toEqual(revealCards(0, 2, 1));
});

it('is won only after the last pair', () => {
  expect([revealCards(0, 2, 1), revealCards(0, 2, 1, 3)].map(isMemoryGameWon)).toEqual([
    false,
    true,
  ]);
});
