import { z } from 'zod';

import { instantSchema, recordSchema, type StoredRecord } from './records';

export const CONTEXT_CATEGORIES = [
  'mood',
  'assessments',
  'goals',
  'habits',
  'journal',
  'libraryNotes',
  'planner',
  'focus',
] as const;

export type ContextCategory = (typeof CONTEXT_CATEGORIES)[number];

export const aiConsentSchema = recordSchema.extend({
  /** The account that made these choices. They apply to no other. */
  uid: z.string().optional(),
  granted: z.boolean(),
  /** The provider that the consent sheet named. */
  providerName: z.string().optional(),
  grantedAt: instantSchema.optional(),
  revokedAt: instantSchema.optional(),
  contextFlags: z.record(z.enum(CONTEXT_CATEGORIES), z.boolean()),
});

/** A revocation that the server has not confirmed. `id` is the uid. */
export const pendingRevocationSchema = recordSchema.extend({ providerName: z.string() });

export type AiConsent = Omit<z.infer<typeof aiConsentSchema>, keyof StoredRecord>;

export const DEFAULT_AI_CONSENT: AiConsent = {
  uid: undefined,
  granted: false,
  providerName: undefined,
  grantedAt: undefined,
  revokedAt: undefined,
  contextFlags: {
    mood: false,
    assessments: false,
    goals: false,
    habits: false,
    journal: false,
    libraryNotes: false,
    planner: false,
    focus: false,
  },
};

/** Returns `consent` if it belongs to `uid`, and the defaults otherwise. */
export function resolveAiConsent(consent: AiConsent, uid: string | undefined): AiConsent {
  return uid !== undefined && consent.uid === uid ? consent : DEFAULT_AI_CONSENT;
}

export function listEnabledCategories({ contextFlags }: AiConsent): ContextCategory[] {
  return CONTEXT_CATEGORIES.filter((category) => contextFlags[category]);
}
