import * as Passkeys from 'react-native-passkeys';

import { RequestError } from '~/domain/requestErrors';
import {
  authenticationCredentialSchema,
  registrationCredentialSchema,
  type AuthenticationCredential,
  type AuthenticationOptions,
  type RegistrationCredential,
  type RegistrationOptions,
} from '~/functions/src/contracts/passkeys';

import type { AppConfig } from './appConfig';
import { getLibraryErrorCode } from './authErrors';

/** Matches the error code on iOS and the error message on Android. */
const CANCELLATION_PATTERN = /user_?cancelled/i;

/** The system's passkey sheet. Closing it rejects with the code `cancelled`. */
export interface PasskeyAuthenticator {
  isAvailable(): boolean;
  createCredential(options: RegistrationOptions): Promise<RegistrationCredential>;
  getCredential(options: AuthenticationOptions): Promise<AuthenticationCredential>;
}

function rethrowPasskeyError(error: unknown): never {
  const isCancelled = CANCELLATION_PATTERN.test(`${getLibraryErrorCode(error)} ${error}`);
  throw new RequestError(isCancelled ? 'cancelled' : 'passkeyUnavailable');
}

export function createPasskeyAuthenticator({ passkeyDomain }: AppConfig): PasskeyAuthenticator {
  return {
    isAvailable: () => passkeyDomain !== undefined && Passkeys.isSupported(),
    createCredential: async (options) =>
      registrationCredentialSchema.parse(await Passkeys.create(options).catch(rethrowPasskeyError)),
    getCredential: async (options) =>
      authenticationCredentialSchema.parse(await Passkeys.get(options).catch(rethrowPasskeyError)),
  };
}
