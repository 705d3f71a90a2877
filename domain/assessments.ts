import { mean } from 'es-toolkit/math/mean';
import { round } from 'es-toolkit/math/round';
import { sum } from 'es-toolkit/math/sum';
import { z } from 'zod';

import { compareStrings } from '~/utils/arrays';
import { toLocalDate } from '~/utils/dates';

import { INSTRUMENT_IDS, INSTRUMENTS, RANGE_LABELS, type InstrumentId } from './instruments';
import { instantSchema, localDateSchema, recordSchema, type Unsaved } from './records';

export const assessmentResultSchema = recordSchema.extend({
  instrument: z.enum(INSTRUMENT_IDS),
  /** The `value` of the chosen option of each item. */
  answers: z.array(z.int()),
  /** Unrounded. Display it through `roundAssessmentScore`. */
  total: z.number().nonnegative(),
  rangeLabel: z.enum(RANGE_LABELS),
  selfHarmFlag: z.boolean(),
  takenAt: instantSchema,
  localDate: localDateSchema,
});

export type AssessmentResult = z.infer<typeof assessmentResultSchema>;
type AssessmentScore = Pick<AssessmentResult, 'total' | 'rangeLabel' | 'selfHarmFlag'>;

function assertValidAnswers(instrument: InstrumentId, answers: readonly number[]): void {
  const { items, options } = INSTRUMENTS[instrument];
  if (answers.length !== items.length) {
    throw new RangeError(`answers.length must be ${items.length}, received ${answers.length}`);
  }

  const values = options.map(({ value }) => value);
  const invalidIndex = answers.findIndex((answer) => !values.includes(answer));
  if (invalidIndex !== -1) {
    throw new RangeError(
      `answers[${invalidIndex}] must be one of ${values.join(', ')}, received ${answers[invalidIndex]}`,
    );
  }
}

/** `answers` may be incomplete. */
export function hasSelfHarmAnswer(instrument: InstrumentId, answers: readonly number[]): boolean {
  const { selfHarmItemIndex } = INSTRUMENTS[instrument];
  return answers.some((answer, index) => index === selfHarmItemIndex && answer > 0);
}

/** Throws a RangeError if an answer is missing or is not the value of an option. */
export function scoreAssessment(
  instrument: InstrumentId,
  answers: readonly number[],
): AssessmentScore {
  assertValidAnswers(instrument, answers);
  const { scoring, ranges } = INSTRUMENTS[instrument];
  const total = scoring.method === 'sum' ? sum(answers) : mean(answers);
  const range = ranges.reduce((lower, higher) => (total >= higher.min ? higher : lower));
  return { total, rangeLabel: range.label, selfHarmFlag: hasSelfHarmAnswer(instrument, answers) };
}

export function buildAssessmentResult(
  id: string,
  instrument: InstrumentId,
  answers: number[],
  now: Date,
): Unsaved<AssessmentResult> {
  return {
    id,
    instrument,
    answers,
    ...scoreAssessment(instrument, answers),
    takenAt: now.toISOString(),
    localDate: toLocalDate(now),
  };
}

/** Selects the advice that follows a result. A self-harm answer outranks any total. */
export function selectAdvice({
  instrument,
  total,
  rangeLabel,
  selfHarmFlag,
}: Unsaved<AssessmentResult>) {
  if (selfHarmFlag) return 'selfHarm';
  if (rangeLabel === 'high') return 'exhausted';
  return total >= (INSTRUMENTS[instrument].followUpThreshold ?? Infinity) ? 'followUp' : 'lower';
}

/** Rounds a total, or a difference of totals, for display. */
export function roundAssessmentScore(score: number): number {
  return round(score, 1);
}

export function compareAssessmentResults(
  first: AssessmentResult,
  second: AssessmentResult,
): number {
  return (
    compareStrings(first.localDate, second.localDate) ||
    compareStrings(first.takenAt, second.takenAt)
  );
}

/** Returns the last earlier result of the same instrument. `results` must be in ascending order. */
export function findPreviousResult(
  results: readonly AssessmentResult[],
  { instrument, takenAt }: Unsaved<AssessmentResult>,
): AssessmentResult | undefined {
  return results.findLast((result) => result.instrument === instrument && result.takenAt < takenAt);
}
