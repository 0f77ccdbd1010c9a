import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { onTestFinished } from 'vitest';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { startTestServer } from './testServer';

const runProgram = promisify(execFile);

async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'aftermark-restore-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return directory;
}

/** Returns the function that restores this dump into a new database. */
async function dumpDatabase({ url }: TestDatabase): Promise<() => Promise<TestDatabase>> {
  const dumpPath = path.join(await createTemporaryDirectory(), 'aftermark.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, url]);
  return async () => {
    const database = await createTestDatabase();
    onTestFinished(database.drop);
    const options = ['--single-transaction', '--no-owner', `--dbname=${database.url}`];
    await runProgram('pg_restore', [...options, dumpPath]);
    return database;
  };
}

/** A server for one test, which is backed up and restored as in docs/operations.md. */
export async function startRestorableServer() {
  const mediaDirectory = await createTemporaryDirectory();
  const server = await startTestServer({ settings: { mediaDirectory } });
  onTestFinished(server.close);
  const deployment = { server, organization: await server.createOrganization(), createBackup };

  /** Returns the function that replaces `deployment.server`, on the same port and media directory. */
  async function createBackup(): Promise<() => Promise<void>> {
    const restoreDatabase = await dumpDatabase(deployment.server.database);
    const backupDirectory = await createTemporaryDirectory();
    await cp(mediaDirectory, backupDirectory, { recursive: true });
    return async () => {
      await deployment.server.close();
      const database = await restoreDatabase();
      await cp(backupDirectory, mediaDirectory, { recursive: true });
      const settings = { mediaDirectory, port: server.settings.port };
      deployment.server = await startTestServer({ database, settings });
      onTestFinished(deployment.server.close);
    };
  }

  return deployment;
}
