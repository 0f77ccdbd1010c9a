import type { RequestInput } from '@aftermark/api-client';
import { FOLLOW_UP_PAGE_SIZE } from '@aftermark/domain';
import { beforeEach, expect, it } from 'vitest';
import {
  createWrite,
  sendWrites,
  submitAssessment,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const HOUSE = { street: '52 Canal St', lat: 44.26, lng: -72.57 };
const OXYGEN: Partial<TestWrite> = { specialNeeds: true, specialNeedsCategories: ['oxygen'] };
const MOBILITY: Partial<TestWrite> = { specialNeeds: true, specialNeedsCategories: ['mobility'] };

const server = await useTestServer();
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

function fetchPage(query?: RequestInput<'listFollowUpEntries'>['query']) {
  return organization.reviewer.client.listFollowUpEntries({
    params: { id: organization.incident.id },
    query,
  });
}

it('lists power-dependent households without power first', async () => {
  await submitAssessment(organization, { street: '1 Elm St', ...MOBILITY });
  await submitAssessment(organization, {
    street: '2 Elm St',
    ...MOBILITY,
    utilities: ['electric'],
  });
  await submitAssessment(organization, { street: '3 Elm St', ...OXYGEN, utilities: ['gas'] });
  await submitAssessment(organization, { street: '4 Elm St', ...OXYGEN, utilities: ['electric'] });
  await submitAssessment(organization, { street: '5 Elm St', utilities: ['electric'] });

  expect((await fetchPage()).entries).toMatchObject([
    { street: '4 Elm St', isUrgent: true },
    { street: '3 Elm St', isUrgent: false },
    { street: '2 Elm St', isUrgent: false },
    { street: '1 Elm St', isUrgent: false },
  ]);
  expect(
    await organization.reviewer.client.getIncidentSummary({
      params: { id: organization.incident.id },
    }),
  ).toMatchObject({
    specialNeedsCount: 4,
    specialNeedsWithoutPowerCount: 2,
    environmentalIssueCount: 0,
  });
});

it('lists a household once, with the needs of all its visits', async () => {
  await submitAssessment(organization, { ...HOUSE, ...OXYGEN });
  await submitAssessment(organization, { ...HOUSE, ...MOBILITY });
  const { id } = await submitAssessment(organization, HOUSE);

  expect((await fetchPage()).entries).toMatchObject([
    { id, specialNeedsCategories: expect.arrayContaining(['oxygen', 'mobility']) },
  ]);
});

it.each([
  ['no_damage', 1],
  ['practice', 0],
  ['wrong_incident', 0],
] as const)('lists a record excluded as %s %i times', async (reason, expectedCount) => {
  const { id } = await submitAssessment(organization, OXYGEN);
  await organization.admin.client.setExclusion({ params: { id }, body: { reason } });

  expect((await fetchPage()).entries).toHaveLength(expectedCount);
});

it('lists hazardous materials before other environmental issues, and filters by municipality', async () => {
  const town = await organization.admin.client.createMunicipality({
    body: { ...organization.municipality, name: 'Cabot town' },
  });
  await submitAssessment(organization, {
    street: '1 Elm St',
    environmentalIssues: ['debris'],
    municipalityId: town.id,
  });
  await submitAssessment(organization, {
    street: '2 Elm St',
    environmentalIssues: ['fuel_chemical_spill'],
  });
  await submitAssessment(organization, OXYGEN);
  const list = 'environmental_issue';

  expect((await fetchPage({ list })).entries).toMatchObject([
    { street: '2 Elm St', isUrgent: true },
    { street: '1 Elm St', isUrgent: false },
  ]);
  expect((await fetchPage({ list, municipalityId: town.id })).entries).toMatchObject([
    { street: '1 Elm St' },
  ]);
});

it('pages without gaps or repeats, and refuses an invalid cursor', async () => {
  const writes = Array.from({ length: FOLLOW_UP_PAGE_SIZE + 1 }, () =>
    createWrite(organization, OXYGEN),
  );
  await sendWrites(organization.assessor, writes);

  const firstPage = await fetchPage();
  const secondPage = await fetchPage({ cursor: firstPage.cursor! });

  expect([...firstPage.entries, ...secondPage.entries].map(entry => entry.id)).toEqual(
    writes.map(write => write.id),
  );
  expect(secondPage.cursor).toBeNull();
  expect(firstPage.countByStatus.all).toBe(writes.length);
  expect((await fetchPage({ limit: 1_000 })).entries).toHaveLength(writes.length);
  await expect(fetchPage({ cursor: '-1' })).rejects.toMatchObject({ code: 'validation_failed' });
});
