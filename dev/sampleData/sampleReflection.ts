import type { SampleContext } from './sampleContext';

export async function addSampleReflection(_context: SampleContext): Promise<void> {}
