import { isEqual } from 'es-toolkit/predicate/isEqual';

import {
  buildPartnership,
  getServerFields,
  partnershipSchema,
  type Partnership,
  type ServerDocument,
} from '~/domain/partnerships';
import type { PartnershipDocument } from '~/functions/src/contracts/partnerships';
import { compareStrings } from '~/utils/arrays';
import { createTaskQueue } from '~/utils/taskQueue';

import { Collection } from './persistence/Collection';

/** Only `storePartnerships` inserts. Other writes use `update`, which rejects after a sign-out. */
export const partnershipStore = new Collection({
  name: 'partnerships',
  schema: partnershipSchema,
  portability: 'exportOnly',
  getPartitionKey: (partnership) => partnership.id,
  // A completion on Today needs the sharing toggles.
  startupPartitionCount: Infinity,
});

// Each snapshot is compared with the stored result of the previous one.
const enqueueSnapshot = createTaskQueue();

/** Returns the partnerships of the account `uid`, oldest first. */
export function listPartnerships(uid: string | undefined): Partnership[] {
  return partnershipStore
    .getRecords()
    .filter(({ ownUid }) => ownUid === uid)
    .sort((first, second) => compareStrings(first.createdAt, second.createdAt));
}

async function updateIfChanged(id: string, fields: Partial<Partnership>): Promise<void> {
  const partnership = partnershipStore.findRecord(id);
  if (!partnership || isEqual(partnership, { ...partnership, ...fields })) return;
  await partnershipStore.update(id, () => fields);
}

/** Replaces the stored list with the server's `documents`, and keeps the sharing state of each. */
export function storePartnerships(
  uid: string,
  documents: readonly ServerDocument<PartnershipDocument>[],
  isSessionActive: () => boolean,
): Promise<void> {
  const activeIds = documents.map(({ id }) => id);

  return enqueueSnapshot(async () => {
    if (!isSessionActive()) return;
    const obsoleteIds = partnershipStore
      .getRecords()
      .filter(({ id, ownUid }) => ownUid !== uid || !activeIds.includes(id))
      .map(({ id }) => id);
    await partnershipStore.remove(obsoleteIds);

    for (const document of documents) {
      if (partnershipStore.findRecord(document.id)) {
        await updateIfChanged(document.id, getServerFields(document.data, uid));
      } else if (isSessionActive()) {
        await partnershipStore.save(buildPartnership(document, uid));
      }
    }
    // A sign-out does not remove a record whose insertion was still in progress.
    if (!isSessionActive()) await partnershipStore.remove(activeIds);
  });
}

/** Does nothing if the partnership is no longer stored. */
export function storeSubcollection(
  partnershipId: string,
  fields: Pick<Partnership, 'commitments'> | Pick<Partnership, 'events'>,
): Promise<void> {
  return enqueueSnapshot(() => updateIfChanged(partnershipId, fields));
}
