import Cloud from 'lucide-react-native/icons/cloud';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { useColors } from '~/context/ThemeContext';

import { GAME_SYMBOLS, type GameSymbol } from './gameSymbols';

export const TILE_RADIUS_RATIO = 0.24;

/** A rounded square with `symbol`. Without one, it is the back of a card. */
export function SymbolTile({ symbol, size }: { symbol?: GameSymbol; size: number }) {
  const colors = useColors();
  const { icon, color } = symbol ? GAME_SYMBOLS[symbol] : { icon: Cloud, color: colors.primary };

  return (
    <View
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * TILE_RADIUS_RATIO,
        backgroundColor: color,
      }}
    >
      <AppIcon icon={icon} color={symbol ? 'onMood' : 'lavender'} size={size * 0.45} />
    </View>
  );
}
