import type { LocalDate } from '~/utils/dates';

import type { Habit } from './habits';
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
  today: LocalDate,
): Unsaved<Habit> {
  return {
    ...draft,
    // The habit can be paused or archived on another screen while its editor is open.
    ...(storedHabit && { pauses: storedHabit.pauses, isArchived: storedHabit.isArchived }),
    ...(storedHabit && changeSchedule(storedHabit, draft.days, today)),
    title: draft.title.trim(),
    reward: draft.reward?.trim() || undefined,
  };
}
