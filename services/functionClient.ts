import { parseErrorResponse, RequestError } from '~/domain/requestErrors';
import {
  FUNCTION_CONTRACTS,
  parseFunctionResponse,
  type FunctionName,
  type FunctionRequest,
  type FunctionResponse,
} from '~/functions/src/contracts/functions';

import type { AppConfig } from './appConfig';
import type { AuthClient } from './authClient';
import { runWithTimeout } from './requestTimeout';

const PUBLIC_FUNCTION_NAMES: readonly FunctionName[] = [
  'getConfiguration',
  'sendEmailCode',
  'verifyEmailCode',
  'sendPhoneCode',
  'verifyPhoneCode',
  'startPasskeySignIn',
  'finishPasskeySignIn',
];

export interface FunctionClient {
  /** Sends the ID token unless the function is public. Rejects with a RequestError. */
  callFunction<Name extends FunctionName>(
    name: Name,
    request: FunctionRequest<Name>,
    signal?: AbortSignal,
  ): Promise<FunctionResponse<Name>>;
}

async function fetchText(url: string, options: RequestInit) {
  try {
    const response = await fetch(url, options);
    return { status: response.status, body: await response.text() };
  } catch {
    throw new RequestError('unreachable');
  }
}

export function createFunctionClient(config: AppConfig, authClient: AuthClient): FunctionClient {
  return {
    callFunction: (name, request, callerSignal) =>
      runWithTimeout(async (signal) => {
        const headers: Record<string, string> = { 'Content-Type': 'application/json' };
        if (!PUBLIC_FUNCTION_NAMES.includes(name)) {
          headers.Authorization = `Bearer ${await authClient.getIdToken()}`;
        }
        const { status, body } = await fetchText(
          `${config.functionsUrl}/${FUNCTION_CONTRACTS[name].path}`,
          { method: 'POST', headers, body: JSON.stringify(request), signal },
        );
        if (status !== 200) throw parseErrorResponse(status, body);
        try {
          return parseFunctionResponse(name, JSON.parse(body));
        } catch {
          throw new RequestError('internal');
        }
      }, callerSignal),
  };
}
