import * as logger from 'firebase-functions/logger';
import { beforeEach, describe, expect, it, vi } from 'vitest';

import { createFakeAiEnvironment, startFakeAiServer } from '~/dev/backend/fakes/aiServer';
import { getServerUrl, stopHttpServer } from '~/dev/backend/fakes/httpServer';
import { MessageLog } from '~/dev/backend/fakes/messageLog';
import { createChatRequest, parseChatStream } from '~/tests/server/support/chatStream';
import { startHandlerServer } from '~/tests/server/support/handlerServer';

import { createChatHandler } from './chatHandler.ts';

vi.mock('firebase-functions/logger');

const request = createChatRequest();
let providerLog, server;

beforeEach(async () => {
  vi.clearAllMocks();
  providerLog = new MessageLog();
  const provider = await startFakeAiServer(0, providerLog);
  for (const [name, value] of Object.entries(createFakeAiEnvironment(getServerUrl(provider)))) {
    vi.stubEnv(name, value);
  }
  server = await startHandlerServer(createChatHandler(async ({ body }) => body));
  return () => {
    server.stop();
    stopHttpServer(provider);
  };
});

function sendRequest({ fault, signal } = {}) {
  if (fault) providerLog.scheduleFault(request.message, fault);
  return server.post('aiChat', request, { signal });
}

const readProviderRequests = () => providerLog.findMessages(request.message);

describe('a failure before the first delta', () => {
  it.each(['fail', 'unauthorized'])('returns 502 for the fault %s', async (fault) => {
    const response = await sendRequest({ fault });

    expect(response.status).toBe(502);
    expect(await response.json()).toEqual({ error: { code: 'providerFailed' } });
  });

  it('is not retried', async () => {
    await sendRequest({ fault: 'fail' });

    expect(readProviderRequests()).toHaveLength(1);
  });

  it("logs the provider's status without its message or the user's", async () => {
    await sendRequest({ fault: 'fail' });

    const logText = JSON.stringify(vi.mocked(logger.error).mock.calls);
    expect(logText).toContain('"status":500');
    expect(logText).not.toContain('The fake provider');
    expect(logText).not.toContain(request.message);
  });

  it('returns 504 when the provider does not respond', async () => {
    vi.stubEnv('AI_IDLE_TIMEOUT_MS', '100');

    expect(await sendRequest({ fault: 'stall' })).toMatchObject({ status: 504 });
  });

  it('returns 501 and calls no provider when AI_MODEL is unset', async () => {
    vi.stubEnv('AI_MODEL', undefined);

    expect(await sendRequest()).toMatchObject({ status: 501 });
    expect(readProviderRequests()).toEqual([]);
  });
});

describe('a failure after the first delta', () => {
  async function readStream(fault) {
    const response = await sendRequest({ fault });
    return parseChatStream(await response.text());
  }

  it.each(['truncate', 'tokenLimit', 'oversize'])(
    'ends with replyIncomplete for the fault %s',
    async (fault) => {
      const { events } = await readStream(fault);

      expect(events.filter(({ type }) => type !== 'delta')).toEqual([
        { type: 'error', code: 'replyIncomplete' },
      ]);
    },
  );

  it('ends with providerTimeout when the stream stalls', async () => {
    vi.stubEnv('AI_IDLE_TIMEOUT_MS', '1500');

    const { events } = await readStream('stallMidStream');

    expect(events.at(-1)).toEqual({ type: 'error', code: 'providerTimeout' });
  });

  it('forwards at most 4,000 characters', async () => {
    const { reply } = await readStream('oversize');

    expect(reply).toHaveLength(4000);
  });
});

it('aborts the provider request when the client disconnects', async () => {
  const controller = new AbortController();
  await sendRequest({ fault: 'stallMidStream', signal: controller.signal });

  controller.abort();

  await expect.poll(readProviderRequests, { timeout: 5000 }).toMatchObject([{ isAborted: true }]);
});

it('names the token limit as AI_TOKEN_LIMIT_PARAMETER specifies', async () => {
  vi.stubEnv('AI_TOKEN_LIMIT_PARAMETER', 'max_tokens');

  await (await sendRequest()).text();

  expect(readProviderRequests()).toMatchObject([{ body: { max_tokens: 800 } }]);
});
