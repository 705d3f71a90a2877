import { screen } from 'expo-router/testing-library';

import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { createFakeFile } from '~/dev/fakes/fakeFilePicker';
import { enqueueBulkOperation } from '~/stores/bulkOperations';
import { goalStore } from '~/stores/goals';
import { moodEntryStore } from '~/stores/moodEntries';
import { recordSession } from '~/stores/session';
import { exportText } from '~/tests/support/backups';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createGoal } from '~/tests/support/planningFactories';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';

const GOAL = createGoal({ attachments: ['photo.jpg'], reminderAt: '15:00' });

async function seedPhone({ photoStore, pushGateway, authClient }) {
  pushGateway.permission = 'granted';
  authClient.setUser();
  await recordSession(FAKE_UID);
  await photoStore.writeBase64('photo.jpg', '/9j/AAAA');
  await goalStore.merge([GOAL]);
}

const openDeletion = () => renderApp({ path: '/settings/delete-data', seed: seedPhone });

async function confirmDeletion() {
  enterText('Type DELETE to confirm', 'delete ');
  await pressControl('Delete everything');
  await advanceTime(2000);
}

it('is disabled until the word is typed', async () => {
  await openDeletion();

  enterText('Type DELETE to confirm', 'DELET');

  expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
});

it('offers account deletion to a signed-in user', async () => {
  await openDeletion();

  await pressControl('Delete account');

  expect(screen).toHavePathname('/settings/account');
});

it('leaves no record, photo, cached file, reminder or session', async () => {
  const { services } = await openDeletion();
  await services.fileSharer.sharePdf('summary.pdf', '');
  expect(services.pushGateway.pendingNotifications.size).toBe(1);

  await confirmDeletion();

  expect(await services.storage.getAllKeys()).toEqual(['cirro/formatVersion']);
  expect(await services.photoStore.listNames()).toEqual([]);
  expect(services.fileSharer.cachedFileNames.size).toBe(0);
  expect(services.pushGateway.pendingNotifications.size).toBe(0);
  expect(services.authClient.store.getState().user).toBeNull();
});

it('deletes the records even if another step fails', async () => {
  const { services } = await openDeletion();
  jest.spyOn(services.pushGateway, 'cancelAll').mockRejectedValue(new Error('Unavailable'));

  await confirmDeletion();

  expect(await services.storage.getAllKeys()).toEqual(['cirro/formatVersion']);
  expect(screen.getByText(/couldn’t finish deleting/)).toBeOnTheScreen();
});

it('deletes what a running import has yet to write', async () => {
  const { services } = await openDeletion();
  void enqueueBulkOperation(async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    await moodEntryStore.merge([createMoodEntry()]);
  });

  await confirmDeletion();

  expect(await services.storage.getAllKeys()).toEqual(['cirro/formatVersion']);
});

it('restores an equal goal and photo from an export made before', async () => {
  const { services } = await openDeletion();
  services.filePicker.queuedFiles.push(createFakeFile(await exportText(services.photoStore)));
  await confirmDeletion();
  await pressControl(/I understand/, 'checkbox');
  await pressControl('Continue without account');

  await pressControl(/Bring your history/);
  await pressControl(/Restore a Cirro export/);
  await pressControl('Choose a file');
  await pressControl('Restore');

  expect(goalStore.getRecords()).toEqual([GOAL]);
  expect(await services.photoStore.readBase64('photo.jpg')).toBe('/9j/AAAA');
});
