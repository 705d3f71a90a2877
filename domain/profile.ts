import { z } from 'zod';

import { instantSchema, recordSchema } from './records';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const profileSchema = recordSchema.extend({
  anonymous: z.boolean(),
  authUid: z.string().optional(),
  /** The region that the user chose. When absent, the device's region applies. */
  region: z.string().optional(),
  appearance: z.enum(APPEARANCES),
  disclaimerAcceptedAt: instantSchema.optional(),
});
