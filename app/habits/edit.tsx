import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { HabitForm } from '~/components/habits/HabitForm';
import { useRecord } from '~/hooks/useCollection';
import { usePlanSource } from '~/hooks/usePlanSource';
import { habitStore } from '~/stores/habits';

export default function EditHabitRoute() {
  const { t } = useTranslation();
  const { id, sourceId } = useLocalSearchParams<{ id?: string; sourceId?: string }>();
  const habit = useRecord(habitStore, id);
  const { isLoading, source } = usePlanSource(sourceId);

  if (isLoading || (id && !habit))
    return <MissingRecordScreen title={t('habits.detailTitle')} isLoaded={!isLoading} />;
  return <HabitForm key={id ?? sourceId} habit={habit} source={source} />;
}
