import { xor } from 'es-toolkit/array/xor';
import { t } from 'i18next';

import type { HabitDayStatus } from '~/domain/habitDays';
import { ALL_WEEKDAYS, type Habit } from '~/domain/habits';
import { formatWeekday } from '~/utils/dateFormats';
import { listWeekdays } from '~/utils/deviceLocale';

const NAMED_SCHEDULES = [
  { name: 'daily', days: ALL_WEEKDAYS },
  { name: 'weekdays', days: [1, 2, 3, 4, 5] },
  { name: 'weekends', days: [0, 6] },
] as const;

export function formatSchedule(days: readonly number[]): string {
  const namedSchedule = NAMED_SCHEDULES.find((schedule) => xor(schedule.days, days).length === 0);
  if (namedSchedule) return t(`habits.schedule.${namedSchedule.name}`);
  return listWeekdays()
    .filter((weekday) => days.includes(weekday))
    .map((weekday) => formatWeekday(weekday, 'weekdayShort'))
    .join(', ');
}

export function formatDayStatus(habit: Habit, status: HabitDayStatus): string {
  const isLapseFree = habit.direction === 'reduce' && status === 'done';
  return t(`habits.statuses.${isLapseFree ? 'lapseFree' : status}`);
}
