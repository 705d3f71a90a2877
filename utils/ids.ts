import { getRandomValues } from 'expo-crypto';
import { v4 } from 'uuid';

export function createId(): string {
  // uuid's default random source is the global `crypto`, which Hermes does not have.
  return v4({ random: getRandomValues(new Uint8Array(16)) });
}
