import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppIcon } from '~/components/common/AppIcon';
import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';

import type { GameSymbol } from './gameSymbols';
import { SymbolTile } from './SymbolTile';

const PREVIEW_TILES: Record<'memory' | 'sequence', (GameSymbol | undefined)[]> = {
  memory: ['star', undefined, 'star', undefined],
  sequence: ['moon', 'umbrella', 'leaf', 'sun'],
};

export function GameCard({ game }: { game: keyof typeof PREVIEW_TILES }) {
  const { t } = useTranslation();

  return (
    <Card
      variant="record"
      className="gap-4"
      onPress={() => router.navigate(`/tools/games/${game}`)}
    >
      <View className="flex-row gap-2">
        {PREVIEW_TILES[game].map((symbol, index) => (
          <SymbolTile key={index} symbol={symbol} size={54} />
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
