import { createFakePhotoStore } from '~/dev/fakes/fakePhotoStore';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { exportText, restoreText } from '~/tests/support/backups';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createGoal, createHabit } from '~/tests/support/planningFactories';

import { aiConsentStore } from './aiConsent';
import { exportStatusStore } from './exportStatus';
import { goalStore } from './goals';
import { habitStore } from './habits';
import { openStores } from './hydration';
import { moodEntryStore } from './moodEntries';
import { profileStore } from './profile';

const LATER_INSTANT = '2026-06-03T12:00:00.000Z';
const OLDER_ENTRY = createMoodEntry({ score: 1 });
const NEWER_ENTRY = createMoodEntry({ score: 5, updatedAt: LATER_INSTANT });

let photoStore;

beforeEach(() => {
  photoStore = createFakePhotoStore();
  return openStores(createFakeStorage());
});

async function restoreRecords(collections, photos = []) {
  const backup = { ...JSON.parse(await exportText(photoStore)), collections, photos };
  return restoreText(JSON.stringify(backup), photoStore);
}

it.each([
  ['the file', [OLDER_ENTRY], [NEWER_ENTRY]],
  ['the phone', [NEWER_ENTRY], [OLDER_ENTRY]],
  ['the first of two copies in the file', [], [NEWER_ENTRY, OLDER_ENTRY]],
  ['the second of two copies in the file', [], [OLDER_ENTRY, NEWER_ENTRY]],
])('keeps the newer version from %s', async (_, storedEntries, moodEntries) => {
  await moodEntryStore.merge(storedEntries);

  await restoreRecords({ moodEntries });

  expect(moodEntryStore.getRecords()).toEqual([NEWER_ENTRY]);
});

it('keeps a record that the file lacks', async () => {
  await moodEntryStore.merge([OLDER_ENTRY]);

  await restoreRecords({ moodEntries: [] });

  expect(moodEntryStore.getRecords()).toEqual([OLDER_ENTRY]);
});

it('counts invalid records and restores the others', async () => {
  const plan = await restoreRecords({ moodEntries: [null, OLDER_ENTRY], unknown: [{}] });

  expect(plan.invalidCount).toBe(2);
  expect(moodEntryStore.getRecords()).toEqual([OLDER_ENTRY]);
});

it('counts the file as the last export of a new phone', async () => {
  const { exportedAt } = await restoreRecords({ moodEntries: [OLDER_ENTRY] });

  expect(exportStatusStore.getValue().lastExport).toEqual({ exportedAt, isComplete: true });
});

it('does not count the file as an export of older records on the phone', async () => {
  await moodEntryStore.merge([createMoodEntry({ localDate: '2020-01-01' })]);

  await restoreRecords({ moodEntries: [OLDER_ENTRY] });

  expect(exportStatusStore.getValue().lastExport).toBeUndefined();
});

it('does not grant AI consent', async () => {
  const consent = { ...aiConsentStore.getValue(), granted: true, updatedAt: LATER_INSTANT };

  await restoreRecords({ aiConsent: [consent] });

  expect(aiConsentStore.getValue().granted).toBe(false);
});

it('does not share a new habit', async () => {
  await restoreRecords({ habits: [createHabit({ shared: true })] });

  expect(habitStore.getRecords()).toMatchObject([{ shared: false }]);
});

it.each([true, false])('keeps shared: %s of a stored habit that it updates', async (shared) => {
  await habitStore.merge([createHabit({ shared })]);

  await restoreRecords({
    habits: [createHabit({ title: 'Run', shared: !shared, updatedAt: LATER_INSTANT })],
  });

  expect(habitStore.getRecords()).toMatchObject([{ title: 'Run', shared }]);
});

describe('photos', () => {
  const goals = [createGoal({ attachments: ['photo.jpg'] })];
  const photos = [{ name: 'photo.jpg', jpegBase64: '/9j/AAAA' }];

  it('writes no goal if its photo cannot be written', async () => {
    jest.spyOn(photoStore, 'writeBase64').mockRejectedValue(new Error('Storage is full'));

    await expect(restoreRecords({ goals }, photos)).rejects.toThrow('Storage is full');

    expect(goalStore.getRecords()).toEqual([]);
  });

  it('replaces the partial file of an interrupted restore', async () => {
    await photoStore.writeBase64('photo.jpg', '/9j/');

    await restoreRecords({ goals }, photos);

    expect(await photoStore.readBase64('photo.jpg')).toBe('/9j/AAAA');
  });

  it('restores the missing photo of an unchanged goal', async () => {
    await goalStore.merge(goals);

    await restoreRecords({ goals }, photos);

    expect(await photoStore.listNames()).toEqual(['photo.jpg']);
  });
});

it.each([
  [undefined, 'DE'],
  ['GB', 'GB'],
])(
  'with the crisis region %s on the phone and DE in the file, keeps %s',
  async (region, expectedRegion) => {
    await profileStore.updateValue({ region });

    await restoreRecords({ profile: [{ ...profileStore.getValue(), region: 'DE' }] });

    expect(profileStore.getValue().region).toBe(expectedRegion);
  },
);
