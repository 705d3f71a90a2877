import { createUser } from '~/tests/server/support/users';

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
