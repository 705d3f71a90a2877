import { mean } from 'es-toolkit/math/mean';
import { t } from 'i18next';

import { formatHeadline } from '~/components/assessments/assessmentLabels';
import { HEALTH_METRICS } from '~/components/health/healthMetrics';
import { formatFeeling } from '~/components/mood/moodLabels';
import {
  aggregateHealthMetric,
  type SummaryData,
  type SummarySectionId,
} from '~/domain/appointmentSummary';
import { roundAssessmentScore } from '~/domain/assessments';
import { INSTRUMENTS } from '~/domain/instruments';
import { convertHtmlToText } from '~/domain/journalHtml';
import { formatDate } from '~/utils/dateFormats';

export type SummaryChart = Pick<SummaryData, 'dates' | 'dailyMeans'>;

export interface SummaryRow {
  label: string;
  value?: string;
  /** Emphasised, and shown before `detail`. */
  warning?: string;
  detail?: string;
  /** Text that the user wrote. */
  body?: string;
}

export interface SectionContent {
  text?: string;
  chart?: SummaryChart;
  rows: SummaryRow[];
}

function buildMoodSection(data: SummaryData): SectionContent {
  const { dates, dailyMeans, moodEntryCount, feelingCounts } = data;
  if (moodEntryCount === 0) return { rows: [] };

  const detail = feelingCounts
    .map(({ feeling, count }) =>
      t('summary.document.feeling', { name: formatFeeling(feeling), count }),
    )
    .join(', ');
  return {
    text: t('summary.document.mood', {
      mean: mean([...dailyMeans.values()]).toFixed(1),
      count: moodEntryCount,
      recordedDayCount: dailyMeans.size,
      dayCount: dates.length,
    }),
    chart: { dates, dailyMeans },
    rows: detail ? [{ label: t('summary.document.feelings'), detail }] : [],
  };
}

function describeResult({ result, previousResult }: SummaryData['assessments'][number]): string {
  const headline = formatHeadline(result);
  if (!previousResult) return t('summary.document.change.first', { headline });

  const change = roundAssessmentScore(result.total - previousResult.total);
  const date = formatDate(previousResult.localDate, 'dayMonthYear');
  if (change === 0) return t('summary.document.change.same', { headline, date });
  const direction = change > 0 ? 'higher' : 'lower';
  return t(`summary.document.change.${direction}`, {
    headline,
    date,
    difference: Math.abs(change),
  });
}

function listAssessmentRows({ assessments }: SummaryData): SummaryRow[] {
  return assessments.map((assessment) => {
    const { instrument, localDate, total, selfHarmFlag } = assessment.result;
    return {
      label: t('assessments.result.caption', {
        name: t(`assessments.instruments.${instrument}.shortName`),
        date: formatDate(localDate, 'dayMonth'),
      }),
      value: t('summary.document.score', {
        total: roundAssessmentScore(total),
        max: INSTRUMENTS[instrument].scoring.max,
      }),
      warning: selfHarmFlag ? t('summary.document.selfHarm') : undefined,
      detail: describeResult(assessment),
    };
  });
}

function listHabitRows({ habitOutcomes }: SummaryData): SummaryRow[] {
  return habitOutcomes.map(({ habit, dueDates, doneDates }) => ({
    label: habit.title,
    value: t('summary.document.habitDays', { doneCount: doneDates.length, count: dueDates.length }),
    detail: t(`summary.document.habitDirections.${habit.direction}`),
  }));
}

function listHealthRows({ healthSummaries }: SummaryData): SummaryRow[] {
  return HEALTH_METRICS.flatMap(({ metric, formatValue }): SummaryRow | [] => {
    const aggregate = aggregateHealthMetric(healthSummaries, metric);
    if (!aggregate) return [];
    const { dayCount, dailyMean, total } = aggregate;
    const label = t(`health.metrics.${metric}`);
    const detail = t('summary.document.healthMean', { count: dayCount });
    if (metric === 'stateOfMindValence') return { label, value: formatValue(dailyMean), detail };
    return {
      label,
      value: formatValue(Math.round(dailyMean)),
      detail: t('summary.document.healthTotal', { detail, total: formatValue(total) }),
    };
  });
}

function listJournalRows({ journalEntries }: SummaryData): SummaryRow[] {
  return journalEntries.map(({ title, localDate, bodyHtml }) => {
    const date = formatDate(localDate, 'weekdayDayMonth');
    return { label: title ?? date, detail: title && date, body: convertHtmlToText(bodyHtml) };
  });
}

export const SECTION_BUILDERS: Record<SummarySectionId, (data: SummaryData) => SectionContent> = {
  note: ({ note }) => ({ text: note, rows: [] }),
  mood: buildMoodSection,
  assessments: (data) => ({ rows: listAssessmentRows(data) }),
  habits: (data) => ({ rows: listHabitRows(data) }),
  health: (data) => ({ rows: listHealthRows(data) }),
  journal: (data) => ({ rows: listJournalRows(data) }),
};
