import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';

import { useServices } from '~/context/ServicesContext';
import { abortAllReplies } from '~/stores/activeReplies';
import { pendingRevocationStore } from '~/stores/aiConsent';

import { useRecord } from './useCollection';
import { useForegroundCount } from './useForegroundCount';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

/** Stops running replies when the session ends, and sends a pending revocation to the server. */
export function useAiConsentSync(): void {
  const { consentClient } = useServices();
  const uid = useSession().user?.uid;
  const revocation = useRecord(pendingRevocationStore, uid);
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();

  useEffect(() => abortAllReplies, [uid]);

  useEffect(() => {
    if (!revocation || !isOnline) return;
    const { id, providerName, updatedAt } = revocation;
    const controller = new AbortController();
    // A failure is retried on the next reconnection or return to the foreground.
    consentClient
      .saveConsent(id, { granted: false, providerName, updatedAt }, controller.signal)
      .then(() => pendingRevocationStore.remove([id]))
      .catch(noop);
    return () => controller.abort();
  }, [consentClient, revocation, isOnline, foregroundCount]);
}
