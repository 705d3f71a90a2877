import { aiConsentStore, pendingRevocationStore } from '../aiConsent';
import { chatMessageStore, chatThreadStore } from '../chat';

export const accountCollections = [
  aiConsentStore,
  pendingRevocationStore,
  chatThreadStore,
  chatMessageStore,
];
