import { round } from 'es-toolkit/math/round';

import type { HealthTotals } from '~/domain/health';
import type { HealthSource } from '~/services/healthSource';
import { countDaysBetween, listDatesEndingOn, type LocalDate } from '~/utils/dates';

interface FakeHealthSource extends HealthSource {
  access: 'granted' | 'denied' | 'unavailable';
}

/** Returns plausible totals that depend only on `date`. */
export function createFakeHealthTotals(date: LocalDate): HealthTotals {
  const getFraction = (seed: number) => Math.abs(Math.sin(Date.parse(date) * seed) * 1000) % 1;
  const getInteger = (seed: number, min: number, max: number) =>
    Math.round(min + getFraction(seed) * (max - min));

  return {
    date,
    sleepMinutes: getInteger(1, 340, 510),
    steps: getInteger(2, 2500, 12_000),
    ...(getFraction(3) < 0.5 && { workoutMinutes: getInteger(4, 15, 50) }),
    ...(getFraction(5) < 0.6 && { mindfulMinutes: getInteger(6, 3, 15) }),
    ...(getFraction(7) < 0.4 && {
      stateOfMindValence: round(getInteger(8, 0, 100) / 100 - 0.3, 2),
    }),
  };
}

export function createFakeHealthSource(): FakeHealthSource {
  const source: FakeHealthSource = {
    access: 'granted',
    provider: 'healthKit',
    isAvailable: async () => source.access !== 'unavailable',
    requestAccess: async () => {},
    async readDailyTotals(startDate, endDate) {
      if (source.access !== 'granted') return [];
      const dayCount = countDaysBetween(startDate, endDate) + 1;
      return listDatesEndingOn(endDate, dayCount).map(createFakeHealthTotals);
    },
  };
  return source;
}
