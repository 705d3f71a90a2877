import { createChatMessage, createChatMessages } from '~/tests/support/chatFactories';

import { getMessagePartitionKey, selectHistory } from './chat';

const listIndexes = (messages) => messages.map(({ index }) => index);

it.each([
  [{ index: 49 }, 'thread-1/00000'],
  [{ index: 50 }, 'thread-1/00001'],
  [{ status: 'draft' }, 'draft/thread-1'],
])('stores a message with %j in partition %s', (fields, expectedKey) => {
  expect(getMessagePartitionKey(createChatMessage(fields))).toBe(expectedKey);
});

describe('selectHistory', () => {
  it('keeps the last 20 messages', () => {
    const messages = createChatMessages(25);

    expect(selectHistory(messages, [])).toEqual(messages.slice(5));
  });

  it.each(['sending', 'failed'])('omits a %s message', (status) => {
    expect(selectHistory([createChatMessage({ status })], [])).toEqual([]);
  });

  it('omits a reply that can quote a disabled category', () => {
    const replies = [
      createChatMessage({ index: 1, contextCategories: ['habits', 'mood'] }),
      createChatMessage({ index: 3, contextCategories: ['habits'] }),
    ];

    expect(listIndexes(selectHistory(replies, ['habits']))).toEqual([3]);
  });
});
