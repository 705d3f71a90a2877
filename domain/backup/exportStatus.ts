import { z } from 'zod';

import { IMPORTED_UPDATED_AT } from '~/domain/import/importedRecord';
import { instantSchema, recordSchema, type StoredRecord } from '~/domain/records';
import { toLocalDate, type LocalDate } from '~/utils/dates';

const REMINDER_DAY_COUNT = 30;

export const exportStatusSchema = recordSchema.extend({
  lastExport: z.object({ exportedAt: instantSchema, isComplete: z.boolean() }).optional(),
  reminderDismissedAt: instantSchema.optional(),
  /** Stands for the time at which imported records were saved, which they do not carry. */
  lastImportedAt: instantSchema.optional(),
});

export type ExportStatus = Omit<z.infer<typeof exportStatusSchema>, keyof StoredRecord>;

type DatedRecord = StoredRecord & { localDate?: LocalDate; date?: LocalDate };

/** True once records of 30 dates were saved after both the last export and the last dismissal. */
export function isExportReminderDue(
  recordLists: readonly (readonly DatedRecord[])[],
  { lastExport, reminderDismissedAt = '', lastImportedAt = '' }: ExportStatus,
): boolean {
  const exportedAt = lastExport?.exportedAt ?? '';
  const dates = new Set<LocalDate>();
  for (const records of recordLists) {
    for (const record of records) {
      const savedAt = record.updatedAt === IMPORTED_UPDATED_AT ? lastImportedAt : record.updatedAt;
      if (savedAt <= exportedAt || savedAt <= reminderDismissedAt) continue;
      dates.add(record.localDate ?? record.date ?? toLocalDate(new Date(record.updatedAt)));
      if (dates.size === REMINDER_DAY_COUNT) return true;
    }
  }
  return false;
}
