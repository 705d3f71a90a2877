import { test as baseTest, expect } from '@playwright/test';

const ONBOARDED_PROFILE = {
  id: 'profile',
  updatedAt: '2026-01-01T00:00:00.000Z',
  anonymous: true,
  appearance: 'system',
  disclaimerAcceptedAt: '2026-01-01T00:00:00.000Z',
};

export { expect };

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },
});

/**
 * Opens `path` and waits for the first screen. `data` is `fresh` (before onboarding), `empty`
 * (onboarded, with no record) or a sample name: `months`, `month`, `year` or `years`.
 */
export async function openApp(page, path = '/', data = 'empty') {
  // Under `npm run dev`, Fast Refresh would otherwise reload the page when a file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  if (data === 'empty') await page.addInitScript(seedProfileOnce, ONBOARDED_PROFILE);

  const isSample = data !== 'fresh' && data !== 'empty';
  const separator = path.includes('?') ? '&' : '?';
  await page.goto(isSample ? `${path}${separator}sample=${data}` : path);
  await getText(page, 'Get help now').first().waitFor({ timeout: 90_000 });
}

function seedProfileOnce(profile) {
  if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  localStorage.setItem('cirro/profile/all', JSON.stringify([profile]));
}

/** Locates visible text. Screens lower in the stack stay in the DOM, hidden. */
export function getText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

/** Locates a control by its accessible name: a string matches the whole name. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true });
}

export function pressControl(page, name, role = 'button') {
  return getControl(page, name, role).click();
}

export function enterText(page, label, text) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(text);
}

/** Completes an open date or time picker. `value` is `yyyy-MM-dd` or `HH:mm`. */
export async function pickDateTime(page, value) {
  await page.getByLabel(/^(date|time) picker$/).fill(value);
  await page.getByRole('dialog').last().getByRole('button', { name: 'Done' }).click();
}
