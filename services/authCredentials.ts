import type { Auth, UserCredential } from 'firebase/auth';

import { loadAuthSdk } from './firebase';

export interface IdTokenCredentials {
  type: 'idToken';
  providerId: 'google.com' | 'apple.com';
  idToken: string;
  /** The value whose SHA-256 hash is the token's `nonce` claim. */
  rawNonce?: string;
}

export type Credentials =
  | { type: 'password' | 'newAccount'; email: string; password: string }
  | { type: 'customToken'; customToken: string }
  | IdTokenCredentials;

export function submitCredentials(auth: Auth, credentials: Credentials): Promise<UserCredential> {
  const sdk = loadAuthSdk();

  switch (credentials.type) {
    case 'password':
      return sdk.signInWithEmailAndPassword(auth, credentials.email, credentials.password);
    case 'newAccount':
      return sdk.createUserWithEmailAndPassword(auth, credentials.email, credentials.password);
    case 'customToken':
      return sdk.signInWithCustomToken(auth, credentials.customToken);
    case 'idToken': {
      const { providerId, idToken, rawNonce } = credentials;
      const provider = new sdk.OAuthProvider(providerId);
      return sdk.signInWithCredential(auth, provider.credential({ idToken, rawNonce }));
    }
  }
}
