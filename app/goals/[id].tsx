import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { GoalDetail } from '~/components/goals/GoalDetail';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { goalStore } from '~/stores/goals';

export default function GoalRoute() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const goal = useRecord(goalStore, id);
  const isLoaded = useIsLoaded(goalStore);

  if (!goal) return <MissingRecordScreen title={t('goals.detailTitle')} isLoaded={isLoaded} />;
  return <GoalDetail key={goal.id} goal={goal} />;
}
