import { offsetPosition, type Assessment, type DuplicateListView } from '@aftermark/domain';
import { Client } from 'pg';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import {
  decideVisits,
  fetchProperty,
  sendDecision,
  sendExclusion,
} from '../../../test/support/api/properties';
import { createTestJpeg, uploadPhoto } from '../../../test/support/api/testPhotos';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const HOUSE = { street: '12 Main St', lat: 44.1, lng: -72.6 };

const server = await useTestServer();
let organization: TestOrganization;
let reviewer: TestOrganization['reviewer'];

beforeEach(async () => {
  organization = await server.createOrganization();
  ({ reviewer } = organization);
});

function submitVisit(overrides: Partial<TestWrite> = {}): Promise<Assessment> {
  return submitAssessment(organization, { ...HOUSE, ...overrides });
}

async function listPropertyRows() {
  const { rows } = await server.pool.query(
    'SELECT * FROM properties WHERE org_id = $1 ORDER BY arrival_order',
    [organization.id],
  );
  return rows;
}

function listGroups(view: DuplicateListView, cursor?: string) {
  return reviewer.client.listDuplicateGroups({
    params: { id: organization.incident.id },
    query: { view, cursor },
  });
}

async function listGroupIds(view: DuplicateListView): Promise<string[]> {
  return (await listGroups(view)).groups.map(group => group.id);
}

describe('the properties relation', () => {
  it('keeps the loss, contact and photos that a later, blank visit lacks', async () => {
    const bytes = await createTestJpeg();
    const photos = [createPhotoEntry(bytes), createPhotoEntry()];
    const fields = {
      designation: 'major',
      estimatedLoss: 15_000_000,
      contactName: 'Maria Holt',
    } as const;
    const firstVisit = await submitVisit({ ...fields, photos });
    const blankVisit = await sendWrite(
      organization.admin,
      createWrite(organization, { ...HOUSE, designation: 'major' }),
    );

    const { remoteKey } = await uploadPhoto(organization.assessor, photos[0]!.id, bytes);

    expect(await fetchProperty(reviewer, firstVisit)).toMatchObject({
      ...fields,
      id: blankVisit.id,
      photos: [{ remoteKey }, { remoteKey: null }],
    });
    expect(await listPropertyRows()).toMatchObject([
      {
        id: blankVisit.id,
        is_counted: true,
        estimated_loss: 15_000_000,
        contact_name: 'Maria Holt',
        visit_ids: [blankVisit.id, firstVisit.id],
      },
    ]);
  });

  it("keeps every visit's needs, also in a property without damage", async () => {
    await submitVisit({ specialNeedsCategories: ['oxygen'], contactPhone: '8025550142' });
    const secondVisit = await submitVisit({
      specialNeedsCategories: ['dialysis'],
      utilities: ['electric'],
    });
    const needs = {
      special_needs_categories: ['oxygen', 'dialysis'],
      utilities: ['electric'],
      contact_phone: '8025550142',
    };
    expect(await listPropertyRows()).toMatchObject([{ ...needs, is_counted: true }]);

    await sendExclusion(reviewer, secondVisit, 'no_damage');

    expect(await listPropertyRows()).toMatchObject([{ ...needs, is_counted: false }]);
  });

  it('takes nothing from a practice visit, whose page still opens', async () => {
    const practiceVisit = await submitVisit({ estimatedLoss: 100 });
    const { id } = await submitVisit();

    await sendExclusion(reviewer, practiceVisit, 'practice');

    expect(await listPropertyRows()).toMatchObject([{ id, estimated_loss: null, visit_ids: [id] }]);
    expect(await fetchProperty(reviewer, practiceVisit)).toMatchObject({
      id: practiceVisit.id,
      isCounted: false,
    });
  });

  it("takes only the photos from a corrected visit's original", async () => {
    const original = await submitVisit({ estimatedLoss: 100, photos: [createPhotoEntry()] });

    const { id } = await submitVisit({ supersedesId: original.id });

    expect(await listPropertyRows()).toMatchObject([
      { id, estimated_loss: null, visit_count: 1, visit_ids: [id, original.id] },
    ]);
    expect(await fetchProperty(reviewer, { id })).toMatchObject({ photos: original.photos });
  });

  it('keeps its designation when a photo is added to an earlier visit', async () => {
    const firstVisit = await submitVisit({ designation: 'minor' });
    await submitVisit({ designation: 'destroyed' });

    const statusEvents = createTransitions('submitted', 'draft', 'submitted');
    await sendWrite(
      organization.assessor,
      createRevision(firstVisit, { statusEvents, photos: [createPhotoEntry()] }),
    );

    expect(await listPropertyRows()).toMatchObject([
      { designation: 'destroyed', has_disagreement: true },
    ]);
  });

  it('regroups a whole chain of unnumbered records without a query for each link', async () => {
    const writes = Array.from({ length: 41 }, (_, index) =>
      createWrite(organization, {
        street: 'Route 2',
        ...offsetPosition(HOUSE, 12 * index, 0),
        visitedAt: new Date(Date.UTC(2024, 6, 11, 0, index)).toISOString(),
      }),
    );
    const [firstRecord, ...records] = await sendWrites(organization.assessor, writes);
    expect(await listPropertyRows()).toHaveLength(21);
    const querySpy = vi.spyOn(Client.prototype, 'query');
    onTestFinished(() => querySpy.mockRestore());

    await sendWrite(organization.assessor, createRevision(firstRecord!, { status: 'draft' }));

    const queryCount = querySpy.mock.calls.filter(([query]) =>
      /\bassessments\b/.test(query.text ?? query),
    ).length;
    expect(queryCount).toBeGreaterThan(0);
    expect(queryCount).toBeLessThan(records.length / 2);
    const visitIds = (await listPropertyRows()).flatMap(row => [row.visit_ids[1], row.id]);
    expect(visitIds).toEqual(records.map(record => record.id));
  });
});

it('neither joins nor shows a confirmed record of another incident or organization', async () => {
  const otherIncident = await organization.admin.client.createIncident({
    body: { name: 'August Flood', hazardType: 'flood', startDate: '2024-08-01' },
  });
  const targets = [
    await submitVisit({ incidentId: otherIncident.id }),
    await submitAssessment(await server.createOrganization(), HOUSE),
  ];

  for (const target of targets) {
    const visit = await submitAssessment(organization, { confirmedSameId: target.id });
    expect(visit).toMatchObject({ isCounted: true, duplicateOfId: null });
    expect(await fetchProperty(reviewer, visit)).toMatchObject({
      visits: [visit],
      relatedVisits: [],
    });
  }
});

it('accepts only one of two simultaneous decisions', async () => {
  const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];
  const group = await fetchProperty(reviewer, firstVisit);

  const results = await Promise.allSettled([
    sendDecision(reviewer, group, [firstVisit, secondVisit]),
    sendDecision(organization.admin, group, [firstVisit], [secondVisit]),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
    { reason: { statusCode: 409 } },
  ]);
});

it('refuses a reviewer the review of a record that they made as an assessor', async () => {
  const { admin, assessor } = organization;
  const visit = await submitVisit();
  await admin.client.updateUser({ params: { id: assessor.user.id }, body: { role: 'reviewer' } });

  for (const action of ['approve', 'return'] as const) {
    await expect(sendReview(assessor, visit, action)).rejects.toMatchObject({
      statusCode: 403,
      message: expect.stringContaining('your own'),
    });
  }
});

describe('the list of groups', () => {
  it('pages the undecided ones, disagreements first', async () => {
    const writes = Array.from({ length: 25 }, () => createWrite(organization)).flatMap(
      (write, index) => [
        { ...write, visitedAt: '2024-07-11T12:00:00Z' },
        createWrite(organization, {
          street: write.street,
          designation: index === 24 ? 'major' : 'minor',
        }),
      ],
    );
    const primaryIds = (await sendWrites(organization.assessor, writes))
      .filter(visit => visit.isCounted)
      .map(visit => visit.id);

    const firstPage = await listGroups('likely');
    const secondPage = await listGroups('likely', firstPage.cursor!);

    expect([...firstPage.groups, ...secondPage.groups].map(group => group.id)).toEqual([
      primaryIds[24],
      ...primaryIds.slice(0, 24),
    ]);
    expect(secondPage.cursor).toBeNull();
  });

  it('has a possible or separated pair once, and no neighbor or other unit', async () => {
    const house = await submitVisit();
    const garage = await submitVisit({ dwellingType: 'outbuilding' });
    await submitVisit({ unit: 'Apt 2' });
    await submitVisit({ street: '14 Main St' });
    expect(await listGroupIds('possible')).toEqual([garage.id]);
    expect((await fetchProperty(reviewer, house)).relatedVisits.map(visit => visit.reason)).toEqual(
      ['other_structure', 'other_unit', 'neighbor'],
    );

    await decideVisits(reviewer, [garage], [house]);

    expect(await listGroupIds('possible')).toEqual([]);
    expect(await listGroupIds('resolved')).toEqual([house.id]);
  });

  it('asks again when a visit joins a decided group', async () => {
    const [firstVisit, secondVisit] = [await submitVisit(), await submitVisit()];
    await decideVisits(reviewer, [firstVisit, secondVisit]);
    expect([await listGroupIds('likely'), await listGroupIds('resolved')]).toEqual([
      [],
      [firstVisit.id],
    ]);

    await submitVisit();

    expect([await listGroupIds('likely'), await listGroupIds('resolved')]).toEqual([
      [firstVisit.id],
      [],
    ]);
  });
});

describe('pair decisions on three visits, after B is chosen over A', () => {
  let [visitA, visitB, visitC] = [] as unknown as [Assessment, Assessment, Assessment];

  function choosePrimary(primary: Assessment, other: Assessment) {
    return reviewer.client.resolveDuplicate({
      body: {
        primaryAssessmentId: primary.id,
        otherAssessmentId: other.id,
        resolution: 'duplicate',
      },
    });
  }

  async function listOpenPairIds(): Promise<string[][]> {
    const { pairs } = await reviewer.client.listDuplicatePairs({
      params: { id: organization.incident.id },
    });
    return pairs.map(({ earlier, later }) => [earlier.id, later.id]);
  }

  beforeEach(async () => {
    [visitA, visitB, visitC] = [await submitVisit(), await submitVisit(), await submitVisit()];
    await choosePrimary(visitB, visitA);
  });

  it('offer C beside B', async () => {
    expect(await listOpenPairIds()).toEqual([[visitB.id, visitC.id]]);
  });

  it('count A when it is chosen over C', async () => {
    await choosePrimary(visitA, visitC);
    expect(await listPropertyRows()).toMatchObject([{ id: visitA.id, needs_decision: false }]);
  });

  it('count C only once it is chosen over B', async () => {
    await choosePrimary(visitC, visitA);
    expect(await listPropertyRows()).toMatchObject([{ id: visitB.id }]);
    expect(await listOpenPairIds()).toEqual([[visitB.id, visitC.id]]);

    await choosePrimary(visitC, visitB);
    expect(await listPropertyRows()).toMatchObject([{ id: visitC.id, needs_decision: false }]);
  });
});
