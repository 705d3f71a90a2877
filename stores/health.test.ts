import { createFakeStorage } from '~/dev/fakes/fakeStorage';

import {
  disableHealthSummaries,
  healthSettingsStore,
  healthSummaryStore,
  saveHealthTotals,
} from './health';
import { openStores } from './hydration';

const DAILY_TOTALS = [{ date: '2026-06-04', steps: 4200 }];

let storage;

beforeEach(async () => {
  storage = createFakeStorage();
  await openStores(storage);
  await healthSettingsStore.updateValue({ isEnabled: true });
});

it('writes nothing for unchanged totals', async () => {
  await saveHealthTotals(DAILY_TOTALS);
  const setItem = jest.spyOn(storage, 'setItem');

  await saveHealthTotals(DAILY_TOTALS);

  expect(setItem).not.toHaveBeenCalled();
});

it('deletes totals whose save is in progress when the setting is turned off', async () => {
  const { setItem } = storage;
  storage.setItem = async (key, value) => {
    if (key.includes('healthSummaries')) await new Promise((resolve) => setTimeout(resolve));
    await setItem(key, value);
  };

  await Promise.all([saveHealthTotals(DAILY_TOTALS), disableHealthSummaries()]);

  expect(healthSummaryStore.getRecords()).toEqual([]);
});

it('drops totals that arrive after the setting is turned off', async () => {
  await disableHealthSummaries();

  await saveHealthTotals(DAILY_TOTALS);

  expect(healthSummaryStore.getRecords()).toEqual([]);
});
