import { sum } from 'es-toolkit/math/sum';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { BarChart } from '~/components/common/BarChart';
import { Card } from '~/components/common/Card';
import { StatisticTile } from '~/components/common/StatisticTile';
import { sumFocusMinutes, sumWeekFocusMinutes, type FocusSession } from '~/domain/focusSessions';
import { useToday } from '~/hooks/useToday';
import { formatDate } from '~/utils/dateFormats';
import { DAYS_PER_WEEK, listDatesEndingOn } from '~/utils/dates';
import { getFirstWeekday } from '~/utils/deviceLocale';

const MIN_SCALE_MINUTES = 30;

/** The totals of today and this week, above a chart of the last seven days. */
export function FocusSummary({ sessions }: { sessions: readonly FocusSession[] }) {
  const { t } = useTranslation();
  const today = useToday();
  const bars = listDatesEndingOn(today, DAYS_PER_WEEK).map((date) => ({
    id: date,
    label: formatDate(date, 'weekdayShort'),
    value: sumFocusMinutes(sessions, date, date),
  }));
  const dailyMinutes = bars.map(({ value }) => value);

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <StatisticTile
          label={t('timers.history.today')}
          value={String(sumFocusMinutes(sessions, today, today))}
        />
        <StatisticTile
          label={t('timers.history.week')}
          value={String(sumWeekFocusMinutes(sessions, today, getFirstWeekday()))}
        />
      </View>
      <Card className="gap-3">
        <BarChart bars={bars} maxValue={Math.max(MIN_SCALE_MINUTES, ...dailyMinutes)} />
        <AppText variant="secondary" color="textMuted" className="text-center">
          {t('timers.history.chartSummary', { minutes: sum(dailyMinutes) })}
        </AppText>
      </Card>
    </>
  );
}
