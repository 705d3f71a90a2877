import { uniq } from 'es-toolkit/array/uniq';

import { writeBackup, type AppendText, type BackupSource } from '~/domain/backup/backupWriter';

import { enqueueBulkOperation } from './bulkOperations';
import { goalStore } from './goals';
import { loadAllStores } from './hydration';
import { FORMAT_VERSION } from './persistence/database';
import { collections } from './registry';

interface PhotoReader {
  readBase64(name: string): Promise<string | undefined>;
}

const exportedCollections = collections.filter(
  ({ definition }) => definition.portability !== 'deviceOnly',
);

function hasUnexportableRecords(): boolean {
  return exportedCollections.some(({ store }) => store.getState().unreadableCount > 0);
}

/** Passes the export file to `appendText` in parts. The result says whether it is complete. */
export function exportBackup(photoReader: PhotoReader, appendText: AppendText) {
  return enqueueBulkOperation(async () => {
    await loadAllStores();
    const source: BackupSource = {
      formatVersion: FORMAT_VERSION,
      exportedAt: new Date().toISOString(),
      collections: exportedCollections.map((collection) => ({
        name: collection.definition.name,
        records: collection.getRecords(),
      })),
      hasUnreadableRecords: hasUnexportableRecords(),
      photoNames: uniq(goalStore.getRecords().flatMap((goal) => goal.attachments)),
      readPhoto: (name) => photoReader.readBase64(name).catch(() => undefined),
    };
    return writeBackup(source, appendText);
  });
}
