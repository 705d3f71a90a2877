import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { adminFirestore } from '~/dev/backend/adminSdk';
import { callFunction } from '~/dev/backend/emulatorClient';

import { sendChatRequest } from './support/chat';
import { createChatRequest } from './support/chatStream';
import { findDocumentsContaining, hashSubject } from './support/documents';
import { readAiRequests, scheduleAiFault } from './support/fakes';
import { countSequentialOutcomes } from './support/outcomes';
import { waitForStableRateLimitWindow } from './support/time';
import { createConsentingUser, createUser, storeAiConsent } from './support/users';

let user;

beforeEach(async () => {
  user = await createConsentingUser();
});

async function expectRejectedWithoutProviderRequest(request, status) {
  await expect(sendChatRequest(request, user)).rejects.toMatchObject({ status });
  expect(await readAiRequests(request.message)).toEqual([]);
}

async function captureProviderBody(request) {
  await sendChatRequest(request, user);
  const [{ body }] = await readAiRequests(request.message);
  return body;
}

describe('consent', () => {
  it.each([false, undefined])(
    'returns 412 when isConsentGranted is %s',
    async (isConsentGranted) => {
      await expectRejectedWithoutProviderRequest(createChatRequest({ isConsentGranted }), 412);
    },
  );

  it('returns 412 when no consent is stored', async () => {
    user = await createUser();

    await expectRejectedWithoutProviderRequest(createChatRequest(), 412);
  });

  it('returns 412 after the consent is revoked', async () => {
    await storeAiConsent(user.uid, { granted: false });

    await expectRejectedWithoutProviderRequest(createChatRequest(), 412);
  });

  it('returns 412 when the consent names another provider', async () => {
    await storeAiConsent(user.uid, { providerName: 'Previous provider' });

    await expectRejectedWithoutProviderRequest(createChatRequest(), 412);
  });
});

describe('provider request', () => {
  it('is made exactly once for one send', async () => {
    const request = createChatRequest();

    await sendChatRequest(request, user);

    expect(await readAiRequests(request.message)).toHaveLength(1);
  });

  it('holds only the instructions and the conversation when no context is sent', async () => {
    const history = [
      { role: 'user', text: 'First' },
      { role: 'assistant', text: 'Second' },
    ];
    const request = createChatRequest({ history });

    expect(await captureProviderBody(request)).toEqual({
      model: 'scripted',
      stream: true,
      max_completion_tokens: 800,
      messages: [
        { role: 'system', content: expect.not.stringMatching(/mood|summary/i) },
        { role: 'user', content: 'First' },
        { role: 'assistant', content: 'Second' },
        { role: 'user', content: request.message },
      ],
    });
  });

  it('holds the context that is sent', async () => {
    const { messages } = await captureProviderBody(createChatRequest({ context: 'Mood: 2 of 5' }));

    expect(messages[0].content).toContain('"Mood: 2 of 5"');
  });
});

describe('limits', () => {
  const createHistory = (turnCount, text = 'a') => Array(turnCount).fill({ role: 'user', text });

  it('accepts a request at every limit', async () => {
    const text = 'a'.repeat(4000);
    const request = createChatRequest({
      message: text,
      history: createHistory(20, text),
      context: 'a'.repeat(2000),
    });

    const { events } = await sendChatRequest(request, user);

    expect(events.at(-1)).toEqual({ type: 'done' });
  });

  it.each([
    ['a message of 4,001 characters', { message: 'b'.repeat(4001) }],
    ['21 turns of history', { history: createHistory(21) }],
    ['a context of 2,001 characters', { context: 'a'.repeat(2001) }],
    ['a system turn', { history: [{ role: 'system', text: 'a' }] }],
    ['an unknown field', { model: 'other' }],
  ])('returns 400 for %s', async (_description, overrides) => {
    await expectRejectedWithoutProviderRequest(createChatRequest(overrides), 400);
  });

  it('returns 429 after 60 messages in an hour', async () => {
    await waitForStableRateLimitWindow();
    await sendChatRequest(createChatRequest(), user);
    const [counterPath] = await findDocumentsContaining(hashSubject(user.uid));
    await adminFirestore.doc(counterPath).update({ requestCount: 60 });

    await expectRejectedWithoutProviderRequest(createChatRequest(), 429);
  });
});

describe('reply', () => {
  it('arrives as deltas that end with done', async () => {
    const request = createChatRequest({ message: 'I have a review at 3' });

    const { events, reply } = await sendChatRequest(request, user);

    expect(reply).toBe(
      'That sounds like a lot to hold in your head at once. Which part keeps replaying?',
    );
    expect(events.slice(-2)).toEqual([{ type: 'delta', text: ' replaying?' }, { type: 'done' }]);
  });

  it('succeeds on a retry after a provider failure', async () => {
    const request = createChatRequest();
    await scheduleAiFault(request.message, 'fail');

    const outcomes = await countSequentialOutcomes(2, () => sendChatRequest(request, user));

    expect(outcomes).toEqual({ providerFailed: 1, ok: 1 });
  });

  it('leaves no content in Firestore', async () => {
    const marker = randomUUID();

    const { reply } = await sendChatRequest(
      createChatRequest({ message: marker, context: marker }),
      user,
    );

    expect(await findDocumentsContaining(marker)).toEqual([]);
    expect(await findDocumentsContaining(reply)).toEqual([]);
  });
});

describe('reportReply', () => {
  it('stores the reason without the uid', async () => {
    const reports = adminFirestore
      .collection('replyReports')
      .where('createdAt', '>=', new Date().toISOString());

    await callFunction('reportReply', { reason: 'harmful' }, user);

    expect((await reports.get()).docs.map((snapshot) => snapshot.data())).toContainEqual({
      reason: 'harmful',
      model: 'scripted',
      createdAt: expect.any(String),
      deleteAt: expect.anything(),
    });
  });

  it.each([{ reason: 'typed text' }, { reason: 'other', text: 'The reply' }])(
    'rejects %o',
    async (body) => {
      await expect(callFunction('reportReply', body, user)).rejects.toMatchObject({ status: 400 });
    },
  );
});
