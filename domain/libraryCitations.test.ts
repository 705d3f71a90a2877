import { formatHostname, listCitations } from './libraryCitations';
import { findLibraryItem, loadLibraryItems } from './libraryContent';

function listCitationsById(itemId) {
  return listCitations(findLibraryItem(itemId), loadLibraryItems());
}

describe('listCitations', () => {
  it('cites a book by title, author, year, publisher and ISBN', () => {
    expect(listCitationsById('book-tiny-habits')).toEqual([
      {
        kind: 'book',
        title: 'Tiny Habits: The Small Changes That Change Everything',
        details: 'BJ Fogg (2019). Houghton Mifflin Harcourt. ISBN 9780358003328',
      },
    ]);
  });

  it('omits an unknown publisher and ISBN', () => {
    expect(listCitationsById('book-chatter')[0].details).toBe('Ethan Kross (2021)');
  });

  it('cites a talk with the URL of its page', () => {
    expect(listCitationsById('video-tame-your-wandering-mind')).toMatchObject([
      { url: 'https://www.ted.com/talks/amishi_jha_how_to_tame_your_wandering_mind' },
    ]);
  });

  it('cites each source of a profile with its takeaway numbers', () => {
    expect(listCitationsById('profile-simone-biles')).toMatchObject([
      { kind: 'fact', takeawayNumbers: [1, 2, 5] },
      { kind: 'fact', takeawayNumbers: [3, 4] },
    ]);
  });

  it('resolves the cited items of an original video', () => {
    expect(listCitationsById('original-grounding').map((citation) => citation.title)).toEqual([
      'Wherever You Go, There You Are: Mindfulness Meditation in Everyday Life',
      'How to tame your wandering mind',
    ]);
  });
});

describe('formatHostname', () => {
  it('removes the scheme, the www prefix and the path', () => {
    expect(formatHostname('https://www.ted.com/talks/example')).toBe('ted.com');
  });
});
