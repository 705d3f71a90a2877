import { BUILT_IN_FEELINGS } from './feelings';
import { loadLibraryItems } from './libraryContent';
import { suggestLibraryItem } from './librarySuggestion';

const TODAY = '2026-06-10';
const ITEMS = [
  { id: 'anxiety', topics: ['anxiety'] },
  { id: 'sleep', topics: ['sleep'] },
  { id: 'stress', topics: ['stress-burnout'] },
  { id: 'default', topics: ['self-compassion'] },
];

function suggestForFeelings(feelingsByDate, items = ITEMS, today = TODAY) {
  const moodEntries = Object.entries(feelingsByDate).map(([localDate, feelings]) => ({
    localDate,
    feelings,
  }));
  return suggestLibraryItem(items, moodEntries, today);
}

describe('suggestLibraryItem', () => {
  it('adds up the feelings of one topic', () => {
    const suggestion = suggestForFeelings({
      '2026-06-08': ['stressed'],
      '2026-06-09': ['overwhelmed'],
      '2026-06-10': ['tired'],
    });

    expect(suggestion).toMatchObject({ item: { id: 'stress' }, feeling: 'overwhelmed' });
  });

  it('resolves a tie with the more recent feeling', () => {
    const suggestion = suggestForFeelings({ '2026-06-09': ['anxious'], '2026-06-10': ['tired'] });

    expect(suggestion.item.id).toBe('sleep');
  });

  it('includes an entry from 6 days ago', () => {
    expect(suggestForFeelings({ '2026-06-04': ['anxious'] }).item.id).toBe('anxiety');
  });

  it('excludes an entry from 7 days ago', () => {
    expect(suggestForFeelings({ '2026-06-03': ['anxious'] }).item.id).toBe('default');
  });

  it('ignores custom feelings', () => {
    expect(suggestForFeelings({ [TODAY]: ['constructor'] })).toEqual({
      item: ITEMS[3],
      feeling: undefined,
    });
  });

  it('excludes items with a content note', () => {
    const items = [{ id: 'noted', topics: ['low-mood'], contentNote: 'Mentions suicide.' }];

    expect(suggestForFeelings({ [TODAY]: ['hopeless'] }, items)).toBeUndefined();
  });

  it('selects a different item on the next date', () => {
    const items = [
      { id: 'first', topics: ['self-compassion'] },
      { id: 'second', topics: ['self-compassion'] },
    ];

    const itemIds = ['2026-06-10', '2026-06-11'].map(
      (date) => suggestForFeelings({}, items, date).item.id,
    );

    expect(itemIds).toEqual(['first', 'second']);
  });

  it('finds a bundled item for every built-in feeling', () => {
    const unmatchedFeelings = BUILT_IN_FEELINGS.filter(
      (feeling) => !suggestForFeelings({ [TODAY]: [feeling] }, loadLibraryItems()),
    );

    expect(unmatchedFeelings).toEqual([]);
  });
});
