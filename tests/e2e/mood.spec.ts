import { expect, getControl, getText, openApp, pressControl, test } from './support/app';

test('acceptance check 1: a new user reaches the empty Today screen', async ({ page }) => {
  await openApp(page, '/', 'fresh');

  await pressControl(page, 'I understand', 'checkbox');
  await pressControl(page, 'Continue without account');

  await expect(getControl(page, 'Add your first check-in')).toBeVisible();
});

test('acceptance check 2: a low, anxious mood entry suggests breathing and is in the history after a restart', async ({
  page,
}) => {
  await openApp(page);

  await pressControl(page, 'Add your first check-in');
  await pressControl(page, 'Low, 2 of 5', 'radio');
  await pressControl(page, 'anxious', 'checkbox');
  await pressControl(page, 'Save check-in');
  await expect(getControl(page, /^Slow breathing/)).toBeVisible();

  await pressControl(page, 'Done');
  await pressControl(page, 'Mood', 'tab');
  await page.reload();
  await pressControl(page, 'History');
  await expect(getControl(page, /^Low .* anxious$/)).toBeVisible();
});

test('a mood entry keeps its date and time when the time zone changes', async ({ browser }) => {
  const losAngelesPage = await browser.newPage({ timezoneId: 'America/Los_Angeles' });
  await losAngelesPage.clock.setSystemTime('2026-03-10T22:30:00-07:00');
  await openApp(losAngelesPage, '/mood/check-in');
  await pressControl(losAngelesPage, 'Save check-in');
  await getText(losAngelesPage, 'Thanks for checking in').waitFor();
  const storageState = await losAngelesPage.context().storageState();
  await losAngelesPage.close();

  const tokyoPage = await browser.newPage({ timezoneId: 'Asia/Tokyo', storageState });
  await openApp(tokyoPage, '/mood/history');

  await expect(getText(tokyoPage, /^March 10/)).toBeVisible();
  await expect(getText(tokyoPage, /^10:30\sPM$/)).toBeVisible();
  await tokyoPage.close();
});
