import fc from 'fast-check';

import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { createMoodEntry } from '~/tests/support/moodFactories';

import { moodEntryStore } from '../moodEntries';
import { Collection } from './Collection';
import { openDatabase } from './database';

const MAY_KEY = 'cirro/moodEntries/2026-05';
const JUNE_KEY = 'cirro/moodEntries/2026-06';
const mayEntry = createMoodEntry({ id: 'may', localDate: '2026-05-10' });
const juneEntry = createMoodEntry({ id: 'june', localDate: '2026-06-10' });

async function openCollection(storage) {
  const collection = new Collection(moodEntryStore.definition);
  await collection.open(await openDatabase(storage));
  return collection;
}

async function createStorage(entries = [mayEntry, juneEntry]) {
  const storage = createFakeStorage();
  await (await openCollection(storage)).merge(entries);
  return storage;
}

async function readStoredEntries(storage) {
  return (await openCollection(createFakeStorage(storage.values))).loadRecords();
}

function rejectCalls(storage, methodName, rejectedKey) {
  const method = storage[methodName];
  return jest
    .spyOn(storage, methodName)
    .mockImplementation((key, value) =>
      key === rejectedKey ? Promise.reject(new Error('I/O error')) : method(key, value),
    );
}

const listIds = (records) => records.map(({ id }) => id);

describe('loading', () => {
  it('opens with only the latest partition', async () => {
    const collection = await openCollection(await createStorage());

    expect(listIds(collection.getRecords())).toEqual(['june']);
    expect(collection.store.getState().isLoaded).toBe(false);
  });

  it('returns every partition in ascending order', async () => {
    const collection = await openCollection(await createStorage([juneEntry, mayEntry]));

    expect(listIds(await collection.loadRecords())).toEqual(['may', 'june']);
  });

  it.each(['{', 'null', '{}', '[{"id":"may"}]'])(
    'opens the other partitions when one holds %s',
    async (invalidValue) => {
      const storage = await createStorage();
      storage.values.set(MAY_KEY, invalidValue);
      const collection = await openCollection(storage);

      expect(listIds(await collection.loadRecords())).toEqual(['june']);
      expect(collection.store.getState().unreadableCount).toBe(1);
    },
  );

  it('repeats a failed read on the next load', async () => {
    const storage = await createStorage();
    const getItem = rejectCalls(storage, 'getItem', MAY_KEY);
    const collection = await openCollection(storage);
    await collection.loadRecords();
    getItem.mockRestore();

    expect(listIds(await collection.loadRecords())).toEqual(['may', 'june']);
    expect(collection.store.getState().unreadableCount).toBe(0);
  });
});

describe('save', () => {
  const newMayEntry = createMoodEntry({ id: 'new', localDate: '2026-05-20' });

  it('writes one partition', async () => {
    const storage = await createStorage();
    const collection = await openCollection(storage);
    const setItem = jest.spyOn(storage, 'setItem');

    await collection.save(newMayEntry);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual([MAY_KEY]);
  });

  it('keeps the records of a partition that was not loaded', async () => {
    const storage = await createStorage();

    await (await openCollection(storage)).save(newMayEntry);

    expect(listIds(await readStoredEntries(storage))).toEqual(['may', 'new', 'june']);
  });

  it('stores a new record beside an invalid value and leaves that value unchanged', async () => {
    const storage = await createStorage();
    storage.values.set(MAY_KEY, '{');

    await (await openCollection(storage)).save(newMayEntry);

    expect(storage.values.get(MAY_KEY)).toBe('{');
    expect(listIds(await readStoredEntries(storage))).toEqual(['new', 'june']);
  });

  it('rejects without writing when the read of the partition fails', async () => {
    const storage = await createStorage();
    rejectCalls(storage, 'getItem', MAY_KEY);

    await expect((await openCollection(storage)).save(newMayEntry)).rejects.toThrow('I/O error');

    expect(listIds(await readStoredEntries(storage))).toEqual(['may', 'june']);
  });

  it('leaves the store unchanged when the write rejects', async () => {
    const storage = await createStorage();
    const collection = await openCollection(storage);
    rejectCalls(storage, 'setItem', MAY_KEY);

    await expect(collection.save(newMayEntry)).rejects.toThrow('I/O error');

    expect(collection.findRecord('new')).toBeUndefined();
  });

  it('rejects a record that does not match the schema', async () => {
    const collection = await openCollection(await createStorage());

    await expect(collection.save({ ...newMayEntry, score: 6 })).rejects.toThrow('score');
  });

  it('keeps every record of concurrent saves to one partition', async () => {
    const storage = await createStorage([]);
    const collection = await openCollection(storage);

    await Promise.all(['a', 'b', 'c'].map((id) => collection.save(createMoodEntry({ id }))));

    expect(listIds(await readStoredEntries(storage))).toEqual(['a', 'b', 'c']);
  });

  it('increases updatedAt when the clock is behind the stored value', async () => {
    const storage = await createStorage([{ ...juneEntry, updatedAt: '2999-01-01T00:00:00.000Z' }]);
    const collection = await openCollection(storage);

    await collection.save(juneEntry);

    expect(collection.findRecord('june').updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });
});

describe('a move between partitions', () => {
  const movedEntry = { ...juneEntry, localDate: '2026-05-31' };

  async function createInterruptedMove() {
    const storage = await createStorage([juneEntry]);
    const removeItem = rejectCalls(storage, 'removeItem', JUNE_KEY);
    await (await openCollection(storage)).save(movedEntry);
    removeItem.mockRestore();
    return storage;
  }

  it('removes the record from its source', async () => {
    const storage = await createStorage([juneEntry]);

    await (await openCollection(storage)).save(movedEntry);

    expect([...storage.values.keys()]).toEqual(['cirro/formatVersion', MAY_KEY]);
  });

  it('keeps the source when the destination cannot be written', async () => {
    const storage = await createStorage([juneEntry]);
    rejectCalls(storage, 'setItem', MAY_KEY);

    await expect((await openCollection(storage)).save(movedEntry)).rejects.toThrow('I/O error');

    expect(await readStoredEntries(storage)).toMatchObject([{ localDate: '2026-06-10' }]);
  });

  it('loads only the newer copy after an interruption', async () => {
    const storage = await createInterruptedMove();

    expect(await readStoredEntries(storage)).toMatchObject([{ localDate: '2026-05-31' }]);
  });

  it('deletes both copies after an interruption', async () => {
    const storage = await createInterruptedMove();
    const collection = await openCollection(storage);
    await collection.loadRecords();

    await collection.remove(['june']);

    expect(await readStoredEntries(storage)).toEqual([]);
  });
});

describe('update', () => {
  it('keeps concurrent changes to different fields', async () => {
    const collection = await openCollection(await createStorage());

    await Promise.all([
      collection.update('may', () => ({ score: 5 })),
      collection.update('may', () => ({ note: 'Sunny' })),
    ]);

    expect(collection.findRecord('may')).toMatchObject({ score: 5, note: 'Sunny' });
  });

  it('rejects an unknown id', async () => {
    const collection = await openCollection(await createStorage());

    await expect(collection.update('unknown', () => ({}))).rejects.toThrow('id unknown');
  });
});

describe('merge', () => {
  it.each([
    { updatedAt: '2026-01-01T00:00:00.000Z', expectedScore: 3 },
    { updatedAt: mayEntry.updatedAt, expectedScore: 3 },
    { updatedAt: '2026-12-01T00:00:00.000Z', expectedScore: 5 },
  ])('keeps the newer record for $updatedAt', async ({ updatedAt, expectedScore }) => {
    const collection = await openCollection(await createStorage());

    await collection.merge([{ ...mayEntry, score: 5, updatedAt }]);

    expect(collection.findRecord('may').score).toBe(expectedScore);
  });
});

it('stores the same records as a map after any sequence of saves and removals', async () => {
  const operationArbitrary = fc.record({
    id: fc.constantFrom('a', 'b', 'c'),
    localDate: fc.constantFrom('2026-04-01', '2026-05-01', '2026-06-01', undefined),
  });

  const property = fc.asyncProperty(fc.array(operationArbitrary), async (operations) => {
    const storage = createFakeStorage();
    const collection = await openCollection(storage);
    const expectedDates = {};
    for (const { id, localDate } of operations) {
      expectedDates[id] = localDate;
      if (localDate) await collection.save(createMoodEntry({ id, localDate }));
      else await collection.remove([id]);
    }

    const entries = await readStoredEntries(storage);
    const storedDates = Object.fromEntries(entries.map(({ id, localDate }) => [id, localDate]));
    expect(storedDates).toEqual(expectedDates);
  });
  await fc.assert(property, { seed: 1 });
});
