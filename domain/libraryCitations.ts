import { compact } from 'es-toolkit/array/compact';

import { isTalk, type Book, type LibraryItem, type RecordedTalk } from './library';

export type Citation =
  | { kind: 'book'; title: string; details: string }
  | { kind: 'talk'; title: string; details: string; url: string }
  | { kind: 'fact'; takeawayNumbers: number[]; url: string };

function formatAuthorship(work: Book | RecordedTalk): string {
  return `${work.creators.join(', ')} (${work.year})`;
}

function citeBook(book: Book): Citation {
  return {
    kind: 'book',
    title: compact([book.title, book.subtitle]).join(': '),
    details: compact([
      formatAuthorship(book),
      book.publisher,
      book.isbn && `ISBN ${book.isbn}`,
    ]).join('. '),
  };
}

function citeTalk(talk: RecordedTalk): Citation {
  const details = `${formatAuthorship(talk)}. ${talk.event}`;
  return { kind: 'talk', title: talk.title, details, url: talk.url };
}

/** `allItems` resolves the `citedItemIds` of an original video. */
export function listCitations(item: LibraryItem, allItems: readonly LibraryItem[]): Citation[] {
  if (item.type === 'book') return [citeBook(item)];
  if (item.type === 'profile') return item.sources.map((source) => ({ kind: 'fact', ...source }));
  if (isTalk(item)) return [citeTalk(item)];
  return allItems
    .filter(({ id }) => item.citedItemIds.includes(id))
    .flatMap((citedItem) => listCitations(citedItem, allItems));
}

export function formatHostname(url: string): string {
  return new URL(url).hostname.replace(/^www\./, '');
}
