import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { LOOPBACK_HOST } from '../addresses';
import type { MessageLog } from './messageLog';

type RequestHandler = (request: IncomingMessage, response: ServerResponse) => Promise<void>;

/** Serves `handleRequest` on loopback. Port 0 selects a free port. */
export async function startHttpServer(
  port: number,
  handleRequest: RequestHandler,
): Promise<Server> {
  const server = createServer((request, response) => {
    handleRequest(request, response).catch((error: Error) => {
      if (!response.headersSent) response.writeHead(400);
      response.end(error.message);
    });
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return server;
}

export function getServerUrl(server: Server): string {
  return `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`;
}

export function stopHttpServer(server: Server): void {
  server.close();
  server.closeAllConnections();
}

/**
 * Serves `routes` (keyed by method and path) and the inspection API of `log`:
 * `GET /inspect/messages?marker=` and `POST /inspect/faults?marker=&fault=`.
 */
export function startFakeHttpServer(
  port: number,
  log: MessageLog,
  routes: Record<string, RequestHandler> = {},
): Promise<Server> {
  return startHttpServer(port, async (request, response) => {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK_HOST}`);
    const routeKey = `${request.method} ${pathname}`;
    const marker = searchParams.get('marker') ?? '';

    if (routeKey === 'GET /inspect/messages') {
      response.writeHead(200, { 'Content-Type': 'application/json' });
      response.end(JSON.stringify(log.findMessages(marker)));
    } else if (routeKey === 'POST /inspect/faults') {
      log.scheduleFault(marker, searchParams.get('fault') ?? 'fail');
      response.writeHead(204).end();
    } else if (routes[routeKey]) {
      await routes[routeKey](request, response);
    } else {
      response.writeHead(404).end();
    }
  });
}
