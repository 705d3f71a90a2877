// The Admin SDK, connected to the emulators. It is not subject to firestore.rules.
import { getApps, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from './addresses';
import { METADATA_ENVIRONMENT } from './metadataEnvironment';

Object.assign(process.env, METADATA_ENVIRONMENT, {
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}`,
});

const app = getApps()[0] ?? initializeApp({ projectId: PROJECT_ID });

export const adminAuth = getAuth(app);
export const adminFirestore = getFirestore(app);
