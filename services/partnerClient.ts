import type { Query } from 'firebase/firestore';
import type { ZodType } from 'zod';

import type { ServerDocument } from '~/domain/partnerships';
import type { RequestErrorCode } from '~/domain/requestErrors';
import {
  commitmentDocumentSchema,
  type CommitmentDocument,
} from '~/functions/src/contracts/commitments';
import {
  partnerEventDocumentSchema,
  type PartnerEventDocument,
} from '~/functions/src/contracts/partnerEvents';
import {
  partnershipDocumentSchema,
  type PartnershipDocument,
} from '~/functions/src/contracts/partnerships';

import type { AppConfig } from './appConfig';
import { loadFirestore, loadFirestoreSdk } from './firebase';
import { createPartnerQueries } from './partnerQueries';

/** A connected SDK also emits from-cache snapshots, briefly, while it catches up. */
const FROM_CACHE_TIMEOUT_MS = 3000;

export interface QueryObserver<Data> {
  /** Receives only results that the server has confirmed. */
  onData(documents: ServerDocument<Data>[]): void;
  /** The subscription continues after `unreachable`, and ends after any other code. */
  onError(errorCode: RequestErrorCode): void;
}

/** Live Firestore queries. Each method returns a function that unsubscribes. */
export interface PartnerClient {
  subscribeToPartnerships(uid: string, observer: QueryObserver<PartnershipDocument>): () => void;
  subscribeToCommitments(
    partnershipId: string,
    observer: QueryObserver<CommitmentDocument>,
  ): () => void;
  subscribeToFeed(
    partnershipId: string,
    pageCount: number,
    observer: QueryObserver<PartnerEventDocument>,
  ): () => void;
}

/** `deniedErrorCode` is what a denial by the rules means for `query`. */
function subscribeToQuery<Data>(
  query: Query,
  schema: ZodType<Data>,
  deniedErrorCode: RequestErrorCode,
  observer: QueryObserver<Data>,
): () => void {
  let timeout: ReturnType<typeof setTimeout> | undefined;

  const unsubscribe = loadFirestoreSdk().onSnapshot(
    query,
    { includeMetadataChanges: true },
    ({ docs, metadata }) => {
      clearTimeout(timeout);
      // The SDK's cache is in memory, so after an offline start it reports an empty result.
      if (metadata.fromCache) {
        timeout = setTimeout(() => observer.onError('unreachable'), FROM_CACHE_TIMEOUT_MS);
        return;
      }
      // A partner with a newer app can use a template id that `schema` does not have.
      const documents = docs.flatMap((snapshot) => {
        const result = schema.safeParse(snapshot.data());
        return result.success ? [{ id: snapshot.id, data: result.data }] : [];
      });
      observer.onData(documents);
    },
    ({ code }) => {
      clearTimeout(timeout);
      observer.onError(code === 'permission-denied' ? deniedErrorCode : 'internal');
    },
  );

  return () => {
    clearTimeout(timeout);
    unsubscribe();
  };
}

export function createPartnerClient(config: AppConfig): PartnerClient {
  const loadQueries = () => createPartnerQueries(loadFirestoreSdk());

  return {
    subscribeToPartnerships(uid, observer) {
      const query = loadQueries().queryPartnerships(loadFirestore(config), uid);
      return subscribeToQuery(query, partnershipDocumentSchema, 'unauthenticated', observer);
    },
    subscribeToCommitments(partnershipId, observer) {
      const query = loadQueries().queryCommitments(loadFirestore(config), partnershipId);
      return subscribeToQuery(query, commitmentDocumentSchema, 'partnershipNotFound', observer);
    },
    subscribeToFeed(partnershipId, pageCount, observer) {
      const query = loadQueries().queryFeed(loadFirestore(config), partnershipId, pageCount);
      return subscribeToQuery(query, partnerEventDocumentSchema, 'partnershipNotFound', observer);
    },
  };
}
