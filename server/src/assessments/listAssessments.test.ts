import type { RequestInput } from '@aftermark/api-client';
import { ASSESSMENT_SORT_KEYS } from '@aftermark/domain';
import { Readable } from 'node:stream';
import { beforeAll, expect, it } from 'vitest';
import {
  createPhotoEntry,
  createWrite,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { importAddresses } from '../addresses/import/importAddresses';

type ListQuery = NonNullable<RequestInput<'listAssessments'>['query']>;

const server = await useTestServer();
let organization: TestOrganization;
let otherIds: { incidentId: string; municipalityId: string };

async function listStreets(
  query: ListQuery,
  { client } = organization.reviewer,
): Promise<(string | null)[]> {
  const { assessments, cursor } = await client.listAssessments({
    query: { sort: 'address', order: 'asc', ...query },
  });
  const laterStreets = cursor ? await listStreets({ ...query, cursor }) : [];
  return [...assessments.map(assessment => assessment.street), ...laterStreets];
}

beforeAll(async () => {
  organization = await server.createOrganization();
  const { admin, assessor, reviewer } = organization;
  const incident = await admin.client.createIncident({
    body: { name: 'Ice Storm', hazardType: 'winter', startDate: '2025-01-05' },
  });
  const municipality = await admin.client.createMunicipality({
    body: { name: 'Cabot town', county: 'Washington County', lat: 44.4, lng: -72.3 },
  });
  otherIds = { incidentId: incident.id, municipalityId: municipality.id };

  const approved = await submitAssessment(organization, {
    street: '10 Elm St',
    designation: 'destroyed',
    estimatedLoss: 900,
    contactName: 'Rosa Peña',
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
  });
  await sendReview(reviewer, approved, 'approve');
  await submitAssessment(organization, {
    street: '9 Elm St',
    designation: 'affected',
    estimatedLoss: 0,
    photos: [createPhotoEntry()],
  });
  await submitAssessment(organization, {
    street: 'Elm St',
    lat: approved.lat,
    lng: approved.lng,
    designation: 'major',
    estimatedLoss: 50,
  });
  const excluded = await submitAssessment(organization, {
    street: '2 Ash Rd',
    structureType: 'business',
    environmentalIssues: ['mold'],
  });
  await reviewer.client.setExclusion({ params: { id: excluded.id }, body: { reason: 'practice' } });
  await sendWrite(
    admin,
    createWrite(organization, { street: '1 Pine Ln', estimatedLoss: 50, ...otherIds }),
  );
  await submitAssessment(organization, { street: '5 Draft Way', status: 'draft' });
  const deleted = await submitAssessment(organization, { status: 'draft' });
  await assessor.client.deleteAssessment({ params: { id: deleted.id } });
});

it('lists every non-draft record for a reviewer, and their own records for an assessor', async () => {
  expect(await listStreets({})).toEqual([
    '2 Ash Rd',
    'Elm St',
    '9 Elm St',
    '10 Elm St',
    '1 Pine Ln',
  ]);
  expect(await listStreets({}, organization.assessor)).toEqual([
    '2 Ash Rd',
    '5 Draft Way',
    'Elm St',
    '9 Elm St',
    '10 Elm St',
  ]);
});

it.each<[ListQuery, string[]]>([
  [{ status: 'approved' }, ['10 Elm St']],
  [{ status: 'draft' }, []],
  [{ designation: 'affected' }, ['9 Elm St']],
  [{ structureType: 'business' }, ['2 Ash Rd']],
  [{ counted: false }, ['2 Ash Rd', 'Elm St']],
  [{ flag: 'likely_duplicate' }, ['Elm St']],
  [{ flag: 'excluded' }, ['2 Ash Rd']],
  [{ flag: 'special_needs' }, ['10 Elm St']],
  [{ flag: 'environmental_issue' }, ['2 Ash Rd']],
  [{ flag: 'photos_outstanding' }, ['9 Elm St']],
  [{ flag: 'no_value' }, ['2 Ash Rd']],
  [{ search: 'elm, 10' }, ['10 Elm St']],
  [{ search: '9 Elm Street' }, ['9 Elm St']],
  [{ search: 'rosa peña' }, ['10 Elm St']],
])('filters by %j', async (query, expectedStreets) => {
  expect(await listStreets(query)).toEqual(expectedStreets);
});

it('filters by incident, municipality and assessor', async () => {
  for (const [name, id] of Object.entries({
    ...otherIds,
    assessorId: organization.admin.user.id,
  })) {
    expect(await listStreets({ [name]: id })).toEqual(['1 Pine Ln']);
  }
});

it('flags an address to verify only where the county has address points', async () => {
  expect(await listStreets({ flag: 'address_to_verify' })).toEqual([]);

  const csv =
    'address,latitude,longitude\n10 Elm Street,44.2,-72.5\n9 ELM ST,44.21,-72.5\n2 Ash Road,44.22,-72.5\n';
  await importAddresses(server.pool, organization.id, Readable.from([Buffer.from(csv)]));

  expect(await listStreets({ flag: 'address_to_verify' })).toEqual(['Elm St', '1 Pine Ln']);
  const { assessments } = await organization.reviewer.client.listAssessments();
  expect(assessments.filter(record => record.isAddressUnmatched)).toMatchObject([
    { street: '1 Pine Ln' },
    { street: 'Elm St' },
  ]);
});

it('sorts designations by severity, and an unknown loss below $0', async () => {
  const incidentId = organization.incident.id;

  expect(await listStreets({ incidentId, sort: 'designation' })).toEqual([
    '9 Elm St',
    '2 Ash Rd',
    'Elm St',
    '10 Elm St',
  ]);
  expect(await listStreets({ incidentId, sort: 'estimatedLoss', order: 'desc' })).toEqual([
    '10 Elm St',
    'Elm St',
    '9 Elm St',
    '2 Ash Rd',
  ]);
});

it.each(ASSESSMENT_SORT_KEYS)(
  'pages by %s in both directions without a gap or a repeat',
  async sort => {
    const expectedStreets = await listStreets({ sort });

    expect(await listStreets({ sort, limit: 1 })).toEqual(expectedStreets);
    expect(await listStreets({ sort, order: 'desc', limit: 2 })).toEqual(expectedStreets.reverse());
  },
);

it('refuses a limit out of range, and the cursor of another sort', async () => {
  const { cursor } = await organization.reviewer.client.listAssessments({ query: { limit: 1 } });

  for (const query of [{ limit: 0 }, { limit: 1_001 }, { cursor: 'page-2' }, { cursor: cursor! }]) {
    await expect(listStreets(query)).rejects.toMatchObject({ statusCode: 422 });
  }
});
