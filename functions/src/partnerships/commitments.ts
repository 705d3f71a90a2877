import { MAX_COMMITMENTS } from '../contracts/commitments.ts';
import { getCommitments } from '../database.ts';
import { ApiError } from '../http/apiError.ts';
import { defineUserOperation } from '../http/operations.ts';
import { createEmptyCounts } from './dailyCounts.ts';
import { runMemberTransaction } from './partnerships.ts';

export const proposeCommitment = defineUserOperation('proposeCommitment', (input, uid) => {
  const { partnershipId, ...terms } = input;
  return runMemberTransaction(partnershipId, uid, async (transaction, { memberUids }) => {
    const { docs } = await transaction.get(getCommitments(partnershipId));
    if (docs.some((snapshot) => snapshot.data().templateId === terms.templateId)) {
      throw new ApiError('commitmentExists');
    }
    if (docs.length >= MAX_COMMITMENTS) throw new ApiError('commitmentLimitReached');

    const reference = getCommitments(partnershipId).doc();
    transaction.create(reference, {
      ...terms,
      status: 'proposed',
      proposerUid: uid,
      dailyCounts: createEmptyCounts(memberUids),
      createdAt: new Date().toISOString(),
    });
    return { commitmentId: reference.id };
  });
});

export const acceptCommitment = defineUserOperation('acceptCommitment', (input, uid) =>
  runMemberTransaction(input.partnershipId, uid, async (transaction) => {
    const reference = getCommitments(input.partnershipId).doc(input.commitmentId);
    const commitment = (await transaction.get(reference)).data();
    if (!commitment) throw new ApiError('commitmentNotFound');
    if (commitment.proposerUid === uid) throw new ApiError('ownCommitment');
    transaction.update(reference, { status: 'active' });
    return {};
  }),
);

/** Declines or withdraws a proposal, or ends an active commitment. Its events stay in the feed. */
export const endCommitment = defineUserOperation('endCommitment', (input, uid) =>
  runMemberTransaction(input.partnershipId, uid, async (transaction) => {
    transaction.delete(getCommitments(input.partnershipId).doc(input.commitmentId));
    return {};
  }),
);
