import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { CalendarDay } from '~/components/common/CalendarDay';
import { LoadingState } from '~/components/common/LoadingState';
import { MonthCalendar } from '~/components/common/MonthCalendar';
import { useColors } from '~/context/ThemeContext';
import type { HabitDayStatus } from '~/domain/habitDays';
import type { Habit } from '~/domain/habits';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useIsLoaded } from '~/hooks/useCollection';
import type { HabitProgress } from '~/hooks/useHabitProgress';
import { habitLogStore, toggleHabitLog } from '~/stores/habits';
import type { LocalDate } from '~/utils/dates';
import { playImpactHaptic } from '~/utils/haptics';

import { DAY_STATUS_COLORS } from './dayStatusColors';
import { formatDayStatus } from './habitLabels';

const LEGEND_STATUSES = {
  build: ['done', 'missed', 'paused'],
  reduce: ['done', 'lapsed', 'paused'],
} as const;

interface HabitCalendarDayProps {
  habit: Habit;
  date: LocalDate;
  status: HabitDayStatus;
}

function HabitCalendarDay({ habit, date, status }: HabitCalendarDayProps) {
  const colors = useColors();
  const { fill, text } = DAY_STATUS_COLORS[status];
  const toggle = useAsyncAction(() => {
    playImpactHaptic();
    return toggleHabitLog(habit, date);
  });

  return (
    <CalendarDay
      localDate={date}
      statusLabel={formatDayStatus(habit, status)}
      fillColor={colors[fill]}
      textColor={text}
      onPress={toggle.run}
    />
  );
}

function HabitCalendarLegend({ habit }: { habit: Habit }) {
  const { t } = useTranslation();
  const colors = useColors();

  return (
    <View className="mt-3 gap-2">
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {LEGEND_STATUSES[habit.direction].map((status) => (
          <View key={status} className="flex-row items-center gap-1.5">
            <View
              className="h-3.5 w-3.5 rounded border border-border"
              style={{ backgroundColor: colors[DAY_STATUS_COLORS[status].fill] }}
            />
            <AppText variant="label" color="textMuted">
              {formatDayStatus(habit, status)}
            </AppText>
          </View>
        ))}
      </View>
      <AppText variant="secondary" color="textMuted" className="text-center">
        {t(`habits.calendarHint.${habit.direction}`)}
      </AppText>
    </View>
  );
}

export function HabitCalendar({ habit, progress }: { habit: Habit; progress: HabitProgress }) {
  const isLoaded = useIsLoaded(habitLogStore);

  if (!isLoaded) return <LoadingState />;
  return (
    <MonthCalendar
      renderDay={(date) => (
        <HabitCalendarDay habit={habit} date={date} status={progress.getStatus(date)} />
      )}
      legend={<HabitCalendarLegend habit={habit} />}
    />
  );
}
