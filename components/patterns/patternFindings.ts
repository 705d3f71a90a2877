import { t } from 'i18next';

import { MIN_DAYS_PER_SIDE, type SampleSummary } from '~/domain/patternsComparison';

import type { PatternTopic } from './patternTopics';

export function formatMeanScore({ meanScore }: SampleSummary): string {
  return meanScore?.toFixed(1) ?? t('patterns.noMean');
}

/** Returns the row of each finding, the largest difference first. */
export function listFindings(topics: readonly PatternTopic[]) {
  const findings = topics.flatMap(({ icon, tone, comparisons }) =>
    comparisons.flatMap((comparison) => {
      if (comparison.status !== 'finding') return [];
      const { group, rest, direction, formatFinding } = comparison;
      const title = formatFinding(t(`patterns.directions.${direction}`));
      const subtitle = t('patterns.findingDetail', {
        groupMean: formatMeanScore(group),
        restMean: formatMeanScore(rest),
        groupCount: group.dayCount,
        restCount: rest.dayCount,
      });
      const difference = Math.abs((group.meanScore ?? 0) - (rest.meanScore ?? 0));
      return { difference, row: { icon, tone, title, subtitle } };
    }),
  );
  return findings
    .sort((first, second) => second.difference - first.difference)
    .map(({ row }) => row);
}

/** Says why `topic` has no finding: too few days for any comparison, or too small a difference. */
export function describeMissingFinding({ kind, comparisons }: PatternTopic): string {
  const minimum = MIN_DAYS_PER_SIDE;
  const missingGroupCount = Math.min(...comparisons.map(({ group }) => group.missingDayCount));
  const missingTotalCount = Math.min(
    ...comparisons.map(({ group, rest }) => group.missingDayCount + rest.missingDayCount),
  );

  if (missingTotalCount === 0) return t('patterns.noClearDifference');
  if (kind === 'weekdays' && missingGroupCount > 0) {
    return t('patterns.missingWeeks', { count: missingGroupCount });
  }
  // A habit can be a medication, so the text must not ask for days without it.
  if (kind === 'habit' && missingGroupCount === 0) return t('patterns.rarelyMissed', { minimum });
  return t('patterns.missingDays', { count: missingTotalCount, minimum });
}
