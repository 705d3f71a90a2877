import { router } from 'expo-router';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '~/components/common/EmptyState';
import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { SearchableEntryList } from '~/components/journal/SearchableEntryList';
import { useJournalEntries } from '~/hooks/useJournalEntries';

const openNewEntry = () => router.navigate('/journal/edit');

export default function JournalRoute() {
  const { t } = useTranslation();
  const entries = useJournalEntries();

  if (entries?.length) {
    return (
      <Screen
        title={t('journal.title')}
        layout="fixed"
        floatingAction={{ label: t('journal.write'), icon: PenLine, onPress: openNewEntry }}
      >
        <SearchableEntryList entries={entries} />
      </Screen>
    );
  }
  return (
    <Screen title={t('journal.title')}>
      <UnreadableDataNotice />
      {entries ? (
        <EmptyState
          title={t('journal.empty.title')}
          message={t('journal.empty.message')}
          action={{ label: t('journal.empty.action'), icon: PenLine, onPress: openNewEntry }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
