import { createFakeBellPlayer } from '../fakeBellPlayer';

export function createFakeReflectionServices() {
  return { bellPlayer: createFakeBellPlayer() };
}
