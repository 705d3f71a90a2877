import { uniq } from 'es-toolkit/array/uniq';
import { clamp } from 'es-toolkit/math/clamp';

import { listSuggestedFeelings } from '~/domain/feelings';
import { buildMoodEntry, roundMoodScore, type MoodEntry, type MoodScore } from '~/domain/mood';
import { moodEntryStore } from '~/stores/moodEntries';
import { getWeekday, toInstant } from '~/utils/dates';

import type { SampleContext } from './sampleContext';

const MOOD_ENTRY_HOURS = ['08', '13', '21'];
const WEEKDAY_EFFECTS = [0.4, -0.5, -0.2, 0, 0, 0.2, 0.9];

const NOTES: Record<MoodScore, string[]> = {
  1: ['Hard to get out of bed. Cancelled my plans.', 'Everything felt like too much today.'],
  2: [
    'Slept badly before the review.',
    'Too many messages, not enough quiet.',
    'Skipped lunch again.',
  ],
  3: [
    'An ordinary day, and that is fine.',
    'Busy morning, slower afternoon.',
    'A bit flat, but I got things done.',
  ],
  4: [
    'Walked by the canal without my phone.',
    'Cooked properly for once.',
    'Finished the thing I was avoiding.',
  ],
  5: ['Long lunch with everyone. Laughed a lot.', 'Ran the whole way without stopping.'],
};

function createSampleMoodEntries(context: SampleContext): MoodEntry[] {
  const { dates, now, isDense, getRandom, pickItem, createId } = context;

  return dates.flatMap((date, dateIndex) => {
    const baseline = 3.3 + 0.6 * Math.sin(dateIndex / 5) + (WEEKDAY_EFFECTS[getWeekday(date)] ?? 0);

    return MOOD_ENTRY_HOURS.filter(() => isDense || getRandom() < 0.55)
      .map((hour) => toInstant(date, `${hour}:${10 + Math.floor(getRandom() * 50)}`))
      .filter((instant) => instant <= now)
      .map((instant) => {
        const score = roundMoodScore(clamp(baseline + (getRandom() - 0.5) * 2.2, 1, 5));
        const feelings = listSuggestedFeelings(score, []);
        const draft = {
          score,
          feelings: uniq([pickItem(feelings.slice(0, 3)), pickItem(feelings)]),
          note: getRandom() < 0.4 ? pickItem(NOTES[score]) : '',
        };
        return { ...buildMoodEntry(createId(), draft, instant), updatedAt: instant.toISOString() };
      });
  });
}

export async function addSampleMoodEntries(context: SampleContext): Promise<void> {
  await moodEntryStore.merge(createSampleMoodEntries(context));
}
