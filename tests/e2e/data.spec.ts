import { enterText, expect, getControl, getText, openApp, pressControl, test } from './support/app';
import { chooseFile, downloadText } from './support/files';

async function deleteAllData(page) {
  await pressControl(page, 'Delete all data');
  await enterText(page, 'Type DELETE to confirm', 'DELETE');
  await pressControl(page, 'Delete everything');
  await expect(getControl(page, 'Continue without account')).toBeDisabled();
}

async function completeOnboarding(page) {
  await pressControl(page, /I understand/, 'checkbox');
  await pressControl(page, 'Continue without account');
}

/** Starts and ends on the You tab. */
async function downloadExport(page) {
  await pressControl(page, /^Export or restore/);
  const text = await downloadText(page, 'Create an export');
  await pressControl(page, 'Back');
  return text;
}

test('acceptance check 11: deleting all data returns to onboarding with no records', async ({
  page,
}) => {
  await openApp(page, '/you', 'months');

  await deleteAllData(page);

  await page.reload();
  await completeOnboarding(page);
  await expect(getControl(page, 'Add your first check-in')).toBeVisible();
  await pressControl(page, 'You', 'tab');
  const { collections } = JSON.parse(await downloadExport(page));
  expect(Object.keys(collections).filter((name) => collections[name].length > 0)).toEqual([
    'profile',
  ]);
});

test('a downloaded export restores the records after deleting all data', async ({ page }) => {
  await openApp(page, '/you', 'months');
  const text = await downloadExport(page);
  await deleteAllData(page);
  await completeOnboarding(page);

  await pressControl(page, /^Bring your history/);
  await pressControl(page, /^Restore a Cirro export/);
  await chooseFile(page, 'cirro-export.json', text);
  await pressControl(page, 'Restore');
  await expect(getText(page, 'Welcome back')).toBeVisible();
  await pressControl(page, 'Done');

  await pressControl(page, 'You', 'tab');
  const { moodEntries, journalEntries, goals } = JSON.parse(text).collections;
  const { collections } = JSON.parse(await downloadExport(page));
  expect(collections).toMatchObject({ moodEntries, journalEntries, goals });
});
