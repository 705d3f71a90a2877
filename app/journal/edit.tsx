import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { JournalEditor } from '~/components/journal/JournalEditor';
import { applyTemplate } from '~/components/journal/journalTemplates';
import { createJournalDraft, JOURNAL_TEMPLATE_IDS, type JournalDraft } from '~/domain/journal';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { useLastDefined } from '~/hooks/useLastDefined';
import { journalEntryStore } from '~/stores/journalEntries';
import { createId } from '~/utils/ids';

function createNewDraft(template: string | undefined): JournalDraft {
  const draft = createJournalDraft(createId(), new Date());
  const templateId = JOURNAL_TEMPLATE_IDS.find((id) => id === template);
  return templateId ? applyTemplate(draft, templateId) : draft;
}

export default function EditJournalEntryRoute() {
  const { t } = useTranslation();
  const { id, template } = useLocalSearchParams<{ id?: string; template?: string }>();
  const [newDraft] = useState(() => createNewDraft(template));
  // Clearing an entry removes its record, and the editor must stay open.
  const entry = useLastDefined(useRecord(journalEntryStore, id));
  const isLoaded = useIsLoaded(journalEntryStore);
  const initialDraft = id ? entry : newDraft;

  if (!initialDraft) return <MissingRecordScreen title={t('journal.title')} isLoaded={isLoaded} />;
  return <JournalEditor key={initialDraft.id} initialDraft={initialDraft} />;
}
