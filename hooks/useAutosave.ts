import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '~/utils/toast';

import { useAppStateChange } from './useAppStateChange';

const AUTOSAVE_DELAY_MS = 500;

/**
 * Saves the latest value passed to `scheduleSave` within 500 ms, and at once when the app leaves
 * the foreground or the component unmounts. A value whose save failed stays pending for `flush`.
 */
export function useAutosave<Value>(save: (value: Value) => Promise<unknown>) {
  const { t } = useTranslation();
  const [status, setStatus] = useState<'saved' | 'pending' | 'failed'>('saved');
  const pendingRef = useRef<{ value: Value }>(undefined);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  /** Saves the pending value now. Resolves to false if the save failed. */
  async function flush(): Promise<boolean> {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = undefined;
    const pending = pendingRef.current;
    if (!pending) return true;

    try {
      await save(pending.value);
    } catch {
      setStatus('failed');
      showToast(t('common.saveFailed'), 'danger');
      return false;
    }
    if (pendingRef.current === pending) {
      pendingRef.current = undefined;
      setStatus('saved');
    }
    return true;
  }

  function scheduleSave(value: Value) {
    pendingRef.current = { value };
    setStatus((current) => (current === 'failed' ? current : 'pending'));
    // The timeout is not restarted, so continuous typing is saved too.
    timeoutRef.current ??= setTimeout(flush, AUTOSAVE_DELAY_MS);
  }

  const flushOnUnmount = useEffectEvent(flush);
  useEffect(() => () => void flushOnUnmount(), []);
  useAppStateChange((state) => {
    if (state !== 'active') void flush();
  });

  return { status, scheduleSave, flush };
}
