import { useServices } from '~/context/ServicesContext';
import { exportBackup } from '~/stores/backupExport';
import { exportStatusStore } from '~/stores/exportStatus';

import { useToday } from './useToday';

/** Returns a function that writes the export file and opens the share sheet with it. */
export function useExport(): () => Promise<void> {
  const { fileSharer, photoStore } = useServices();
  const today = useToday();

  return async function shareExport() {
    const file = fileSharer.createJsonFile(`cirro-export-${today}.json`);
    const lastExport = await exportBackup(photoStore, file.appendText);
    await file.share();
    await exportStatusStore.updateValue({ lastExport });
  };
}
