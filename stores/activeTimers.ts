import { buildFocusSession } from '~/domain/focusSessions';
import { isStopwatchRunning, pauseStopwatch, resumeStopwatch } from '~/domain/stopwatch';
import { activeTimerSchema, type TimerKind } from '~/domain/timers';

import { focusSessionStore } from './focusSessions';
import { Collection } from './persistence/Collection';

export const activeTimerStore = new Collection({
  name: 'activeTimers',
  schema: activeTimerSchema,
  portability: 'deviceOnly',
  getPartitionKey: () => 'all',
  // A timer that ended while the app was closed is logged at start-up.
  startupPartitionCount: Infinity,
});

/** Pauses a running timer, and resumes a paused one. */
export function toggleTimer(kind: TimerKind): Promise<void> {
  return activeTimerStore.update(kind, ({ stopwatch }) => {
    const changeStopwatch = isStopwatchRunning(stopwatch) ? pauseStopwatch : resumeStopwatch;
    return { stopwatch: changeStopwatch(stopwatch, Date.now()) };
  });
}

/** Ends the timer as of `endMs`. Its session is logged first, so an interruption loses nothing. */
export async function endTimer(kind: TimerKind, endMs: number): Promise<void> {
  const timer = activeTimerStore.findRecord(kind);
  if (!timer) return;
  const session = kind === 'focus' ? buildFocusSession(timer, endMs) : undefined;
  if (session) await focusSessionStore.save(session);
  await activeTimerStore.remove([kind]);
}
