import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '~/components/common/Card';
import { SplitRow } from '~/components/common/SplitRow';
import type { Habit } from '~/domain/habits';
import { isHabitActive } from '~/domain/habitSchedule';
import { useHabitProgress } from '~/hooks/useHabitProgress';
import { useIsHabitShared } from '~/hooks/usePartnerships';
import { joinDetails } from '~/utils/text';

import { HABIT_BADGES } from './habitBadges';
import { HabitEncouragement } from './HabitEncouragement';
import { formatSchedule } from './habitLabels';
import { HabitLogControls } from './HabitLogControls';
import { HabitReward } from './HabitReward';
import { HabitWeek } from './HabitWeek';

export function HabitCard({ habit }: { habit: Habit }) {
  const { t } = useTranslation();
  const progress = useHabitProgress(habit);
  const isShared = useIsHabitShared(habit);
  const { totals } = progress;
  const summary =
    habit.direction === 'reduce' && totals?.streak
      ? t('habits.lapseFree', { count: totals.streak })
      : formatSchedule(habit.days);

  return (
    <Card>
      <View className="-my-3">
        <SplitRow
          {...HABIT_BADGES[habit.icon]}
          title={habit.title}
          subtitle={joinDetails(summary, isShared && t('habits.shared'))}
          onPress={() => router.navigate(`/habits/${habit.id}`)}
        >
          <HabitLogControls habit={habit} progress={progress} />
        </SplitRow>
      </View>
      {isHabitActive(habit) && (
        <View className="mt-3 gap-3">
          <HabitWeek habit={habit} progress={progress} />
          <HabitEncouragement habit={habit} totals={totals} />
          <HabitReward habit={habit} totals={totals} />
        </View>
      )}
    </Card>
  );
}
