import type { StoredRecord } from '~/domain/records';

import { aiConsentStore } from './aiConsent';
import { partnershipStore } from './partnerships';
import type { Collection } from './persistence/Collection';
import { profileStore } from './profile';

/** The collections whose records belong to the signed-in account and end with its session. */
const SESSION_COLLECTIONS: readonly Collection<StoredRecord>[] = [aiConsentStore, partnershipStore];

async function clearSessionCollections(): Promise<void> {
  for (const collection of SESSION_COLLECTIONS) {
    const records = await collection.loadRecords();
    await collection.remove(records.map(({ id }) => id));
  }
}

/**
 * Stores `uid` as the signed-in account, or none if it is undefined. The profile is written last,
 * so the next start repeats an interrupted removal of the previous account's records.
 */
export async function recordSession(uid: string | undefined): Promise<void> {
  const previousUid = profileStore.getValue().authUid;
  const isOtherAccount = previousUid !== undefined && previousUid !== uid;
  if (uid === undefined || isOtherAccount) await clearSessionCollections();
  if (uid !== previousUid) {
    await profileStore.updateValue({ anonymous: uid === undefined, authUid: uid });
  }
}
