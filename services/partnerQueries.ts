import type * as FirestoreSdk from 'firebase/firestore';

import { COLLECTION_IDS } from '~/functions/src/contracts/collections';
import { FEED_PAGE_SIZE } from '~/functions/src/contracts/partnerEvents';

type Firestore = FirestoreSdk.Firestore;

const { partnerships, commitments, events } = COLLECTION_IDS;

/** Returns every Firestore query of the app. Each has its index in firestore.indexes.json. */
export function createPartnerQueries(sdk: typeof FirestoreSdk) {
  const { collection, limit, orderBy, query, where } = sdk;

  return {
    queryPartnerships: (firestore: Firestore, uid: string) =>
      query(
        collection(firestore, partnerships),
        where('memberUids', 'array-contains', uid),
        // The rules reject the query without this filter.
        where('status', '==', 'active'),
        orderBy('createdAt'),
      ),

    queryCommitments: (firestore: Firestore, partnershipId: string) =>
      query(collection(firestore, partnerships, partnershipId, commitments), orderBy('createdAt')),

    queryFeed: (firestore: Firestore, partnershipId: string, pageCount = 1) =>
      query(
        collection(firestore, partnerships, partnershipId, events),
        orderBy('at', 'desc'),
        limit(pageCount * FEED_PAGE_SIZE),
      ),
  };
}
