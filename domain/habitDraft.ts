import type { LocalDate } from '~/utils/dates';

import type { Habit, HabitLog } from './habits';
import { changeSchedule } from './habitSchedule';
import type { Unsaved } from './records';
import { isValidTitle, MAX_TITLE_LENGTH } from './titles';

export type HabitDraft = Unsaved<Habit>;

export function isValidHabitDraft({ title, days, reward = '' }: HabitDraft): boolean {
  return isValidTitle(title) && days.length > 0 && reward.length <= MAX_TITLE_LENGTH;
}

/** `storedHabit` is absent for a new habit. */
export function buildHabit(
  draft: HabitDraft,
  storedHabit: Habit | undefined,
  logs: readonly HabitLog[],
  today: LocalDate,
): Unsaved<Habit> {
  const hasPastDates =
    draft.localDate < today || logs.some((log) => log.habitId === draft.id && log.date < today);

  return {
    ...draft,
    // The habit can be paused or archived on another screen while its editor is open.
    ...(storedHabit && { pauses: storedHabit.pauses, isArchived: storedHabit.isArchived }),
    ...(storedHabit && hasPastDates && changeSchedule(storedHabit, draft.days, today)),
    title: draft.title.trim(),
    reward: draft.reward?.trim() || undefined,
  };
}
