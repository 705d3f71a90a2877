import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '~/context/ServicesContext';
import type { RequestErrorCode } from '~/domain/requestErrors';
import type { PartnerClient } from '~/services/partnerClient';
import {
  listPartnerships,
  partnershipStore,
  storePartnerships,
  storeSubcollection,
} from '~/stores/partnerships';

import { useSession } from './useSession';

export interface PartnershipSync {
  /** True once the server's list of partnerships has been stored. */
  isSynced: boolean;
  errorCode: RequestErrorCode | undefined;
  retry(): void;
}

function subscribeToSubcollections(
  partnerClient: PartnerClient,
  partnershipId: string,
  onFailure: () => void,
): (() => void)[] {
  function onError(errorCode: RequestErrorCode) {
    // The partnerships subscription reports a lost connection and an ended partnership.
    if (errorCode === 'internal') onFailure();
  }

  return [
    partnerClient.subscribeToCommitments(partnershipId, {
      onData(documents) {
        const commitments = documents.map(({ id, data }) => ({ id, ...data }));
        storeSubcollection(partnershipId, { commitments }).catch(onFailure);
      },
      onError,
    }),
    partnerClient.subscribeToFeed(partnershipId, 1, {
      onData: (events) => void storeSubcollection(partnershipId, { events }).catch(onFailure),
      onError,
    }),
  ];
}

/** Keeps the stored partnerships equal to the server's while the caller is mounted. */
export function usePartnershipSync(): PartnershipSync {
  const { authClient, partnerClient } = useServices();
  const { user } = useSession();
  const [isSynced, setIsSynced] = useState(false);
  const [errorCode, setErrorCode] = useState<RequestErrorCode>();
  const [hasFailed, setHasFailed] = useState(false);
  const [retryCount, setRetryCount] = useState(0);
  const partnershipIds = useStore(
    partnershipStore.store,
    useShallow(() => listPartnerships(user?.uid).map(({ id }) => id)),
  );

  useEffect(() => {
    if (!user) return;
    const isSessionActive = () => authClient.store.getState().user?.uid === user.uid;
    return partnerClient.subscribeToPartnerships(user.uid, {
      onData(documents) {
        setErrorCode(undefined);
        storePartnerships(user.uid, documents, isSessionActive).then(
          () => setIsSynced(true),
          () => setHasFailed(true),
        );
      },
      onError: setErrorCode,
    });
  }, [authClient, partnerClient, user, retryCount]);

  useEffect(() => {
    const unsubscribers = partnershipIds.flatMap((id) =>
      subscribeToSubcollections(partnerClient, id, () => setHasFailed(true)),
    );
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [partnerClient, partnershipIds, user, retryCount]);

  function retry() {
    setErrorCode(undefined);
    setHasFailed(false);
    setRetryCount((count) => count + 1);
  }

  return { isSynced, errorCode: errorCode ?? (hasFailed ? 'internal' : undefined), retry };
}
