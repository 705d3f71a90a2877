import { beforeEach, describe, expect, it } from 'vitest';

import { callFunction } from '~/dev/backend/emulatorClient';
import { commitmentDocumentSchema } from '~/functions/src/contracts/commitments';

import { readDocument } from './support/documents';
import { countSequentialOutcomes } from './support/outcomes';
import { COMMITMENT_TERMS, createCountRequest, createPartners } from './support/partnerships';
import { getTestDate } from './support/time';

let partners, partnershipId, commitmentId, commitmentPath;

function proposeCommitment(overrides = {}) {
  return callFunction(
    'proposeCommitment',
    { partnershipId, ...COMMITMENT_TERMS, ...overrides },
    partners.inviter,
  );
}

const acceptCommitment = (user) =>
  callFunction('acceptCommitment', { partnershipId, commitmentId }, user);
const endCommitment = (user) =>
  callFunction('endCommitment', { partnershipId, commitmentId }, user);

function sendCount(count, localDate = getTestDate()) {
  const request = createCountRequest(partnershipId, count, { commitmentId, localDate });
  return callFunction('sendPartnerEvent', request, partners.inviter);
}

beforeEach(async () => {
  partners = await createPartners();
  partnershipId = partners.partnershipId;
  ({ commitmentId } = await proposeCommitment());
  commitmentPath = `${partners.partnershipPath}/commitments/${commitmentId}`;
});

describe('a proposal', () => {
  it('is stored in the shape of its contract', async () => {
    expect(
      commitmentDocumentSchema.strict().parse(await readDocument(commitmentPath)),
    ).toMatchObject({
      status: 'proposed',
      proposerUid: partners.inviter.uid,
      templateId: 'move',
      weeklyTarget: 5,
      weekStartsOn: 1,
    });
  });

  it('becomes active when the partner accepts', async () => {
    await acceptCommitment(partners.invitee);

    expect(await readDocument(commitmentPath)).toMatchObject({ status: 'active' });
  });

  it('cannot be accepted by its proposer', async () => {
    await expect(acceptCommitment(partners.inviter)).rejects.toMatchObject({
      code: 'ownCommitment',
    });
  });

  it('cannot be accepted after it is declined', async () => {
    await endCommitment(partners.invitee);

    await expect(acceptCommitment(partners.invitee)).rejects.toMatchObject({
      code: 'commitmentNotFound',
    });
  });

  it('accepts no counts', async () => {
    await expect(sendCount(1)).rejects.toMatchObject({ code: 'commitmentNotFound' });
  });

  it('is not duplicated by a retry', async () => {
    await expect(proposeCommitment()).rejects.toMatchObject({ code: 'commitmentExists' });
  });

  it('is rejected as the sixth commitment', async () => {
    const templateIds = ['goOutside', 'meditate', 'journal', 'read', 'windDown'];

    const outcomes = await countSequentialOutcomes(5, (index) =>
      proposeCommitment({ templateId: templateIds[index] }),
    );

    expect(outcomes).toEqual({ ok: 4, commitmentLimitReached: 1 });
  });
});

describe('an active commitment', () => {
  beforeEach(async () => {
    await acceptCommitment(partners.invitee);
  });

  it("aggregates the sender's counts by date", async () => {
    await sendCount(2, getTestDate(-1));
    await sendCount(1, getTestDate());

    expect((await readDocument(commitmentPath)).dailyCounts).toEqual({
      [partners.inviter.uid]: { [getTestDate(-1)]: 2, [getTestDate()]: 1 },
      [partners.invitee.uid]: {},
    });
  });

  it('keeps no trace of a count that is lowered to 0', async () => {
    const initialCommitment = await readDocument(commitmentPath);

    await sendCount(1);
    await sendCount(0);

    expect(await readDocument(commitmentPath)).toEqual(initialCommitment);
  });

  it.each(['inviter', 'invitee'])('is deleted when the %s ends it', async (role) => {
    await endCommitment(partners[role]);

    expect(await readDocument(commitmentPath)).toBeUndefined();
  });
});
