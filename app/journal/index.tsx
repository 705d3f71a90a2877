import { router } from 'expo-router';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Heart from 'lucide-react-native/icons/heart';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '~/components/common/LoadingState';
import { PageState } from '~/components/common/PageState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { SearchableEntryList } from '~/components/journal/SearchableEntryList';
import { useJournalEntries } from '~/hooks/useJournalEntries';

const EMPTY_STATE_BADGES = [
  { icon: PenLine, tone: 'success' },
  { icon: CloudRain, tone: 'info' },
  { icon: Heart, tone: 'warning' },
] as const;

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
        <PageState
          badges={EMPTY_STATE_BADGES}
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
