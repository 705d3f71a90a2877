import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { AppIcon } from '~/components/common/AppIcon';
import { PressableScale } from '~/components/common/PressableScale';
import { ANIMATION_DURATION_MS } from '~/constants/theme';

import type { GameSymbol } from './gameSymbols';
import { SymbolTile } from './SymbolTile';

interface MemoryCardProps {
  symbol: GameSymbol;
  index: number;
  size: number;
  state: 'hidden' | 'revealed' | 'matched';
  onPress(): void;
}

export function MemoryCard({ symbol, index, size, state, onPress }: MemoryCardProps) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const isFaceUp = state !== 'hidden';

  function getSideStyle(isVisible: boolean, hiddenAngle: string) {
    return {
      position: 'absolute',
      backfaceVisibility: 'hidden',
      opacity: isMotionReduced && !isVisible ? 0 : 1,
      transform: [
        { perspective: 600 },
        { rotateY: isVisible || isMotionReduced ? '0deg' : hiddenAngle },
      ],
      transitionProperty: isMotionReduced ? 'opacity' : 'transform',
      transitionDuration: ANIMATION_DURATION_MS,
    } as const;
  }

  return (
    <PressableScale
      aria-label={t(`games.memory.cards.${state}`, {
        number: index + 1,
        name: t(`games.symbols.${symbol}`),
      })}
      onPress={onPress}
      style={{ width: size, height: size }}
    >
      <Animated.View style={getSideStyle(!isFaceUp, '180deg')}>
        <SymbolTile size={size} />
      </Animated.View>
      <Animated.View style={getSideStyle(isFaceUp, '-180deg')}>
        <SymbolTile symbol={symbol} size={size} />
        {state === 'matched' && (
          <View className="absolute right-[7%] top-[7%] rounded-full bg-onMood p-0.5">
            <AppIcon icon={Check} color="onPrimary" size={size * 0.14} />
          </View>
        )}
      </Animated.View>
    </PressableScale>
  );
}
