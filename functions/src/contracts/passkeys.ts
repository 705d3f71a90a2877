import { z } from 'zod';

import { documentIdSchema, instantSchema } from './primitives.ts';

export const MAX_PASSKEYS = 10;

const base64UrlSchema = z.string().min(1).max(20_000);
const credentialTypeSchema = z.literal('public-key');
const requirementSchema = z.enum(['discouraged', 'preferred', 'required']);

/** The members of WebAuthn's `PublicKeyCredentialCreationOptionsJSON` that the server sets. */
export const registrationOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: base64UrlSchema, name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
  timeout: z.number().optional(),
  excludeCredentials: z
    .array(z.object({ type: credentialTypeSchema, id: base64UrlSchema }))
    .optional(),
  authenticatorSelection: z
    .object({
      residentKey: requirementSchema.optional(),
      requireResidentKey: z.boolean().optional(),
      userVerification: requirementSchema.optional(),
    })
    .optional(),
});
export type RegistrationOptions = z.infer<typeof registrationOptionsSchema>;

/** The members of WebAuthn's `PublicKeyCredentialRequestOptionsJSON` that the server sets. */
export const authenticationOptionsSchema = z.object({
  challenge: base64UrlSchema,
  rpId: z.string().optional(),
  timeout: z.number().optional(),
  userVerification: requirementSchema.optional(),
});
export type AuthenticationOptions = z.infer<typeof authenticationOptionsSchema>;

// Each platform adds its own members to a credential, so unknown keys are stripped, not rejected.
const credentialSchema = z.object({
  id: base64UrlSchema,
  rawId: base64UrlSchema,
  type: credentialTypeSchema,
});

export const registrationCredentialSchema = credentialSchema.extend({
  response: z.object({ clientDataJSON: base64UrlSchema, attestationObject: base64UrlSchema }),
});
export type RegistrationCredential = z.infer<typeof registrationCredentialSchema>;

export const authenticationCredentialSchema = credentialSchema.extend({
  response: z.object({
    clientDataJSON: base64UrlSchema,
    authenticatorData: base64UrlSchema,
    signature: base64UrlSchema,
  }),
});
export type AuthenticationCredential = z.infer<typeof authenticationCredentialSchema>;

export const passkeySummarySchema = z.object({
  passkeyId: documentIdSchema,
  createdAt: instantSchema,
  lastUsedAt: instantSchema.nullable(),
});
export type PasskeySummary = z.infer<typeof passkeySummarySchema>;
