import { statSync } from 'node:fs';
import path from 'node:path';

import { isOriginalVideo, libraryItemSchema, listSummaryParagraphs } from './library';
import { findLibraryItem, loadLibraryItems } from './libraryContent';

const items = loadLibraryItems();
const originalVideos = items.filter(isOriginalVideo);

function findDuplicates(values) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function hasValidCheckDigit(isbn) {
  const weightedSum = [...isbn].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 ? 3 : 1),
    0,
  );
  return weightedSum % 10 === 0;
}

describe('library content', () => {
  it('has at least 120 items', () => {
    expect(items.length).toBeGreaterThanOrEqual(120);
  });

  it('matches the schema in every item', () => {
    const invalidItems = items.filter((item) => !libraryItemSchema.safeParse(item).success);

    expect(invalidItems).toEqual([]);
  });

  it('has unique ids', () => {
    expect(findDuplicates(items.map((item) => item.id))).toEqual([]);
  });

  it('has a valid check digit in every ISBN', () => {
    const isbns = items.flatMap((item) => item.isbn ?? []);

    expect(isbns).toContain('9780358003328');
    expect(isbns.filter((isbn) => !hasValidCheckDigit(isbn))).toEqual([]);
  });

  it('repeats no sentence of a summary', () => {
    const sentences = items
      .flatMap(listSummaryParagraphs)
      .flatMap((paragraph) => paragraph.toLowerCase().split(/[.?!]”?(?: |$)/))
      .filter(Boolean);

    expect(findDuplicates(sentences)).toEqual([]);
  });

  it('has exactly one source for each fact of a profile', () => {
    const profiles = items.filter((item) => item.type === 'profile');

    const citedNumbers = profiles.map(({ sources }) =>
      sources.flatMap((source) => source.takeawayNumbers).sort(),
    );

    expect(citedNumbers).toEqual(
      profiles.map(({ takeaways }) => takeaways.map((_, index) => index + 1)),
    );
  });

  it('cites only existing items in original videos', () => {
    const citedItemIds = originalVideos.flatMap((video) => video.citedItemIds);

    expect(citedItemIds.filter((itemId) => !findLibraryItem(itemId))).toEqual([]);
  });

  it.each(originalVideos)('bundles a file under 1 MB for $id', ({ id }) => {
    const filePath = path.join(__dirname, '../assets/videos', `${id}.mp4`);

    expect(statSync(filePath).size).toBeLessThan(1_000_000);
  });
});

describe('loadLibraryItems', () => {
  it('evaluates the JSON on the first call, not on import', () => {
    const evaluateBooks = jest.fn(() => []);

    jest.resetModules();
    jest.doMock('../assets/data/library/books.json', evaluateBooks);
    const libraryContent = jest.requireActual('./libraryContent');
    expect(evaluateBooks).not.toHaveBeenCalled();

    libraryContent.loadLibraryItems();
    expect(evaluateBooks).toHaveBeenCalledTimes(1);
  });
});
