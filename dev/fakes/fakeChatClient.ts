import { RequestError, type RequestErrorCode } from '~/domain/requestErrors';
import { chatRequestSchema, type ChatRequest } from '~/functions/src/contracts/chat';
import type { ChatClient } from '~/services/chatClient';

interface FakeStream {
  request: ChatRequest;
  signal: AbortSignal;
  emitDelta(text: string): void;
  emitDone(): void;
  emitError(code: RequestErrorCode): void;
}

/** Each request stays open in `streams` until the test ends it. */
export function createFakeChatClient(): ChatClient & { streams: FakeStream[] } {
  const streams: FakeStream[] = [];

  return {
    streams,
    streamReply: (request, { signal, onDelta }) =>
      new Promise((resolve, reject) => {
        const emitError = (code: RequestErrorCode) => reject(new RequestError(code));
        signal.addEventListener('abort', () => emitError('cancelled'));
        if (signal.aborted) return emitError('cancelled');
        streams.push({
          request: chatRequestSchema.parse(request),
          signal,
          emitDelta: onDelta,
          emitDone: resolve,
          emitError,
        });
      }),
  };
}
