import { createFakeHealthTotals } from '~/dev/fakes/fakeHealthSource';
import { healthSettingsStore, healthSummaryStore } from '~/stores/health';

import type { SampleContext } from './sampleContext';
import { addSampleGoals } from './sampleGoals';
import { addSampleHabits } from './sampleHabits';
import { addSamplePlanner } from './samplePlanner';

async function addSampleHealth({ dates, now }: SampleContext): Promise<void> {
  const updatedAt = now.toISOString();
  await healthSettingsStore.updateValue({ isEnabled: true });
  await healthSummaryStore.merge(
    dates.map((date) => ({ ...createFakeHealthTotals(date), id: date, updatedAt })),
  );
}

export async function addSamplePlanning(context: SampleContext): Promise<void> {
  await addSampleHabits(context);
  await addSampleGoals(context);
  await addSamplePlanner(context);
  await addSampleHealth(context);
}
