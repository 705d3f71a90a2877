import { getFirestore, type Transaction } from 'firebase-admin/firestore';

import { MAX_PARTNERS } from '../contracts/partnerships.ts';
import { getInvites, getPartnerships, getUsers } from '../database.ts';
import { ApiError } from '../http/apiError.ts';
import { defineUserOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import { createEmptyCounts } from './dailyCounts.ts';
import { parseDisplayName } from './displayNames.ts';
import { queryActivePartnerships } from './partnerships.ts';

/** Returns the invite, or throws the reason why `inviteeUid` cannot accept it. */
async function readAcceptableInvite(transaction: Transaction, code: string, inviteeUid: string) {
  const invite = (await transaction.get(getInvites().doc(code))).data();
  if (!invite) throw new ApiError('inviteNotFound');
  const { inviterUid, expiresAt } = invite;
  if (inviterUid === inviteeUid) throw new ApiError('ownInvite');

  // Checked before `isUsed`, so that repeating a successful accept reports `alreadyPartners`.
  const inviteePartnerships = await transaction.get(queryActivePartnerships(inviteeUid));
  const memberUids = inviteePartnerships.docs.flatMap((snapshot) => snapshot.data().memberUids);
  if (memberUids.includes(inviterUid)) throw new ApiError('alreadyPartners');

  if (invite.isUsed) throw new ApiError('inviteUsed');
  if (Date.parse(expiresAt) <= Date.now()) throw new ApiError('inviteExpired');
  if (inviteePartnerships.size >= MAX_PARTNERS) throw new ApiError('partnerLimitReached');

  const inviterPartnerships = await transaction.get(queryActivePartnerships(inviterUid));
  if (inviterPartnerships.size >= MAX_PARTNERS) throw new ApiError('inviterPartnerLimitReached');

  // The name is absent while the inviter's account is being deleted.
  const inviterName = parseDisplayName(await transaction.get(getUsers().doc(inviterUid)));
  if (!inviterName) throw new ApiError('inviteNotFound');
  return { inviterUid, inviterName, expiresAt };
}

export const previewInvite = defineUserOperation('previewInvite', async ({ code }, uid) => {
  await enforceRateLimit('inviteAttempts', uid);
  const { inviterName, expiresAt } = await getFirestore().runTransaction(
    (transaction) => readAcceptableInvite(transaction, code, uid),
    { readOnly: true },
  );
  return { inviterName, expiresAt };
});

export const acceptInvite = defineUserOperation('acceptInvite', async ({ code }, uid) => {
  await enforceRateLimit('inviteAttempts', uid);
  return getFirestore().runTransaction(async (transaction) => {
    const { inviterUid, inviterName } = await readAcceptableInvite(transaction, code, uid);
    const inviteeName = parseDisplayName(await transaction.get(getUsers().doc(uid)));
    if (!inviteeName) throw new ApiError('displayNameRequired');

    const reference = getPartnerships().doc();
    const memberUids = [inviterUid, uid];
    transaction.update(getInvites().doc(code), { isUsed: true });
    transaction.create(reference, {
      status: 'active',
      memberUids,
      members: {
        [inviterUid]: { displayName: inviterName, checkInStreak: null },
        [uid]: { displayName: inviteeName, checkInStreak: null },
      },
      dailyCounts: createEmptyCounts(memberUids),
      createdAt: new Date().toISOString(),
    });
    return { partnershipId: reference.id };
  });
});
