import { compareMoodEntries, moodEntrySchema } from '~/domain/mood';
import { getMonthKey } from '~/utils/dates';

import { Collection } from './persistence/Collection';

/** `getRecords` returns the entries in ascending order of local date and time. */
export const moodEntryStore = new Collection({
  name: 'moodEntries',
  schema: moodEntrySchema,
  portability: 'restorable',
  getPartitionKey: (entry) => getMonthKey(entry.localDate),
  compareRecords: compareMoodEntries,
  // Today shows the last entry.
  startupPartitionCount: 1,
});
