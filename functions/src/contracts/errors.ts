import { z } from 'zod';

/** HTTP status of each error code. The app treats 401 and 403 as "sign in again". */
export const ERROR_STATUSES = {
  invalidRequest: 400,
  unauthenticated: 401,
  accountDeleted: 401,
  functionNotFound: 404,
  methodNotAllowed: 405,
  rateLimited: 429,
  internal: 500,
  notConfigured: 501,

  invalidCode: 400,
  passkeyRejected: 400,
  passkeyLimitReached: 409,
  emailUnverified: 409,
  deliveryFailed: 502,

  consentRequired: 412,
  providerFailed: 502,
  replyIncomplete: 502,
  providerTimeout: 504,

  dateOutOfRange: 400,
  inviteNotFound: 404,
  partnershipNotFound: 404,
  commitmentNotFound: 404,
  displayNameRequired: 409,
  ownInvite: 409,
  inviteUsed: 409,
  inviteLimitReached: 409,
  alreadyPartners: 409,
  partnerLimitReached: 409,
  inviterPartnerLimitReached: 409,
  ownCommitment: 409,
  commitmentExists: 409,
  commitmentLimitReached: 409,
  inviteExpired: 410,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorCodeSchema = z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]);

/** Body of every response whose status is not 200. */
export const errorResponseSchema = z.object({
  error: z.object({ code: errorCodeSchema, retryAfterSeconds: z.int().optional() }),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
