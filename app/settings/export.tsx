import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { describeLastExport } from '~/components/backup/exportLabels';
import { RestoreRow } from '~/components/backup/RestoreRow';
import { Button } from '~/components/common/Button';
import { EmptyState } from '~/components/common/EmptyState';
import { InlineNotice } from '~/components/common/InlineNotice';
import { ListGroup } from '~/components/common/ListGroup';
import { RowContent } from '~/components/common/RowContent';
import { Screen } from '~/components/common/Screen';
import { Tag } from '~/components/common/Tag';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useSingleton } from '~/hooks/useCollection';
import { useExport } from '~/hooks/useExport';
import { useToday } from '~/hooks/useToday';
import { exportStatusStore } from '~/stores/exportStatus';
import { showToast } from '~/utils/toast';

const FACTS = [
  { id: 'contents', icon: FileText, tone: 'info' },
  { id: 'privacy', icon: LockOpen, tone: 'warning' },
] as const;

export default function ExportRoute() {
  const { t } = useTranslation();
  const today = useToday();
  const status = useSingleton(exportStatusStore);
  const isComplete = status.lastExport?.isComplete;
  const exporting = useAsyncAction(useExport(), () =>
    showToast(t('backup.export.failed'), 'danger'),
  );

  return (
    <Screen
      title={t('backup.export.header')}
      footer={
        <Button
          icon={Share}
          label={t('backup.export.action')}
          isPending={exporting.isPending}
          onPress={exporting.run}
        />
      }
    >
      {isComplete === false && (
        <InlineNotice
          tone="warning"
          title={t('backup.export.incomplete.title')}
          message={t('backup.export.incomplete.message')}
        />
      )}
      <UnreadableDataNotice />
      <EmptyState title={t('backup.export.title')} message={t('backup.export.message')}>
        <View aria-live="polite" className="items-center">
          <Tag
            tone={isComplete ? 'success' : 'primary'}
            label={describeLastExport(status, today)}
          />
        </View>
      </EmptyState>
      <ListGroup>
        {FACTS.map(({ id, ...badge }) => (
          <RowContent
            key={id}
            {...badge}
            title={t(`backup.export.${id}.title`)}
            subtitle={t(`backup.export.${id}.subtitle`)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <RestoreRow />
      </ListGroup>
    </Screen>
  );
}
