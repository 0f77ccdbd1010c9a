import { Pool, TypeOverrides, types, type ClientBase } from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 30_000;

const SESSION_PARAMETERS = [
  'timezone=UTC',
  // JIT compilation adds latency to each query whose estimated cost is high.
  'jit=off',
  // PostgreSQL otherwise keeps the locks of an unreachable instance for about two hours.
  'tcp_keepalives_idle=30',
  'tcp_keepalives_interval=10',
  'tcp_keepalives_count=3',
];

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<ClientBase, 'query'>;

export interface PoolOptions {
  databaseUrl: string;
  size: number;
  onConnectionError?: (error: Error) => void;
}

/** Parses columns into the API's representation: numbers, and ISO 8601 text for dates and times. */
function createTypeParsers(): TypeOverrides {
  const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = types.builtins;
  const parsers = new TypeOverrides();
  parsers.setTypeParser(INT8, Number);
  parsers.setTypeParser(NUMERIC, Number);
  parsers.setTypeParser(DATE, String);
  parsers.setTypeParser(TIMESTAMPTZ, text => new Date(text).toISOString());
  return parsers;
}

export function createPool({ databaseUrl, size, onConnectionError }: PoolOptions): Pool {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: size,
    application_name: 'aftermark',
    options: SESSION_PARAMETERS.map(parameter => `-c ${parameter}`).join(' '),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: createTypeParsers(),
  });
  // An 'error' event without a listener ends the process. A client emits one when its connection
  // drops, and the pool emits it again if that client was idle. The pool then replaces the client.
  pool.on('connect', client => client.on('error', error => onConnectionError?.(error)));
  pool.on('error', () => {});
  return pool;
}
