import { DAY_MS, PHONE_REDIRECT_URI, type Incident, type Municipality } from '@aftermark/domain';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Pool } from 'pg';
import { createLogger } from '../../../server/src/createLogger';
import { migrateDatabase } from '../../../server/src/properties/rebuildDerivedData';
import { createPool } from '../../../server/src/database/pool';
import { insertOrganization } from '../../../server/src/organizations/organizationQueries';
import type { Settings } from '../../../server/src/settings';
import {
  startServer,
  type RunningServer,
  type ServerOptions,
} from '../../../server/src/startServer';
import { findFreePort } from './findFreePort';
import { startSmtpInbox, type SmtpInbox } from './smtpInbox';
import { createTestDatabase, type TestDatabase } from './testDatabase';
import { createMemberFactory, type MemberFactory, type TestMember } from './testMembers';

export type { TestMember };

const LICENSE_DURATION_MS = 365 * DAY_MS;

export interface TestServerOptions extends Partial<Omit<ServerOptions, 'settings'>> {
  settings?: Partial<Settings>;
  /** A database that outlives this server, for restarts and for several instances. */
  database?: TestDatabase;
}

export interface TestOrganization {
  id: string;
  admin: TestMember;
  reviewer: TestMember;
  assessor: TestMember;
  incident: Incident;
  municipality: Municipality;
}

export interface TestServer extends RunningServer {
  /** A pool of the test's own, on the server's database. */
  pool: Pool;
  database: TestDatabase;
  settings: Settings;
  inbox: SmtpInbox;
  createMember: MemberFactory;
  /** Creates a licensed organization with one member of each role, an incident and a municipality. */
  createOrganization(name?: string): Promise<TestOrganization>;
}

async function createOrganization(
  pool: Pool,
  createMember: MemberFactory,
  name = 'Washington County Emergency Management',
): Promise<TestOrganization> {
  const { id } = await insertOrganization(pool, {
    name,
    jurisdictionName: 'Washington County',
    licenseExpiresAt: new Date(Date.now() + LICENSE_DURATION_MS).toISOString(),
  });
  const admin = await createMember(id, 'admin');
  return {
    id,
    admin,
    reviewer: await createMember(id, 'reviewer'),
    assessor: await createMember(id, 'assessor'),
    incident: await admin.client.createIncident({
      body: { name: 'July Flood', hazardType: 'flood', startDate: '2024-07-10' },
    }),
    municipality: await admin.client.createMunicipality({
      body: { name: 'Barre city', county: 'Washington County', lat: 44.1998, lng: -72.5085 },
    }),
  };
}

/** Starts the real server on loopback, with a temporary database, media directory and inbox. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const cleanupSteps: (() => Promise<void>)[] = [];
  async function releaseResources(): Promise<void> {
    for (const runStep of cleanupSteps.splice(0).reverse()) await runStep();
  }

  try {
    const database = options.database ?? (await createTestDatabase());
    if (!options.database) cleanupSteps.push(database.drop);
    const pool = createPool({ databaseUrl: database.url, size: 2 });
    cleanupSteps.push(() => pool.end());
    await migrateDatabase(pool);

    const inbox = await startSmtpInbox();
    const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'aftermark-media-'));
    cleanupSteps.push(inbox.close, () => rm(mediaDirectory, { recursive: true, force: true }));

    const port = options.settings?.port || (await findFreePort());
    const settings: Settings = {
      databaseUrl: database.url,
      databasePoolSize: 6,
      host: '127.0.0.1',
      publicUrl: `http://127.0.0.1:${port}`,
      mediaDirectory,
      smtpUrl: inbox.url,
      mailFrom: 'Aftermark <aftermark@example.org>',
      trustProxy: 0,
      ...options.settings,
      port,
    };
    const server = await startServer({
      settings,
      logger: options.logger ?? createLogger('error'),
      redirectUris: [PHONE_REDIRECT_URI, ...(options.redirectUris ?? [])],
      dashboardDirectory: options.dashboardDirectory,
    });
    cleanupSteps.push(server.close);

    const createMember = await createMemberFactory(pool, server.url);
    return {
      url: server.url,
      pool,
      database,
      settings,
      inbox,
      createMember,
      createOrganization: name => createOrganization(pool, createMember, name),
      close: releaseResources,
    };
  } catch (error) {
    await releaseResources();
    throw error;
  }
}
