import { customAffirmationSchema } from '~/domain/affirmations';
import { recordSchema } from '~/domain/records';
import { compareStrings } from '~/utils/arrays';

import { Collection } from './persistence/Collection';

/** `getRecords` returns the newest first. */
export const customAffirmationStore = new Collection({
  name: 'customAffirmations',
  schema: customAffirmationSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
  compareRecords: (first, second) => compareStrings(second.createdAt, first.createdAt),
});

/** The `id` of a record is the id of a bundled or custom affirmation. */
export const favoriteAffirmationStore = new Collection({
  name: 'favoriteAffirmations',
  schema: recordSchema,
  portability: 'restorable',
  getPartitionKey: () => 'all',
});

export function toggleFavoriteAffirmation(id: string): Promise<void> {
  return favoriteAffirmationStore.findRecord(id)
    ? favoriteAffirmationStore.remove([id])
    : favoriteAffirmationStore.save({ id });
}

export async function deleteCustomAffirmation(id: string): Promise<void> {
  await favoriteAffirmationStore.remove([id]);
  await customAffirmationStore.remove([id]);
}
