// These tests run the React Native build of the SDK, which the browser tests cannot load.
import { createFakeStorage } from '~/dev/fakes/fakeStorage';

import { createAuthClient } from './authClient';
import { loadAppSdk, loadAuthSdk } from './firebase';

const CREDENTIALS = { type: 'password', email: 'user@example.com', password: 'password' };
const SUCCESS_BODY = {
  localId: 'uid',
  idToken: 'header.e30.signature',
  refreshToken: 'refreshToken',
  expiresIn: '3600',
  users: [{ localId: 'uid', email: CREDENTIALS.email }],
};

let storage;

/** A second call in one test is a restart of the app. */
async function startClient() {
  const { getApps, deleteApp } = loadAppSdk();
  await Promise.all(getApps().map(deleteApp));
  return createAuthClient({ firebase: { apiKey: 'key' } }, () =>
    loadAuthSdk().getReactNativePersistence(storage),
  );
}

beforeEach(() => {
  jest.useFakeTimers();
  storage = createFakeStorage();
  globalThis.fetch = jest.fn(async () => ({ ok: true, json: async () => SUCCESS_BODY }));
});

it('restores the persisted session without a connection', async () => {
  await (await startClient()).signIn(CREDENTIALS);
  fetch.mockRejectedValue(new TypeError('Network request failed'));
  const client = await startClient();

  await client.restoreSession();

  expect(client.store.getState().user).toMatchObject({ uid: 'uid', email: 'user@example.com' });
});

it('leaves no token in storage after signing out', async () => {
  const client = await startClient();
  await client.signIn(CREDENTIALS);

  await client.signOut();

  expect(storage.values.size).toBe(0);
});

it('persists nothing for an attempt that was aborted before its response', async () => {
  const controller = new AbortController();
  const attempt = (await startClient()).signIn(CREDENTIALS, controller.signal);

  controller.abort();

  await expect(attempt).rejects.toMatchObject({ code: 'cancelled' });
  expect(storage.values.size).toBe(0);
});

it.each([
  ['INVALID_LOGIN_CREDENTIALS', 'invalidCredentials'],
  ['TOO_MANY_ATTEMPTS_TRY_LATER', 'rateLimited'],
])('maps the server error %s to %s', async (message, code) => {
  fetch.mockResolvedValue({ ok: false, json: async () => ({ error: { message } }) });

  await expect((await startClient()).signIn(CREDENTIALS)).rejects.toMatchObject({ code });
});
