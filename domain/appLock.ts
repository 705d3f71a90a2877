import { z } from 'zod';

import { MS_PER_MINUTE } from '~/utils/dates';

import { recordSchema } from './records';

const LOCK_TIMEOUT_MS = MS_PER_MINUTE;

export const appLockSchema = recordSchema.extend({ isEnabled: z.boolean() });

/** A clock that was set back counts as expired, because the real duration is then unknown. */
export function hasLockTimeoutExpired(backgroundStartMs: number, nowMs: number): boolean {
  return nowMs < backgroundStartMs || nowMs - backgroundStartMs >= LOCK_TIMEOUT_MS;
}
