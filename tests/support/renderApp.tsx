import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AppState } from 'react-native';

import { ServicesContext } from '~/context/ServicesContext';
import { createFakeServices } from '~/dev/fakes/createFakeServices';
import { openStores } from '~/stores/hydration';
import { acceptDisclaimer } from '~/stores/profile';

/** Thursday 4 June 2026, 09:00 in the time zone of the tests. */
const DEFAULT_NOW = '2026-06-04T09:00:00';

const appStateListeners = new Set();

/** Runs the pending promises, and the timers that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Starts the app on fake services and fake timers.
 * `seed` runs first, with the stores open. Passing the returned `services` again is a restart.
 */
export async function renderApp({
  path = '/',
  now = DEFAULT_NOW,
  isOnboarded = true,
  seed = undefined,
  services = undefined,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  AppState.currentState = 'active';
  AppState.addEventListener = (type, listener) => {
    if (type === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };

  const appServices = services ?? createFakeServices();
  if (!services) {
    await openStores(appServices.storage);
    if (isOnboarded) await acceptDisclaimer();
  }
  await seed?.(appServices);

  const view = renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => <ServicesContext value={appServices}>{children}</ServicesContext>,
  });
  await advanceTime();
  return { services: appServices, unmount: view.unmount, getPathname: view.getPathname };
}

export async function setAppState(state) {
  AppState.currentState = state;
  await act(async () => [...appStateListeners].forEach((listener) => listener(state)));
}

/** Presses the control with the accessible `name`, and waits for the promises that it starts. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Runs `action`, which drives a fake or the router, and waits for its effects. */
export async function runAction(action) {
  await act(async () => void action());
  await advanceTime();
}
