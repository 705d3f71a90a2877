// The `firebase` package as the app uses it, with the queries that docs/server.md prescribes.
import { randomUUID } from 'node:crypto';

import { deleteApp, getApps, initializeApp } from 'firebase/app';
import {
  connectAuthEmulator,
  getAuth,
  signInWithCustomToken,
  signInWithEmailAndPassword,
} from 'firebase/auth';
import {
  collection,
  connectFirestoreEmulator,
  getFirestore,
  limit,
  orderBy,
  query,
  setLogLevel,
  where,
  type Firestore,
} from 'firebase/firestore';

import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '~/dev/backend/addresses';
import type { Login } from '~/dev/backend/emulatorClient';
import { FEED_PAGE_SIZE } from '~/functions/src/contracts/partnerEvents';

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

export function queryPartnerships(firestore: Firestore, uid: string) {
  return query(
    collection(firestore, 'partnerships'),
    where('memberUids', 'array-contains', uid),
    where('status', '==', 'active'),
    orderBy('createdAt'),
  );
}

export function queryCommitments(firestore: Firestore, partnershipId: string) {
  const commitments = collection(firestore, 'partnerships', partnershipId, 'commitments');
  return query(commitments, orderBy('createdAt'));
}

export function queryFeed(firestore: Firestore, partnershipId: string) {
  const events = collection(firestore, 'partnerships', partnershipId, 'events');
  return query(events, orderBy('at', 'desc'), limit(FEED_PAGE_SIZE));
}
