import type { SampleContext } from './sampleContext';

export async function addSampleChat(_context: SampleContext): Promise<void> {}
