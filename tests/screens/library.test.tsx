import { screen } from 'expo-router/testing-library';

import { setLibraryBookmark } from '~/stores/library';
import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { enterText, pressControl, renderApp } from '~/tests/support/renderApp';

const SEARCH_LABEL = 'Search the library';

describe('library', () => {
  it('finds an author whatever the case and accents of the query', async () => {
    await renderApp({ path: '/library' });

    enterText(SEARCH_LABEL, 'CHODRON');

    expect(screen.getByText('1 item')).toBeOnTheScreen();
    expect(screen.getByText('When Things Fall Apart')).toBeOnTheScreen();
  });

  it('applies the type filter to the search results', async () => {
    await renderApp({ path: '/library' });

    enterText(SEARCH_LABEL, 'brene');
    await pressControl('Videos', 'radio');

    expect(screen.getByText('The power of vulnerability')).toBeOnTheScreen();
    expect(screen.queryByText('The Gifts of Imperfection')).toBeNull();
  });

  it.each([
    ['chip', 'Low mood', 'checkbox'],
    ['section link', 'See all: Low mood', 'button'],
  ])('filters by topic from its %s', async (_, name, role) => {
    await renderApp({ path: '/library' });

    await pressControl(name, role);

    expect(screen.getByText('Feeling Good')).toBeOnTheScreen();
    expect(screen.queryByText('The Worry Cure')).toBeNull();
  });

  it('ignores an unknown topic parameter', async () => {
    await renderApp({ path: '/library?topic=unknown' });

    expect(screen.getByText('A place to start')).toBeOnTheScreen();
  });

  it('clears the query and the filters from the state without results', async () => {
    await renderApp({ path: '/library?topic=sleep' });

    enterText(SEARCH_LABEL, 'xylophone');
    await pressControl('Show everything');

    expect(screen.getByText('A place to start')).toBeOnTheScreen();
  });

  it('lists only bookmarked items under Saved', async () => {
    await renderApp({ path: '/library', seed: () => setLibraryBookmark('book-flow', true) });

    await pressControl('Saved', 'checkbox');

    expect(screen.getByText('1 item')).toBeOnTheScreen();
    expect(screen.getByText('Flow')).toBeOnTheScreen();
  });

  it('shows an empty state under Saved without bookmarks', async () => {
    await renderApp({ path: '/library' });

    await pressControl('Saved', 'checkbox');

    expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
  });

  it('opens an item suggested for a recent feeling', async () => {
    await renderApp({
      path: '/library',
      seed: () => moodEntryStore.save(createMoodEntry({ feelings: ['grieving'] })),
    });

    await pressControl(/For when you’re grieving/);

    expect(screen).toHaveSegments(['library', '[id]']);
    expect(screen.getByText('Grief and loss')).toBeOnTheScreen();
  });
});
