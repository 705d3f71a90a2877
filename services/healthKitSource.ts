import {
  CategoryValueSleepAnalysis,
  isHealthDataAvailableAsync,
  queryCategorySamples,
  queryStateOfMindSamples,
  queryStatisticsCollectionForQuantity,
  queryWorkoutSamples,
  requestAuthorization,
} from '@kingstinct/react-native-healthkit';

import { calculateDailyTotals, getQueryInterval, type TimeInterval } from '~/domain/healthSamples';
import { toLocalDate, type LocalDate } from '~/utils/dates';

import type { HealthSource } from './healthSource';

const SLEEP_TYPE = 'HKCategoryTypeIdentifierSleepAnalysis';
const MINDFUL_TYPE = 'HKCategoryTypeIdentifierMindfulSession';
const STEP_TYPE = 'HKQuantityTypeIdentifierStepCount';
const BASE_TYPES = [SLEEP_TYPE, MINDFUL_TYPE, STEP_TYPE, 'HKWorkoutTypeIdentifier'] as const;
const ALL_TYPES = [...BASE_TYPES, 'HKStateOfMindTypeIdentifier'] as const;
const STATE_OF_MIND_MIN_IOS_VERSION = 18;
const NO_LIMIT = 0;

function isAsleep({ value }: { value: CategoryValueSleepAnalysis }): boolean {
  return value !== CategoryValueSleepAnalysis.inBed && value !== CategoryValueSleepAnalysis.awake;
}

/** A statistics query counts the overlapping samples of a watch and a phone once. */
async function readStepsByDate(interval: TimeInterval): Promise<Record<LocalDate, number>> {
  const days = await queryStatisticsCollectionForQuantity(
    STEP_TYPE,
    ['cumulativeSum'],
    interval.startDate,
    { day: 1 },
    { filter: { date: interval }, unit: 'count' },
  );
  return Object.fromEntries(
    days.flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity ? [[toLocalDate(startDate), sumQuantity.quantity]] : [],
    ),
  );
}

export function createHealthKitSource(iosMajorVersion: number): HealthSource {
  const hasStateOfMind = iosMajorVersion >= STATE_OF_MIND_MIN_IOS_VERSION;

  async function requestAccess() {
    await requestAuthorization({ toRead: hasStateOfMind ? ALL_TYPES : BASE_TYPES });
  }

  return {
    provider: 'healthKit',
    isAvailable: () => isHealthDataAvailableAsync(),
    requestAccess,
    async readDailyTotals(startDate, endDate) {
      // A query for a type that was never requested crashes. An answered request shows no prompt.
      await requestAccess();
      const interval = getQueryInterval(startDate, endDate);
      const options = { filter: { date: interval }, limit: NO_LIMIT };
      const samples = {
        sleep: (await queryCategorySamples(SLEEP_TYPE, options)).filter(isAsleep),
        mindfulSessions: await queryCategorySamples(MINDFUL_TYPE, options),
        workouts: await queryWorkoutSamples(options),
        stepsByDate: await readStepsByDate(interval),
        statesOfMind: hasStateOfMind ? await queryStateOfMindSamples(options) : [],
      };
      return calculateDailyTotals(samples, startDate, endDate);
    },
  };
}
