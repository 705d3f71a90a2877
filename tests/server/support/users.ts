import { randomInt, randomUUID } from 'node:crypto';

import { adminFirestore } from '~/dev/backend/adminSdk';
import {
  requestSession,
  signUpWithPassword,
  type Login,
  type Session,
} from '~/dev/backend/emulatorClient';
import { FAKE_AI_PROVIDER_NAME } from '~/dev/backend/fakes/aiServer';

type TestUser = Session & Login;

export function createUniqueEmail() {
  return `user-${randomUUID()}@example.com`;
}

/** Uses the unassigned country code 999. */
export function createUniquePhoneNumber() {
  return `+999${randomInt(1e10, 1e11)}`;
}

/** Creates a signed-in password account whose address is unverified. */
export async function createUser(displayName?: string): Promise<TestUser> {
  const login = { email: createUniqueEmail(), password: randomUUID() };
  const session = await signUpWithPassword(login);
  if (displayName) await adminFirestore.doc(`users/${session.uid}`).set({ displayName });
  return { ...login, ...session };
}

export function createAiConsent(overrides = {}) {
  return {
    granted: true,
    providerName: FAKE_AI_PROVIDER_NAME,
    updatedAt: new Date().toISOString(),
    ...overrides,
  };
}

export async function storeAiConsent(uid: string, overrides = {}) {
  await adminFirestore
    .doc(`users/${uid}`)
    .set({ aiConsent: createAiConsent(overrides) }, { merge: true });
}

export async function createConsentingUser() {
  const user = await createUser();
  await storeAiConsent(user.uid);
  return user;
}

export function exchangeCustomToken({ customToken }: { customToken: string }) {
  return requestSession('signInWithCustomToken', { token: customToken });
}

/** The Auth emulator accepts JSON claims as an ID token. With `linkTo`, links instead. */
export function signInWithProvider(
  providerId: 'google.com' | 'apple.com',
  claims: { sub: string; email?: string },
  linkTo?: Session,
) {
  return requestSession('signInWithIdp', {
    requestUri: 'http://localhost',
    postBody: new URLSearchParams({ providerId, id_token: JSON.stringify(claims) }).toString(),
    idToken: linkTo?.idToken,
  });
}
