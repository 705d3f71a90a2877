import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/common/EmptyState';
import { GroupLabel } from '~/components/common/GroupLabel';
import { RecordList } from '~/components/common/RecordList';
import { SearchField } from '~/components/common/SearchField';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { listJournalTags, type JournalEntry } from '~/domain/journal';
import { searchJournal } from '~/domain/journalSearch';
import { useToday } from '~/hooks/useToday';
import { formatMonth } from '~/utils/dateFormats';
import { getMonthKey } from '~/utils/dates';

import { JournalEntryCard } from './JournalEntryCard';
import { TagFilter } from './TagFilter';

export function SearchableEntryList({ entries }: { entries: JournalEntry[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const [input, setInput] = useState('');
  const [requestedTag, setRequestedTag] = useState<string>();
  const query = useDeferredValue(input);
  const tags = useMemo(() => listJournalTags(entries), [entries]);
  // An edit can remove the last use of the chosen tag.
  const selectedTag = tags.find((tag) => tag === requestedTag);
  const results = useMemo(
    () => searchJournal(entries, query, selectedTag),
    [entries, query, selectedTag],
  );

  function clearFilters() {
    setInput('');
    setRequestedTag(undefined);
  }

  function renderEntry({ item: entry, index }: ListRenderItemInfo<JournalEntry>) {
    const isFirstOfMonth = !results[index - 1]?.localDate.startsWith(getMonthKey(entry.localDate));
    return (
      <View className="gap-3 pb-3">
        {isFirstOfMonth && <GroupLabel title={formatMonth(entry.localDate, today)} />}
        <JournalEntryCard entry={entry} query={query} />
      </View>
    );
  }

  return (
    <RecordList
      data={results}
      renderItem={renderEntry}
      ListHeaderComponent={
        <View className="gap-2 pb-2">
          <UnreadableDataNotice />
          <SearchField label={t('journal.search')} value={input} onChangeText={setInput} />
          {tags.length > 0 && (
            <TagFilter tags={tags} selectedTag={selectedTag} onSelect={setRequestedTag} />
          )}
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          expression={3}
          title={t('journal.noResults.title')}
          message={t('journal.noResults.message')}
          action={{
            label: t('journal.noResults.action'),
            variant: 'outlined',
            onPress: clearFilters,
          }}
        />
      }
    />
  );
}
