import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { GoalForm } from '~/components/goals/GoalForm';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { usePlanSource } from '~/hooks/usePlanSource';
import { goalStore } from '~/stores/goals';

export default function EditGoalRoute() {
  const { t } = useTranslation();
  const { id, sourceId } = useLocalSearchParams<{ id?: string; sourceId?: string }>();
  const goal = useRecord(goalStore, id);
  const { isLoading, source } = usePlanSource(sourceId);
  const isLoaded = useIsLoaded(goalStore) && !isLoading;

  if (!isLoaded || (id && !goal))
    return <MissingRecordScreen title={t('goals.detailTitle')} isLoaded={isLoaded} />;
  return <GoalForm key={id ?? sourceId} goal={goal} source={source} />;
}
