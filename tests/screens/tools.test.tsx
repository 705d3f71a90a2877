import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { customAffirmationStore, favoriteAffirmationStore } from '~/stores/affirmations';
import { journalEntryStore } from '~/stores/journalEntries';
import { personalBestStore } from '~/stores/personalBests';
import { createJournalEntry } from '~/tests/support/reflectionFactories';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';

// Without shuffling, memory level 1 is dealt as moon, umbrella, leaf, moon, umbrella, leaf.
jest.mock('es-toolkit/array/shuffle', () => ({ shuffle: (items) => items }));

describe('Tools tab', () => {
  it.each([
    ['Breathe', '/tools/breathing'],
    ['Grounding', '/tools/grounding'],
    ['Affirmations', '/tools/affirmations'],
    ['Journal', '/journal'],
    ['Assessments', '/assessments'],
    ['Habits', '/habits'],
    ['Goals', '/goals'],
    ['Life map', '/planner/life-map'],
    ['Routines', '/planner/routines'],
    ['Library', '/library'],
    ['Games', '/tools/games'],
    ['Safety plan', '/tools/safety-plan'],
    ['Support resources', '/tools/resources'],
    ['Together', '/together'],
  ])('opens %s', async (title, expectedPathname) => {
    await renderApp({ path: '/tools' });

    await pressControl(new RegExp(title));

    expect(screen).toHavePathname(expectedPathname);
  });

  it('counts the journal entries', async () => {
    await renderApp({
      path: '/tools',
      seed: () =>
        journalEntryStore.save(createJournalEntry({ id: 'a' }), createJournalEntry({ id: 'b' })),
    });

    expect(screen.getByText('2 entries')).toBeOnTheScreen();
  });
});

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

describe('affirmations', () => {
  async function addFavoriteCustomLine() {
    await renderApp({ path: '/tools/affirmations' });
    await pressControl('Write your own');
    enterText('Your affirmation', 'I can go slowly.');
    await pressControl('Save');
    await pressControl('Favourite', 'checkbox');
  }

  it('lists a favourite custom line under Favourites', async () => {
    await addFavoriteCustomLine();

    await pressControl('Favourites', 'radio');

    expect(screen.getByText('I can go slowly.')).toBeOnTheScreen();
    expect(screen.getByText('1 of 1')).toBeOnTheScreen();
  });

  it('deletes a custom line together with its favourite', async () => {
    await addFavoriteCustomLine();

    await pressControl('Edit affirmation');
    await pressControl('Delete affirmation');
    await pressControl('Delete');

    expect([
      ...customAffirmationStore.getRecords(),
      ...favoriteAffirmationStore.getRecords(),
    ]).toEqual([]);
  });
});

describe('support resources', () => {
  it.each(['suicidalThoughts', 'panicAttack', 'supportingSomeone'])(
    'opens Crisis from the %s page',
    async (resourceId) => {
      await renderApp({ path: `/tools/resources/${resourceId}` });

      await pressControl('See who you can call');

      expect(screen).toHavePathname('/crisis');
    },
  );

  it('shows the missing record state for an unknown page', async () => {
    await renderApp({ path: '/tools/resources/constructor' });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });
});
