import { createStore } from 'zustand/vanilla';

import {
  aiConsentSchema,
  DEFAULT_AI_CONSENT,
  pendingRevocationSchema,
  resolveAiConsent,
  type AiConsent,
} from '~/domain/aiConsent';

import { Collection } from './persistence/Collection';
import { SingletonCollection } from './persistence/SingletonCollection';

export const aiConsentStore = new SingletonCollection({
  name: 'aiConsent',
  schema: aiConsentSchema,
  portability: 'exportOnly',
  defaults: DEFAULT_AI_CONSENT,
});

/** Outlives a sign-out, so that the revocation is sent when the account signs in again. */
export const pendingRevocationStore = new Collection({
  name: 'pendingRevocations',
  schema: pendingRevocationSchema,
  portability: 'deviceOnly',
  getPartitionKey: () => 'all',
});

/** Not persisted: it blocks sends from the moment of a revocation, even if its write fails. */
export const revokedAccountStore = createStore<{ uid?: string }>(() => ({}));

export function getAiConsent(uid: string | undefined): AiConsent {
  const consent = resolveAiConsent(aiConsentStore.getValue(), uid);
  return revokedAccountStore.getState().uid === uid ? { ...consent, granted: false } : consent;
}

/** Starts from the defaults if the stored consent belongs to another uid. */
export function updateAiConsent(
  uid: string,
  getChanges: (consent: AiConsent) => Partial<AiConsent>,
): Promise<void> {
  return aiConsentStore.updateValue((storedConsent) => {
    const consent = resolveAiConsent(storedConsent, uid);
    return { ...consent, ...getChanges(consent), uid };
  });
}
