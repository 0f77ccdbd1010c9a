import { DESIGNATIONS } from '@aftermark/domain';
import { expect } from 'vitest';
import { createWrite, sendWrites } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { reviewRecord, submitAndSync } from '../../../test/support/phone/phoneScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import type { AssessmentPage, OwnAssessmentFilter, PageCursor } from '../types/assessments';
import { deleteDraft } from '../usecases/deleteDraft';
import { countOwnAssessments, countReviewQueue } from './assessmentCountRepository';
import { listOwnAssessments, listReviewQueue } from './assessmentListRepository';

async function listAllIds(
  loadPage: (cursor: PageCursor | null) => Promise<AssessmentPage>,
): Promise<string[]> {
  const ids: string[] = [];
  let cursor: PageCursor | null = null;
  do {
    const page: AssessmentPage = await loadPage(cursor);
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

test('paging returns each record once, also when timestamps are equal', async ({
  phone,
  organization,
}) => {
  const writes = Array.from({ length: 65 }, () => createWrite(organization));
  await sendWrites(organization.assessor, writes);
  await sendWrites(organization.admin, [createWrite(organization)]);
  await phone.runSync();

  const filter = { incidentId: organization.incident.id };
  const ids = await listAllIds(cursor =>
    listOwnAssessments(phone.context.database, filter, cursor),
  );

  expect(ids.sort()).toEqual(writes.map(write => write.id).sort());
});

test('Home lists the last edited first, and filters by status and search words', async ({
  phone,
  organization,
}) => {
  phone.clock.shiftWallClock(-60_000);
  const { id: approvedId } = await submitAndSync(phone, organization, {
    street: '7 O’Neil Rd.',
    contactName: 'Rosa Peña',
  });
  phone.clock.advanceTime(1_000);
  const draftId = await phone.saveDraft(
    createFields(organization, { street: '52 Canal St', unit: '#2B' }),
  );
  await reviewRecord(organization, approvedId, 'approve');
  await phone.runSync();
  const listIds = (filter: Partial<OwnAssessmentFilter>) =>
    listAllIds(cursor =>
      listOwnAssessments(
        phone.context.database,
        { incidentId: organization.incident.id, ...filter },
        cursor,
      ),
    );

  expect(await listIds({ search: ' barre ' })).toEqual([draftId, approvedId]);
  expect(await listIds({ status: 'approved' })).toEqual([approvedId]);
  expect(await listIds({ search: "PENA o'neil" })).toEqual([approvedId]);
  expect(await listIds({ search: 'canal, 2b' })).toEqual([draftId]);
  expect(await listIds({ search: '%' })).toEqual([]);
});

test("Home's counts follow edits, submissions and deletions", async ({ phone, organization }) => {
  const fields = createFields(organization, { designation: null });
  const id = await phone.saveDraft(fields);
  await phone.submitAssessment({ ...fields, designation: 'major' }, id);
  await phone.saveDraft(fields);
  await deleteDraft(phone.context, await phone.saveDraft(createFields(organization)));
  await phone.runSync();

  expect(await countOwnAssessments(phone.context.database, fields.incidentId)).toMatchObject({
    totalCount: 2,
    countByStatus: { draft: 1, submitted: 1, returned: 0, approved: 0 },
    countByDesignation: { affected: 0, minor: 0, major: 1, destroyed: 0 },
  });
});

test("the review queue's counts equal its list under each filter", async ({
  createPhone,
  organization,
}) => {
  const { admin, assessor, reviewer, incident, municipality } = organization;
  const otherMunicipality = await admin.client.createMunicipality({
    body: { ...municipality, name: 'Adamant' },
  });
  const writes = Array.from({ length: 48 }, (_, index) =>
    createWrite(organization, {
      designation: DESIGNATIONS[index % 4],
      municipalityId: (index % 3 === 0 ? otherMunicipality : municipality).id,
    }),
  );
  await sendWrites(assessor, writes);
  await reviewRecord(organization, writes[0]!.id, 'approve');
  const { database } = (await createPhone({ member: reviewer })).context;

  for (const [criteria, expectedCount] of [
    [{}, 47],
    [{ status: 'approved' }, 1],
    [{ designation: 'major' }, 12],
    [{ municipalityId: otherMunicipality.id }, 15],
    [{ municipalityId: otherMunicipality.id, designation: 'affected' }, 3],
  ] as const) {
    const filter = { incidentId: incident.id, ...criteria };
    expect(await listAllIds(cursor => listReviewQueue(database, filter, cursor))).toHaveLength(
      expectedCount,
    );
    expect(await countReviewQueue(database, filter)).toMatchObject({
      totalCount: expectedCount,
      countByStructureType: { residential: expectedCount },
    });
  }
});
