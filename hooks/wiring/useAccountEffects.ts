import { useAiConsentSync } from '../useAiConsentSync';
import { useSessionSync } from '../useSessionSync';

export function useAccountEffects(): void {
  useSessionSync();
  useAiConsentSync();
}
