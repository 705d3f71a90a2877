import { getRangeStartDate, type LocalDate } from '~/utils/dates';

import { listHabitOutcomes } from './habitOutcomes';
import type { Habit, HabitLog } from './habits';
import type { HealthMetric, HealthSummary } from './health';
import { getMoodLocalTime, type MoodEntry } from './mood';
import { calculateDailyMeans } from './moodStatistics';
import type { DailyValues, PatternInput } from './patterns';
import { sliceByDateRange } from './records';

export const PATTERN_RANGES = ['year', 'all'] as const;
const DAYS_PER_YEAR = 365;

export type PatternRange = (typeof PATTERN_RANGES)[number];

export interface PatternRecords {
  /** In ascending order. */
  moodEntries: readonly MoodEntry[];
  habits: readonly Habit[];
  habitLogs: readonly HabitLog[];
  healthSummaries: readonly HealthSummary[];
}

function collectTotals(summaries: readonly HealthSummary[], metric: HealthMetric): DailyValues {
  const totals = new Map<LocalDate, number>();
  for (const { date, [metric]: total } of summaries) {
    if (total !== undefined) totals.set(date, total);
  }
  return totals;
}

/** Habits and health totals leave out `today`, whose outcome can still change. */
export function buildPatternInput(
  { moodEntries, habits, habitLogs, healthSummaries }: PatternRecords,
  range: PatternRange,
  today: LocalDate,
): PatternInput {
  const firstDate = moodEntries[0]?.localDate ?? today;
  const startDate = range === 'year' ? getRangeStartDate(today, DAYS_PER_YEAR) : firstDate;
  const entries = sliceByDateRange(moodEntries, startDate, today);
  const summaries = healthSummaries.filter(({ date }) => date >= startDate && date < today);
  const currentHabits = habits.filter(({ isArchived }) => !isArchived);

  return {
    dailyScores: calculateDailyMeans(entries),
    moodEntries: entries.map((entry) => ({
      localDate: entry.localDate,
      localHour: Number(getMoodLocalTime(entry).slice(0, 2)),
      score: entry.score,
    })),
    habits: listHabitOutcomes(currentHabits, habitLogs, startDate, today).map((outcome) => ({
      id: outcome.habit.id,
      dueDates: outcome.dueDates.filter((date) => date < today),
      doneDates: outcome.doneDates,
    })),
    sleepMinutes: collectTotals(summaries, 'sleepMinutes'),
    steps: collectTotals(summaries, 'steps'),
  };
}
