import { z } from 'zod';

import { localDateSchema, recordSchema, type StoredRecord } from './records';

const totalSchema = z.int().nonnegative().optional();

/** `id` equals `date`. */
export const healthSummarySchema = recordSchema.extend({
  date: localDateSchema,
  sleepMinutes: totalSchema,
  steps: totalSchema,
  workoutMinutes: totalSchema,
  mindfulMinutes: totalSchema,
  /** The mean of the day, from -1 (very unpleasant) to 1 (very pleasant). */
  stateOfMindValence: z.number().min(-1).max(1).optional(),
});

export const healthSettingsSchema = recordSchema.extend({ isEnabled: z.boolean() });

export type HealthSummary = z.infer<typeof healthSummarySchema>;
export type HealthTotals = Omit<HealthSummary, keyof StoredRecord>;
export type HealthMetric = Exclude<keyof HealthTotals, 'date'>;
