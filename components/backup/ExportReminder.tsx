import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { TextLink } from '~/components/common/TextLink';
import { isExportReminderDue } from '~/domain/backup/exportStatus';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSingleton } from '~/hooks/useCollection';
import { useStoreSnapshotOnFocus } from '~/hooks/useStoreSnapshotOnFocus';
import { dismissExportReminder, exportStatusStore } from '~/stores/exportStatus';
import { healthSummaryStore } from '~/stores/health';
import { restorableCollections } from '~/stores/registry';

function readReminderState() {
  const status = exportStatusStore.getValue();
  const recordLists = restorableCollections
    // Health totals arrive many days at a time, and the phone's health store has them too.
    .filter((collection) => collection !== healthSummaryStore)
    .map((collection) => collection.getRecords());
  return { status, isDue: isExportReminderDue(recordLists, status) };
}

export function ExportReminder() {
  const { t } = useTranslation();
  const status = useSingleton(exportStatusStore);
  const snapshot = useStoreSnapshotOnFocus(readReminderState);
  const dismissal = useAsyncAction(dismissExportReminder);

  // A dismissal or an export changes `status` before the next snapshot.
  if (!snapshot?.isDue || snapshot.status !== status) return null;
  return (
    <ListGroup>
      <View>
        <RowContent
          icon={Share}
          tone="primary"
          title={t('backup.reminder.title')}
          subtitle={t('backup.reminder.message')}
        />
        <View className="-mt-3 mb-1 flex-row flex-wrap gap-x-6 pl-[52px]">
          <TextLink
            label={t('backup.reminder.action')}
            onPress={() => router.navigate('/settings/export')}
          />
          <TextLink
            color="textMuted"
            label={t('backup.reminder.dismiss')}
            onPress={dismissal.run}
          />
        </View>
      </View>
    </ListGroup>
  );
}
