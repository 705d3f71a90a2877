import { router } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LoadingState } from '~/components/common/LoadingState';
import { PageState } from '~/components/common/PageState';
import { RecordList } from '~/components/common/RecordList';
import { Screen } from '~/components/common/Screen';
import { SegmentedControl } from '~/components/common/SegmentedControl';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { GoalCard } from '~/components/goals/GoalCard';
import { GOAL_STATUSES, listGoalsByStatus, type GoalStatus } from '~/domain/goals';
import { useIsLoaded, useRecords } from '~/hooks/useCollection';
import { goalStore } from '~/stores/goals';

const EMPTY_STATE_BADGES = [
  { icon: Flag, tone: 'info' },
  { icon: Target, tone: 'success' },
  { icon: Star, tone: 'warning' },
] as const;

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
        emptyPage={
          isLoaded ? (
            <PageState
              badges={EMPTY_STATE_BADGES}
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
