import { z } from 'zod';

import { REPORT_REASONS } from './chat.ts';
import { commitmentTermsSchema } from './commitments.ts';
import { inviteCodeSchema, pendingInviteSchema } from './invites.ts';
import { partnerEventRequestSchema } from './partnerEvents.ts';
import {
  authenticationCredentialSchema,
  authenticationOptionsSchema,
  passkeySummarySchema,
  registrationCredentialSchema,
  registrationOptionsSchema,
} from './passkeys.ts';
import {
  documentIdSchema,
  emptyRequestSchema,
  emptyResponseSchema,
  instantSchema,
} from './primitives.ts';
import {
  customTokenResponseSchema,
  emailSchema,
  phoneNumberSchema,
  serverConfigurationSchema,
  signInCodeSchema,
} from './signIn.ts';
import { displayNameSchema } from './users.ts';

const inviteRequestSchema = z.strictObject({ code: inviteCodeSchema });
const partnershipRequestSchema = z.strictObject({ partnershipId: documentIdSchema });
const commitmentRequestSchema = partnershipRequestSchema.extend({ commitmentId: documentIdSchema });

/**
 * Every JSON function: POST `request` to `<functions base URL>/<path>`. Requests reject unknown
 * keys. Responses strip them, so that an installed app accepts a newer server's response.
 */
export const FUNCTION_CONTRACTS = {
  getConfiguration: {
    path: 'auth/getConfiguration',
    request: emptyRequestSchema,
    response: serverConfigurationSchema,
  },
  sendEmailCode: {
    path: 'auth/sendEmailCode',
    request: z.strictObject({ email: emailSchema }),
    response: emptyResponseSchema,
  },
  verifyEmailCode: {
    path: 'auth/verifyEmailCode',
    request: z.strictObject({ email: emailSchema, code: signInCodeSchema }),
    response: customTokenResponseSchema,
  },
  sendPhoneCode: {
    path: 'auth/sendPhoneCode',
    request: z.strictObject({ phoneNumber: phoneNumberSchema }),
    response: emptyResponseSchema,
  },
  verifyPhoneCode: {
    path: 'auth/verifyPhoneCode',
    request: z.strictObject({ phoneNumber: phoneNumberSchema, code: signInCodeSchema }),
    response: customTokenResponseSchema,
  },
  startPasskeyRegistration: {
    path: 'auth/startPasskeyRegistration',
    request: emptyRequestSchema,
    response: z.object({ challengeId: documentIdSchema, options: registrationOptionsSchema }),
  },
  finishPasskeyRegistration: {
    path: 'auth/finishPasskeyRegistration',
    request: z.strictObject({
      challengeId: documentIdSchema,
      credential: registrationCredentialSchema,
    }),
    response: passkeySummarySchema,
  },
  startPasskeySignIn: {
    path: 'auth/startPasskeySignIn',
    request: emptyRequestSchema,
    response: z.object({ challengeId: documentIdSchema, options: authenticationOptionsSchema }),
  },
  finishPasskeySignIn: {
    path: 'auth/finishPasskeySignIn',
    request: z.strictObject({
      challengeId: documentIdSchema,
      credential: authenticationCredentialSchema,
    }),
    response: customTokenResponseSchema,
  },
  listPasskeys: {
    path: 'auth/listPasskeys',
    request: emptyRequestSchema,
    response: z.object({ passkeys: z.array(passkeySummarySchema) }),
  },
  removePasskey: {
    path: 'auth/removePasskey',
    request: z.strictObject({ passkeyId: documentIdSchema }),
    response: emptyResponseSchema,
  },
  reportReply: {
    path: 'reportReply',
    request: z.strictObject({ reason: z.enum(REPORT_REASONS) }),
    response: emptyResponseSchema,
  },
  deleteAccount: {
    path: 'deleteAccount',
    request: emptyRequestSchema,
    response: emptyResponseSchema,
  },
  setDisplayName: {
    path: 'partnerships/setDisplayName',
    request: z.strictObject({ displayName: displayNameSchema }),
    response: emptyResponseSchema,
  },
  createInvite: {
    path: 'partnerships/createInvite',
    request: emptyRequestSchema,
    response: pendingInviteSchema,
  },
  listInvites: {
    path: 'partnerships/listInvites',
    request: emptyRequestSchema,
    response: z.object({ invites: z.array(pendingInviteSchema) }),
  },
  cancelInvite: {
    path: 'partnerships/cancelInvite',
    request: inviteRequestSchema,
    response: emptyResponseSchema,
  },
  previewInvite: {
    path: 'partnerships/previewInvite',
    request: inviteRequestSchema,
    response: z.object({ inviterName: z.string(), expiresAt: instantSchema }),
  },
  acceptInvite: {
    path: 'partnerships/acceptInvite',
    request: inviteRequestSchema,
    response: z.object({ partnershipId: documentIdSchema }),
  },
  endPartnership: {
    path: 'partnerships/endPartnership',
    request: partnershipRequestSchema,
    response: emptyResponseSchema,
  },
  proposeCommitment: {
    path: 'partnerships/proposeCommitment',
    request: partnershipRequestSchema.extend(commitmentTermsSchema.shape),
    response: z.object({ commitmentId: documentIdSchema }),
  },
  acceptCommitment: {
    path: 'partnerships/acceptCommitment',
    request: commitmentRequestSchema,
    response: emptyResponseSchema,
  },
  /** Also declines or withdraws a proposal. */
  endCommitment: {
    path: 'partnerships/endCommitment',
    request: commitmentRequestSchema,
    response: emptyResponseSchema,
  },
  sendPartnerEvent: {
    path: 'partnerships/sendPartnerEvent',
    request: partnerEventRequestSchema,
    response: emptyResponseSchema,
  },
} as const;

type Contracts = typeof FUNCTION_CONTRACTS;

export type FunctionName = keyof Contracts;
export type FunctionRequest<Name extends FunctionName> = z.infer<Contracts[Name]['request']>;
export type FunctionResponse<Name extends FunctionName> = z.infer<Contracts[Name]['response']>;

/** Parses the body of a 200 response of the function `name`. Throws `ZodError` if it is invalid. */
export function parseFunctionResponse<Name extends FunctionName>(
  name: Name,
  body: unknown,
): FunctionResponse<Name> {
  // TypeScript does not correlate the indexed schema with `Name`.
  return FUNCTION_CONTRACTS[name].response.parse(body) as FunctionResponse<Name>;
}
