import type { PasskeyAuthenticator } from '~/services/passkeyAuthenticator';

const CREDENTIAL = { id: 'id', rawId: 'id', type: 'public-key' } as const;

/** Returns well-formed credentials without a valid signature. */
export function createFakePasskeyAuthenticator(): PasskeyAuthenticator {
  return {
    isAvailable: () => true,
    createCredential: async () => ({
      ...CREDENTIAL,
      response: { clientDataJSON: 'data', attestationObject: 'attestation' },
    }),
    getCredential: async () => ({
      ...CREDENTIAL,
      response: { clientDataJSON: 'data', authenticatorData: 'data', signature: 'signature' },
    }),
  };
}
