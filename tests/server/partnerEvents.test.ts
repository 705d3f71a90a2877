import { beforeEach, describe, expect, it } from 'vitest';

import { callFunction } from '~/dev/backend/emulatorClient';
import {
  calculateSharedStreak,
  partnershipDocumentSchema,
} from '~/functions/src/contracts/partnerships';

import { readCollection, readDocument } from './support/documents';
import { createCheckInRequest, createCountRequest, createPartners } from './support/partnerships';
import { getTestDate } from './support/time';

const today = getTestDate();

let inviter, invitee, partnershipId, partnershipPath;

beforeEach(async () => {
  ({ inviter, invitee, partnershipId, partnershipPath } = await createPartners());
});

const sendEvent = (request, sender = inviter) => callFunction('sendPartnerEvent', request, sender);
const readEvents = () => readCollection(`${partnershipPath}/events`);

async function sendCounts(...counts) {
  for (const count of counts) await sendEvent(createCountRequest(partnershipId, count));
}

describe('counts', () => {
  it('stores the type, the template id and the count, and no other content', async () => {
    await sendCounts(1);

    expect(await readEvents()).toEqual([
      {
        type: 'countUpdate',
        templateId: 'habitsCompleted',
        count: 1,
        localDate: today,
        senderUid: inviter.uid,
        at: expect.any(String),
      },
    ]);
  });

  it('counts 1 after a completion, its removal, a second completion and a retry', async () => {
    await sendCounts(1, 0, 1, 1);

    const { dailyCounts } = await readDocument(partnershipPath);
    expect(dailyCounts).toEqual({ [inviter.uid]: { [today]: 1 }, [invitee.uid]: {} });
    expect(await readEvents()).toMatchObject([{ count: 1 }]);
  });

  it('leaves no trace of a count that is lowered to 0', async () => {
    const initialPartnership = await readDocument(partnershipPath);

    await sendCounts(1, 0);

    expect(await readDocument(partnershipPath)).toEqual(initialPartnership);
    expect(await readEvents()).toEqual([]);
  });

  it.each([1, 2])("keeps the event's time when a count of 2 is followed by %i", async (count) => {
    await sendCounts(2);
    const [{ at }] = await readEvents();

    await sendCounts(count);

    expect(await readEvents()).toMatchObject([{ count, at }]);
  });

  it("keeps both members' concurrent counts", async () => {
    await Promise.all([
      sendEvent(createCountRequest(partnershipId, 1), inviter),
      sendEvent(createCountRequest(partnershipId, 2), invitee),
    ]);

    const { dailyCounts } = await readDocument(partnershipPath);
    expect(dailyCounts).toEqual({ [inviter.uid]: { [today]: 1 }, [invitee.uid]: { [today]: 2 } });
  });
});

describe('validation', () => {
  it.each([
    { habitTitle: 'Run' },
    { habitId: 'a' },
    { note: 'Text' },
    { senderUid: 'other' },
    { templateId: 'Typed text' },
    { count: -1 },
    { commitmentId: 'a/b/c' },
  ])('rejects %o and stores nothing', async (overrides) => {
    const request = createCountRequest(partnershipId, 1, overrides);

    await expect(sendEvent(request)).rejects.toMatchObject({ code: 'invalidRequest' });
    expect(await readEvents()).toEqual([]);
  });

  it.each([-36, 3])('rejects a date %i days from today', async (dayOffset) => {
    const request = createCheckInRequest(partnershipId, getTestDate(dayOffset));

    await expect(sendEvent(request)).rejects.toMatchObject({ code: 'dateOutOfRange' });
  });
});

describe('check-ins', () => {
  it('stores one event for each member and date', async () => {
    for (const sender of [inviter, inviter, invitee]) {
      await sendEvent(createCheckInRequest(partnershipId), sender);
    }

    expect(await readEvents()).toHaveLength(2);
  });

  it('gives a shared streak of 2 when one member is already on the third date', async () => {
    for (const dayOffset of [-1, 0, 1]) {
      await sendEvent(createCheckInRequest(partnershipId, getTestDate(dayOffset)), inviter);
    }
    for (const dayOffset of [-1, 0]) {
      await sendEvent(createCheckInRequest(partnershipId, getTestDate(dayOffset)), invitee);
    }

    const partnership = partnershipDocumentSchema.parse(await readDocument(partnershipPath));
    expect(calculateSharedStreak(partnership, { uid: invitee.uid, today, now: new Date() })).toBe(
      2,
    );
  });
});

describe('celebrations', () => {
  it('stores one event for each template and date', async () => {
    for (const templateId of ['proudOfYou', 'proudOfYou', 'wellDone']) {
      await sendEvent({ partnershipId, localDate: today, type: 'celebration', templateId });
    }

    expect(await readEvents()).toMatchObject([
      { templateId: 'proudOfYou' },
      { templateId: 'wellDone' },
    ]);
  });
});
