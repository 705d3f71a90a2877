import type { Auth, Persistence, User } from 'firebase/auth';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { RequestError } from '~/domain/requestErrors';

import type { AppConfig } from './appConfig';
import { submitCredentials, type Credentials } from './authCredentials';
import { getLibraryErrorCode, rethrowAuthError } from './authErrors';
import { createAuth, loadAppSdk, loadAuthSdk, loadFirebaseApp } from './firebase';

export interface AuthUser {
  uid: string;
  email: string | null;
  phoneNumber: string | null;
  isEmailVerified: boolean;
}

export interface AuthState {
  /** Undefined until Firebase has started, and null when nobody is signed in. */
  user: AuthUser | null | undefined;
}

/** Firebase Authentication. It starts on first use, and a failed request gives a RequestError. */
export interface AuthClient {
  store: StoreApi<AuthState>;
  /** Reads the persisted session. It needs no connection. */
  restoreSession(): Promise<void>;
  /** Leaves the session unchanged if it fails or `signal` aborts. */
  signIn(credentials: Credentials, signal?: AbortSignal): Promise<void>;
  signOut(): Promise<void>;
  getIdToken(): Promise<string>;
  /** Resolves whether or not `email` has an account. */
  sendPasswordReset(email: string): Promise<void>;
  sendEmailVerification(): Promise<void>;
  reloadUser(): Promise<void>;
}

export function createAuthClient(config: AppConfig, getPersistence: () => Persistence): AuthClient {
  const store = createStore<AuthState>(() => ({ user: undefined }));
  let startedAuth: Promise<Auth> | undefined;
  let attemptCount = 0;

  function publishUser(user: User | null) {
    if (!user) return store.setState({ user });
    const { uid, email, phoneNumber, emailVerified } = user;
    store.setState({ user: { uid, email, phoneNumber, isEmailVerified: emailVerified } });
  }

  async function startAuth(persistedSession: 'restore' | 'discard'): Promise<Auth> {
    const auth = createAuth(config, loadFirebaseApp(config), getPersistence());
    await auth.authStateReady();
    if (persistedSession === 'discard') await auth.signOut();
    publishUser(auth.currentUser);
    auth.onAuthStateChanged(publishUser);
    return auth;
  }

  async function getCurrentUser(): Promise<User> {
    const { currentUser } = await (startedAuth ??= startAuth('restore'));
    if (!currentUser) throw new RequestError('unauthenticated');
    return currentUser;
  }

  /** The SDK cannot abort a request, so each attempt has an instance that persists nothing. */
  async function runOnTemporaryAuth<Result>(request: (auth: Auth) => Promise<Result>) {
    const { initializeApp, deleteApp } = loadAppSdk();
    attemptCount += 1;
    const app = initializeApp(config.firebase, `attempt-${attemptCount}`);
    const auth = createAuth(config, app, loadAuthSdk().inMemoryPersistence);
    return request(auth)
      .catch(rethrowAuthError)
      .finally(() => deleteApp(app));
  }

  return {
    store,

    async restoreSession() {
      await (startedAuth ??= startAuth('restore'));
    },

    async signIn(credentials, signal) {
      if (signal?.aborted) throw new RequestError('cancelled');
      const { user } = await runOnTemporaryAuth((auth) => submitCredentials(auth, credentials));
      // A persisted session that the app did not restore must not reappear.
      const auth = await (startedAuth ??= startAuth('discard'));
      if (signal?.aborted) throw new RequestError('cancelled');
      await auth.updateCurrentUser(user);
      // The SDK reports no change when the same uid signs in again.
      publishUser(auth.currentUser);
    },

    async signOut() {
      await (await startedAuth)?.signOut();
    },

    getIdToken: async () => (await getCurrentUser()).getIdToken().catch(rethrowAuthError),

    sendPasswordReset: (email) =>
      runOnTemporaryAuth(async (auth) => {
        try {
          await loadAuthSdk().sendPasswordResetEmail(auth, email);
        } catch (error) {
          if (getLibraryErrorCode(error) !== 'auth/user-not-found') throw error;
        }
      }),

    async sendEmailVerification() {
      const user = await getCurrentUser();
      await loadAuthSdk().sendEmailVerification(user).catch(rethrowAuthError);
    },

    async reloadUser() {
      await (await getCurrentUser()).reload().catch(rethrowAuthError);
      publishUser(await getCurrentUser());
    },
  };
}
