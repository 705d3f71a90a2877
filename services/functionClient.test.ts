import { createFakeAuthClient } from '~/dev/fakes/fakeAuthClient';

import { createFunctionClient } from './functionClient';

const { callFunction } = createFunctionClient(
  { functionsUrl: 'https://functions.example.com' },
  createFakeAuthClient(),
);
const mockResponse = (status, body) => fetch.mockResolvedValue({ status, text: async () => body });

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(() => new Promise(() => {}));
});

it.each([
  ['deleteAccount', 'Bearer fakeIdToken'],
  ['sendEmailCode', undefined],
])('calls %s with the Authorization header %s', async (name, expectedHeader) => {
  mockResponse(200, '{}');

  await callFunction(name, {});

  expect(fetch.mock.calls[0][1].headers.Authorization).toBe(expectedHeader);
});

it.each([
  [429, '{"error":{"code":"rateLimited"}}', 'rateLimited'],
  [403, '<html>', 'unauthenticated'],
  [502, '<html>', 'internal'],
  [200, '<html>', 'internal'],
])('maps status %i with body %s to %s', async (status, body, code) => {
  mockResponse(status, body);

  await expect(callFunction('deleteAccount', {})).rejects.toMatchObject({ code });
});

it('maps a network failure to unreachable', async () => {
  fetch.mockRejectedValue(new TypeError('Network request failed'));

  await expect(callFunction('deleteAccount', {})).rejects.toMatchObject({ code: 'unreachable' });
});

it('aborts the request after 20 seconds', async () => {
  const outcome = callFunction('deleteAccount', {}).catch(({ code }) => code);

  await jest.advanceTimersByTimeAsync(20_000);

  expect(await outcome).toBe('timeout');
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});
