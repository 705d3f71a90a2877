import { screen } from 'expo-router/testing-library';

import { habitLogStore, habitStore } from '~/stores/habits';
import { journalEntryStore } from '~/stores/journalEntries';
import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';
import { createJournalEntry } from '~/tests/support/reflectionFactories';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';
import { listDatesEndingOn } from '~/utils/dates';

const waitForSnapshot = () => advanceTime(500);

describe('patterns', () => {
  /** Every second date has a completion and the score 4. The others have the score 2. */
  async function openWithHistory(path, dayCount, endDate = '2026-06-03') {
    const dates = listDatesEndingOn(endDate, dayCount);
    const doneDates = dates.filter((_, index) => index % 2 === 0);
    const habit = createHabit({ localDate: dates[0] });
    const entries = dates.map((localDate) =>
      createMoodEntry({ localDate, score: doneDates.includes(localDate) ? 4 : 2 }),
    );
    async function seed() {
      await habitStore.merge([habit]);
      await habitLogStore.merge(createHabitLogs(habit, doneDates));
      await moodEntryStore.merge(entries);
    }
    await renderApp({ path, seed });
    await waitForSnapshot();
  }

  it('shows a finding with both sample sizes on the Mood tab', async () => {
    await openWithHistory('/mood', 21);

    expect(screen.getByText('Higher on “Walk” days')).toBeOnTheScreen();
    expect(screen.getByText('4.0 (11 days) against 2.0 (10 days)')).toBeOnTheScreen();
  });

  it('says how many more days are needed', async () => {
    await openWithHistory('/mood', 17);

    expect(screen.getByText('Check in on at least 3 more days')).toBeOnTheScreen();
  });

  it('does not ask for more days without a habit', async () => {
    await openWithHistory('/mood/patterns', 19);

    expect(screen.getByText(/no reason to miss one/)).toBeOnTheScreen();
  });

  it('compares history older than a year under All time only', async () => {
    await openWithHistory('/mood/patterns', 21, '2020-05-30');
    expect(screen.queryByText('What stands out')).toBeNull();

    await pressControl('All time', 'radio');

    expect(screen.getByText('4.0 (11 days) against 2.0 (10 days)')).toBeOnTheScreen();
  });
});

describe('appointment summary', () => {
  const path = '/settings/summary';
  const seed = () => journalEntryStore.merge([createJournalEntry()]);

  async function shareSummary({ fileSharer }) {
    await pressControl('Preview');
    await waitForSnapshot();
    await pressControl('Share PDF');
    return fileSharer.sharedFiles[0].text;
  }

  it('leaves journal text out by default', async () => {
    const { services } = await renderApp({ path, seed });

    expect(await shareSummary(services)).not.toContain('A quiet day.');
  });

  it('shows chosen journal text in both the preview and the PDF', async () => {
    const { services } = await renderApp({ path, seed });

    await pressControl(/^Journal/, 'switch');

    expect(await shareSummary(services)).toContain('A quiet day.');
    expect(screen.getByText('A quiet day.')).toBeOnTheScreen();
  });

  it('covers the chosen period', async () => {
    const { services } = await renderApp({ path });

    await pressControl('90 days', 'radio');

    expect(await shareSummary(services)).toContain('March 7, 2026 to June 4, 2026');
  });

  it('keeps the note across a restart', async () => {
    const { services, unmount } = await renderApp({ path });
    enterText('What do you want to bring up?', 'Side effects');
    await advanceTime(500);
    unmount();

    await renderApp({ path, services });

    expect(await shareSummary(services)).toContain('Side effects');
  });
});
