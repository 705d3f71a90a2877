import { useEffect, useState } from 'react';

import { useServices } from '~/context/ServicesContext';
import { getRequestErrorCode, type RequestErrorCode } from '~/domain/requestErrors';
import type { FunctionResponse } from '~/functions/src/contracts/functions';

import { useIsOnline } from './useIsOnline';
import { useSession } from './useSession';

type QueryName = 'getConfiguration' | 'listPasskeys' | 'listInvites';

interface QueryState<Name extends QueryName> {
  /** The last successful response. It stays during a reload and after a failed one. */
  data?: FunctionResponse<Name>;
  errorCode?: RequestErrorCode;
}

/** Calls the function `name` on mount, on `reload`, and when the connection or user changes. */
export function useFunctionQuery<Name extends QueryName>(name: Name) {
  const { functionClient } = useServices();
  const isOnline = useIsOnline();
  const { user } = useSession();
  const [state, setState] = useState<QueryState<Name>>({});
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    functionClient.callFunction<QueryName>(name, {}, controller.signal).then(
      (data) => setState({ data: data as FunctionResponse<Name> }),
      (error: unknown) => {
        if (controller.signal.aborted) return;
        setState(({ data }) => ({ data, errorCode: getRequestErrorCode(error) }));
      },
    );
    return () => controller.abort();
  }, [functionClient, name, isOnline, user, reloadCount]);

  function reload() {
    setState(({ data }) => ({ data }));
    setReloadCount((count) => count + 1);
  }

  return { ...state, reload };
}
