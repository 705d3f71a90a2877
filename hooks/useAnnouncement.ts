import { useEffect } from 'react';

import { announceMessage } from '~/utils/toast';

/** Has the screen reader speak each new `message`. Unlike `aria-live`, it works on iOS too. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
