import { RequestError } from '~/domain/requestErrors';
import { COLLECTION_IDS } from '~/functions/src/contracts/collections';
import type { AiConsentDocument } from '~/functions/src/contracts/users';

import type { AppConfig } from './appConfig';
import { getLibraryErrorCode } from './authErrors';
import { loadFirestore, loadFirestoreSdk } from './firebase';
import { runWithTimeout } from './requestTimeout';

const REJECTED_SESSION_CODES = ['permission-denied', 'unauthenticated'];

export interface ConsentClient {
  /**
   * Resolves once `users/{uid}` holds `consent`. After a timeout or a cancellation the write can
   * still arrive, always before any later one.
   */
  saveConsent(uid: string, consent: AiConsentDocument, signal?: AbortSignal): Promise<void>;
}

export function createConsentClient(config: AppConfig): ConsentClient {
  return {
    saveConsent: (uid, aiConsent, signal) =>
      runWithTimeout(async () => {
        const { doc, setDoc } = loadFirestoreSdk();
        const reference = doc(loadFirestore(config), COLLECTION_IDS.users, uid);
        try {
          await setDoc(reference, { aiConsent }, { merge: true });
        } catch (error) {
          const isSessionRejected = REJECTED_SESSION_CODES.includes(getLibraryErrorCode(error));
          throw new RequestError(isSessionRejected ? 'unauthenticated' : 'internal');
        }
      }, signal),
  };
}
