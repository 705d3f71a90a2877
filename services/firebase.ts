// `require` defers evaluation of the SDK, which an anonymous user never needs.
/* eslint-disable @typescript-eslint/no-require-imports */
import { memoize } from 'es-toolkit/function/memoize';
import type * as AppSdk from 'firebase/app';
import type * as AuthSdk from 'firebase/auth';
import type * as FirestoreSdk from 'firebase/firestore';

import type { AppConfig } from './appConfig';

export const loadAppSdk = (): typeof AppSdk => require('firebase/app');
export const loadAuthSdk = (): typeof AuthSdk => require('firebase/auth');
export const loadFirestoreSdk = (): typeof FirestoreSdk => require('firebase/firestore');

export const loadFirebaseApp = memoize((config: AppConfig) =>
  loadAppSdk().initializeApp(config.firebase),
);

export function createAuth(
  { endpoints }: AppConfig,
  app: AppSdk.FirebaseApp,
  persistence: AuthSdk.Persistence,
): AuthSdk.Auth {
  const { initializeAuth, connectAuthEmulator } = loadAuthSdk();
  const auth = initializeAuth(app, { persistence });
  if (endpoints) connectAuthEmulator(auth, endpoints.authUrl, { disableWarnings: true });
  return auth;
}

/** Starts Firestore on the first call. Requests carry the session of the AuthClient. */
export const loadFirestore = memoize((config: AppConfig) => {
  const { getFirestore, connectFirestoreEmulator, setLogLevel } = loadFirestoreSdk();
  // The SDK logs each lost connection as an error. Callers handle the failures that matter.
  setLogLevel('silent');
  const firestore = getFirestore(loadFirebaseApp(config));
  const { endpoints } = config;
  if (endpoints) {
    connectFirestoreEmulator(firestore, endpoints.firestoreHost, endpoints.firestorePort);
  }
  return firestore;
});
