import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { createMoodEntry } from '~/tests/support/moodFactories';

import { clearStores, openStores } from './hydration';
import { moodEntryStore } from './moodEntries';

it('discards a write in progress and a queued write when the stores are cleared', async () => {
  const storage = createFakeStorage();
  await openStores(storage);
  let clearing;
  jest.spyOn(storage, 'setItem').mockImplementationOnce(async (key, value) => {
    await Promise.resolve();
    clearing = clearStores(storage);
    await new Promise((resolve) => setTimeout(resolve));
    storage.values.set(key, value);
  });

  await Promise.allSettled([
    moodEntryStore.save(createMoodEntry({ id: 'in-progress' })),
    moodEntryStore.save(createMoodEntry({ id: 'queued' })),
  ]);
  await clearing;

  expect([...storage.values.keys()]).toEqual(['cirro/formatVersion']);
  expect(moodEntryStore.getRecords()).toEqual([]);
});
