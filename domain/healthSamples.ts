import { groupBy } from 'es-toolkit/array/groupBy';
import { meanBy } from 'es-toolkit/math/meanBy';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';
import { mapValues } from 'es-toolkit/object/mapValues';

import { addLocalDays, MS_PER_MINUTE, toInstant, toLocalDate, type LocalDate } from '~/utils/dates';

import type { HealthMetric, HealthTotals } from './health';

/** Sleep intervals with at most this gap between them belong to one night. */
const MAX_SLEEP_GAP_MS = 120 * MS_PER_MINUTE;

export interface TimeInterval {
  startDate: Date;
  endDate: Date;
}

interface HealthSamples {
  sleep: readonly TimeInterval[];
  workouts: readonly TimeInterval[];
  mindfulSessions: readonly TimeInterval[];
  /** Aggregated by the health store, which alone knows the priority of overlapping sources. */
  stepsByDate: Record<LocalDate, number>;
  statesOfMind: readonly { startDate: Date; valence: number }[];
}

interface Session {
  startMs: number;
  endMs: number;
  /** The time that at least one interval covers. */
  durationMs: number;
}

function mergeIntoSessions(intervals: readonly TimeInterval[], maxGapMs: number): Session[] {
  const sortedIntervals = intervals
    .map(({ startDate, endDate }) => ({ startMs: startDate.getTime(), endMs: endDate.getTime() }))
    .sort((first, second) => first.startMs - second.startMs);

  const sessions: Session[] = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const session = sessions.at(-1);
    if (!session || startMs - session.endMs > maxGapMs) {
      sessions.push({ startMs, endMs, durationMs: endMs - startMs });
    } else if (endMs > session.endMs) {
      session.durationMs += endMs - Math.max(startMs, session.endMs);
      session.endMs = endMs;
    }
  }
  return sessions;
}

function sumMinutesByDate(sessions: Session[], dateField: 'startMs' | 'endMs') {
  return mapValues(
    groupBy(sessions, (session) => toLocalDate(new Date(session[dateField]))),
    (group) => Math.round(sumBy(group, ({ durationMs }) => durationMs) / MS_PER_MINUTE),
  );
}

/** Returns the interval to query. It starts a day early to include all of the first night. */
export function getQueryInterval(startDate: LocalDate, endDate: LocalDate): TimeInterval {
  return {
    startDate: toInstant(addLocalDays(startDate, -1), '00:00'),
    endDate: toInstant(addLocalDays(endDate, 1), '00:00'),
  };
}

/**
 * Returns the totals of the dates from `startDate` to `endDate` that have a sample, in no order.
 * Overlapping intervals count once, and sleep belongs to the date of waking.
 */
export function calculateDailyTotals(
  samples: HealthSamples,
  startDate: LocalDate,
  endDate: LocalDate,
): HealthTotals[] {
  const valuesByMetric: Record<HealthMetric, Record<LocalDate, number>> = {
    sleepMinutes: sumMinutesByDate(mergeIntoSessions(samples.sleep, MAX_SLEEP_GAP_MS), 'endMs'),
    steps: mapValues(samples.stepsByDate, Math.round),
    workoutMinutes: sumMinutesByDate(mergeIntoSessions(samples.workouts, 0), 'startMs'),
    mindfulMinutes: sumMinutesByDate(mergeIntoSessions(samples.mindfulSessions, 0), 'startMs'),
    stateOfMindValence: mapValues(
      groupBy(samples.statesOfMind, (sample) => toLocalDate(sample.startDate)),
      (group) =>
        round(
          meanBy(group, ({ valence }) => valence),
          2,
        ),
    ),
  };

  const totalsByDate = new Map<LocalDate, HealthTotals>();
  for (const [metric, valuesByDate] of Object.entries(valuesByMetric)) {
    for (const [date, value] of Object.entries(valuesByDate)) {
      totalsByDate.set(date, { ...totalsByDate.get(date), date, [metric]: value });
    }
  }
  return [...totalsByDate.values()].filter(({ date }) => startDate <= date && date <= endDate);
}
