import { groupBy } from 'es-toolkit/array/groupBy';
import { meanBy } from 'es-toolkit/math/meanBy';

import { countByFrequency } from '~/utils/arrays';
import type { LocalDate } from '~/utils/dates';

import { roundMoodScore, type MoodEntry, type MoodScore } from './mood';

interface FeelingCount {
  feeling: string;
  count: number;
}

/** Returns the rounded mean score, or undefined if there is no entry. */
export function calculateOverallScore(entries: readonly MoodEntry[]): MoodScore | undefined {
  return entries.length === 0 ? undefined : roundMoodScore(meanBy(entries, ({ score }) => score));
}

/** Returns the mean score of each date that has an entry. Other dates have no key. */
export function calculateDailyMeans(entries: readonly MoodEntry[]): Map<LocalDate, number> {
  const entriesByDate = groupBy(entries, (entry) => entry.localDate);
  return new Map(
    Object.entries(entriesByDate).map(([localDate, dateEntries]) => [
      localDate,
      meanBy(dateEntries, (entry) => entry.score),
    ]),
  );
}

/** Returns every feeling in `entries`, the most frequent first. */
export function countFeelings(entries: readonly MoodEntry[]): FeelingCount[] {
  const counts = countByFrequency(entries.flatMap(({ feelings }) => feelings));
  return counts.map(([feeling, count]) => ({ feeling, count }));
}
