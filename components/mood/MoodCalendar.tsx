import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CalendarDay } from '~/components/common/CalendarDay';
import { MonthCalendar } from '~/components/common/MonthCalendar';
import { MOOD_COLORS } from '~/constants/theme';
import { calculateOverallScore } from '~/domain/moodStatistics';
import { useMoodEntries } from '~/hooks/useMoodEntries';
import type { LocalDate } from '~/utils/dates';

import { describeMoodScore } from './moodLabels';
import { MoodLegend } from './MoodLegend';

function MoodCalendarDay({ localDate }: { localDate: LocalDate }) {
  const { t } = useTranslation();
  const score = calculateOverallScore(useMoodEntries(localDate, localDate));

  return (
    <CalendarDay
      localDate={localDate}
      statusLabel={score ? describeMoodScore(score) : t('mood.tiles.noEntries')}
      fillColor={score && MOOD_COLORS[score]}
      textColor={score && 'onMood'}
      onPress={() => router.navigate(`/mood/day/${localDate}`)}
    />
  );
}

export function MoodCalendar() {
  return (
    <MonthCalendar
      renderDay={(localDate) => <MoodCalendarDay localDate={localDate} />}
      legend={<MoodLegend />}
    />
  );
}
