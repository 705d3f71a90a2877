import type { StoredRecord } from '~/domain/records';

/** The loaded partitions of one collection, with an index by record id. */
export class PartitionCache<Item extends StoredRecord> {
  readonly partitions = new Map<string, readonly Item[]>();
  /** Partitions whose stored value still holds an outdated copy of a record. */
  readonly staleKeys = new Set<string>();
  private readonly index = new Map<string, { record: Item; partitionKey: string }>();

  findRecord(id: string): Item | undefined {
    return this.index.get(id)?.record;
  }

  findPartitionKey(id: string): string | undefined {
    return this.index.get(id)?.partitionKey;
  }

  /** Returns the records of a partition, without those in `excludedIds`. */
  getPartition(partitionKey: string, excludedIds: ReadonlySet<string>): Item[] {
    return (this.partitions.get(partitionKey) ?? []).filter(({ id }) => !excludedIds.has(id));
  }

  /**
   * Replaces a partition with the `records` that storage holds for it. If an id is in two
   * partitions, the newer record is kept and the other partition is marked stale.
   */
  setPartition(partitionKey: string, records: readonly Item[]): void {
    for (const { id } of this.partitions.get(partitionKey) ?? []) this.index.delete(id);
    this.partitions.set(partitionKey, records);
    this.staleKeys.delete(partitionKey);

    for (const record of records) {
      const duplicate = this.index.get(record.id);
      if (duplicate && duplicate.record.updatedAt > record.updatedAt) {
        this.dropOutdatedCopy(partitionKey, record);
        continue;
      }
      if (duplicate) this.dropOutdatedCopy(duplicate.partitionKey, duplicate.record);
      this.index.set(record.id, { record, partitionKey });
    }
  }

  private dropOutdatedCopy(partitionKey: string, outdatedRecord: Item): void {
    const records = this.partitions.get(partitionKey) ?? [];
    this.partitions.set(
      partitionKey,
      records.filter((record) => record !== outdatedRecord),
    );
    this.staleKeys.add(partitionKey);
  }
}
