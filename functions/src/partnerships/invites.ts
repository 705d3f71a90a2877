import { getFirestore } from 'firebase-admin/firestore';

import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_VALIDITY_DAYS,
  MAX_PENDING_INVITES,
} from '../contracts/invites.ts';
import { MS_PER_DAY } from '../contracts/localDates.ts';
import { MAX_PARTNERS } from '../contracts/partnerships.ts';
import { generateRandomCode } from '../cryptography.ts';
import { createExpiryTimestamp, getInvites, getUsers } from '../database.ts';
import { ApiError } from '../http/apiError.ts';
import { defineUserOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import { parseDisplayName } from './displayNames.ts';
import { queryActivePartnerships } from './partnerships.ts';

/** Longer than the validity, so that a late invitee gets `inviteExpired`, not `inviteNotFound`. */
const INVITE_RETENTION_MS = 30 * MS_PER_DAY;

export function queryInvites(inviterUid: string) {
  return getInvites().where('inviterUid', '==', inviterUid);
}

function queryPendingInvites(inviterUid: string) {
  return queryInvites(inviterUid)
    .where('isUsed', '==', false)
    .where('expiresAt', '>', new Date().toISOString())
    .orderBy('expiresAt', 'desc');
}

export const createInvite = defineUserOperation('createInvite', async (_input, uid) => {
  await enforceRateLimit('inviteCreations', uid);
  const [user, partnerships] = await Promise.all([
    getUsers().doc(uid).get(),
    queryActivePartnerships(uid).get(),
  ]);
  if (!parseDisplayName(user)) throw new ApiError('displayNameRequired');
  if (partnerships.size >= MAX_PARTNERS) throw new ApiError('partnerLimitReached');

  const code = generateRandomCode(INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH);
  const nowMs = Date.now();
  const createdAt = new Date(nowMs).toISOString();
  const expiresAt = new Date(nowMs + INVITE_VALIDITY_DAYS * MS_PER_DAY).toISOString();
  await getFirestore().runTransaction(async (transaction) => {
    const pendingInvites = await transaction.get(queryPendingInvites(uid));
    if (pendingInvites.size >= MAX_PENDING_INVITES) throw new ApiError('inviteLimitReached');
    transaction.create(getInvites().doc(code), {
      inviterUid: uid,
      isUsed: false,
      createdAt,
      expiresAt,
      deleteAt: createExpiryTimestamp(INVITE_RETENTION_MS),
    });
  });
  return { code, createdAt, expiresAt };
});

export const listInvites = defineUserOperation('listInvites', async (_input, uid) => {
  const { docs } = await queryPendingInvites(uid).get();
  const invites = docs.map((snapshot) => {
    const { createdAt, expiresAt } = snapshot.data();
    return { code: snapshot.id, createdAt, expiresAt };
  });
  return { invites };
});

export const cancelInvite = defineUserOperation('cancelInvite', async ({ code }, uid) => {
  const reference = getInvites().doc(code);
  await getFirestore().runTransaction(async (transaction) => {
    const invite = (await transaction.get(reference)).data();
    // Another user's code gets the same response as an unknown one, so codes cannot be probed here.
    if (invite?.inviterUid !== uid) return;
    if (invite.isUsed) throw new ApiError('inviteUsed');
    transaction.delete(reference);
  });
  return {};
});
