import { range } from 'es-toolkit/math';

import { calculatePatterns } from './patterns';

const MONDAY = 1;

/** Returns consecutive dates from Monday 1 June 2026. */
function createDates(dayCount) {
  return range(dayCount).map((index) =>
    new Date(Date.UTC(2026, 5, 1 + index)).toISOString().slice(0, 10),
  );
}

function createDailyValues(dates, getValue) {
  return new Map(dates.map((date, index) => [date, getValue(index)]));
}

function createInput(overrides) {
  return {
    dailyScores: new Map(),
    moodEntries: [],
    habits: [],
    sleepMinutes: new Map(),
    steps: new Map(),
    ...overrides,
  };
}

/** Park-Miller generator. */
function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Returns unrelated series in which a day repeats the previous one with `repeatProbability`. */
function createRandomInput(random, dates, repeatProbability = 0) {
  const createSeries = () => {
    let value = random();
    return dates.map(() => {
      if (random() >= repeatProbability) value = random();
      return value;
    });
  };
  const scores = createSeries().map((value) => Math.ceil(Math.sqrt(value) * 5));
  return {
    dailyScores: createDailyValues(dates, (index) => scores[index]),
    moodEntries: dates.map((localDate, index) => ({
      localDate,
      localHour: Math.floor(random() * 24),
      score: scores[index],
    })),
    habits: range(10).map((habitIndex) => {
      const series = createSeries();
      const doneDates = dates.filter((_, index) => series[index] < 0.2 + habitIndex * 0.07);
      return { id: `habit-${habitIndex}`, dueDates: dates, doneDates };
    }),
    sleepMinutes: createDailyValues(dates, () => 300 + Math.floor(random() * 240)),
    steps: createDailyValues(dates, () => Math.floor(random() * 12_000)),
  };
}

function getFindings(input) {
  return Object.values(calculatePatterns(input))
    .flat()
    .filter(({ status }) => status === 'finding');
}

describe('calculatePatterns', () => {
  it('needs 20 days for every comparison of an empty history', () => {
    const comparisons = Object.values(calculatePatterns(createInput())).flat();

    expect(comparisons.map(({ missingDayCount }) => missingDayCount)).toEqual(Array(12).fill(20));
  });

  it('compares a weekday with the other six', () => {
    const dailyScores = createDailyValues(createDates(70), (index) => (index % 7 === 0 ? 2 : 4));

    expect(calculatePatterns(createInput({ dailyScores })).weekdays[MONDAY]).toMatchObject({
      weekday: MONDAY,
      direction: 'lower',
      group: { dayCount: 10, meanScore: 2 },
      rest: { dayCount: 60, meanScore: 4 },
    });
  });

  it('counts days instead of entries for a time of day', () => {
    const moodEntries = createDates(3).flatMap((localDate) =>
      [6, 7, 8, 9, 13, 20].map((localHour) => ({
        localDate,
        localHour,
        score: localHour < 8 ? 1 : 4,
      })),
    );

    expect(calculatePatterns(createInput({ moodEntries })).dayPeriods[0]).toMatchObject({
      dayPeriod: 'morning',
      group: { dayCount: 3, meanScore: 2.5 },
      rest: { dayCount: 3, meanScore: 4 },
    });
  });

  it('compares a habit only on due dates that have a score', () => {
    const dates = createDates(10);
    const dailyScores = createDailyValues(dates.slice(1), () => 3);
    const habits = [{ id: 'walk', dueDates: dates.slice(0, 6), doneDates: dates.slice(0, 3) }];

    expect(calculatePatterns(createInput({ dailyScores, habits })).habits).toMatchObject([
      { habitId: 'walk', group: { dayCount: 2 }, rest: { dayCount: 3 } },
    ]);
  });

  it.each([
    [[300, 360, 420, 480], 420, 2],
    [[420, 480, 480, 480], 480, 3],
    [[420, 420, 420, 480], 480, 1],
    [[420, 420, 420, 420], undefined, 0],
  ])('splits the totals %j at %s', (totals, threshold, dayCount) => {
    const dates = createDates(4);
    const input = createInput({
      dailyScores: createDailyValues(dates, () => 3),
      sleepMinutes: createDailyValues(dates, (index) => totals[index]),
    });

    expect(calculatePatterns(input).sleep).toMatchObject({ threshold, group: { dayCount } });
  });

  it.each([
    [30, 0],
    [90, 0],
    [180, 0],
    [180, 0.7],
  ])(
    'reports a false finding in at most 10 of 200 runs of %d days with repeat probability %d',
    (dayCount, repeatProbability) => {
      const random = createRandom(2026);
      const dates = createDates(dayCount);
      const runs = range(200).map(() =>
        getFindings(createRandomInput(random, dates, repeatProbability)),
      );

      expect(runs.filter((findings) => findings.length > 0).length).toBeLessThanOrEqual(10);
    },
  );

  it('finds a planted effect of one habit', () => {
    const input = createRandomInput(createRandom(2026), createDates(180));
    for (const date of input.habits[4].doneDates) {
      input.dailyScores.set(date, Math.max(1, input.dailyScores.get(date) - 1));
    }

    expect(getFindings(input)).toMatchObject([{ habitId: 'habit-4', direction: 'lower' }]);
  });

  it('finds a planted effect of steps', () => {
    const input = createRandomInput(createRandom(2026), createDates(180));
    for (const [date, stepCount] of input.steps) {
      if (stepCount < 6000)
        input.dailyScores.set(date, Math.max(1, input.dailyScores.get(date) - 1));
    }

    expect(calculatePatterns(input).steps).toMatchObject({
      status: 'finding',
      direction: 'higher',
    });
  });
});
