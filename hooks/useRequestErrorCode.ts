import { useState } from 'react';

import type { RequestErrorCode } from '~/domain/requestErrors';

import { useSession } from './useSession';

/** State for the failure of a request. Signing in again clears it. */
export function useRequestErrorCode() {
  const { user } = useSession();
  const [errorCode, setErrorCode] = useState<RequestErrorCode>();
  const [previousUser, setPreviousUser] = useState(user);

  if (user !== previousUser) {
    setPreviousUser(user);
    if (user) setErrorCode(undefined);
  }
  return [errorCode, setErrorCode] as const;
}
