import { z } from 'zod';

export const MAX_DISPLAY_NAME_LENGTH = 30;

const EMAIL_ADDRESS_PATTERN = /\S@\S+\.\S/;
const PHONE_NUMBER_PATTERN = /(\d[\s().-]*){7}/;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f\u007f\u2028-\u202e\u2066-\u2069]/;

/** The only typed text that a partner sees. Each issue's message is a key for the form's text. */
export const displayNameSchema = z
  .string()
  .trim()
  .min(1, 'empty')
  .max(MAX_DISPLAY_NAME_LENGTH, { error: 'tooLong', abort: true })
  .refine((name) => !CONTROL_CHARACTER_PATTERN.test(name), 'controlCharacter')
  .refine(
    (name) => !EMAIL_ADDRESS_PATTERN.test(name) && !PHONE_NUMBER_PATTERN.test(name),
    'contactDetails',
  );

export const providerNameSchema = z.string().min(1).max(100);

export interface AiConsentDocument {
  granted: boolean;
  /** Consent applies only while this equals `aiProviderName` from `getConfiguration`. */
  providerName: string;
  /** An ISO instant. */
  updatedAt: string;
}

/** `users/{uid}`. firestore.rules validates the same fields for client writes. */
export interface UserDocument {
  displayName?: string;
  aiConsent?: AiConsentDocument;
}
