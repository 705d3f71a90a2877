import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '~/context/ServicesContext';
import { buildCountRequest } from '~/domain/partnerCounts';
import { getRequestErrorCode } from '~/domain/requestErrors';
import type { FunctionClient } from '~/services/functionClient';
import { habitStore } from '~/stores/habits';
import { removeQueuedCount } from '~/stores/partnerSharing';
import { listPartnerships, partnershipStore } from '~/stores/partnerships';
import { MS_PER_MINUTE } from '~/utils/dates';
import { createTaskQueue } from '~/utils/taskQueue';

import { useForegroundCount } from './useForegroundCount';
import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * MS_PER_MINUTE;

function findNextCount(uid: string | undefined) {
  const partnership = listPartnerships(uid).find(({ queuedCounts }) => queuedCounts.length > 0);
  return { partnership, queuedCount: partnership?.queuedCounts[0] };
}

/** Sends or drops the first queued count. Rejects, and keeps the count, if a retry can succeed. */
async function sendNextCount(functionClient: FunctionClient, uid: string): Promise<void> {
  const { partnership, queuedCount } = findNextCount(uid);
  if (!partnership || !queuedCount) return;

  const request = buildCountRequest(partnership, queuedCount, habitStore.getRecords());
  try {
    if (request) await functionClient.callFunction('sendPartnerEvent', request);
  } catch (error) {
    const errorCode = getRequestErrorCode(error);
    if (errorCode === 'partnershipNotFound') return partnershipStore.remove([partnership.id]);
    if (errorCode !== 'commitmentNotFound' && errorCode !== 'dateOutOfRange') throw error;
  }
  await removeQueuedCount(partnership.id, queuedCount.sequenceNumber);
}

/** Sends queued counts in order while signed in and online. It opens no Firestore listener. */
export function usePartnerCountSync(): void {
  const { functionClient } = useServices();
  const { user } = useSession();
  const isOnline = useIsOnline();
  const foregroundCount = useForegroundCount();
  // A request is awaited, not aborted, so that a later count cannot overtake it.
  const [enqueueTask] = useState(createTaskQueue);
  const nextCountKey = useStore(
    partnershipStore.store,
    useShallow(() => {
      const { partnership, queuedCount } = findNextCount(user?.uid);
      return queuedCount && [partnership?.id, queuedCount.sequenceNumber];
    }),
  );

  useEffect(() => {
    if (!user || !isOnline || !nextCountKey) return;
    const { uid } = user;
    let isActive = true;
    let retryTimeout: ReturnType<typeof setTimeout> | undefined;

    function startAttempt(retryDelayMs: number) {
      enqueueTask(async () => {
        if (isActive) await sendNextCount(functionClient, uid);
      }).catch(() => {
        const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
        if (isActive) retryTimeout = setTimeout(() => startAttempt(nextDelayMs), retryDelayMs);
      });
    }

    startAttempt(INITIAL_RETRY_DELAY_MS);
    return () => {
      isActive = false;
      clearTimeout(retryTimeout);
    };
  }, [functionClient, enqueueTask, user, isOnline, nextCountKey, foregroundCount]);
}
