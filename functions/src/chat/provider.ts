import OpenAI from 'openai';

import { MAX_MESSAGE_LENGTH } from '../contracts/chat.ts';
import { readEnvironment } from '../environment.ts';
import { ApiError } from '../http/apiError.ts';
import type { PromptMessage } from './prompt.ts';

const MAX_OUTPUT_TOKENS = 800;
const INCOMPLETE_FINISH_REASONS = ['length', 'content_filter'];

function requestCompletion(messages: PromptMessage[], signal: AbortSignal) {
  const { AI_BASE_URL, AI_MODEL, AI_TOKEN_LIMIT_PARAMETER } = readEnvironment('ai');
  const client = new OpenAI({
    baseURL: AI_BASE_URL,
    apiKey: readEnvironment('aiCredentials').AI_API_KEY,
    // One send is one provider request; the user decides whether to retry.
    maxRetries: 0,
    // The default level logs the content of a chunk that fails to parse.
    logLevel: 'off',
  });
  return client.chat.completions.create(
    { model: AI_MODEL, messages, stream: true, [AI_TOKEN_LIMIT_PARAMETER]: MAX_OUTPUT_TOKENS },
    { signal },
  );
}

/**
 * Calls `onDelta` with each part of the provider's reply. Resolves when the reply is complete or
 * `signal` aborts, and otherwise rejects with an `ApiError`.
 */
export async function streamReply(
  messages: PromptMessage[],
  signal: AbortSignal,
  onDelta: (text: string) => void,
): Promise<void> {
  // The `timeout` option of the openai package covers only the response headers.
  const idleController = new AbortController();
  const { AI_IDLE_TIMEOUT_MS } = readEnvironment('ai');
  const idleTimer = setTimeout(() => idleController.abort(), AI_IDLE_TIMEOUT_MS);
  let reply = '';
  let isFinished = false;
  let failure: ApiError | undefined;

  try {
    const chunks = await requestCompletion(
      messages,
      AbortSignal.any([signal, idleController.signal]),
    );
    for await (const chunk of chunks) {
      idleTimer.refresh();
      const choice = chunk.choices[0];
      const text = choice?.delta?.content ?? '';
      reply += text;
      if (reply.length > MAX_MESSAGE_LENGTH) break;
      if (text) onDelta(text);
      if (choice?.finish_reason) {
        isFinished = !INCOMPLETE_FINISH_REASONS.includes(choice.finish_reason);
        break;
      }
    }
  } catch (cause) {
    // The provider's status is not forwarded: the app would read its 401 as "sign in again".
    failure = cause instanceof ApiError ? cause : new ApiError('providerFailed', { cause });
  } finally {
    clearTimeout(idleTimer);
  }

  // An abort throws before the response headers, but ends the iteration silently after them.
  if (signal.aborted) return;
  if (idleController.signal.aborted) throw new ApiError('providerTimeout');
  if (failure) throw failure;
  if (!isFinished || !reply.trim()) throw new ApiError('replyIncomplete');
}
