import { json } from 'node:stream/consumers';

import { getServerUrl, startHttpServer, stopHttpServer } from '~/dev/backend/fakes/httpServer';
import type { HttpHandler } from '~/functions/src/http/handler';

/** Serves a function's handler in this process, on a free loopback port. */
export async function startHandlerServer(handler: HttpHandler) {
  const server = await startHttpServer(0, async (request, response) => {
    await handler(Object.assign(request, { body: await json(request) }), response);
  });
  return {
    post: (path: string, body: object, options: RequestInit = {}) =>
      fetch(`${getServerUrl(server)}/${path}`, {
        method: 'POST',
        body: JSON.stringify(body),
        ...options,
      }),
    stop: () => stopHttpServer(server),
  };
}
