import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { RoutineBlockForm } from '~/components/planner/RoutineBlockForm';
import { DAY_PERIODS } from '~/domain/dayPeriod';
import { useRecord } from '~/hooks/useCollection';
import { routineBlockStore } from '~/stores/planner';

export default function RoutineBlockRoute() {
  const { t } = useTranslation();
  const { id, slot } = useLocalSearchParams<{ id?: string; slot?: string }>();
  const block = useRecord(routineBlockStore, id);
  const defaultSlot = DAY_PERIODS.find((period) => period === slot) ?? 'morning';

  if (id && !block) return <MissingRecordScreen title={t('planner.routines.edit')} isLoaded />;
  return <RoutineBlockForm key={id} block={block} defaultSlot={defaultSlot} />;
}
