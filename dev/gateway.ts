import { once } from 'node:events';
import { Agent, createServer, type Server } from 'node:http';
import type { AddressInfo, Socket } from 'node:net';
import express, { type Express, type RequestHandler } from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';
import { DEV_BASE_PATH, SLOW_LINK_PATH } from './devPaths';
import { SLOW_LINK, startLink, type Link } from './slowLink';

export const LOOPBACK_HOST = '127.0.0.1';

/** One origin for the dev tooling and the server, so that the browser phone needs no CORS. */
export interface Gateway {
  url: string;
  httpServer: Server;
  /** Routes `DEV_BASE_PATH` to `devHandlers` and the rest to `serverUrl`. Earlier requests wait. */
  routeRequests(devHandlers: RequestHandler[], serverUrl: string): void;
  close(): void;
}

export async function startGateway(port: number): Promise<Gateway> {
  let resolveApp: (app: Express) => void;
  const appPromise = new Promise<Express>(resolve => (resolveApp = resolve));
  const httpServer = createServer(async (request, response) =>
    (await appPromise)(request, response),
  );
  // A WebSocket client reconnects by itself, so its upgrade need not wait for `routeRequests`.
  const refuseUpgrade = (_request: unknown, socket: Socket): void => void socket.destroy();
  httpServer.on('upgrade', refuseUpgrade).listen(port, LOOPBACK_HOST);
  await once(httpServer, 'listening');
  const host = `${LOOPBACK_HOST}:${(httpServer.address() as AddressInfo).port}`;
  const url = `http://${host}`;
  let slowLink: Promise<Link> | undefined;

  function routeRequests(devHandlers: RequestHandler[], serverUrl: string): void {
    const proxy = createProxyMiddleware({
      target: serverUrl,
      pathFilter: path => !path.startsWith(DEV_BASE_PATH),
    });
    const slowProxy = createProxyMiddleware({
      router: async () => (await (slowLink ??= startLink(serverUrl, SLOW_LINK))).url,
      agent: new Agent({ keepAlive: true }),
    });
    const app = express();
    // The redirect URI and the phones' storage are bound to one origin, so `localhost` is redirected.
    app.use((request, response, next) =>
      request.headers.host === host ? next() : response.redirect(307, url + request.originalUrl),
    );
    app.get('/', (_request, response) => response.redirect(DEV_BASE_PATH));
    app.use(SLOW_LINK_PATH, slowProxy);
    app.use(proxy, devHandlers);
    resolveApp(app);
    httpServer.off('upgrade', refuseUpgrade);
    httpServer.on('upgrade', (request, socket, head) =>
      proxy.upgrade(request, socket as Socket, head),
    );
  }

  function closeGateway(): void {
    httpServer.close().closeAllConnections();
    void slowLink?.then(link => link.close());
  }

  return { url, httpServer, routeRequests, close: closeGateway };
}
