import { groupBy } from 'es-toolkit/array/groupBy';
import { minBy } from 'es-toolkit/array/minBy';
import { partition } from 'es-toolkit/array/partition';
import { meanBy } from 'es-toolkit/math/meanBy';
import { median } from 'es-toolkit/math/median';

import { compareStrings } from '~/utils/arrays';
import { DAYS_PER_WEEK, getWeekday, type LocalDate } from '~/utils/dates';

import { DAY_PERIODS, getDayPeriod, type DayPeriod } from './dayPeriod';
import { compareGroupWithRest, type Comparison, type Observation } from './patternsComparison';

/** The dates can be in any order. */
export type DailyValues = ReadonlyMap<LocalDate, number>;

interface PatternMoodEntry {
  localDate: LocalDate;
  /** 0 to 23, in the time zone in which the entry was made. */
  localHour: number;
  score: number;
}

interface PatternHabit {
  id: string;
  /** Only these dates are compared. Leave out today while the habit can still be completed. */
  dueDates: readonly LocalDate[];
  doneDates: readonly LocalDate[];
}

export interface PatternInput {
  dailyScores: DailyValues;
  moodEntries: readonly PatternMoodEntry[];
  habits: readonly PatternHabit[];
  sleepMinutes: DailyValues;
  steps: DailyValues;
}

/** `group` has the days with a total of at least `threshold`, which is absent if there are none. */
type MedianSplitComparison = Comparison & { threshold?: number };

export interface Patterns {
  /** Weekday 0 is Sunday. */
  weekdays: (Comparison & { weekday: number })[];
  dayPeriods: (Comparison & { dayPeriod: DayPeriod })[];
  /** `group` has the due dates on which the habit was done. */
  habits: (Comparison & { habitId: string })[];
  sleep: MedianSplitComparison;
  steps: MedianSplitComparison;
}

interface ScoredDay {
  localDate: LocalDate;
  score: number;
}

function compareLocalDates(
  left: { localDate: LocalDate },
  right: { localDate: LocalDate },
): number {
  return compareStrings(left.localDate, right.localDate);
}

function compareWeekdays(days: readonly ScoredDay[]): Patterns['weekdays'] {
  const scores = days.map(({ localDate, score }) => ({
    score,
    weekday: getWeekday(localDate),
  }));
  return Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => ({
    weekday,
    ...compareGroupWithRest(
      scores.map((day) => ({ score: day.score, isInGroup: day.weekday === weekday })),
    ),
  }));
}

/** A day adds at most one observation to each side, however many entries it has. */
function compareDayPeriods(moodEntries: readonly PatternMoodEntry[]): Patterns['dayPeriods'] {
  const days = Object.entries(groupBy(moodEntries, (entry) => entry.localDate))
    .map(([localDate, entries]) => ({ localDate, entries }))
    .sort(compareLocalDates);

  return DAY_PERIODS.map((dayPeriod) => {
    const observations: Observation[] = [];
    for (const { entries } of days) {
      const [group, rest] = partition(
        entries,
        (entry) => getDayPeriod(entry.localHour) === dayPeriod,
      );
      for (const side of [group, rest]) {
        if (side.length === 0) continue;
        observations.push({ score: meanBy(side, ({ score }) => score), isInGroup: side === group });
      }
    }
    return { dayPeriod, ...compareGroupWithRest(observations) };
  });
}

function compareHabit(days: readonly ScoredDay[], habit: PatternHabit): Comparison {
  const dueDates = new Set(habit.dueDates);
  const doneDates = new Set(habit.doneDates);
  return compareGroupWithRest(
    days
      .filter(({ localDate }) => dueDates.has(localDate))
      .map(({ localDate, score }) => ({ score, isInGroup: doneDates.has(localDate) })),
  );
}

/** Returns the lowest total of the upper half. Totals equal to the median join the smaller half. */
function findMedianThreshold(totals: readonly number[]): number | undefined {
  const medianTotal = median(totals);
  const higherTotals = totals.filter((total) => total > medianTotal);
  const lowerTotals = totals.filter((total) => total < medianTotal);
  return higherTotals.length < lowerTotals.length
    ? medianTotal
    : minBy(higherTotals, (total) => total);
}

function compareAtMedian(days: readonly ScoredDay[], totals: DailyValues): MedianSplitComparison {
  const measuredDays = days.flatMap(({ localDate, score }) => {
    const total = totals.get(localDate);
    return total === undefined ? [] : [{ score, total }];
  });
  const threshold = findMedianThreshold(measuredDays.map(({ total }) => total));
  const observations = measuredDays.map(({ score, total }) => ({
    score,
    isInGroup: threshold !== undefined && total >= threshold,
  }));
  return { threshold, ...compareGroupWithRest(observations) };
}

/** Runs every comparison. A finding is an association and says nothing about its cause. */
export function calculatePatterns(input: PatternInput): Patterns {
  const days = [...input.dailyScores]
    .map(([localDate, score]) => ({ localDate, score }))
    .sort(compareLocalDates);
  return {
    weekdays: compareWeekdays(days),
    dayPeriods: compareDayPeriods(input.moodEntries),
    habits: input.habits.map((habit) => ({ habitId: habit.id, ...compareHabit(days, habit) })),
    sleep: compareAtMedian(days, input.sleepMinutes),
    steps: compareAtMedian(days, input.steps),
  };
}
