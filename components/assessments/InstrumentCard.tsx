import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { Button } from '~/components/common/Button';
import { Card } from '~/components/common/Card';
import { RowContent } from '~/components/common/RowContent';
import { TextLink } from '~/components/common/TextLink';
import { MAX_CHROME_FONT_SCALE } from '~/constants/theme';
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
  const isTextLarge = useWindowDimensions().fontScale > MAX_CHROME_FONT_SCALE;

  const startButton = (
    <Button
      size="compact"
      variant="outlined"
      label={t('common.start')}
      accessibilityLabel={t('assessments.startLabel', { name })}
      onPress={() => openInstrumentPage('about', instrument)}
      className="min-w-20"
    />
  );

  return (
    <Card variant="record">
      <View className="-my-3">
        <RowContent {...describeInstrument(instrument)}>{!isTextLarge && startButton}</RowContent>
        {isTextLarge && <View className="pb-3">{startButton}</View>}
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
