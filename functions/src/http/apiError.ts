import type { ErrorCode } from '../contracts/errors.ts';

interface ApiErrorOptions {
  /** Logged, so it must hold no user data. */
  detail?: string;
  cause?: unknown;
  retryAfterSeconds?: number;
}

/** An error whose `code` is sent to the caller. Any other error is sent as `internal`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly retryAfterSeconds?: number;

  constructor(code: ErrorCode, { detail, cause, retryAfterSeconds }: ApiErrorOptions = {}) {
    super(detail ?? code, { cause });
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Returns the `code` property that Firebase, gRPC and Node errors carry. */
export function getErrorCode(error: unknown): string | undefined {
  return error instanceof Error && 'code' in error ? error.code?.toString() : undefined;
}
