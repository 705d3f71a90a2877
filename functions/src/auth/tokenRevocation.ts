import { MS_PER_HOUR } from '../contracts/localDates.ts';
import { computeSha256 } from '../cryptography.ts';
import { createExpiryTimestamp, getTokenRevocations } from '../database.ts';

/** Longer than the one-hour lifetime of an ID token. */
const REVOCATION_LIFETIME_MS = 2 * MS_PER_HOUR;

/**
 * Firestore accepts a revoked ID token until it expires, so firestore.rules compares `auth_time`
 * with this record. Its id is a hash, because it outlives a deleted account.
 */
export async function revokeFirestoreAccess(
  uid: string,
  minAuthTimeSeconds: number,
): Promise<void> {
  await getTokenRevocations()
    .doc(computeSha256(uid))
    .set({ minAuthTimeSeconds, deleteAt: createExpiryTimestamp(REVOCATION_LIFETIME_MS) });
}
