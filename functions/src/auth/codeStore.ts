import { timingSafeEqual } from 'node:crypto';

import { getFirestore } from 'firebase-admin/firestore';

import {
  MAX_SIGN_IN_CODE_ATTEMPTS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_VALIDITY_MINUTES,
} from '../contracts/signIn.ts';
import { computeHmac, generateRandomCode } from '../cryptography.ts';
import { createExpiryTimestamp, getSignInCodes, isExpired } from '../database.ts';
import { ApiError } from '../http/apiError.ts';

function getCodeReference(recipient: string) {
  return getSignInCodes().doc(computeHmac(recipient));
}

function hashCode(recipient: string, code: string): string {
  return computeHmac(`${recipient}:${code}`);
}

/** Creates a code for `recipient` (an e-mail address or phone number), replacing any earlier one. */
export async function createCode(recipient: string): Promise<string> {
  const code = generateRandomCode('0123456789', SIGN_IN_CODE_LENGTH);
  await getCodeReference(recipient).set({
    codeHash: hashCode(recipient, code),
    attemptCount: 0,
    deleteAt: createExpiryTimestamp(SIGN_IN_CODE_VALIDITY_MINUTES * 60_000),
  });
  return code;
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeCode(recipient: string, code: string): Promise<void> {
  const reference = getCodeReference(recipient);
  const codeHash = Buffer.from(hashCode(recipient, code));

  // The callback returns instead of throwing, because a throw would roll back the attempt count.
  const isAccepted = await getFirestore().runTransaction(async (transaction) => {
    const stored = (await transaction.get(reference)).data();
    if (!stored || isExpired(stored) || stored.attemptCount >= MAX_SIGN_IN_CODE_ATTEMPTS) {
      return false;
    }
    const isMatch = timingSafeEqual(Buffer.from(stored.codeHash), codeHash);
    if (isMatch) transaction.delete(reference);
    else transaction.update(reference, { attemptCount: stored.attemptCount + 1 });
    return isMatch;
  });
  if (!isAccepted) throw new ApiError('invalidCode');
}

export async function deleteCode(recipient: string): Promise<void> {
  await getCodeReference(recipient).delete();
}
