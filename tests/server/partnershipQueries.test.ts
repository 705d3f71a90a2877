import { chunk } from 'es-toolkit/array';
import { range } from 'es-toolkit/math';
import { getDocs, onSnapshot, query, startAfter } from 'firebase/firestore';
import { afterEach, beforeAll, describe, expect, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction } from '~/dev/backend/emulatorClient';
import { partnerEventDocumentSchema } from '~/functions/src/contracts/partnerEvents';
import { partnershipDocumentSchema } from '~/functions/src/contracts/partnerships';

import {
  connectClient,
  disconnectClients,
  queryCommitments,
  queryFeed,
  queryPartnerships,
} from './support/clientSdk';
import {
  createActiveCommitment,
  createCheckInRequest,
  createCountRequest,
  createPartners,
} from './support/partnerships';

const LISTENER_TIMEOUT = { timeout: 20_000 };

afterEach(disconnectClients);

function subscribeToQuery(documentQuery, schema) {
  let documents;
  onSnapshot(documentQuery, ({ docs }) => {
    documents = docs.map((snapshot) => schema.parse(snapshot.data()));
  });
  return () => documents;
}

it("delivers a count increase to both members' live feeds", async () => {
  const { inviter, invitee, partnershipId } = await createPartners();
  const clients = await Promise.all([inviter, invitee].map(connectClient));
  const feedGetters = clients.map((client) =>
    subscribeToQuery(queryFeed(client, partnershipId), partnerEventDocumentSchema),
  );

  for (const count of [1, 2]) {
    await callFunction('sendPartnerEvent', createCountRequest(partnershipId, count), inviter);

    for (const getFeed of feedGetters) {
      await expect
        .poll(getFeed, LISTENER_TIMEOUT)
        .toMatchObject([{ senderUid: inviter.uid, count }]);
    }
  }
});

it("removes an ended partnership from the partner's live list", async () => {
  const { inviter, invitee, partnershipId } = await createPartners();
  const getPartnerships = subscribeToQuery(
    queryPartnerships(await connectClient(invitee), invitee.uid),
    partnershipDocumentSchema,
  );
  await expect.poll(getPartnerships, LISTENER_TIMEOUT).toHaveLength(1);

  await callFunction('endPartnership', { partnershipId }, inviter);

  await expect.poll(getPartnerships, LISTENER_TIMEOUT).toEqual([]);
});

describe('with 5,000 events', () => {
  let partners;

  const formatEventInstant = (eventIndex) => new Date(eventIndex * 1000).toISOString();

  beforeAll(async () => {
    partners = await createPartners();
    await createActiveCommitment(partners);
    const { partnershipId, ...content } = createCheckInRequest(partners.partnershipId);
    const events = adminFirestore.collection(`${partners.partnershipPath}/events`);
    for (const eventIndexes of chunk(range(5000), 500)) {
      const batch = adminFirestore.batch();
      for (const eventIndex of eventIndexes) {
        batch.create(events.doc(), {
          ...content,
          senderUid: partners.inviter.uid,
          at: formatEventInstant(eventIndex),
        });
      }
      await batch.commit();
    }
    return () => callFunction('endPartnership', { partnershipId }, partners.inviter);
  });

  it('reads 22 documents for the partner list, the commitments and the feed', async () => {
    const firestore = await connectClient(partners.invitee);

    const results = await Promise.all([
      getDocs(queryPartnerships(firestore, partners.invitee.uid)),
      getDocs(queryCommitments(firestore, partners.partnershipId)),
      getDocs(queryFeed(firestore, partners.partnershipId)),
    ]);

    expect(results.map(({ size }) => size)).toEqual([1, 1, 20]);
  });

  it('starts the second page after the first', async () => {
    const feed = queryFeed(await connectClient(partners.invitee), partners.partnershipId);
    const firstPage = await getDocs(feed);

    const secondPage = await getDocs(query(feed, startAfter(firstPage.docs.at(-1))));

    expect(secondPage.docs[0].get('at')).toBe(formatEventInstant(4979));
  });
});
