import { expect, it, vi } from 'vitest';

import { listSignInMethods, readEnvironment } from './environment.ts';

it('offers only the password method by default', () => {
  expect(listSignInMethods()).toEqual(['password']);
});

it('offers the providers in AUTH_PROVIDERS', () => {
  vi.stubEnv('AUTH_PROVIDERS', 'google, apple');

  expect(listSignInMethods()).toEqual(['google', 'apple']);
});

it('does not offer a method that has only some of its variables', () => {
  vi.stubEnv('PASSKEY_RP_ID', 'localhost');

  expect(listSignInMethods()).toEqual(['password']);
});

it('offers a method that has all of its variables', () => {
  vi.stubEnv('PASSKEY_RP_ID', 'localhost');
  vi.stubEnv('PASSKEY_ORIGINS', 'http://localhost');

  expect(listSignInMethods()).toEqual(['password', 'passkey']);
});

it.each([undefined, ''])('rejects AI_BASE_URL %j instead of using a default', (baseUrl) => {
  vi.stubEnv('AI_PROVIDER_NAME', 'Provider');
  vi.stubEnv('AI_MODEL', 'model');
  vi.stubEnv('AI_BASE_URL', baseUrl);

  expect(() => readEnvironment('ai')).toThrow('Missing or invalid: AI_BASE_URL');
});
