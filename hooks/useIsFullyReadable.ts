import { useStore } from 'zustand';

import type { StoredRecord } from '~/domain/records';
import type { Collection } from '~/stores/persistence/Collection';

/** True when every partition of `collection` is loaded and readable. */
export function useIsFullyReadable(collection: Collection<StoredRecord>): boolean {
  return useStore(collection.store, (state) => state.isLoaded && state.unreadableCount === 0);
}
