import { usePartnerCountSync } from '../usePartnerCountSync';

export function useTogetherEffects(): void {
  usePartnerCountSync();
}
