import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '~/components/common/ListGroup';
import { LoadingState } from '~/components/common/LoadingState';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { Screen } from '~/components/common/Screen';
import { SectionHeader } from '~/components/common/SectionHeader';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { ActionCard } from '~/components/library/ActionCard';
import { CitationRow } from '~/components/library/CitationRow';
import { ItemHeader } from '~/components/library/ItemHeader';
import { ItemSummary } from '~/components/library/ItemSummary';
import { LibraryDisclaimer } from '~/components/library/LibraryDisclaimer';
import { NoteField } from '~/components/library/NoteField';
import { listCitations } from '~/domain/libraryCitations';
import { findLibraryItem, loadLibraryItems } from '~/domain/libraryContent';
import { useIsLoaded } from '~/hooks/useCollection';
import { libraryNoteStore } from '~/stores/library';

export default function LibraryItemRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const areNotesLoaded = useIsLoaded(libraryNoteStore);
  const item = findLibraryItem(id);

  if (!item) return <MissingRecordScreen title={t('library.title')} isLoaded />;
  return (
    // A deep link can change `id` in place. The key then resets the note field.
    <Screen key={id} title={t('library.title')}>
      <ItemHeader item={item} />
      <ItemSummary item={item} />
      <SectionHeader title={t('library.item.actions')} />
      {item.actions.map((action, index) => (
        <ActionCard key={action.title} action={action} sourceId={`library:${id}:${index}`} />
      ))}
      <SectionHeader title={t('library.citations.title')} />
      <ListGroup>
        {listCitations(item, loadLibraryItems()).map((citation, index) => (
          <CitationRow key={index} citation={citation} />
        ))}
      </ListGroup>
      <SectionHeader title={t('library.note.title')} />
      <UnreadableDataNotice />
      {areNotesLoaded ? <NoteField itemId={id} /> : <LoadingState />}
      <LibraryDisclaimer />
    </Screen>
  );
}
