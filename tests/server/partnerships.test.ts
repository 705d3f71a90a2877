import { beforeEach, describe, expect, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction } from '~/dev/backend/emulatorClient';

import { findDocumentsContaining, readDocument } from './support/documents';
import {
  COMMITMENT_TERMS,
  createActiveCommitment,
  createCheckInRequest,
  createCountRequest,
  createPartners,
} from './support/partnerships';
import { createUser } from './support/users';

let partners, partnershipId, commitmentId;

beforeEach(async () => {
  partners = await createPartners();
  partnershipId = partners.partnershipId;
  commitmentId = await createActiveCommitment(partners);
  await callFunction('sendPartnerEvent', createCheckInRequest(partnershipId), partners.inviter);
});

const endPartnership = (user) => callFunction('endPartnership', { partnershipId }, user);
const NOT_FOUND = { status: 404, code: 'partnershipNotFound' };

describe.each([
  ['sendPartnerEvent', () => createCountRequest(partnershipId, 1)],
  ['proposeCommitment', () => ({ partnershipId, ...COMMITMENT_TERMS, templateId: 'read' })],
  ['acceptCommitment', () => ({ partnershipId, commitmentId })],
  ['endCommitment', () => ({ partnershipId, commitmentId })],
])('%s', (name, createRequest) => {
  it('rejects a third user', async () => {
    const thirdUser = await createUser('Third');

    await expect(callFunction(name, createRequest(), thirdUser)).rejects.toMatchObject(NOT_FOUND);
  });

  it('rejects a former partner', async () => {
    await endPartnership(partners.inviter);

    await expect(callFunction(name, createRequest(), partners.invitee)).rejects.toMatchObject(
      NOT_FOUND,
    );
  });
});

describe('endPartnership', () => {
  it.each(['inviter', 'invitee'])('deletes every document when the %s calls it', async (role) => {
    await endPartnership(partners[role]);

    expect(await findDocumentsContaining(partnershipId)).toEqual([]);
  });

  it('rejects a third user', async () => {
    await expect(endPartnership(await createUser())).rejects.toMatchObject(NOT_FOUND);
    expect(await readDocument(partners.partnershipPath)).toMatchObject({ status: 'active' });
  });

  it('succeeds when it is repeated', async () => {
    await endPartnership(partners.inviter);

    expect(await endPartnership(partners.inviter)).toEqual({});
  });

  it('completes an interrupted deletion', async () => {
    await adminFirestore.doc(partners.partnershipPath).update({ status: 'ended' });

    await endPartnership(partners.inviter);

    expect(await findDocumentsContaining(partnershipId)).toEqual([]);
  });
});

describe('setDisplayName', () => {
  it('updates the user and the partnership', async () => {
    const { inviter, invitee, partnershipPath } = partners;

    await callFunction('setDisplayName', { displayName: ' New name ' }, inviter);

    expect(await readDocument(`users/${inviter.uid}`)).toEqual({ displayName: 'New name' });
    expect((await readDocument(partnershipPath)).members).toMatchObject({
      [inviter.uid]: { displayName: 'New name' },
      [invitee.uid]: { displayName: 'Invitee' },
    });
  });
});
