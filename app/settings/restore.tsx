import { useTranslation } from 'react-i18next';

import { FileCard } from '~/components/backup/FileCard';
import { FileSelectionStep } from '~/components/backup/FileSelectionStep';
import { FlowStepScreen } from '~/components/backup/FlowStepScreen';
import { ProgressStep } from '~/components/backup/ProgressStep';
import { RecordCounts } from '~/components/backup/RecordCounts';
import {
  countRestoreChanges,
  describeRestoreError,
  listRestoreFacts,
} from '~/components/backup/restoreLabels';
import { ResultStep } from '~/components/backup/ResultStep';
import { InlineNotice } from '~/components/common/InlineNotice';
import { RemindersOffNotice } from '~/components/reminders/RemindersOffNotice';
import { useServices } from '~/context/ServicesContext';
import { listReminders } from '~/domain/reminders';
import { useFileFlow } from '~/hooks/useFileFlow';
import { useReminderState } from '~/hooks/useReminderState';
import { applyRestore } from '~/stores/backupRestore';
import { planRestore } from '~/stores/backupRestorePlan';
import { formatDate } from '~/utils/dateFormats';
import { toLocalDate } from '~/utils/dates';
import { navigateBack } from '~/utils/navigation';

export default function RestoreRoute() {
  const { t } = useTranslation();
  const { photoStore } = useServices();
  const { plan, ...flow } = useFileFlow((file) => planRestore(file, photoStore));
  const hasReminders = listReminders(useReminderState()).length > 0;
  const header = t('backup.restore.header');

  if (!plan) {
    return (
      <FileSelectionStep
        header={header}
        title={t('backup.restore.title')}
        message={t('backup.restore.message')}
        facts={listRestoreFacts()}
        errorMessage={flow.readError ? describeRestoreError(flow.readError) : undefined}
        isPending={flow.isReading}
        onSelect={flow.selectFile}
      />
    );
  }
  if (flow.isWriting) {
    const title = t('backup.restore.progressTitle');
    return <ProgressStep header={header} title={title} progress={flow.progress} />;
  }

  const counts = countRestoreChanges(plan);
  if (flow.writeStatus === 'complete') {
    return (
      <ResultStep
        header={header}
        title={t('backup.restore.resultTitle')}
        message={t('backup.restore.resultMessage')}
      >
        {hasReminders && <RemindersOffNotice />}
        <RecordCounts counts={counts} />
      </ResultStep>
    );
  }

  const hasChanges = Object.values(counts).some((count) => count > 0);
  const date = formatDate(toLocalDate(new Date(plan.exportedAt)), 'dayMonthYear');
  const handleRestore = () =>
    flow.writePlan((onProgress) => applyRestore(plan, photoStore, onProgress));
  return (
    <FlowStepScreen
      header={header}
      title={hasChanges ? t('backup.restore.previewTitle') : t('backup.flow.nothingNew')}
      stepIndex={1}
      hasWriteFailed={flow.writeStatus === 'failed'}
      onBack={flow.clearFile}
      next={
        hasChanges
          ? { label: t('backup.restore.action'), onPress: handleRestore }
          : { label: t('common.done'), onPress: navigateBack }
      }
    >
      <FileCard fileName={plan.file.name} subtitle={t('backup.restore.exportedAt', { date })} />
      {!plan.isComplete && <InlineNotice tone="warning" message={t('backup.restore.incomplete')} />}
      {plan.invalidCount > 0 && (
        <InlineNotice
          tone="warning"
          message={t('backup.restore.invalid', { count: plan.invalidCount })}
        />
      )}
      <RecordCounts counts={counts} unchangedCount={plan.unchangedCount} />
    </FlowStepScreen>
  );
}
