import { z } from 'zod';

import { recordSchema } from './records';

export const personalBestSchema = recordSchema.extend({ score: z.int().positive() });

/** The sequence game scores its highest level. Each memory level scores its fewest turns. */
export type PersonalBestId = 'sequence' | `memory-${number}`;

export function isBetterScore(id: PersonalBestId, score: number, bestScore?: number): boolean {
  if (bestScore === undefined) return true;
  return id === 'sequence' ? score > bestScore : score < bestScore;
}
