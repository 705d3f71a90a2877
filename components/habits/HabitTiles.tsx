import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatisticTile } from '~/components/common/StatisticTile';
import type { HabitTotals } from '~/domain/streaks';

export function HabitTiles({ totals }: { totals: HabitTotals | undefined }) {
  const { t } = useTranslation();
  const placeholder = t('habits.tiles.unknown');
  const percentage = totals?.recentPercentage;

  return (
    <View className="flex-row flex-wrap gap-3">
      <StatisticTile
        label={t('habits.tiles.streak')}
        value={String(totals?.streak ?? placeholder)}
      />
      <StatisticTile
        label={t('habits.tiles.bestStreak')}
        value={String(totals?.bestStreak ?? placeholder)}
      />
      <StatisticTile
        label={t('habits.tiles.rate')}
        value={
          percentage === undefined ? placeholder : t('habits.tiles.percentage', { percentage })
        }
      />
    </View>
  );
}
