import { useStore } from 'zustand';

import { profileStore } from '~/stores/profile';

/** An unreadable profile counts as onboarded: a failed read must not look like a new install. */
export function useIsOnboarded(): boolean {
  return useStore(
    profileStore.store,
    ({ unreadableCount }) =>
      unreadableCount > 0 || profileStore.getValue().disclaimerAcceptedAt !== undefined,
  );
}
