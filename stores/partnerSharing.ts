import type { Habit } from '~/domain/habits';
import { applyCompletionChange } from '~/domain/partnerCounts';
import { hasCompletion, isHabitShared, shareHabit, unshareHabit } from '~/domain/partnerSharing';
import type { Partnership } from '~/domain/partnerships';
import { toLocalDate, type LocalDate } from '~/utils/dates';

import { partnershipStore } from './partnerships';

/** Returns the partnerships that `habit` counts for. */
export function listHabitPartnerships(habit: Habit): Partnership[] {
  return partnershipStore.getRecords().filter((partnership) => isHabitShared(partnership, habit));
}

export function hasSharedCompletion(habit: Habit, localDate: LocalDate): boolean {
  return listHabitPartnerships(habit).some((partnership) =>
    hasCompletion(partnership, { habitId: habit.id, localDate }),
  );
}

/** Turns the partner's toggle for `habitId` on in `partnershipIds`, and off in all others. */
export async function setHabitPartnerships(
  habitId: string,
  partnershipIds: readonly string[],
): Promise<void> {
  const today = toLocalDate(new Date());
  for (const { id, sharedHabitIds } of partnershipStore.getRecords()) {
    const isShared = partnershipIds.includes(id);
    if (isShared === sharedHabitIds.includes(habitId)) continue;
    await partnershipStore.update(id, (partnership) =>
      isShared ? shareHabit(partnership, habitId, today) : unshareHabit(partnership, habitId),
    );
  }
}

/** Queues the changed counts for each partner that `habit` is shared with. It makes no request. */
export async function recordSharedCompletion(
  habit: Habit,
  localDate: LocalDate,
  isCompleted: boolean,
): Promise<void> {
  const change = { habitId: habit.id, localDate, isCompleted };
  const today = toLocalDate(new Date());
  // A completion that was sent before sharing stopped must not count again after its removal.
  const partnerships = partnershipStore
    .getRecords()
    .filter(
      (partnership) => isHabitShared(partnership, habit) || hasCompletion(partnership, change),
    );
  await Promise.all(
    partnerships.map(({ id }) =>
      partnershipStore.update(id, (partnership) =>
        applyCompletionChange(partnership, change, today),
      ),
    ),
  );
}

export function removeQueuedCount(partnershipId: string, sequenceNumber: number): Promise<void> {
  return partnershipStore.update(partnershipId, ({ queuedCounts }) => ({
    queuedCounts: queuedCounts.filter((count) => count.sequenceNumber !== sequenceNumber),
  }));
}
