import { RequestError, type RequestErrorCode } from '~/domain/requestErrors';

const CODES_BY_FIREBASE_CODE: Record<string, RequestErrorCode> = {
  'auth/account-exists-with-different-credential': 'otherMethodRequired',
  'auth/email-already-in-use': 'emailInUse',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/invalid-email': 'invalidCredentials',
  'auth/invalid-user-token': 'unauthenticated',
  'auth/network-request-failed': 'unreachable',
  'auth/operation-not-allowed': 'notConfigured',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-disabled': 'accountDisabled',
  'auth/user-not-found': 'invalidCredentials',
  'auth/user-token-expired': 'unauthenticated',
  'auth/weak-password': 'weakPassword',
  'auth/wrong-password': 'invalidCredentials',
};

/** Returns the `code` property that Firebase and native modules set on their errors. */
export function getLibraryErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : '';
}

/** Throws the RequestError that corresponds to an error of Firebase Authentication. */
export function rethrowAuthError(error: unknown): never {
  throw new RequestError(CODES_BY_FIREBASE_CODE[getLibraryErrorCode(error)] ?? 'internal');
}
