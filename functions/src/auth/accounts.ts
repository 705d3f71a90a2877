import { randomBytes } from 'node:crypto';

import { getAuth, type UserRecord } from 'firebase-admin/auth';

import { getErrorCode } from '../http/apiError.ts';
import { deletePasskeyRecords } from './passkeyStore.ts';
import { revokeFirestoreAccess } from './tokenRevocation.ts';

export function ignoreUserNotFound(error: unknown): undefined {
  if (getErrorCode(error) !== 'auth/user-not-found') throw error;
}

/** Removes every means of access that the account had before its address was verified. */
async function revokeCredentials({ uid, providerData }: UserRecord): Promise<void> {
  await getAuth().updateUser(uid, {
    // The password is replaced, because unlinking its provider also removes the address. The
    // suffix satisfies any character-class requirement of the project's password policy.
    password: `${randomBytes(18).toString('base64url')}aA1!`,
    providersToUnlink: providerData
      .map(({ providerId }) => providerId)
      .filter((providerId) => providerId !== 'password'),
  });
  await getAuth().revokeRefreshTokens(uid);
  await revokeFirestoreAccess(uid, Math.floor(Date.now() / 1000));
  await deletePasskeyRecords(uid);
}

/** Returns the uid for an address whose ownership was just proved, creating the account if needed. */
export async function resolveEmailAccount(email: string): Promise<string> {
  const user =
    (await getAuth().getUserByEmail(email).catch(ignoreUserNotFound)) ??
    (await getAuth().createUser({ email, emailVerified: true }));

  if (!user.emailVerified) {
    // Anyone can register an address with a password. `emailVerified` is set last, so that the
    // next sign-in repeats an interrupted revocation.
    await revokeCredentials(user);
    await getAuth().updateUser(user.uid, { email, emailVerified: true });
  }
  return user.uid;
}

/** Returns the uid for a number whose ownership was just proved, creating the account if needed. */
export async function resolvePhoneAccount(phoneNumber: string): Promise<string> {
  const user =
    (await getAuth().getUserByPhoneNumber(phoneNumber).catch(ignoreUserNotFound)) ??
    (await getAuth().createUser({ phoneNumber }));
  return user.uid;
}
