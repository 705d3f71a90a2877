import { beforeEach, describe, expect, it } from 'vitest';

import { adminAuth, adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction } from '~/dev/backend/emulatorClient';

import { countSequentialOutcomes } from './support/outcomes';
import { createAuthenticator, registerPasskey, signInWithPasskey } from './support/passkeys';
import { createUniqueEmail, createUser } from './support/users';

const REJECTED = { status: 400, code: 'passkeyRejected' };

let user, authenticator, passkeyId;

beforeEach(async () => {
  user = await createUser();
  ({ authenticator, passkeyId } = await registerPasskey(user));
});

describe('with an unverified address', () => {
  const UNVERIFIED = { status: 409, code: 'emailUnverified' };

  beforeEach(() => adminAuth.updateUser(user.uid, { emailVerified: false }));

  it('refuses a registration', async () => {
    await expect(callFunction('startPasskeyRegistration', {}, user)).rejects.toMatchObject(
      UNVERIFIED,
    );
  });

  it('issues no custom token', async () => {
    await expect(signInWithPasskey(authenticator)).rejects.toMatchObject(UNVERIFIED);
  });
});

describe('sign-in', () => {
  it("returns a token for the passkey's account", async () => {
    expect(await signInWithPasskey(authenticator)).toMatchObject({ uid: user.uid });
  });

  it('rejects a passkey that was added under another address', async () => {
    await adminAuth.updateUser(user.uid, { email: createUniqueEmail(), emailVerified: true });

    await expect(signInWithPasskey(authenticator)).rejects.toMatchObject(REJECTED);
  });

  it('rejects a signature by another key', async () => {
    const otherAuthenticator = createAuthenticator(authenticator.credentialId);

    await expect(signInWithPasskey(otherAuthenticator)).rejects.toMatchObject(REJECTED);
  });

  it('rejects an unregistered credential', async () => {
    await expect(signInWithPasskey(createAuthenticator())).rejects.toMatchObject(REJECTED);
  });

  it.each([{ origin: 'http://localhost:1' }, { isUserVerified: false }])(
    'rejects an assertion with %o',
    async (options) => {
      await expect(signInWithPasskey(authenticator, options)).rejects.toMatchObject(REJECTED);
    },
  );

  async function createSignInRequest() {
    const { challengeId, options } = await callFunction('startPasskeySignIn', {});
    return { challengeId, credential: authenticator.createAssertion(options.challenge) };
  }

  it('rejects a replayed assertion', async () => {
    const request = await createSignInRequest();
    await callFunction('finishPasskeySignIn', request);

    await expect(callFunction('finishPasskeySignIn', request)).rejects.toMatchObject(REJECTED);
  });

  it('rejects an expired challenge', async () => {
    const request = await createSignInRequest();
    await adminFirestore
      .doc(`passkeyChallenges/${request.challengeId}`)
      .update({ deleteAt: new Date() });

    await expect(callFunction('finishPasskeySignIn', request)).rejects.toMatchObject(REJECTED);
  });

  it('issues no token for an auth user that an administrator deleted', async () => {
    await adminAuth.deleteUser(user.uid);

    await expect(signInWithPasskey(authenticator)).rejects.toMatchObject(REJECTED);
  });
});

describe('registration', () => {
  it('excludes registered credentials', async () => {
    const { options } = await callFunction('startPasskeyRegistration', {}, user);

    expect(options.excludeCredentials).toEqual([
      { type: 'public-key', id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  it('rejects another origin', async () => {
    const registration = registerPasskey(user, createAuthenticator(), {
      origin: 'http://localhost:1',
    });

    await expect(registration).rejects.toMatchObject(REJECTED);
  });

  it("rejects another user's challenge", async () => {
    const { challengeId, options } = await callFunction('startPasskeyRegistration', {}, user);
    const credential = createAuthenticator().createAttestation(options.challenge);

    const registration = callFunction(
      'finishPasskeyRegistration',
      { challengeId, credential },
      await createUser(),
    );

    await expect(registration).rejects.toMatchObject(REJECTED);
  });

  it("rejects another user's credential id", async () => {
    const registration = registerPasskey(
      await createUser(),
      createAuthenticator(authenticator.credentialId),
    );

    await expect(registration).rejects.toMatchObject(REJECTED);
  });

  it('rejects the eleventh passkey', async () => {
    const outcomes = await countSequentialOutcomes(10, () => registerPasskey(user));

    expect(outcomes).toEqual({ ok: 9, passkeyLimitReached: 1 });
  });
});

describe('management', () => {
  it('lists a passkey with its last use', async () => {
    await signInWithPasskey(authenticator);

    expect(await callFunction('listPasskeys', {}, user)).toEqual({
      passkeys: [{ passkeyId, createdAt: expect.any(String), lastUsedAt: expect.any(String) }],
    });
  });

  it('rejects a sign-in with a removed passkey', async () => {
    await callFunction('removePasskey', { passkeyId }, user);

    await expect(signInWithPasskey(authenticator)).rejects.toMatchObject(REJECTED);
  });

  it("does not remove another user's passkey", async () => {
    await callFunction('removePasskey', { passkeyId }, await createUser());

    expect(await signInWithPasskey(authenticator)).toMatchObject({ uid: user.uid });
  });
});
