import { chunk } from 'es-toolkit/array/chunk';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { StoredRecord } from '~/domain/records';
import { createTaskQueue } from '~/utils/taskQueue';

import type { Collection } from './persistence/Collection';

const MERGE_BATCH_SIZE = 500;

/** Receives a fraction from 0 to 1. */
export type ProgressListener = (progress: number) => void;

export interface CollectionRecords {
  collection: Collection<StoredRecord>;
  records: readonly StoredRecord[];
}

/** Serialises export, restore, import and delete-all, so that no batch follows a deletion. */
export const enqueueBulkOperation = createTaskQueue();

function countRecords(groups: readonly CollectionRecords[]): number {
  return sumBy(groups, ({ records }) => records.length);
}

/** Merges `groups` in order. After a rejection, a second call writes only what is missing. */
export async function mergeInBatches(
  groups: readonly CollectionRecords[],
  onProgress?: ProgressListener,
): Promise<void> {
  const totalCount = countRecords(groups);
  let mergedCount = 0;
  for (const { collection, records } of groups) {
    for (const batch of chunk(records, MERGE_BATCH_SIZE)) {
      await collection.merge(batch);
      mergedCount += batch.length;
      onProgress?.(mergedCount / totalCount);
    }
  }
}
