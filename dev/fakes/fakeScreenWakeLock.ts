import type { ScreenWakeLock } from '~/services/screenWakeLock';

export function createFakeScreenWakeLock(): ScreenWakeLock & { isHeld(): boolean } {
  const tags = new Set<string>();

  return {
    isHeld: () => tags.size > 0,
    acquire: (tag) => void tags.add(tag),
    release: (tag) => void tags.delete(tag),
  };
}
