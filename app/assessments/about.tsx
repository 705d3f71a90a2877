import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InstrumentDetails } from '~/components/assessments/InstrumentDetails';
import { Button } from '~/components/common/Button';
import { MissingRecordScreen } from '~/components/common/MissingRecordScreen';
import { Screen } from '~/components/common/Screen';
import { parseInstrumentId } from '~/domain/instruments';

export default function AssessmentAboutRoute() {
  const { t } = useTranslation();
  const instrument = parseInstrumentId(useLocalSearchParams().instrument);

  if (!instrument) return <MissingRecordScreen title={t('assessments.title')} isLoaded />;
  return (
    <Screen
      title={t(`assessments.instruments.${instrument}.shortName`)}
      footer={
        <Button
          label={t('assessments.about.start')}
          onPress={() =>
            router.replace({ pathname: '/assessments/questions', params: { instrument } })
          }
        />
      }
    >
      <InstrumentDetails instrument={instrument} />
    </Screen>
  );
}
