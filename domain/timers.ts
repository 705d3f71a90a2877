import { z } from 'zod';

import { MS_PER_MINUTE, padTwoDigits, toLocalDate } from '~/utils/dates';

import { instantSchema, localDateSchema, recordSchema, type Unsaved } from './records';
import { INITIAL_STOPWATCH, resumeStopwatch, stopwatchSchema } from './stopwatch';

export const TIMER_DURATIONS = {
  focus: { presetMinutes: [15, 25, 50], defaultMinutes: 25, stepMinutes: 5, maxMinutes: 120 },
  meditation: { presetMinutes: [3, 5, 10], defaultMinutes: 5, stepMinutes: 1, maxMinutes: 60 },
};

/** A running or paused timer. Its kind is its `id`, so there is at most one of each kind. */
export const activeTimerSchema = recordSchema.extend({
  id: z.enum(['focus', 'meditation']),
  /** The id of the session that it logs. Logging twice therefore gives one session. */
  sessionId: z.string().min(1),
  startedAt: instantSchema,
  localDate: localDateSchema,
  minutes: z.int().positive(),
  stopwatch: stopwatchSchema,
});

export type ActiveTimer = Unsaved<z.infer<typeof activeTimerSchema>>;
export type TimerKind = ActiveTimer['id'];

export function createRunningTimer(
  kind: TimerKind,
  sessionId: string,
  minutes: number,
  now: Date,
): ActiveTimer {
  return {
    id: kind,
    sessionId,
    startedAt: now.toISOString(),
    localDate: toLocalDate(now),
    minutes,
    stopwatch: resumeStopwatch(INITIAL_STOPWATCH, now.getTime()),
  };
}

/** Returns the epoch milliseconds at which the timer ends, or undefined while it is paused. */
export function getTimerEndMs({ minutes, stopwatch }: ActiveTimer): number | undefined {
  if (stopwatch.runningSinceMs === undefined) return undefined;
  return stopwatch.runningSinceMs + minutes * MS_PER_MINUTE - stopwatch.accumulatedMs;
}

/** Returns `m:ss`, rounded up, so that `0:00` appears only at the end. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.ceil(remainingMs / 1000);
  return `${Math.floor(seconds / 60)}:${padTwoDigits(seconds % 60)}`;
}
