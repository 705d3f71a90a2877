import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_VALIDITY_MINUTES = 10;
export const MAX_SIGN_IN_CODE_ATTEMPTS = 5;

export const signInMethodSchema = z.enum([
  'password',
  'google',
  'apple',
  'emailCode',
  'phoneCode',
  'passkey',
]);
export type SignInMethod = z.infer<typeof signInMethodSchema>;

export const serverConfigurationSchema = z.object({
  signInMethods: z.array(signInMethodSchema),
  /** Null when the server has no AI provider. */
  aiProviderName: z.string().nullable(),
});

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Accepts an international number with separators and outputs E.164. */
export const phoneNumberSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s().-]/g, ''))
  .regex(/^\+[1-9]\d{6,14}$/);

export const signInCodeSchema = z.string().trim().length(SIGN_IN_CODE_LENGTH).regex(/^\d+$/);

/** `customToken` is the argument of `signInWithCustomToken`. */
export const customTokenResponseSchema = z.object({ customToken: z.string() });
