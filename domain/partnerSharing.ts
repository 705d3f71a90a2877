import { z } from 'zod';

import type { LocalDate } from '~/utils/dates';

import { localDateSchema } from './records';

const habitDateSchema = z.object({ habitId: z.string(), localDate: localDateSchema });
const habitLinkSchema = z.object({ habitId: z.string(), commitmentId: z.string() });

/** A total that `habitId` changed. Its value is calculated when it is sent. */
const queuedCountSchema = habitDateSchema.extend({
  commitmentId: z.string().optional(),
  sequenceNumber: z.int(),
});

/** What is shared with one partner. It contains habit ids, so it is never sent. */
export const sharingSchema = z.object({
  sharedHabitIds: z.array(z.string()),
  /** The first date that can be counted, by shared habit id. */
  sharingStartDates: z.record(z.string(), localDateSchema),
  habitLinks: z.array(habitLinkSchema),
  /** The only source of counts. Habit logs are not read, so no lapse or import can change one. */
  sharedCompletions: z.array(habitDateSchema),
  queuedCounts: z.array(queuedCountSchema),
  nextSequenceNumber: z.int(),
});

export type Sharing = z.infer<typeof sharingSchema>;
export type HabitDate = z.infer<typeof habitDateSchema>;
type HabitLink = z.infer<typeof habitLinkSchema>;
export type QueuedCount = z.infer<typeof queuedCountSchema>;

export const DEFAULT_SHARING: Sharing = {
  sharedHabitIds: [],
  sharingStartDates: {},
  habitLinks: [],
  sharedCompletions: [],
  queuedCounts: [],
  nextSequenceNumber: 0,
};

/** True if both the habit's toggle and the partner's toggle for it are on. */
export function isHabitShared(sharing: Sharing, habit: { id: string; shared: boolean }): boolean {
  return habit.shared && sharing.sharedHabitIds.includes(habit.id);
}

export function isSameHabitDate(first: HabitDate, second: HabitDate): boolean {
  return first.habitId === second.habitId && first.localDate === second.localDate;
}

export function hasCompletion(sharing: Sharing, habitDate: HabitDate): boolean {
  return sharing.sharedCompletions.some((completion) => isSameHabitDate(completion, habitDate));
}

function isSameLink(first: Partial<HabitLink>, second: HabitLink): boolean {
  return first.habitId === second.habitId && first.commitmentId === second.commitmentId;
}

export function isHabitLinked(sharing: Sharing, link: HabitLink): boolean {
  return sharing.habitLinks.some((other) => isSameLink(other, link));
}

export function shareHabit(sharing: Sharing, habitId: string, today: LocalDate): Sharing {
  if (sharing.sharedHabitIds.includes(habitId)) return sharing;
  return {
    ...sharing,
    sharedHabitIds: [...sharing.sharedHabitIds, habitId],
    sharingStartDates: { ...sharing.sharingStartDates, [habitId]: today },
  };
}

/** Also removes the habit's links, its queued counts and the completions that were not sent. */
export function unshareHabit(sharing: Sharing, habitId: string): Sharing {
  const { [habitId]: _startDate, ...sharingStartDates } = sharing.sharingStartDates;
  const droppedCounts = sharing.queuedCounts.filter((count) => count.habitId === habitId);
  return {
    ...sharing,
    sharedHabitIds: sharing.sharedHabitIds.filter((id) => id !== habitId),
    sharingStartDates,
    habitLinks: sharing.habitLinks.filter((link) => link.habitId !== habitId),
    sharedCompletions: sharing.sharedCompletions.filter(
      (completion) => !droppedCounts.some((count) => isSameHabitDate(count, completion)),
    ),
    queuedCounts: sharing.queuedCounts.filter((count) => count.habitId !== habitId),
  };
}

export function linkHabit(sharing: Sharing, link: HabitLink): Sharing {
  if (isHabitLinked(sharing, link)) return sharing;
  return { ...sharing, habitLinks: [...sharing.habitLinks, link] };
}

export function unlinkHabit(sharing: Sharing, link: HabitLink): Sharing {
  return {
    ...sharing,
    habitLinks: sharing.habitLinks.filter((other) => !isSameLink(other, link)),
    queuedCounts: sharing.queuedCounts.filter((count) => !isSameLink(count, link)),
  };
}
