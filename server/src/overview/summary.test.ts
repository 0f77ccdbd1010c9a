import type { AssessmentFilters, IncidentSummary } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { beforeEach, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createWrite,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { importAddresses } from '../addresses/import/importAddresses';

const HOUSE = { street: '52 Canal St', lat: 44.26, lng: -72.57 };

const server = await useTestServer();
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

function fetchSummary(): Promise<IncidentSummary> {
  return organization.reviewer.client.getIncidentSummary({
    params: { id: organization.incident.id },
  });
}

function submitAll(...overrides: Partial<TestWrite>[]) {
  return sendWrites(
    organization.assessor,
    overrides.map(fields => createWrite(organization, fields)),
  );
}

it('gives zeros for an incident without records', async () => {
  expect(await fetchSummary()).toMatchObject({
    countedTotal: 0,
    countByDesignation: { affected: 0, minor: 0, major: 0, destroyed: 0 },
    countByStructureType: {
      residential: 0,
      public_infrastructure: 0,
      business: 0,
      agricultural: 0,
    },
    estimatedLossTotal: 0,
    likelyDuplicateCount: 0,
    municipalities: [],
    hourlyCounts: [],
    bounds: null,
  });
});

it('totals by designation, structure type, status and municipality', async () => {
  const town = await organization.admin.client.createMunicipality({
    body: { ...organization.municipality, name: 'Cabot town' },
  });
  const [approved, returned] = await submitAll(
    { designation: 'destroyed', estimatedLoss: 10_000_000_000, lat: 44, lng: -73 },
    {
      designation: 'major',
      structureType: 'business',
      estimatedLoss: 150,
      municipalityId: town.id,
    },
    { designation: 'major', municipalityId: town.id, lat: 45, lng: -72 },
  );
  await sendReview(organization.reviewer, approved!, 'approve');
  await sendReview(organization.reviewer, returned!, 'return');

  expect(await fetchSummary()).toMatchObject({
    countedTotal: 3,
    countByDesignation: { affected: 0, minor: 0, major: 2, destroyed: 1 },
    countByStructureType: { residential: 2, business: 1 },
    countByStatus: { submitted: 1, returned: 1, approved: 1 },
    estimatedLossTotal: 10_000_000_150,
    noValueCount: 1,
    bounds: { south: 44, west: -73, north: 45, east: -72 },
    municipalities: [
      {
        name: 'Cabot town',
        countedTotal: 2,
        countByDesignation: { major: 2 },
        estimatedLossTotal: 150,
      },
      { name: 'Barre city', countedTotal: 1, countByDesignation: { destroyed: 1 } },
    ],
  });
});

it('leaves out withdrawn, excluded and duplicate records, and those of other incidents', async () => {
  const { admin, assessor, incident } = organization;
  const otherIncident = await admin.client.createIncident({
    body: { ...incident, name: 'Ice Storm' },
  });
  const [withdrawn, excluded] = await submitAll(
    { estimatedLoss: 1 },
    { estimatedLoss: 10 },
    { estimatedLoss: 100, incidentId: otherIncident.id },
    { estimatedLoss: 1_000, ...HOUSE },
  );
  await submitAssessment(organization, { estimatedLoss: 10_000, ...HOUSE });
  await sendWrite(assessor, createRevision(withdrawn!, { status: 'draft' }));
  await admin.client.setExclusion({ params: { id: excluded!.id }, body: { reason: 'practice' } });

  expect(await fetchSummary()).toMatchObject({
    countedTotal: 1,
    estimatedLossTotal: 10_000,
    likelyDuplicateCount: 1,
    excludedCount: 1,
    uncountedTotal: 2,
  });
});

it.each([
  ['duplicate', { countedTotal: 1, uncountedTotal: 1, countByDesignation: { major: 1, minor: 0 } }],
  ['separate', { countedTotal: 2, uncountedTotal: 0, countByDesignation: { major: 1, minor: 1 } }],
] as const)('follows the resolution %s', async (resolution, expected) => {
  const [firstAssessment, secondAssessment] = await submitAll(
    { ...HOUSE, designation: 'major' },
    HOUSE,
  );
  await organization.reviewer.client.resolveDuplicate({
    body: {
      primaryAssessmentId: firstAssessment!.id,
      otherAssessmentId: secondAssessment!.id,
      resolution,
    },
  });

  expect(await fetchSummary()).toMatchObject({ ...expected, likelyDuplicateCount: 0 });
});

it('gives numbers that equal the lengths of their lists, also for an admin who has a draft', async () => {
  const addressFile = 'address,latitude,longitude\n52 Canal St,44.26,-72.57\n';
  await importAddresses(server.pool, organization.id, Readable.from(Buffer.from(addressFile)));
  await submitAll(
    HOUSE,
    HOUSE,
    { photos: [createPhotoEntry(), createPhotoEntry()] },
    { designation: 'major', estimatedLoss: 0 },
    { estimatedLoss: 700 },
  );
  await sendWrite(organization.admin, createWrite(organization, { status: 'draft' }));
  const summary = await fetchSummary();
  const { client } = organization.admin;
  const incidentId = organization.incident.id;

  const cases: [AssessmentFilters, summaryCount: number, expectedCount: number][] = [
    [{ counted: true }, summary.countedTotal, 4],
    [{ counted: false }, summary.uncountedTotal, 1],
    [{ status: 'submitted' }, summary.countByStatus.submitted, 5],
    [{ flag: 'likely_duplicate' }, summary.likelyDuplicateCount, 1],
    [{ counted: true, designation: 'minor' }, summary.countByDesignation.minor, 3],
    [{ counted: true, flag: 'no_value' }, summary.noValueCount, 2],
    [{ counted: true, flag: 'address_to_verify' }, summary.addressToVerifyCount, 3],
    [{ counted: true, flag: 'photos_outstanding' }, summary.outstandingPhotoAssessmentCount, 1],
  ];
  for (const [filters, summaryCount, expectedCount] of cases) {
    const { assessments } = await client.listAssessments({ query: { incidentId, ...filters } });
    const { recordCount } = await client.countAssessments({
      params: { id: incidentId },
      query: filters,
    });
    expect([summaryCount, assessments.length, recordCount], JSON.stringify(filters)).toEqual(
      Array(3).fill(expectedCount),
    );
  }
  expect(summary.outstandingPhotoCount).toBe(2);
});

it('sums only counted records in a filtered count', async () => {
  await submitAll(
    { ...HOUSE, estimatedLoss: 500 },
    { ...HOUSE, estimatedLoss: 500 },
    { estimatedLoss: 9 },
  );

  const counts = await organization.admin.client.countAssessments({
    params: { id: organization.incident.id },
    query: { search: 'canal' },
  });

  expect(counts).toEqual({
    recordCount: 2,
    propertyCount: 1,
    countedTotal: 1,
    estimatedLossTotal: 500,
    noValueCount: 0,
  });
});

it("charts by submission time, and by receipt time when the phone's clock is wrong", async () => {
  const submissionTimes = [
    '2024-07-11T14:05:00Z',
    '2024-07-11T14:55:00Z',
    '1970-01-01T00:00:00Z',
    '2999-01-01T00:00:00Z',
  ];
  const records = await submitAll(
    ...submissionTimes.map((at): Partial<TestWrite> => ({
      statusEvents: [{ id: randomUUID(), fromStatus: 'draft', toStatus: 'submitted', at }],
    })),
  );
  const receiptHour = `${records[3]!.receivedAt.slice(0, 13)}:00:00.000Z`;

  expect((await fetchSummary()).hourlyCounts).toEqual([
    { hour: '2024-07-11T14:00:00.000Z', count: 2 },
    { hour: receiptHour, count: 2 },
  ]);
});

it('includes each acknowledged write while other summaries are being computed', async () => {
  let acknowledgedCount = 0;
  async function submitAndVerify(): Promise<void> {
    for (let iteration = 0; iteration < 3; iteration++) {
      await submitAssessment(organization);
      const minimumTotal = ++acknowledgedCount;
      expect((await fetchSummary()).countedTotal).toBeGreaterThanOrEqual(minimumTotal);
    }
  }

  await Promise.all(Array.from({ length: 6 }, submitAndVerify));
});

it("refuses an assessor, and hides another organization's incident", async () => {
  const otherOrganization = await server.createOrganization();
  const params = { id: organization.incident.id };

  await expect(organization.assessor.client.getIncidentSummary({ params })).rejects.toMatchObject({
    code: 'forbidden',
  });
  await expect(otherOrganization.admin.client.getIncidentSummary({ params })).rejects.toMatchObject(
    { code: 'not_found' },
  );
});
