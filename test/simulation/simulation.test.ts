import fc from 'fast-check';
import { onTestFinished, test } from 'vitest';
import {
  createFakeOrganization,
  createServerOrganization,
  type ContractOrganization,
} from '../contract/contractTargets';
import { startTestServer } from '../support/server/testServer';
import { runSchedule } from './runSchedule';
import { scheduleArbitrary } from './schedule';
import type { Backend } from './simulationState';

const SCHEDULE_COUNT = Number(process.env.SIMULATION_SCHEDULES ?? 200);
const SEED = Number(process.env.SIMULATION_SEED ?? 1);
const SERVER_SCHEDULE_COUNT = Math.ceil(SCHEDULE_COUNT / 10);
const FAKE_SCHEDULE_COUNT = SCHEDULE_COUNT - SERVER_SCHEDULE_COUNT;
/** Includes the time to shrink a failing schedule. */
const TEST_OPTIONS = { timeout: 600_000 + SCHEDULE_COUNT * 2_000 };

async function createBackend(organization: ContractOrganization): Promise<Backend> {
  return {
    ...organization.connection,
    organization,
    teammate: await organization.createMember('assessor'),
    addressPointIds: await organization.importStreet(3),
    setLicenseStatus: organization.setLicenseStatus,
  };
}

function checkSchedules(
  createOrganization: () => Promise<ContractOrganization>,
  numRuns: number,
  seed: number,
): Promise<void> {
  const property = fc.asyncProperty(scheduleArbitrary, async schedule =>
    runSchedule(await createBackend(await createOrganization()), schedule),
  );
  return fc.assert(property, { numRuns, seed, unbiased: true, includeErrorInReport: true });
}

test(
  `nothing is lost or repeated in ${FAKE_SCHEDULE_COUNT} schedules on the fake API`,
  TEST_OPTIONS,
  () => checkSchedules(createFakeOrganization, FAKE_SCHEDULE_COUNT, SEED),
);

test(
  `nothing is lost or repeated in ${SERVER_SCHEDULE_COUNT} schedules on the real server`,
  TEST_OPTIONS,
  async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    await checkSchedules(() => createServerOrganization(server), SERVER_SCHEDULE_COUNT, SEED + 1);
  },
);
