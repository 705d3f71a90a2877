import { createRouter } from '../http/operations.ts';
import { acceptCommitment, endCommitment, proposeCommitment } from './commitments.ts';
import { setDisplayName } from './displayNames.ts';
import { acceptInvite, previewInvite } from './inviteAcceptance.ts';
import { cancelInvite, createInvite, listInvites } from './invites.ts';
import { sendPartnerEvent } from './partnerEvents.ts';
import { endPartnership } from './partnerships.ts';

export const partnershipRouter = createRouter([
  setDisplayName,
  createInvite,
  listInvites,
  cancelInvite,
  previewInvite,
  acceptInvite,
  endPartnership,
  proposeCommitment,
  acceptCommitment,
  endCommitment,
  sendPartnerEvent,
]);
