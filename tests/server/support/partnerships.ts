import { callFunction, createPartnership } from '~/dev/backend/emulatorClient';

import { getTestDate } from './time';
import { createUser } from './users';

export const COMMITMENT_TERMS = { templateId: 'move', weeklyTarget: 5, weekStartsOn: 1 } as const;

/** Creates two new users, named "Inviter" and "Invitee", who are partners. */
export async function createPartners() {
  const [inviter, invitee] = await Promise.all([createUser('Inviter'), createUser('Invitee')]);
  const partnershipId = await createPartnership(inviter, invitee);
  return { inviter, invitee, partnershipId, partnershipPath: `partnerships/${partnershipId}` };
}

/** Creates a commitment that the inviter proposed and the invitee accepted, and returns its id. */
export async function createActiveCommitment({
  inviter,
  invitee,
  partnershipId,
}: Awaited<ReturnType<typeof createPartners>>) {
  const proposal = { partnershipId, ...COMMITMENT_TERMS };
  const { commitmentId } = await callFunction('proposeCommitment', proposal, inviter);
  await callFunction('acceptCommitment', { partnershipId, commitmentId }, invitee);
  return commitmentId;
}

export function createCountRequest(partnershipId: string, count: number, overrides = {}) {
  const content = { type: 'countUpdate', templateId: 'habitsCompleted', count } as const;
  return { partnershipId, localDate: getTestDate(), ...content, ...overrides };
}

export function createCheckInRequest(partnershipId: string, localDate = getTestDate()) {
  return { partnershipId, localDate, type: 'checkin', templateId: 'checkingIn' } as const;
}
