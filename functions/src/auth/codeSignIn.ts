import { getAuth } from 'firebase-admin/auth';

import { ApiError } from '../http/apiError.ts';
import { getCallerAddress } from '../http/callerAddress.ts';
import type { HttpRequest } from '../http/handler.ts';
import { definePublicOperation } from '../http/operations.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';
import { resolveEmailAccount, resolvePhoneAccount } from './accounts.ts';
import { createEmailSender, createSmsSender, type CodeSender } from './codeDelivery.ts';
import { consumeCode, createCode } from './codeStore.ts';

/** Looks up no account, so neither the response nor its timing reveals whether one exists. */
async function sendCode(request: HttpRequest, recipient: string, deliverCode: CodeSender) {
  await enforceRateLimit('codesByCaller', getCallerAddress(request));
  await enforceRateLimit('codesByRecipient', recipient);
  const code = await createCode(recipient);
  await deliverCode(recipient, code).catch((cause: unknown) => {
    throw new ApiError('deliveryFailed', { cause });
  });
  return {};
}

async function verifyCode(
  request: HttpRequest,
  recipient: string,
  code: string,
  resolveAccount: (recipient: string) => Promise<string>,
) {
  await enforceRateLimit('signInsByCaller', getCallerAddress(request));
  await consumeCode(recipient, code);
  const uid = await resolveAccount(recipient);
  return { customToken: await getAuth().createCustomToken(uid) };
}

export const sendEmailCode = definePublicOperation('sendEmailCode', (input, request) =>
  sendCode(request, input.email, createEmailSender()),
);

export const sendPhoneCode = definePublicOperation('sendPhoneCode', (input, request) =>
  sendCode(request, input.phoneNumber, createSmsSender()),
);

export const verifyEmailCode = definePublicOperation('verifyEmailCode', (input, request) =>
  verifyCode(request, input.email, input.code, resolveEmailAccount),
);

export const verifyPhoneCode = definePublicOperation('verifyPhoneCode', (input, request) =>
  verifyCode(request, input.phoneNumber, input.code, resolvePhoneAccount),
);
