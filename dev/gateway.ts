import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import express, { type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { DEV_BASE_PATH } from './devPaths';

export const LOOPBACK_HOST = '127.0.0.1';

/** One origin for the dev tooling and the server, so that the browser phone needs no CORS. */
export interface Gateway {
  url: string;
  httpServer: Server;
  /** Starts answering: `devHandlers` under `DEV_BASE_PATH`, and `serverUrl` elsewhere. */
  routeRequests(devHandlers: RequestHandler[], serverUrl: string): void;
  close(): void;
}

export async function startGateway(port: number): Promise<Gateway> {
  const httpServer = createServer().listen(port, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  const host = `${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`;
  const url = `http://${host}`;

  function routeRequests(devHandlers: RequestHandler[], serverUrl: string): void {
    const proxy = createProxyMiddleware({
      target: serverUrl,
      pathFilter: path => !path.startsWith(DEV_BASE_PATH),
    });
    const app = express();
    // The redirect URI and the phones' storage are bound to one origin, so `localhost` is redirected.
    app.use((request, response, next) =>
      request.headers.host === host ? next() : response.redirect(307, url + request.originalUrl),
    );
    app.get('/', (_request, response) => response.redirect(DEV_BASE_PATH));
    app.use(proxy, devHandlers);
    httpServer.on('request', app);
    httpServer.on('upgrade', (request, socket, head) =>
      proxy.upgrade(request, socket as Socket, head),
    );
  }

  return { url, httpServer, routeRequests, close: () => httpServer.close().closeAllConnections() };
}
