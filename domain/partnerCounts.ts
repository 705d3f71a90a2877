import {
  COUNT_TEMPLATE_ID,
  MAX_DAILY_COUNT,
  MAX_EVENT_AGE_DAYS,
  type PartnerEventRequest,
} from '~/functions/src/contracts/partnerEvents';
import { addLocalDays, type LocalDate } from '~/utils/dates';

import type { Habit } from './habits';
import {
  isHabitLinked,
  isHabitShared,
  isSameHabitDate,
  type HabitDate,
  type QueuedCount,
  type Sharing,
} from './partnerSharing';
import type { Partnership } from './partnerships';

interface CompletionChange extends HabitDate {
  isCompleted: boolean;
}

/**
 * Adds or removes a shared completion and queues each total that it affects. Nothing is added or
 * queued for a date on which the habit was not shared, or that is too old for the server.
 */
export function applyCompletionChange(
  partnership: Partnership,
  { isCompleted, ...habitDate }: CompletionChange,
  today: LocalDate,
): Sharing {
  const { habitId, localDate } = habitDate;
  const startDate = partnership.sharingStartDates[habitId];
  const earliestDate = addLocalDays(today, -MAX_EVENT_AGE_DAYS);
  const otherCompletions = partnership.sharedCompletions.filter(
    (completion) => completion.localDate >= earliestDate && !isSameHabitDate(completion, habitDate),
  );
  if (!startDate || localDate < startDate || localDate < earliestDate) {
    return { ...partnership, sharedCompletions: otherCompletions };
  }

  const linkedCommitmentIds = partnership.commitments
    .map(({ id }) => id)
    .filter((commitmentId) => isHabitLinked(partnership, { habitId, commitmentId }));
  const newCounts = [undefined, ...linkedCommitmentIds].map((commitmentId, index) => ({
    ...habitDate,
    commitmentId,
    sequenceNumber: partnership.nextSequenceNumber + index,
  }));
  const otherCounts = partnership.queuedCounts.filter(
    (count) => !isSameHabitDate(count, habitDate),
  );

  return {
    ...partnership,
    sharedCompletions: isCompleted ? [...otherCompletions, habitDate] : otherCompletions,
    queuedCounts: [...otherCounts, ...newCounts],
    nextSequenceNumber: partnership.nextSequenceNumber + newCounts.length,
  };
}

/** Returns undefined if the habit that queued the count no longer counts towards its total. */
export function buildCountRequest(
  partnership: Partnership,
  { habitId, localDate, commitmentId }: QueuedCount,
  habits: readonly Habit[],
): PartnerEventRequest | undefined {
  const countedHabitIds = habits
    .filter((habit) => isHabitShared(partnership, habit))
    .map(({ id }) => id)
    .filter((id) => !commitmentId || isHabitLinked(partnership, { habitId: id, commitmentId }));
  if (!countedHabitIds.includes(habitId)) return undefined;

  const completions = partnership.sharedCompletions.filter(
    (completion) =>
      completion.localDate === localDate && countedHabitIds.includes(completion.habitId),
  );
  return {
    partnershipId: partnership.id,
    localDate,
    type: 'countUpdate',
    templateId: COUNT_TEMPLATE_ID,
    count: Math.min(completions.length, MAX_DAILY_COUNT),
    ...(commitmentId && { commitmentId }),
  };
}
