import { createFakeFile } from '~/dev/fakes/fakeFilePicker';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { readImportFile } from '~/domain/import/importFile';
import { convertHtmlToText } from '~/domain/journalHtml';
import { createDaylioCsv, createLoopZip } from '~/tests/support/importFiles';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { rejectWrite } from '~/tests/support/storageFailures';
import { listDatesEndingOn } from '~/utils/dates';

import { applyImport, planImport } from './dataImport';
import { deleteHabit, habitLogStore, habitStore, toggleHabitLog } from './habits';
import { openStores } from './hydration';
import { journalEntryStore } from './journalEntries';
import { moodEntryStore } from './moodEntries';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
  return openStores(storage);
});

async function importFile(source, content, scores = {}) {
  const plan = await planImport(source, await readImportFile(source, createFakeFile(content)));
  const scoresByLabel = new Map(Object.entries(scores));
  await applyImport(plan, { scoresByLabel, weekdaysByHabitId: new Map() });
}

describe('mood entries', () => {
  const customMoodsCsv = createDaylioCsv([{ mood: 'rad' }, { mood: 'sad ' }, { mood: 'źle' }]);

  it('scores rad as 5 and each unknown label as mapped', async () => {
    await importFile('daylio', customMoodsCsv, { sad: 2, źle: 1 });

    expect(moodEntryStore.getRecords().map(({ score }) => score)).toEqual([5, 2, 1]);
  });

  it('writes nothing while a label is unmapped', async () => {
    await expect(importFile('daylio', customMoodsCsv, { sad: 2 })).rejects.toThrow(RangeError);

    expect(moodEntryStore.getRecords()).toEqual([]);
  });

  it('keeps two different entries of one minute', async () => {
    await importFile('daylio', createDaylioCsv([{ note: 'First' }, { note: 'Second' }]));

    expect(moodEntryStore.getRecords().map(({ note }) => note)).toEqual(['First', 'Second']);
  });

  it('stores a note of 900 characters whole, as a journal entry', async () => {
    const note = 'a < b\nc&d'.repeat(100);

    await importFile('daylio', createDaylioCsv([{ note }]));

    expect(convertHtmlToText(journalEntryStore.getRecords()[0].bodyHtml)).toBe(note);
  });

  it('keeps a later edit when the file is imported again', async () => {
    await importFile('daylio', createDaylioCsv([{}]));
    await moodEntryStore.save({ ...moodEntryStore.getRecords()[0], score: 1 });

    await importFile('daylio', createDaylioCsv([{}]));

    expect(moodEntryStore.getRecords()).toMatchObject([{ score: 1 }]);
  });

  it('completes an import of 5,000 entries after a failed write, beside 10 stored ones', async () => {
    const dates = listDatesEndingOn('2026-06-01', 5000);
    const storedEntries = dates.slice(0, 10).map((localDate) => createMoodEntry({ localDate }));
    const csv = createDaylioCsv(dates.map((date) => ({ date })));
    await moodEntryStore.merge(storedEntries);
    rejectWrite(storage, 80);
    await expect(importFile('daylio', csv)).rejects.toThrow('Storage is full');
    await openStores(storage);

    await importFile('daylio', csv);

    expect(moodEntryStore.getRecords()).toHaveLength(5010);
    expect(storedEntries.map(({ id }) => moodEntryStore.findRecord(id))).toEqual(storedEntries);
  });
});

describe('habits', () => {
  const checkmarks = { '2026-05-29': 2, '2026-05-30': 1, '2026-05-31': 3, '2026-06-01': 2 };
  const archive = createLoopZip(checkmarks);
  const getHabit = () => habitStore.getRecords()[0];
  const listLogDates = () => habitLogStore.getRecords().map(({ date }) => date);

  it('stores completions as logs and a skip as a pause', async () => {
    await importFile('loop', archive);

    expect(listLogDates()).toEqual(['2026-05-29', '2026-06-01']);
    expect(getHabit().pauses).toEqual([{ startDate: '2026-05-31', endDate: '2026-05-31' }]);
  });

  it('schedules 2 in 7 on the two weekdays with the most completions', async () => {
    await importFile('loop', createLoopZip(checkmarks, { frequency: '2,7' }));

    expect(getHabit().days).toEqual([1, 5]);
  });

  it('archives a habit from the day after its last completion', async () => {
    await importFile('loop', createLoopZip({ '2026-06-01': 2 }, { isArchived: true }));

    expect(getHabit()).toMatchObject({ isArchived: true, pauses: [{ startDate: '2026-06-02' }] });
  });

  it('adds the new dates of a longer history and keeps a new title', async () => {
    await importFile('loop', archive);
    await habitStore.save({ ...getHabit(), title: 'Sea swim' });

    await importFile('loop', createLoopZip({ ...checkmarks, '2026-06-02': 2 }));

    expect(habitStore.getRecords()).toMatchObject([{ title: 'Sea swim' }]);
    expect(listLogDates()).toEqual(['2026-05-29', '2026-06-01', '2026-06-02']);
  });

  it('does not add an undone completion again', async () => {
    await importFile('loop', archive);
    await toggleHabitLog(getHabit(), '2026-06-01');

    await importFile('loop', archive);

    expect(listLogDates()).toEqual(['2026-05-29']);
  });

  it('imports a deleted habit again in full', async () => {
    await importFile('loop', archive);
    await deleteHabit(getHabit().id);

    await importFile('loop', archive);

    expect(listLogDates()).toEqual(['2026-05-29', '2026-06-01']);
  });

  it.each([0, 1, 2, 3])('completes an import whose write %i failed', async (writeIndex) => {
    rejectWrite(storage, writeIndex);
    await expect(importFile('loop', archive)).rejects.toThrow('Storage is full');

    await importFile('loop', archive);

    expect(habitStore.getRecords()).toHaveLength(1);
    expect(listLogDates()).toEqual(['2026-05-29', '2026-06-01']);
  });
});
