import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MoodEntryForm } from '~/components/mood/MoodEntryForm';
import { buildMoodEntry, createMoodDraft } from '~/domain/mood';
import { useToday } from '~/hooks/useToday';
import { moodEntryStore } from '~/stores/moodEntries';
import { createId } from '~/utils/ids';

export default function NewMoodEntryRoute() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ score?: string; date?: string }>();
  // One id for the life of the form makes a repeated save replace the entry, not add another.
  const [id] = useState(createId);
  const today = useToday();

  return (
    <MoodEntryForm
      title={t('mood.checkIn.title')}
      initialDraft={createMoodDraft(params, today)}
      onSave={(draft) => moodEntryStore.save(buildMoodEntry(id, draft, new Date()))}
      onSaved={() => router.replace({ pathname: '/mood/saved', params: { id } })}
    />
  );
}
