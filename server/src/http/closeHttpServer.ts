import type { Server } from 'node:http';

const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CHECK_INTERVAL_MS = 50;

/** Stops accepting connections and waits for the open requests, up to `SHUTDOWN_TIMEOUT_MS`. */
export async function closeHttpServer(server: Server): Promise<void> {
  // `close` ends only the keep-alive connections that are idle at that moment.
  const idleTimer = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  const timeoutTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await new Promise(resolve => server.close(resolve));
  clearInterval(idleTimer);
  clearTimeout(timeoutTimer);
}
