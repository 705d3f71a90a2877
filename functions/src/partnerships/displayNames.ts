import { FieldPath, getFirestore, type DocumentSnapshot } from 'firebase-admin/firestore';

import { displayNameSchema, type UserDocument } from '../contracts/users.ts';
import { getUsers } from '../database.ts';
import { defineUserOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import { queryActivePartnerships } from './partnerships.ts';

/** The owner can write the field directly, so it is validated again before a partner sees it. */
export function parseDisplayName(user: DocumentSnapshot<UserDocument>): string | undefined {
  return displayNameSchema.safeParse(user.data()?.displayName).data;
}

/** Stores the name and copies it into each of the caller's partnerships. */
export const setDisplayName = defineUserOperation('setDisplayName', async (input, uid) => {
  const { displayName } = input;
  await enforceRateLimit('partnershipWrites', uid);
  await getFirestore().runTransaction(async (transaction) => {
    const partnerships = await transaction.get(queryActivePartnerships(uid));
    transaction.set(getUsers().doc(uid), { displayName }, { merge: true });
    for (const { ref } of partnerships.docs) {
      transaction.update(ref, new FieldPath('members', uid, 'displayName'), displayName);
    }
  });
  return {};
});
