import { createApiClient } from '@aftermark/api-client';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createWrite, sendWrite } from '../../test/support/api/assessmentWrites';
import {
  createTestDatabase,
  getDatabaseUrl,
  queryDatabaseServer,
} from '../../test/support/server/testDatabase';
import { useTestServer } from '../../test/support/server/useTestServer';
import { createLogger } from './createLogger';
import { LOCK_HOLDER_TIMEOUT, reserveChangeSequences } from './database/changeCounter';
import { runInTransaction } from './database/transaction';
import type { Settings } from './settings';
import { startServer } from './startServer';

const POLL_OPTIONS = { timeout: 30_000 };

const logger = createLogger('silent');
const server = await useTestServer({ logger });
const organization = await server.createOrganization();

function startInstance(settings: Partial<Settings> = {}) {
  return startServer({
    settings: { ...server.settings, port: 0, ...settings },
    logger,
    redirectUris: [],
  });
}

function queryConnections(selection: string, condition = 'true') {
  return queryDatabaseServer(
    `SELECT ${selection} FROM pg_stat_activity WHERE datname = $1 AND ${condition}`,
    [server.database.name],
  );
}

/** Calls `interrupt` while the request of `sendRequest` waits for the organization's write lock. */
async function interruptWrite<Result>(
  sendRequest: () => Promise<Result>,
  interrupt: () => unknown,
) {
  let outcomes: Promise<[PromiseSettledResult<Result>]>;
  await Promise.allSettled([
    runInTransaction(server.pool, async transaction => {
      await reserveChangeSequences(transaction, organization.id);
      outcomes = Promise.allSettled([sendRequest()]);
      await expect
        .poll(() => queryConnections('pid', "wait_event_type = 'Lock'"), POLL_OPTIONS)
        .toHaveProperty('rowCount', 1);
      await interrupt();
    }),
  ]);
  return (await outcomes!)[0];
}

describe('start-up', () => {
  test.each([
    ['DATABASE_URL', { databaseUrl: getDatabaseUrl(`${server.database.name}_missing`) }],
    ['MEDIA_DIRECTORY', { mediaDirectory: import.meta.filename }],
    ['PORT', { port: server.settings.port }],
  ])('names an unusable %s', async (name, settings) => {
    await expect(startInstance(settings)).rejects.toThrow(name);
  });

  test('says how to migrate an empty database', async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    await expect(startInstance({ databaseUrl: database.url })).rejects.toThrow(
      'npm run cli -- migrate',
    );
  });
});

test('shutdown finishes an open request', async () => {
  const instance = await startInstance();
  let shutdown: Promise<void> | undefined;
  const client = createApiClient({
    baseUrl: instance.url,
    getToken: () => organization.assessor.token,
  });
  const outcome = await interruptWrite(
    () => sendWrite({ client }, createWrite(organization)),
    () => void (shutdown = instance.close()),
  );
  expect(outcome).toMatchObject({ value: { status: 'submitted' } });
  await shutdown;
  await expect(client.getHealth()).rejects.toMatchObject({ reason: 'unreachable' });
});

test('an idle timeout applies while a transaction holds the write lock, and only then', async () => {
  const client = await server.pool.connect();
  onTestFinished(() => client.release());
  const getTimeout = async () =>
    (await client.query(`SELECT current_setting('idle_in_transaction_session_timeout') AS value`))
      .rows[0].value;
  const defaultTimeout = await getTimeout();

  await client.query('BEGIN');
  await reserveChangeSequences(client, organization.id);
  const timeoutWhileLocked = await getTimeout();
  await client.query('COMMIT');

  expect([timeoutWhileLocked, await getTimeout()]).toEqual([LOCK_HOLDER_TIMEOUT, defaultTimeout]);
});

test('a database outage gives 503, loses nothing acknowledged, and needs no restart', async () => {
  const { assessor } = organization;
  const allowConnections = (isAllowed: boolean) =>
    queryDatabaseServer(`ALTER DATABASE ${server.database.name} ALLOW_CONNECTIONS ${isAllowed}`);
  const acknowledged = await sendWrite(assessor, createWrite(organization));
  const interruptedWrite = createWrite(organization);

  const outcome = await interruptWrite(
    () => sendWrite(assessor, interruptedWrite),
    async () => {
      await allowConnections(false);
      await queryConnections('pg_terminate_backend(pid)', "wait_event_type = 'Lock'");
      await queryConnections('pg_terminate_backend(pid, 10000)', "backend_type = 'client backend'");
    },
  );
  expect(outcome).toMatchObject({ reason: { code: 'unavailable' } });
  await expect(assessor.client.getHealth()).rejects.toMatchObject({ code: 'unavailable' });

  await allowConnections(true);
  expect(await sendWrite(assessor, interruptedWrite)).toMatchObject({ version: 1 });
  expect(await assessor.client.getAssessment({ params: { id: acknowledged.id } })).toEqual(
    acknowledged,
  );
});
