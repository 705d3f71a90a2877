import { useServices } from '~/context/ServicesContext';

import { useRequest } from './useRequest';

/** A request that changes one commitment. The commitments subscription delivers its result. */
export function useCommitmentRequest(
  name: 'acceptCommitment' | 'endCommitment',
  ids: { partnershipId: string; commitmentId: string },
) {
  const { functionClient } = useServices();
  const request = useRequest();

  return {
    ...request,
    run: () => request.run((signal) => functionClient.callFunction(name, ids, signal)),
  };
}
