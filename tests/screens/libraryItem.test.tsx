import { screen } from 'expo-router/testing-library';
import { useVideoPlayer } from 'expo-video';

import {
  libraryBookmarkStore,
  libraryNoteStore,
  saveLibraryNote,
  setLibraryBookmark,
} from '~/stores/library';
import { advanceTime, enterText, pressControl, renderApp } from '~/tests/support/renderApp';
import { rejectWrite } from '~/tests/support/storageFailures';

const BOOK_ID = 'book-tiny-habits';
const BOOK_PATH = `/library/${BOOK_ID}`;
const AUTOSAVE_DELAY_MS = 500;

async function enterNote(text) {
  enterText('Your note', text);
  await advanceTime(AUTOSAVE_DELAY_MS);
}

async function renderOriginalVideo(status) {
  const player = { status, pause: jest.fn(), addListener: () => ({ remove() {} }) };
  useVideoPlayer.mockReturnValue(player);
  await renderApp({ path: '/library/original-grounding' });
  return player;
}

describe('library item', () => {
  it('shows the not-found state for an unknown id', async () => {
    await renderApp({ path: '/library/unknown' });

    expect(screen.getByText('We can’t find that')).toBeOnTheScreen();
  });

  it('shows the content note', async () => {
    await renderApp({ path: '/library/book-being-mortal' });

    expect(screen.getByText('The book discusses terminal illness and dying.')).toBeOnTheScreen();
  });

  it('states that the summary is neither endorsed nor reviewed', async () => {
    await renderApp({ path: BOOK_PATH });

    expect(
      screen.getByText(/aren’t endorsed.*haven’t been reviewed by a clinician/),
    ).toBeOnTheScreen();
  });

  it.each(['habit', 'goal'])(
    'pre-fills the %s editor with the title of an action',
    async (kind) => {
      const { getPathname } = await renderApp({ path: BOOK_PATH });

      await pressControl(`Make a ${kind}: Celebrate one tiny success on the spot`);

      expect(getPathname()).toBe(`/${kind}s/edit`);
      expect(screen.getByDisplayValue('Celebrate one tiny success on the spot')).toBeOnTheScreen();
    },
  );

  it('adds a bookmark', async () => {
    await renderApp({ path: BOOK_PATH });

    await pressControl('Save for later', 'checkbox');

    expect(libraryBookmarkStore.getRecords()).toMatchObject([{ id: BOOK_ID }]);
  });

  it('removes a bookmark', async () => {
    await renderApp({ path: BOOK_PATH, seed: () => setLibraryBookmark(BOOK_ID, true) });

    await pressControl('Saved', 'checkbox');

    expect(libraryBookmarkStore.getRecords()).toEqual([]);
  });
});

describe('library note', () => {
  it('is saved without a press and shown after a restart', async () => {
    const { services, unmount } = await renderApp({ path: BOOK_PATH });

    await enterNote('Start with the shoes');
    expect(screen.getByText('Saved on this phone.')).toBeOnTheScreen();
    unmount();
    await renderApp({ path: BOOK_PATH, services });

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Start with the shoes');
  });

  it('is saved when the screen closes before the autosave delay', async () => {
    await renderApp({ path: BOOK_PATH });

    enterText('Your note', 'Last words typed');
    await pressControl('Back');

    expect(libraryNoteStore.findRecord(BOOK_ID).text).toBe('Last words typed');
  });

  it('is deleted when the field is blank', async () => {
    await renderApp({ path: BOOK_PATH, seed: () => saveLibraryNote(BOOK_ID, 'Old note') });

    await enterNote(' ');

    expect(libraryNoteStore.getRecords()).toEqual([]);
  });

  it('is saved by a retry after a failed write', async () => {
    const { services } = await renderApp({ path: BOOK_PATH });
    rejectWrite(services.storage);

    await enterNote('Keep this');
    await pressControl('Try again');

    expect(libraryNoteStore.findRecord(BOOK_ID).text).toBe('Keep this');
  });

  it('requires confirmation to leave with 2,001 characters', async () => {
    await renderApp({ path: BOOK_PATH });

    await enterNote('a'.repeat(2001));
    await pressControl('Back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

describe('library links', () => {
  it('opens the page of a talk only after a press', async () => {
    const { services } = await renderApp({ path: '/library/video-tame-your-wandering-mind' });
    expect(services.linkOpener.openedUrls).toEqual([]);

    await pressControl('Watch on ted.com');

    expect(services.linkOpener.openedUrls).toEqual([
      'https://www.ted.com/talks/amishi_jha_how_to_tame_your_wandering_mind',
    ]);
  });

  it('opens the source of a fact', async () => {
    const { services } = await renderApp({ path: '/library/profile-benjamin-franklin' });

    await pressControl(/pbs\.org/);

    expect(services.linkOpener.openedUrls).toEqual(['http://www.pbs.org/benfranklin/1726.html']);
  });

  it('shows an error when no app opens the URL', async () => {
    const { services } = await renderApp({ path: '/library/profile-benjamin-franklin' });
    jest.spyOn(services.linkOpener, 'openUrl').mockRejectedValue(new Error('no handler'));

    await pressControl(/pbs\.org/);

    expect(screen.getByText(/We couldn’t open that link/)).toBeOnTheScreen();
  });

  it('passes the reference of a book to the share sheet', async () => {
    const { services } = await renderApp({ path: BOOK_PATH });

    await pressControl(/ISBN 9780358003328/);

    expect(services.textSharer.messages).toEqual([expect.stringContaining('BJ Fogg (2019)')]);
  });
});

describe('original video', () => {
  it('shows the captions as a transcript', async () => {
    await renderOriginalVideo('readyToPlay');

    await pressControl('Show transcript');

    expect(screen.getByText(/Find five things you can see\. Four things/)).toBeOnTheScreen();
  });

  it('pauses when another screen opens', async () => {
    const player = await renderOriginalVideo('readyToPlay');

    await pressControl('Get help now');

    expect(player.pause).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the player fails', async () => {
    await renderOriginalVideo('error');

    expect(screen.getByText(/We couldn’t play this video/)).toBeOnTheScreen();
  });
});
