import { chunk } from 'es-toolkit/array/chunk';
import { noop } from 'es-toolkit/function/noop';
import type { z } from 'zod';

import type { StoredRecord } from '~/domain/records';

import type { Database } from './database';
import { PartitionCache } from './PartitionCache';

const READ_BATCH_SIZE = 8;
/** Appended to the key of an invalid value to name the key that takes its new records. */
const FALLBACK_KEY_SUFFIX = '+';
const NO_IDS: ReadonlySet<string> = new Set();

export interface TableDefinition<Item extends StoredRecord> {
  /** Part of the storage keys and the export file. Changing it needs a migration. */
  name: string;
  schema: z.ZodType<Item>;
  /** Records with equal keys share one stored value, which must stay under 1 MB. */
  getPartitionKey(record: Item): string;
  /** Order of the records inside a partition. The default is insertion order. */
  compareRecords?(first: Item, second: Item): number;
}

/** Reads and writes the partitions of one collection. The caller serialises the writes. */
export class PartitionedTable<Item extends StoredRecord> {
  readonly cache = new PartitionCache<Item>();
  private readonly reads = new Map<string, Promise<void>>();
  /** Partitions whose last read rejected. The next access repeats the read. */
  private readonly failedKeys = new Set<string>();
  /** Partitions whose value is not valid JSON or does not match the schema. */
  private readonly invalidKeys = new Set<string>();

  constructor(
    private readonly database: Database,
    private readonly definition: TableDefinition<Item>,
  ) {}

  get unreadableCount(): number {
    return this.failedKeys.size + this.invalidKeys.size;
  }

  /** Loads the last `partitionCount` partitions in key order. Never rejects. */
  async loadLatestPartitions(partitionCount: number): Promise<void> {
    const keys = this.database.listPartitionKeys(this.definition.name).slice(-partitionCount);
    for (const batch of chunk(keys, READ_BATCH_SIZE)) {
      await Promise.all(batch.map((key) => this.loadPartition(key).catch(noop)));
    }
  }

  /** Loads the partition of `record` and returns the key that `record` can be written to. */
  async loadDestination(record: Item): Promise<string> {
    let key = this.definition.getPartitionKey(record);
    await this.loadPartition(key);
    while (this.invalidKeys.has(key)) {
      key += FALLBACK_KEY_SUFFIX;
      await this.loadPartition(key);
    }
    return key;
  }

  /** Inserts or replaces `records` by id, with one write for each affected partition. */
  async putRecords(records: readonly Item[]): Promise<void> {
    const updates = new Map<string, Map<string, Item>>();
    for (const record of records) {
      const key = await this.loadDestination(record);
      const recordsById =
        updates.get(key) ??
        new Map(this.cache.getPartition(key, NO_IDS).map((stored) => [stored.id, stored]));
      // Parsing before the write guarantees that the value can be read back.
      updates.set(key, recordsById.set(record.id, this.definition.schema.parse(record)));
    }

    for (const [key, recordsById] of updates) {
      const partition = [...recordsById.values()];
      if (this.definition.compareRecords) partition.sort(this.definition.compareRecords);
      await this.writePartition(key, partition);
    }
    // The records are saved at this point. If the source of a move cannot be rewritten, loading
    // ignores its older copy, and the next write retries.
    await this.rewriteStalePartitions().catch(noop);
  }

  async deleteRecords(ids: readonly string[]): Promise<void> {
    // An outdated copy would be loaded again once the current record is gone.
    await this.rewriteStalePartitions();
    const deletedIds = new Set(ids);
    for (const key of new Set(ids.flatMap((id) => this.cache.findPartitionKey(id) ?? []))) {
      await this.writePartition(key, this.cache.getPartition(key, deletedIds));
    }
  }

  private loadPartition(key: string): Promise<void> {
    const read =
      this.reads.get(key) ??
      this.readPartition(key).catch((error: unknown) => {
        this.reads.delete(key);
        this.failedKeys.add(key);
        throw error;
      });
    this.reads.set(key, read);
    return read;
  }

  private async readPartition(key: string): Promise<void> {
    const value = await this.database.readValue(this.definition.name, key);
    this.failedKeys.delete(key);
    if (value === null) return;
    try {
      const records: unknown[] = JSON.parse(value);
      this.cache.setPartition(
        key,
        records.map((record) => this.definition.schema.parse(record)),
      );
    } catch {
      this.invalidKeys.add(key);
    }
  }

  private async writePartition(key: string, records: Item[]): Promise<void> {
    const value = records.length === 0 ? null : JSON.stringify(records);
    await this.database.writeValue(this.definition.name, key, value);
    this.cache.setPartition(key, records);
  }

  private async rewriteStalePartitions(): Promise<void> {
    for (const key of [...this.cache.staleKeys]) {
      await this.writePartition(key, this.cache.getPartition(key, NO_IDS));
    }
  }
}
