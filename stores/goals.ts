import { goalSchema } from '~/domain/goals';

import { Collection } from './persistence/Collection';

export const goalStore = new Collection({
  name: 'goals',
  schema: goalSchema,
  portability: 'restorable',
  getPartitionKey: (goal) => goal.id,
});

/** Returns those of `photoNames` that no loaded goal has as an attachment. */
export function listUnattachedPhotos(photoNames: readonly string[]): string[] {
  const attachedNames = new Set(goalStore.getRecords().flatMap((goal) => goal.attachments));
  return photoNames.filter((name) => !attachedNames.has(name));
}
