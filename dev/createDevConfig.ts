import type { AppConfig } from '~/services/appConfig';

import { EMULATOR_PORTS, PROJECT_ID } from './backend/addresses';

/** Points the real Firebase and HTTP clients at the emulators on `host`. */
export function createDevConfig(host: string): AppConfig {
  return {
    firebase: { apiKey: PROJECT_ID, projectId: PROJECT_ID, appId: PROJECT_ID },
    functionsUrl: `http://${host}:${EMULATOR_PORTS.functions}/${PROJECT_ID}/us-central1`,
    // The local backend's passkeys belong to `localhost`, which only the browser preview can use.
    passkeyDomain: host === 'localhost' ? host : undefined,
    endpoints: {
      authUrl: `http://${host}:${EMULATOR_PORTS.auth}`,
      firestoreHost: host,
      firestorePort: EMULATOR_PORTS.firestore,
    },
  };
}
