import { FAKE_UID } from '~/dev/fakes/fakeAuthClient';
import { RequestError } from '~/domain/requestErrors';
import { storePartnerships } from '~/stores/partnerships';

import { createPartnershipDocument, PARTNERSHIP_ID } from './partnerFactories';
import { renderApp } from './renderApp';

/** Starts the app signed in, with `partnerships` both on the fake server and in storage. */
export function renderWithPartners({
  path = '/together',
  partnerships = [createPartnershipDocument()],
  commitments = [],
  events = [],
  handlers = {},
  seed = undefined,
} = {}) {
  return renderApp({
    path,
    seed: async (services) => {
      services.authClient.setUser({ uid: FAKE_UID });
      services.partnerClient.server.setState({
        partnerships,
        commitments: { [PARTNERSHIP_ID]: commitments },
        events: { [PARTNERSHIP_ID]: events },
      });
      Object.assign(services.functionClient.handlers, {
        listInvites: () => ({ invites: [] }),
        setDisplayName: () => ({}),
        sendPartnerEvent: () => ({}),
        ...handlers,
      });
      await storePartnerships(FAKE_UID, partnerships, () => true);
      await seed?.(services);
    },
  });
}

export function listRequests({ functionClient }, functionName) {
  return functionClient.calls
    .filter(({ name }) => name === functionName)
    .map(({ request }) => request);
}

/** Returns a handler that fails `failureCount` times with `errorCode` and then succeeds. */
export function createFailingHandler(errorCode, failureCount = Infinity) {
  let callCount = 0;
  return () => {
    callCount += 1;
    if (callCount <= failureCount) throw new RequestError(errorCode);
    return {};
  };
}
