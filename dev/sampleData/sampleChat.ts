import type { ChatMessage, ChatThread } from '~/domain/chat';
import { chatMessageStore, chatThreadStore } from '~/stores/chat';
import { MS_PER_MINUTE, toInstant } from '~/utils/dates';

import type { SampleContext } from './sampleContext';

/** `turns` alternate between the user and the assistant. */
const CONVERSATIONS = [
  {
    title: 'Before the review',
    turns: [
      'I have a review at 3 and I can’t stop imagining it going badly.',
      'That sounds tiring, especially after a short night. Which part keeps replaying?',
      'Freezing when they ask about the delay.',
      'It may help to have one honest sentence ready, so you are not searching for words.\n\nWhat would you say about the delay if a friend asked?',
    ],
  },
  {
    title: 'Winding down',
    turns: [
      'My mind is busy and I want to wind down for sleep.',
      'What does the last hour before bed usually look like for you?',
      'Mostly scrolling, then remembering everything I didn’t do.',
      'You could write tomorrow’s three things on paper first, so your head doesn’t have to hold them.',
    ],
  },
  {
    title: 'Getting back to walking',
    turns: [
      'I missed a whole week of walks and feel like I’m back at zero.',
      'A week off doesn’t undo the weeks before it. What is the shortest walk that would still count?',
      'To the end of the road and back.',
      'That counts. When could it fit tomorrow?',
    ],
  },
];

const THREAD_INTERVAL_DAYS = { typical: 31, dense: 7 };
const DENSE_THREAD_LENGTH = 20;

export async function addSampleChat({ dates, isDense, createId }: SampleContext): Promise<void> {
  const intervalDays = THREAD_INTERVAL_DAYS[isDense ? 'dense' : 'typical'];
  const pastDates = dates.slice(0, -1).reverse();
  const threadDates = pastDates.filter((_, index) => index % intervalDays === 0);
  const threads: ChatThread[] = [];
  const messages: ChatMessage[] = [];

  for (const [threadIndex, localDate] of threadDates.entries()) {
    const { title, turns } = CONVERSATIONS[threadIndex % CONVERSATIONS.length]!;
    const start = toInstant(localDate, '13:10');
    const createdAt = start.toISOString();
    const id = createId();
    threads.push({
      id,
      title,
      localDate,
      createdAt,
      lastActiveAt: createdAt,
      updatedAt: createdAt,
    });

    for (let index = 0; index < (isDense ? DENSE_THREAD_LENGTH : turns.length); index += 1) {
      const sentAt = new Date(start.getTime() + index * MS_PER_MINUTE).toISOString();
      messages.push({
        id: createId(),
        threadId: id,
        index,
        role: index % 2 === 0 ? 'user' : 'assistant',
        text: turns[index % turns.length]!,
        contextCategories: [],
        status: 'sent',
        sentAt,
        updatedAt: sentAt,
      });
    }
  }
  await chatThreadStore.merge(threads);
  await chatMessageStore.merge(messages);
}
