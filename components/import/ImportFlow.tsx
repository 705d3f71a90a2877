import { useTranslation } from 'react-i18next';

import { FileSelectionStep } from '~/components/backup/FileSelectionStep';
import { RecordCounts } from '~/components/backup/RecordCounts';
import { ResultStep } from '~/components/backup/ResultStep';
import type { DateOrder } from '~/domain/import/dateSpellings';
import { ImportError } from '~/domain/import/importError';
import { readImportFile, type ImportSource } from '~/domain/import/importFile';
import { useFileFlow } from '~/hooks/useFileFlow';
import { useToday } from '~/hooks/useToday';
import { applyImport, planImport } from '~/stores/dataImport';

import { DateOrderStep } from './DateOrderStep';
import { countImportChanges, describeImportError, listImportInstructions } from './importLabels';
import { ImportReview } from './ImportReview';

export function ImportFlow({ source }: { source: ImportSource }) {
  const { t } = useTranslation();
  const today = useToday();
  const { file, plan, readError, ...flow } = useFileFlow(
    async (selectedFile, dateOrder?: DateOrder) =>
      planImport(source, await readImportFile(source, selectedFile, { dateOrder, today })),
  );

  if (readError instanceof ImportError && readError.code === 'ambiguousDateOrder') {
    return (
      <DateOrderStep
        details={readError.details}
        isPending={flow.isReading}
        onAnswer={flow.rereadFile}
        onBack={flow.clearFile}
      />
    );
  }
  if (!file || !plan) {
    return (
      <FileSelectionStep
        header={t('dataImport.header')}
        title={t('dataImport.select.title', { name: t(`dataImport.sources.${source}.name`) })}
        facts={listImportInstructions(source)}
        errorMessage={readError ? describeImportError(readError, source) : undefined}
        isPending={flow.isReading}
        onSelect={flow.selectFile}
      />
    );
  }
  if (flow.writeStatus === 'complete') {
    return (
      <ResultStep
        header={t('dataImport.header')}
        title={t('dataImport.resultTitle')}
        message={t('dataImport.resultMessage')}
      >
        <RecordCounts counts={countImportChanges(plan)} />
      </ResultStep>
    );
  }
  return (
    <ImportReview
      fileName={file.name}
      plan={plan}
      progress={flow.isWriting ? flow.progress : undefined}
      hasWriteFailed={flow.writeStatus === 'failed'}
      onImport={(answers) => flow.writePlan((onProgress) => applyImport(plan, answers, onProgress))}
      onBack={flow.clearFile}
    />
  );
}
