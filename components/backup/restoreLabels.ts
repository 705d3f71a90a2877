import { t } from 'i18next';
import Eye from 'lucide-react-native/icons/eye';
import Layers from 'lucide-react-native/icons/layers';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { BackupError } from '~/domain/backup/backupFormat';
import type { RestorePlan } from '~/stores/backupRestorePlan';

import { getRecordCategory, type CategoryCounts } from './RecordCounts';

const FACTS = [
  { id: 'preview', icon: Eye, tone: 'primary' },
  { id: 'merge', icon: Layers, tone: 'info' },
  { id: 'privacy', icon: ShieldCheck, tone: 'success' },
] as const;

export function listRestoreFacts() {
  return FACTS.map(({ id, ...badge }) => ({
    ...badge,
    title: t(`backup.restore.facts.${id}.title`),
    subtitle: t(`backup.restore.facts.${id}.subtitle`),
  }));
}

export function describeRestoreError(error: unknown): string {
  return error instanceof BackupError
    ? t(`backup.restore.errors.${error.code}`)
    : t('backup.flow.readFailed');
}

export function countRestoreChanges({ changes, missingPhotoNames }: RestorePlan): CategoryCounts {
  const counts: CategoryCounts = { photos: missingPhotoNames.size };
  for (const { collection, records } of changes) {
    const category = getRecordCategory(collection.definition.name);
    counts[category] = (counts[category] ?? 0) + records.length;
  }
  return counts;
}
