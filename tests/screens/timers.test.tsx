import { fireEvent, screen } from 'expo-router/testing-library';

import { focusSessionStore } from '~/stores/focusSessions';
import { advanceTime, pressControl, renderApp, setAppState } from '~/tests/support/renderApp';
import { rejectWrite } from '~/tests/support/storageFailures';
import { MS_PER_MINUTE } from '~/utils/dates';

async function startTimer(toolName) {
  const app = await renderApp({ path: '/tools' });
  await pressControl(toolName);
  await pressControl('Start');
  return app;
}

/** Moves the clock without running timeouts, as in a suspended process. */
async function suspendApp(minutes) {
  await setAppState('background');
  jest.setSystemTime(Date.now() + minutes * MS_PER_MINUTE);
  await setAppState('active');
  await advanceTime(250);
}

const listNotifications = ({ pushGateway }) => [...pushGateway.pendingNotifications.values()];

describe('focus', () => {
  it('logs 18 uncompleted minutes when a 25-minute timer is ended early', async () => {
    await startTimer(/Focus/);
    await suspendApp(18);

    await pressControl('End');

    expect(focusSessionStore.getRecords()).toMatchObject([{ minutes: 18, completed: false }]);
  });

  it('totals the last seven days in the history', async () => {
    await startTimer(/Focus/);
    await suspendApp(18);
    await pressControl('End');

    await pressControl('Session history');

    expect(screen.getByText('18 min in the last 7 days')).toBeOnTheScreen();
  });

  it('logs one completed session at start-up when the process ended during the timer', async () => {
    const { services, unmount } = await startTimer(/Focus/);
    await suspendApp(10);
    unmount();

    await renderApp({ services, now: '2026-06-04T09:40:00' });
    await advanceTime();

    expect(focusSessionStore.getRecords()).toMatchObject([{ minutes: 25, completed: true }]);
  });

  it('logs the session on the next foreground after its write rejects', async () => {
    const { services } = await startTimer(/Focus/);
    rejectWrite(services.storage);

    await suspendApp(30);
    await suspendApp(1);

    expect(focusSessionStore.getRecords()).toMatchObject([{ minutes: 25, completed: true }]);
  });

  it('does not count paused time', async () => {
    await startTimer(/Focus/);
    await suspendApp(5);

    await pressControl('Pause');
    await suspendApp(60);
    await pressControl('Resume');

    expect(screen.getByText('20:00')).toBeOnTheScreen();
  });

  it('uses the length set on the slider', async () => {
    await renderApp({ path: '/tools/focus' });

    fireEvent(screen.getByLabelText('Length in minutes'), 'valueChange', 40);
    await pressControl('Start');
    await suspendApp(1);

    expect(screen.getByText('39:00')).toBeOnTheScreen();
  });

  it.each(['Pause', 'End', 'Close', 'Get help now'])(
    'releases the wake lock on %s',
    async (controlName) => {
      const { services } = await startTimer(/Focus/);
      expect(services.screenWakeLock.isHeld()).toBe(true);

      await pressControl(controlName);

      expect(services.screenWakeLock.isHeld()).toBe(false);
    },
  );

  it('adds a session that ended after its screen closed to the Tools tab', async () => {
    await startTimer(/Focus/);
    await pressControl('Close');

    await suspendApp(25);

    expect(screen.getByText('25 min this week')).toBeOnTheScreen();
  });
});

describe('end notification', () => {
  it('is scheduled for the end of the timer', async () => {
    const { services } = await startTimer(/Focus/);

    expect(listNotifications(services)).toMatchObject([
      { route: '/tools/focus', instant: new Date('2026-06-04T09:25:00') },
    ]);
  });

  it.each(['Pause', 'End'])('is cancelled on %s', async (controlName) => {
    const { services } = await startTimer(/Focus/);

    await pressControl(controlName);

    expect(listNotifications(services)).toEqual([]);
  });

  it('moves by the length of a pause', async () => {
    const { services } = await startTimer(/Focus/);

    await pressControl('Pause');
    await advanceTime(2 * MS_PER_MINUTE);
    await pressControl('Resume');

    expect(listNotifications(services)).toMatchObject([
      { instant: new Date('2026-06-04T09:27:00') },
    ]);
  });

  it('is replaced by a notice when permission is denied', async () => {
    const { services } = await renderApp({ path: '/tools/focus' });
    services.pushGateway.promptResult = 'denied';

    await pressControl('Start');

    expect(screen.getByText(/Notifications are off/)).toBeOnTheScreen();
    expect(listNotifications(services)).toEqual([]);
  });
});

describe('meditation', () => {
  it('rings the bell at the start and at the end', async () => {
    const { services } = await startTimer(/Meditation/);

    await advanceTime(5 * MS_PER_MINUTE);

    expect(services.bellPlayer.getPlayCount()).toBe(2);
  });

  it('finishes without a late bell when it ended in the background', async () => {
    const { services } = await startTimer(/Meditation/);

    await suspendApp(30);

    expect(screen.getByText('Welcome back')).toBeOnTheScreen();
    expect(services.bellPlayer.getPlayCount()).toBe(1);
  });

  it('logs no focus session', async () => {
    await startTimer(/Meditation/);

    await suspendApp(5);

    expect(focusSessionStore.getRecords()).toEqual([]);
  });
});
