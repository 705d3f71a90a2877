import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction, createPartnership, postToFunction } from '~/dev/backend/emulatorClient';

import { readDocument } from './support/documents';
import { countOutcomes, countSequentialOutcomes } from './support/outcomes';
import { createUser } from './support/users';

let inviter, invitee, invite, code;

beforeEach(async () => {
  [inviter, invitee] = await Promise.all([createUser('Inviter'), createUser('Invitee')]);
  invite = await callFunction('createInvite', {}, inviter);
  code = invite.code;
});

function expireInvite() {
  return adminFirestore.doc(`invites/${code}`).update({ expiresAt: new Date().toISOString() });
}

async function storePartnerships(uid, length) {
  const partnerships = adminFirestore.collection('partnerships');
  await Promise.all(
    Array.from({ length }, () =>
      partnerships.add({ status: 'active', memberUids: [uid, randomUUID()] }),
    ),
  );
}

describe('createInvite', () => {
  it('returns a code that is valid for 7 days', () => {
    expect(Date.parse(invite.expiresAt) - Date.parse(invite.createdAt)).toBe(7 * 86_400_000);
  });

  it.each([undefined, 'name@example.com'])('rejects the display name %s', async (displayName) => {
    const creation = callFunction('createInvite', {}, await createUser(displayName));

    await expect(creation).rejects.toMatchObject({ code: 'displayNameRequired' });
  });

  it('rejects the eleventh pending invite', async () => {
    const outcomes = await countSequentialOutcomes(10, () =>
      callFunction('createInvite', {}, inviter),
    );

    expect(outcomes).toEqual({ ok: 9, inviteLimitReached: 1 });
  });

  it('rejects a user who has 10 partners', async () => {
    await storePartnerships(inviter.uid, 10);

    await expect(callFunction('createInvite', {}, inviter)).rejects.toMatchObject({
      code: 'partnerLimitReached',
    });
  });
});

describe('listInvites', () => {
  it("returns only the caller's invites", async () => {
    await callFunction('createInvite', {}, invitee);

    expect(await callFunction('listInvites', {}, inviter)).toEqual({ invites: [invite] });
  });

  it.each([
    ['cancelled', () => callFunction('cancelInvite', { code }, inviter)],
    ['accepted', () => callFunction('acceptInvite', { code }, invitee)],
    ['expired', expireInvite],
  ])('omits an invite that is %s', async (_state, changeInvite) => {
    await changeInvite();

    expect(await callFunction('listInvites', {}, inviter)).toEqual({ invites: [] });
  });
});

describe('cancelInvite', () => {
  it("does not cancel another user's invite", async () => {
    await callFunction('cancelInvite', { code }, invitee);

    expect(await callFunction('listInvites', {}, inviter)).toEqual({ invites: [invite] });
  });

  it('reports that the invite was already accepted', async () => {
    await callFunction('acceptInvite', { code }, invitee);

    await expect(callFunction('cancelInvite', { code }, inviter)).rejects.toMatchObject({
      code: 'inviteUsed',
    });
  });
});

describe.each(['previewInvite', 'acceptInvite'])('%s errors', (name) => {
  it.each([
    ['inviteNotFound', () => callFunction('cancelInvite', { code }, inviter)],
    ['inviteExpired', expireInvite],
    ['inviteUsed', async () => callFunction('acceptInvite', { code }, await createUser('Third'))],
    ['alreadyPartners', () => createPartnership(invitee, inviter)],
    ['partnerLimitReached', () => storePartnerships(invitee.uid, 10)],
    ['inviterPartnerLimitReached', () => storePartnerships(inviter.uid, 10)],
  ])('returns %s', async (expectedCode, prepareState) => {
    await prepareState();

    await expect(callFunction(name, { code }, invitee)).rejects.toMatchObject({
      code: expectedCode,
    });
  });

  it('returns ownInvite to the inviter', async () => {
    await expect(callFunction(name, { code }, inviter)).rejects.toMatchObject({
      code: 'ownInvite',
    });
  });

  it('returns rateLimited after 30 attempts', async () => {
    const outcomes = await countSequentialOutcomes(31, () =>
      callFunction(name, { code: '0000000000' }, invitee),
    );

    expect(outcomes).toEqual({ inviteNotFound: 30, rateLimited: 1 });
  });
});

describe('previewInvite', () => {
  it("returns the inviter's name for a code typed in lower case with separators", async () => {
    const typedCode = ` ${code.slice(0, 5)} - ${code.slice(5)}`.toLowerCase();

    const response = await postToFunction(
      'partnerships/previewInvite',
      { code: typedCode },
      invitee,
    );

    expect(await response.json()).toEqual({ inviterName: 'Inviter', expiresAt: invite.expiresAt });
  });
});

describe('acceptInvite', () => {
  it('stores display names and no contact details', async () => {
    const { partnershipId } = await callFunction('acceptInvite', { code }, invitee);

    expect(await readDocument(`partnerships/${partnershipId}`)).toEqual({
      status: 'active',
      memberUids: [inviter.uid, invitee.uid],
      members: {
        [inviter.uid]: { displayName: 'Inviter', checkInStreak: null },
        [invitee.uid]: { displayName: 'Invitee', checkInStreak: null },
      },
      dailyCounts: { [inviter.uid]: {}, [invitee.uid]: {} },
      createdAt: expect.any(String),
    });
  });

  it('requires a display name', async () => {
    const acceptance = callFunction('acceptInvite', { code }, await createUser());

    await expect(acceptance).rejects.toMatchObject({ code: 'displayNameRequired' });
  });

  it('creates one partnership for 20 concurrent accepts', async () => {
    const users = await Promise.all(Array.from({ length: 20 }, () => createUser('Invitee')));
    const partnerships = adminFirestore
      .collection('partnerships')
      .where('memberUids', 'array-contains', inviter.uid);

    const calls = users.map((user) => callFunction('acceptInvite', { code }, user));

    expect(await countOutcomes(calls)).toEqual({ ok: 1, inviteUsed: 19 });
    expect((await partnerships.get()).size).toBe(1);
  });

  it("creates one partnership when two users concurrently accept each other's code", async () => {
    const reverseInvite = await callFunction('createInvite', {}, invitee);

    const outcomes = await countOutcomes([
      callFunction('acceptInvite', { code }, invitee),
      callFunction('acceptInvite', { code: reverseInvite.code }, inviter),
    ]);

    expect(outcomes).toEqual({ ok: 1, alreadyPartners: 1 });
  });
});
