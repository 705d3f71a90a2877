import { formatCountdown } from './timers';

it.each([
  [0, '0:00'],
  [1, '0:01'],
  [59_001, '1:00'],
  [7_200_000, '120:00'],
])('formats %i remaining milliseconds as %s', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});
