import { createFakeServices } from '~/dev/fakes/createFakeServices';
import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import {
  createEventDocument,
  createPartnershipDocument,
  PARTNER_UID,
  PARTNERSHIP_ID,
} from '~/tests/support/partnerFactories';

import { openStores } from './hydration';
import { setHabitPartnerships } from './partnerSharing';
import { partnershipStore, storePartnerships, storeSubcollection } from './partnerships';
import { recordSession } from './session';

const DOCUMENTS = [createPartnershipDocument()];

async function storeSharingPartnership() {
  await storePartnerships(FAKE_UID, DOCUMENTS, () => true);
  await setHabitPartnerships('walk', [PARTNERSHIP_ID]);
}

beforeEach(() => openStores(createFakeServices().storage));

it('keeps the toggles when the server document changes', async () => {
  await storeSharingPartnership();
  const document = createPartnershipDocument();
  document.data.members[PARTNER_UID].displayName = 'Renamed';

  await storePartnerships(FAKE_UID, [document], () => true);

  expect(partnershipStore.getRecords()).toMatchObject([
    { partnerName: 'Renamed', sharedHabitIds: ['walk'] },
  ]);
});

it('does not pass the toggles to the other member on the same phone', async () => {
  await storeSharingPartnership();

  await storePartnerships(PARTNER_UID, DOCUMENTS, () => true);

  expect(partnershipStore.getRecords()).toMatchObject([
    { ownUid: PARTNER_UID, sharedHabitIds: [] },
  ]);
});

it('removes a partnership that was being inserted when the session ended', async () => {
  const { storage } = createFakeServices();
  await openStores(storage);
  const setItem = jest.spyOn(storage, 'setItem');
  const isSessionActive = () => setItem.mock.calls.length === 0;

  await storePartnerships(FAKE_UID, DOCUMENTS, isSessionActive);

  expect(await storage.getAllKeys()).toEqual(['cirro/formatVersion']);
});

it('stores no snapshot that arrives after a sign-out', async () => {
  await storeSharingPartnership();
  await recordSession(undefined);

  await storePartnerships(FAKE_UID, DOCUMENTS, () => false);
  await storeSubcollection(PARTNERSHIP_ID, { events: [createEventDocument('event1')] });

  expect(partnershipStore.getRecords()).toEqual([]);
});
