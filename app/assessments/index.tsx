import { useTranslation } from 'react-i18next';

import { InstrumentCard } from '~/components/assessments/InstrumentCard';
import { AppText } from '~/components/common/AppText';
import { LoadingState } from '~/components/common/LoadingState';
import { Screen } from '~/components/common/Screen';
import { INSTRUMENT_IDS } from '~/domain/instruments';
import { useIsLoaded } from '~/hooks/useCollection';
import { assessmentResultStore } from '~/stores/assessmentResults';

export default function AssessmentsRoute() {
  const { t } = useTranslation();
  const isLoaded = useIsLoaded(assessmentResultStore);

  return (
    <Screen title={t('assessments.title')}>
      <AppText color="textMuted">{t('assessments.intro')}</AppText>
      {isLoaded ? (
        INSTRUMENT_IDS.map((instrument) => (
          <InstrumentCard key={instrument} instrument={instrument} />
        ))
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
