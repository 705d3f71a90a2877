import { act, screen } from 'expo-router/testing-library';

import * as streaks from '~/domain/streaks';
import * as habitProgressHook from '~/hooks/useHabitProgress';
import { habitLogStore, habitStore } from '~/stores/habits';
import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createHabit, createHabitLogs } from '~/tests/support/planningFactories';
import { pressControl, renderApp, setAppState } from '~/tests/support/renderApp';

const JUNE_1_TO_3 = ['2026-06-01', '2026-06-02', '2026-06-03'];

async function saveHabit(overrides = {}, logDates = []) {
  const habit = createHabit(overrides);
  await habitStore.save(habit);
  await habitLogStore.save(...createHabitLogs(habit, logDates));
}

describe('Today', () => {
  it('extends the streak and the totals with a completion', async () => {
    await renderApp({ seed: () => saveHabit({}, JUNE_1_TO_3) });

    await pressControl('Walk', 'checkbox');

    expect(screen.getByLabelText('4-day streak')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1 done')).toBeOnTheScreen();
  });

  it('removes the completion on a second press', async () => {
    await renderApp({ seed: () => saveHabit() });

    await pressControl('Walk', 'checkbox');
    await pressControl('Walk', 'checkbox');

    expect(habitLogStore.getRecords()).toEqual([]);
  });

  it('logs the new date after a resume past midnight', async () => {
    await renderApp({ now: '2026-06-01T23:58:00', seed: () => saveHabit() });
    await act(() => moodEntryStore.save(createMoodEntry()));
    await setAppState('background');
    jest.setSystemTime(new Date('2026-06-02T00:02:00'));
    await setAppState('active');

    await pressControl('Walk', 'checkbox');

    expect(screen.getByText('Tuesday, June 2')).toBeOnTheScreen();
    expect(habitLogStore.getRecords()).toMatchObject([{ date: '2026-06-02', done: true }]);
  });

  it('re-renders only the row of a completion', async () => {
    await renderApp({
      seed: () =>
        Promise.all([
          saveHabit({}, JUNE_1_TO_3),
          saveHabit({ id: 'other', title: 'Read' }, JUNE_1_TO_3),
        ]),
    });
    const rowHook = jest.spyOn(habitProgressHook, 'useHabitProgress');

    await pressControl('Walk', 'checkbox');

    expect(new Set(rowHook.mock.calls.map(([habit]) => habit.title))).toEqual(new Set(['Walk']));
  });

  it('re-evaluates no history for a completion today', async () => {
    await renderApp({ seed: () => saveHabit({}, ['2026-05-31', ...JUNE_1_TO_3]) });
    const buildHistory = jest.spyOn(streaks, 'buildHabitHistory');

    await pressControl('Walk', 'checkbox');

    expect(screen.getByLabelText('5-day streak')).toBeOnTheScreen();
    expect(buildHistory).not.toHaveBeenCalled();
  });

  it.each([
    ['loading', () => new Promise(() => {})],
    ['unreadable', async () => '{'],
  ])('shows a habit without its streak while an older month is %s', async (_state, readMonth) => {
    await renderApp({
      seed: async ({ storage }) => {
        await saveHabit({}, ['2026-05-31', ...JUNE_1_TO_3, '2026-06-04']);
        const { getItem } = storage;
        storage.getItem = (key) => (key.endsWith('2026-05') ? readMonth() : getItem(key));
      },
    });

    expect(screen.getByRole('checkbox', { name: 'Walk' })).toBeChecked();
    expect(screen.queryByLabelText(/streak/)).toBeNull();
  });

  it('answers a lapse with encouragement and the 30-day rate', async () => {
    await renderApp({ seed: () => saveHabit({ direction: 'reduce' }) });

    await pressControl('Log a slip, Walk');

    expect(screen.getByText(/A slip is part of changing.*75%/)).toBeOnTheScreen();
  });

  it('restores the streak when a lapse is undone', async () => {
    await renderApp({ seed: () => saveHabit({ direction: 'reduce' }, ['2026-06-04']) });

    await pressControl('Undo slip, Walk');

    expect(screen.getByText('3 days without a slip')).toBeOnTheScreen();
  });

  it('celebrates the completion that earns a reward', async () => {
    await renderApp({ seed: () => saveHabit({ reward: 'a book', rewardStreak: 4 }, JUNE_1_TO_3) });

    await pressControl('Walk', 'checkbox');

    expect(screen.getByText('Reward earned')).toBeOnTheScreen();
  });

  it('hides the first steps once something is planned', async () => {
    await renderApp({ seed: () => saveHabit({ days: [0] }) });

    expect(screen.queryByText('When you’re ready')).toBeNull();
    expect(screen.getByText('Nothing is due today')).toBeOnTheScreen();
  });
});

describe('habit detail', () => {
  const path = '/habits/habit-1';

  it('counts calendar completions from before the creation date', async () => {
    await renderApp({ path, seed: () => saveHabit({ localDate: '2026-06-04' }) });

    for (const day of [4, 3, 2]) await pressControl(new RegExp(`June ${day},`));
    await pressControl('Back');

    expect(screen.getByLabelText('3-day streak')).toBeOnTheScreen();
  });

  it('pauses from today', async () => {
    await renderApp({ path, seed: () => saveHabit() });

    await pressControl(/^Pause/);

    expect(habitStore.findRecord('habit-1').pauses).toEqual([{ startDate: '2026-06-04' }]);
  });

  it('deletes the habit with its own logs only', async () => {
    await renderApp({
      path,
      seed: () =>
        Promise.all([saveHabit({}, ['2026-05-31']), saveHabit({ id: 'other' }, ['2026-05-31'])]),
    });

    await pressControl('Delete habit');
    await pressControl('Delete');

    expect(habitStore.getRecords()).toMatchObject([{ id: 'other' }]);
    expect(habitLogStore.getRecords()).toMatchObject([{ habitId: 'other' }]);
  });
});

describe('habit editor', () => {
  const path = '/habits/edit?id=habit-1';

  it('keeps the previous schedule for past dates', async () => {
    await renderApp({ path, seed: () => saveHabit({ days: [1] }) });

    await pressControl('Tuesday', 'checkbox');
    await pressControl('Save habit');

    expect(habitStore.findRecord('habit-1')).toMatchObject({
      days: [1, 2],
      pastSchedules: [{ days: [1], endDate: '2026-06-03' }],
    });
  });

  it('requires a weekday', async () => {
    await renderApp({ path, seed: () => saveHabit({ days: [1] }) });

    await pressControl('Monday', 'checkbox');

    expect(screen.getByText('Choose at least one day.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save habit' })).toBeDisabled();
  });
});
