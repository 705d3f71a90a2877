import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { addSampleData, SAMPLE_SIZES } from '~/dev/sampleData/addSampleData';

import { habitLogStore } from './habits';
import { openStores } from './hydration';
import { moodEntryStore } from './moodEntries';

const storage = createFakeStorage();

beforeAll(async () => {
  await openStores(storage);
  await addSampleData(SAMPLE_SIZES.year, new Date('2026-07-31T23:00:00'));
});

afterEach(() => jest.restoreAllMocks());

it.each([
  ['mood entry', 64_000, moodEntryStore],
  ['habit log', 128_000, habitLogStore],
])('saves a %s in a full month with at most %d bytes', async (_, maxByteCount, collection) => {
  const setItem = jest.spyOn(storage, 'setItem');

  await collection.save(collection.getRecords().at(-1));

  expect(setItem).toHaveBeenCalledTimes(1);
  expect(Buffer.byteLength(setItem.mock.lastCall[1])).toBeLessThanOrEqual(maxByteCount);
});
