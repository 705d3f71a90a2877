import { z } from 'zod';

import { instantSchema } from './primitives.ts';

/** Omits the look-alike groups 0/O/Q, 1/I/L, 2/Z, 5/S, 6/G, 8/B and U/V. */
export const INVITE_CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';
export const INVITE_CODE_LENGTH = 10;
export const INVITE_VALIDITY_DAYS = 7;
export const MAX_PENDING_INVITES = 10;

/** Removes whitespace and dashes, including typographic ones, and converts to upper case. */
function normalizeInviteCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015\u2212-]/g, '').toUpperCase();
}

/** Formats a normalised code for display: `ACDEF-HJKMN`. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}

/** Accepts characters outside the alphabet, so that a typo results in `inviteNotFound`. */
export const inviteCodeSchema = z
  .string()
  .overwrite(normalizeInviteCode)
  .length(INVITE_CODE_LENGTH)
  .regex(/^[A-Z0-9]+$/);

export const pendingInviteSchema = z.object({
  code: inviteCodeSchema,
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type PendingInvite = z.infer<typeof pendingInviteSchema>;
