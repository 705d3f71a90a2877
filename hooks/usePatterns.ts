import { useMemo } from 'react';

import { calculatePatterns } from '~/domain/patterns';
import { MIN_DAYS_PER_SIDE } from '~/domain/patternsComparison';
import { buildPatternInput, type PatternRange } from '~/domain/patternsInput';
import { getPatternRecords } from '~/stores/patternRecords';

import { useStoreSnapshotOnFocus } from './useStoreSnapshotOnFocus';
import { useToday } from './useToday';

export type PatternReport = NonNullable<ReturnType<typeof usePatterns>>;

/** Returns undefined until the screen has rendered and the records are loaded. */
export function usePatterns(range: PatternRange) {
  const today = useToday();
  const records = useStoreSnapshotOnFocus(getPatternRecords);

  return useMemo(() => {
    if (!records) return undefined;
    const input = buildPatternInput(records, range, today);
    return {
      patterns: calculatePatterns(input),
      habits: records.habits,
      hasHealthTotals: records.healthSummaries.length > 0,
      // The days with an entry that are still needed to fill both sides of a comparison.
      missingDayCount: Math.max(0, 2 * MIN_DAYS_PER_SIDE - input.dailyScores.size),
    };
  }, [records, range, today]);
}
