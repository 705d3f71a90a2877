import { createStore } from 'zustand/vanilla';

import { RequestError } from '~/domain/requestErrors';
import type { AuthClient, AuthState, AuthUser } from '~/services/authClient';

export const FAKE_UID = 'fakeUid';

const FAKE_USER: AuthUser = {
  uid: FAKE_UID,
  email: 'user@example.com',
  phoneNumber: null,
  isEmailVerified: true,
};

interface FakeAuthClient extends AuthClient {
  /** Signs in the fake user with `overrides`, or signs out if it is null. */
  setUser(overrides?: Partial<AuthUser> | null): void;
}

/** Accepts any credentials. */
export function createFakeAuthClient(): FakeAuthClient {
  const store = createStore<AuthState>(() => ({ user: undefined }));

  function setUser(overrides: Partial<AuthUser> | null = {}) {
    store.setState({ user: overrides && { ...FAKE_USER, ...overrides } });
  }

  return {
    store,
    setUser,
    restoreSession: async () => setUser(store.getState().user ?? null),
    async signIn(_credentials, signal) {
      if (signal?.aborted) throw new RequestError('cancelled');
      setUser();
    },
    signOut: async () => setUser(null),
    getIdToken: async () => 'fakeIdToken',
    sendPasswordReset: async () => {},
    sendEmailVerification: async () => {},
    reloadUser: async () => {},
  };
}
