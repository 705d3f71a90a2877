import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Mascot } from '~/components/common/Mascot';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { MoodBackdrop } from '~/components/mood/MoodBackdrop';
import { MoodEntryCard } from '~/components/mood/MoodEntryCard';
import { calculateOverallScore } from '~/domain/moodStatistics';
import { localDateSchema } from '~/domain/records';
import { useIsLoaded } from '~/hooks/useCollection';
import { useMoodEntries } from '~/hooks/useMoodEntries';
import { useToday } from '~/hooks/useToday';
import { moodEntryStore } from '~/stores/moodEntries';
import { formatDate, formatRelativeDate } from '~/utils/dateFormats';

const MASCOT_SIZE = 120;
/** Covers the header, the mascot and the two lines below it. */
const BACKDROP_HEIGHT = 262;

export default function MoodDayRoute() {
  const { t } = useTranslation();
  const { date } = useLocalSearchParams<{ date: string }>();
  const today = useToday();
  const entries = useMoodEntries(date, date);
  const isLoaded = useIsLoaded(moodEntryStore);
  const score = calculateOverallScore(entries);

  if (!isLoaded || !localDateSchema.safeParse(date).success) {
    return <MissingRecordScreen title={t('common.tabs.mood')} isLoaded={isLoaded} />;
  }
  return (
    <Screen
      title={formatDate(date, 'weekdayLong')}
      backdrop={score && <MoodBackdrop score={score} height={BACKDROP_HEIGHT} />}
      footer={
        <Button
          label={t('mood.day.add')}
          icon={Plus}
          onPress={() => router.navigate({ pathname: '/mood/check-in', params: { date } })}
        />
      }
    >
      <View className="mb-6 items-center">
        {score && <Mascot expression={score} size={MASCOT_SIZE} />}
        <AppText role="heading" variant="title" className="text-center">
          {formatRelativeDate(date, today)}
        </AppText>
        {score && <AppText>{t(`mood.tiles.overall.${score}`)}</AppText>}
      </View>
      {entries.map((entry) => (
        <MoodEntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <PageState
          expression="resting"
          title={t('mood.day.emptyTitle')}
          message={t('mood.day.emptyMessage')}
        />
      )}
    </Screen>
  );
}
