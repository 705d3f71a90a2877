import { buildMoodEntry } from '~/domain/mood';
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
  const instant = toInstant(localDate, localTime);
  return {
    ...buildMoodEntry(id, { score, feelings, note }, instant),
    updatedAt: instant.toISOString(),
    ...overrides,
  };
}
