import { screen } from 'expo-router/testing-library';

import { healthSummaryStore } from '~/stores/health';
import { advanceTime, pressControl, renderApp, setAppState } from '~/tests/support/renderApp';

const getSwitch = () => screen.getByRole('switch', { name: 'Health summaries' });

async function turnOnSummaries(access = 'granted') {
  const { services } = await renderApp({ path: '/you' });
  services.healthSource.access = access;
  await pressControl('Health summaries', 'switch');
  return services;
}

it('stores 30 daily totals and shows the card on Today', async () => {
  await turnOnSummaries();

  await pressControl('Today', 'tab');

  expect(healthSummaryStore.getRecords()).toHaveLength(30);
  expect(screen.getByText('Steps')).toBeOnTheScreen();
});

it.each([
  ['denied', /open the Health app/],
  ['unavailable', /doesn’t offer Apple Health/],
])('explains and reverts the switch when access is %s', async (access, expectedText) => {
  await turnOnSummaries(access);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  await pressControl('Done');
  expect(getSwitch()).not.toBeChecked();
});

it('hides the card when access is revoked later', async () => {
  const services = await turnOnSummaries();
  await pressControl('Today', 'tab');

  services.healthSource.access = 'denied';
  await setAppState('active');
  await advanceTime();

  expect(screen.queryByText('Your health today')).toBeNull();
});

it('stays on when a refresh rejects', async () => {
  const services = await turnOnSummaries();

  jest
    .spyOn(services.healthSource, 'readDailyTotals')
    .mockRejectedValue(new Error('device locked'));
  await setAppState('active');
  await advanceTime();

  expect(getSwitch()).toBeChecked();
});

it('deletes the stored totals when it is turned off', async () => {
  await turnOnSummaries();

  await pressControl('Health summaries', 'switch');
  await pressControl('Delete totals');

  expect(healthSummaryStore.getRecords()).toEqual([]);
});
