import { parseDaylioCsv } from './daylio';
import { MAX_IMPORT_BYTES } from './importError';
import { applyMoodScores, findUnknownMoodLabels } from './moodEntries';

const HEADER = 'full_date,date,weekday,time,mood,activities,note_title,note';
const CLEAN_CSV = `${HEADER}
2026-06-13,13 June,Saturday,20:39,rad,"walk | good meal","Picnic","Warm<br>and <b>calm</b>"
2026-06-01,1 June,Monday,9:05 AM,bad,"","",""
`;

function createRow({ date = '2026-06-01', time = '09:00', mood = 'good', note = '' } = {}) {
  return `${date},,,${time},${mood},,,${note}`;
}

function parseRows(...rows) {
  return parseDaylioCsv([HEADER, ...rows.map(createRow)].join('\n'));
}

describe('parseDaylioCsv', () => {
  it('parses every field of a row', () => {
    expect(parseDaylioCsv(CLEAN_CSV).entries[0]).toEqual({
      // Stored entries have this id. If it changes, importing a file again duplicates its entries.
      id: 'e5933cb7-e046-42c5-bae5-581a0043f577',
      localDate: '2026-06-13',
      localTime: '20:39',
      moodLabel: 'rad',
      score: 5,
      feelings: ['walk', 'good meal'],
      note: 'Picnic\n\nWarm\nand calm',
    });
  });

  it.each([
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['semicolons', CLEAN_CSV.replaceAll(',', ';')],
    ['tabs', CLEAN_CSV.replaceAll(',', '\t')],
    ['a space after each delimiter', CLEAN_CSV.replaceAll(',', ', ')],
    ['CRLF', CLEAN_CSV.replaceAll('\n', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r')],
    ['empty rows', CLEAN_CSV.replaceAll('\n', '\n,,,\n \n')],
    ['a trailing delimiter', CLEAN_CSV.replaceAll('\n', ',\n')],
    ['a title above the header', `Moods, June\n\n${CLEAN_CSV.replaceAll(',', ';')}`],
    ['column names as words', CLEAN_CSV.replace('full_date', 'Full Date ')],
    ['another spelling of a mood', CLEAN_CSV.replace('rad', ' RAD. ')],
    ['another date spelling', CLEAN_CSV.replace(/2026-06-(\d\d)/g, '6/$1/26')],
    ['another time spelling', CLEAN_CSV.replace('20:39', '8:39:00\u202fpm')],
  ])('gives the same result with %s', (_, text) => {
    expect(parseDaylioCsv(text)).toEqual(parseDaylioCsv(CLEAN_CSV));
  });

  it.each([
    [
      'the 2018 header',
      'year,date,weekday,time,mood,activities,note',
      '2018,May 3,,9:00,meh,,Text',
    ],
    ['no note_title', HEADER.replace('note_title,', ''), '2018-05-03,,,9:00,meh,,Text'],
    ['scales', HEADER.replace('note_', 'scales,note_'), '2018-05-03,,,9:00,meh,,Stress: 3,,Text'],
    ['no scales field', HEADER.replace('note_', 'scales,note_'), '2018-05-03,,,9:00,meh,,Text,'],
    ['a field fewer', HEADER, '2018-05-03,,,9:00,meh,,Text'],
    ['a field more', HEADER, '2018-05-03,,,9:00,meh,,,,Text'],
  ])('parses a row with %s', (_, header, row) => {
    expect(parseDaylioCsv(`${header}\n${row}`).entries).toMatchObject([
      { localDate: '2018-05-03', score: 3, note: 'Text' },
    ]);
  });

  it('reads columns by name', () => {
    expect(parseDaylioCsv('mood,time,full_date\nawful,7:00,2026-06-01').entries).toMatchObject([
      { localDate: '2026-06-01', localTime: '07:00', score: 1 },
    ]);
  });

  it('keeps an unknown label without a score', () => {
    const { entries } = parseRows({ mood: 'rad' }, { mood: 'sad ' }, { mood: 'źle' });

    expect(entries.map(({ moodLabel, score }) => [moodLabel, score])).toEqual([
      ['rad', 5],
      ['sad', undefined],
      ['źle', undefined],
    ]);
  });

  it.each([
    [{ date: '2026-02-30' }, 'invalidDate'],
    [{ time: '25:00' }, 'invalidTime'],
    [{ mood: '' }, 'missingMood'],
    [{ mood: 'rad' }, 'duplicate'],
  ])('skips only the row with %j as %s', (row, reason) => {
    expect(parseRows({ mood: 'rad' }, row, { mood: 'bad' })).toMatchObject({
      entries: [{ score: 5 }, { score: 2 }],
      skippedRows: [{ line: 3, reason }],
    });
  });

  it('counts titles, empty rows and line breaks in notes as lines', () => {
    const lines = ['Title', HEADER, createRow({ note: '"a\r\nb"' }), '', createRow({ mood: '' })];

    expect(parseDaylioCsv(lines.join('\r\n')).skippedRows).toMatchObject([{ line: 6 }]);
  });

  it('keeps two different entries of one minute', () => {
    const { entries } = parseRows({ note: 'First' }, { note: 'Second' });

    expect(new Set(entries.map(({ id }) => id)).size).toBe(2);
  });

  it.each([
    ['900 characters', 'x'.repeat(900), 'x'.repeat(900)],
    ['an unquoted comma', 'Tired, but fine', 'Tired, but fine'],
    ['escaped quotes', '"I said, ""no"""', 'I said, "no"'],
    ['unescaped quotes', '"I said "no" twice"', 'I said "no" twice'],
  ])('keeps a note with %s', (_, note, expectedNote) => {
    expect(parseRows({ note }).entries[0].note).toBe(expectedNote);
  });

  it('resolves an ambiguous date with dateOrder', () => {
    const text = `${HEADER}\n${createRow({ date: '01/02/2026' })}`;

    expect(parseDaylioCsv(text, { dateOrder: 'dayFirst' }).entries[0].localDate).toBe('2026-02-01');
  });

  it.each([
    ['emptyFile', ''],
    ['unrecognizedFormat', 'date,amount\n2026-06-01,12'],
    ['ambiguousDateOrder', `${HEADER}\n${createRow({ date: '01/02/2026' })}`],
    ['unclosedQuote', `${HEADER}\n${createRow({ note: '"Open' })}\n${createRow()}`],
    ['tooLarge', 'x'.repeat(MAX_IMPORT_BYTES + 1)],
  ])('throws %s', (code, text) => {
    expect(() => parseDaylioCsv(text)).toThrow(expect.objectContaining({ code }));
  });
});

describe('findUnknownMoodLabels', () => {
  it('lists a label once for all its letter cases and encodings', () => {
    const { entries } = parseRows(
      { mood: 'Źle' },
      { mood: 'z\u0301le', time: '10:00' },
      { mood: 'rad' },
    );

    expect(findUnknownMoodLabels(entries)).toEqual(['Źle']);
  });
});

describe('applyMoodScores', () => {
  it('scores only the mapped labels', () => {
    const { entries } = parseRows({ mood: 'rad' }, { mood: 'sad' }, { mood: 'źle' });

    expect(applyMoodScores(entries, new Map([['sad', 2]])).map(({ score }) => score)).toEqual([
      5,
      2,
      undefined,
    ]);
  });
});
