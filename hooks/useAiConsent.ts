import { useStore } from 'zustand';

import { useServices } from '~/context/ServicesContext';
import { type AiConsent, type ContextCategory } from '~/domain/aiConsent';
import { abortAllReplies } from '~/stores/activeReplies';
import {
  aiConsentStore,
  getAiConsent,
  pendingRevocationStore,
  revokedAccountStore,
  updateAiConsent,
} from '~/stores/aiConsent';

import { useSession } from './useSession';

/** Returns the choices of the signed-in account, or the defaults if it has made none. */
export function useAiConsent(): AiConsent {
  useStore(aiConsentStore.store);
  useStore(revokedAccountStore);
  return getAiConsent(useSession().uid);
}

export function useAiConsentActions(uid: string) {
  const { consentClient } = useServices();

  /** Consent applies on the phone only after the server has stored it. */
  async function grantConsent(providerName: string, signal: AbortSignal): Promise<void> {
    const grantedAt = new Date().toISOString();
    const grant = { granted: true, providerName };
    await pendingRevocationStore.remove([uid]);
    try {
      await consentClient.saveConsent(uid, { ...grant, updatedAt: grantedAt }, signal);
    } catch (error) {
      // The write can still arrive, so a revocation follows it.
      await pendingRevocationStore.save({ id: uid, providerName });
      throw error;
    }
    await updateAiConsent(uid, () => ({ ...grant, grantedAt, revokedAt: undefined }));
    revokedAccountStore.setState({ uid: undefined });
  }

  /** Needs no connection: `useAiConsentSync` sends the revocation when there is one. */
  async function revokeConsent(): Promise<void> {
    const { providerName } = getAiConsent(uid);
    revokedAccountStore.setState({ uid });
    abortAllReplies();
    await Promise.all([
      updateAiConsent(uid, () => ({ granted: false, revokedAt: new Date().toISOString() })),
      providerName && pendingRevocationStore.save({ id: uid, providerName }),
    ]);
    revokedAccountStore.setState({ uid: undefined });
  }

  function setContextFlag(category: ContextCategory, isEnabled: boolean): Promise<void> {
    // A request that is still waiting for its ID token already holds the category.
    if (!isEnabled) abortAllReplies();
    return updateAiConsent(uid, ({ contextFlags }) => ({
      contextFlags: { ...contextFlags, [category]: isEnabled },
    }));
  }

  return { grantConsent, revokeConsent, setContextFlag };
}
