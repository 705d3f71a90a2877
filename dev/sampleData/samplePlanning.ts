import type { SampleContext } from './sampleContext';

export async function addSamplePlanning(_context: SampleContext): Promise<void> {}
