import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { MoodEntryForm } from '~/components/mood/MoodEntryForm';
import { buildMoodEntry } from '~/domain/mood';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { useLastDefined } from '~/hooks/useLastDefined';
import { moodEntryStore } from '~/stores/moodEntries';

export default function EditMoodEntryRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const entry = useLastDefined(useRecord(moodEntryStore, id));
  const isLoaded = useIsLoaded(moodEntryStore);
  const title = t('mood.checkIn.editTitle');

  if (!entry || !isLoaded) return <MissingRecordScreen title={title} isLoaded={isLoaded} />;

  const { score, feelings, note = '' } = entry;
  return (
    <MoodEntryForm
      key={entry.id}
      title={title}
      initialDraft={{ score, feelings, note, timestamp: entry }}
      onSave={(draft) => moodEntryStore.save(buildMoodEntry(entry.id, draft, new Date()))}
      onDelete={() => moodEntryStore.remove([entry.id])}
    />
  );
}
