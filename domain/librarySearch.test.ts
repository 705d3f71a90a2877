import { buildLibraryIndex, filterLibrary, listTopicPreview, searchLibrary } from './librarySearch';

function createItem(id, fields) {
  return {
    id,
    type: 'book',
    title: '',
    creators: [],
    topics: ['sleep'],
    premises: [],
    takeaways: [],
    actions: [],
    ...fields,
  };
}

function listIds(items) {
  return items.map((item) => item.id);
}

function searchIds(items, query) {
  const topicLabels = { sleep: 'Sleep', grief: 'Grief and loss' };
  return listIds(
    searchLibrary(
      buildLibraryIndex(items, (topic) => topicLabels[topic]),
      query,
    ),
  );
}

describe('searchLibrary', () => {
  it.each([
    ['title in another case', { title: 'Tiny Habits' }, 'TINY'],
    ['creator without accents', { creators: ['Pema Chödrön'] }, 'chodron'],
    ['creator with extra accents', { creators: ['Rene'] }, 'René'],
    ['title with a typographic apostrophe', { title: "Man's Search" }, 'man’s'],
    ['subtitle', { subtitle: 'Time Management for Mortals' }, 'mortals'],
    ['topic label', { topics: ['grief'] }, 'loss'],
    ['takeaway', { takeaways: ['Morning light helps.'] }, 'light'],
    ['word of an action', { actions: [{ title: 'Walk', detail: 'Go outside.' }] }, 'outside'],
  ])('matches a %s', (_, fields, query) => {
    expect(searchIds([createItem('other'), createItem('match', fields)], query)).toEqual(['match']);
  });

  it('requires every word of the query', () => {
    const items = [
      createItem('both', { title: 'Deep Work', creators: ['Cal Newport'] }),
      createItem('one', { creators: ['Cal Newport'] }),
    ];

    expect(searchIds(items, 'newport deep')).toEqual(['both']);
  });

  it('ranks a title match before a summary match', () => {
    const items = [
      createItem('summary', { premises: ['About flow.'] }),
      createItem('title', { title: 'Flow' }),
    ];

    expect(searchIds(items, 'flow')).toEqual(['title', 'summary']);
  });

  it('returns every item for a blank query', () => {
    expect(searchIds([createItem('first'), createItem('second')], '  ')).toEqual([
      'first',
      'second',
    ]);
  });
});

describe('filterLibrary', () => {
  const items = [
    createItem('sleep-book'),
    createItem('sleep-video', { type: 'video', topics: ['focus', 'sleep'] }),
    createItem('grief-video', { type: 'video', topics: ['grief'] }),
  ];

  it.each([
    ['type', { type: 'video' }, ['sleep-video', 'grief-video']],
    ['primary or secondary topic', { topic: 'sleep' }, ['sleep-book', 'sleep-video']],
    ['type and topic together', { type: 'video', topic: 'sleep' }, ['sleep-video']],
    ['item ids', { itemIds: ['grief-video'] }, ['grief-video']],
    ['an empty list of ids', { itemIds: [] }, []],
  ])('filters by %s', (_, filter, expectedIds) => {
    expect(listIds(filterLibrary(items, filter))).toEqual(expectedIds);
  });
});

describe('listTopicPreview', () => {
  it('takes one item of each type before a second of any type', () => {
    const items = [
      createItem('book-1'),
      createItem('book-2'),
      createItem('book-3'),
      createItem('profile', { type: 'profile' }),
    ];

    expect(listIds(listTopicPreview(items, 'sleep', 3))).toEqual(['book-1', 'profile', 'book-2']);
  });

  it('omits an item whose secondary topic matches', () => {
    const items = [createItem('secondary', { topics: ['focus', 'sleep'] })];

    expect(listTopicPreview(items, 'sleep', 3)).toEqual([]);
  });
});
