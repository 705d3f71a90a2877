import { screen } from 'expo-router/testing-library';

import { habitLogStore, habitStore } from '~/stores/habits';
import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';
import { advanceTime, pressControl, renderApp } from '~/tests/support/renderApp';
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

  it('does not ask the user to skip a habit to complete a comparison', async () => {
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
