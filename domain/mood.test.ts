import { createMoodDraft, createMoodTimestamp, getMoodLocalTime } from './mood';

const NOW = new Date('2026-06-04T22:30:00');

it('records the local date of an evening that is the next day in UTC', () => {
  expect(createMoodTimestamp(NOW)).toEqual({
    createdAt: '2026-06-05T02:30:00.000Z',
    localDate: '2026-06-04',
    utcOffsetMinutes: -240,
  });
});

it('returns the time of the zone in which the entry was made', () => {
  const losAngelesTimestamp = { createdAt: '2026-03-11T05:30:00.000Z', utcOffsetMinutes: -420 };

  expect(getMoodLocalTime(losAngelesTimestamp)).toBe('22:30');
});

describe('createMoodDraft', () => {
  it.each([
    ['2', 2],
    ['9', 3],
    [undefined, 3],
  ])('maps the score parameter %s to %d', (score, expectedScore) => {
    expect(createMoodDraft({ score }, '2026-06-04').score).toBe(expectedScore);
  });

  it.each([
    ['2026-05-20', '2026-05-20'],
    ['2026-06-05', undefined],
    ['2026-02-30', undefined],
  ])('maps the date parameter %s to %s', (date, expectedDate) => {
    expect(createMoodDraft({ date }, '2026-06-04').timestamp?.localDate).toBe(expectedDate);
  });
});
