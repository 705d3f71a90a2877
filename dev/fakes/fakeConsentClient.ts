import type { AiConsentDocument } from '~/functions/src/contracts/users';
import type { ConsentClient } from '~/services/consentClient';

export function createFakeConsentClient(): ConsentClient & {
  consentsByUid: Map<string, AiConsentDocument>;
} {
  const consentsByUid = new Map<string, AiConsentDocument>();
  return {
    consentsByUid,
    saveConsent: async (uid, consent) => void consentsByUid.set(uid, consent),
  };
}
