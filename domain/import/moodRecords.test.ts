import { getMoodLocalTime } from '~/domain/mood';

import { buildMoodRecords } from './moodRecords';

function buildEntry(overrides) {
  const entry = { id: 'id', localDate: '2026-03-08', moodLabel: 'good', score: 4, feelings: [] };
  return buildMoodRecords([{ ...entry, ...overrides }], 'pixy').moodEntries[0];
}

it('keeps localDate when the instant has another date on the device', () => {
  expect(buildEntry({ instant: '2026-03-07T23:30:00.000Z' })).toMatchObject({
    createdAt: '2026-03-07T23:30:00.000Z',
    localDate: '2026-03-08',
  });
});

it('derives the UTC offset from an instant and a local time', () => {
  const entry = buildEntry({ instant: '2026-03-07T23:30:45.000Z', localTime: '08:30' });

  expect(entry.utcOffsetMinutes).toBe(540);
});

it('keeps a local time that the device skips for daylight saving', () => {
  expect(getMoodLocalTime(buildEntry({ localTime: '02:30' }))).toBe('02:30');
});

it('normalises activities like typed feelings', () => {
  expect(buildEntry({ feelings: ['Calm', 'Good  Meal'] }).feelings).toEqual(['calm', 'good meal']);
});

it('keeps a note of 500 characters in the mood entry', () => {
  expect(buildEntry({ note: 'a'.repeat(500) }).note).toHaveLength(500);
});
