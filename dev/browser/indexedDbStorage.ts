import { del, delMany, get, keys, set, type UseStore } from 'idb-keyval';

import type { KeyValueStorage } from '~/utils/keyValueStorage';

/** Without `store`, the storage uses the default store of idb-keyval. */
export function createIndexedDbStorage(store?: UseStore): KeyValueStorage {
  return {
    getAllKeys: () => keys<string>(store),
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
