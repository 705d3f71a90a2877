import { screen } from 'expo-router/testing-library';

import { createJournalDraft } from '~/domain/journal';
import { loadLibraryItems } from '~/domain/libraryContent';
import { listSlotBlocks } from '~/domain/planner';
import { goalStore } from '~/stores/goals';
import { habitStore } from '~/stores/habits';
import { journalEntryStore } from '~/stores/journalEntries';
import { lifeItemStore, routineBlockStore, routineCompletionStore } from '~/stores/planner';
import { createLifeItem, createRoutineBlock } from '~/tests/support/planningFactories';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';

describe('routines', () => {
  const path = '/planner/routines';
  const seed = () =>
    routineBlockStore.save(createRoutineBlock(), createRoutineBlock({ title: 'Eat', order: 2 }));
  const listMorningTitles = () =>
    listSlotBlocks(routineBlockStore.getRecords(), 'morning').map(({ title }) => title);

  it('appends a new block to its slot', async () => {
    await renderApp({ path, seed });

    await pressControl('Add a morning step');
    enterText('Title', 'Stretch');
    await pressControl('Save step');

    expect(listMorningTitles()).toEqual(['Shower', 'Eat', 'Stretch']);
  });

  it('takes the title of a new block from a suggestion', async () => {
    await renderApp({ path });

    await pressControl('Add your first step');
    await pressControl('Make the bed');
    await pressControl('Save step');

    expect(listMorningTitles()).toEqual(['Make the bed']);
  });

  it('moves a block up', async () => {
    await renderApp({ path, seed });

    await pressControl('Move Eat up');

    expect(listMorningTitles()).toEqual(['Eat', 'Shower']);
  });

  it('completes a block for one date only', async () => {
    await renderApp({ now: '2026-06-04T23:59:00', seed });
    await pressControl('Shower', 'checkbox');

    await advanceTime(60_000);

    expect(routineCompletionStore.getRecords()).toMatchObject([{ date: '2026-06-04' }]);
    expect(screen.getByRole('checkbox', { name: 'Shower' })).not.toBeChecked();
  });

  it('deletes a block with its completions', async () => {
    await renderApp({ seed });
    await pressControl('Shower', 'checkbox');

    await pressControl(/^Shower/);
    await pressControl('Delete step');
    await pressControl('Delete');

    expect(listMorningTitles()).toEqual(['Eat']);
    expect(routineCompletionStore.getRecords()).toEqual([]);
  });
});

describe('life map', () => {
  const path = '/planner/life-map';
  const seed = () =>
    lifeItemStore.save(createLifeItem(), createLifeItem({ id: 'life-2', text: 'Sleep', rank: 2 }));

  it('changes the rank of an item', async () => {
    await renderApp({ path, seed });

    await pressControl('2. Sleep, Dream');
    await pressControl('Move up');

    expect(screen.getByLabelText('1. Sleep, Dream')).toBeOnTheScreen();
  });

  it.each([
    ['goal', goalStore],
    ['habit', habitStore],
  ])('makes a %s with the text and id of an item', async (kind, collection) => {
    await renderApp({ path, seed });

    await pressControl(/Swim in the sea/);
    await pressControl(`Make a ${kind}`);
    await pressControl(`Save ${kind}`);

    expect(collection.getRecords()).toMatchObject([
      { title: 'Swim in the sea', sourceId: 'lifeItem:life-1' },
    ]);
  });
});

describe('sourceId', () => {
  function renderJournalSource(fields) {
    return renderApp({
      path: '/habits/edit?sourceId=journal:entry-1',
      seed: () =>
        journalEntryStore.save({ ...createJournalDraft('entry-1', new Date()), ...fields }),
    });
  }

  it('pre-fills the title of a journal entry', async () => {
    await renderJournalSource({ title: 'Evening walk', bodyHtml: '<p>Text</p>' });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Evening walk');
  });

  it('pre-fills the shortened text of an untitled journal entry, with a notice', async () => {
    await renderJournalSource({ bodyHtml: `<p>${'walking '.repeat(20)}</p>` });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(`${'walking '.repeat(9)}walking…`);
    expect(screen.getByText(/We shortened your words/)).toBeOnTheScreen();
  });

  it('pre-fills the title of a library action', async () => {
    const [{ id, actions }] = loadLibraryItems();

    await renderApp({ path: `/goals/edit?sourceId=library:${id}:1` });

    expect(screen.getByLabelText('Title')).toHaveDisplayValue(actions[1].title);
  });

  it.each(['journal:missing', 'library:missing:0', 'invalid'])(
    'opens an empty editor for %s',
    async (sourceId) => {
      await renderApp({ path: `/habits/edit?sourceId=${sourceId}` });

      expect(screen.getByLabelText('Title')).toHaveDisplayValue('');
    },
  );
});
