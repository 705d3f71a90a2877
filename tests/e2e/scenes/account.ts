import { adminAuth } from '~/dev/backend/adminSdk';
import {
  createUniqueEmail,
  createUniquePhoneNumber,
  createUser,
} from '~/tests/server/support/users';

import {
  addVirtualAuthenticator,
  signInAs,
  signInAsNewUser,
  submitLogin,
} from '../support/account';
import { enterText, getControl, getText, pressControl } from '../support/app';
import type { Scene } from '../support/scenes';

const createSignInScene = (name, prepare): Scene => ({ name, path: '/sign-in', prepare });
const createAccountScene = (name, prepare): Scene => ({ name, path: '/settings/account', prepare });

export const scenes: Scene[] = [
  createSignInScene('account-sign-in', (page) => getControl(page, 'Sign in').waitFor()),
  createSignInScene('account-sign-in-refused', async (page) => {
    await submitLogin(page, { email: createUniqueEmail(), password: 'wrong-password' });
    await getText(page, /don’t match an account/).waitFor();
  }),
  createSignInScene('account-sign-in-pending', async (page) => {
    await page.route(/signInWithPassword/, () => {});
    await submitLogin(page, { email: 'name@example.com', password: 'any-password' });
    await getControl(page, 'Cancel').waitFor();
  }),
  {
    ...createSignInScene('account-sign-in-unreachable', (page) =>
      getControl(page, 'Try again').waitFor(),
    ),
    setUp: (page) => page.route(/getConfiguration/, (route) => route.abort()),
  },
  createSignInScene('account-sign-up-invalid', async (page) => {
    await pressControl(page, /Create an account/);
    await submitLogin(page, { email: 'name@example', password: 'short' }, 'Create account');
  }),
  createSignInScene('account-password-reset', (page) => pressControl(page, /^Forgot it/)),
  createSignInScene('account-code', async (page) => {
    await pressControl(page, /Text code/);
    await enterText(page, 'Phone number', createUniquePhoneNumber());
    await pressControl(page, 'Send code');
    await enterText(page, '6-digit code', '482');
  }),
  createAccountScene('account-signed-out', undefined),
  createAccountScene('account-unverified', async (page) => {
    await signInAsNewUser(page);
    await getText(page, 'Add a passkey').waitFor();
  }),
  createAccountScene('account-passkeys', async (page) => {
    const user = await createUser();
    await adminAuth.updateUser(user.uid, { emailVerified: true });
    await addVirtualAuthenticator(page);
    await signInAs(page, user);
    await pressControl(page, /^Add a passkey/);
    await getControl(page, /^Remove passkey/).waitFor();
    await getText(page, 'Passkey added.').waitFor({ state: 'hidden' });
  }),
  createAccountScene('account-deletion', async (page) => {
    await signInAsNewUser(page);
    await pressControl(page, 'Delete account');
  }),
];
