import { screen } from 'expo-router/testing-library';

import { advanceTime, pressControl, renderApp, setAppState } from '~/tests/support/renderApp';

describe('breathing', () => {
  async function startPattern(name) {
    const app = await renderApp({ path: '/tools/breathing' });
    await pressControl(name, 'radio');
    await pressControl('Start');
    return app;
  }

  it('finishes 4-7-8 after four cycles', async () => {
    await startPattern('4-7-8');

    await advanceTime(4 * 19_000);

    expect(screen.getByText('Take your time')).toBeOnTheScreen();
  });

  it('holds the wake lock only while it runs', async () => {
    const { services } = await startPattern('Box');
    expect(services.screenWakeLock.isHeld()).toBe(true);

    await pressControl('Pause');

    expect(services.screenWakeLock.isHeld()).toBe(false);
  });

  it('resumes in the phase in which it was paused', async () => {
    await startPattern('Slow');
    await advanceTime(5000);

    await pressControl('Pause');
    await advanceTime(6000);
    await pressControl('Resume');

    expect(screen.getByText('Breathe out')).toBeOnTheScreen();
  });

  it('pauses in the background', async () => {
    await startPattern('Box');
    await advanceTime(1000);

    await setAppState('background');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});
