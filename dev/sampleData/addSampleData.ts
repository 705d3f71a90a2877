import { acceptDisclaimer } from '~/stores/profile';

import { addSampleChat } from './sampleChat';
import { createSampleContext, type SampleSize } from './sampleContext';
import { addSampleLibrary } from './sampleLibrary';
import { addSampleMoodEntries } from './sampleMoodEntries';
import { addSamplePlanning } from './samplePlanning';
import { addSampleReflection } from './sampleReflection';

export const SAMPLE_SIZES = {
  months: { dayCount: 92, isDense: false },
  month: { dayCount: 30, isDense: true },
  year: { dayCount: 365, isDense: true },
  years: { dayCount: 3667, isDense: true },
} satisfies Record<string, SampleSize>;

const SAMPLE_WRITERS = [
  addSampleMoodEntries,
  addSamplePlanning,
  addSampleReflection,
  addSampleLibrary,
  addSampleChat,
];

/** Merges generated records into the open stores. Equal arguments give equal records. */
export async function addSampleData(size: SampleSize, now = new Date()): Promise<void> {
  await acceptDisclaimer();
  for (const [index, addSamples] of SAMPLE_WRITERS.entries()) {
    await addSamples(createSampleContext(size, now, index + 1));
  }
}
