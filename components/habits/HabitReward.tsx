import Gift from 'lucide-react-native/icons/gift';
import { useTranslation } from 'react-i18next';

import { Celebration } from '~/components/planner/Celebration';
import type { Habit } from '~/domain/habits';
import type { HabitTotals } from '~/domain/streaks';

import { HabitNote } from './HabitNote';

/** The days that remain until the reward of `habit`, or its celebration once it is earned. */
export function HabitReward({ habit, totals }: { habit: Habit; totals?: HabitTotals }) {
  const { t } = useTranslation();
  const { reward, rewardStreak } = habit;

  if (!reward || !totals) return null;
  const count = rewardStreak - totals.streak;
  if (count <= 0) return <Celebration title={t('habits.reward.earned')} message={reward} />;
  return <HabitNote icon={Gift} text={t('habits.reward.remaining', { count, reward })} />;
}
