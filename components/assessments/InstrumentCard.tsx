import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { AppText } from '~/components/common/AppText';
import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { RowContent } from '~/components/common/RowContent';
import { TextLink } from '~/components/common/TextLink';
import type { InstrumentId } from '~/domain/instruments';
import { useRecords } from '~/hooks/useCollection';
import { assessmentResultStore } from '~/stores/assessmentResults';

import { describeInstrument } from './assessmentLabels';
import { openInstrumentPage } from './assessmentNavigation';
import { RangeScale } from './RangeScale';
import { ResultRow } from './ResultRow';

export function InstrumentCard({ instrument }: { instrument: InstrumentId }) {
  const { t } = useTranslation();
  const name = t(`assessments.instruments.${instrument}.shortName`);
  const lastResult = useRecords(assessmentResultStore).findLast(
    (result) => result.instrument === instrument,
  );

  return (
    <Card variant="record">
      <View className="-mt-3">
        <RowContent {...describeInstrument(instrument)} />
      </View>
      {lastResult ? (
        <>
          <Divider bold />
          <ResultRow result={lastResult} />
          {!lastResult.selfHarmFlag && (
            <View className="-mt-3">
              <RangeScale {...lastResult} />
            </View>
          )}
        </>
      ) : (
        <AppText variant="compact">
          {t(`assessments.instruments.${instrument}.description`)}
        </AppText>
      )}
      <View className="mt-3 flex-row flex-wrap items-center gap-x-5">
        {lastResult && (
          <View>
            <TextLink
              label={t('assessments.history.link')}
              accessibilityLabel={t('assessments.history.linkLabel', { name })}
              onPress={() => openInstrumentPage('history', instrument)}
            />
          </View>
        )}
        <Button
          size="compact"
          variant="outlined"
          label={t('common.start')}
          accessibilityLabel={t('assessments.startLabel', { name })}
          onPress={() => openInstrumentPage('about', instrument)}
          className="grow"
        />
      </View>
    </Card>
  );
}
