import { createStore } from 'zustand/vanilla';

import type { StoredRecord, Unsaved } from '~/domain/records';
import { createTaskQueue } from '~/utils/taskQueue';

import type { Database } from './database';
import { PartitionedTable, type TableDefinition } from './PartitionedTable';

export interface CollectionDefinition<Item extends StoredRecord> extends TableDefinition<Item> {
  /** How many partitions, the last in key order, load before the first screen. Default: 0. */
  startupPartitionCount?: number;
  /** Whether the records are written to the export file, and whether a restore reads them. */
  portability: 'restorable' | 'exportOnly' | 'deviceOnly';
}

interface CollectionState<Item> {
  /** An unchanged partition keeps its array identity, so derived values can be cached by it. */
  partitions: ReadonlyMap<string, readonly Item[]>;
  /** True once a read of every partition was attempted. */
  isLoaded: boolean;
  /** The number of partitions that could not be read. */
  unreadableCount: number;
}

/** Returns the current instant, or 1 ms after `previous` if the clock is not ahead of it. */
function createUpdatedAt(previous: StoredRecord | undefined): string {
  const minimumMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), minimumMs)).toISOString();
}

/**
 * A persisted set of records with a zustand store. Writes run one at a time. Each resolves after
 * storage accepts it and only then changes the store, so a rejected write changes nothing.
 */
export class Collection<Item extends StoredRecord> {
  readonly store = createStore<CollectionState<Item>>(() => ({
    partitions: new Map(),
    isLoaded: false,
    unreadableCount: 0,
  }));
  private table?: PartitionedTable<Item>;
  private enqueueTask = createTaskQueue();
  private cachedRecords?: readonly Item[];

  constructor(readonly definition: CollectionDefinition<Item>) {}

  /** Replaces the state with the start-up partitions of `database`. */
  async open(database: Database): Promise<void> {
    const { startupPartitionCount = 0 } = this.definition;
    const table = new PartitionedTable(database, this.definition);
    if (startupPartitionCount > 0) await table.loadLatestPartitions(startupPartitionCount);
    this.table = table;
    this.enqueueTask = createTaskQueue();
    const partitionCount = database.listPartitionKeys(this.definition.name).length;
    this.publishState(table, partitionCount <= startupPartitionCount);
  }

  /** Returns the loaded records, by ascending partition key. The array is stable until a change. */
  getRecords(): readonly Item[] {
    const { partitions } = this.store.getState();
    this.cachedRecords ??= ([] as Item[]).concat(
      ...[...partitions.keys()].sort().map((key) => partitions.get(key) ?? []),
    );
    return this.cachedRecords;
  }

  /** Looks `id` up among the loaded records, in constant time. */
  findRecord(id: string): Item | undefined {
    return this.table?.cache.findRecord(id);
  }

  /** Loads the remaining partitions, repeats failed reads, and returns every readable record. */
  async loadRecords(): Promise<readonly Item[]> {
    await this.loadTable(this.getTable());
    return this.getRecords();
  }

  /** Inserts or replaces each record by id and sets its `updatedAt`. */
  save(...records: Unsaved<Item>[]): Promise<void> {
    return this.enqueueWrite((table) => this.putWithTimestamp(table, records));
  }

  /**
   * Applies `getChanges` to the record as it is when the write runs, so concurrent updates of
   * different fields are all kept. Rejects if `id` has no record and there is no `initialRecord`.
   */
  update(
    id: string,
    getChanges: (record: Item) => Partial<Item>,
    initialRecord?: Item,
  ): Promise<void> {
    return this.enqueueWrite(async (table) => {
      if (initialRecord) await table.loadDestination(initialRecord);
      else if (!table.cache.findRecord(id)) await this.loadTable(table);

      const record = table.cache.findRecord(id) ?? initialRecord;
      if (!record) throw new Error(`${this.definition.name} has no record with id ${id}`);
      await this.putWithTimestamp(table, [{ ...record, ...getChanges(record) }]);
    });
  }

  remove(ids: readonly string[]): Promise<void> {
    return this.enqueueWrite(async (table) => {
      if (ids.some((id) => !table.cache.findRecord(id))) await this.loadTable(table);
      await table.deleteRecords(ids);
    });
  }

  /**
   * Writes each of `records` that is new or has a later `updatedAt` than the stored record, and
   * keeps its `updatedAt`. Returns the number of records written.
   */
  merge(records: readonly Item[]): Promise<number> {
    return this.enqueueWrite(async (table) => {
      await this.loadTable(table);
      const newerRecords = records.filter(
        (record) => record.updatedAt > (table.cache.findRecord(record.id)?.updatedAt ?? ''),
      );
      await table.putRecords(newerRecords);
      return newerRecords.length;
    });
  }

  waitForPendingWrites(): Promise<void> {
    return this.enqueueTask(async () => {});
  }

  private getTable(): PartitionedTable<Item> {
    if (!this.table) throw new Error(`Collection ${this.definition.name} is not open`);
    return this.table;
  }

  private async loadTable(table: PartitionedTable<Item>): Promise<void> {
    if (this.store.getState().isLoaded && table.unreadableCount === 0) return;
    await table.loadLatestPartitions(Infinity);
    this.publishState(table, true);
  }

  private async putWithTimestamp(
    table: PartitionedTable<Item>,
    records: readonly Unsaved<Item>[],
  ): Promise<void> {
    const timestampedRecords: Item[] = [];
    for (const record of records as readonly Item[]) {
      await table.loadDestination(record);
      const updatedAt = createUpdatedAt(table.cache.findRecord(record.id));
      timestampedRecords.push({ ...record, updatedAt });
    }
    await table.putRecords(timestampedRecords);
  }

  private async enqueueWrite<Result>(
    write: (table: PartitionedTable<Item>) => Promise<Result>,
  ): Promise<Result> {
    // The table is captured now, so a write queued before delete-all cannot reach the next one.
    const table = this.getTable();
    return this.enqueueTask(() => write(table).finally(() => this.publishState(table)));
  }

  private publishState(
    table: PartitionedTable<Item>,
    isLoaded = this.store.getState().isLoaded,
  ): void {
    if (table !== this.table) return;
    this.cachedRecords = undefined;
    this.store.setState({
      partitions: new Map(table.cache.partitions),
      isLoaded,
      unreadableCount: table.unreadableCount,
    });
  }
}
