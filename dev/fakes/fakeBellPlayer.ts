import type { BellPlayer } from '~/services/bellPlayer';

export function createFakeBellPlayer(): BellPlayer & { getPlayCount(): number } {
  let playCount = 0;

  return {
    getPlayCount: () => playCount,
    async playBell() {
      playCount += 1;
    },
  };
}
