import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '~/utils/toast';

/**
 * Wraps `action` for use as an event handler. `run` ignores calls while one is pending and never
 * rejects: it passes the error to `onError`, or shows the "couldn't save" toast without one.
 */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
  onError?: (error: unknown) => void,
) {
  const { t } = useTranslation();
  const [isPending, setIsPending] = useState(false);
  // State changes on the next render, which is too late for a double tap.
  const isPendingRef = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch (error) {
      if (onError) onError(error);
      else showToast(t('common.saveFailed'), 'danger');
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending };
}
