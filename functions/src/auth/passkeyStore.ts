import type { UserRecord } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { computeSha256 } from '../cryptography.ts';
import {
  createExpiryTimestamp,
  deleteQueryResults,
  getPasskeyChallenges,
  getPasskeys,
  isExpired,
} from '../database.ts';
import { ApiError } from '../http/apiError.ts';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

/** The authenticator chooses `credentialId`, so it is hashed into a valid document id. */
export function getPasskeyReference(credentialId: string) {
  return getPasskeys().doc(computeSha256(credentialId));
}

export function queryPasskeys(uid: string) {
  return getPasskeys().where('uid', '==', uid);
}

/**
 * A passkey yields custom tokens, which Firebase cannot revoke when the owner of an unverified
 * address claims the account.
 */
export function assertEmailVerified({ email, emailVerified }: UserRecord): void {
  if (email !== undefined && !emailVerified) throw new ApiError('emailUnverified');
}

/** Binds a passkey to an address, so that it stops working if the account takes another one. */
export function hashVerifiedEmail(user: UserRecord): string {
  assertEmailVerified(user);
  return computeSha256(`${user.uid}:${user.email ?? ''}`);
}

/** Stores `challenge` and returns its id. `uid` is null for a sign-in. */
export async function saveChallenge(challenge: string, uid: string | null): Promise<string> {
  const deleteAt = createExpiryTimestamp(CHALLENGE_LIFETIME_MS);
  const reference = await getPasskeyChallenges().add({ challenge, uid, deleteAt });
  return reference.id;
}

/** Deletes and returns a challenge that was saved with the same `uid`. */
export function consumeChallenge(challengeId: string, uid: string | null): Promise<string> {
  const reference = getPasskeyChallenges().doc(challengeId);
  return getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || stored.uid !== uid || isExpired(stored)) rejectPasskey();
    transaction.delete(reference);
    return stored.challenge;
  });
}

export function rejectPasskey(): never {
  throw new ApiError('passkeyRejected');
}

export async function deletePasskeyRecords(uid: string): Promise<void> {
  await deleteQueryResults(getPasskeyChallenges().where('uid', '==', uid));
  await deleteQueryResults(queryPasskeys(uid));
}
