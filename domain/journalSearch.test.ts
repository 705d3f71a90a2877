import { createJournalEntry } from '~/tests/support/reflectionFactories';

import { createExcerpt, searchJournal } from './journalSearch';

const entry = createJournalEntry({
  title: 'Saturday',
  tags: ['friends'],
  bodyHtml: '<p><strong>Café</strong> &amp; cake</p><p>I didn’t <em>over</em>think</p>',
});

describe('searchJournal', () => {
  it.each(['cafe', 'CAFÉ', 'cake cafe', 'overthink', "didn't", '&', 'saturday', 'friends', ' '])(
    'finds the entry by %p',
    (query) => {
      expect(searchJournal([entry], query)).toEqual([entry]);
    },
  );

  it.each(['strong', 'amp', '<p>', 'cakei', 'cafe tea', '.*'])('finds nothing for %p', (query) => {
    expect(searchJournal([entry], query)).toEqual([]);
  });

  it('requires both the tag and the query', () => {
    const entries = [entry, { ...entry, tags: [] }, { ...entry, bodyHtml: '' }];

    expect(searchJournal(entries, 'cafe', 'friends')).toEqual([entry]);
  });

  it('searches the new text of an edited entry', () => {
    searchJournal([entry], 'cafe');

    expect(searchJournal([{ ...entry, bodyHtml: '<p>Tea</p>' }], 'cafe')).toEqual([]);
  });
});

describe('createExcerpt', () => {
  it('returns the first lines without a query', () => {
    expect(createExcerpt(entry.bodyHtml, '')).toBe('Café & cake\nI didn’t overthink');
  });

  it('starts four words before a distant match', () => {
    expect(createExcerpt(`<p>${'a '.repeat(100)}Café b</p>`, 'cafe')).toBe('…a a a a Café b');
  });
});
