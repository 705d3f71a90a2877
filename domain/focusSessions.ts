import { sumBy } from 'es-toolkit/math/sumBy';
import { z } from 'zod';

import { getWeekStartDate } from '~/functions/src/contracts/localDates';
import { compareStrings } from '~/utils/arrays';
import { MS_PER_MINUTE, type LocalDate } from '~/utils/dates';

import {
  instantSchema,
  localDateSchema,
  recordSchema,
  sliceByDateRange,
  type Unsaved,
} from './records';
import { getElapsedMs } from './stopwatch';
import type { ActiveTimer } from './timers';

export const focusSessionSchema = recordSchema.extend({
  startedAt: instantSchema,
  localDate: localDateSchema,
  /** Whole minutes of running time, without pauses. */
  minutes: z.int().nonnegative(),
  completed: z.boolean(),
});

export type FocusSession = z.infer<typeof focusSessionSchema>;

/** Returns the session that `timer` logs if it ends at `nowMs`, or undefined under one minute. */
export function buildFocusSession(
  timer: ActiveTimer,
  nowMs: number,
): Unsaved<FocusSession> | undefined {
  const elapsedMinutes = Math.floor(getElapsedMs(timer.stopwatch, nowMs) / MS_PER_MINUTE);
  if (elapsedMinutes === 0) return undefined;
  return {
    id: timer.sessionId,
    startedAt: timer.startedAt,
    localDate: timer.localDate,
    minutes: Math.min(elapsedMinutes, timer.minutes),
    completed: elapsedMinutes >= timer.minutes,
  };
}

export function compareFocusSessions(first: FocusSession, second: FocusSession): number {
  return (
    compareStrings(first.localDate, second.localDate) ||
    compareStrings(first.startedAt, second.startedAt)
  );
}

/** Sums the minutes from `startDate` to `endDate` inclusive. `sessions` must ascend by date. */
export function sumFocusMinutes(
  sessions: readonly FocusSession[],
  startDate: LocalDate,
  endDate: LocalDate,
): number {
  return sumBy(sliceByDateRange(sessions, startDate, endDate), ({ minutes }) => minutes);
}

/** Sums the minutes from the last `firstWeekday` (0 for Sunday) to `today`. */
export function sumWeekFocusMinutes(
  sessions: readonly FocusSession[],
  today: LocalDate,
  firstWeekday: number,
): number {
  return sumFocusMinutes(sessions, getWeekStartDate(today, firstWeekday), today);
}
