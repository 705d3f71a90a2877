import { test } from './support/app';
import { listScenes, openScene, waitForAnimations } from './support/scenes';

const OUTPUT_DIRECTORY = 'screenshots';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
/** Shows the content that the other viewports scroll to. */
const TALL_VIEWPORT = { width: 390, height: 1700 };

async function captureScreenshot(page, sceneName, viewport, colorScheme) {
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme });
  await waitForAnimations(page);
  const directory = `${OUTPUT_DIRECTORY}/${viewport.width}x${viewport.height}-${colorScheme}`;
  await page.screenshot({ path: `${directory}/${sceneName}.png` });
}

for (const scene of listScenes()) {
  test(scene.name, async ({ page, browser }) => {
    await openScene(page, browser, scene);
    for (const viewport of VIEWPORTS) {
      await captureScreenshot(page, scene.name, viewport, 'light');
      await captureScreenshot(page, scene.name, viewport, 'dark');
    }
    await captureScreenshot(page, scene.name, TALL_VIEWPORT, 'light');
  });
}
