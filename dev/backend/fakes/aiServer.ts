import type { Server, ServerResponse } from 'node:http';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import { z } from 'zod';

import { startFakeHttpServer } from './httpServer';
import { MessageLog } from './messageLog';
import { selectScriptedReply } from './scriptedReplies';

export const FAKE_AI_PROVIDER_NAME = 'Stand-in AI (scripted replies)';

const API_KEY = 'fake-ai-api-key';
const DELTA_INTERVAL_MS = 25;
const PARTIAL_DELTA_COUNT = 3;
const OVERSIZED_DELTAS = Array<string>(10).fill('word '.repeat(200));

export type AiFault =
  /** Responds with status 500. */
  | 'fail'
  /** Responds with status 401. */
  | 'unauthorized'
  /** Never responds. */
  | 'stall'
  /** Sends three deltas and keeps the connection open. */
  | 'stallMidStream'
  /** Sends three deltas and ends the response without a `finish_reason`. */
  | 'truncate'
  /** Ends the reply with the `finish_reason` "length". */
  | 'tokenLimit'
  /** Ignores the token limit and sends 10,000 characters. */
  | 'oversize';

const completionRequestSchema = z.looseObject({
  model: z.string(),
  stream: z.literal(true),
  messages: z.array(z.looseObject({ role: z.string(), content: z.string() })).min(1),
});
type CompletionRequest = z.infer<typeof completionRequestSchema>;

export interface AiRequestRecord {
  body: CompletionRequest;
  /** True once the client has closed the connection before the end of the response. */
  isAborted: boolean;
}

/** Returns the variables that point the functions at the fake that listens on `serverUrl`. */
export function createFakeAiEnvironment(serverUrl: string) {
  return {
    AI_PROVIDER_NAME: FAKE_AI_PROVIDER_NAME,
    AI_BASE_URL: `${serverUrl}/v1`,
    AI_MODEL: 'scripted',
    AI_API_KEY: API_KEY,
  };
}

function sendError(response: ServerResponse, status: number): void {
  response.writeHead(status, { 'Content-Type': 'application/json' });
  response.end(JSON.stringify({ error: { message: `The fake provider returned ${status}` } }));
}

function sendChunk(response: ServerResponse, delta: object, finishReason: string | null): void {
  const choices = [{ index: 0, delta, finish_reason: finishReason }];
  response.write(`data: ${JSON.stringify({ object: 'chat.completion.chunk', choices })}\n\n`);
}

function createDeltas({ messages }: CompletionRequest, fault?: AiFault): string[] {
  if (fault === 'oversize') return OVERSIZED_DELTAS;
  const replyIndex = messages.filter(({ role }) => role === 'assistant').length;
  const deltas = selectScriptedReply(messages.at(-1)?.content ?? '', replyIndex).split(/(?=\s)/);
  const isPartial = fault === 'truncate' || fault === 'stallMidStream';
  return isPartial ? deltas.slice(0, PARTIAL_DELTA_COUNT) : deltas;
}

async function sendCompletion(response: ServerResponse, body: CompletionRequest, fault?: AiFault) {
  if (fault === 'stall') return;
  if (fault === 'fail') return sendError(response, 500);
  if (fault === 'unauthorized') return sendError(response, 401);

  response.writeHead(200, { 'Content-Type': 'text/event-stream' });
  for (const content of createDeltas(body, fault)) {
    if (response.destroyed) return;
    sendChunk(response, { content }, null);
    await sleep(DELTA_INTERVAL_MS);
  }
  if (fault === 'stallMidStream') return;
  if (fault !== 'truncate') {
    sendChunk(response, {}, fault === 'tokenLimit' ? 'length' : 'stop');
    response.write('data: [DONE]\n\n');
  }
  response.end();
}

/** Starts a server that speaks the streaming form of OpenAI's chat completions protocol. */
export function startFakeAiServer(port: number, log = new MessageLog()): Promise<Server> {
  return startFakeHttpServer(port, log, {
    'POST /v1/chat/completions': async (request, response) => {
      if (request.headers.authorization !== `Bearer ${API_KEY}`) return sendError(response, 401);

      const body = completionRequestSchema.parse(await json(request));
      const record: AiRequestRecord = { body, isAborted: false };
      response.once('close', () => {
        record.isAborted = !response.writableEnded;
      });
      await sendCompletion(response, body, log.recordMessage(record) as AiFault | undefined);
    },
  });
}
