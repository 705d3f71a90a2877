import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import { BarChart } from '~/components/common/BarChart';
import { Card } from '~/components/common/Card';
import { roundAssessmentScore, type AssessmentResult } from '~/domain/assessments';
import { INSTRUMENTS, type InstrumentId } from '~/domain/instruments';
import { formatDate } from '~/utils/dateFormats';

const MAX_BAR_COUNT = 6;

interface ScoreTrendCardProps {
  instrument: InstrumentId;
  results: AssessmentResult[];
}

/** The latest of `results`, which must ascend by date, as bars on the instrument's whole scale. */
export function ScoreTrendCard({ instrument, results }: ScoreTrendCardProps) {
  const { t } = useTranslation();
  const recentResults = results.slice(-MAX_BAR_COUNT);
  const totals = recentResults.map(({ total }) => roundAssessmentScore(total));

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="button">
        {t('assessments.history.trendTitle')}
      </AppText>
      <BarChart
        bars={recentResults.map(({ id, total, localDate }) => ({
          id,
          label: formatDate(localDate, 'dayMonthShort'),
          value: roundAssessmentScore(total),
        }))}
        maxValue={INSTRUMENTS[instrument].scoring.max}
      />
      <AppText variant="secondary" color="textMuted">
        {t('assessments.history.trendSummary', {
          count: totals.length,
          first: totals[0],
          last: totals.at(-1),
        })}
      </AppText>
    </Card>
  );
}
