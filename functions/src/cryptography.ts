import { createHash, createHmac, randomInt } from 'node:crypto';

import { readEnvironment } from './environment.ts';

export function computeSha256(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** For values that can be enumerated from an unkeyed hash: codes, phone numbers, IP addresses. */
export function computeHmac(value: string): string {
  return createHmac('sha256', readEnvironment('hashing').HASH_SECRET).update(value).digest('hex');
}

export function generateRandomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
}
