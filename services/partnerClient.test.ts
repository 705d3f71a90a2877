import { createPartnershipDocument } from '~/tests/support/partnerFactories';

import { createPartnerClient } from './partnerClient';

const mockOnSnapshot = jest.fn();

jest.mock('./firebase', () => ({
  loadFirestore: () => ({}),
  loadFirestoreSdk: () => ({ onSnapshot: mockOnSnapshot }),
}));
jest.mock('./partnerQueries', () => ({
  createPartnerQueries: () => ({ queryPartnerships: () => ({}) }),
}));

function subscribeToPartnerships() {
  jest.useFakeTimers();
  mockOnSnapshot.mockReturnValue(() => {});
  const observer = { onData: jest.fn(), onError: jest.fn() };
  createPartnerClient({}).subscribeToPartnerships('uid', observer);
  const [, , onNext, emitError] = mockOnSnapshot.mock.lastCall;

  function emitSnapshot(documents, metadata) {
    onNext({ docs: documents.map(({ id, data }) => ({ id, data: () => data })), metadata });
  }
  return { observer, emitSnapshot, emitError };
}

it('delivers the valid documents of a server snapshot', () => {
  const { observer, emitSnapshot } = subscribeToPartnerships();
  const document = createPartnershipDocument();

  emitSnapshot([document, { id: 'invalid', data: {} }], { fromCache: false });

  expect(observer.onData).toHaveBeenCalledWith([document]);
});

it('reports an empty from-cache snapshot as unreachable, not as data', () => {
  const { observer, emitSnapshot } = subscribeToPartnerships();

  emitSnapshot([], { fromCache: true });
  jest.runAllTimers();

  expect(observer.onData).not.toHaveBeenCalled();
  expect(observer.onError).toHaveBeenCalledWith('unreachable');
});

it('reports no error for a from-cache snapshot that the server then confirms', () => {
  const { observer, emitSnapshot } = subscribeToPartnerships();

  emitSnapshot([], { fromCache: true });
  emitSnapshot([], { fromCache: false });
  jest.runAllTimers();

  expect(observer.onError).not.toHaveBeenCalled();
});

it('reports a denied partnerships query as unauthenticated', () => {
  const { observer, emitError } = subscribeToPartnerships();

  emitError({ code: 'permission-denied' });

  expect(observer.onError).toHaveBeenCalledWith('unauthenticated');
});
