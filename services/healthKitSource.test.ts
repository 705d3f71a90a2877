import * as HealthKit from '@kingstinct/react-native-healthkit';

import { toInstant } from '~/utils/dates';

import { createHealthKitSource } from './healthKitSource';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  CategoryValueSleepAnalysis: { inBed: 0, awake: 2, asleepCore: 3 },
  queryCategorySamples: jest.fn(async () => []),
  queryStateOfMindSamples: jest.fn(async () => []),
  queryStatisticsCollectionForQuantity: jest.fn(async () => []),
  queryWorkoutSamples: jest.fn(async () => []),
  requestAuthorization: jest.fn(),
}));

const DATE = '2026-06-04';

const readTotals = (iosVersion = 18) =>
  createHealthKitSource(iosVersion).readDailyTotals(DATE, DATE);
const createSample = (startTime, endTime, fields) => ({
  startDate: toInstant(DATE, startTime),
  endDate: toInstant(DATE, endTime),
  ...fields,
});

beforeEach(() => jest.clearAllMocks());

it('requests read access only', async () => {
  await createHealthKitSource(18).requestAccess();

  expect(HealthKit.requestAuthorization).toHaveBeenCalledWith({ toRead: expect.any(Array) });
});

it('makes no query until authorization has been requested', async () => {
  HealthKit.requestAuthorization.mockRejectedValueOnce(new Error('request failed'));

  await expect(readTotals()).rejects.toThrow('request failed');
  expect(HealthKit.queryCategorySamples).not.toHaveBeenCalled();
});

it('neither requests nor queries state of mind before iOS 18', async () => {
  await readTotals(17);

  expect(HealthKit.requestAuthorization.mock.lastCall[0].toRead).not.toContain(
    'HKStateOfMindTypeIdentifier',
  );
  expect(HealthKit.queryStateOfMindSamples).not.toHaveBeenCalled();
});

it('excludes time in bed and time awake from sleep', async () => {
  const { inBed, awake, asleepCore } = HealthKit.CategoryValueSleepAnalysis;
  HealthKit.queryCategorySamples.mockResolvedValueOnce([
    createSample('00:00', '08:00', { value: inBed }),
    createSample('01:00', '07:00', { value: asleepCore }),
    createSample('07:00', '07:30', { value: awake }),
  ]);

  expect(await readTotals()).toEqual([{ date: DATE, sleepMinutes: 360 }]);
});

it('returns totals without any field of a sample', async () => {
  HealthKit.queryStatisticsCollectionForQuantity.mockResolvedValueOnce([
    createSample('00:00', '23:59', { sumQuantity: { quantity: 4200.4 } }),
  ]);
  HealthKit.queryWorkoutSamples.mockResolvedValueOnce([
    createSample('08:00', '08:25', { uuid: 'workout' }),
  ]);
  HealthKit.queryStateOfMindSamples.mockResolvedValueOnce([
    createSample('09:00', '09:00', { valence: 0.5 }),
  ]);

  expect(await readTotals()).toEqual([
    { date: DATE, steps: 4200, workoutMinutes: 25, stateOfMindValence: 0.5 },
  ]);
});

it('returns no totals when nothing is readable', async () => {
  expect(await readTotals()).toEqual([]);
});
