import AxeBuilder from '@axe-core/playwright';

import { expect, getControl, test } from './support/app';
import { listScenes, openScene, waitForAnimations } from './support/scenes';

const SMALL_VIEWPORT = { width: 320, height: 568 };
/** Chromium logs this for the failed requests that offline and error scenes cause. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

async function listSeriousViolations(axe) {
  const { violations } = await axe.setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Returns the texts that pass the right edge of the screen, outside horizontal scroll views. */
function listOverflowingTexts() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
    return isScroller || isInHorizontalScroller(element.parentElement);
  }

  return [...document.querySelectorAll('[dir="auto"]')]
    .filter((element) => element.getBoundingClientRect().right > window.innerWidth + 1)
    .filter((element) => !isInHorizontalScroller(element.parentElement))
    .map((element) => element.textContent);
}

for (const scene of listScenes()) {
  test(`${scene.name} is accessible`, async ({ page, browser }) => {
    const consoleErrors = [];
    page.on('console', (message) => {
      if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text())) {
        consoleErrors.push(message.text());
      }
    });
    await openScene(page, browser, scene);
    await waitForAnimations(page);
    expect.soft(await listSeriousViolations(new AxeBuilder({ page }))).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.setViewportSize(SMALL_VIEWPORT);
    await waitForAnimations(page);
    const contrastCheck = new AxeBuilder({ page }).withRules('color-contrast');
    expect.soft(await listSeriousViolations(contrastCheck)).toEqual([]);
    expect.soft(await page.evaluate(listOverflowingTexts)).toEqual([]);

    // On Crisis itself, "Get help now" is the heading.
    const help = getControl(page, 'Get help now').or(getControl(page, 'Get help now', 'heading'));
    await expect.soft(help.last()).toBeInViewport({ ratio: 1 });
    expect(consoleErrors).toEqual([]);
  });
}
