import { noop } from 'es-toolkit/function/noop';
import { once } from 'es-toolkit/function/once';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { createStore } from 'zustand/vanilla';

/** Reports the system's connection state. It makes no request of its own. */
export interface NetworkMonitor {
  /** True until the system reports otherwise. */
  isOnline(): boolean;
  /** Returns a function that unsubscribes. */
  subscribe(listener: () => void): () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  const store = createStore<NetworkState>(() => ({}));

  const startMonitoring = once(() => {
    addNetworkStateListener((state) => store.setState(state));
    // An event that arrived during this read is more recent than its result.
    getNetworkStateAsync().then((state) => store.setState({ ...state, ...store.getState() }), noop);
  });

  return {
    isOnline: () => store.getState().isConnected !== false,
    subscribe(listener) {
      startMonitoring();
      return store.subscribe(listener);
    },
  };
}
