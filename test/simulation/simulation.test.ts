import fc from 'fast-check';
import { onTestFinished, test } from 'vitest';
import { updateLicense } from '../../server/src/organizations/organizationQueries';
import { createFakeApi } from '../fake-api/createFakeApi';
import { startTestServer, type TestServer } from '../support/testServer';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedule';
import type { Backend } from './simulationState';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SERVER_SCHEDULE_COUNT = Math.ceil(SCHEDULE_COUNT / 10);
const FAKE_SCHEDULE_COUNT = SCHEDULE_COUNT - SERVER_SCHEDULE_COUNT;
/** Includes the time to shrink a failing schedule. */
const TEST_OPTIONS = { timeout: 600_000 + SCHEDULE_COUNT * 2_000 };

async function createFakeBackend(): Promise<Backend> {
  const { url, httpAdapter, organization, createMember, setLicense } = createFakeApi({
    changesPerPull: 3,
  });
  return {
    serverUrl: url,
    httpAdapter,
    organization,
    teammate: createMember('assessor'),
    setLicenseStatus: async licenseStatus => setLicense({ licenseStatus }),
  };
}

async function createServerBackend(server: TestServer): Promise<Backend> {
  const organization = await server.createOrganization();
  return {
    serverUrl: server.url,
    organization,
    teammate: await server.createMember(organization.id, 'assessor'),
    setLicenseStatus: licenseStatus =>
      updateLicense(server.pool, organization.id, { licenseStatus }),
  };
}

function checkSchedules(
  createBackend: () => Promise<Backend>,
  numRuns: number,
  seed: number,
): Promise<void> {
  const property = fc.asyncProperty(scheduleArbitrary, async schedule =>
    runSchedule(await createBackend(), schedule),
  );
  return fc.assert(property, { numRuns, seed, unbiased: true, includeErrorInReport: true });
}

test(
  `nothing is lost or repeated in ${FAKE_SCHEDULE_COUNT} schedules on the fake API`,
  TEST_OPTIONS,
  () => checkSchedules(createFakeBackend, FAKE_SCHEDULE_COUNT, SEED),
);

test(
  `nothing is lost or repeated in ${SERVER_SCHEDULE_COUNT} schedules on the real server`,
  TEST_OPTIONS,
  async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await checkSchedules(() => createServerBackend(server), SERVER_SCHEDULE_COUNT, SEED + 1);
  },
);
