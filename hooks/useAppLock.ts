import { noop } from 'es-toolkit/function/noop';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '~/context/ServicesContext';
import { hasLockTimeoutExpired } from '~/domain/appLock';
import { appLockStore, isAppLockEnabled } from '~/stores/appLock';

import { useAppStateChange } from './useAppStateChange';

/** Locks at start and after a minute in the background. The state `inactive` never counts. */
export function useAppLock() {
  const { deviceLock } = useServices();
  const isEnabled = useStore(appLockStore.store, isAppLockEnabled);
  const [needsAuthentication, setNeedsAuthentication] = useState(isEnabled);
  const [isInBackground, setIsInBackground] = useState(false);
  const backgroundStartMsRef = useRef<number>(undefined);

  useAppStateChange((state) => {
    if (state === 'background' && isEnabled) {
      backgroundStartMsRef.current ??= Date.now();
      setIsInBackground(true);
    }
    if (state === 'active') {
      const startMs = backgroundStartMsRef.current;
      if (startMs !== undefined && hasLockTimeoutExpired(startMs, Date.now())) {
        setNeedsAuthentication(true);
      }
      backgroundStartMsRef.current = undefined;
      setIsInBackground(false);
    }
  });

  useEffect(() => {
    if (!isEnabled) return;
    deviceLock.hideAppSwitcherPreview().catch(noop);
    return () => void deviceLock.showAppSwitcherPreview().catch(noop);
  }, [deviceLock, isEnabled]);

  function unlockApp() {
    // Android's passcode prompt is another activity, and its result can arrive before `active`.
    if (backgroundStartMsRef.current !== undefined) backgroundStartMsRef.current = Date.now();
    setNeedsAuthentication(false);
  }

  return {
    isLocked: isEnabled && needsAuthentication,
    // Hiding in the background keeps the content out of the first frame after a resume.
    isContentHidden: isEnabled && (needsAuthentication || isInBackground),
    unlockApp,
  };
}
