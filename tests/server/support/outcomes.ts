import { waitForStableRateLimitWindow } from './time';

/** Counts the calls by result: `ok`, or the error's code. */
export async function countOutcomes(calls: Promise<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const result of await Promise.allSettled(calls)) {
    const outcome = result.status === 'fulfilled' ? 'ok' : result.reason.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** Runs `call` `callCount` times in sequence, inside one rate limit window. */
export async function countSequentialOutcomes(
  callCount: number,
  call: (callIndex: number) => Promise<unknown>,
) {
  await waitForStableRateLimitWindow();
  const calls = [];
  for (let callIndex = 0; callIndex < callCount; callIndex++) {
    calls.push(call(callIndex));
    await Promise.allSettled(calls);
  }
  return countOutcomes(calls);
}
