import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { roundAssessmentScore, type AssessmentResult } from '~/domain/assessments';
import { INSTRUMENTS } from '~/domain/instruments';
import type { Unsaved } from '~/domain/records';
import { useToday } from '~/hooks/useToday';
import { formatRelativeDate } from '~/utils/dateFormats';

import { formatHeadline } from './assessmentLabels';
import { RangeScale } from './RangeScale';

export function ScoreCard({ result }: { result: Unsaved<AssessmentResult> }) {
  const { t } = useTranslation();
  const today = useToday();
  const { instrument, localDate, total, rangeLabel } = result;

  return (
    <Card variant="record">
      <AppText variant="secondary" color="textMuted">
        {t('assessments.result.caption', {
          name: t(`assessments.instruments.${instrument}.shortName`),
          date: formatRelativeDate(localDate, today),
        })}
      </AppText>
      <View accessible className="flex-row items-baseline gap-2">
        <AppText variant="display" color="accent">
          {roundAssessmentScore(total)}
        </AppText>
        <AppText color="textMuted">
          {t('assessments.result.outOf', { max: INSTRUMENTS[instrument].scoring.max })}
        </AppText>
      </View>
      <AppText role="heading" variant="section">
        {formatHeadline(result)}
      </AppText>
      <RangeScale instrument={instrument} rangeLabel={rangeLabel} />
    </Card>
  );
}
