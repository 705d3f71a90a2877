import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { StoredRecord } from '~/domain/records';
import type { Collection } from '~/stores/persistence/Collection';
import type { SingletonCollection } from '~/stores/persistence/SingletonCollection';

/** Returns the records loaded so far. An empty state or a total must also check `useIsLoaded`. */
export function useRecords<Item extends StoredRecord>(
  collection: Collection<Item>,
): readonly Item[] {
  return useStore(collection.store, () => collection.getRecords());
}

/** Returns one loaded record and re-renders only when that record changes. */
export function useRecord<Item extends StoredRecord>(
  collection: Collection<Item>,
  id: string | undefined,
): Item | undefined {
  return useStore(collection.store, () => (id ? collection.findRecord(id) : undefined));
}

export function useSingleton<Item extends StoredRecord>(
  collection: SingletonCollection<Item>,
): Item {
  return useStore(collection.store, () => collection.getValue());
}

/** Starts loading all of `collection` and returns true when that is complete. */
export function useIsLoaded(collection: Collection<StoredRecord>): boolean {
  const isLoaded = useStore(collection.store, (state) => state.isLoaded);

  useEffect(() => {
    if (!isLoaded) void collection.loadRecords();
  }, [collection, isLoaded]);

  return isLoaded;
}

/** True only when every partition is loaded and readable and there is no record. */
export function useIsEmpty(collection: Collection<StoredRecord>): boolean {
  return useStore(
    collection.store,
    ({ isLoaded, unreadableCount }) =>
      isLoaded && unreadableCount === 0 && collection.getRecords().length === 0,
  );
}
