import {
  enterText,
  expect,
  getControl,
  getText,
  openApp,
  pickDateTime,
  pressControl,
  test,
} from './support/app';
import { addPhotos, setNotificationPermission } from './support/planning';

test('acceptance check 7: a daily habit that is done on three days shows a streak of 3', async ({
  page,
}) => {
  await page.clock.install({ time: new Date('2026-06-01T12:00:00Z') });
  await openApp(page, '/habits');
  await pressControl(page, 'Add your first habit');
  await enterText(page, 'Title', 'Walk');
  await pressControl(page, 'Save habit');
  const checkbox = getControl(page, 'Walk', 'checkbox');

  for (const dayIndex of [0, 1, 2]) {
    if (dayIndex > 0) await page.clock.fastForward('24:00:00');
    await expect(checkbox).not.toBeChecked();
    await checkbox.click();
    await expect(checkbox).toBeChecked();
  }

  await expect(getControl(page, '3-day streak', 'img')).toHaveText('3');
});

test('a goal keeps its milestone and photo after a reload', async ({ page }) => {
  await openApp(page, '/goals/edit');
  await enterText(page, 'Title', 'Run a 5K');
  await pressControl(page, 'Add a milestone');
  await enterText(page, 'Milestone title', 'Buy shoes');
  await page.getByRole('dialog').getByText('Due date').click();
  await pickDateTime(page, '2099-06-10');
  await pressControl(page, 'Save milestone');
  await addPhotos(page, 1);
  await pressControl(page, 'Save goal');
  await getControl(page, 'Edit goal').waitFor();

  await page.reload();

  await expect(getText(page, /^Due .*2099$/)).toBeVisible();
  await expect(getControl(page, 'Photo 1 of 1').locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
});

test('a reminder that was set in London keeps its wall-clock time in Tokyo', async ({
  browser,
}) => {
  const londonPage = await browser.newPage({ timezoneId: 'Europe/London' });
  await openApp(londonPage, '/settings/reminders');
  await pressControl(londonPage, /^Daily check-in/);
  await pickDateTime(londonPage, '15:00');
  await getControl(londonPage, 'Clear Daily check-in').waitFor();
  const storageState = await londonPage.context().storageState();
  await londonPage.close();

  const tokyoPage = await browser.newPage({ timezoneId: 'Asia/Tokyo', storageState });
  await openApp(tokyoPage);
  await setNotificationPermission(tokyoPage, 'granted');

  await expect
    .poll(() =>
      tokyoPage.evaluate(() => [...window.cirroServices.pushGateway.pendingNotifications.values()]),
    )
    .toMatchObject([{ time: '15:00' }]);
  await tokyoPage.close();
});
