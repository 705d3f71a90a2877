import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkbox } from '~/components/common/Checkbox';
import { Chip } from '~/components/common/Chip';
import type { Habit } from '~/domain/habits';
import { isDueToday } from '~/domain/habitSchedule';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import type { HabitProgress } from '~/hooks/useHabitProgress';
import { useToday } from '~/hooks/useToday';
import { toggleHabitLog } from '~/stores/habits';

import { ShareDayChip } from './ShareDayChip';
import { StreakTag } from './StreakTag';

/** Today's control: a streak and a checkbox for a build habit, a lapse button for a reduce habit. */
export function HabitLogControls({ habit, progress }: { habit: Habit; progress: HabitProgress }) {
  const { t } = useTranslation();
  const today = useToday();
  const toggle = useAsyncAction(() => toggleHabitLog(habit, today));
  const status = progress.getStatus(today);
  const isDue = isDueToday(habit, today);

  if (habit.direction === 'build') {
    return (
      <>
        <StreakTag streak={progress.totals?.streak} />
        {isDue && (
          <Checkbox label={habit.title} isChecked={status === 'done'} onToggle={toggle.run} />
        )}
      </>
    );
  }

  if (!isDue) return null;
  const label = t(status === 'lapsed' ? 'habits.undoLapse' : 'habits.logLapse');
  return (
    <View className="mr-1.5 shrink flex-row flex-wrap justify-end gap-x-2">
      <ShareDayChip habit={habit} isLapsed={status === 'lapsed'} />
      <Chip
        role="button"
        label={label}
        accessibilityLabel={`${label}, ${habit.title}`}
        onPress={toggle.run}
      />
    </View>
  );
}
