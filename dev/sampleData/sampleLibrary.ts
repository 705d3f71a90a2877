import type { SampleContext } from './sampleContext';

export async function addSampleLibrary(_context: SampleContext): Promise<void> {}
