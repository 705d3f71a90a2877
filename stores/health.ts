import { omit } from 'es-toolkit/object/omit';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { healthSettingsSchema, healthSummarySchema, type HealthTotals } from '~/domain/health';
import { compareStrings } from '~/utils/arrays';
import { getMonthKey } from '~/utils/dates';

import { Collection } from './persistence/Collection';
import { SingletonCollection } from './persistence/SingletonCollection';

export const healthSettingsStore = new SingletonCollection({
  name: 'healthSettings',
  schema: healthSettingsSchema,
  // The permission behind the setting belongs to one device.
  portability: 'deviceOnly',
  defaults: { isEnabled: false },
});

/** `getRecords` returns the summaries in ascending order of date. */
export const healthSummaryStore = new Collection({
  name: 'healthSummaries',
  schema: healthSummarySchema,
  portability: 'restorable',
  getPartitionKey: (summary) => getMonthKey(summary.date),
  compareRecords: (first, second) => compareStrings(first.date, second.date),
  startupPartitionCount: 1,
});

function isStored(totals: HealthTotals): boolean {
  const summary = healthSummaryStore.findRecord(totals.date);
  return summary !== undefined && isEqual(omit(summary, ['id', 'updatedAt']), totals);
}

/** Saves the totals that changed. Totals that arrive after the setting is turned off are dropped. */
export async function saveHealthTotals(dailyTotals: readonly HealthTotals[]): Promise<void> {
  if (!healthSettingsStore.getValue().isEnabled) return;
  const changedTotals = dailyTotals.filter((totals) => !isStored(totals));
  await healthSummaryStore.save(...changedTotals.map((totals) => ({ ...totals, id: totals.date })));
}

/** Turns the setting off and deletes every stored total. */
export async function disableHealthSummaries(): Promise<void> {
  await healthSettingsStore.updateValue({ isEnabled: false });
  await healthSummaryStore.waitForPendingWrites();
  const summaries = await healthSummaryStore.loadRecords();
  await healthSummaryStore.remove(summaries.map(({ id }) => id));
}
