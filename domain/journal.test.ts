import { createJournalEntry } from '~/tests/support/reflectionFactories';

import {
  isBlankJournalDraft,
  journalEntrySchema,
  listJournalTags,
  parseTags,
  sortJournalEntries,
} from './journal';

it('sanitises bodyHtml when an entry is parsed', () => {
  const entry = createJournalEntry({ bodyHtml: '<p>a<img src=x onerror=run()></p>' });

  expect(journalEntrySchema.parse(entry).bodyHtml).toBe('<p>a</p>');
});

it.each([
  [{ bodyHtml: '' }, true],
  [{ bodyHtml: '<ul><li><p> <br></p></li></ul>', title: ' ', tags: ['work'] }, true],
  [{ bodyHtml: '<p></p><p> a</p>' }, false],
  [{ bodyHtml: '', title: 'a' }, false],
])('reports whether %j is blank', (fields, expected) => {
  expect(isBlankJournalDraft(createJournalEntry(fields))).toBe(expected);
});

it('splits typed tags at commas and hash signs', () => {
  expect(parseTags(' Work,, #Bad  Sleep #family')).toEqual(['work', 'bad sleep', 'family']);
});

it('lists tags by use, then by name', () => {
  const entries = [
    ['sleep', 'work'],
    ['work', 'family'],
  ].map((tags) => createJournalEntry({ tags }));

  expect(listJournalTags(entries)).toEqual(['work', 'family', 'sleep']);
});

it('sorts the newest entry first', () => {
  const entries = ['2026-05-31', '2026-06-02', '2026-06-01'].map((localDate) =>
    createJournalEntry({ localDate }),
  );

  expect(sortJournalEntries(entries).map(({ localDate }) => localDate)).toEqual([
    '2026-06-02',
    '2026-06-01',
    '2026-05-31',
  ]);
});
