import { act, screen } from 'expo-router/testing-library';
import { WebView } from 'react-native-webview';

import RichTextEditor from '~/components/journal/RichTextEditor';
import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { journalEntryStore } from '~/stores/journalEntries';
import { moodEntryStore } from '~/stores/moodEntries';
import { createMoodEntry } from '~/tests/support/moodFactories';
import { createJournalEntry } from '~/tests/support/reflectionFactories';
import {
  advanceTime,
  enterText,
  pressControl,
  renderApp,
  setAppState,
} from '~/tests/support/renderApp';
import { rejectWrite } from '~/tests/support/storageFailures';

// Jest cannot run the page in the web view, so these tests call the props that the page calls.
const getEditorProps = () => screen.UNSAFE_getByType(RichTextEditor).props;
const changeBody = (html) => act(() => getEditorProps().onChange(html));

function renderJournal(...overrides) {
  return renderApp({
    path: '/journal',
    seed: () => journalEntryStore.save(...overrides.map(createJournalEntry)),
  });
}

async function openNewEntry() {
  const app = await renderJournal();
  await pressControl('Write your first entry');
  return app;
}

describe('autosave', () => {
  it('keeps a sentence when the process ends in the background', async () => {
    const { services, unmount } = await openNewEntry();
    changeBody('<p>One sentence.</p>');
    await setAppState('background');
    const storage = createFakeStorage(new Map(services.storage.values));
    unmount();

    await renderApp({ path: '/journal', services: { ...services, storage } });

    expect(screen.getByText('One sentence.')).toBeOnTheScreen();
  });

  it('writes only the edited entry', async () => {
    const { services } = await renderJournal({ id: 'edited', title: 'Canal' }, { id: 'other' });
    await pressControl(/Canal/);
    const setItem = jest.spyOn(services.storage, 'setItem');

    changeBody('<p>More</p>');
    changeBody('<p>More words</p>');
    await advanceTime(500);

    expect(setItem.mock.calls.map(([key]) => key)).toEqual(['cirro/journalEntries/edited']);
  });

  it('lists a change made just before leaving', async () => {
    await openNewEntry();

    changeBody('<p>Just typed.</p>');
    await pressControl('Back');

    expect(screen.getByText('Just typed.')).toBeOnTheScreen();
  });

  it('stores nothing for an untouched template', async () => {
    await openNewEntry();

    await pressControl('Thought record');
    await pressControl('Done');

    expect(screen.getByText('A page of your own')).toBeOnTheScreen();
  });

  it('removes an entry that was cleared', async () => {
    await openNewEntry();
    changeBody('<p>a</p>');
    await advanceTime(500);

    changeBody('<p></p>');
    await advanceTime(500);

    expect(journalEntryStore.getRecords()).toEqual([]);
  });

  it('does not restore an entry that is deleted with a change pending', async () => {
    await openNewEntry();
    changeBody('<p>a</p>');

    await pressControl('More actions');
    await pressControl('Delete entry');
    await pressControl('Delete');
    await advanceTime(500);

    expect(screen.getByText('A page of your own')).toBeOnTheScreen();
  });
});

describe('a rejected write', () => {
  async function changeBodyWithRejectedWrite() {
    const { services } = await openNewEntry();
    rejectWrite(services.storage);
    changeBody('<p>Keep this.</p>');
  }

  it('asks before leaving', async () => {
    await changeBodyWithRejectedWrite();

    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  it('is saved by a retry', async () => {
    await changeBodyWithRejectedWrite();
    await advanceTime(500);

    await pressControl('Try again');

    expect(journalEntryStore.getRecords()).toMatchObject([{ bodyHtml: '<p>Keep this.</p>' }]);
  });

  it('does not open the goal editor', async () => {
    await changeBodyWithRejectedWrite();

    await pressControl('More actions');
    await pressControl(/Turn into goal/);

    expect(screen).toHavePathname('/journal/edit');
  });
});

describe('editor', () => {
  it('keeps the entry out of the props that the web view embeds in a script', async () => {
    await renderJournal({ bodyHtml: '<p>Private `words`</p>' });

    await pressControl(/Private/);

    const { initialProps } = screen.UNSAFE_getByType(WebView).props.injectedJavaScriptObject;
    expect(JSON.stringify(initialProps)).not.toMatch(/Private|[`\\$]/);
  });

  it('gives a reloaded page the latest text', async () => {
    await openNewEntry();

    changeBody('<p>Latest</p>');

    expect(await getEditorProps().loadHtml()).toBe('<p>Latest</p>');
  });

  it('saves tags that were typed but not submitted', async () => {
    await openNewEntry();
    changeBody('<p>a</p>');

    await pressControl('Add tags');
    enterText('New tag', 'Work, sleep');
    await pressControl('Done');
    await advanceTime(500);

    expect(journalEntryStore.getRecords()[0].tags).toEqual(['work', 'sleep']);
  });

  it('pre-fills a goal with a title that was not saved yet', async () => {
    await openNewEntry();
    enterText('Entry title', 'Learn to swim');

    await pressControl('More actions');
    await pressControl(/Turn into goal/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Learn to swim');
  });
});

describe('list', () => {
  it('filters by tag', async () => {
    await renderJournal({ id: 'a', title: 'Review', tags: ['work'] }, { id: 'b', title: 'Canal' });

    await pressControl('work', 'radio');

    expect(screen.getByText(/Review|Canal/)).toHaveTextContent('Review');
  });

  it('filters by search text', async () => {
    await renderJournal(
      { id: 'a', title: 'Review' },
      { id: 'b', title: 'Canal', bodyHtml: '<p><strong>Café</strong></p>' },
    );

    enterText('Search your entries', 'cafe');

    expect(screen.getByText(/Review|Canal/)).toHaveTextContent('Canal');
  });

  it('shows the last mood of the entry’s date', async () => {
    await renderJournal({});

    await act(() =>
      moodEntryStore.save(
        createMoodEntry({ localTime: '21:00', score: 4 }),
        createMoodEntry({ localTime: '08:00', score: 2 }),
      ),
    );

    expect(screen.getByLabelText('Mood that day: Good')).toBeOnTheScreen();
  });
});
