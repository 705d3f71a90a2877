import { createMoodEntry } from '~/tests/support/moodFactories';

import { calculateDailyMeans, calculateOverallScore, countFeelings } from './moodStatistics';

it('averages each date and omits dates without an entry', () => {
  const entries = [
    createMoodEntry({ localDate: '2026-06-01', score: 2 }),
    createMoodEntry({ localDate: '2026-06-01', score: 5 }),
    createMoodEntry({ localDate: '2026-06-03', score: 4 }),
  ];

  expect(Object.fromEntries(calculateDailyMeans(entries))).toEqual({
    '2026-06-01': 3.5,
    '2026-06-03': 4,
  });
});

it('has no overall score without an entry', () => {
  expect(calculateOverallScore([])).toBeUndefined();
});

it('orders feelings by count, then by name', () => {
  const entries = [
    createMoodEntry({ feelings: ['tired', 'sad'] }),
    createMoodEntry({ feelings: ['tired', 'calm'] }),
  ];

  expect(countFeelings(entries)).toEqual([
    { feeling: 'tired', count: 2 },
    { feeling: 'calm', count: 1 },
    { feeling: 'sad', count: 1 },
  ]);
});
