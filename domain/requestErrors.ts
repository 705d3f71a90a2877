import { errorResponseSchema, type ErrorCode } from '~/functions/src/contracts/errors';

type TransportErrorCode = 'unreachable' | 'timeout' | 'cancelled';
type SignInErrorCode =
  | 'invalidCredentials'
  | 'emailInUse'
  | 'weakPassword'
  | 'accountDisabled'
  | 'otherMethodRequired'
  | 'passkeyUnavailable';

export type RequestErrorCode = ErrorCode | TransportErrorCode | SignInErrorCode;

/** The failure of a request to a Cloud Function or to Firebase. */
export class RequestError extends Error {
  constructor(readonly code: RequestErrorCode) {
    super(`Request failed with code ${code}`);
  }
}

/** Returns `internal` unless `error` is a RequestError. */
export function getRequestErrorCode(error: unknown): RequestErrorCode {
  return error instanceof RequestError ? error.code : 'internal';
}

/** The statuses 401 and 403 give `unauthenticated`, whatever `body` contains. */
export function parseErrorResponse(status: number, body: string): RequestError {
  if (status === 401 || status === 403) return new RequestError('unauthenticated');
  try {
    return new RequestError(errorResponseSchema.parse(JSON.parse(body)).error.code);
  } catch {
    // A proxy or a load balancer responds with its own body.
    return new RequestError('internal');
  }
}
