import { createJournalDraft, type JournalEntry } from '~/domain/journal';
import { toInstant } from '~/utils/dates';

import type { SampleContext } from './sampleContext';

const DENSE_WORD_COUNT = 300;

const SAMPLE_ENTRIES = [
  {
    title: 'The walk by the canal',
    tags: ['gratitude'],
    bodyHtml:
      '<p>Left my phone at home and noticed how much <em>quieter</em> my head was by the second bridge.</p><h2>Worth keeping</h2><ul><li><p>The heron that didn’t move</p></li><li><p>Ten minutes in the <strong>café</strong> with no screen</p></li></ul><blockquote><p>I never regret going outside.</p></blockquote>',
  },
  {
    title: 'Before the review',
    tags: ['work'],
    bodyHtml:
      '<p>I keep rehearsing the worst version of it. What do I <strong>actually</strong> know so far?</p>',
  },
  {
    title: 'A long lunch',
    tags: ['family', 'gratitude'],
    bodyHtml: '<p>Everyone stayed late. I laughed properly for the first time in a while.</p>',
  },
  {
    title: 'Awake at three again',
    tags: ['sleep'],
    bodyHtml:
      '<p>Got up and read instead of arguing with the ceiling. Everything looked smaller by breakfast.</p>',
  },
  {
    title: 'Saying no',
    tags: ['work'],
    bodyHtml:
      '<p>Turned down the extra project. Felt guilty for an hour, then <em>relieved</em> for the rest of the day.</p>',
  },
  {
    tags: [],
    bodyHtml:
      '<p>Not much to say. Tired, a bit flat. Made soup &amp; watered the plants, and that will do.</p>',
  },
];

const WORD_COUNTS = new Map(
  SAMPLE_ENTRIES.map(({ bodyHtml }) => [bodyHtml, bodyHtml.split(' ').length]),
);

function createLongBody({ pickItem }: SampleContext): string {
  const passages: string[] = [];
  let wordCount = 0;
  while (wordCount < DENSE_WORD_COUNT) {
    const { bodyHtml } = pickItem(SAMPLE_ENTRIES);
    passages.push(bodyHtml);
    wordCount += WORD_COUNTS.get(bodyHtml)!;
  }
  return passages.join('');
}

/** A dense sample has an entry of 300 words on 5 of 9 dates: about 2,000 in ten years. */
export function createSampleJournalEntries(context: SampleContext): JournalEntry[] {
  const { dates, isDense, createId } = context;

  return dates
    .slice(0, -1)
    .reverse()
    .filter((_, dayIndex) => (isDense ? dayIndex % 9 < 5 : dayIndex % 4 === 0))
    .map((date, index) => {
      const draft = createJournalDraft(createId(), toInstant(date, '21:30'));
      const sample = SAMPLE_ENTRIES[index % SAMPLE_ENTRIES.length]!;
      const bodyHtml = isDense ? createLongBody(context) : sample.bodyHtml;
      return { ...draft, ...sample, bodyHtml, updatedAt: draft.createdAt };
    });
}
