import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SplitRow } from '~/components/common/SplitRow';
import { HabitEncouragement } from '~/components/habits/HabitEncouragement';
import { HabitLogControls } from '~/components/habits/HabitLogControls';
import { HabitReward } from '~/components/habits/HabitReward';
import type { Habit } from '~/domain/habits';
import { useHabitProgress } from '~/hooks/useHabitProgress';
import { useToday } from '~/hooks/useToday';
import { formatTime } from '~/utils/dateFormats';
import { joinDetails } from '~/utils/text';

export function HabitTimelineRow({ habit }: { habit: Habit }) {
  const { t } = useTranslation();
  const today = useToday();
  const progress = useHabitProgress(habit);
  const { totals } = progress;
  const subtitle =
    habit.direction === 'reduce' && totals?.streak
      ? t('habits.lapseFree', { count: totals.streak })
      : joinDetails(
          t(`planner.slots.${habit.routineSlot}`),
          habit.reminderAt && formatTime(habit.reminderAt),
        );
  const isRewardNew = habit.reward !== undefined && totals?.streak === habit.rewardStreak;

  return (
    <>
      <SplitRow
        title={habit.title}
        subtitle={subtitle}
        onPress={() => router.navigate(`/habits/${habit.id}`)}
      >
        <HabitLogControls habit={habit} progress={progress} />
      </SplitRow>
      {progress.getStatus(today) === 'lapsed' && (
        <View className="pb-3">
          <HabitEncouragement habit={habit} totals={totals} />
        </View>
      )}
      {isRewardNew && (
        <View className="-mx-2 pb-2">
          <HabitReward habit={habit} totals={totals} />
        </View>
      )}
    </>
  );
}
