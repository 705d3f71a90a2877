import { mapValues } from 'es-toolkit/object';
import { strToU8, zipSync } from 'fflate';

import { MAX_IMPORT_BYTES } from './importError';
import { parseLoopZip } from './loop';

const HEADER =
  'Position,Name,FrequencyNumerator,FrequencyDenominator,Archived?,Type,Target Type,Target Value';
const DAILY_HABIT = '001,Read,1,1,false,YES_NO,,';

function createArchive(textsByPath) {
  return zipSync(mapValues(textsByPath, (text) => strToU8(text)));
}

/** `values` are the checkmarks of consecutive dates from 1 June 2026. */
function parseHabits(habitRows, values = []) {
  const rows = values.map((value, index) => `2026-06-0${index + 1},${value},`);
  return parseLoopZip(
    createArchive({
      'Habits.csv': `${HEADER}\n${habitRows}`,
      '001 Read/Checkmarks.csv': ['Date,Value,Notes', ...rows].join('\n'),
      'Checkmarks.csv': 'Date,Read,\n2020-01-01,YES_MANUAL,',
    }),
  );
}

function getLogDates({ habits }) {
  return habits[0].logs.map(({ date }) => date);
}

describe('parseLoopZip', () => {
  it('parses a habit with its completions and skips', () => {
    expect(parseHabits(DAILY_HABIT, ['YES_MANUAL', 'YES_AUTO', 'NO', 'SKIP', 'UNKNOWN'])).toEqual({
      habits: [
        {
          id: '25358be9-09e7-4d55-b6c1-68d8846381c6',
          title: 'Read',
          isArchived: false,
          frequency: { repetitionCount: 1, intervalDays: 1 },
          needsWeekdays: false,
          logs: [{ date: '2026-06-01', done: true }],
          skips: ['2026-06-04'],
        },
      ],
      skippedRows: [],
    });
  });

  it('parses an old archive with numeric codes and no checkmark header', () => {
    const archive = createArchive({
      'Habits.csv': 'Position,Name,NumRepetitions,Interval\n001,Read,1,1',
      '001 Read/Checkmarks.csv': '2026-06-04,2\n2026-06-03,3\n2026-06-02,1\n2026-06-01,2',
    });

    expect(parseLoopZip(archive)).toEqual(
      parseHabits(DAILY_HABIT, ['YES_MANUAL', 'YES_AUTO', 'SKIP', 'YES_MANUAL']),
    );
  });

  it('parses files that were re-saved and compressed in a parent directory', () => {
    const archive = createArchive({
      'Export/habits.csv': `${HEADER}\r\n1,Read,1.0,1.0,FALSE`.replaceAll(',', ';'),
      'Export/001/Checkmarks.csv': 'DATE;VALUE\r\n01.06.2026;yes_manual',
    });

    expect(parseLoopZip(archive)).toEqual(parseHabits(DAILY_HABIT, ['YES_MANUAL']));
  });

  it.each([
    ['3,7', true],
    ['1,2', true],
    ['7,7', false],
  ])('sets needsWeekdays for the frequency %s to %s', (frequency, expected) => {
    expect(parseHabits(`001,Read,${frequency}`).habits[0].needsWeekdays).toBe(expected);
  });

  it('marks an archived habit', () => {
    expect(parseHabits('001,Read,1,1,TRUE').habits[0].isArchived).toBe(true);
  });

  it.each([
    ['a daily minimum', '1,1,false,NUMERICAL,AT_LEAST,2.5', ['2026-06-03']],
    ['a daily maximum', '1,1,false,NUMERICAL,AT_MOST,1', ['2026-06-01', '2026-06-02']],
    ['a weekly minimum', '1,7,false,NUMERICAL,AT_LEAST,10', ['2026-06-02', '2026-06-03']],
    ['no target', '1,1', ['2026-06-02', '2026-06-03']],
  ])('logs the amounts that satisfy %s', (_, cells, expectedDates) => {
    expect(getLogDates(parseHabits(`001,Read,${cells}`, [0, 1000, 2500, -1, 3]))).toEqual(
      expectedDates,
    );
  });

  it('keeps the id of a habit whose position changed', () => {
    expect(parseHabits('002,Read,1,1').habits[0].id).toBe(parseHabits(DAILY_HABIT).habits[0].id);
  });

  it('gives habits with equal names distinct ids', () => {
    const { habits } = parseHabits('001,Read,1,1\n002,Read,1,1');

    expect(habits[0].id).not.toBe(habits[1].id);
  });

  it('reports the file, line and reason of each skipped row', () => {
    const habitRows = `${DAILY_HABIT}\n002,,1,1\n003,Walk,n/a,7`;

    expect(parseHabits(habitRows, ['NO', 'MAYBE']).skippedRows).toEqual([
      { filePath: 'Habits.csv', line: 3, reason: 'missingName' },
      { filePath: 'Habits.csv', line: 4, reason: 'invalidFrequency' },
      { filePath: '001 Read/Checkmarks.csv', line: 3, reason: 'invalidValue' },
    ]);
  });

  it('throws tooLarge when the unpacked files together exceed the limit', () => {
    const text = '0'.repeat(MAX_IMPORT_BYTES / 2 + 1);
    const archive = createArchive({ 'Habits.csv': text, 'Scores.csv': text });

    expect(() => parseLoopZip(archive)).toThrow(expect.objectContaining({ code: 'tooLarge' }));
  });

  it.each([
    ['emptyFile', new Uint8Array()],
    ['invalidArchive', strToU8(HEADER)],
    ['unrecognizedFormat', createArchive({ 'Notes.txt': 'Text' })],
    ['tooLarge', new Uint8Array(MAX_IMPORT_BYTES + 1)],
  ])('throws %s', (code, bytes) => {
    expect(() => parseLoopZip(bytes)).toThrow(expect.objectContaining({ code }));
  });
});
