import { randomUUID } from 'node:crypto';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '~/dev/backend/addresses';
import { adminAuth } from '~/dev/backend/adminSdk';
import { findDocumentsContaining } from '~/tests/server/support/documents';
import { readLatestCode } from '~/tests/server/support/fakes';
import {
  createUniqueEmail,
  createUniquePhoneNumber,
  createUser,
} from '~/tests/server/support/users';

import { addVirtualAuthenticator, signInAs, signInAsNewUser, submitLogin } from './support/account';
import { enterText, expect, getControl, getText, openApp, pressControl, test } from './support/app';

const AUTH_EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`;

/** Returns the link in the last e-mail that the Auth emulator would have sent to `email`. */
async function readEmailLink(email) {
  const response = await fetch(`${AUTH_EMULATOR_URL}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = await response.json();
  return oobCodes.findLast((code) => code.email === email).oobLink;
}

async function openSignIn(page) {
  await openApp(page, '/you');
  await pressControl(page, /^No account/);
}

/** Locates the account card of You, which is where each sign-in here starts and returns to. */
function getAccountCard(page, identifier) {
  return getControl(page, `Your account ${identifier}`);
}

test('offers passkeys to a new account once its address is verified', async ({ page }) => {
  const email = createUniqueEmail();
  await openSignIn(page);
  await pressControl(page, /Create an account/);
  await submitLogin(page, { email, password: randomUUID() }, 'Create account');

  await getAccountCard(page, email).click();
  await pressControl(page, 'Send me a link');
  await getControl(page, 'Send it again').waitFor();
  await fetch(await readEmailLink(email));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

  await expect(getControl(page, /^Add a passkey/)).toBeEnabled();
});

/** Leaves `page` on the account page of a new user who has a passkey. */
async function addPasskey(page) {
  const user = await createUser();
  await adminAuth.updateUser(user.uid, { emailVerified: true });
  await openApp(page, '/you');
  await addVirtualAuthenticator(page);
  await signInAs(page, user);
  await getAccountCard(page, user.email).click();
  await pressControl(page, /^Add a passkey/);
  await getControl(page, /^Remove passkey/).waitFor();
  return user;
}

test('signs in with a passkey', async ({ page }) => {
  const { email } = await addPasskey(page);

  await pressControl(page, 'Sign out');
  await pressControl(page.getByRole('dialog'), 'Sign out');
  await pressControl(page, /^No account/);
  await pressControl(page, 'Continue with Passkey');

  await expect(getAccountCard(page, email)).toBeVisible();
});

test('removes a passkey', async ({ page }) => {
  await addPasskey(page);

  await pressControl(page, /^Remove passkey/);
  await pressControl(page, 'Remove');
  await expect(getText(page, 'Passkey')).toBeHidden();
});

test('signs in with a password that was reset', async ({ page }) => {
  const { email } = await createUser();
  await openSignIn(page);
  await enterText(page, 'Email', email);
  await pressControl(page, /^Forgot it/);
  await pressControl(page, 'Send link');
  await pressControl(page, 'Back to sign in');
  await fetch(`${await readEmailLink(email)}&newPassword=new-password`);

  await submitLogin(page, { email, password: 'new-password' });

  await expect(getAccountCard(page, email)).toBeVisible();
});

for (const [method, fieldLabel, createRecipient] of [
  ['Email code', 'Email', createUniqueEmail],
  ['Text code', 'Phone number', createUniquePhoneNumber],
]) {
  test(`signs in with ${method}`, async ({ page }) => {
    const recipient = createRecipient();
    await openSignIn(page);
    await pressControl(page, `Continue with ${method}`);
    await enterText(page, fieldLabel, recipient);
    await pressControl(page, 'Send code');
    await getText(page, 'Enter your code').waitFor();

    await expect(page.getByLabel('6-digit code')).toBeFocused();
    await page.keyboard.type(await readLatestCode(recipient));

    await expect(getAccountCard(page, recipient)).toBeVisible();
  });
}

for (const provider of ['Google', 'Apple']) {
  test(`signs in with ${provider}`, async ({ page }) => {
    const accountName = randomUUID();
    await openSignIn(page);
    await page.evaluate((name) => {
      window.cirroServices.identityProviders.account.name = name;
    }, accountName);

    await pressControl(page, `Continue with ${provider}`);

    const email = `${accountName}@${provider.toLowerCase()}.example.com`;
    await expect(getAccountCard(page, email)).toBeVisible();
  });
}

test('a cancelled attempt does not sign in when its response arrives', async ({ page }) => {
  const user = await createUser();
  await openSignIn(page);
  let pendingRoute;
  await page.route(/signInWithPassword/, (route) => (pendingRoute = route));
  await submitLogin(page, user);
  await expect.poll(() => pendingRoute).toBeDefined();

  await pressControl(page, 'Cancel');
  const lookupResponse = page.waitForResponse(/accounts:lookup/);
  await pendingRoute.continue();
  await (await lookupResponse).finished();
  await pressControl(page, 'Back');

  await expect(getControl(page, /^No account/)).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(user.uid);
});

test('a signed-in user who starts without a connection stays signed in', async ({ page }) => {
  await openApp(page, '/you');
  const { email } = await signInAsNewUser(page);
  await getAccountCard(page, email).waitFor();

  await page.route(/googleapis/, (route) => route.abort());
  await page.reload();

  await expect(getAccountCard(page, email)).toBeVisible();
});

test('deleting the account removes it from the server and keeps local records', async ({
  page,
}) => {
  await openApp(page, '/you', 'months');
  const { uid, email } = await signInAsNewUser(page, 'Test user');
  await getAccountCard(page, email).click();

  await pressControl(page, 'Delete account');
  await pressControl(page, 'Delete my account');
  await getControl(page, /^No account/).waitFor();

  expect(await findDocumentsContaining(uid)).toEqual([]);
  await expect(adminAuth.getUser(uid)).rejects.toHaveProperty('code', 'auth/user-not-found');
  await pressControl(page, 'Talk', 'tab');
  await expect(getText(page, 'Before the review')).toBeVisible();
});
