import { randomUUID } from 'node:crypto';

import { assertFails } from '@firebase/rules-unit-testing';
import { doc, getDoc } from 'firebase/firestore';
import { afterEach, describe, expect, it } from 'vitest';

import { adminAuth } from '~/dev/backend/adminSdk';
import { callFunction, signInWithPassword } from '~/dev/backend/emulatorClient';

import { connectClient, disconnectClients } from './support/clientSdk';
import { readLatestCode } from './support/fakes';
import { registerPasskey, signInWithPasskey } from './support/passkeys';
import { waitForNextSecond } from './support/time';
import { createUser, exchangeCustomToken, signInWithProvider } from './support/users';

afterEach(disconnectClients);

async function verifyAddressByCode(email) {
  await waitForNextSecond();
  await callFunction('sendEmailCode', { email });
  return callFunction('verifyEmailCode', { email, code: await readLatestCode(email) });
}

describe('code sign-in to an account whose address is unverified', () => {
  it('keeps the uid and verifies the address', async () => {
    const { uid, email } = await createUser();

    const session = await exchangeCustomToken(await verifyAddressByCode(email));

    expect(await adminAuth.getUser(session.uid)).toMatchObject({ uid, email, emailVerified: true });
  });

  it('revokes the earlier password', async () => {
    const user = await createUser();

    await verifyAddressByCode(user.email);

    await expect(signInWithPassword(user)).rejects.toThrow('INVALID_PASSWORD');
  });

  it('deletes earlier passkeys', async () => {
    const user = await createUser();
    const { authenticator } = await registerPasskey(user);
    await adminAuth.updateUser(user.uid, { emailVerified: false });

    const session = await exchangeCustomToken(await verifyAddressByCode(user.email));

    expect(await callFunction('listPasskeys', {}, session)).toEqual({ passkeys: [] });
    await expect(signInWithPasskey(authenticator)).rejects.toMatchObject({
      code: 'passkeyRejected',
    });
  });

  it('unlinks an earlier Google identity', async () => {
    const user = await createUser();
    const claims = { sub: randomUUID() };
    await signInWithProvider('google.com', claims, user);

    await verifyAddressByCode(user.email);

    expect((await signInWithProvider('google.com', claims)).uid).not.toBe(user.uid);
  });

  it('rejects an earlier ID token in the functions', async () => {
    const user = await createUser();

    await verifyAddressByCode(user.email);

    await expect(callFunction('listPasskeys', {}, user)).rejects.toMatchObject({ status: 401 });
  });

  it('denies an earlier session access to Firestore', async () => {
    const user = await createUser();
    const firestore = await connectClient(user);

    await verifyAddressByCode(user.email);

    await assertFails(getDoc(doc(firestore, 'users', user.uid)));
  });

  it('allows the new session access to Firestore', async () => {
    const user = await createUser('Owner');

    const firestore = await connectClient(await verifyAddressByCode(user.email));

    const snapshot = await getDoc(doc(firestore, 'users', user.uid));
    expect(snapshot.data()).toEqual({ displayName: 'Owner' });
  });
});

describe('code sign-in to an account whose address is verified', () => {
  it('keeps the password and the passkeys', async () => {
    const user = await createUser();
    await adminAuth.updateUser(user.uid, { emailVerified: true });
    const { authenticator } = await registerPasskey(user);

    await verifyAddressByCode(user.email);

    expect(await signInWithPassword(user)).toMatchObject({ uid: user.uid });
    expect(await signInWithPasskey(authenticator)).toMatchObject({ uid: user.uid });
  });
});
