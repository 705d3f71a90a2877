import type { StoredRecord } from '~/domain/records';

import { Collection, type CollectionDefinition } from './Collection';

interface SingletonDefinition<Item extends StoredRecord> extends Pick<
  CollectionDefinition<Item>,
  'name' | 'schema' | 'portability'
> {
  defaults: NoInfer<Omit<Item, keyof StoredRecord>>;
}

/** A collection of one record, such as a group of settings. It loads before the first screen. */
export class SingletonCollection<Item extends StoredRecord> extends Collection<Item> {
  private readonly defaultRecord: Item;

  constructor({ defaults, ...definition }: SingletonDefinition<Item>) {
    super({ ...definition, getPartitionKey: () => 'all', startupPartitionCount: Infinity });
    const updatedAt = new Date(0).toISOString();
    this.defaultRecord = { ...defaults, id: definition.name, updatedAt } as Item;
  }

  getValue(): Item {
    return this.findRecord(this.defaultRecord.id) ?? this.defaultRecord;
  }

  updateValue(changes: Partial<Item> | ((record: Item) => Partial<Item>)): Promise<void> {
    const getChanges = typeof changes === 'function' ? changes : () => changes;
    return this.update(this.defaultRecord.id, getChanges, this.defaultRecord);
  }
}
