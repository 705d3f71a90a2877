import { createFakeAuthClient } from '../fakeAuthClient';
import { createFakeFunctionClient } from '../fakeFunctionClient';
import { createFakeNetworkMonitor } from '../fakeNetworkMonitor';

export function createFakeAccountServices() {
  return {
    authClient: createFakeAuthClient(),
    functionClient: createFakeFunctionClient(),
    networkMonitor: createFakeNetworkMonitor(),
  };
}
