import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { personalBestStore } from '~/stores/personalBests';
import { advanceTime, pressControl, renderApp } from '~/tests/support/renderApp';

// Without shuffling, memory level 1 is dealt as moon, umbrella, leaf, moon, umbrella, leaf.
jest.mock('es-toolkit/array/shuffle', () => ({ shuffle: (items) => items }));

describe('memory game', () => {
  async function playCards(...cardNumbers) {
    await renderApp({ path: '/tools/games/memory' });
    for (const cardNumber of cardNumbers) await pressControl(new RegExp(`^Card ${cardNumber},`));
  }

  it('saves the turn count of a win as the best of its level', async () => {
    await playCards(1, 2, 3, 6, 1, 4, 2, 5);

    expect(personalBestStore.getRecords()).toMatchObject([{ id: 'memory-1', score: 4 }]);
  });

  it('turns a mismatched pair back after a pause', async () => {
    await playCards(1, 2);

    await advanceTime(1200);

    expect(screen.getAllByLabelText(/face down/)).toHaveLength(6);
  });
});

describe('sequence game', () => {
  it('can be passed from its screen reader announcements alone', async () => {
    await renderApp({ path: '/tools/games/sequence' });
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
    await pressControl('Start');
    for (let elapsedMs = 0; elapsedMs < 2400; elapsedMs += 300) await advanceTime(300);

    const tileNames = announce.mock.calls
      .flat()
      .filter((text) => /^(Moon|Umbrella|Leaf|Sun)$/.test(text));
    for (const tileName of tileNames) await pressControl(tileName);

    expect(personalBestStore.getRecords()).toMatchObject([{ id: 'sequence', score: 1 }]);
  });
});
