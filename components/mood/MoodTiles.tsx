import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { Mascot } from '~/components/common/Mascot';
import { calculateOverallScore } from '~/domain/moodStatistics';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { useRecentMoodEntries } from '~/hooks/useMoodEntries';
import { DAYS_PER_WEEK } from '~/utils/dates';

export function MoodTiles() {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const entries = useRecentMoodEntries(DAYS_PER_WEEK);
  const score = calculateOverallScore(entries);

  return (
    <View className={`gap-2.5 ${isTextLarge ? 'flex-col' : 'flex-row'}`}>
      <Card
        variant="record"
        className={`items-center justify-between ${isTextLarge ? 'w-full' : 'w-[42%]'}`}
      >
        <AppText variant="secondary" color="textMuted" className="text-center">
          {t('mood.tiles.week')}
        </AppText>
        <Mascot expression={score ?? 'resting'} size={76} />
        <AppText font="medium" className="-mx-2 text-center">
          {score ? t(`mood.tiles.overall.${score}`) : t('mood.tiles.noEntries')}
        </AppText>
      </Card>
      <View className={`gap-2.5 ${isTextLarge ? 'w-full' : 'flex-1'}`}>
        <Card className="grow flex-row flex-wrap content-center items-center justify-between">
          <AppText variant="secondary" color="textMuted">
            {t('mood.tiles.count')}
          </AppText>
          <AppText variant="question" font="semibold" color="accent">
            {entries.length}
          </AppText>
        </Card>
        <Button
          label={t('mood.checkIn.title')}
          icon={Plus}
          onPress={() => router.navigate('/mood/check-in')}
          className="grow"
        />
      </View>
    </View>
  );
}
