import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { HabitDetail } from '~/components/habits/HabitDetail';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { habitStore } from '~/stores/habits';

export default function HabitRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const habit = useRecord(habitStore, id);
  const isLoaded = useIsLoaded(habitStore);

  if (!habit) return <MissingRecordScreen title={t('habits.detailTitle')} isLoaded={isLoaded} />;
  return <HabitDetail key={habit.id} habit={habit} />;
}
