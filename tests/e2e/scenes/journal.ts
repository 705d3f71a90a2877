import { enterText, getControl, getText, pressControl } from '../support/app';
import { getJournalBody, pasteIntoJournal, rejectWrites } from '../support/reflection';
import type { Scene } from '../support/scenes';

function createEntryScene(name, controlName = undefined): Scene {
  return {
    name,
    path: '/journal',
    data: 'months',
    prepare: async (page) => {
      await getControl(page, /The walk by the canal/)
        .first()
        .click();
      await getJournalBody(page).waitFor();
      await page.evaluate(() => document.fonts.ready);
      if (controlName) await pressControl(page, controlName);
    },
  };
}

export const scenes: Scene[] = [
  { name: 'journal-empty', path: '/journal' },
  {
    name: 'journal-list',
    path: '/journal',
    data: 'months',
    prepare: (page) => getText(page, 'Before the review').first().waitFor(),
  },
  {
    name: 'journal-no-results',
    path: '/journal',
    data: 'months',
    prepare: async (page) => {
      await enterText(page, 'Search your entries', 'volcano');
      await getText(page, 'Nothing matches').waitFor();
    },
  },
  {
    name: 'journal-blank-page',
    path: '/journal/edit',
    prepare: (page) => getJournalBody(page).waitFor(),
  },
  {
    name: 'journal-thought-record',
    path: '/journal/edit?template=thoughtRecord',
    prepare: (page) => getJournalBody(page).waitFor(),
  },
  createEntryScene('journal-entry'),
  createEntryScene('journal-tags', /^Tags/),
  createEntryScene('journal-actions', 'More actions'),
  {
    name: 'journal-too-long',
    path: '/journal/edit',
    prepare: async (page) => {
      await getJournalBody(page).fill('Notes from the year so far.');
      await pasteIntoJournal(page, 'text/plain', 'a'.repeat(100_000));
      await getText(page, /^An entry holds up to/).waitFor();
      await getText(page, 'Saved').waitFor();
    },
  },
  {
    name: 'journal-save-failed',
    path: '/journal/edit',
    prepare: async (page) => {
      await rejectWrites(page);
      await getJournalBody(page).fill('A sentence worth keeping.');
      await getText(page, 'Not saved').waitFor();
      await getText(page, /^We couldn’t save that/).waitFor({ state: 'hidden' });
    },
  },
];
