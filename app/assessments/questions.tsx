import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QuestionnaireFlow } from '~/components/assessments/QuestionnaireFlow';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { parseInstrumentId } from '~/domain/instruments';

export default function AssessmentQuestionsRoute() {
  const { t } = useTranslation();
  const instrument = parseInstrumentId(useLocalSearchParams().instrument);

  if (!instrument) return <MissingRecordScreen title={t('assessments.title')} isLoaded />;
  return <QuestionnaireFlow key={instrument} instrument={instrument} />;
}
