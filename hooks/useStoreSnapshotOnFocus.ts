import { useIsFocused } from 'expo-router';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/vanilla/shallow';

import { subscribeToStores } from '~/stores/hydration';
import { collections } from '~/stores/registry';

/** Longer than a screen transition. */
const SNAPSHOT_DELAY_MS = 350;

function areStoresLoaded(): boolean {
  return collections.every(({ store }) => store.getState().isLoaded);
}

/**
 * Calls the stable function `readStores` shortly after each focus, once every store is loaded. It
 * does not follow later writes, so it adds nothing to the cost of a save on another screen.
 */
export function useStoreSnapshotOnFocus<Snapshot>(
  readStores: () => Snapshot,
): Snapshot | undefined {
  const isFocused = useIsFocused();
  const isLoaded = useSyncExternalStore(subscribeToStores, areStoresLoaded);
  const [snapshot, setSnapshot] = useState<Snapshot>();

  useEffect(() => {
    if (!isFocused || !isLoaded) return;
    const timeout = setTimeout(() => {
      const next = readStores();
      setSnapshot((previous) => (shallow(previous, next) ? previous : next));
    }, SNAPSHOT_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [isFocused, isLoaded, readStores]);

  return snapshot;
}
