// Users have files and storage in format version 1, so these fixtures must never be regenerated.
// A schema may add fields; a test fails if it rejects a record, or drops or changes a field.
import { createFakePhotoStore } from '~/dev/fakes/fakePhotoStore';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import backup from '~/tests/fixtures/format1/export.json';
import storedValues from '~/tests/fixtures/format1/storage.json';
import { restoreText } from '~/tests/support/backups';

import { loadAllStores, openStores } from './hydration';
import { collections } from './registry';

const findCollection = (name) => collections.find(({ definition }) => definition.name === name);

function findRecords(collectionName, records) {
  return records.map(({ id }) => findCollection(collectionName).findRecord(id));
}

describe('storage of format version 1', () => {
  beforeAll(async () => {
    await openStores(createFakeStorage(new Map(Object.entries(storedValues))));
    await loadAllStores();
  });

  const recordKeys = Object.keys(storedValues).filter((key) => key !== 'cirro/formatVersion');

  it.each(recordKeys)('opens every field of %s', (key) => {
    const expectedRecords = JSON.parse(storedValues[key]);

    expect(findRecords(key.split('/')[1], expectedRecords)).toMatchObject(expectedRecords);
  });
});

describe('export of format version 1', () => {
  const photoStore = createFakePhotoStore();

  beforeAll(async () => {
    await openStores(createFakeStorage());
    await restoreText(JSON.stringify(backup), photoStore);
  });

  const restorableEntries = Object.entries(backup.collections).filter(
    ([name]) => findCollection(name)?.definition.portability !== 'exportOnly',
  );

  it.each(restorableEntries)('restores every field of %s', (name, expectedRecords) => {
    expect(findRecords(name, expectedRecords)).toMatchObject(expectedRecords);
  });

  it('restores the photo', async () => {
    const [{ name, jpegBase64 }] = backup.photos;

    expect(await photoStore.readBase64(name)).toBe(jpegBase64);
  });
});
