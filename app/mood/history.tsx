import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '~/components/common/GroupLabel';
import { LoadingState } from '~/components/common/LoadingState';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { MoodEmptyState } from '~/components/mood/MoodEmptyState';
import { MoodEntryCard } from '~/components/mood/MoodEntryCard';
import type { MoodEntry } from '~/domain/mood';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { useToday } from '~/hooks/useToday';
import { moodEntryStore } from '~/stores/moodEntries';
import { formatRelativeDate } from '~/utils/dateFormats';

export default function MoodHistoryRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const entries = useRecords(moodEntryStore);
  const isLoaded = useIsLoaded(moodEntryStore);
  const descendingEntries = useMemo(() => [...entries].reverse(), [entries]);

  function renderEntry({ item: entry, index }: ListRenderItemInfo<MoodEntry>) {
    const isFirstOfDate = descendingEntries[index - 1]?.localDate !== entry.localDate;
    return (
      <View className="gap-3 pb-3">
        {isFirstOfDate && <GroupLabel title={formatRelativeDate(entry.localDate, today)} />}
        <MoodEntryCard entry={entry} />
      </View>
    );
  }

  return (
    <Screen title={t('mood.history')} layout="fixed">
      <RecordList
        data={descendingEntries}
        renderItem={renderEntry}
        ListHeaderComponent={UnreadableDataNotice}
        emptyPage={isLoaded ? <MoodEmptyState /> : <LoadingState />}
      />
    </Screen>
  );
}
