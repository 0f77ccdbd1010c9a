import { MINUTE_MS } from '@aftermark/domain';
import type { Express } from 'express';
import { createServer, type Server } from 'node:http';

// A photo on a weak cellular link, or a county's address file, takes minutes to upload.
const REQUEST_TIMEOUT_MS = 30 * MINUTE_MS;
// Longer than the 60 s for which load balancers reuse an idle connection.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;

export function createHttpServer(app: Express): Server {
  return createServer(
    { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    app,
  );
}
