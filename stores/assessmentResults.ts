import { assessmentResultSchema, compareAssessmentResults } from '~/domain/assessments';
import { getMonthKey } from '~/utils/dates';

import { Collection } from './persistence/Collection';

/** `getRecords` returns the results in ascending order of local date and time. */
export const assessmentResultStore = new Collection({
  name: 'assessmentResults',
  schema: assessmentResultSchema,
  portability: 'restorable',
  getPartitionKey: (result) => getMonthKey(result.localDate),
  compareRecords: compareAssessmentResults,
});
