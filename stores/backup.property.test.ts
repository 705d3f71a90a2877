import fc from 'fast-check';

import { createFakePhotoStore } from '~/dev/fakes/fakePhotoStore';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { addSampleData } from '~/dev/sampleData/addSampleData';
import { convertTextToHtml } from '~/domain/journalHtml';
import { exportText, restoreText } from '~/tests/support/backups';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createGoal } from '~/tests/support/planningFactories';
import { createJournalEntry } from '~/tests/support/reflectionFactories';

import { goalStore } from './goals';
import { habitStore } from './habits';
import { clearStores, loadAllStores, openStores } from './hydration';
import { journalEntryStore } from './journalEntries';
import { moodEntryStore } from './moodEntries';
import { restorableCollections } from './registry';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom('"', '\\', '\n', '<p>', '&amp;', '\ufeff', '\ud83d', '"jpegBase64":"'),
  ),
});

const historyArbitrary = fc.record({
  dayCount: fc.integer({ min: 1, max: 90 }),
  texts: fc.array(textArbitrary),
  photos: fc.array(fc.base64String({ minLength: 4 })),
});

async function addHistory({ dayCount, texts, photos }, photoStore) {
  await addSampleData({ dayCount, isDense: false }, new Date('2026-06-04T21:00:00'));
  await habitStore.save(...habitStore.getRecords().map((habit) => ({ ...habit, shared: false })));
  for (const [index, text] of texts.entries()) {
    const id = `generated-${index}`;
    await moodEntryStore.save(createMoodEntry({ id, note: text, feelings: [text] }));
    await journalEntryStore.save(createJournalEntry({ id, bodyHtml: convertTextToHtml(text) }));
  }
  for (const [index, base64] of photos.entries()) {
    await photoStore.writeBase64(`${index}.jpg`, base64);
    await goalStore.save(createGoal({ id: `goal-${index}`, attachments: [`${index}.jpg`] }));
  }
}

async function readRestorableData(storage, photoStorage) {
  await openStores(storage);
  await loadAllStores();
  const recordLists = restorableCollections.map((collection) => collection.getRecords());
  return { recordLists, photos: new Map(photoStorage.values) };
}

it('gives equal records and photos after export, delete and restore', async () => {
  const property = fc.asyncProperty(historyArbitrary, async (history) => {
    const storage = createFakeStorage();
    const photoStorage = createFakeStorage();
    const photoStore = createFakePhotoStore(photoStorage);
    await openStores(storage);
    await addHistory(history, photoStore);
    const expectedData = await readRestorableData(storage, photoStorage);

    const text = await exportText(photoStore);
    await Promise.all([clearStores(storage), photoStore.deleteAll()]);
    await restoreText(text, photoStore);

    expect(await readRestorableData(storage, photoStorage)).toEqual(expectedData);
  });

  await fc.assert(property, { seed: 2026, numRuns: 25 });
});
