import { AppleAuthenticationScope, signInAsync } from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { RequestError } from '~/domain/requestErrors';
import { createId } from '~/utils/ids';

import type { AppConfig } from './appConfig';
import type { IdTokenCredentials } from './authCredentials';
import { getLibraryErrorCode } from './authErrors';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/**
 * Has a function for each provider that this build can use. It opens the provider's own screen,
 * and rejects with the code `cancelled` if the user closes that.
 */
export type IdentityProviders = Partial<
  Record<'google' | 'apple', () => Promise<IdTokenCredentials>>
>;

async function requestAppleCredentials(): Promise<IdTokenCredentials> {
  const rawNonce = createId();
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, rawNonce);
  const { identityToken } = await signInAsync({
    nonce,
    requestedScopes: [AppleAuthenticationScope.EMAIL],
  }).catch((error: unknown) => {
    const isCancelled = getLibraryErrorCode(error) === 'ERR_REQUEST_CANCELED';
    throw new RequestError(isCancelled ? 'cancelled' : 'internal');
  });
  if (!identityToken) throw new RequestError('internal');
  return { type: 'idToken', providerId: 'apple.com', idToken: identityToken, rawNonce };
}

/** Runs the authorization code flow with PKCE, which needs no client secret. */
async function requestGoogleCredentials(
  client: Record<'clientId' | 'redirectUri', string>,
): Promise<IdTokenCredentials> {
  const request = new AuthRequest({
    ...client,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type !== 'success') {
    const isFailure = result.type === 'error' && result.params.error !== 'access_denied';
    throw new RequestError(isFailure ? 'internal' : 'cancelled');
  }

  const { idToken } = await exchangeCodeAsync(
    {
      ...client,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  if (!idToken) throw new RequestError('internal');
  return { type: 'idToken', providerId: 'google.com', idToken };
}

export function createIdentityProviders(config: AppConfig, platform: string): IdentityProviders {
  const googleClient = config.googleClients?.[platform];

  return {
    apple: platform === 'ios' ? requestAppleCredentials : undefined,
    google: googleClient && (() => requestGoogleCredentials(googleClient)),
  };
}
