import * as Passkeys from 'react-native-passkeys';

import { createPasskeyAuthenticator } from './passkeyAuthenticator';

jest.mock('react-native-passkeys', () => ({ isSupported: () => true, get: jest.fn() }));

const authenticator = createPasskeyAuthenticator({});

it('is unavailable in a build without a passkey domain', () => {
  expect(authenticator.isAvailable()).toBe(false);
});

it.each([
  [{ code: 'ERR_USER_CANCELLED' }, 'cancelled'],
  [{ code: 'Passkey Get', message: 'UserCancelled' }, 'cancelled'],
  [{ code: 'Passkey Get', message: 'NoCredentials' }, 'passkeyUnavailable'],
])('maps the native error %j to %s', async (fields, code) => {
  Passkeys.get.mockRejectedValue(Object.assign(new Error(), fields));

  await expect(authenticator.getCredential({})).rejects.toMatchObject({ code });
});
