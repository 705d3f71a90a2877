const CREATED_AT = '2026-06-01T12:00:00.000Z';

export function createChatThread(overrides = {}) {
  return {
    id: 'thread-1',
    title: 'Before the review',
    createdAt: CREATED_AT,
    localDate: '2026-06-01',
    lastActiveAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

/** An even `index` gives a message of the user, and an odd one a reply. */
export function createChatMessage({ index = 0, ...overrides } = {}) {
  return {
    id: `message-${index}`,
    threadId: 'thread-1',
    index,
    role: index % 2 === 0 ? 'user' : 'assistant',
    text: `Message ${index}`,
    contextCategories: [],
    status: 'sent',
    sentAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function createChatMessages(messageCount) {
  return Array.from({ length: messageCount }, (_, index) => createChatMessage({ index }));
}
