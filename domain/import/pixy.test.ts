import { MAX_IMPORT_BYTES } from './importError';
import { parsePixyJson } from './pixy';

const ITEM = { date: '2026-03-10', rating: 'good' };

function parseItems(items, otherFields = {}) {
  return parsePixyJson(JSON.stringify({ version: '1.0.0', items, ...otherFields }));
}

describe('parsePixyJson', () => {
  it('parses every field of an item', () => {
    const item = {
      ...ITEM,
      dateTime: '2026-03-11T05:30:00.000Z',
      message: 'A <b> is text here',
      emotions: ['at_ease'],
      tags: [{ id: 'work' }, { id: 'deleted' }],
    };

    expect(parseItems([item], { tags: [{ id: 'work', title: 'Work' }] }).entries).toEqual([
      {
        id: 'a286434e-669d-49f2-8a77-d4ce3e684419',
        localDate: '2026-03-10',
        instant: '2026-03-11T05:30:00.000Z',
        moodLabel: 'good',
        score: 4,
        feelings: ['at ease', 'Work'],
        note: 'A <b> is text here',
      },
    ]);
  });

  it.each([
    ['extremely_bad', 1],
    ['very_bad', 1],
    ['bad', 2],
    ['neutral', 3],
    ['good', 4],
    ['very_good', 5],
    ['extremely_good', 5],
    ['superb', undefined],
  ])('maps the rating %s to %s', (rating, expectedScore) => {
    expect(parseItems([{ ...ITEM, rating }]).entries[0].score).toBe(expectedScore);
  });

  it('parses items keyed by date with tags in settings', () => {
    const items = { '2021-05-03': { rating: 'bad', tags: [{ id: 'work' }] } };
    const settings = { tags: [{ id: 'work', title: 'Work' }] };

    expect(parseItems(items, { settings }).entries).toMatchObject([
      { localDate: '2021-05-03', feelings: ['Work'] },
    ]);
  });

  it('reads the local time from a dateTime with an offset', () => {
    expect(parseItems([{ ...ITEM, dateTime: '2026-03-10T22:30:00-07:00' }]).entries).toMatchObject([
      { localTime: '22:30', instant: '2026-03-11T05:30:00.000Z' },
    ]);
  });

  it('keeps an item whose dateTime is invalid', () => {
    expect(parseItems([{ ...ITEM, dateTime: '2026-03-10T99:00:00Z' }])).toEqual(parseItems([ITEM]));
  });

  it("derives the id without the item's own id", () => {
    expect(parseItems([{ ...ITEM, id: 'a' }])).toEqual(parseItems([{ ...ITEM, id: 'b' }]));
  });

  it('ignores a byte order mark', () => {
    expect(parsePixyJson(`\ufeff${JSON.stringify({ items: [ITEM] })}`).entries).toHaveLength(1);
  });

  it('reports skipped items by position', () => {
    const items = [ITEM, { ...ITEM, date: '2026-02-30' }, null, { date: '2026-03-11' }];

    expect(parseItems(items).skippedRows).toEqual([
      { line: 2, reason: 'invalidDate' },
      { line: 3, reason: 'invalidValue' },
      { line: 4, reason: 'missingMood' },
    ]);
  });

  it.each([
    ['emptyFile', ''],
    ['invalidJson', '{"items": ['],
    ['unrecognizedFormat', '{"entries": []}'],
    ['tooLarge', ' '.repeat(MAX_IMPORT_BYTES + 1)],
  ])('throws %s', (code, text) => {
    expect(() => parsePixyJson(text)).toThrow(expect.objectContaining({ code }));
  });
});
