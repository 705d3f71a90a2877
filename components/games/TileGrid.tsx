import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

const GAP = 10;
const MIN_TILE_SIZE = 44;

interface TileGridProps {
  tileCount: number;
  columnCount: number;
  renderTiles(tileSize: number): ReactNode;
}

const calculateSpan = (count: number, tileSize: number) => count * (tileSize + GAP) - GAP;
const calculateTileSize = (count: number, span: number) =>
  Math.max(MIN_TILE_SIZE, Math.floor((span + GAP) / count - GAP));

/** Centres the largest square tiles that fit the remaining space of a Screen. */
export function TileGrid({ tileCount, columnCount, renderTiles }: TileGridProps) {
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const rowCount = Math.ceil(tileCount / columnCount);
  const tileSize = Math.min(
    calculateTileSize(columnCount, width),
    calculateTileSize(rowCount, height),
  );

  return (
    <View
      className="grow"
      style={{ minHeight: calculateSpan(rowCount, MIN_TILE_SIZE), opacity: width > 0 ? 1 : 0 }}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      <View className="absolute inset-0 items-center justify-center">
        {/* The extra point stops pixel rounding from wrapping the last column. */}
        <View
          className="flex-row flex-wrap"
          style={{ gap: GAP, width: calculateSpan(columnCount, tileSize) + 1 }}
        >
          {renderTiles(tileSize)}
        </View>
      </View>
    </View>
  );
}
