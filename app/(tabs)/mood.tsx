import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { TextLink } from '~/components/common/TextLink';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { FrequentFeelings } from '~/components/mood/FrequentFeelings';
import { MoodCalendar } from '~/components/mood/MoodCalendar';
import { MoodEmptyState } from '~/components/mood/MoodEmptyState';
import { MoodRangeSection } from '~/components/mood/MoodRangeSection';
import { MoodTiles } from '~/components/mood/MoodTiles';
import { PatternsLink } from '~/components/patterns/PatternsLink';
import { useIsEmpty, useIsLoaded } from '~/hooks/useCollection';
import { moodEntryStore } from '~/stores/moodEntries';

export default function MoodRoute() {
  const { t } = useTranslation();
  const isLoaded = useIsLoaded(moodEntryStore);
  const isEmpty = useIsEmpty(moodEntryStore);

  return (
    <Screen title={t('common.tabs.mood')} exit="none">
      <UnreadableDataNotice />
      {!isLoaded && <LoadingState />}
      {isEmpty && <MoodEmptyState />}
      {isLoaded && !isEmpty && (
        <>
          <MoodTiles />
          <MoodRangeSection title={t('mood.overTime')} ranges={['week', 'month', 'year']} />
          <PatternsLink />
          <SectionHeader title={t('mood.calendar')}>
            <TextLink label={t('mood.history')} onPress={() => router.navigate('/mood/history')} />
          </SectionHeader>
          <MoodCalendar />
          <FrequentFeelings />
        </>
      )}
    </Screen>
  );
}
