import { t } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';

import type { CategoryCounts } from '~/components/backup/RecordCounts';
import type { RowContentProps } from '~/components/common/RowContent';
import { ImportError } from '~/domain/import/importError';
import { findDateRange, type ImportSource, type ParsedImport } from '~/domain/import/importFile';
import { hasLongNote } from '~/domain/import/moodRecords';
import { countImportedLogs, type ImportPlan } from '~/stores/dataImport';
import { formatDate } from '~/utils/dateFormats';

export function listImportInstructions(source: ImportSource): RowContentProps[] {
  return [
    {
      icon: Share,
      tone: 'primary',
      title: t('dataImport.select.exportTitle'),
      subtitle: t(`dataImport.sources.${source}.instruction`),
    },
    {
      icon: Smartphone,
      tone: 'info',
      title: t('dataImport.select.save.title'),
      subtitle: t('dataImport.select.save.subtitle'),
    },
    {
      icon: Eye,
      tone: 'success',
      title: t('dataImport.select.preview.title'),
      subtitle: t('dataImport.select.preview.subtitle'),
    },
  ];
}

/** Returns undefined for `ambiguousDateOrder`, which is a question and has its own step. */
export function describeImportError(error: unknown, source: ImportSource): string | undefined {
  if (!(error instanceof ImportError)) return t('backup.flow.readFailed');
  if (error.code === 'ambiguousDateOrder') return undefined;
  return t(`dataImport.errors.${error.code}`, {
    name: t(`dataImport.sources.${source}.name`),
    line: error.details.line,
  });
}

export function describeDateRange(parsedImport: ParsedImport): string | undefined {
  const range = findDateRange(parsedImport);
  if (!range) return undefined;
  const startDate = formatDate(range.startDate, 'dayMonthYear');
  const endDate = formatDate(range.endDate, 'dayMonthYear');
  return startDate === endDate
    ? endDate
    : t('dataImport.preview.dateRange', { startDate, endDate });
}

export function countImportChanges(plan: ImportPlan): CategoryCounts {
  return {
    moodEntries: plan.newEntries.length,
    journalEntries: plan.newEntries.filter(hasLongNote).length,
    habits: plan.newHabits.length,
    habitLogs: countImportedLogs([...plan.newHabits, ...plan.existingHabits]),
  };
}
