import * as HealthConnect from 'react-native-health-connect';

import { toInstant } from '~/utils/dates';

import { healthConnectSource } from './healthConnectSource';

jest.mock('react-native-health-connect', () => ({
  ...jest.requireActual('react-native-health-connect/src/constants'),
  aggregateGroupByPeriod: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
  requestPermission: jest.fn(),
}));

const DATE = '2026-06-04';

function readTotals(grantedTypes) {
  HealthConnect.getGrantedPermissions.mockResolvedValue(
    grantedTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
  return healthConnectSource.readDailyTotals('2026-06-03', DATE);
}

function createRecord(startTime, endTime, fields = {}) {
  return {
    startTime: toInstant(DATE, startTime).toISOString(),
    endTime: toInstant(DATE, endTime).toISOString(),
    ...fields,
  };
}

beforeEach(() => jest.resetAllMocks());

it('is unavailable while the provider needs an update', async () => {
  HealthConnect.getSdkStatus.mockResolvedValue(
    HealthConnect.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  );

  expect(await healthConnectSource.isAvailable()).toBe(false);
});

it('requests read access only', async () => {
  await healthConnectSource.requestAccess();

  const [permissions] = HealthConnect.requestPermission.mock.lastCall;
  expect(new Set(permissions.map(({ accessType }) => accessType))).toEqual(new Set(['read']));
});

it('returns no totals without a permission', async () => {
  expect(await readTotals([])).toEqual([]);
});

it('omits the dates whose step aggregate is 0', async () => {
  HealthConnect.aggregateGroupByPeriod.mockResolvedValue([
    { startTime: '2026-06-03T00:00', result: { COUNT_TOTAL: 0 } },
    { startTime: '2026-06-04T00:00', result: { COUNT_TOTAL: 5100 } },
  ]);

  expect(await readTotals(['Steps'])).toEqual([{ date: DATE, steps: 5100 }]);
});

it.each([1, 3, 7])('excludes the awake stage %d from sleep', async (stage) => {
  const stages = [
    createRecord('01:00', '06:00', { stage: HealthConnect.SleepStageType.LIGHT }),
    createRecord('06:00', '07:00', { stage }),
  ];
  HealthConnect.readRecords.mockResolvedValue({
    records: [createRecord('01:00', '07:00', { stages })],
  });

  expect(await readTotals(['SleepSession'])).toEqual([{ date: DATE, sleepMinutes: 300 }]);
});

it('counts the whole of a sleep session without stages', async () => {
  HealthConnect.readRecords.mockResolvedValue({
    records: [createRecord('01:00', '07:00', { stages: [] })],
  });

  expect(await readTotals(['SleepSession'])).toEqual([{ date: DATE, sleepMinutes: 360 }]);
});

it('reads every page', async () => {
  HealthConnect.readRecords.mockImplementation(async (_recordType, { pageToken }) =>
    pageToken
      ? { records: [createRecord('18:00', '18:10')] }
      : { records: [createRecord('08:00', '08:20')], pageToken: 'next' },
  );

  expect(await readTotals(['ExerciseSession'])).toEqual([{ date: DATE, workoutMinutes: 30 }]);
});
