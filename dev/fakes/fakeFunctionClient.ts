import { RequestError } from '~/domain/requestErrors';
import {
  FUNCTION_CONTRACTS,
  parseFunctionResponse,
  type FunctionName,
} from '~/functions/src/contracts/functions';
import { signInMethodSchema } from '~/functions/src/contracts/signIn';
import type { FunctionClient } from '~/services/functionClient';
import { runWithTimeout } from '~/services/requestTimeout';

interface FakeFunctionClient extends FunctionClient {
  calls: { name: FunctionName; request: unknown }[];
  /** A function without a handler is `unreachable`. */
  handlers: Partial<Record<FunctionName, (request: unknown) => unknown>>;
}

/** Checks each request and response against its contract. */
export function createFakeFunctionClient(): FakeFunctionClient {
  const calls: FakeFunctionClient['calls'] = [];
  const handlers: FakeFunctionClient['handlers'] = {
    getConfiguration: () => ({
      signInMethods: signInMethodSchema.options,
      aiProviderName: 'Fake AI',
    }),
    listPasskeys: () => ({ passkeys: [] }),
  };

  return {
    calls,
    handlers,
    callFunction: (name, request, signal) =>
      runWithTimeout(async () => {
        calls.push({ name, request });
        const handler = handlers[name];
        if (!handler) throw new RequestError('unreachable');
        const response = await handler(FUNCTION_CONTRACTS[name].request.parse(request));
        return parseFunctionResponse(name, response);
      }, signal),
  };
}
