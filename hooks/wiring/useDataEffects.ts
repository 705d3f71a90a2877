import { useCacheCleanup } from '../useCacheCleanup';

export function useDataEffects(): void {
  useCacheCleanup();
}
