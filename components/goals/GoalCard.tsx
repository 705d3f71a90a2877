import { router } from 'expo-router';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { Tag } from '~/components/common/Tag';
import type { Goal } from '~/domain/goals';
import { useIsTextLarge } from '~/hooks/useIsTextLarge';
import { useToday } from '~/hooks/useToday';
import { joinDetails } from '~/utils/text';

import { formatGoalSummary } from './goalLabels';
import { GoalProgressBar } from './GoalProgressBar';

export function GoalCard({ goal }: { goal: Goal }) {
  const summary = formatGoalSummary(goal, useToday());
  const isTextLarge = useIsTextLarge();

  return (
    <Card
      variant="record"
      accessibilityLabel={joinDetails(goal.title, summary)}
      onPress={() => router.navigate(`/goals/${goal.id}`)}
      className="mb-3"
    >
      <View className="flex-row flex-wrap items-start gap-x-3">
        <AppText variant="button" className={isTextLarge ? 'w-full' : 'flex-1'}>
          {goal.title}
        </AppText>
        <Tag label={goal.framework} />
      </View>
      {goal.why ? (
        <AppText variant="compact" numberOfLines={2} className="pt-1">
          {goal.why}
        </AppText>
      ) : null}
      {summary ? (
        <AppText variant="secondary" color="textMuted" className="pt-1">
          {summary}
        </AppText>
      ) : null}
      <GoalProgressBar goal={goal} />
    </Card>
  );
}
