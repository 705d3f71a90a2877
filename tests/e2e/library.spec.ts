import { getDurationSeconds } from '~/domain/library';
import originalVideos from '~/assets/data/library/originals.json';

import { expect, openApp, test } from './support/app';

for (const video of originalVideos) {
  test(`plays ${video.id} with the duration of its captions`, async ({ page }) => {
    await openApp(page, `/library/${video.id}`);
    const player = page.locator('video');

    await player.press('Space');

    await expect.poll(() => player.evaluate((element) => element.currentTime)).toBeGreaterThan(0);
    await expect(player).toHaveJSProperty('duration', getDurationSeconds(video));
  });
}
