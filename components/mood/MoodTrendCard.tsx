import { Card } from '~/components/common/Card';
import { calculateDailyMeans } from '~/domain/moodStatistics';
import { useRecentMoodEntries } from '~/hooks/useMoodEntries';
import { useToday } from '~/hooks/useToday';
import { listDatesEndingOn } from '~/utils/dates';

import { MoodChartSummary } from './MoodChartSummary';
import { MoodTrendChart } from './MoodTrendChart';

export function MoodTrendCard({ dayCount }: { dayCount: number }) {
  const today = useToday();
  const dailyMeans = calculateDailyMeans(useRecentMoodEntries(dayCount));

  return (
    <Card>
      <MoodTrendChart dates={listDatesEndingOn(today, dayCount)} dailyMeans={dailyMeans} />
      <MoodChartSummary dailyMeans={dailyMeans} />
    </Card>
  );
}
