import { setTimeout as sleep } from 'node:timers/promises';

import { formatUtcDate, MS_PER_HOUR, shiftDate } from '~/functions/src/contracts/localDates';

const RATE_LIMIT_TEST_DURATION_MS = 30_000;
const START_DATE = formatUtcDate(Date.now());

/** Returns the UTC date on which the test file started, shifted by `dayOffset`. */
export function getTestDate(dayOffset = 0) {
  return shiftDate(START_DATE, dayOffset);
}

/** Firebase Authentication compares sign-in and revocation times in whole seconds. */
export function waitForNextSecond() {
  return sleep(1010 - (Date.now() % 1000));
}

/** Rate limits reset on the hour. Waits for the reset if it would fall inside the test. */
export async function waitForStableRateLimitWindow() {
  const remainingMs = MS_PER_HOUR - (Date.now() % MS_PER_HOUR);
  if (remainingMs < RATE_LIMIT_TEST_DURATION_MS) await sleep(remainingMs + 10);
}
