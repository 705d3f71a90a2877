import { noop } from 'es-toolkit/function/noop';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** The screen stays on while at least one `tag` is acquired. */
export interface ScreenWakeLock {
  acquire(tag: string): void;
  release(tag: string): void;
}

// Both calls reject on Android when the activity is gone, and the lock is gone with it.
export const screenWakeLock: ScreenWakeLock = {
  acquire: (tag) => void activateKeepAwakeAsync(tag).catch(noop),
  release: (tag) => void deactivateKeepAwake(tag).catch(noop),
};
