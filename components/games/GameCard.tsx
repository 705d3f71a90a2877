import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';

import { SymbolTile } from './SymbolTile';

const COVERS = {
  memory: {
    coverClassName: 'bg-primaryContainer',
    symbols: ['star', undefined, 'star', undefined],
  },
  sequence: { coverClassName: 'bg-primary', symbols: ['moon', 'umbrella', 'leaf', 'sun'] },
} as const;

const TILE_STYLES = [
  { transform: [{ translateY: 8 }, { rotate: '-10deg' }] },
  { transform: [{ translateY: -8 }, { rotate: '-3deg' }] },
  { transform: [{ translateY: -8 }, { rotate: '3deg' }] },
  { transform: [{ translateY: 8 }, { rotate: '10deg' }] },
];

export function GameCard({ game }: { game: keyof typeof COVERS }) {
  const { t } = useTranslation();
  const tileSize = useWindowDimensions().width / 6;
  const { coverClassName, symbols } = COVERS[game];

  return (
    <Card className="grow gap-4" onPress={() => router.navigate(`/tools/games/${game}`)}>
      <View
        className={`-mx-4 -mt-4 grow flex-row items-center justify-center gap-2 overflow-hidden py-7 ${coverClassName}`}
      >
        <View className="absolute -right-16 -top-28 h-64 w-64 rounded-full bg-highlight" />
        {symbols.map((symbol, index) => (
          <View key={index} style={TILE_STYLES[index]}>
            <SymbolTile symbol={symbol} size={tileSize} />
          </View>
        ))}
      </View>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="section">{t(`games.${game}.title`)}</AppText>
          <AppText variant="compact" color="textMuted">
            {t(`games.${game}.subtitle`)}
          </AppText>
        </View>
        <AppIcon icon={ChevronRight} color="textMuted" />
      </View>
    </Card>
  );
}
