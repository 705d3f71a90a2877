import { act, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { appLockStore } from '~/stores/appLock';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setAppState,
} from '~/tests/support/renderApp';
import { showToast } from '~/utils/toast';

const isLocked = () => screen.queryByText('Cirro is locked') !== null;
const enableLock = () => appLockStore.updateValue({ isEnabled: true });
const renderLockedApp = (path = '/') => renderApp({ path, seed: enableLock });

async function renderUnlockedApp(path) {
  const app = await renderLockedApp(path);
  await pressControl('Unlock');
  return app;
}

async function leaveApp(durationMs, state = 'background') {
  await setAppState(state);
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState('active');
}

describe('the setting', () => {
  it.each([
    ['authenticated', true],
    ['cancelled', false],
    ['failed', false],
    ['noPasscode', false],
  ])('after the result %s, sets isEnabled to %s', async (result, isEnabled) => {
    const { services } = await renderApp({ path: '/you' });
    services.deviceLock.result = result;

    await pressControl('App lock', 'switch');

    expect(appLockStore.getValue().isEnabled).toBe(isEnabled);
  });

  it('hides the app switcher preview only while it is on', async () => {
    const { services } = await renderUnlockedApp('/you');
    expect(services.deviceLock.isPreviewHidden).toBe(true);

    await pressControl(/App lock/, 'switch');

    expect(services.deviceLock.isPreviewHidden).toBe(false);
  });

  it('counts as on when it is unreadable', async () => {
    await renderApp({ seed: ({ storage }) => storage.setItem('cirro/appLock/all', '{') });

    expect(isLocked()).toBe(true);
  });
});

describe('while locked', () => {
  it('exposes only help and unlock, also after a deep link', async () => {
    await renderLockedApp('/tools/safety-plan');

    const [helpButton, unlockButton, ...otherButtons] = screen.getAllByRole('button');
    expect(helpButton).toHaveTextContent('Get help now');
    expect(unlockButton).toHaveTextContent('Unlock');
    expect(otherButtons).toHaveLength(0);
  });

  it('shows the route of a notification only after unlocking', async () => {
    const { services } = await renderLockedApp();

    await act(async () => services.pushGateway.emitTap('/mood/check-in'));
    expect(screen.queryByText('Save check-in')).toBeNull();

    await pressControl('Unlock');
    expect(screen.getByText('Save check-in')).toBeVisible();
  });

  it('offers the emergency number and grounding, but not the safety plan', async () => {
    await renderLockedApp();

    await pressControl('Get help now');

    expect(screen.getByRole('button', { name: 'Call 911' })).toBeVisible();
    expect(screen.getByText('Ground yourself')).toBeVisible();
    expect(screen.queryByText('My safety plan')).toBeNull();
  });

  it('neither shows nor announces a toast', async () => {
    await renderLockedApp();

    act(() => showToast('Walk is done'));
    await advanceTime(500);

    expect(screen.queryByText('Walk is done', { includeHiddenElements: true })).toBeNull();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Walk is done');
  });

  it.each([
    ['cancelled', true],
    ['failed', true],
    ['noPasscode', false],
  ])('after the result %s, sets isLocked to %s', async (result, expectedValue) => {
    const { services } = await renderLockedApp();
    services.deviceLock.result = result;

    await pressControl('Unlock');

    expect(isLocked()).toBe(expectedValue);
  });

  it('does not lock again after a slow passcode prompt', async () => {
    await renderLockedApp();
    await setAppState('background');
    jest.setSystemTime(Date.now() + 90_000);

    await pressControl('Unlock');
    await setAppState('active');

    expect(isLocked()).toBe(false);
  });
});

describe('after unlocking', () => {
  it.each([
    [59_000, 'background', false],
    [60_000, 'background', true],
    [-60_000, 'background', true],
    [60_000, 'inactive', false],
  ])(
    'after %i ms in the state %s, sets isLocked to %s',
    async (durationMs, state, expectedValue) => {
      await renderUnlockedApp();

      await leaveApp(durationMs, state);

      expect(isLocked()).toBe(expectedValue);
    },
  );

  it('hides the content in the background', async () => {
    await renderUnlockedApp('/mood/check-in');

    await setAppState('background');

    expect(screen.getByText('Save check-in', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('hides an open sheet when it locks', async () => {
    await renderUnlockedApp('/mood/check-in');
    await pressControl('More…');

    await leaveApp(60_000);

    expect(screen.getByText('How do you feel?', { includeHiddenElements: true })).not.toBeVisible();
  });

  it('keeps a draft through a lock', async () => {
    await renderUnlockedApp('/mood/check-in');
    enterText('Note', 'Half a thought');

    await leaveApp(60_000);
    await pressControl('Unlock');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a thought');
  });
});
