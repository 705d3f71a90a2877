import { t } from 'i18next';

import type { ExportStatus } from '~/domain/backup/exportStatus';
import { formatRelativeInstant } from '~/utils/dateFormats';
import type { LocalDate } from '~/utils/dates';

export function describeLastExport({ lastExport }: ExportStatus, today: LocalDate): string {
  if (!lastExport) return t('backup.lastExport.never');
  return t(`backup.lastExport.${lastExport.isComplete ? 'complete' : 'incomplete'}`, {
    date: formatRelativeInstant(lastExport.exportedAt, today),
  });
}
