import { createHmac } from 'node:crypto';

import { adminFirestore } from '~/dev/backend/adminSdk';
import { createFunctionsEnvironment } from '~/dev/backend/functionsEnvironment';

const SUBCOLLECTION_IDS = ['commitments', 'events'];

export async function readDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}

export async function readCollection(path: string) {
  const { docs } = await adminFirestore.collection(path).get();
  return docs.map((snapshot) => snapshot.data());
}

/** Returns the path of every document in the database whose path or data contains `text`. */
export async function findDocumentsContaining(text: string) {
  const rootCollections = await adminFirestore.listCollections();
  const collectionIds = [...rootCollections.map(({ id }) => id), ...SUBCOLLECTION_IDS];
  const results = await Promise.all(
    collectionIds.map((id) => adminFirestore.collectionGroup(id).get()),
  );
  return results
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify([snapshot.ref.path, snapshot.data()]).includes(text))
    .map((snapshot) => snapshot.ref.path);
}

/** Returns the keyed hash under which the emulated functions store a recipient or a uid. */
export function hashSubject(subject: string) {
  const { HASH_SECRET } = createFunctionsEnvironment();
  return createHmac('sha256', HASH_SECRET).update(subject).digest('hex');
}
