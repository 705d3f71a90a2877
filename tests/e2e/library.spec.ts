import { getDurationSeconds } from '~/domain/library';
import originalVideos from '~/assets/data/library/originals.json';

import { expect, getText, openApp, test } from './support/app';

for (const video of originalVideos) {
  test(`plays ${video.id} with the duration of its captions`, async ({ page }) => {
    await openApp(page, `/library/${video.id}`);
    const player = page.locator('video');

    await player.press('Space');

    await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    await expect(player).toHaveJSProperty('duration', getDurationSeconds(video));
  });
}

test('keeps the focus in the search field while the results change', async ({ page }) => {
  await openApp(page, '/library');

  await page.getByRole('searchbox').pressSequentially('andres');

  await expect(getText(page, 'Andrés Iniesta')).toBeVisible();
  await expect(page.getByRole('searchbox')).toBeFocused();
});
