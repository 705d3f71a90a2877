import type { Habit } from '~/domain/habits';
import { linkHabit, unlinkHabit } from '~/domain/partnerSharing';

import { habitStore } from './habits';
import { listHabitPartnerships, setHabitPartnerships } from './partnerSharing';
import { partnershipStore } from './partnerships';

/** Sets one partner's toggle. The habit's own toggle is then on if any partner's toggle is on. */
export async function setHabitShared(
  habit: Habit,
  partnershipId: string,
  isShared: boolean,
): Promise<void> {
  const otherIds = listHabitPartnerships(habit)
    .map(({ id }) => id)
    .filter((id) => id !== partnershipId);
  const partnershipIds = isShared ? [...otherIds, partnershipId] : otherIds;
  await setHabitPartnerships(habit.id, partnershipIds);
  await habitStore.update(habit.id, () => ({ shared: partnershipIds.length > 0 }));
}

/** Linking also shares `habit` with that partner. Unlinking leaves it shared. */
export async function setHabitLinked(
  habit: Habit,
  { partnershipId, commitmentId }: { partnershipId: string; commitmentId: string },
  isLinked: boolean,
): Promise<void> {
  const link = { habitId: habit.id, commitmentId };
  if (isLinked) await setHabitShared(habit, partnershipId, true);
  await partnershipStore.update(partnershipId, (partnership) =>
    isLinked ? linkHabit(partnership, link) : unlinkHabit(partnership, link),
  );
}
