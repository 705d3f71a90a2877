import { randomUUID } from 'node:crypto';

import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDocs } from 'firebase/firestore';
import { afterAll, beforeAll, describe, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';

import { queryCommitments, queryFeed, queryPartnerships } from '../support/clientSdk';
import { createRulesEnvironment } from '../support/rules';

const environment = await createRulesEnvironment();
afterAll(() => environment.cleanup());

const memberUids = [randomUUID(), randomUUID()];
const [firstMember, secondMember, thirdUser] = [...memberUids, randomUUID()].map((uid) =>
  environment.authenticatedContext(uid).firestore(),
);
const signedOutClient = environment.unauthenticatedContext().firestore();

const [activeId, endedId, deletedId] = [randomUUID(), randomUUID(), randomUUID()];
const DOCUMENTS = [
  ['the partnership', ''],
  ['a commitment', '/commitments/stored'],
  ['an event', '/events/stored'],
];
const SUBCOLLECTION_QUERIES = [
  ['commitments', queryCommitments],
  ['events', queryFeed],
];

beforeAll(async () => {
  await adminFirestore.doc(`partnerships/${activeId}`).set({ status: 'active', memberUids });
  await adminFirestore.doc(`partnerships/${endedId}`).set({ status: 'ended', memberUids });
  for (const id of [activeId, endedId, deletedId]) {
    await adminFirestore.doc(`partnerships/${id}/commitments/stored`).set({ weeklyTarget: 5 });
    await adminFirestore.doc(`partnerships/${id}/events/stored`).set({ senderUid: memberUids[0] });
  }
});

describe.each([
  ['the first member', firstMember, memberUids[0]],
  ['the second member', secondMember, memberUids[1]],
])('%s', (_description, firestore, uid) => {
  it.each(DOCUMENTS)('can read %s', async (_name, pathSuffix) => {
    await assertSucceeds(firestore.doc(`partnerships/${activeId}${pathSuffix}`).get());
  });

  it.each(SUBCOLLECTION_QUERIES)('can list %s', async (_name, createQuery) => {
    await assertSucceeds(getDocs(createQuery(firestore, activeId)));
  });

  it('can list their active partnerships', async () => {
    await assertSucceeds(getDocs(queryPartnerships(firestore, uid)));
  });

  it('cannot list partnerships without the status filter', async () => {
    await assertFails(
      firestore.collection('partnerships').where('memberUids', 'array-contains', uid).get(),
    );
  });

  it('cannot list events across partnerships', async () => {
    await assertFails(firestore.collectionGroup('events').get());
  });
});

describe.each([
  ['a third user', thirdUser, activeId],
  ['a signed-out client', signedOutClient, activeId],
  ['a member of an ended partnership', firstMember, endedId],
  ['a member of a deleted partnership', firstMember, deletedId],
])('%s', (_description, firestore, partnershipId) => {
  it.each(DOCUMENTS)('cannot read %s', async (_name, pathSuffix) => {
    await assertFails(firestore.doc(`partnerships/${partnershipId}${pathSuffix}`).get());
  });

  it.each(SUBCOLLECTION_QUERIES)('cannot list %s', async (_name, createQuery) => {
    await assertFails(getDocs(createQuery(firestore, partnershipId)));
  });
});

it("a third user cannot list a member's partnerships", async () => {
  await assertFails(getDocs(queryPartnerships(thirdUser, memberUids[0])));
});

describe.each([
  ['a member', firstMember, activeId],
  ['a third user', thirdUser, activeId],
  ['a signed-out client', signedOutClient, activeId],
  ['a member of an ended partnership', firstMember, endedId],
])('%s', (_description, firestore, partnershipId) => {
  describe.each(DOCUMENTS)('for %s', (_name, pathSuffix) => {
    const reference = firestore.doc(`partnerships/${partnershipId}${pathSuffix}`);

    it('cannot create', () => assertFails(reference.parent.add({ status: 'active', memberUids })));
    it('cannot update', () => assertFails(reference.update({ status: 'active' })));
    it('cannot delete', () => assertFails(reference.delete()));
  });
});
