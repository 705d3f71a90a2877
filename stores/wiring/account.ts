import { aiConsentStore, pendingRevocationStore } from '../aiConsent';

export const accountCollections = [aiConsentStore, pendingRevocationStore];
