import { noop } from 'es-toolkit/function/noop';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useServices } from '~/context/ServicesContext';
import { recordSession } from '~/stores/session';

import { useForegroundCount } from './useForegroundCount';
import { useSession } from './useSession';

/** Starts Firebase only if the profile names an account, and keeps `authUid` equal to its uid. */
export function useSessionSync(): void {
  const { authClient } = useServices();
  const { user } = useStore(authClient.store);
  const { status } = useSession();
  const foregroundCount = useForegroundCount();

  useEffect(() => {
    if (status === 'loading') void authClient.restoreSession();
  }, [authClient, status]);

  useEffect(() => {
    // A failed write is repeated on the next return to the foreground.
    if (user !== undefined) recordSession(user?.uid).catch(noop);
  }, [user, foregroundCount]);
}
