import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { listDatesEndingOn, toLocalDate, type LocalDate } from '~/utils/dates';

export interface SampleSize {
  dayCount: number;
  /** True for the volume of a heavy user, as in benchmarks; false for a typical user's. */
  isDense: boolean;
}

export interface SampleContext extends SampleSize {
  now: Date;
  today: LocalDate;
  /** `dayCount` dates in ascending order, ending with `today`. */
  dates: LocalDate[];
  /** Returns a seeded number from 0 inclusive to 1 exclusive. */
  getRandom(): number;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a seeded id with the length of a UUID. */
  createId(): string;
}

export function createSampleContext(size: SampleSize, now: Date, seed: number): SampleContext {
  const generator = mersenne(seed);
  const getRandom = () => uniformFloat64(generator);
  const today = toLocalDate(now);
  let idCount = 0;

  return {
    ...size,
    now,
    today,
    dates: listDatesEndingOn(today, size.dayCount),
    getRandom,
    pickItem: (items) => items[Math.floor(getRandom() * items.length)]!,
    createId: () => `sample-${seed}-${String((idCount += 1)).padStart(27, '0')}`,
  };
}
