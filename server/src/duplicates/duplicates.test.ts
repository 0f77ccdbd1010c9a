import { createApiClient } from '@aftermark/api-client';
import {
  LIMITS,
  offsetPosition,
  type Assessment,
  type DuplicateResolution,
} from '@aftermark/domain';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { pullAllChanges } from '../../../test/support/api/pullChanges';
import { startTestServer, type TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { AFFECTED_ROWS_PER_PASS } from './checkDuplicates';

const HOUSE = { street: '12 Main St', lat: 44.1, lng: -72.6 };

const server = await useTestServer();
let organization: TestOrganization;

beforeEach(async () => {
  organization = await server.createOrganization();
});

async function listCountedIds(): Promise<Set<string>> {
  const { assessments } = await pullAllChanges(organization.reviewer);
  return new Set(assessments.filter(assessment => assessment.isCounted).map(({ id }) => id));
}

function resolvePair(primary: Assessment, other: Assessment, resolution: DuplicateResolution) {
  return organization.reviewer.client.resolveDuplicate({
    body: { primaryAssessmentId: primary.id, otherAssessmentId: other.id, resolution },
  });
}

function listPairs(view: 'likely' | 'possible' | 'resolved', cursor?: string) {
  return organization.reviewer.client.listDuplicatePairs({
    params: { id: organization.incident.id },
    query: { view, cursor },
  });
}

it('flags one of two uploads that run their checks at once on two instances', async () => {
  const secondInstance = await startTestServer({ database: server.database });
  onTestFinished(secondInstance.close);
  const client = createApiClient({
    baseUrl: secondInstance.url,
    getToken: () => organization.admin.token,
  });
  const houseCount = 20;

  for (let index = 0; index < houseCount; index++) {
    const write = createWrite(organization);
    const pair = await Promise.all([
      sendWrite(organization.assessor, write),
      sendWrite({ client }, createWrite(organization, { street: write.street })),
    ]);
    expect(pair.filter(assessment => assessment.duplicateLevel === 'likely')).toHaveLength(1);
  }

  expect((await listCountedIds()).size).toBe(houseCount);
});

it('counts the last submitted record, then the approved one, then the chosen primary', async () => {
  const firstAssessment = await submitAssessment(organization, HOUSE);
  const secondAssessment = await submitAssessment(organization, HOUSE);
  expect(await listCountedIds()).toEqual(new Set([secondAssessment.id]));

  await sendReview(organization.reviewer, firstAssessment, 'approve');
  expect(await listCountedIds()).toEqual(new Set([firstAssessment.id]));

  await resolvePair(secondAssessment, firstAssessment, 'duplicate');
  expect(await listCountedIds()).toEqual(new Set([secondAssessment.id]));

  await resolvePair(firstAssessment, secondAssessment, 'unresolved');
  expect(await listCountedIds()).toEqual(new Set([firstAssessment.id]));
});

it('clears the flag when the earlier record is withdrawn, and sets it again at resubmission', async () => {
  const firstAssessment = await submitAssessment(organization, HOUSE);
  const neighbor = await submitAssessment(organization, {
    street: '14 Main St',
    ...offsetPosition(HOUSE, 14.9, 0),
  });
  expect(neighbor).toMatchObject({
    duplicateOfId: firstAssessment.id,
    duplicateReason: 'neighbor',
    isCounted: true,
  });

  const draft = await sendWrite(
    organization.assessor,
    createRevision(firstAssessment, { status: 'draft' }),
  );
  expect(await fetchAssessment(organization.reviewer, neighbor)).toMatchObject({
    duplicateOfId: null,
    duplicateLevel: null,
  });

  await sendWrite(organization.assessor, createRevision(draft, { status: 'submitted' }));
  expect(await fetchAssessment(organization.reviewer, neighbor)).toEqual(neighbor);
});

it('counts and flags every unit of a building, and finds the second visit to one', async () => {
  const writes = Array.from({ length: 120 }, (_, index) =>
    createWrite(organization, { ...HOUSE, unit: `Apt ${index + 1}` }),
  );
  const units = await sendWrites(organization.assessor, writes);

  const secondVisit = await submitAssessment(organization, { ...HOUSE, unit: '#77' });

  expect(secondVisit).toMatchObject({ duplicateOfId: units[76]!.id, duplicateLevel: 'likely' });
  expect((await listCountedIds()).size).toBe(120);
  const laterIds: string[] = [];
  for (let cursor: string | null | undefined; cursor !== null;) {
    const page = await listPairs('possible', cursor);
    laterIds.push(...page.pairs.map(pair => pair.later.id));
    cursor = page.cursor;
  }
  expect(laterIds).toEqual(units.slice(1).map(({ id }) => id));
});

it("lists pairs by view, and a neighbor only among its record's matches", async () => {
  const photo = createPhotoEntry();
  const firstAssessment = await submitAssessment(organization, { ...HOUSE, photos: [photo] });
  const neighbor = await submitAssessment(organization, {
    street: '10 Main St',
    ...offsetPosition(HOUSE, -12, 0),
  });
  const secondAssessment = await submitAssessment(organization, {
    street: '12 Main Street',
    ...offsetPosition(HOUSE, 30, 0),
  });
  const distantAssessment = await submitAssessment(organization, {
    photos: [{ ...createPhotoEntry(), sha256: photo.sha256 }],
  });

  const { pairs } = await organization.reviewer.client.listAssessmentMatches({
    params: { id: firstAssessment.id },
  });
  expect(pairs).toMatchObject([
    {
      earlier: { id: firstAssessment.id },
      later: secondAssessment,
      level: 'likely',
      distanceM: expect.closeTo(30, 1),
      resolution: 'unresolved',
    },
    { later: distantAssessment, level: 'possible', reason: 'same_photo' },
    { later: neighbor, level: 'possible', reason: 'neighbor' },
  ]);
  expect((await listPairs('likely')).pairs).toEqual([pairs[0]]);
  expect((await listPairs('possible')).pairs).toEqual([pairs[1]]);

  await resolvePair(secondAssessment, firstAssessment, 'duplicate');

  expect((await listPairs('likely')).pairs).toEqual([]);
  expect((await listPairs('resolved')).pairs).toMatchObject([
    {
      earlier: { id: firstAssessment.id },
      resolution: 'duplicate',
      primaryAssessmentId: secondAssessment.id,
      resolvedByName: organization.reviewer.user.displayName,
    },
  ]);
});

it('flags every other record at a position again when the oldest ones are withdrawn', async () => {
  const writes = Array.from({ length: 2.5 * AFFECTED_ROWS_PER_PASS }, (_, index) =>
    createWrite(organization, { ...HOUSE, unit: `Apt ${index + 1}` }),
  );
  const withdrawals = (await sendWrites(organization.assessor, writes))
    .slice(0, 20)
    .map(savedRecord => createRevision(savedRecord, { status: 'draft' }));

  await sendWrites(organization.assessor, withdrawals);

  const { assessments } = await pullAllChanges(organization.reviewer);
  const remainingIds = new Set<string | null>(assessments.map(({ id }) => id));
  expect(await listCountedIds()).toEqual(remainingIds);
  expect(assessments.filter(record => !remainingIds.has(record.duplicateOfId))).toMatchObject([
    { id: writes[withdrawals.length]!.id, duplicateOfId: null },
  ]);
});

it("counts the second visit although the first phone's clock is ahead", async () => {
  const [submission] = createTransitions('draft', 'submitted');
  const statusEvents = [{ ...submission!, at: '2999-01-01T00:00:00Z' }];
  await submitAssessment(organization, { ...HOUSE, statusEvents });

  const secondVisit = await submitAssessment(organization, HOUSE);

  expect(await listCountedIds()).toEqual(new Set([secondVisit.id]));
});

it('refuses a new or edited record with more likely matches than the limit, and accepts it with a unit', async () => {
  const length = LIMITS.likelyMatchesPerAssessment + 1;
  await sendWrites(
    organization.assessor,
    Array.from({ length }, () => createWrite(organization, HOUSE)),
  );
  const assessments = [
    createWrite(organization, HOUSE),
    createRevision(await submitAssessment(organization), {
      ...HOUSE,
      statusEvents: createTransitions('submitted', 'draft', 'submitted'),
    }),
    createWrite(organization, { ...HOUSE, unit: 'Apt 2' }),
  ];

  const { results } = await organization.assessor.client.saveAssessments({ body: { assessments } });

  const refusal = { statusCode: 422, error: { fieldErrors: { unit: expect.any(String) } } };
  expect(results).toMatchObject([refusal, refusal, { statusCode: 200 }]);
});

it('refuses a decision on a record and itself', async () => {
  const savedRecord = await submitAssessment(organization);

  await expect(resolvePair(savedRecord, savedRecord, 'duplicate')).rejects.toMatchObject({
    statusCode: 422,
  });
});
