import { screen } from 'expo-router/testing-library';

import { customAffirmationStore, favoriteAffirmationStore } from '~/stores/affirmations';
import { enterText, pressControl, renderApp } from '~/tests/support/renderApp';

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
