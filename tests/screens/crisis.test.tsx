import { screen } from 'expo-router/testing-library';

import { profileStore } from '~/stores/profile';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';
import { rejectAllWrites } from '~/tests/support/storageFailures';

function renderCrisis(region = undefined) {
  return renderApp({ path: '/crisis', seed: () => profileStore.updateValue({ region }) });
}

async function chooseRegion(name) {
  await pressControl(/change region/);
  enterText('Search regions', name);
  await advanceTime();
  await pressControl(name, 'radio');
}

describe('Crisis', () => {
  it('dials the emergency number of the device region', async () => {
    const { services } = await renderCrisis();

    await pressControl('Call 911');

    expect(services.linkOpener.openedUrls).toEqual(['tel:911']);
  });

  it('pre-fills the keyword of a text line', async () => {
    const { services } = await renderCrisis();

    await pressControl('Text HOME to 741741');

    expect(services.linkOpener.openedUrls).toEqual(['sms:741741?body=HOME']);
  });

  it('shows the digits when dialling fails', async () => {
    const { services } = await renderCrisis();
    jest.spyOn(services.linkOpener, 'dialNumber').mockRejectedValue(new Error('no handler'));

    await pressControl('Call 911');

    expect(screen.getByText('911')).toBeOnTheScreen();
  });

  it('shows a manual-dial number without a call button', async () => {
    await renderCrisis('CL');

    expect(screen.getByText('*4141')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /4141/ })).toBeNull();
  });

  it('marks a youth line', async () => {
    await renderCrisis('CA');

    expect(screen.getByText('For young people')).toBeOnTheScreen();
  });

  it('offers no number for an unlisted region', async () => {
    await renderCrisis('KE');

    expect(screen.getByText('Call your local emergency number')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
  });

  it('saves a change of region', async () => {
    await renderCrisis();

    await chooseRegion('United Kingdom');

    expect(profileStore.getValue().region).toBe('GB');
  });

  it('shows the chosen region when it cannot be saved', async () => {
    const { services } = await renderCrisis();
    rejectAllWrites(services.storage);

    await chooseRegion('United Kingdom');

    expect(screen.getByRole('button', { name: 'Call 999' })).toBeOnTheScreen();
  });

  it('leads through the five grounding steps', async () => {
    await renderCrisis();

    await pressControl(/Ground yourself/);
    for (let stepIndex = 0; stepIndex < 5; stepIndex += 1) await pressControl('Next');

    expect(screen.getByText('You’re here, right now')).toBeOnTheScreen();
  });
});
