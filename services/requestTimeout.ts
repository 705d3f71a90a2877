import { RequestError } from '~/domain/requestErrors';

const REQUEST_TIMEOUT_MS = 20_000;

/**
 * Runs `request`. After REQUEST_TIMEOUT_MS, or when `callerSignal` aborts, it aborts the signal
 * that `request` received and rejects with the code `timeout` or `cancelled`.
 */
export function runWithTimeout<Result>(
  request: (signal: AbortSignal) => Promise<Result>,
  callerSignal?: AbortSignal,
): Promise<Result> {
  if (callerSignal?.aborted) return Promise.reject(new RequestError('cancelled'));

  return new Promise((resolve, reject) => {
    const controller = new AbortController();
    const timeout = setTimeout(() => abortRequest('timeout'), REQUEST_TIMEOUT_MS);
    const handleCancel = () => abortRequest('cancelled');

    function stopWaiting() {
      clearTimeout(timeout);
      callerSignal?.removeEventListener('abort', handleCancel);
    }

    function abortRequest(code: 'timeout' | 'cancelled') {
      stopWaiting();
      reject(new RequestError(code));
      controller.abort();
    }

    callerSignal?.addEventListener('abort', handleCancel);
    request(controller.signal).finally(stopWaiting).then(resolve, reject);
  });
}
