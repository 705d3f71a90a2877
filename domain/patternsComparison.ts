import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';

export const MIN_DAYS_PER_SIDE = 10;
const MIN_STANDARD_ERRORS = 3.5;

// Scores are integers, so identical scores still hide the variance of rounding, 1/12. Without this
// minimum, any difference between two constant samples would be infinitely many standard errors.
const MIN_VARIANCE = 1 / 12;

/** One day's mean score on one side of a comparison. */
export interface Observation {
  score: number;
  isInGroup: boolean;
}

export interface SampleSummary {
  dayCount: number;
  /** Absent when `dayCount` is 0. */
  meanScore?: number;
  /** Days that this side needs to reach `MIN_DAYS_PER_SIDE`. */
  missingDayCount: number;
}

export type Comparison = { group: SampleSummary; rest: SampleSummary } & (
  | { status: 'finding'; direction: 'higher' | 'lower' }
  | { status: 'noClearDifference' }
  | { status: 'notEnoughData'; missingDayCount: number }
);

interface Sample {
  count: number;
  mean: number;
  variance: number;
}

function createSample(observations: readonly Observation[]): Sample {
  const count = observations.length;
  const mean = meanBy(observations, ({ score }) => score);
  const variance = sumBy(observations, ({ score }) => (score - mean) ** 2) / (count - 1);
  return { count, mean, variance: Math.max(variance, MIN_VARIANCE) };
}

function summarizeSample({ count, mean }: Sample): SampleSummary {
  return {
    dayCount: count,
    meanScore: count > 0 ? mean : undefined,
    missingDayCount: Math.max(0, MIN_DAYS_PER_SIDE - count),
  };
}

/**
 * Returns the larger of the Welch and pooled estimates. Welch's is too low when a small sample has
 * similar scores by chance, and the pooled one when the small sample varies more than the large.
 */
function calculateDifferenceVariance(group: Sample, rest: Sample): number {
  const pooledVariance =
    ((group.count - 1) * group.variance + (rest.count - 1) * rest.variance) /
    (group.count + rest.count - 2);
  return Math.max(
    group.variance / group.count + rest.variance / rest.count,
    pooledVariance / group.count + pooledVariance / rest.count,
  );
}

/** Returns the lag-1 autocorrelation of `deviations`, which must have a mean of 0. */
function calculateAutocorrelation(deviations: readonly number[]): number {
  let sumOfSquares = 0;
  let sumOfProducts = 0;
  let previous = 0;
  for (const deviation of deviations) {
    sumOfSquares += deviation * deviation;
    sumOfProducts += deviation * previous;
    previous = deviation;
  }
  return sumOfSquares > Number.EPSILON ? sumOfProducts / sumOfSquares : 0;
}

/**
 * Moods and habits both persist over consecutive days, so unrelated ones coincide more often than
 * independent days would. Returns Bartlett's variance correction for two AR(1) series, at least 1.
 */
function calculateVarianceInflation(
  observations: readonly Observation[],
  group: Sample,
  rest: Sample,
): number {
  const groupFraction = group.count / observations.length;
  const residuals = observations.map(
    ({ score, isInGroup }) => score - (isInGroup ? group : rest).mean,
  );
  const memberships = observations.map(({ isInGroup }) => (isInGroup ? 1 : 0) - groupFraction);
  const product = calculateAutocorrelation(residuals) * calculateAutocorrelation(memberships);
  return Math.max(1, (1 + product) / (1 - product));
}

/** Compares the group's mean score with the rest. `observations` must be in date order. */
export function compareGroupWithRest(observations: readonly Observation[]): Comparison {
  const group = createSample(observations.filter(({ isInGroup }) => isInGroup));
  const rest = createSample(observations.filter(({ isInGroup }) => !isInGroup));
  const summaries = { group: summarizeSample(group), rest: summarizeSample(rest) };

  const missingDayCount = summaries.group.missingDayCount + summaries.rest.missingDayCount;
  if (missingDayCount > 0) return { ...summaries, status: 'notEnoughData', missingDayCount };

  const difference = group.mean - rest.mean;
  const standardError = Math.sqrt(
    calculateDifferenceVariance(group, rest) *
      calculateVarianceInflation(observations, group, rest),
  );
  return Math.abs(difference) >= MIN_STANDARD_ERRORS * standardError
    ? { ...summaries, status: 'finding', direction: difference > 0 ? 'higher' : 'lower' }
    : { ...summaries, status: 'noClearDifference' };
}
