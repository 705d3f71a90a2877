import { parseDateColumn } from './dateColumn';

function parseDates(dateTexts, options = {}) {
  const cells = dateTexts.map((dateText, index) => ({ dateText, line: index + 2 }));
  const localDatesByText = parseDateColumn(cells, options);
  return dateTexts.map((dateText) => localDatesByText.get(dateText));
}

describe('parseDateColumn', () => {
  it.each([
    '2026-01-31',
    '2026/1/31',
    '2026-01-31 00:00:00',
    '31/01/2026',
    '1/31/26',
    '31.01.2026',
    '31-Jan-26',
    'Saturday, January 31, 2026',
    '31 de enero 2026',
    '31 stycznia 2026',
    '31 января 2026',
    '1月31日 2026',
    '26年1月31日',
    '46053',
  ])('parses %s', (dateText) => {
    expect(parseDates([dateText])).toEqual(['2026-01-31']);
  });

  it.each([
    '',
    '2026-02-29',
    '2026-13-01',
    '31/31/2026',
    '31 May',
    'May 2026',
    '0001-01-01',
    'Total',
  ])('omits %j', (dateText) => {
    expect(parseDates([dateText])).toEqual([undefined]);
  });

  it.each([
    ['13/02/2026', '2026-02-01'],
    ['02/13/2026', '2026-01-02'],
  ])('infers the order from %s', (dateText, expectedDate) => {
    expect(parseDates(['01/02/2026', dateText])[0]).toBe(expectedDate);
  });

  it('needs no order when day and month are equal', () => {
    expect(parseDates(['02/02/2026'])).toEqual(['2026-02-02']);
  });

  it('names the line and value of the first ambiguous date', () => {
    expect(() => parseDates(['2026-01-31', '01/02/2026'])).toThrow(
      expect.objectContaining({
        details: expect.objectContaining({ line: 3, value: '01/02/2026' }),
      }),
    );
  });

  it('infers no order from contradictory dates', () => {
    expect(() => parseDates(['13/01/2026', '01/13/2026', '01/02/2026'])).toThrow(
      expect.objectContaining({ code: 'ambiguousDateOrder' }),
    );
  });

  it('applies options.dateOrder', () => {
    expect(parseDates(['01/02/2026'], { dateOrder: 'monthFirst' })).toEqual(['2026-01-02']);
  });

  it.each(['26-01-15', '26/01/15', '26.01.15'])(
    'reports the year of %s as ambiguous',
    (dateText) => {
      expect(() => parseDates([dateText])).toThrow(
        expect.objectContaining({ code: 'ambiguousDateOrder' }),
      );
    },
  );

  it.each([
    ['26-01-15', '26-01-31'],
    ['15/01/26', '31/01/26'],
  ])('reads %s in the order that keeps %s out of the future', (...dateTexts) => {
    expect(parseDates(dateTexts, { today: '2026-06-04' })).toEqual(['2026-01-15', '2026-01-31']);
  });

  it.each([
    [15, '2026-01-15'],
    [26, '2015-01-26'],
  ])('locates a two-digit year from dayOfMonth %i', (dayOfMonth, expectedDate) => {
    const cells = [{ line: 2, dateText: '26-01-15', dayOfMonth }];

    expect(parseDateColumn(cells, {}).get('26-01-15')).toBe(expectedDate);
  });

  it.each([
    ['26-02-30', 'yearFirst'],
    ['30-02-26', 'dayFirst'],
  ])('omits %s, which does not exist in the order %s', (dateText, dateOrder) => {
    expect(parseDates([dateText], { dateOrder })).toEqual([undefined]);
  });

  it('reads a month name in the language of the whole column', () => {
    expect(parseDates(['5. listopada 2018', '5. rujna 2018'])[0]).toBe('2018-10-05');
  });
});

it('rejects a date after tomorrow', () => {
  const cells = ['2026-06-05', '2026-06-06'].map((dateText, line) => ({ dateText, line }));

  expect([...parseDateColumn(cells, { today: '2026-06-04' }).keys()]).toEqual(['2026-06-05']);
});
