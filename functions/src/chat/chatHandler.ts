import type { ServerResponse } from 'node:http';

import type { ChatRequest, ChatStreamEvent } from '../contracts/chat.ts';
import { reportError } from '../http/errorMapping.ts';
import { createPostHandler, type HttpHandler, type HttpRequest } from '../http/handler.ts';
import { buildPrompt } from './prompt.ts';
import { streamReply } from './provider.ts';

/** The first event sends the headers, so that an earlier failure still has its own status. */
function sendEvent(response: ServerResponse, event: ChatStreamEvent): void {
  if (!response.headersSent) {
    response.writeHead(200, {
      'Content-Type': 'text/event-stream; charset=utf-8',
      'Cache-Control': 'no-store, no-transform',
    });
  }
  response.write(`data: ${JSON.stringify(event)}\n\n`);
}

export function createChatHandler(
  authorizeRequest: (request: HttpRequest) => Promise<ChatRequest>,
): HttpHandler {
  return createPostHandler(async (request, response) => {
    const disconnectController = new AbortController();
    response.once('close', () => disconnectController.abort());
    const prompt = buildPrompt(await authorizeRequest(request));

    try {
      await streamReply(prompt, disconnectController.signal, (text) =>
        sendEvent(response, { type: 'delta', text }),
      );
      if (!disconnectController.signal.aborted) sendEvent(response, { type: 'done' });
    } catch (error) {
      if (!response.headersSent) throw error;
      sendEvent(response, { type: 'error', code: reportError(error).code });
    }
    response.end();
  });
}
