import { getAuth } from 'firebase-admin/auth';

import { ApiError, getErrorCode } from './apiError.ts';
import type { HttpRequest } from './handler.ts';

// Any other failure, such as an outage of Firebase Authentication, must not sign the user out.
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/invalid-id-token',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
];

/** Verifies the Bearer ID token, including revocation, and returns its uid. */
export async function authenticateRequest(request: HttpRequest): Promise<string> {
  const idToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!idToken) throw new ApiError('unauthenticated');

  try {
    const { uid } = await getAuth().verifyIdToken(idToken, true);
    return uid;
  } catch (error) {
    const code = getErrorCode(error) ?? '';
    if (code === 'auth/user-not-found') throw new ApiError('accountDeleted');
    if (REJECTED_TOKEN_CODES.includes(code)) throw new ApiError('unauthenticated');
    throw error;
  }
}
