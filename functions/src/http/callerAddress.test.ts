import { expect, it, vi } from 'vitest';

import { getCallerAddress } from './callerAddress.ts';

function createRequest(forwardedFor) {
  return { headers: { 'x-forwarded-for': forwardedFor }, socket: { remoteAddress: '127.0.0.1' } };
}

it.each([
  [undefined, '127.0.0.1'],
  ['192.0.2.1', '192.0.2.1'],
  ['198.51.100.1, 192.0.2.1', '192.0.2.1'],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.1'],
  ['2001:0db8:1:2:3:4:5:6', '2001:db8:1:2::/64'],
  ['2001:db8::1', '2001:db8:0:0::/64'],
  ['2001:db8::2:3:4:5:6', '2001:db8:0:2::/64'],
])('maps X-Forwarded-For %s to %s', (forwardedFor, expectedAddress) => {
  expect(getCallerAddress(createRequest(forwardedFor))).toBe(expectedAddress);
});

it("skips a load balancer's entry when TRUSTED_PROXY_COUNT is 2", () => {
  vi.stubEnv('TRUSTED_PROXY_COUNT', '2');

  expect(getCallerAddress(createRequest('198.51.100.1, 192.0.2.1, 203.0.113.1'))).toBe('192.0.2.1');
});
