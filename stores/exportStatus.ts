import { exportStatusSchema } from '~/domain/backup/exportStatus';

import { SingletonCollection } from './persistence/SingletonCollection';

export const exportStatusStore = new SingletonCollection({
  name: 'exportStatus',
  schema: exportStatusSchema,
  portability: 'deviceOnly',
  defaults: {},
});

export function dismissExportReminder(): Promise<void> {
  return exportStatusStore.updateValue({ reminderDismissedAt: new Date().toISOString() });
}
