import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import type { PartnershipDocument } from '../contracts/partnerships.ts';
import { getCommitments, getEvents, getPartnerships } from '../database.ts';
import { ApiError } from '../http/apiError.ts';
import { defineUserOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';

export function queryPartnerships(uid: string) {
  return getPartnerships().where('memberUids', 'array-contains', uid);
}

export function queryActivePartnerships(uid: string) {
  return queryPartnerships(uid).where('status', '==', 'active');
}

/** Runs `update` in a transaction that commits only while `uid` is an active member. */
export async function runMemberTransaction<Result>(
  partnershipId: string,
  uid: string,
  update: (transaction: Transaction, partnership: PartnershipDocument) => Promise<Result>,
): Promise<Result> {
  await enforceRateLimit('partnershipWrites', uid);
  return getFirestore().runTransaction(async (transaction) => {
    const partnership = (await transaction.get(getPartnerships().doc(partnershipId))).data();
    if (partnership?.status !== 'active' || !partnership.memberUids.includes(uid)) {
      throw new ApiError('partnershipNotFound');
    }
    return update(transaction, partnership);
  });
}

/**
 * The status change removes all access at once. The partnership document is deleted last, so that
 * a retry finds an interrupted deletion.
 */
export async function deletePartnership(partnershipId: string): Promise<void> {
  const firestore = getFirestore();
  const reference = getPartnerships().doc(partnershipId);
  await firestore.runTransaction(async (transaction) => {
    const { exists } = await transaction.get(reference);
    if (exists) transaction.update(reference, { status: 'ended' });
  });
  await firestore.recursiveDelete(getEvents(partnershipId));
  await firestore.recursiveDelete(getCommitments(partnershipId));
  await reference.delete();
}

export const endPartnership = defineUserOperation('endPartnership', async (input, uid) => {
  const partnership = (await getPartnerships().doc(input.partnershipId).get()).data();
  if (!partnership) return {};
  if (!partnership.memberUids.includes(uid)) throw new ApiError('partnershipNotFound');
  await deletePartnership(input.partnershipId);
  return {};
});
