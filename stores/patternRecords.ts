import type { PatternRecords } from '~/domain/patternsInput';

import { habitLogStore, habitStore } from './habits';
import { healthSummaryStore } from './health';
import { moodEntryStore } from './moodEntries';

/** Each array keeps its identity until its collection changes. */
export function getPatternRecords(): PatternRecords {
  return {
    moodEntries: moodEntryStore.getRecords(),
    habits: habitStore.getRecords(),
    habitLogs: habitLogStore.getRecords(),
    healthSummaries: healthSummaryStore.getRecords(),
  };
}
