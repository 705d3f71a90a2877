import { getAuth, type UserRecord } from 'firebase-admin/auth';

import { ignoreUserNotFound } from '../auth/accounts.ts';
import { deleteCode } from '../auth/codeStore.ts';
import { deletePasskeyRecords } from '../auth/passkeyStore.ts';
import { revokeFirestoreAccess } from '../auth/tokenRevocation.ts';
import { deleteQueryResults, getUsers } from '../database.ts';
import { getErrorCode } from '../http/apiError.ts';
import { authenticateRequest } from '../http/authentication.ts';
import type { HttpRequest } from '../http/handler.ts';
import { definePublicOperation } from '../http/operations.ts';
import { deleteRateLimits } from '../http/rateLimit.ts';
import { queryInvites } from '../partnerships/invites.ts';
import { deletePartnership, queryPartnerships } from '../partnerships/partnerships.ts';

/** Returns the caller's account, or undefined if the token is valid and the account is deleted. */
async function findCallerAccount(request: HttpRequest): Promise<UserRecord | undefined> {
  try {
    return await getAuth().getUser(await authenticateRequest(request));
  } catch (error) {
    return getErrorCode(error) === 'accountDeleted' ? undefined : ignoreUserNotFound(error);
  }
}

async function deleteRecords({ uid, email, phoneNumber }: UserRecord): Promise<void> {
  // After these two writes no device can recreate `users/{uid}`, and no invite can be accepted.
  await revokeFirestoreAccess(uid, Math.floor(Date.now() / 1000) + 1);
  await getUsers().doc(uid).delete();

  const partnerships = await queryPartnerships(uid).get();
  const recipients = [email, phoneNumber].filter((recipient) => recipient !== undefined);
  await Promise.all([
    ...partnerships.docs.map(({ id }) => deletePartnership(id)),
    ...recipients.map(deleteCode),
    deleteQueryResults(queryInvites(uid)),
    deletePasskeyRecords(uid),
    deleteRateLimits(uid),
  ]);
}

/**
 * Authenticates the caller itself, so that a retry after a lost response succeeds. The auth user is
 * deleted last, so that the caller can retry after a failure.
 */
export const deleteAccount = definePublicOperation('deleteAccount', async (_input, request) => {
  const user = await findCallerAccount(request);
  if (user) {
    await deleteRecords(user);
    await getAuth().deleteUser(user.uid).catch(ignoreUserNotFound);
  }
  return {};
});
