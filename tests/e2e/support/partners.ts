import { callFunction, createPartnership } from '~/dev/backend/emulatorClient';
import { shiftDate } from '~/functions/src/contracts/localDates';
import {
  createActiveCommitment,
  createCheckInRequest,
  createCountRequest,
} from '~/tests/server/support/partnerships';
import { createUser } from '~/tests/server/support/users';

import { signInAsNewUser } from './account';

/** Returns the local date of the page, whose time zone can differ from that of the test process. */
export function getPageDate(page) {
  return page.evaluate(() => new Date().toLocaleDateString('en-CA'));
}

/** Signs the open app in as a new user, "Partner A", whose partner is "Partner B". */
export async function signInWithPartner(page) {
  const [inviter, invitee] = await Promise.all([
    signInAsNewUser(page, 'Partner A'),
    createUser('Partner B'),
  ]);
  return { inviter, invitee, partnershipId: await createPartnership(inviter, invitee) };
}

/** Adds an active commitment, two dates of check-ins and counts, and a celebration. */
export async function addPartnerHistory(partners, today) {
  const { inviter, invitee, partnershipId } = partners;
  const commitmentId = await createActiveCommitment(partners);
  const sendEvent = (event, sender) => callFunction('sendPartnerEvent', event, sender);

  for (const sender of [inviter, invitee]) {
    await sendEvent(createCheckInRequest(partnershipId, shiftDate(today, -1)), sender);
  }
  const address = { commitmentId, localDate: today };
  await sendEvent(createCountRequest(partnershipId, 4, address), inviter);
  await sendEvent(createCountRequest(partnershipId, 3, { localDate: today }), invitee);
  await sendEvent(createCheckInRequest(partnershipId, today), invitee);
  await sendEvent(createCountRequest(partnershipId, 3, address), invitee);
  await sendEvent(
    { partnershipId, localDate: today, type: 'celebration', templateId: 'proudOfYou' },
    invitee,
  );
}
