import {
  FUNCTION_CONTRACTS,
  parseFunctionResponse,
  type FunctionName,
  type FunctionRequest,
  type FunctionResponse,
} from '../contracts/functions.ts';
import { ApiError } from './apiError.ts';
import { authenticateRequest } from './authentication.ts';
import {
  createPostHandler,
  parseBody,
  sendJson,
  type HttpHandler,
  type HttpRequest,
} from './handler.ts';

/** The implementation of one entry of `FUNCTION_CONTRACTS`. */
interface Operation {
  name: FunctionName;
  execute: (request: HttpRequest) => Promise<unknown>;
}

function parseInput<Name extends FunctionName>(name: Name, request: HttpRequest) {
  return parseBody(FUNCTION_CONTRACTS[name].request, request) as FunctionRequest<Name>;
}

/** Defines an operation that needs no ID token. */
export function definePublicOperation<Name extends FunctionName>(
  name: Name,
  execute: (input: FunctionRequest<Name>, request: HttpRequest) => Promise<FunctionResponse<Name>>,
): Operation {
  return { name, execute: (request) => execute(parseInput(name, request), request) };
}

/** Defines an operation for a signed-in user. */
export function defineUserOperation<Name extends FunctionName>(
  name: Name,
  execute: (input: FunctionRequest<Name>, uid: string) => Promise<FunctionResponse<Name>>,
): Operation {
  return {
    name,
    execute: async (request) => {
      const uid = await authenticateRequest(request);
      return execute(parseInput(name, request), uid);
    },
  };
}

export function createOperationHandler({ name, execute }: Operation): HttpHandler {
  return createPostHandler(async (request, response) => {
    // Parsing strips every field that the contract does not name.
    sendJson(response, 200, parseFunctionResponse(name, await execute(request)));
  });
}

/** Serves several operations from one Cloud Function, selected by the last path segment. */
export function createRouter(operations: Operation[]): HttpHandler {
  return createPostHandler(async (request, response) => {
    const operation = operations.find(({ name }) => request.url?.endsWith(`/${name}`));
    if (!operation) throw new ApiError('functionNotFound');
    await createOperationHandler(operation)(request, response);
  });
}
