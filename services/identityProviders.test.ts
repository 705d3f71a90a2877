import { signInAsync } from 'expo-apple-authentication';
import { exchangeCodeAsync } from 'expo-auth-session';

import { createIdentityProviders } from './identityProviders';

const mockPromptAsync = jest.fn();

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock('expo-auth-session', () => ({
  AuthRequest: jest.fn(() => ({ codeVerifier: 'verifier', promptAsync: mockPromptAsync })),
  Prompt: {},
  exchangeCodeAsync: jest.fn(async () => ({ idToken: 'googleToken' })),
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => `${algorithm}(${text})`,
}));
jest.mock('~/utils/ids', () => ({ createId: () => 'nonce' }));

const googleClient = { clientId: 'client', redirectUri: 'app:/oauthredirect' };
const config = { googleClients: { ios: googleClient } };
const { apple, google } = createIdentityProviders(config, 'ios');

it('offers no provider on Android without a Google client', () => {
  expect(createIdentityProviders(config, 'android')).toEqual({});
});

it('gives Apple the hash of the nonce that Firebase receives', async () => {
  signInAsync.mockResolvedValue({ identityToken: 'appleToken' });

  expect(await apple()).toMatchObject({ idToken: 'appleToken', rawNonce: 'nonce' });
  expect(signInAsync).toHaveBeenLastCalledWith({ nonce: 'sha256(nonce)', requestedScopes: [1] });
});

it('reports a closed Apple sheet as cancelled', async () => {
  signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

  await expect(apple()).rejects.toMatchObject({ code: 'cancelled' });
});

it('exchanges the Google code with its PKCE verifier', async () => {
  mockPromptAsync.mockResolvedValue({ type: 'success', params: { code: 'code' } });

  expect(await google()).toMatchObject({ providerId: 'google.com', idToken: 'googleToken' });
  expect(exchangeCodeAsync.mock.lastCall[0]).toEqual({
    ...googleClient,
    code: 'code',
    extraParams: { code_verifier: 'verifier' },
  });
});

it.each([
  [{ type: 'dismiss' }, 'cancelled'],
  [{ type: 'error', params: { error: 'access_denied' } }, 'cancelled'],
  [{ type: 'error', params: { error: 'invalid_client' } }, 'internal'],
])('maps the Google result %j to %s', async (result, code) => {
  mockPromptAsync.mockResolvedValue(result);

  await expect(google()).rejects.toMatchObject({ code });
});
