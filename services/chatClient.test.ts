import { createFakeAuthClient } from '~/dev/fakes/fakeAuthClient';

import { createChatClient } from './chatClient';

const DELTA_FRAME = 'data: {"type":"delta","text":" Hello"}\n\n';
const DONE_FRAME = 'data: {"type":"done"}\n\n';

let requests;

class FakeXmlHttpRequest {
  static LOADING = 3;
  static DONE = 4;
  abort = jest.fn();
  open() {}
  setRequestHeader() {}
  send() {
    requests.push(this);
  }
  emitState(readyState, status, responseText) {
    Object.assign(this, { readyState, status, responseText }).onreadystatechange();
  }
}

async function startStream() {
  const controller = new AbortController();
  const deltas = [];
  const outcome = createChatClient({ functionsUrl: 'https://example.com' }, createFakeAuthClient())
    .streamReply({}, { signal: controller.signal, onDelta: (delta) => deltas.push(delta) })
    .then(
      () => 'done',
      ({ code }) => code,
    );
  await jest.advanceTimersByTimeAsync(0);
  return { request: requests[0], controller, deltas, outcome };
}

beforeEach(() => {
  jest.useFakeTimers();
  requests = [];
  globalThis.XMLHttpRequest = FakeXmlHttpRequest;
});

it('passes on deltas with their whitespace', async () => {
  const { request, deltas, outcome } = await startStream();

  request.emitState(4, 200, DELTA_FRAME + DONE_FRAME);

  expect([await outcome, deltas]).toEqual(['done', [' Hello']]);
});

it('fails a stream that closes without done, and does not repeat the request', async () => {
  const { request, outcome } = await startStream();

  request.emitState(4, 200, DELTA_FRAME);
  await jest.advanceTimersByTimeAsync(35_000);

  expect([await outcome, requests.length]).toEqual(['timeout', 1]);
});

it('waits for the whole body of an error response', async () => {
  const { request, outcome } = await startStream();

  request.emitState(3, 412, '{"error":');
  request.emitState(4, 412, '{"error":{"code":"consentRequired"}}');

  expect(await outcome).toBe('consentRequired');
});

it('closes the connection when the signal aborts', async () => {
  const { request, controller, outcome } = await startStream();

  controller.abort();

  expect(await outcome).toBe('cancelled');
  expect(request.abort).toHaveBeenCalled();
});
