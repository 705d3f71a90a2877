import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ResultScreen } from '~/components/assessments/ResultScreen';
import { DeleteButton } from '~/components/common/DeleteButton';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { useIsLoaded, useRecord } from '~/hooks/useCollection';
import { useLastDefined } from '~/hooks/useLastDefined';
import { useNavigateWhenFocused } from '~/hooks/useNavigateWhenFocused';
import { assessmentResultStore } from '~/stores/assessmentResults';
import { navigateBack } from '~/utils/navigation';

export default function AssessmentResultRoute() {
  const { t } = useTranslation();
  const navigateWhenFocused = useNavigateWhenFocused();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const result = useLastDefined(useRecord(assessmentResultStore, id));
  const isLoaded = useIsLoaded(assessmentResultStore);

  if (!result)
    return <MissingRecordScreen title={t('assessments.result.title')} isLoaded={isLoaded} />;
  return (
    <ResultScreen
      result={result}
      deleteButton={
        <DeleteButton
          label={t('assessments.delete.label')}
          dialogTitle={t('assessments.delete.title')}
          dialogMessage={t('assessments.delete.message')}
          onDelete={() =>
            assessmentResultStore.remove([result.id]).then(() => navigateWhenFocused(navigateBack))
          }
        />
      }
    />
  );
}
