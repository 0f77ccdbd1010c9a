import { offsetPosition, type Bounds, type Designation } from '@aftermark/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  createWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const CENTER = { lat: 44.2604, lng: -72.5704 };
const STREET_VIEWPORT = { south: 44.258, west: -72.573, north: 44.263, east: -72.567 };
const STATE_VIEWPORT = { south: 42, west: -76, north: 46, east: -69 };

const server = await useTestServer();
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

async function fetchCells(query: Bounds) {
  return (
    await organization.reviewer.client.listMapCells({
      params: { id: organization.incident.id },
      query,
    })
  ).cells;
}

/** Submits one record for each designation, 20 m apart. */
function submitRow(designations: Designation[]) {
  const writes = designations.map((designation, index) =>
    createWrite(organization, { designation, ...offsetPosition(CENTER, 20 * index, 0) }),
  );
  return sendWrites(organization.assessor, writes);
}

it('lists each counted record of a close viewport, the most severe last', async () => {
  const [destroyed, affected, excluded] = await submitRow(['destroyed', 'affected', 'minor']);
  await submitAssessment(organization, offsetPosition(CENTER, 5_000, 0));
  await organization.admin.client.setExclusion({
    params: { id: excluded!.id },
    body: { reason: 'practice' },
  });

  expect(await fetchCells(STREET_VIEWPORT)).toMatchObject([
    { assessmentId: affected!.id, count: 1, designation: 'affected' },
    { assessmentId: destroyed!.id, count: 1, designation: 'destroyed', ...CENTER },
  ]);
});

it.each<[Designation[], Designation]>([
  [['minor', 'destroyed', 'minor'], 'minor'],
  [['affected', 'major'], 'major'],
])('merges %j into one %s cell in a wide viewport', async (designations, designation) => {
  await submitRow(designations);

  expect(await fetchCells(STATE_VIEWPORT)).toMatchObject([
    { count: designations.length, designation },
  ]);
});

it.each([{ north: 41 }, { east: -76 }, { south: -91 }])(
  'refuses the viewport change %j',
  async change => {
    await expect(fetchCells({ ...STATE_VIEWPORT, ...change })).rejects.toMatchObject({
      code: 'validation_failed',
    });
  },
);

it('accepts a viewport of subnormal size', async () => {
  await submitAssessment(organization, { lat: 0, lng: 0 });

  expect(
    await fetchCells({ south: 0, west: 0, north: Number.MIN_VALUE, east: Number.MIN_VALUE }),
  ).toHaveLength(1);
  expect(await fetchCells({ south: -90, west: -180, north: 90, east: 180 })).toHaveLength(1);
});
