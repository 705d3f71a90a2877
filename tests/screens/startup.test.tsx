import { screen } from 'expo-router/testing-library';

import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { advanceTime, pressControl, renderApp } from '~/tests/support/renderApp';
import { listDatesEndingOn } from '~/utils/dates';

describe('onboarding', () => {
  it('disables both ways in until the disclaimer is accepted', async () => {
    await renderApp({ isOnboarded: false });

    expect(screen.getByRole('button', { name: 'Continue without account' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('redirects a deep link to the disclaimer', async () => {
    await renderApp({ isOnboarded: false, path: '/mood/check-in' });

    expect(screen).toHavePathname('/welcome');
  });

  it('opens an invitation link after the disclaimer is accepted', async () => {
    await renderApp({ isOnboarded: false, path: '/together/join?code=ABCDEFGHJK' });

    await pressControl('I understand', 'checkbox');
    await pressControl('Continue without account');

    expect(screen).toHavePathnameWithParams('/together/join?code=ABCDEFGHJK');
  });

  it('opens Crisis before the disclaimer is accepted', async () => {
    await renderApp({ isOnboarded: false });

    await pressControl('Get help now');

    expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
  });
});

describe('when the first read rejects', () => {
  async function seedFailingStorage({ storage }) {
    const dates = listDatesEndingOn('2026-06-03', 100);
    await moodEntryStore.merge(dates.map((localDate) => createMoodEntry({ localDate })));
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('I/O error'));
    jest.spyOn(storage, 'setItem');
  }

  it('shows an error and writes nothing', async () => {
    const { services } = await renderApp({ seed: seedFailingStorage });

    expect(screen.getByText('We couldn’t open your records')).toBeOnTheScreen();
    expect(services.storage.setItem).not.toHaveBeenCalled();
  });

  it('loads every entry on retry', async () => {
    await renderApp({ seed: seedFailingStorage });

    await pressControl('Try again');

    expect(screen.getByText('Last check-in: Okay')).toBeOnTheScreen();
    expect(moodEntryStore.getRecords()).toHaveLength(100);
  });

  it('still dials a crisis line', async () => {
    const { services } = await renderApp({ seed: seedFailingStorage });

    await pressControl('Get help now');
    await pressControl('Call 988');

    expect(services.linkOpener.openedUrls).toEqual(['tel:988']);
  });
});

it.each(['cirro/moodEntries/2026-05', 'cirro/profile/all'])(
  'opens Today with a notice when %s is invalid',
  async (key) => {
    await renderApp({ seed: ({ storage }) => storage.setItem(key, '{') });

    expect(screen).toHavePathname('/');
    expect(screen.getByText('Some records couldn’t be opened')).toBeOnTheScreen();
  },
);

it('asks for an update when the format version is newer', async () => {
  await renderApp({ seed: ({ storage }) => storage.setItem('cirro/formatVersion', '2') });

  expect(screen.getByText('Cirro needs an update')).toBeOnTheScreen();
});

it('keeps crisis help reachable after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const findRecord = jest.spyOn(moodEntryStore, 'findRecord').mockImplementation(() => {
    throw new Error('render error');
  });
  await renderApp({ path: '/mood/edit?id=any' });
  consoleError.mockRestore();
  findRecord.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await pressControl('Get help now');

  expect(screen.getByRole('button', { name: 'Call 911' })).toBeOnTheScreen();
});

it('changes the date on Today at midnight', async () => {
  await renderApp({
    now: '2026-06-01T23:58:00',
    seed: () => moodEntryStore.save(createMoodEntry()),
  });

  await advanceTime(2 * 60_000);

  expect(screen.getByText('Tuesday, June 2')).toBeOnTheScreen();
});
