import { postToFunction, type Session } from '~/dev/backend/emulatorClient';
import { AI_CHAT_PATH } from '~/functions/src/contracts/chat';

import { parseChatStream } from './chatStream';

/** Calls aiChat and reads the whole stream. Rejects with `FunctionError` unless the status is 200. */
export async function sendChatRequest(request: object, session?: Session) {
  const response = await postToFunction(AI_CHAT_PATH, request, session);
  return parseChatStream(await response.text());
}
