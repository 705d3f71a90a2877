import AsyncStorage from '@react-native-async-storage/async-storage';

import type { AppConfig } from '../appConfig';
import { createServerClients } from '../createServerClients';
import { loadAuthSdk } from '../firebase';
import { createNetworkMonitor } from '../networkMonitor';

export function createAccountServices(config: AppConfig) {
  return {
    ...createServerClients(config, () => loadAuthSdk().getReactNativePersistence(AsyncStorage)),
    networkMonitor: createNetworkMonitor(),
  };
}
