import type { MemoryGame } from '~/domain/memoryGame';

import type { GameSymbol } from './gameSymbols';
import { MemoryCard } from './MemoryCard';
import { TileGrid } from './TileGrid';

const MAX_THREE_COLUMN_CARD_COUNT = 12;

interface MemoryBoardProps {
  game: MemoryGame<GameSymbol>;
  onReveal(index: number, symbol: GameSymbol): void;
}

export function MemoryBoard({
  game: { cards, matchedFaces, revealedIndexes },
  onReveal,
}: MemoryBoardProps) {
  function getCardState(symbol: GameSymbol, index: number) {
    if (matchedFaces.includes(symbol)) return 'matched';
    return revealedIndexes.includes(index) ? 'revealed' : 'hidden';
  }

  return (
    <TileGrid
      // A new deck remounts the cards, which would otherwise show their new faces as they turn.
      key={cards.join()}
      tileCount={cards.length}
      columnCount={cards.length > MAX_THREE_COLUMN_CARD_COUNT ? 4 : 3}
      renderTiles={(size) =>
        cards.map((symbol, index) => (
          <MemoryCard
            key={index}
            symbol={symbol}
            index={index}
            size={size}
            state={getCardState(symbol, index)}
            onPress={() => onReveal(index, symbol)}
          />
        ))
      }
    />
  );
}
