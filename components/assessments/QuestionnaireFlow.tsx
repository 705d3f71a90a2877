import { DiscardDialog } from '~/components/common/DiscardDialog';
import type { InstrumentId } from '~/domain/instruments';
import { useQuestionnaire } from '~/hooks/useQuestionnaire';

import { QuestionScreen } from './QuestionScreen';
import { ResultScreen } from './ResultScreen';

export function QuestionnaireFlow({ instrument }: { instrument: InstrumentId }) {
  const questionnaire = useQuestionnaire(instrument);
  const { result, hasSaveFailed, saveResult, guard } = questionnaire;

  return (
    <>
      {result ? (
        <ResultScreen
          result={result}
          onRetrySave={hasSaveFailed ? () => saveResult(result) : undefined}
        />
      ) : (
        <QuestionScreen questionnaire={questionnaire} />
      )}
      <DiscardDialog guard={guard} />
    </>
  );
}
