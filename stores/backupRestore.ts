import { parsePhotoText } from '~/domain/backup/backupReader';
import { scanBackup } from '~/domain/backup/backupScanner';

import type { PhotoWriter, RestorePlan } from './backupRestorePlan';
import {
  enqueueBulkOperation,
  mergeInBatches,
  type CollectionRecords,
  type ProgressListener,
} from './bulkOperations';
import { exportStatusStore } from './exportStatus';
import { habitStore } from './habits';
import { profileStore } from './profile';
import { restorableCollections } from './registry';

/** Replaces `shared` of each incoming habit with the phone's value, which is false by default. */
function keepSharingSettings({ collection, records }: CollectionRecords): CollectionRecords {
  if (collection !== habitStore) return { collection, records };
  const isShared = (id: string) => habitStore.findRecord(id)?.shared ?? false;
  return {
    collection,
    records: records.map((habit) => ({ ...habit, shared: isShared(habit.id) })),
  };
}

/** True if the phone has no record of its own from before `instant`, as on a new phone. */
function areAllRecordsNewer(instant: string): boolean {
  return restorableCollections.every((collection) =>
    collection.getRecords().every(({ updatedAt }) => updatedAt > instant),
  );
}

/** Photos are written first, so an interruption never leaves a goal without its photos. */
export function applyRestore(
  { file, changes, photoNames, missingPhotoNames, region, exportedAt, isComplete }: RestorePlan,
  photoWriter: PhotoWriter,
  onProgress?: ProgressListener,
): Promise<void> {
  const photoWeight = missingPhotoNames.size > 0 ? 0.5 : 0;

  async function writeMissingPhoto(escapedText: string, photoIndex: number) {
    const name = photoNames[photoIndex];
    if (!name || !missingPhotoNames.has(name)) return;
    await photoWriter.writeBase64(name, parsePhotoText(escapedText));
  }

  return enqueueBulkOperation(async () => {
    const isLastExport = !exportStatusStore.getValue().lastExport && areAllRecordsNewer(exportedAt);
    if (missingPhotoNames.size > 0) {
      await scanBackup(file, {
        onPhoto: writeMissingPhoto,
        onProgress: (progress) => onProgress?.(progress * photoWeight),
      });
    }
    await mergeInBatches(changes.map(keepSharingSettings), (progress) =>
      onProgress?.(photoWeight + progress * (1 - photoWeight)),
    );
    if (region && !profileStore.getValue().region) await profileStore.updateValue({ region });
    if (isLastExport)
      await exportStatusStore.updateValue({ lastExport: { exportedAt, isComplete } });
  });
}
