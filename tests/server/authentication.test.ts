import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { adminAuth } from '~/dev/backend/adminSdk';
import {
  callFunction,
  FUNCTIONS_URL,
  postToFunction,
  signInWithPassword,
} from '~/dev/backend/emulatorClient';
import { FUNCTION_CONTRACTS } from '~/functions/src/contracts/functions';

import { createUser, signInWithProvider } from './support/users';

const PUBLIC_FUNCTION_NAMES = [
  'getConfiguration',
  'sendEmailCode',
  'verifyEmailCode',
  'sendPhoneCode',
  'verifyPhoneCode',
  'startPasskeySignIn',
  'finishPasskeySignIn',
];
const PROTECTED_PATHS = Object.entries(FUNCTION_CONTRACTS)
  .filter(([name]) => !PUBLIC_FUNCTION_NAMES.includes(name))
  .map(([, { path }]) => path);

it('lists the sign-in methods and the AI provider without a token', async () => {
  expect(await callFunction('getConfiguration', {})).toEqual({
    signInMethods: ['password', 'google', 'apple', 'emailCode', 'phoneCode', 'passkey'],
    aiProviderName: 'Stand-in AI (scripted replies)',
  });
});

it.each([...PROTECTED_PATHS, 'aiChat'])('%s returns 401 without a token', async (path) => {
  await expect(postToFunction(path, {})).rejects.toMatchObject({ status: 401 });
});

it('returns 401 for a malformed token', async () => {
  const session = { uid: 'unused', idToken: 'malformed' };

  await expect(callFunction('listInvites', {}, session)).rejects.toMatchObject({ status: 401 });
});

it('returns 401 for a disabled account', async () => {
  const user = await createUser();
  await adminAuth.updateUser(user.uid, { disabled: true });

  await expect(callFunction('listInvites', {}, user)).rejects.toMatchObject({ status: 401 });
});

it('accepts the token of a password sign-in', async () => {
  const session = await signInWithPassword(await createUser());

  expect(await callFunction('listInvites', {}, session)).toEqual({ invites: [] });
});

it.each(['google.com', 'apple.com'])('accepts the token of a %s sign-in', async (providerId) => {
  const session = await signInWithProvider(providerId, { sub: randomUUID() });

  expect(await callFunction('listInvites', {}, session)).toEqual({ invites: [] });
});

it('returns 404 for an unknown operation', async () => {
  await expect(postToFunction('auth/unknown', {})).rejects.toMatchObject({ status: 404 });
});

it('returns 405 for a GET request', async () => {
  const response = await fetch(`${FUNCTIONS_URL}/deleteAccount`);

  expect(response.status).toBe(405);
});

it("allows the browser preview's origin in the emulator", async () => {
  const response = await fetch(`${FUNCTIONS_URL}/aiChat`, {
    method: 'OPTIONS',
    headers: {
      Origin: 'http://localhost:8081',
      'Access-Control-Request-Method': 'POST',
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': 'http://localhost:8081',
    'access-control-allow-headers': 'authorization',
  });
});
