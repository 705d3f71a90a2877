import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';

import type { Habit } from '~/domain/habits';
import type { HabitTotals } from '~/domain/streaks';

import { HabitNote } from './HabitNote';

/** Renders only after a lapse or a missed date. */
export function HabitEncouragement({ habit, totals }: { habit: Habit; totals?: HabitTotals }) {
  const { t } = useTranslation();

  if (!totals?.isStreakBroken) return null;
  const { recentPercentage: percentage } = totals;
  const detail = percentage
    ? t('habits.encouragement.rate', { percentage })
    : t('habits.encouragement.restart');
  return (
    <HabitNote icon={Heart} text={`${t(`habits.encouragement.${habit.direction}`)} ${detail}`} />
  );
}
