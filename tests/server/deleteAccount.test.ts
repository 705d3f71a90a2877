import { assertFails } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { adminAuth, adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction, createPartnership } from '~/dev/backend/emulatorClient';

import { connectClient, disconnectClients } from './support/clientSdk';
import { findDocumentsContaining, hashSubject, readDocument } from './support/documents';
import { countOutcomes } from './support/outcomes';
import {
  createActiveCommitment,
  createCheckInRequest,
  createPartners,
} from './support/partnerships';
import { registerPasskey } from './support/passkeys';
import { createAiConsent, createUser, storeAiConsent } from './support/users';

afterEach(disconnectClients);

const deleteAccount = (user) => callFunction('deleteAccount', {}, user);

/** Creates partners whose inviter has a record in every collection. */
async function createPopulatedAccount() {
  const partners = await createPartners();
  const { inviter, invitee, partnershipId } = partners;
  await storeAiConsent(inviter.uid);
  await createActiveCommitment(partners);
  await registerPasskey(inviter);
  await callFunction('startPasskeyRegistration', {}, inviter);
  await callFunction('sendEmailCode', { email: inviter.email });
  await callFunction('createInvite', {}, inviter);
  await callFunction('reportReply', { reason: 'other' }, inviter);
  await createPartnership(await createUser('Third'), inviter);
  for (const member of [inviter, invitee]) {
    await callFunction('sendPartnerEvent', createCheckInRequest(partnershipId), member);
  }
  return partners;
}

describe('after the deletion of a populated account', () => {
  let partners, user;

  beforeAll(async () => {
    partners = await createPopulatedAccount();
    user = partners.inviter;
    expect(await findDocumentsContaining(user.uid)).toHaveLength(9);
    await deleteAccount(user);
  });

  it('no document names the uid', async () => {
    expect(await findDocumentsContaining(user.uid)).toEqual([]);
  });

  it('no rate limit counter of the uid remains', async () => {
    expect(await findDocumentsContaining(hashSubject(user.uid))).toEqual([]);
  });

  it('no sign-in code remains', async () => {
    expect(await readDocument(`signInCodes/${hashSubject(user.email)}`)).toBeUndefined();
  });

  it('the partnership is deleted for both members', async () => {
    expect(await findDocumentsContaining(partners.partnershipId)).toEqual([]);
  });

  it('the auth user is deleted', async () => {
    await expect(adminAuth.getUser(user.uid)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it('other functions reject the token', async () => {
    await expect(callFunction('listInvites', {}, user)).rejects.toMatchObject({
      status: 401,
      code: 'accountDeleted',
    });
  });

  it('a retry succeeds', async () => {
    expect(await deleteAccount(user)).toEqual({});
  });

  it("the partner's own record remains", async () => {
    expect(await readDocument(`users/${partners.invitee.uid}`)).toEqual({ displayName: 'Invitee' });
  });
});

it('succeeds for two concurrent calls', async () => {
  const { inviter } = await createPartners();

  expect(await countOutcomes([deleteAccount(inviter), deleteAccount(inviter)])).toEqual({ ok: 2 });
});

it('deletes a partnership whose deletion was interrupted', async () => {
  const { inviter, partnershipPath } = await createPopulatedAccount();
  await adminFirestore.doc(partnershipPath).update({ status: 'ended' });

  await deleteAccount(inviter);

  expect(await findDocumentsContaining(inviter.uid)).toEqual([]);
});

it('prevents a second device from recreating the user document', async () => {
  const user = await createUser();
  const firestore = await connectClient(user);

  await deleteAccount(user);

  await assertFails(setDoc(doc(firestore, 'users', user.uid), { aiConsent: createAiConsent() }));
});
