import { createFakeStorage } from '~/dev/fakes/fakeStorage';

import { openDatabase, UnsupportedFormatError } from './database';

it('writes the format version to empty storage', async () => {
  const storage = createFakeStorage();

  await openDatabase(storage);

  expect([...storage.values]).toEqual([['cirro/formatVersion', '1']]);
});

it('refuses a newer format version and leaves it unchanged', async () => {
  const storage = createFakeStorage(new Map([['cirro/formatVersion', '2']]));

  await expect(openDatabase(storage)).rejects.toBeInstanceOf(UnsupportedFormatError);

  expect([...storage.values]).toEqual([['cirro/formatVersion', '2']]);
});

it('measures the 1 MB limit in bytes', async () => {
  const database = await openDatabase(createFakeStorage());

  await expect(database.writeValue('notes', 'a', 'é'.repeat(500_001))).rejects.toThrow(
    'cirro/notes/a must be at most 1000000 bytes, received 1000002',
  );
});

it('lists the partition keys of one collection in ascending order', async () => {
  const keys = ['cirro/notes/b', 'cirro/notesArchive/c', 'cirro/goals/d', 'cirro/notes/a'];
  const database = await openDatabase(createFakeStorage(new Map(keys.map((key) => [key, '[]']))));

  expect(database.listPartitionKeys('notes')).toEqual(['a', 'b']);
});
