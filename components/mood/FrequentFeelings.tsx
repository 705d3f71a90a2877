import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { ProgressBar } from '~/components/common/ProgressBar';
import { SectionHeader } from '~/components/common/SectionHeader';
import { countFeelings } from '~/domain/moodStatistics';
import { useRecentMoodEntries } from '~/hooks/useMoodEntries';

import { formatFeeling } from './moodLabels';

const DAY_COUNT = 30;
const MAX_ROW_COUNT = 5;

export function FrequentFeelings() {
  const { t } = useTranslation();
  const feelingCounts = countFeelings(useRecentMoodEntries(DAY_COUNT)).slice(0, MAX_ROW_COUNT);
  const highestCount = feelingCounts[0]?.count;

  if (!highestCount) return null;
  return (
    <>
      <SectionHeader title={t('mood.frequent.title')}>
        <AppText variant="secondary" color="textMuted">
          {t('mood.frequent.period', { count: DAY_COUNT })}
        </AppText>
      </SectionHeader>
      <Card className="gap-3">
        {feelingCounts.map(({ feeling, count }) => (
          <View key={feeling} className="gap-1">
            <View className="flex-row items-center justify-between gap-3">
              <AppText font="medium" className="shrink">
                {formatFeeling(feeling)}
              </AppText>
              <AppText variant="secondary" color="textMuted">
                {t('mood.frequent.count', { count })}
              </AppText>
            </View>
            <View aria-hidden>
              <ProgressBar progress={count / highestCount} label={formatFeeling(feeling)} />
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}
