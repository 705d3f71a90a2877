import { createUser } from '~/tests/server/support/users';

import { enterText, pressControl } from './app';

/** Signs the open app in, without the sign-in screen. The session survives a reload. */
export async function signInAs(page, { email, password }) {
  await page.evaluate(
    (login) => window.cirroServices.authClient.signIn({ type: 'password', ...login }),
    { email, password },
  );
}

/** Creates a password account with an unverified address, signs the open app in and returns it. */
export async function signInAsNewUser(page, displayName = undefined) {
  const user = await createUser(displayName);
  await signInAs(page, user);
  return user;
}

/** Gives the page a platform authenticator that approves every passkey request. */
export async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}

/** Completes the password form of the sign-in screen. */
export async function submitLogin(page, { email, password }, submitLabel = 'Sign in') {
  await enterText(page, 'Email', email);
  await enterText(page, 'Password', password);
  await pressControl(page, submitLabel);
}
