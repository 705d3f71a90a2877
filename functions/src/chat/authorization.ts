import { chatRequestSchema, type ChatRequest } from '../contracts/chat.ts';
import { getUsers } from '../database.ts';
import { readEnvironment } from '../environment.ts';
import { ApiError } from '../http/apiError.ts';
import { authenticateRequest } from '../http/authentication.ts';
import { parseBody, type HttpRequest } from '../http/handler.ts';
import { enforceRateLimit } from '../http/rateLimit.ts';

async function hasStoredConsent(uid: string): Promise<boolean> {
  const { AI_PROVIDER_NAME } = readEnvironment('ai');
  const consent = (await getUsers().doc(uid).get()).data()?.aiConsent;
  return consent?.granted === true && consent.providerName === AI_PROVIDER_NAME;
}

/** Checks the token, the contract, both consents and the rate limit, and returns the body. */
export async function authorizeChatRequest(request: HttpRequest): Promise<ChatRequest> {
  const uid = await authenticateRequest(request);
  const chatRequest = parseBody(chatRequestSchema, request);
  if (!chatRequest.isConsentGranted || !(await hasStoredConsent(uid))) {
    throw new ApiError('consentRequired');
  }
  await enforceRateLimit('chatMessages', uid);
  return chatRequest;
}
