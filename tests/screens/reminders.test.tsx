import { act, screen } from 'expo-router/testing-library';

import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { reminderSettingsStore } from '~/stores/reminders';
import { createGoal, createHabit } from '~/tests/support/planningFactories';
import { advanceTime, pressControl, renderApp, setAppState } from '~/tests/support/renderApp';

const listPending = (services) => [...services.pushGateway.pendingNotifications.values()];

async function seedReminders({ pushGateway }) {
  pushGateway.permission = 'granted';
  await habitStore.save(createHabit({ reminderAt: '08:00' }));
  await goalStore.save(createGoal({ reminderAt: '15:00' }));
}

async function setMoodReminder(promptResult) {
  const { services } = await renderApp({ path: '/settings/reminders' });
  services.pushGateway.promptResult = promptResult;
  services.dateTimePicker.queuedValues.push(new Date('2026-06-04T15:00'));
  await pressControl(/^Daily check-in/);
  return services;
}

describe('permission', () => {
  it('is not requested on start', async () => {
    const { services } = await renderApp();

    expect(services.pushGateway.calls).toEqual([]);
  });

  it('is requested when the first reminder is set', async () => {
    const services = await setMoodReminder('granted');

    expect(listPending(services)).toMatchObject([{ time: '15:00', route: '/mood/check-in' }]);
  });

  it('leaves a refused reminder saved and marked off', async () => {
    await setMoodReminder('denied');

    expect(reminderSettingsStore.getValue().moodReminderAt).toBe('15:00');
    expect(screen.getByText('Off')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('turns a refused reminder on once it is granted in the system settings', async () => {
    const services = await setMoodReminder('denied');

    services.pushGateway.permission = 'granted';
    await setAppState('active');
    await advanceTime();

    expect(listPending(services)).toHaveLength(1);
    expect(screen.queryByText('Off')).toBeNull();
  });
});

describe('schedule', () => {
  it('has each reminder once after two starts', async () => {
    const { services, unmount } = await renderApp({ seed: seedReminders });
    unmount();

    await renderApp({ services });

    expect(listPending(services).map(({ time }) => time)).toEqual(['08:00', '15:00']);
  });

  it.each([
    ['loading', () => new Promise(() => {})],
    ['unreadable', async () => '{'],
  ])('keeps the reminder of a goal that is %s', async (_state, readGoal) => {
    const { services, unmount } = await renderApp({ seed: seedReminders });
    unmount();
    const { getItem } = services.storage;
    services.storage.getItem = (key) => (key.includes('goals') ? readGoal() : getItem(key));

    await renderApp({ services });

    expect(listPending(services)).toHaveLength(2);
  });

  it('drops the reminder of a completed goal', async () => {
    const { services } = await renderApp({ path: '/goals/goal-1', seed: seedReminders });

    await pressControl('Mark as done');

    expect(listPending(services)).toMatchObject([{ route: '/habits/habit-1' }]);
  });

  it('contains no title by default', async () => {
    const { services } = await renderApp({ seed: seedReminders });

    expect(JSON.stringify(listPending(services))).not.toMatch(/Walk|5K/);
  });

  it('is previewed with a title once the user turns titles on', async () => {
    await renderApp({ path: '/settings/reminders', seed: seedReminders });
    expect(screen.getByText('A gentle reminder')).toBeOnTheScreen();

    await pressControl(/^Show habit and goal names/, 'switch');

    expect(screen.queryByText('A gentle reminder')).toBeNull();
    expect(screen.getAllByText('Walk')).toHaveLength(2);
  });

  it('contains the titles once the user turns them on', async () => {
    const { services } = await renderApp({ path: '/settings/reminders', seed: seedReminders });

    await pressControl(/^Show habit and goal names/, 'switch');

    expect(listPending(services).map(({ title }) => title)).toEqual(['Walk', 'Run a 5K']);
  });
});

describe('a tap', () => {
  it('opens its route while the app runs', async () => {
    const { services, getPathname } = await renderApp({ seed: seedReminders });

    await act(async () => services.pushGateway.emitTap('/goals/goal-1'));

    expect(getPathname()).toBe('/goals/goal-1');
  });

  it('opens its route from a cold start', async () => {
    const { getPathname } = await renderApp({
      seed: ({ pushGateway }) => pushGateway.emitTap('/mood/check-in'),
    });

    expect(getPathname()).toBe('/mood/check-in');
  });
});
