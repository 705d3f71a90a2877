import { useEffect, useRef, useState } from 'react';

import { getRequestErrorCode, type RequestErrorCode } from '~/domain/requestErrors';

interface RequestState {
  isPending: boolean;
  /** The failure of the last request. A cancellation is not a failure. */
  errorCode?: RequestErrorCode;
}

export type RequestHandle = ReturnType<typeof useRequest>;

/** Runs one cancellable server request at a time. Unmounting cancels it. */
export function useRequest() {
  const [state, setState] = useState<RequestState>({ isPending: false });
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishRequest(errorCode?: RequestErrorCode) {
    controllerRef.current = undefined;
    setState({ isPending: false, errorCode: errorCode === 'cancelled' ? undefined : errorCode });
  }

  /** Ignores the call while a request is pending, and never rejects. */
  async function run(request: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setState({ isPending: true });
    const errorCode = await request(controller.signal).then(() => undefined, getRequestErrorCode);
    if (!controller.signal.aborted) finishRequest(errorCode);
  }

  /** Aborts the pending request and clears `errorCode`. */
  function cancel() {
    controllerRef.current?.abort();
    finishRequest();
  }

  return { ...state, run, cancel };
}
