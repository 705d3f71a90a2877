import { expect, it, vi } from 'vitest';

import { authenticateRequest } from './authentication.ts';

const verifyIdToken = vi.hoisted(() => vi.fn());
vi.mock('firebase-admin/auth', () => ({ getAuth: () => ({ verifyIdToken }) }));

const request = { headers: { authorization: 'Bearer id-token' } };

// The Auth emulator checks revocation regardless of the argument.
it('verifies the token with the revocation check', async () => {
  verifyIdToken.mockResolvedValue({ uid: 'uid1' });

  expect(await authenticateRequest(request)).toBe('uid1');
  expect(verifyIdToken).toHaveBeenCalledWith('id-token', true);
});

it.each([
  ['auth/id-token-expired', 'unauthenticated'],
  ['auth/id-token-revoked', 'unauthenticated'],
  ['auth/user-not-found', 'accountDeleted'],
  ['auth/internal-error', 'auth/internal-error'],
])('rejects %s with the code %s', async (code, expectedCode) => {
  verifyIdToken.mockRejectedValue(Object.assign(new Error(), { code }));

  await expect(authenticateRequest(request)).rejects.toMatchObject({ code: expectedCode });
});
