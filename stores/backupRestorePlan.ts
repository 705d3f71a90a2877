import { difference } from 'es-toolkit/array/difference';
import { intersection } from 'es-toolkit/array/intersection';

import { readBackup, type BackupIndex } from '~/domain/backup/backupReader';
import type { StoredRecord } from '~/domain/records';
import type { ReadableFile } from '~/utils/readableFile';

import type { CollectionRecords } from './bulkOperations';
import { goalStore, listUnattachedPhotos } from './goals';
import { loadAllStores } from './hydration';
import type { Collection } from './persistence/Collection';
import { FORMAT_VERSION } from './persistence/database';
import { profileStore } from './profile';
import { collections } from './registry';

export interface PhotoWriter {
  listNames(): Promise<string[]>;
  writeBase64(name: string, base64: string): Promise<void>;
}

export interface RestorePlan extends Pick<BackupIndex, 'exportedAt' | 'isComplete' | 'photoNames'> {
  file: ReadableFile;
  /** The records that the phone lacks or has in an older version. */
  changes: CollectionRecords[];
  missingPhotoNames: ReadonlySet<string>;
  /** The crisis region that was chosen on the exporting phone. */
  region: string | undefined;
  /** Records that the phone has in the same or a newer version. */
  unchangedCount: number;
  /** Records that fail their schema or belong to an unknown collection. */
  invalidCount: number;
}

/** Returns the newest of `records` for each id, unless the stored record is at least as new. */
function selectNewerRecords(collection: Collection<StoredRecord>, records: StoredRecord[]) {
  const recordsById = new Map<string, StoredRecord>();
  for (const record of records) {
    const newestRecord = recordsById.get(record.id) ?? collection.findRecord(record.id);
    if (record.updatedAt > (newestRecord?.updatedAt ?? '')) recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** Returns the attachments, of stored and incoming goals, that have no intact file. */
async function listMissingPhotos(changes: CollectionRecords[], photoWriter: PhotoWriter) {
  const incomingGoals = changes
    .filter(({ collection }) => collection === goalStore)
    .flatMap(({ records }) => records.map((record) => goalStore.definition.schema.parse(record)));
  const goals = [...goalStore.getRecords(), ...incomingGoals];
  const fileNames = await photoWriter.listNames();
  // A file that no goal has yet may be the partial write of an interrupted restore.
  const intactNames = difference(fileNames, listUnattachedPhotos(fileNames));
  return difference(
    goals.flatMap((goal) => goal.attachments),
    intactNames,
  );
}

/** Validates `file` and compares it with the stores. It writes nothing. */
export async function planRestore(
  file: ReadableFile,
  photoWriter: PhotoWriter,
): Promise<RestorePlan> {
  const { collections: valuesByName, ...backup } = await readBackup(file, FORMAT_VERSION);
  await loadAllStores();
  const changes: CollectionRecords[] = [];
  let unchangedCount = 0;
  let invalidCount = 0;

  for (const [name, values] of Object.entries(valuesByName)) {
    const collection = collections.find(({ definition }) => definition.name === name);
    if (!collection) invalidCount += values.length;
    if (collection?.definition.portability !== 'restorable') continue;

    const { schema } = collection.definition;
    const validRecords = values.flatMap((value) => schema.safeParse(value).data ?? []);
    const records = selectNewerRecords(collection, validRecords);
    invalidCount += values.length - validRecords.length;
    unchangedCount += new Set(validRecords.map(({ id }) => id)).size - records.length;
    changes.push({ collection, records });
  }

  const missingNames = await listMissingPhotos(changes, photoWriter);
  const missingPhotoNames = new Set(intersection(backup.photoNames, missingNames));
  const { name, schema } = profileStore.definition;
  const region = schema.safeParse(valuesByName[name]?.[0]).data?.region;
  return { ...backup, file, changes, missingPhotoNames, region, unchangedCount, invalidCount };
}
