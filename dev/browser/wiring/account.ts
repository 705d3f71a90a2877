import type { AppConfig } from '~/services/appConfig';
import { createServerClients } from '~/services/createServerClients';
import { loadAuthSdk } from '~/services/firebase';
import { createNetworkMonitor } from '~/services/networkMonitor';
import { createPasskeyAuthenticator } from '~/services/passkeyAuthenticator';

export function createBrowserAccountServices(config: AppConfig) {
  return {
    ...createServerClients(config, () => loadAuthSdk().browserLocalPersistence),
    networkMonitor: createNetworkMonitor(),
    passkeyAuthenticator: createPasskeyAuthenticator(config),
  };
}
