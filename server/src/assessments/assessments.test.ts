import { beforeAll, expect, it } from 'vitest';
import {
  createRevision,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { createLogger } from '../createLogger';

// test/contract covers the rules that the server shares with the fake API.

const server = await useTestServer({ logger: createLogger('silent') });
let organization: TestOrganization;

beforeAll(async () => {
  organization = await server.createOrganization();
});

it("returns 404 for another organization's record, incident or municipality", async () => {
  const savedRecord = await submitAssessment(organization);
  const otherOrganization = await server.createOrganization();
  const params = { id: savedRecord.id };

  const results = await Promise.allSettled([
    fetchAssessment(otherOrganization.admin, savedRecord),
    sendWrite(otherOrganization.admin, createRevision(savedRecord, { status: 'draft' })),
    sendReview(otherOrganization.reviewer, savedRecord, 'approve'),
    otherOrganization.admin.client.deleteAssessment({ params }),
    otherOrganization.admin.client.setExclusion({ params, body: { reason: 'practice' } }),
    otherOrganization.admin.client.listAssessmentMatches({ params }),
    otherOrganization.admin.client.listDuplicatePairs({ params: { id: savedRecord.incidentId } }),
    otherOrganization.admin.client.listAssessments({
      query: { incidentId: savedRecord.incidentId },
    }),
    submitAssessment(otherOrganization, { incidentId: savedRecord.incidentId }),
    submitAssessment(otherOrganization, { municipalityId: savedRecord.municipalityId }),
  ]);

  for (const result of results) expect(result).toMatchObject({ reason: { statusCode: 404 } });
  expect(await fetchAssessment(organization.admin, savedRecord)).toEqual(savedRecord);
});

it('saves the other records of a transaction when the database refuses one', async () => {
  await server.pool.query(`ALTER TABLE assessments ADD CHECK (street <> 'Refused St')`);
  const assessments = [
    createWrite(organization),
    createWrite(organization, { street: 'Refused St' }),
    createWrite(organization),
  ];

  const { results } = await organization.assessor.client.saveAssessments({ body: { assessments } });

  expect(results.map(result => result.statusCode)).toEqual([200, 500, 200]);
});

it.each([
  { lat: 90, lng: 180 },
  { lat: -90, lng: -180 },
  { lat: 5e-324, lng: 5e-324, locationAccuracyM: Number.MAX_VALUE },
  { street: 'ﷺ'.repeat(300), unit: '🏠'.repeat(50) },
  { street: '#', createdAt: '2999-12-31T23:59:59-23:59', updatedAt: '1000-01-01T00:00:00+23:59' },
])('stores and reads back extreme values %#', async overrides => {
  await submitAssessment(organization, overrides);
  const savedRecord = await submitAssessment(organization, overrides);

  expect(await fetchAssessment(organization.reviewer, savedRecord)).toEqual(savedRecord);
});
