import { EMULATOR_PORTS, LOOPBACK_HOST } from './addresses';

/** Google clients probe a cloud metadata address unless both variables are set. */
export const METADATA_ENVIRONMENT = {
  METADATA_SERVER_DETECTION: 'none',
  GCE_METADATA_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
};
