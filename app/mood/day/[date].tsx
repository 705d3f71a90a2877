import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { Screen } from '~/components/common/Screen';
import { MoodEntryCard } from '~/components/mood/MoodEntryCard';
import { localDateSchema } from '~/domain/records';
import { useIsLoaded } from '~/hooks/useCollection';
import { useMoodEntries } from '~/hooks/useMoodEntries';
import { useToday } from '~/hooks/useToday';
import { moodEntryStore } from '~/stores/moodEntries';
import { formatDate, formatRelativeDate } from '~/utils/dateFormats';

export default function MoodDayRoute() {
  const { t } = useTranslation();
  const { date } = useLocalSearchParams<{ date: string }>();
  const today = useToday();
  const entries = useMoodEntries(date, date);
  const isLoaded = useIsLoaded(moodEntryStore);

  if (!isLoaded || !localDateSchema.safeParse(date).success) {
    return <MissingRecordScreen title={t('common.tabs.mood')} isLoaded={isLoaded} />;
  }
  return (
    <Screen
      title={formatDate(date, 'weekdayLong')}
      footer={
        <Button
          label={t('mood.day.add')}
          icon={Plus}
          onPress={() => router.navigate({ pathname: '/mood/check-in', params: { date } })}
        />
      }
    >
      <AppText role="heading" variant="title">
        {formatRelativeDate(date, today)}
      </AppText>
      {entries.map((entry) => (
        <MoodEntryCard key={entry.id} entry={entry} />
      ))}
      {entries.length === 0 && (
        <EmptyState
          expression="resting"
          title={t('mood.day.emptyTitle')}
          message={t('mood.day.emptyMessage')}
        />
      )}
    </Screen>
  );
}
