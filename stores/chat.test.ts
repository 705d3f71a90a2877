import { createFakeStorage } from '~/dev/fakes/fakeStorage';
import { createChatMessages } from '~/tests/support/chatFactories';

import {
  chatMessageStore,
  chatThreadStore,
  listThreadMessages,
  saveChatDraft,
  saveOutgoingMessage,
} from './chat';
import { loadAllStores, openStores } from './hydration';

let storage;

beforeEach(() => {
  storage = createFakeStorage();
  return openStores(storage);
});

it('removes a thread that held only a draft when the draft is cleared', async () => {
  await saveChatDraft('thread-1', 'Hello');

  await saveChatDraft('thread-1', ' ');

  expect([...storage.values.keys()]).toEqual(['cirro/formatVersion']);
});

it('keeps a thread whose messages are unreadable when its draft is cleared', async () => {
  await saveOutgoingMessage('thread-1', { id: 'message-0', text: 'Hello' });
  storage.values.set('cirro/chatMessages/thread-1/00000', '{');
  await openStores(storage).then(loadAllStores);

  await saveChatDraft('thread-1', '');

  expect(chatThreadStore.getRecords()).toHaveLength(1);
});

it('moves a retried message to the end of its thread, across blocks', async () => {
  await chatMessageStore.save(...createChatMessages(50));

  await saveOutgoingMessage('thread-1', { id: 'message-0', text: 'Message 0' });

  expect(listThreadMessages('thread-1').findIndex(({ id }) => id === 'message-0')).toBe(49);
});
