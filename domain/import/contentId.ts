import { v4 as createUuid } from 'uuid';

/**
 * Returns a UUID that depends only on `parts`. Stored records carry these ids, so any change to
 * the hash makes the next import duplicate every record.
 *
 * The hash is four 32-bit multiply-xorshift lanes and is not cryptographic. UUID version 5 would
 * also be stable, but its SHA-1 is slower without a JIT compiler.
 */
export function createContentId(parts: readonly string[]): string {
  const content = JSON.stringify(parts);
  let lane0 = 1;
  let lane1 = 2;
  let lane2 = 3;
  let lane3 = 4;
  for (let index = 0; index < content.length; index += 1) {
    const codeUnit = content.charCodeAt(index);
    lane0 = Math.imul(lane0 ^ (lane0 >>> 15) ^ codeUnit, 0x9e3779b1);
    lane1 = Math.imul(lane1 ^ (lane1 >>> 13) ^ codeUnit, 0x85ebca77);
    lane2 = Math.imul(lane2 ^ (lane2 >>> 16) ^ codeUnit, 0xc2b2ae3d);
    lane3 = Math.imul(lane3 ^ (lane3 >>> 14) ^ codeUnit, 0x27d4eb2f);
  }
  return createUuid({ random: new Uint8Array(Int32Array.of(lane0, lane1, lane2, lane3).buffer) });
}
