import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '~/dev/backend/addresses';

/** Uses the rules that the running emulator loaded from firestore.rules. */
export function createRulesEnvironment() {
  setLogLevel('silent');
  return initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host: LOOPBACK_HOST, port: EMULATOR_PORTS.firestore },
  });
}
