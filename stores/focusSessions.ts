import { compareFocusSessions, focusSessionSchema } from '~/domain/focusSessions';
import { getMonthKey } from '~/utils/dates';

import { Collection } from './persistence/Collection';

/** `getRecords` returns the sessions in ascending order of local date and time. */
export const focusSessionStore = new Collection({
  name: 'focusSessions',
  schema: focusSessionSchema,
  portability: 'restorable',
  getPartitionKey: (session) => getMonthKey(session.localDate),
  compareRecords: compareFocusSessions,
});
