import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import { Client, type QueryResult } from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL ??
  `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;

export interface TestDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** The URL of database `name` on the server of `DATABASE_URL`, else on the local server. */
export function getDatabaseUrl(name: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: `/${name}` }).href;
}

/** Runs one statement, such as CREATE DATABASE, on the server's maintenance connection. */
export async function queryDatabaseServer(text: string, values?: unknown[]): Promise<QueryResult> {
  const client = new Client(SERVER_URL);
  try {
    await client.connect();
    return await client.query(text, values);
  } catch (cause) {
    throw new Error(
      `PostgreSQL refused or did not respond (${(cause as Error).message}). Set DATABASE_URL to a server on which you may create databases, such as postgres://user:password@127.0.0.1:5432/postgres.`,
      { cause },
    );
  } finally {
    await client.end();
  }
}

/** Creates a database with a random name: an empty one, or a copy of `templateName`. */
export async function createTestDatabase(templateName = 'template0'): Promise<TestDatabase> {
  const name = `aftermark_test_${randomBytes(8).toString('hex')}`;
  await queryDatabaseServer(`CREATE DATABASE ${name} TEMPLATE ${templateName} ENCODING 'UTF8'`);
  return {
    name,
    url: getDatabaseUrl(name),
    async drop() {
      await queryDatabaseServer(`DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
    },
  };
}
