import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { PressableScale } from '~/components/common/PressableScale';
import { ANIMATION_DURATION_MS } from '~/constants/theme';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import type { GameSymbol } from './gameSymbols';
import { SymbolTile, TILE_RADIUS_RATIO } from './SymbolTile';

interface SequenceTileProps {
  symbol: GameSymbol;
  size: number;
  isPlayback: boolean;
  isHighlighted: boolean;
  onPress(): void;
}

/** A highlighted tile is larger, outlined and announced, so colour is never the only signal. */
export function SequenceTile({
  symbol,
  size,
  isPlayback,
  isHighlighted,
  onPress,
}: SequenceTileProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const name = t(`games.symbols.${symbol}`);
  const isDimmed = isPlayback && !isHighlighted;

  useAnnouncement(isHighlighted ? name : undefined);

  return (
    <PressableScale aria-label={name} onPress={onPress}>
      <Animated.View
        style={{
          opacity: isDimmed ? 0.4 : 1,
          transform: [{ scale: isDimmed && !isMotionReduced ? 0.88 : 1 }],
          transitionProperty: ['opacity', 'transform'],
          transitionDuration: ANIMATION_DURATION_MS,
        }}
      >
        <SymbolTile symbol={symbol} size={size} />
        {isHighlighted && (
          <View
            className="absolute inset-0 border-[5px] border-accent"
            style={{ borderRadius: size * TILE_RADIUS_RATIO }}
          />
        )}
      </Animated.View>
    </PressableScale>
  );
}
