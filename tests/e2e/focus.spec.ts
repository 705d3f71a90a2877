import { expect, getText, openApp, pressControl, test } from './support/app';
import { readStoredRecords } from './support/reflection';

test('acceptance check 12: a 25-minute focus timer keeps the screen on and logs a completed session', async ({
  page,
}) => {
  const isWakeLockHeld = () => page.evaluate(() => window.cirroServices.screenWakeLock.isHeld());
  await page.clock.install();
  await openApp(page, '/tools');
  await pressControl(page, /^Focus/);

  await pressControl(page, '25 min', 'radio');
  await pressControl(page, 'Start');
  await getText(page, 'Pause').waitFor();
  await page.clock.fastForward('23:00');
  await expect.poll(isWakeLockHeld).toBe(true);

  await page.clock.fastForward('02:00');
  await expect(getText(page, 'Session complete')).toBeVisible();
  await expect.poll(isWakeLockHeld).toBe(false);
  await expect
    .poll(() => readStoredRecords(page, 'focusSessions'))
    .toMatchObject([{ minutes: 25, completed: true }]);
});
