import { countBy } from 'es-toolkit/array/countBy';
import { maxBy } from 'es-toolkit/array/maxBy';

import { countDaysBetween, getRangeStartDate, type LocalDate } from '~/utils/dates';

import { isBuiltInFeeling, type BuiltInFeeling } from './feelings';
import type { LibraryItem, LibraryTopic } from './library';
import type { MoodEntry } from './mood';
import { sliceByDateRange } from './records';

const RECENT_DAY_COUNT = 7;
const DEFAULT_TOPIC = 'self-compassion';
const ROTATION_START_DATE = '1970-01-01';

const TOPIC_BY_FEELING: Record<BuiltInFeeling, LibraryTopic> = {
  anxious: 'anxiety',
  sad: 'low-mood',
  numb: 'low-mood',
  hopeless: 'low-mood',
  stressed: 'stress-burnout',
  overwhelmed: 'stress-burnout',
  irritable: 'stress-burnout',
  tired: 'sleep',
  ashamed: 'self-compassion',
  // Several items on relationships assume a partner, so they do not suit this feeling.
  lonely: 'self-compassion',
  steady: 'habits',
  rested: 'habits',
  distracted: 'focus',
  bored: 'focus',
  focused: 'focus',
  hopeful: 'goals',
  proud: 'goals',
  excited: 'goals',
  angry: 'mindfulness',
  calm: 'mindfulness',
  content: 'mindfulness',
  connected: 'relationships',
  loved: 'relationships',
  grieving: 'grief',
  unsure: 'meaning',
  grateful: 'meaning',
  happy: 'meaning',
  restless: 'movement',
  energetic: 'movement',
};

type DatedFeelings = Pick<MoodEntry, 'localDate' | 'feelings'>;

interface LibrarySuggestion {
  item: LibraryItem;
  /** The feeling that selected the topic. Undefined if no recent entry has a built-in feeling. */
  feeling?: BuiltInFeeling;
}

/** Returns the latest feeling of the most frequent topic. A tie goes to the more recent topic. */
function findDominantFeeling(moodEntries: readonly DatedFeelings[]): BuiltInFeeling | undefined {
  const feelings = [...moodEntries]
    .reverse()
    .flatMap((entry) => entry.feelings)
    .filter(isBuiltInFeeling);
  const countsByTopic = countBy(feelings, (feeling) => TOPIC_BY_FEELING[feeling]);
  return maxBy(feelings, (feeling) => countsByTopic[TOPIC_BY_FEELING[feeling]]);
}

/**
 * Selects an item for the feelings of the last 7 days, and a different one on each date.
 * Items with a content note are excluded. `moodEntries` must ascend by date.
 */
export function suggestLibraryItem(
  items: readonly LibraryItem[],
  moodEntries: readonly DatedFeelings[],
  today: LocalDate,
): LibrarySuggestion | undefined {
  const startDate = getRangeStartDate(today, RECENT_DAY_COUNT);
  const feeling = findDominantFeeling(sliceByDateRange(moodEntries, startDate, today));
  const topic = feeling ? TOPIC_BY_FEELING[feeling] : DEFAULT_TOPIC;
  const candidates = items.filter((item) => item.topics[0] === topic && !item.contentNote);
  const item = candidates[countDaysBetween(ROTATION_START_DATE, today) % candidates.length];
  return item && { item, feeling };
}
