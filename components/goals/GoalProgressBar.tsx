import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProgressBar } from '~/components/common/ProgressBar';
import { calculateGoalProgress } from '~/domain/goalProgress';
import type { Goal } from '~/domain/goals';

/** Renders nothing for a goal without milestones or key results. */
export function GoalProgressBar({ goal, isOnPrimary }: { goal: Goal; isOnPrimary?: boolean }) {
  const { t } = useTranslation();
  const progress = calculateGoalProgress(goal);

  if (progress === undefined) return null;
  return (
    <View className="pt-3">
      <ProgressBar
        progress={progress}
        label={t('goals.progress', { title: goal.title })}
        isOnPrimary={isOnPrimary}
      />
    </View>
  );
}
