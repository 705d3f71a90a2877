import {
  aggregateGroupByPeriod,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type RecordResult,
} from 'react-native-health-connect';

import { calculateDailyTotals, getQueryInterval, type TimeInterval } from '~/domain/healthSamples';
import type { LocalDate } from '~/utils/dates';

import type { HealthSource } from './healthSource';

const SESSION_TYPES = ['SleepSession', 'ExerciseSession', 'MindfulnessSession'] as const;
const RECORD_TYPES = [...SESSION_TYPES, 'Steps'] as const;
/** Health Connect's STAGE_TYPE_AWAKE_IN_BED, which `SleepStageType` lacks. */
const AWAKE_IN_BED_STAGE = 7;

type SessionType = (typeof SESSION_TYPES)[number];

function toInterval(record: { startTime: string; endTime: string }): TimeInterval {
  return { startDate: new Date(record.startTime), endDate: new Date(record.endTime) };
}

function toTimeRangeFilter({ startDate, endDate }: TimeInterval) {
  return {
    operator: 'between',
    startTime: startDate.toISOString(),
    endTime: endDate.toISOString(),
  } as const;
}

function listSleepIntervals(session: RecordResult<'SleepSession'>): TimeInterval[] {
  if (!session.stages?.length) return [toInterval(session)];
  const awakeStages: number[] = [
    SleepStageType.AWAKE,
    SleepStageType.OUT_OF_BED,
    AWAKE_IN_BED_STAGE,
  ];
  return session.stages.filter(({ stage }) => !awakeStages.includes(stage)).map(toInterval);
}

async function readAllPages<Type extends SessionType>(recordType: Type, interval: TimeInterval) {
  const timeRangeFilter = toTimeRangeFilter(interval);
  const records: RecordResult<Type>[] = [];
  let pageToken: string | undefined;
  do {
    const page = await readRecords(recordType, { timeRangeFilter, pageToken });
    records.push(...page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return records;
}

/** An aggregation counts the overlapping records of a watch and a phone once. */
async function readStepsByDate(interval: TimeInterval): Promise<Record<LocalDate, number>> {
  const days = await aggregateGroupByPeriod({
    recordType: 'Steps',
    timeRangeFilter: toTimeRangeFilter(interval),
    timeRangeSlicer: { period: 'DAYS', length: 1 },
  });
  // `startTime` is a local date and time. A day without records has a total of 0.
  return Object.fromEntries(
    days
      .filter(({ result }) => result.COUNT_TOTAL > 0)
      .map(({ startTime, result }) => [startTime.slice(0, 10), result.COUNT_TOTAL]),
  );
}

export const healthConnectSource: HealthSource = {
  provider: 'healthConnect',
  isAvailable: async () => (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE,
  async requestAccess() {
    await initialize();
    await requestPermission(RECORD_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
  },
  async readDailyTotals(startDate, endDate) {
    await initialize();
    // Reading a record type without its permission rejects.
    const grantedTypes = (await getGrantedPermissions()).map(({ recordType }) => recordType);
    const interval = getQueryInterval(startDate, endDate);
    const readSessions = async <Type extends SessionType>(recordType: Type) =>
      grantedTypes.includes(recordType) ? readAllPages(recordType, interval) : [];

    const samples = {
      sleep: (await readSessions('SleepSession')).flatMap(listSleepIntervals),
      workouts: (await readSessions('ExerciseSession')).map(toInterval),
      mindfulSessions: (await readSessions('MindfulnessSession')).map(toInterval),
      stepsByDate: grantedTypes.includes('Steps') ? await readStepsByDate(interval) : {},
      statesOfMind: [],
    };
    return calculateDailyTotals(samples, startDate, endDate);
  },
};
