import { useEffect, useRef, useState } from 'react';

import { getRequestErrorCode, type RequestErrorCode } from '~/domain/requestErrors';

import { useRequestErrorCode } from './useRequestErrorCode';

/**
 * Runs one cancellable server request at a time. Unmounting cancels it. `errorCode` is the failure
 * of the last request, and a cancellation is not a failure.
 */
export function useRequest() {
  const [isPending, setIsPending] = useState(false);
  const [errorCode, setErrorCode] = useRequestErrorCode();
  const controllerRef = useRef<AbortController>(undefined);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function finishRequest(failureCode?: RequestErrorCode) {
    controllerRef.current = undefined;
    setIsPending(false);
    setErrorCode(failureCode === 'cancelled' ? undefined : failureCode);
  }

  /** Ignores the call while a request is pending, and never rejects. */
  async function run(request: (signal: AbortSignal) => Promise<unknown>): Promise<void> {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    setIsPending(true);
    setErrorCode(undefined);
    const failureCode = await request(controller.signal).then(() => undefined, getRequestErrorCode);
    if (!controller.signal.aborted) finishRequest(failureCode);
  }

  /** Aborts the pending request and clears `errorCode`. */
  function cancel() {
    controllerRef.current?.abort();
    finishRequest();
  }

  return { isPending, errorCode, run, cancel };
}
