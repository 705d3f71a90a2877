import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/common/Button';
import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { UnreadableDataNotice } from '~/components/common/UnreadableDataNotice';
import { buildSummaryDocument, type SummaryDocument } from '~/components/summary/summaryDocument';
import { renderSummaryHtml } from '~/components/summary/summaryHtml';
import { SummaryPreview } from '~/components/summary/SummaryPreview';
import { useServices } from '~/context/ServicesContext';
import {
  collectSummaryData,
  parseSummaryOptions,
  type SummaryRecords,
} from '~/domain/appointmentSummary';
import { useAsyncAction } from '~/hooks/useAsyncAction';
import { useStoreSnapshotOnFocus } from '~/hooks/useStoreSnapshotOnFocus';
import { useToday } from '~/hooks/useToday';
import { appointmentNoteStore } from '~/stores/appointmentNote';
import { assessmentResultStore } from '~/stores/assessmentResults';
import { journalEntryStore } from '~/stores/journalEntries';
import { getPatternRecords } from '~/stores/patternRecords';
import { showToast } from '~/utils/toast';

function getSummaryRecords(): SummaryRecords {
  return {
    ...getPatternRecords(),
    assessmentResults: assessmentResultStore.getRecords(),
    journalEntries: journalEntryStore.getRecords(),
    note: appointmentNoteStore.getValue().text,
  };
}

export default function SummaryPreviewRoute() {
  const { t } = useTranslation();
  const { fileSharer } = useServices();
  const today = useToday();
  const { dayCount, sectionIds } = parseSummaryOptions(useLocalSearchParams());
  const records = useStoreSnapshotOnFocus(getSummaryRecords);
  const data = records && collectSummaryData(records, dayCount, today);

  const sharing = useAsyncAction(
    async (document: SummaryDocument) =>
      fileSharer.sharePdf(`cirro-summary-${today}.pdf`, renderSummaryHtml(document)),
    () => showToast(t('summary.shareFailed'), 'danger'),
  );

  const document = data && buildSummaryDocument(data, sectionIds);
  const shareButton = document && (
    <Button
      icon={Share}
      label={t('summary.share')}
      isPending={sharing.isPending}
      onPress={() => sharing.run(document)}
    />
  );
  return (
    <Screen title={t('summary.preview')} footer={shareButton}>
      <UnreadableDataNotice />
      {document ? <SummaryPreview document={document} /> : <LoadingState />}
    </Screen>
  );
}
