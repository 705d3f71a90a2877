// The `firebase` package as the app uses it, with the app's own queries.
import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import * as firestoreSdk from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '~/dev/backend/addresses';
import type { Login } from '~/dev/backend/emulatorClient';
import { createPartnerQueries } from '~/services/partnerQueries';

const { connectFirestoreEmulator, getFirestore, setLogLevel } = firestoreSdk;

// The SDK logs every denied write, including the expected ones.
setLogLevel('silent');

/** Signs in a new client and returns its Firestore instance, which is subject to the rules. */
export async function connectClient(credentials: Login | { customToken: string }) {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, randomUUID());
  const auth = getAuth(app);
  connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.auth}`, {
    disableWarnings: true,
  });
  const firestore = getFirestore(app);
  connectFirestoreEmulator(firestore, LOOPBACK_HOST, EMULATOR_PORTS.firestore);

  if ('customToken' in credentials) await signInWithCustomToken(auth, credentials.customToken);
  else await signInWithEmailAndPassword(auth, credentials.email, credentials.password);
  return firestore;
}

export async function disconnectClients() {
  await Promise.all(getApps().map(deleteApp));
}

export const { queryPartnerships, queryCommitments, queryFeed } =
  createPartnerQueries(firestoreSdk);
