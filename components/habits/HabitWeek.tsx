import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
import { useColors } from '~/context/ThemeContext';
import type { Habit } from '~/domain/habits';
import type { HabitProgress } from '~/hooks/useHabitProgress';
import { useToday } from '~/hooks/useToday';
import { formatDate } from '~/utils/dateFormats';
import { DAYS_PER_WEEK, listDatesEndingOn } from '~/utils/dates';

import { DAY_STATUS_COLORS } from './dayStatusColors';
import { formatDayStatus } from './habitLabels';

/** The last seven dates as rounded squares, ending with today. */
export function HabitWeek({ habit, progress }: { habit: Habit; progress: HabitProgress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const today = useToday();
  const days = listDatesEndingOn(today, DAYS_PER_WEEK).map((date) => ({
    date,
    status: progress.getStatus(date),
  }));
  const summary = days
    .map(
      ({ date, status }) => `${formatDate(date, 'weekdayLong')}: ${formatDayStatus(habit, status)}`,
    )
    .join('. ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('habits.lastWeek', { days: summary })}
      className="flex-row gap-1.5"
    >
      {days.map(({ date, status }) => (
        <View
          key={date}
          className={`min-h-9 flex-1 items-center justify-center rounded-xl border-2 ${status === 'pending' ? 'border-accent' : 'border-transparent'}`}
          style={{ backgroundColor: colors[DAY_STATUS_COLORS[status].fill] }}
        >
          <AppText
            variant="secondary"
            color={DAY_STATUS_COLORS[status].text}
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
        </View>
      ))}
    </View>
  );
}
