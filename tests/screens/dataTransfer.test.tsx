import { screen } from 'expo-router/testing-library';

import { createFakeFile } from '~/dev/fakes/fakeFilePicker';
import { habitStore } from '~/stores/habits';
import { moodEntryStore } from '~/stores/moodEntries';
import { createDaylioCsv, createLoopZip } from '~/tests/support/importFiles';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { advanceTime, pressControl, renderApp } from '~/tests/support/renderApp';
import { rejectWrite } from '~/tests/support/storageFailures';
import { listDatesEndingOn } from '~/utils/dates';

async function chooseFile(services, content) {
  services.filePicker.queuedFiles.push(createFakeFile(content));
  await pressControl('Choose a file');
}

async function openImport(source, content, services = undefined) {
  const app = await renderApp({ path: `/settings/import-file?source=${source}`, services });
  await chooseFile(app.services, content);
  return app;
}

describe('export', () => {
  it('shows the time of the last export in You', async () => {
    await renderApp({ path: '/you' });
    await pressControl(/Export or restore/);

    await pressControl('Create an export');
    await pressControl('Back');

    expect(screen.getByText(/^Last export: Today, 9:00\sAM$/)).toBeOnTheScreen();
  });

  it('says that an export is incomplete', async () => {
    const seed = ({ storage }) => storage.setItem('cirro/moodEntries/2026-05', '{');
    await renderApp({ path: '/settings/export', seed });

    await pressControl('Create an export');

    expect(screen.getByText('Your last export is incomplete')).toBeOnTheScreen();
  });

  it('keeps the cached copy until the next start', async () => {
    const { services, unmount } = await renderApp({ path: '/settings/export' });
    await pressControl('Create an export');
    expect([...services.fileSharer.cachedFileNames]).toEqual(['cirro-export-2026-06-04.json']);

    unmount();
    await renderApp({ services });

    expect([...services.fileSharer.cachedFileNames]).toEqual([]);
  });

  it('shows a reminder on Today until it is dismissed', async () => {
    const dates = listDatesEndingOn('2026-06-03', 30);
    const entries = dates.map((localDate) => createMoodEntry({ localDate }));
    await renderApp({ seed: () => moodEntryStore.merge(entries) });
    await advanceTime(500);

    await pressControl('Not now');

    expect(screen.queryByText('Keep a copy of your records')).toBeNull();
  });
});

describe('restore', () => {
  it('is reachable from the empty Today', async () => {
    await renderApp();

    await pressControl(/Bring your history/);
    await pressControl(/Restore a Cirro export/);

    expect(screen).toHavePathname('/settings/restore');
  });

  it('asks for an update when the file is newer', async () => {
    const { services } = await renderApp({ path: '/settings/restore' });

    await chooseFile(services, '{"format":"cirro-export","formatVersion":2}');

    expect(screen.getByText(/newer version of Cirro/)).toBeOnTheScreen();
  });
});

describe('import', () => {
  const csv = createDaylioCsv([{}, { date: '2026-02-30' }, { date: '2026-05-01' }]);

  it('previews the count, the date range and the skipped line', async () => {
    await openImport('daylio', csv);

    expect(screen.getByText('2')).toBeOnTheScreen();
    expect(screen.getByText('May 1, 2026 to June 1, 2026')).toBeOnTheScreen();
    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText('Its date is missing, impossible or in the future')).toBeOnTheScreen();
  });

  it('has nothing to add the second time', async () => {
    const { services, unmount } = await openImport('daylio', csv);
    await pressControl('Import');
    unmount();

    await openImport('daylio', csv, services);

    expect(screen.getByText('Nothing new to add')).toBeOnTheScreen();
  });

  it('cannot continue past an unmapped label', async () => {
    await openImport('daylio', createDaylioCsv([{ mood: 'źle' }]));

    await pressControl('Next');

    expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
  });

  it('asks before it discards an answer', async () => {
    const { services } = await renderApp({ path: '/settings/import' });
    await pressControl(/^Daylio/);
    await chooseFile(services, createDaylioCsv([{ mood: 'źle' }]));
    await pressControl('Next');
    await pressControl('Low', 'radio');

    await pressControl('Close');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('keeps the answers for a retry after a failed write', async () => {
    const { services } = await openImport('daylio', createDaylioCsv([{ mood: 'źle' }]));
    await pressControl('Next');
    await pressControl('Low', 'radio');
    rejectWrite(services.storage);
    await pressControl('Import');
    expect(screen.getByText('We couldn’t finish')).toBeOnTheScreen();

    await pressControl('Import');

    expect(moodEntryStore.getRecords()).toMatchObject([{ score: 2 }]);
  });

  it('asks for the order of an ambiguous date', async () => {
    await openImport('daylio', createDaylioCsv([{ date: '01/02/2026' }]));

    await pressControl(/February 1, 2026/, 'radio');
    await pressControl('Next');
    await pressControl('Import');

    expect(moodEntryStore.getRecords()).toMatchObject([{ localDate: '2026-02-01' }]);
  });

  it('asks for the weekdays of a weekly habit', async () => {
    await openImport('loop', createLoopZip({ '2026-06-01': 2 }, { frequency: '1,7' }));

    await pressControl('Next');
    await pressControl('Friday', 'checkbox');
    await pressControl('Import');

    expect(habitStore.getRecords()).toMatchObject([{ title: 'Swim', days: [1, 5] }]);
  });
});
