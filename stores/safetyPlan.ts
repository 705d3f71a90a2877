import { safetyPlanItemSchema } from '~/domain/safetyPlan';
import { compareStrings } from '~/utils/arrays';

import { Collection } from './persistence/Collection';

/** Each line of the plan is a record, so a restore adds to the plan and never replaces it. */
export const safetyPlanItemStore = new Collection({
  name: 'safetyPlanItems',
  schema: safetyPlanItemSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
  compareRecords: (first, second) => compareStrings(first.createdAt, second.createdAt),
  // The plan must open from Crisis without a wait.
  startupPartitionCount: Infinity,
});
