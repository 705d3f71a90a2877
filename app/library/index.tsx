import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { GroupLabel } from '~/components/common/GroupLabel';
import { ListGroupSegment } from '~/components/common/ListGroupSegment';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { LibraryDisclaimer } from '~/components/library/LibraryDisclaimer';
import { LibraryEmptyState } from '~/components/library/LibraryEmptyState';
import { LibraryFilters } from '~/components/library/LibraryFilters';
import { LibraryItemRow } from '~/components/library/LibraryItemRow';
import { SuggestionCard } from '~/components/library/SuggestionCard';
import { TopicSection } from '~/components/library/TopicSection';
import { LIBRARY_TOPICS, type LibraryItem, type LibraryTopic } from '~/domain/library';
import { useLibraryResults, type LibraryCriteria } from '~/hooks/useLibraryResults';

type Row = LibraryItem | { id: LibraryTopic; type: 'topic' };

const TOPIC_ROWS: Row[] = LIBRARY_TOPICS.map((id) => ({ id, type: 'topic' }));

export default function LibraryRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ topic?: string }>();
  const [criteria, setCriteria] = useState<LibraryCriteria>({
    query: '',
    topic: LIBRARY_TOPICS.find((topic) => topic === params.topic),
  });
  const results = useLibraryResults(criteria);
  const rows = results ?? TOPIC_ROWS;

  function renderRow({ item: row, index }: ListRenderItemInfo<Row>) {
    if (row.type === 'topic') return <TopicSection topic={row.id} />;
    return (
      <ListGroupSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        <LibraryItemRow item={row} />
      </ListGroupSegment>
    );
  }

  return (
    <Screen title={t('library.title')} layout="fixed">
      <RecordList
        data={rows}
        renderItem={renderRow}
        getItemType={(row) => row.type}
        ListHeaderComponent={
          <View className="gap-2 pb-3">
            <LibraryFilters criteria={criteria} onChange={setCriteria} />
            {criteria.isBookmarkedOnly && <UnreadableDataNotice />}
            {!results && <SuggestionCard />}
            {results && results.length > 0 && (
              <GroupLabel title={t('library.resultCount', { count: results.length })} />
            )}
          </View>
        }
        ListEmptyComponent={
          <LibraryEmptyState
            isBookmarkedOnly={criteria.isBookmarkedOnly}
            onReset={() => setCriteria({ query: '' })}
          />
        }
        ListFooterComponent={rows.length > 0 ? LibraryDisclaimer : undefined}
      />
    </Screen>
  );
}
