import { mean } from 'es-toolkit/math/mean';
import { useTranslation } from 'react-i18next';

import { AppText } from '~/components/common/AppText';
import type { LocalDate } from '~/utils/dates';

/** The text alternative of a chart of `dailyMeans`. */
export function MoodChartSummary({ dailyMeans }: { dailyMeans: ReadonlyMap<LocalDate, number> }) {
  const { t } = useTranslation();
  const scores = [...dailyMeans.values()];

  return (
    <AppText variant="secondary" color="textMuted" className="mt-2 text-center">
      {scores.length === 0
        ? t('mood.chart.empty')
        : t('mood.chart.summary', { count: scores.length, mean: mean(scores).toFixed(1) })}
    </AppText>
  );
}
