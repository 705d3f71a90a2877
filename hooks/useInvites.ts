import { useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import type { PendingInvite } from '~/functions/src/contracts/invites';

import { useFunctionQuery } from './useFunctionQuery';

/** The pending invites, and the one that is on screen. */
export function useInvites(partnerCount: number) {
  const { functionClient } = useServices();
  const { data, errorCode, reload } = useFunctionQuery('listInvites');
  const [selectedInvite, selectInvite] = useState<PendingInvite>();
  const [previousPartnerCount, setPreviousPartnerCount] = useState(partnerCount);

  // A new partner may have used an invite.
  if (partnerCount !== previousPartnerCount) {
    setPreviousPartnerCount(partnerCount);
    selectInvite(undefined);
    reload();
  }

  async function createInvite(signal: AbortSignal) {
    selectInvite(await functionClient.callFunction('createInvite', {}, signal));
    reload();
  }

  async function cancelInvite(code: string, signal: AbortSignal) {
    await functionClient.callFunction('cancelInvite', { code }, signal).finally(reload);
    selectInvite(undefined);
  }

  return {
    pendingInvites: data?.invites ?? [],
    errorCode,
    reload,
    selectedInvite,
    selectInvite,
    createInvite,
    cancelInvite,
  };
}
