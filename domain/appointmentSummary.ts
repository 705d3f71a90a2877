import { mean } from 'es-toolkit/math/mean';
import { sum } from 'es-toolkit/math/sum';
import { z } from 'zod';

import { getRangeStartDate, listDatesEndingOn, type LocalDate } from '~/utils/dates';

import { findPreviousResult, type AssessmentResult } from './assessments';
import { listHabitOutcomes } from './habitOutcomes';
import type { HealthMetric, HealthSummary } from './health';
import { INSTRUMENT_IDS } from './instruments';
import { sortJournalEntries, type JournalEntry } from './journal';
import { calculateDailyMeans, countFeelings } from './moodStatistics';
import type { PatternRecords } from './patternsInput';
import { recordSchema, sliceByDateRange } from './records';

export const SUMMARY_DAY_COUNTS = [14, 30, 90] as const;
/** In the order of the document. */
export const SUMMARY_SECTION_IDS = [
  'note',
  'mood',
  'assessments',
  'habits',
  'health',
  'journal',
] as const;
const MAX_FEELING_COUNT = 6;

export type SummarySectionId = (typeof SUMMARY_SECTION_IDS)[number];

interface SummaryOptions {
  dayCount: (typeof SUMMARY_DAY_COUNTS)[number];
  sectionIds: readonly SummarySectionId[];
}

export const DEFAULT_SUMMARY_OPTIONS: SummaryOptions = {
  dayCount: 30,
  sectionIds: SUMMARY_SECTION_IDS.filter((id) => id !== 'journal'),
};

export const appointmentNoteSchema = recordSchema.extend({ text: z.string() });

export interface SummaryRecords extends PatternRecords {
  /** In ascending order. */
  assessmentResults: readonly AssessmentResult[];
  journalEntries: readonly JournalEntry[];
  note: string;
}

export type SummaryData = ReturnType<typeof collectSummaryData>;

/** Reads route parameters. A missing or invalid value gives the default. */
export function parseSummaryOptions(params: Record<string, unknown>): SummaryOptions {
  const requestedIds = String(params.sectionIds).split(',');
  const sectionIds = SUMMARY_SECTION_IDS.filter((id) => requestedIds.includes(id));
  const dayCount = SUMMARY_DAY_COUNTS.find((count) => count === Number(params.dayCount));
  return {
    dayCount: dayCount ?? DEFAULT_SUMMARY_OPTIONS.dayCount,
    sectionIds: sectionIds.length > 0 ? sectionIds : DEFAULT_SUMMARY_OPTIONS.sectionIds,
  };
}

/** Returns undefined if no day has a value. A day without a value is not counted as 0. */
export function aggregateHealthMetric(summaries: readonly HealthSummary[], metric: HealthMetric) {
  const values = summaries.flatMap((summary) => summary[metric] ?? []);
  if (values.length === 0) return undefined;
  return { dayCount: values.length, dailyMean: mean(values), total: sum(values) };
}

/** Selects and aggregates the records of the `dayCount` dates that end with `today`. */
export function collectSummaryData(records: SummaryRecords, dayCount: number, today: LocalDate) {
  const startDate = getRangeStartDate(today, dayCount);
  const isInRange = (date: LocalDate) => date >= startDate && date <= today;
  const moodEntries = sliceByDateRange(records.moodEntries, startDate, today);
  const results = sliceByDateRange(records.assessmentResults, startDate, today).reverse();
  const habitOutcomes = listHabitOutcomes(records.habits, records.habitLogs, startDate, today);

  return {
    startDate,
    endDate: today,
    dates: listDatesEndingOn(today, dayCount),
    note: records.note.trim(),
    moodEntryCount: moodEntries.length,
    dailyMeans: calculateDailyMeans(moodEntries),
    feelingCounts: countFeelings(moodEntries).slice(0, MAX_FEELING_COUNT),
    // By instrument, newest first. `previousResult` can be older than `startDate`.
    assessments: INSTRUMENT_IDS.flatMap((id) =>
      results.filter(({ instrument }) => instrument === id),
    ).map((result) => ({
      result,
      previousResult: findPreviousResult(records.assessmentResults, result),
    })),
    habitOutcomes: habitOutcomes.filter(({ dueDates }) => dueDates.length > 0),
    healthSummaries: records.healthSummaries.filter(({ date }) => isInRange(date)),
    journalEntries: sortJournalEntries(
      records.journalEntries.filter(({ localDate }) => isInRange(localDate)),
    ),
  };
}
