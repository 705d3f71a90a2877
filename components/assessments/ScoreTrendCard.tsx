import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '~/components/common/AppText';
import { Card } from '~/components/common/Card';
import { roundAssessmentScore, type AssessmentResult } from '~/domain/assessments';
import { INSTRUMENTS } from '~/domain/instruments';
import { formatDate } from '~/utils/dateFormats';

const MAX_BAR_COUNT = 6;
const TRACK_HEIGHT = 112;

/** The latest of `results`, which must ascend by date, as bars on the instrument's whole scale. */
export function ScoreTrendCard({ results }: { results: AssessmentResult[] }) {
  const { t } = useTranslation();
  const recentResults = results.slice(-MAX_BAR_COUNT);
  const totals = recentResults.map(({ total }) => roundAssessmentScore(total));

  return (
    <Card className="gap-3">
      <AppText role="heading" variant="button">
        {t('assessments.history.trendTitle')}
      </AppText>
      <View aria-hidden className="flex-row">
        {recentResults.map(({ id, instrument, total, localDate }) => (
          <View key={id} className="flex-1 items-center gap-1.5">
            <AppText variant="secondary" font="semibold" color="accent" allowFontScaling={false}>
              {roundAssessmentScore(total)}
            </AppText>
            <View
              className="w-7 justify-end overflow-hidden rounded-[10px] bg-primaryTint"
              style={{ height: TRACK_HEIGHT }}
            >
              <View
                className="rounded-[10px] bg-accent"
                style={{ height: (TRACK_HEIGHT * total) / INSTRUMENTS[instrument].scoring.max }}
              />
            </View>
            <AppText
              variant="label"
              color="textMuted"
              allowFontScaling={false}
              className="px-1 text-center"
            >
              {formatDate(localDate, 'dayMonthShort')}
            </AppText>
          </View>
        ))}
      </View>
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
