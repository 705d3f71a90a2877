import { delay } from 'es-toolkit/promise/delay';
import { fireEvent, screen } from 'expo-router/testing-library';

import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';
import { rejectAllWrites } from '~/tests/support/storageFailures';

const seedEntry = (overrides) => () => moodEntryStore.save(createMoodEntry(overrides));

describe('check-in', () => {
  it('saves from Today in two presses', async () => {
    await renderApp({ seed: seedEntry() });

    await pressControl('Good, 4 of 5');
    await pressControl('Save check-in');

    expect(moodEntryStore.getRecords().at(-1)).toMatchObject({ score: 4, localDate: '2026-06-04' });
  });

  it('exposes the name, position and selected state of a score', async () => {
    await renderApp({ path: '/mood/check-in' });

    await pressControl('Low, 2 of 5', 'radio');

    expect(screen.getByRole('radio', { name: 'Low, 2 of 5' })).toBeSelected();
  });

  it('creates one entry when Save is pressed twice', async () => {
    await renderApp({ path: '/mood/check-in' });
    const saveButton = screen.getByRole('button', { name: 'Save check-in' });

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await advanceTime();

    expect(moodEntryStore.getRecords()).toHaveLength(1);
  });

  it('keeps the note in the form and adds no entry when the write rejects', async () => {
    const { services } = await renderApp({ path: '/mood/check-in' });
    rejectAllWrites(services.storage);

    enterText('Note', 'Slept badly');
    await pressControl('Save check-in');

    expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Slept badly');
    expect(moodEntryStore.getRecords()).toEqual([]);
  });

  it('disables Save for a note of 501 characters', async () => {
    await renderApp({ path: '/mood/check-in' });

    enterText('Note', 'a'.repeat(501));

    expect(screen.getByText('That’s 1 character too long.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save check-in' })).toBeDisabled();
  });

  it('saves a custom feeling that was typed but not added', async () => {
    await renderApp({ path: '/mood/check-in' });

    await pressControl('More…');
    enterText('In your own word', ' Homesick ');
    await pressControl('Done');
    await pressControl('Save check-in');

    expect(moodEntryStore.getRecords()[0].feelings).toEqual(['homesick']);
  });

  it('replaces a future time with the current time', async () => {
    const { services } = await renderApp({ path: '/mood/check-in' });
    services.dateTimePicker.queuedValues.push(new Date('2026-06-04T18:00:00'));

    await pressControl(/change time/);
    await pressControl('Save check-in');

    expect(moodEntryStore.getRecords()[0].createdAt).toBe('2026-06-04T13:00:00.000Z');
  });

  it('asks before discarding a typed note', async () => {
    await renderApp();
    await pressControl('Add your first check-in');

    enterText('Note', 'Half a thought');
    await pressControl('Close');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });

  it('leaves Crisis open when a slow save finishes behind it', async () => {
    const { services } = await renderApp({ path: '/mood/check-in' });
    jest.spyOn(services.storage, 'setItem').mockImplementation(() => delay(500));

    await pressControl('Save check-in');
    await pressControl('Get help now');
    await advanceTime(500);

    expect(screen).toHavePathname('/crisis');
  });

  it('takes the date of the save when the form was left open overnight', async () => {
    await renderApp({ path: '/mood/check-in' });
    jest.setSystemTime(new Date('2026-06-05T20:00:00'));

    await pressControl('Save check-in');

    expect(moodEntryStore.getRecords()[0].localDate).toBe('2026-06-05');
  });

  it('offers support after a score of 1', async () => {
    await renderApp({ path: '/mood/check-in?score=1' });

    await pressControl('Save check-in');
    await pressControl(/Talk to someone/);

    expect(screen).toHavePathname('/crisis');
  });
});

describe('history', () => {
  it('moves an entry to the previous month under the same id', async () => {
    const { services } = await renderApp({
      path: '/mood/history',
      now: '2026-07-02T09:00:00',
      seed: seedEntry({ id: 'moved', localDate: '2026-07-01', localTime: '00:05' }),
    });
    services.dateTimePicker.queuedValues.push(new Date('2026-06-30T00:05:00'));

    await pressControl(/Okay/);
    await pressControl(/change date/);
    await pressControl('Save check-in');

    expect(screen.getByText('June 30')).toBeOnTheScreen();
    expect(moodEntryStore.getRecords()).toMatchObject([{ id: 'moved', localDate: '2026-06-30' }]);
  });

  it('deletes an entry after confirmation', async () => {
    await renderApp({ path: '/mood/history', seed: seedEntry() });

    await pressControl(/Okay/);
    await pressControl('Delete check-in');
    await pressControl('Delete');

    expect(screen).toHavePathname('/mood/history');
    expect(moodEntryStore.getRecords()).toEqual([]);
  });

  it('shows the missing record state for an unknown id', async () => {
    await renderApp({ path: '/mood/edit?id=unknown' });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});

describe('Mood tab', () => {
  it('opens the entries of a calendar date', async () => {
    await renderApp({ path: '/mood', seed: seedEntry({ score: 4, note: 'Canal walk' }) });

    await pressControl('Monday, June 1, Good, 4 of 5');

    expect(screen.getByText('Canal walk')).toBeOnTheScreen();
  });

  it('leaves dates without an entry out of the chart summary', async () => {
    await renderApp({
      path: '/mood',
      seed: () =>
        moodEntryStore.save(
          createMoodEntry({ localDate: '2026-06-01', score: 4 }),
          createMoodEntry({ localDate: '2026-06-03', score: 5 }),
        ),
    });

    expect(screen.getByText('4.5 of 5 on average, over 2 days')).toBeOnTheScreen();
  });
});
