import { readDocument } from '~/tests/server/support/documents';
import { readAiRequests, scheduleAiFault } from '~/tests/server/support/fakes';
import { storeAiConsent } from '~/tests/server/support/users';

import { signInAsNewUser } from './support/account';
import { enterText, expect, getControl, getText, openApp, pressControl, test } from './support/app';
import {
  createUniqueMessage,
  openNewThread,
  sendMessage,
  sendWithConsent,
  toggleAiSettings,
  waitForReplies,
} from './support/chat';

const MOOD_DATA = /check-ins|\d of 5/;

/** Returns the JSON of each request to the provider that contains `message`. */
async function readProviderBodies(message) {
  return (await readAiRequests(message)).map(({ body }) => JSON.stringify(body));
}

test('acceptance check 5: declining consent keeps the draft and sends nothing', async ({
  page,
}) => {
  const message = createUniqueMessage();
  const requestBodies = [];
  page.on('request', (request) => requestBodies.push(request.postData()));
  await openNewThread(page);

  await sendMessage(page, message);
  await expect(getText(page, /passes it to Stand-in AI/)).toBeVisible();
  await pressControl(page, 'Not now, keep my draft');
  await pressControl(page, 'Back');

  await expect(getControl(page, new RegExp(`Draft.*${message}`))).toBeVisible();
  expect(requestBodies.join()).not.toContain(message);
  expect(await readProviderBodies(message)).toEqual([]);
});

test('acceptance check 6: one send makes one request, without mood data', async ({ page }) => {
  const message = createUniqueMessage();
  await openNewThread(page, 'months');
  await toggleAiSettings(page, 'Habits');

  await sendWithConsent(page, message);
  await waitForReplies(page, 1);

  const bodies = await readProviderBodies(message);
  expect(bodies).toEqual([expect.stringContaining('days done')]);
  expect(bodies[0]).not.toMatch(MOOD_DATA);
});

test('acceptance check 10: offline, Send is disabled and a mood still saves', async ({ page }) => {
  await openNewThread(page, 'months');

  await page.context().setOffline(true);
  await enterText(page, 'Message', 'I don’t want to be here anymore');

  await expect(getText(page, 'No connection')).toBeVisible();
  await expect(getText(page, 'You don’t have to face this alone')).toBeVisible();
  await expect(getControl(page, 'Send')).toBeDisabled();

  await pressControl(page, 'Back');
  await pressControl(page, 'Today', 'tab');
  await pressControl(page, 'Low, 2 of 5');
  await pressControl(page, 'Save check-in');
  await expect(getText(page, 'Thanks for checking in')).toBeVisible();
});

test('a retry carries no mood data once that category is off', async ({ page }) => {
  const message = createUniqueMessage();
  await scheduleAiFault(message, 'truncate');
  await openNewThread(page, 'months');
  await toggleAiSettings(page, 'Mood');
  await sendWithConsent(page, message);
  await getText(page, 'No reply came').waitFor();

  await toggleAiSettings(page, 'Mood');
  await pressControl(page, 'Try again');
  await waitForReplies(page, 1);

  const bodies = await readProviderBodies(message);
  expect(bodies.map((body) => MOOD_DATA.test(body))).toEqual([true, false]);
});

test('consent that names another provider is asked for again', async ({ page }) => {
  const message = createUniqueMessage();
  const { uid } = await openNewThread(page);
  await sendWithConsent(page, 'Hello');
  await waitForReplies(page, 1);
  await storeAiConsent(uid, { providerName: 'Previous provider' });

  await sendWithConsent(page, message);
  await waitForReplies(page, 2);

  expect(await readProviderBodies(message)).toHaveLength(1);
});

test('a long thread keeps its last reply in view', async ({ page }) => {
  await openApp(page, '/talk', 'month');
  await signInAsNewUser(page);
  await getText(page, 'Before the review').first().click();
  const lastReply = getControl(page, 'Report this reply').last();
  await expect(lastReply).toBeInViewport();

  await sendWithConsent(page, 'Hello');
  await waitForReplies(page, 11);

  await expect(lastReply).toBeInViewport();
});

test('a revocation made offline reaches the server on reconnection', async ({ page }) => {
  const { uid } = await openNewThread(page);
  await sendWithConsent(page, 'Hello');
  await waitForReplies(page, 1);

  await page.context().setOffline(true);
  await toggleAiSettings(page, 'Let Talk use AI');
  await page.context().setOffline(false);

  await expect
    .poll(() => readDocument(`users/${uid}`))
    .toMatchObject({ aiConsent: { granted: false } });
});
