import { FieldPath, type DocumentReference, type Transaction } from 'firebase-admin/firestore';

import { formatUtcDate } from '../contracts/localDates.ts';
import type { DailyCounts, PartnerEventDocument } from '../contracts/partnerEvents.ts';
import type { PartnershipDocument } from '../contracts/partnerships.ts';
import { getCommitments, getEvents, getPartnerships } from '../database.ts';
import { ApiError } from '../http/apiError.ts';
import { defineUserOperation } from '../http/operations.ts';
import { applyCheckIn } from './checkInStreak.ts';
import { applyCount, isDateInRange } from './dailyCounts.ts';
import { runMemberTransaction } from './partnerships.ts';

type CountEvent = Extract<PartnerEventDocument, { type: 'countUpdate' }>;

interface WriteContext {
  transaction: Transaction;
  partnershipId: string;
  partnership: PartnershipDocument;
  utcDate: string;
}

/** The id is derived from the event, so a repeated request overwrites instead of duplicating. */
function getEventReference(partnershipId: string, event: PartnerEventDocument) {
  const idParts = [event.senderUid, event.localDate, event.type];
  if (event.type === 'celebration') idParts.push(event.templateId);
  if (event.type === 'countUpdate' && event.commitmentId) idParts.push(event.commitmentId);
  return getEvents(partnershipId).doc(idParts.join('_'));
}

function updateCheckInStreak(context: WriteContext, event: PartnerEventDocument): void {
  const { transaction, partnershipId, partnership } = context;
  transaction.update(
    getPartnerships().doc(partnershipId),
    new FieldPath('members', event.senderUid, 'checkInStreak'),
    applyCheckIn(partnership.members[event.senderUid]?.checkInStreak ?? null, event),
  );
}

/** Returns the document that aggregates the event's count: its commitment or the partnership. */
async function readCountAggregate(
  { transaction, partnershipId, partnership }: WriteContext,
  { commitmentId, senderUid }: CountEvent,
): Promise<{ reference: DocumentReference<unknown>; senderCounts?: DailyCounts }> {
  if (!commitmentId) {
    const reference = getPartnerships().doc(partnershipId);
    return { reference, senderCounts: partnership.dailyCounts[senderUid] };
  }
  const reference = getCommitments(partnershipId).doc(commitmentId);
  const commitment = (await transaction.get(reference)).data();
  if (commitment?.status !== 'active') throw new ApiError('commitmentNotFound');
  return { reference, senderCounts: commitment.dailyCounts[senderUid] };
}

async function writeCount(context: WriteContext, event: CountEvent): Promise<void> {
  const { transaction, partnershipId, utcDate } = context;
  const { reference, senderCounts } = await readCountAggregate(context, event);
  const previousCount = senderCounts?.[event.localDate] ?? 0;
  if (event.count === previousCount) return;

  transaction.update(
    reference,
    new FieldPath('dailyCounts', event.senderUid),
    applyCount(senderCounts, event, utcDate),
  );

  // A decrease leaves no trace: it keeps the event's `at`, and 0 deletes the event.
  const eventReference = getEventReference(partnershipId, event);
  if (event.count === 0) transaction.delete(eventReference);
  else if (event.count < previousCount) transaction.update(eventReference, { count: event.count });
  else transaction.set(eventReference, event);
}

export const sendPartnerEvent = defineUserOperation('sendPartnerEvent', async (input, uid) => {
  const { partnershipId, ...content } = input;
  const utcDate = formatUtcDate(Date.now());
  if (!isDateInRange(content.localDate, utcDate)) throw new ApiError('dateOutOfRange');

  await runMemberTransaction(partnershipId, uid, async (transaction, partnership) => {
    const context = { transaction, partnershipId, partnership, utcDate };
    const event = { ...content, senderUid: uid, at: new Date().toISOString() };
    if (event.type === 'countUpdate') return writeCount(context, event);
    if (event.type === 'checkin') updateCheckInStreak(context, event);
    transaction.set(getEventReference(partnershipId, event), event);
  });
  return {};
});
