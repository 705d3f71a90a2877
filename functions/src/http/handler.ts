import type { IncomingMessage, ServerResponse } from 'node:http';

import type { z } from 'zod';

import { ERROR_STATUSES, type ErrorResponse } from '../contracts/errors.ts';
import { ApiError } from './apiError.ts';
import { reportError } from './errorMapping.ts';

/** The Cloud Functions runtime parses a JSON body into `body`. */
export type HttpRequest = IncomingMessage & { body: unknown };
export type HttpHandler = (request: HttpRequest, response: ServerResponse) => Promise<void>;

export function sendJson(response: ServerResponse, status: number, body: unknown): void {
  response.writeHead(status, { 'Content-Type': 'application/json', 'Cache-Control': 'no-store' });
  response.end(JSON.stringify(body));
}

export function parseBody<Schema extends z.ZodType>(
  schema: Schema,
  request: HttpRequest,
): z.infer<Schema> {
  const result = schema.safeParse(request.body);
  if (!result.success) throw new ApiError('invalidRequest');
  return result.data;
}

/** Restricts `handler` to POST and turns what it throws into an error response. */
export function createPostHandler(handler: HttpHandler): HttpHandler {
  return async (request, response) => {
    try {
      if (request.method !== 'POST') throw new ApiError('methodNotAllowed');
      await handler(request, response);
    } catch (error) {
      const { code, retryAfterSeconds } = reportError(error);
      const body: ErrorResponse = { error: { code, retryAfterSeconds } };
      sendJson(response, ERROR_STATUSES[code], body);
    }
  };
}
