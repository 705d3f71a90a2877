import { useTranslation } from 'react-i18next';

import { SwitchRow } from '~/components/common/SwitchRow';
import { HABIT_BADGES } from '~/components/habits/habitBadges';
import type { Habit } from '~/domain/habits';
import { useAsyncAction } from '~/hooks/useAsyncAction';

interface HabitToggleRowProps {
  habit: Habit;
  isOn: boolean;
  onChange(habit: Habit, isOn: boolean): Promise<void>;
}

export function HabitToggleRow({ habit, isOn, onChange }: HabitToggleRowProps) {
  const { t } = useTranslation();
  const change = useAsyncAction((value: boolean) => onChange(habit, value));

  return (
    <SwitchRow
      {...HABIT_BADGES[habit.icon]}
      title={habit.title}
      subtitle={habit.direction === 'reduce' ? t('together.sharing.reduceHint') : undefined}
      isOn={isOn}
      onChange={change.run}
    />
  );
}
