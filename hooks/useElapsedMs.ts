import { useEffect, useState } from 'react';

import { getElapsedMs, isStopwatchRunning, type Stopwatch } from '~/domain/stopwatch';

/** Returns the elapsed time of `stopwatch`, at most `durationMs`, refreshed every `intervalMs`. */
export function useElapsedMs(stopwatch: Stopwatch, durationMs: number, intervalMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const elapsedMs = Math.min(getElapsedMs(stopwatch, nowMs), durationMs);
  const isAdvancing = isStopwatchRunning(stopwatch) && elapsedMs < durationMs;

  useEffect(() => {
    if (!isAdvancing) return;
    const interval = setInterval(() => setNowMs(Date.now()), intervalMs);
    return () => clearInterval(interval);
  }, [isAdvancing, intervalMs]);

  return elapsedMs;
}
