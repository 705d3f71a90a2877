import { createStore } from 'zustand/vanilla';

import type { NetworkMonitor } from '~/services/networkMonitor';

export function createFakeNetworkMonitor(): NetworkMonitor & {
  setIsOnline(isOnline: boolean): void;
} {
  const store = createStore<boolean>(() => true);
  return { isOnline: store.getState, subscribe: store.subscribe, setIsOnline: store.setState };
}
