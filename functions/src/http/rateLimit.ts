import { FieldValue, Timestamp } from 'firebase-admin/firestore';

import { MS_PER_HOUR } from '../contracts/localDates.ts';
import { computeHmac } from '../cryptography.ts';
import { deleteQueryResults, getRateLimits } from '../database.ts';
import { readEnvironment } from '../environment.ts';
import { ApiError } from './apiError.ts';

function getHourlyLimits() {
  const { CALLER_CODES_PER_HOUR, CALLER_SIGN_INS_PER_HOUR } = readEnvironment('caller');
  return {
    codesByCaller: CALLER_CODES_PER_HOUR,
    signInsByCaller: CALLER_SIGN_INS_PER_HOUR,
    codesByRecipient: 5,
    passkeyRegistrations: 20,
    chatMessages: 60,
    replyReports: 20,
    inviteCreations: 20,
    inviteAttempts: 30,
    partnershipWrites: 1000,
  };
}

type RateLimitName = keyof ReturnType<typeof getHourlyLimits>;

/**
 * Counts one request of `subject` (a uid, a recipient or an IP address) in the current clock hour,
 * and throws `rateLimited` above the limit.
 */
export async function enforceRateLimit(name: RateLimitName, subject: string): Promise<void> {
  const nowMs = Date.now();
  const windowEndMs = (Math.floor(nowMs / MS_PER_HOUR) + 1) * MS_PER_HOUR;
  const subjectHash = computeHmac(subject);
  const reference = getRateLimits().doc(`${subjectHash}_${name}_${windowEndMs}`);

  // Reading after an atomic increment never undercounts, and takes no transaction lock.
  await reference.set(
    {
      subjectHash,
      requestCount: FieldValue.increment(1),
      deleteAt: Timestamp.fromMillis(windowEndMs),
    },
    { merge: true },
  );
  const requestCount = (await reference.get()).data()?.requestCount ?? 0;

  if (requestCount > getHourlyLimits()[name]) {
    const retryAfterSeconds = Math.ceil((windowEndMs - nowMs) / 1000);
    throw new ApiError('rateLimited', { retryAfterSeconds });
  }
}

export function deleteRateLimits(subject: string): Promise<void> {
  return deleteQueryResults(getRateLimits().where('subjectHash', '==', computeHmac(subject)));
}
