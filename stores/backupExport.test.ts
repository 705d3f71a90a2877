import { createFakePhotoStore } from '~/dev/fakes/fakePhotoStore';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { exportText, restoreText } from '~/tests/support/backups';
import { createGoal } from '~/tests/support/planningFactories';

import { appLockStore } from './appLock';
import { goalStore } from './goals';
import { openStores } from './hydration';

const photoStore = createFakePhotoStore();
const openStorage = (values = {}) => openStores(createFakeStorage(new Map(Object.entries(values))));

it('includes records that were not loaded yet', async () => {
  await openStorage({ 'cirro/goals/goal-1': JSON.stringify([createGoal()]) });

  expect(JSON.parse(await exportText(photoStore))).toMatchObject({
    formatVersion: 1,
    isComplete: true,
    collections: { goals: [createGoal()] },
  });
});

it('holds no token', async () => {
  await openStorage({ 'firebase:authUser:key:[DEFAULT]': '{"refreshToken":"value"}' });

  expect(await exportText(photoStore)).not.toMatch(/token/i);
});

it('omits device-only collections', async () => {
  await openStorage();
  await appLockStore.updateValue({ isEnabled: true });

  expect(await exportText(photoStore)).not.toContain('appLock');
});

it('writes a restorable file marked incomplete if a value is unreadable', async () => {
  await openStorage({ 'cirro/moodEntries/2026-05': '{' });

  expect((await restoreText(await exportText(photoStore), photoStore)).isComplete).toBe(false);
});

it('writes a restorable file marked incomplete if a photo is missing', async () => {
  await openStorage();
  await goalStore.save(createGoal({ attachments: ['missing.jpg'] }));

  expect((await restoreText(await exportText(photoStore), photoStore)).isComplete).toBe(false);
});
