import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { RowContent } from '~/components/common/RowContent';
import { TextLink } from '~/components/common/TextLink';
import type { InstrumentId } from '~/domain/instruments';
import { useRecords } from '~/hooks/useCollection';
import { assessmentResultStore } from '~/stores/assessmentResults';

import { describeInstrument } from './assessmentLabels';
import { openInstrumentPage } from './assessmentNavigation';
import { ResultRow } from './ResultRow';

export function InstrumentCard({ instrument }: { instrument: InstrumentId }) {
  const { t } = useTranslation();
  const name = t(`assessments.instruments.${instrument}.shortName`);
  const lastResult = useRecords(assessmentResultStore).findLast(
    (result) => result.instrument === instrument,
  );

  return (
    <Card variant="record">
      <View className="-my-3">
        <RowContent {...describeInstrument(instrument)}>
          <Button
            size="compact"
            variant="outlined"
            className="min-w-20"
            label={t('common.start')}
            accessibilityLabel={`${t('common.start')} ${name}`}
            onPress={() => openInstrumentPage('about', instrument)}
          />
        </RowContent>
        {lastResult && (
          <>
            <Divider bold />
            <ResultRow result={lastResult} />
            <Divider bold />
            <TextLink
              label={t('assessments.history.link')}
              accessibilityLabel={t('assessments.history.linkLabel', { name })}
              onPress={() => openInstrumentPage('history', instrument)}
            />
          </>
        )}
      </View>
    </Card>
  );
}
