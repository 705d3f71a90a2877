import * as logger from 'firebase-functions/logger';

import { ERROR_STATUSES } from '../contracts/errors.ts';
import { ApiError, getErrorCode } from './apiError.ts';

/** Omits `message`: libraries and providers quote addresses and request content in it. */
function describeCause(cause: unknown) {
  if (!(cause instanceof Error)) return undefined;
  return {
    type: cause.constructor.name,
    code: getErrorCode(cause),
    status: 'status' in cause ? cause.status : undefined,
    stackFrames: cause.stack?.replace(cause.message, '').match(/(?<=^ +at ).+/gm),
  };
}

/** Maps any thrown value to an `ApiError`, and logs it if the fault is not the caller's. */
export function reportError(error: unknown): ApiError {
  const apiError = error instanceof ApiError ? error : new ApiError('internal', { cause: error });
  if (ERROR_STATUSES[apiError.code] >= 500) {
    logger.error(apiError.message, { code: apiError.code, cause: describeCause(apiError.cause) });
  }
  return apiError;
}
