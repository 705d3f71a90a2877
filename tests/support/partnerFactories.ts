import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { buildPartnership } from '~/domain/partnerships';

export const PARTNER_UID = 'uidB';
export const PARTNERSHIP_ID = 'partnershipB';

const CREATED_AT = '2026-06-01T12:00:00.000Z';

/** Returns the document of a partnership with "Partner <suffix>". */
export function createPartnershipDocument(suffix = 'B', checkInStreak = null) {
  const partnerUid = `uid${suffix}`;
  return {
    id: `partnership${suffix}`,
    data: {
      status: 'active',
      memberUids: [FAKE_UID, partnerUid],
      members: {
        [FAKE_UID]: { displayName: 'Partner A', checkInStreak },
        [partnerUid]: { displayName: `Partner ${suffix}`, checkInStreak },
      },
      dailyCounts: { [FAKE_UID]: {}, [partnerUid]: {} },
      createdAt: CREATED_AT,
    },
  };
}

export function createCommitmentDocument(overrides = {}) {
  return {
    id: 'commitment1',
    data: {
      templateId: 'move',
      weeklyTarget: 5,
      weekStartsOn: 1,
      status: 'active',
      proposerUid: PARTNER_UID,
      dailyCounts: {},
      createdAt: CREATED_AT,
      ...overrides,
    },
  };
}

export function createEventDocument(id, overrides = {}) {
  return {
    id,
    data: {
      type: 'checkin',
      templateId: 'checkingIn',
      senderUid: PARTNER_UID,
      localDate: '2026-06-01',
      at: CREATED_AT,
      ...overrides,
    },
  };
}

/** Returns a stored partnership with "Partner B" that has one active commitment. */
export function createStoredPartnership() {
  const { id, data } = createCommitmentDocument();
  return {
    ...buildPartnership(createPartnershipDocument(), FAKE_UID),
    commitments: [{ id, ...data }],
  };
}
