import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/common/EmptyState';
import { useIsEmpty, useRecords } from '~/hooks/useCollection';
import { moodEntryStore } from '~/stores/moodEntries';

import { LastMoodCard } from './LastMoodCard';
import { MoodPromptCard } from './MoodPromptCard';

export function TodayMoodSection() {
  const { t } = useTranslation();
  const lastEntry = useRecords(moodEntryStore).at(-1);
  const isEmpty = useIsEmpty(moodEntryStore);

  if (isEmpty) {
    return (
      <EmptyState
        title={t('today.empty.title')}
        message={t('today.empty.message')}
        action={{ label: t('mood.addFirst'), onPress: () => router.navigate('/mood/check-in') }}
      />
    );
  }
  return (
    <>
      <MoodPromptCard />
      {lastEntry && <LastMoodCard entry={lastEntry} />}
    </>
  );
}
