import { useSessionSync } from '../useSessionSync';

export function useAccountEffects(): void {
  useSessionSync();
}
