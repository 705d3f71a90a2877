import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Habit } from '~/domain/habits';
import type { Partnership } from '~/domain/partnerships';
import { listHabitPartnerships } from '~/stores/partnerSharing';
import { listPartnerships, partnershipStore } from '~/stores/partnerships';

import { useSession } from './useSession';

/** Returns the last known partnerships of the signed-in account. It makes no request. */
export function usePartnerships(): Partnership[] {
  const { uid } = useSession();
  return useStore(
    partnershipStore.store,
    useShallow(() => listPartnerships(uid)),
  );
}

/** True if `habit` counts for at least one partner. */
export function useIsHabitShared(habit: Habit): boolean {
  return useStore(partnershipStore.store, () => listHabitPartnerships(habit).length > 0);
}
