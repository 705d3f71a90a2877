import { getElapsedMs, INITIAL_STOPWATCH, pauseStopwatch, resumeStopwatch } from './stopwatch';

it('does not count paused time', () => {
  const paused = pauseStopwatch(resumeStopwatch(INITIAL_STOPWATCH, 1000), 4000);

  expect(getElapsedMs(resumeStopwatch(paused, 60_000), 62_000)).toBe(5000);
});

it('does not go negative when the clock is set back', () => {
  expect(getElapsedMs(resumeStopwatch(INITIAL_STOPWATCH, 5000), 1000)).toBe(0);
});
