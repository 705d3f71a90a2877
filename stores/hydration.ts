import type { KeyValueStorage } from '~/utils/keyValueStorage';

import { openDatabase, type Database } from './persistence/database';
import { collections } from './registry';

let currentDatabase: Database | undefined;

/** Opens every collection on `storage` and loads what the first screen needs. */
export async function openStores(storage: KeyValueStorage): Promise<void> {
  const database = await openDatabase(storage);
  currentDatabase = database;
  await Promise.all(collections.map((collection) => collection.open(database)));
}

/** Loads the remaining partitions of every collection and repeats failed reads. */
export async function loadAllStores(): Promise<void> {
  for (const collection of collections) await collection.loadRecords();
}

/** Removes every record. Writes that were started or queued earlier cannot restore any. */
export async function clearStores(storage: KeyValueStorage): Promise<void> {
  try {
    await currentDatabase?.destroy();
  } finally {
    await openStores(storage);
  }
}

export function hasUnreadableData(): boolean {
  return collections.some((collection) => collection.store.getState().unreadableCount > 0);
}

/** Calls `listener` after a change to any collection. Returns a function that unsubscribes. */
export function subscribeToStores(listener: () => void): () => void {
  const unsubscribers = collections.map((collection) => collection.store.subscribe(listener));
  return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
}
