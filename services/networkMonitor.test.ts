import { addNetworkStateListener } from 'expo-network';

import { createNetworkMonitor } from './networkMonitor';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: () => Promise.resolve({ isConnected: false }),
}));

function startMonitor() {
  const monitor = createNetworkMonitor();
  monitor.subscribe(() => {});
  return monitor;
}

it('reads the initial state', async () => {
  const monitor = startMonitor();

  await Promise.resolve();

  expect(monitor.isOnline()).toBe(false);
});

it('prefers an event that arrives during the initial read', async () => {
  const monitor = startMonitor();

  addNetworkStateListener.mock.lastCall[0]({ isConnected: true });
  await Promise.resolve();

  expect(monitor.isOnline()).toBe(true);
});
