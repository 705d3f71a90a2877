import EventSource from 'react-native-sse';

import { parseErrorResponse, RequestError } from '~/domain/requestErrors';
import {
  AI_CHAT_PATH,
  chatStreamEventSchema,
  type ChatRequest,
  type ChatStreamEvent,
} from '~/functions/src/contracts/chat';

import type { AppConfig } from './appConfig';
import type { AuthClient } from './authClient';
import { runWithTimeout } from './requestTimeout';

/** Above the server's 25 s. It also ends a stream that closes without `done`, which emits nothing. */
const IDLE_TIMEOUT_MS = 35_000;
const XHR_STATE_DONE = 4;

interface StreamOptions {
  signal: AbortSignal;
  onDelta(text: string): void;
}

export interface ChatClient {
  /** Makes one request. Resolves when the reply is complete, or rejects with a RequestError. */
  streamReply(request: ChatRequest, options: StreamOptions): Promise<void>;
}

function parseStreamEvent(data: string | null): ChatStreamEvent {
  try {
    return chatStreamEventSchema.parse(JSON.parse(data ?? ''));
  } catch {
    return { type: 'error', code: 'internal' };
  }
}

function readStream(source: EventSource, { signal, onDelta }: StreamOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    let idleTimeout: ReturnType<typeof setTimeout>;
    const handleAbort = () => closeStream(new RequestError('cancelled'));

    function closeStream(error?: RequestError) {
      clearTimeout(idleTimeout);
      signal.removeEventListener('abort', handleAbort);
      source.removeAllEventListeners();
      source.close();
      if (error) reject(error);
      else resolve();
    }

    function restartIdleTimeout() {
      clearTimeout(idleTimeout);
      idleTimeout = setTimeout(() => closeStream(new RequestError('timeout')), IDLE_TIMEOUT_MS);
    }

    source.addEventListener('message', ({ data }) => {
      restartIdleTimeout();
      const event = parseStreamEvent(data);
      if (event.type === 'delta') onDelta(event.text);
      else closeStream(event.type === 'error' ? new RequestError(event.code) : undefined);
    });

    source.addEventListener('error', (event) => {
      if (event.type !== 'error' || event.xhrStatus < 400) {
        closeStream(new RequestError('unreachable'));
      } else if (event.xhrState === XHR_STATE_DONE) {
        // An error status is also emitted earlier, with an incomplete body.
        closeStream(parseErrorResponse(event.xhrStatus, event.message));
      }
    });

    signal.addEventListener('abort', handleAbort);
    restartIdleTimeout();
  });
}

export function createChatClient(config: AppConfig, authClient: AuthClient): ChatClient {
  return {
    async streamReply(request, options) {
      const idToken = await runWithTimeout(() => authClient.getIdToken(), options.signal);
      if (options.signal.aborted) throw new RequestError('cancelled');
      const source = new EventSource(`${config.functionsUrl}/${AI_CHAT_PATH}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${idToken}` },
        body: JSON.stringify(request),
        // pollingInterval must be 0: the default re-sends the POST 5 s after the stream closes.
        pollingInterval: 0,
        timeoutBeforeConnection: 0,
        lineEndingCharacter: '\n',
      });
      return readStream(source, options);
    },
  };
}
