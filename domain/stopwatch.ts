import { z } from 'zod';

/** Elapsed time is derived from instants, so it stays correct while the process is suspended. */
export const stopwatchSchema = z.object({
  /** Time counted before `runningSinceMs`. */
  accumulatedMs: z.number(),
  /** Epoch milliseconds of the last start or resume. Absent while paused. */
  runningSinceMs: z.number().optional(),
});

export type Stopwatch = z.infer<typeof stopwatchSchema>;

export const INITIAL_STOPWATCH: Stopwatch = { accumulatedMs: 0 };

export function isStopwatchRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.runningSinceMs !== undefined;
}

export function getElapsedMs({ accumulatedMs, runningSinceMs }: Stopwatch, nowMs: number): number {
  return accumulatedMs + Math.max(0, nowMs - (runningSinceMs ?? nowMs));
}

export function resumeStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs), runningSinceMs: nowMs };
}

export function pauseStopwatch(stopwatch: Stopwatch, nowMs: number): Stopwatch {
  return { accumulatedMs: getElapsedMs(stopwatch, nowMs) };
}
