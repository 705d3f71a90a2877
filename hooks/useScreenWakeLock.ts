import { useEffect, useId } from 'react';

import { useServices } from '~/context/ServicesContext';

/** Keeps the screen on while `isActive`. */
export function useScreenWakeLock(isActive: boolean): void {
  const { screenWakeLock } = useServices();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return;
    screenWakeLock.acquire(tag);
    return () => screenWakeLock.release(tag);
  }, [isActive, screenWakeLock, tag]);
}
