import { buildMoodEntry, createMoodTimestamp } from '~/domain/mood';
import { toInstant } from '~/utils/dates';

export function createMoodEntry({
  localDate = '2026-06-01',
  localTime = '09:00',
  id = `mood-${localDate}-${localTime}`,
  score = 3,
  feelings = [],
  note = '',
  ...overrides
} = {}) {
  const timestamp = createMoodTimestamp(toInstant(localDate, localTime));
  return {
    ...buildMoodEntry(id, { score, feelings, note, timestamp }),
    updatedAt: timestamp.createdAt,
    ...overrides,
  };
}
