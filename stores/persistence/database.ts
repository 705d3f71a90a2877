import { findPartitionPoint } from '~/utils/arrays';
import type { KeyValueStorage } from '~/utils/keyValueStorage';

/** Version of the stored records. The export file carries the same number. */
export const FORMAT_VERSION = 1;

// Android writes a value of more than about 2 MB but cannot read it back.
const MAX_VALUE_BYTES = 1_000_000;
const KEY_PREFIX = 'cirro/';
const VERSION_KEY = `${KEY_PREFIX}formatVersion`;

export class UnsupportedFormatError extends Error {
  constructor(storedVersion: string) {
    super(`formatVersion must be ${FORMAT_VERSION}, received ${storedVersion}`);
  }
}

/** Text values under the keys `cirro/<collectionName>/<partitionKey>`. */
export interface Database {
  /** Returns the partition keys that existed when the database was opened, in ascending order. */
  listPartitionKeys(collectionName: string): string[];
  readValue(collectionName: string, partitionKey: string): Promise<string | null>;
  /** A null `value` removes the key. */
  writeValue(collectionName: string, partitionKey: string, value: string | null): Promise<void>;
  /** Rejects later writes, waits for the writes in progress, and removes every record. */
  destroy(): Promise<void>;
}

function assertValueSize(key: string, value: string): void {
  const byteCount = new TextEncoder().encode(value).length;
  if (byteCount > MAX_VALUE_BYTES) {
    throw new RangeError(`${key} must be at most ${MAX_VALUE_BYTES} bytes, received ${byteCount}`);
  }
}

function sliceByPrefix(sortedKeys: readonly string[], prefix: string): string[] {
  return sortedKeys.slice(
    findPartitionPoint(sortedKeys, (key) => key >= prefix),
    findPartitionPoint(sortedKeys, (key) => key > prefix && !key.startsWith(prefix)),
  );
}

async function listRecordKeys(storage: KeyValueStorage): Promise<string[]> {
  const keys = await storage.getAllKeys();
  return keys.filter((key) => key.startsWith(KEY_PREFIX) && key !== VERSION_KEY);
}

/** Rejects without writing if `storage` cannot be read or has another format version. */
export async function openDatabase(storage: KeyValueStorage): Promise<Database> {
  const [storedVersion, initialKeys] = await Promise.all([
    storage.getItem(VERSION_KEY),
    listRecordKeys(storage),
  ]);
  if (storedVersion === null) await storage.setItem(VERSION_KEY, String(FORMAT_VERSION));
  else if (storedVersion !== String(FORMAT_VERSION))
    throw new UnsupportedFormatError(storedVersion);

  const sortedKeys = initialKeys.sort();
  const pendingWrites = new Set<Promise<void>>();
  let isDestroyed = false;

  return {
    listPartitionKeys(collectionName) {
      const prefix = `${KEY_PREFIX}${collectionName}/`;
      return sliceByPrefix(sortedKeys, prefix).map((key) => key.slice(prefix.length));
    },

    readValue: (collectionName, partitionKey) =>
      storage.getItem(`${KEY_PREFIX}${collectionName}/${partitionKey}`),

    async writeValue(collectionName, partitionKey, value) {
      const key = `${KEY_PREFIX}${collectionName}/${partitionKey}`;
      if (isDestroyed) throw new Error(`Cannot write ${key}: the database is destroyed`);
      if (value !== null) assertValueSize(key, value);

      const write = value === null ? storage.removeItem(key) : storage.setItem(key, value);
      pendingWrites.add(write);
      await write.finally(() => pendingWrites.delete(write));
    },

    async destroy() {
      isDestroyed = true;
      await Promise.allSettled([...pendingWrites]);
      await storage.multiRemove(await listRecordKeys(storage));
    },
  };
}
