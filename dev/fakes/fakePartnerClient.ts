import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PartnerEvent, ServerDocument } from '~/domain/partnerships';
import type { RequestErrorCode } from '~/domain/requestErrors';
import type { CommitmentDocument } from '~/functions/src/contracts/commitments';
import { FEED_PAGE_SIZE } from '~/functions/src/contracts/partnerEvents';
import type { PartnershipDocument } from '~/functions/src/contracts/partnerships';
import type { PartnerClient, QueryObserver } from '~/services/partnerClient';

/** `commitments` and `events` are keyed by partnership id. */
interface ServerState {
  partnerships: ServerDocument<PartnershipDocument>[];
  commitments: Record<string, ServerDocument<CommitmentDocument>[]>;
  events: Record<string, PartnerEvent[]>;
  /** While it is set, observers receive it instead of data. */
  errorCode?: RequestErrorCode;
}

interface FakePartnerClient extends PartnerClient {
  server: StoreApi<ServerState>;
  observers: Set<unknown>;
}

export function createFakePartnerClient(): FakePartnerClient {
  const server = createStore<ServerState>(() => ({
    partnerships: [],
    commitments: {},
    events: {},
  }));
  const observers = new Set<unknown>();

  function subscribeToQuery<Data>(
    observer: QueryObserver<Data>,
    selectDocuments: (state: ServerState) => ServerDocument<Data>[] | undefined,
  ) {
    function notifyObserver(state: ServerState) {
      if (state.errorCode) observer.onError(state.errorCode);
      else observer.onData(selectDocuments(state) ?? []);
    }

    observers.add(observer);
    notifyObserver(server.getState());
    const unsubscribe = server.subscribe(notifyObserver);
    return () => {
      observers.delete(observer);
      unsubscribe();
    };
  }

  return {
    server,
    observers,
    subscribeToPartnerships: (uid, observer) =>
      subscribeToQuery(observer, ({ partnerships }) =>
        partnerships.filter(({ data }) => data.memberUids.includes(uid)),
      ),
    subscribeToCommitments: (partnershipId, observer) =>
      subscribeToQuery(observer, ({ commitments }) => commitments[partnershipId]),
    subscribeToFeed: (partnershipId, pageCount, observer) =>
      subscribeToQuery(observer, ({ events }) =>
        events[partnershipId]?.slice(0, pageCount * FEED_PAGE_SIZE),
      ),
  };
}
