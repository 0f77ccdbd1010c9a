import {
  buildHomesTable,
  buildPerCapitaTable,
  buildPublicDamageTable,
  buildSummaryTable,
  type ReportTable,
} from '@aftermark/domain';
import { expect, test } from 'vitest';
import {
  createPhotoEntry,
  createWrite,
  sendReview,
  sendWrites,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();

async function createSurvey(overrides: Partial<TestWrite>[]) {
  const organization = await server.createOrganization();
  const params = { id: organization.incident.id };
  return {
    ...organization,
    records: await sendWrites(
      organization.assessor,
      overrides.map(fields => createWrite(organization, fields)),
    ),
    getPreview: () => organization.reviewer.client.previewReport({ params }),
    updateIncident: (body: object) => organization.admin.client.updateIncident({ params, body }),
  };
}

function listCells({ rows }: ReportTable): unknown[][] {
  return rows.map(row => row.cells);
}

test('the summary counts records by structure type, with loss and approvals', async () => {
  const { reviewer, records, getPreview } = await createSurvey([
    {
      designation: 'major',
      estimatedLoss: 500,
      dwellingType: 'multi_family',
      dwellingUnitCount: 8,
    },
    { designation: 'affected' },
    { designation: 'destroyed', estimatedLoss: 70, structureType: 'business' },
  ]);
  await sendReview(reviewer, records[0]!, 'approve');
  const { jurisdiction, municipalities } = await getPreview();
  expect(listCells(buildSummaryTable(jurisdiction))).toEqual([
    ['Residential', 1, 0, 1, 0, 2, 500, '1 of 2', 1],
    ['Public/Infrastructure', 0, 0, 0, 0, 0, null, null, 0],
    ['Business', 0, 0, 0, 1, 1, 70, '1 of 1', 0],
    ['Agricultural', 0, 0, 0, 0, 0, null, null, 0],
    ['Total', 1, 0, 1, 1, 3, 570, '2 of 3', 1],
  ]);
  expect(municipalities).toMatchObject([{ ...jurisdiction, name: 'Barre city' }]);
});

test('homes are in dwelling units, without outbuildings and with non-primary homes apart', async () => {
  const { getPreview } = await createSurvey([
    { floodInsured: 'yes' },
    {
      dwellingType: 'multi_family',
      dwellingUnitCount: 8,
      ownerOccupied: false,
      designation: 'major',
    },
    {
      dwellingType: 'single_family',
      ownerOccupied: true,
      primaryResidence: true,
      floodInsured: 'no',
    },
    { dwellingType: 'manufactured', primaryResidence: false },
    { dwellingType: 'outbuilding' },
  ]);
  const { jurisdiction } = await getPreview();
  expect(listCells(buildHomesTable(jurisdiction, 'flood', 'primary'))).toEqual([
    ['Single-family', 'Owner-occupied', 0, 1, 0, 0, 1, 0, 1, 0],
    ['Multi-family', 'Not owner-occupied', 0, 0, 8, 0, 8, 0, 0, 8],
    ['Unknown type', 'Unknown', 0, 1, 0, 0, 1, 1, 0, 0],
    ['Total', '', 0, 2, 8, 0, 10, 1, 1, 8],
  ]);
  expect(listCells(buildHomesTable(jurisdiction, 'flood', 'non_primary'))[0]).toEqual([
    'Manufactured',
    'Unknown',
    0,
    1,
    0,
    0,
    1,
    0,
    0,
    1,
  ]);
});

test('insurance is for the peril: the flood policy in a flood, the property policy otherwise', async () => {
  const { getPreview, updateIncident } = await createSurvey([
    { insured: 'yes', floodInsured: 'no', damagePercent: 50 },
  ]);
  expect((await getPreview()).jurisdiction).toMatchObject({
    homes: [{ countByInsurance: { yes: 0, no: 1 } }],
    totals: { sbaUninsured: 1 },
  });
  await updateIncident({ hazardType: 'wind' });
  expect((await getPreview()).jurisdiction).toMatchObject({
    homes: [{ countByInsurance: { yes: 1, no: 0 } }],
    totals: { sbaUninsured: 0 },
  });
});

test('the SBA counts cover homes and businesses with a loss of 40% or more', async () => {
  const uninsured = { floodInsured: 'no', damagePercent: 40 } as const;
  const { getPreview } = await createSurvey([
    uninsured,
    { ...uninsured, structureType: 'business' },
    { ...uninsured, damagePercent: null, estimatedLoss: 400, structureValue: 1_000 },
    { ...uninsured, floodInsured: 'unknown' },
    { ...uninsured, damagePercent: 39 },
    { ...uninsured, damagePercent: null, estimatedLoss: 400, structureValue: 0 },
    { ...uninsured, dwellingType: 'outbuilding' },
    { ...uninsured, structureType: 'agricultural' },
    { ...uninsured, structureType: 'public_infrastructure' },
  ]);
  expect((await getPreview()).jurisdiction.totals).toMatchObject({
    sbaUninsured: 3,
    sbaInsuranceUnknown: 1,
  });
});

test('the SBA counts are in dwelling units, without non-primary homes', async () => {
  const destroyed = { floodInsured: 'no', designation: 'destroyed' } as const;
  const { getPreview } = await createSurvey([
    { ...destroyed, dwellingType: 'multi_family', dwellingUnitCount: 8 },
    { ...destroyed, estimatedLoss: 100, structureValue: 1_000 },
    { ...destroyed, primaryResidence: false },
    { ...destroyed, damagePercent: 30 },
    { designation: 'major', dwellingType: 'multi_family', dwellingUnitCount: 3 },
    { designation: 'major', floodInsured: 'yes' },
  ]);
  expect((await getPreview()).jurisdiction).toMatchObject({
    totals: { sbaUninsured: 9, sbaInsuranceUnknown: 0 },
    breakdown: { sbaMajorWithoutPercent: 3 },
  });
});

test('only public damage is compared with the per-capita indicator', async () => {
  const { getPreview, updateIncident } = await createSurvey([
    {
      structureType: 'public_infrastructure',
      publicAssistanceCategory: 'C',
      estimatedLoss: 200_000,
    },
    { structureType: 'public_infrastructure', estimatedLoss: 36_000 },
    { estimatedLoss: 9_000_000 },
  ]);
  expect(listCells(buildPerCapitaTable(await getPreview())).at(-1)).toEqual([
    'Percent of indicator',
    null,
  ]);

  await updateIncident({ population: 1_000, perCapitaIndicator: 472 });
  const preview = await getPreview();
  expect(listCells(buildPublicDamageTable(preview, preview.jurisdiction))).toEqual([
    ['Barre city', null, null, 200_000, null, null, null, null, 36_000, 236_000],
    ['Total', null, null, 200_000, null, null, null, null, 36_000, 236_000],
  ]);
  expect(listCells(buildPerCapitaTable(preview)).map(([, value]) => value)).toEqual([
    236_000, 1_000, 236, 472, 50,
  ]);
});

test('data quality counts what is left out or incomplete', async () => {
  const house = { street: '1 Elm St', estimatedLoss: 0 };
  const { admin, reviewer, records, getPreview } = await createSurvey([
    { street: '9 Practice Rd' },
    { street: '7 Unlisted Ln', photos: [createPhotoEntry(), createPhotoEntry()] },
    { ...house, photos: [createPhotoEntry()] },
    house,
  ]);
  await admin.client.importAddresses({
    body: new Blob(['address,latitude,longitude\n1 Elm St,44.2,-72.5\n']),
  });
  await admin.client.setExclusion({ params: { id: records[0]!.id }, body: { reason: 'practice' } });
  await sendReview(reviewer, records[1]!, 'return');
  expect((await getPreview()).jurisdiction.totals).toMatchObject({
    counted: 2,
    unreviewed: 1,
    duplicates: 1,
    excluded: 1,
    addressesToVerify: 1,
    withoutValue: 1,
    outstandingPhotos: 3,
  });
});

test('an original that a correction replaced is not reported as a duplicate', async () => {
  const survey = await createSurvey([{ street: '1 Elm St' }]);
  await sendWrites(survey.admin, [
    createWrite(survey, { street: '1 Elm St', supersedesId: survey.records[0]!.id }),
  ]);

  expect((await survey.getPreview()).jurisdiction.totals).toMatchObject({
    unreviewed: 1,
    duplicates: 0,
  });
});

test('undecided duplicates are listed while their designations differ', async () => {
  const { reviewer, records, getPreview } = await createSurvey([
    { street: '1 Elm St', designation: 'minor', visitedAt: '2024-07-11T12:00:00Z' },
    { street: '1 Elm St', designation: 'major' },
    { street: '2 Elm St' },
    { street: '2 Elm St' },
  ]);
  const [otherAssessmentId, primaryAssessmentId] = [records[0]!.id, records[1]!.id];
  expect((await getPreview()).checks.conflictingDuplicates).toMatchObject({
    findingCount: 1,
    findings: [
      { assessmentId: primaryAssessmentId, designation: 'major', otherDesignations: ['minor'] },
    ],
  });
  await reviewer.client.resolveDuplicate({
    body: { primaryAssessmentId, otherAssessmentId, resolution: 'duplicate' },
  });
  expect((await getPreview()).checks.conflictingDuplicates).toEqual({
    findingCount: 0,
    findings: [],
  });
});

test('a building that is counted beside its own units is listed', async () => {
  const { records, getPreview } = await createSurvey([
    { street: '1 Elm St', dwellingType: 'multi_family', dwellingUnitCount: 4 },
    { street: '1 Elm Street', unit: 'Apt 1' },
    { street: '1 Elm St #2' },
    { street: '2 Elm St' },
    { street: '2 Elm St', unit: 'Garage', dwellingType: 'outbuilding' },
    { street: '3 Elm St', unit: 'A' },
    { street: '3 Elm St', unit: 'B' },
    { street: 'Route 2' },
    { street: 'Route 2', unit: 'Lot 4' },
  ]);
  expect((await getPreview()).checks.buildingsBesideUnits).toMatchObject({
    findingCount: 1,
    findings: [{ assessmentId: records[0]!.id, otherRecordCount: 2 }],
  });
});
