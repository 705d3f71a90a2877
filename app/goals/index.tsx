import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/common/EmptyState';
import { LoadingState } from '~/components/common/LoadingState';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { GoalCard } from '~/components/goals/GoalCard';
import { GOAL_STATUSES, listGoalsByStatus, type GoalStatus } from '~/domain/goals';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { goalStore } from '~/stores/goals';

export default function GoalListRoute() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<GoalStatus>('active');
  const goals = listGoalsByStatus(useRecords(goalStore), status);
  const isLoaded = useIsLoaded(goalStore);
  const newGoalAction = {
    label: t('goals.new'),
    icon: Plus,
    onPress: () => router.navigate('/goals/edit'),
  };

  return (
    <Screen
      title={t('goals.title')}
      layout="fixed"
      floatingAction={goals.length > 0 ? newGoalAction : undefined}
    >
      <RecordList
        data={goals}
        renderItem={({ item }) => <GoalCard goal={item} />}
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            <UnreadableDataNotice />
            <SegmentedControl
              label={t('goals.status')}
              options={GOAL_STATUSES.map((value) => ({
                value,
                label: t(`goals.statuses.${value}`),
              }))}
              value={status}
              onChange={setStatus}
            />
          </View>
        }
        ListEmptyComponent={
          isLoaded ? (
            <EmptyState
              title={t(`goals.empty.${status}.title`)}
              message={t(`goals.empty.${status}.message`)}
              action={newGoalAction}
            />
          ) : (
            <LoadingState />
          )
        }
      />
    </Screen>
  );
}
