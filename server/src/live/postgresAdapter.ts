import { createAdapter } from '@socket.io/postgres-adapter';
import { once } from 'node:events';
import type { Pool, PoolClient } from 'pg';
import type { Logger } from 'pino';
import type { Server } from 'socket.io';
import { createPool } from '../database/pool';

/** One connection for LISTEN and one for NOTIFY. */
const POOL_SIZE = 2;

/** The adapter replaces a dropped LISTEN connection without releasing it, which exhausts a pool. */
function releaseDroppedClients(pool: Pool): void {
  const acquiredClients = new Set<PoolClient>();
  pool.on('acquire', client => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', client =>
    client.once('end', () => {
      if (acquiredClients.has(client)) client.release(true);
    }),
  );
}

/**
 * Makes broadcasts reach the other server instances, and resolves when LISTEN is in effect.
 * End the returned pool after closing `io`.
 */
export async function attachPostgresAdapter(
  io: Server,
  databaseUrl: string,
  logger: Logger,
): Promise<Pool> {
  const logError = (error: Error): void => logger.warn({ err: error }, 'Live update failed');
  const pool = createPool({ databaseUrl, size: POOL_SIZE, onConnectionError: logError });
  releaseDroppedClients(pool);
  // The adapter acquires this idle client and runs LISTEN on it.
  const listeningClient = await pool.connect();
  listeningClient.release();
  io.adapter(createAdapter(pool, { errorHandler: logError }));
  await once(listeningClient, 'drain');
  return pool;
}
