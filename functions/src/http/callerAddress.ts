import { isIPv6 } from 'node:net';

import { readEnvironment } from '../environment.ts';
import type { HttpRequest } from './handler.ts';

const IPV6_GROUP_COUNT = 8;

/** One subscriber controls a whole /64, so its addresses count as one caller. */
function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const zeroGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  const prefixGroups = [...head, ...zeroGroups, ...tail].slice(0, IPV6_GROUP_COUNT / 2);
  return `${prefixGroups.map((group) => parseInt(group, 16).toString(16)).join(':')}::/64`;
}

/**
 * Returns the caller's IPv4 address or IPv6 prefix. Proxies append to X-Forwarded-For and the
 * caller controls whatever precedes their entries, so the header is indexed from the end.
 */
export function getCallerAddress(request: HttpRequest): string {
  const { TRUSTED_PROXY_COUNT } = readEnvironment('caller');
  const forwardedAddresses = String(request.headers['x-forwarded-for'] ?? '').split(',');
  const address =
    forwardedAddresses.at(-TRUSTED_PROXY_COUNT)?.trim() ||
    request.socket.remoteAddress ||
    'unknown';
  const isIpv4Mapped = address.includes('.');
  return isIPv6(address) && !isIpv4Mapped ? getIpv6Prefix(address) : address;
}
