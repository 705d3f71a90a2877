import { enterText, expect, getControl, getText, openApp, pressControl, test } from './support/app';

/** A browser has no system text size, so this doubles the size of the rendered text. */
function doubleTextSize() {
  const sizes = [...document.querySelectorAll('[dir="auto"]')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of sizes) {
    element.style.fontSize = `calc(2 * ${fontSize})`;
    element.style.lineHeight = `calc(2 * ${lineHeight})`;
  }
}

for (const path of ['/', '/habits']) {
  test(`an 80-character habit title at 200% text size wraps on ${path}`, async ({ page }) => {
    const title =
      'Walk to the far end of the canal and back again before looking at any messages!!';
    await page.setViewportSize({ width: 320, height: 568 });
    await openApp(page, '/habits/edit');
    await enterText(page, 'Title', title);
    await pressControl(page, 'Save habit');
    await getText(page, title).waitFor();
    await page.goto(path);
    await getText(page, title).waitFor();

    await page.evaluate(doubleTextSize);
    await getControl(page, title, 'checkbox').tap();

    const titleBox = await getText(page, title).boundingBox();
    expect(titleBox.x + titleBox.width).toBeLessThanOrEqual(320);
    await expect(getControl(page, title, 'checkbox')).toBeChecked();
    await expect(getControl(page, 'Get help now')).toBeInViewport({ ratio: 1 });
  });
}

test('a 20-line note and Save stay visible in the space above the keyboard', async ({ page }) => {
  // A browser has no on-screen keyboard: the viewport is 320 × 568 less a 253 pt keyboard.
  await page.setViewportSize({ width: 320, height: 315 });
  await openApp(page, '/mood/check-in');

  await enterText(page, 'Note', 'A line\n'.repeat(20));
  await page.keyboard.type('End');
  await expect(page.getByLabel('Note')).toBeInViewport({ ratio: 0.85 });

  await getControl(page, 'Save check-in').tap();
  await expect(getText(page, 'Thanks for checking in')).toBeVisible();
});
