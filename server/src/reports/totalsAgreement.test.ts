import {
  DAY_MS,
  DESIGNATION_LABELS,
  DESIGNATIONS,
  formatMoney,
  STRUCTURE_TYPES,
  SUBMITTED_STATUSES,
  type Assessment,
  type AssessmentFilters,
} from '@aftermark/domain';
import { expect, test } from 'vitest';
import {
  createPhotoEntry,
  createWrite,
  fetchAssessment,
  sendReview,
  sendWrites,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  downloadReport,
  issueReport,
  readArchive,
  readCsv,
  readFeatures,
  readPdfText,
  readSheetRecords,
} from '../../../test/support/api/exportFiles';
import { createRandomGenerator } from '../../../test/support/data/random';
import { useTestServer } from '../../../test/support/server/useTestServer';

const ADDRESS_COUNT = 40;

const server = await useTestServer();
const organization = await server.createOrganization();
const { assessor, reviewer, admin, incident, municipality } = organization;
const { client } = reviewer;
const params = { id: incident.id };
const town = await admin.client.createMunicipality({
  body: { name: 'Cabot town', county: 'Washington County', lat: 44.4, lng: -72.3 },
});
const { getFraction, getInteger, pickItem } = createRandomGenerator(13);

function createVisit(addressIndex: number): TestWrite {
  return createWrite(organization, {
    street: `${addressIndex + 1} Canal St`,
    lat: 44.2 + addressIndex / 500,
    lng: -72.5,
    visitedAt: new Date(Date.parse(incident.startDate) + getInteger(0, DAY_MS)).toISOString(),
    municipalityId: addressIndex % 3 === 0 ? town.id : municipality.id,
    structureType: STRUCTURE_TYPES[addressIndex % 5] ?? 'residential',
    designation: getFraction() < 0.3 ? pickItem(DESIGNATIONS) : DESIGNATIONS[addressIndex % 4],
    estimatedLoss: getFraction() < 0.6 ? 100 * getInteger(1, 90_000) : null,
    specialNeedsCategories: getFraction() < 0.3 ? ['oxygen'] : [],
    utilities: getFraction() < 0.4 ? ['electric'] : [],
    environmentalIssues: getFraction() < 0.2 ? ['debris'] : [],
    photos: getFraction() < 0.3 ? [createPhotoEntry(), createPhotoEntry()] : [],
  });
}

const addressIndexes = Array.from({ length: 2 * ADDRESS_COUNT }, (_, index) =>
  index < ADDRESS_COUNT ? index : getInteger(0, ADDRESS_COUNT - 1),
);
const originals = await sendWrites(assessor, addressIndexes.map(createVisit));
const corrections = await sendWrites(
  admin,
  [0, 1, 2].map(index => ({ ...createVisit(index), supersedesId: originals[index]!.id })),
);
for (const [index, visit] of originals.slice(corrections.length).entries()) {
  if (index % 4 === 0) await sendReview(reviewer, visit, index % 3 === 0 ? 'return' : 'approve');
  if (index % 7 === 0)
    await client.setExclusion({
      params: { id: visit.id },
      body: { reason: index % 3 === 0 ? 'practice' : 'no_damage' },
    });
}

// `getProperty` merges the visits on each request, so it does not depend on the stored relation.
const visits = await Promise.all(
  [...originals, ...corrections].map(visit => fetchAssessment(reviewer, visit)),
);
const properties = await Promise.all(
  visits
    .filter(({ id, propertyId }) => id === propertyId)
    .map(({ id }) => client.getProperty({ params: { id } })),
);
const countedProperties = properties.filter(property => property.isCounted);
const expectedLoss = countedProperties.reduce(
  (sum, { estimatedLoss }) => sum + (estimatedLoss ?? 0),
  0,
);
const expectedCounts = Object.fromEntries(
  DESIGNATIONS.map(name => [
    name,
    countedProperties.filter(({ designation }) => designation === name).length,
  ]),
);
const expectedPhotoCount = countedProperties.flatMap(property => property.photos).length;
const summary = await client.getIncidentSummary({ params });

async function listAllPages(query: object): Promise<Assessment[]> {
  const rows: Assessment[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.listProperties({
      query: { incidentId: incident.id, limit: 15, cursor, ...query },
    });
    rows.push(...page.properties);
    cursor = page.cursor ?? undefined;
  } while (cursor);
  return rows;
}

const listSortedIds = (records: { id: string }[]): string[] => records.map(({ id }) => id).sort();

test('the incident has merged, no-damage and corrected properties', () => {
  expect(
    countedProperties.some(
      ({ id, sources }) => sources.estimatedLoss?.[0] && sources.estimatedLoss[0] !== id,
    ),
  ).toBe(true);
  expect(properties.length).toBeGreaterThan(countedProperties.length);
  expect(visits.filter(visit => visit.supersededById)).toHaveLength(corrections.length);
});

test('the overview, the map and the report total the counted properties', async () => {
  const counted = countedProperties.length;
  expect(summary).toMatchObject({
    countedTotal: counted,
    countByDesignation: expectedCounts,
    estimatedLossTotal: expectedLoss,
    outstandingPhotoCount: expectedPhotoCount,
  });
  expect((await client.previewReport({ params })).jurisdiction.totals).toMatchObject({
    counted,
    ...expectedCounts,
    estimatedLoss: expectedLoss,
    outstandingPhotos: expectedPhotoCount,
  });
  const { cells } = await client.listMapCells({
    params,
    query: { south: 44, north: 45, west: -73, east: -72 },
  });
  expect(cells.reduce((sum, cell) => sum + cell.count, 0)).toBe(counted);
});

test('every export and the street sheet have one row for each counted property', async () => {
  const archive = await readArchive(await downloadExport(organization, { format: 'zip' }));
  const streetSheet = await downloadReport(organization, await issueReport(organization), 'xlsx');
  const headers = ['Street address', 'Designation', 'Estimated loss ($)'];
  const tables: [Record<string, unknown>[], string[]][] = [
    [readCsv(await downloadExport(organization, { format: 'csv' })), headers],
    [await readSheetRecords(await downloadExport(organization, { format: 'xlsx' })), headers],
    [readCsv(archive.get('assessments.csv')!), headers],
    [
      readFeatures(await downloadExport(organization, { format: 'geojson' })).map(
        feature => feature.properties,
      ),
      ['street', 'designation', 'estimatedLossDollars'],
    ],
    [
      await readSheetRecords(streetSheet, 'Street sheet'),
      ['Address', 'Designation', 'Estimated loss'],
    ],
  ];
  const expectedRows = countedProperties
    .map(({ street, designation, estimatedLoss }) => [
      street,
      DESIGNATION_LABELS[designation!],
      Number(estimatedLoss) / 100,
    ])
    .sort();
  for (const [rows, [street, designation, loss]] of tables)
    expect(
      rows.map(row => [row[street!], row[designation!], Number(row[loss!] ?? 0)]).sort(),
    ).toEqual(expectedRows);

  expect(readCsv(archive.get('index.csv')!)).toHaveLength(expectedPhotoCount);
  const pdfText = await readPdfText(await downloadExport(organization, { format: 'pdf' }));
  expect(pdfText.match(/Canal St/g)).toHaveLength(countedProperties.length);
  expect(pdfText).toContain(formatMoney(expectedLoss));
});

test('follow-up lists each property with a need, counted or not', async () => {
  const households = properties.filter(property => property.specialNeeds);
  const hazards = properties.filter(property => property.environmentalIssues.length > 0);
  const urgentHouseholds = households.filter(({ utilities }) => utilities.includes('electric'));
  const { entries } = await client.listFollowUpEntries({ params });
  const hazardPage = await client.listFollowUpEntries({
    params,
    query: { list: 'environmental_issue' },
  });

  expect(listSortedIds(entries)).toEqual(listSortedIds(households));
  expect(listSortedIds(entries.filter(entry => entry.isUrgent))).toEqual(
    listSortedIds(urgentHouseholds),
  );
  expect(listSortedIds(hazardPage.entries)).toEqual(listSortedIds(hazards));
  expect(summary).toMatchObject({
    specialNeedsCount: households.length,
    specialNeedsWithoutPowerCount: urgentHouseholds.length,
    environmentalIssueCount: hazards.length,
  });
});

test('each figure of the overview is the length and the count of its list', async () => {
  type Case = [AssessmentFilters, number];
  const counted = true;
  const cases: Case[] = [
    [{}, properties.length],
    [{ counted }, summary.countedTotal],
    [{ counted: false }, summary.uncountedTotal],
    [{ flag: 'excluded' }, summary.excludedCount],
    [{ flag: 'likely_duplicate' }, summary.undecidedPropertyCount],
    [{ flag: 'special_needs' }, summary.specialNeedsCount],
    [{ counted, flag: 'no_value' }, summary.noValueCount],
    [{ counted, flag: 'photos_outstanding' }, summary.outstandingPhotoAssessmentCount],
    ...DESIGNATIONS.map((designation): Case => [
      { counted, designation },
      summary.countByDesignation[designation],
    ]),
    ...STRUCTURE_TYPES.map((structureType): Case => [
      { counted, structureType },
      summary.countByStructureType[structureType],
    ]),
    ...SUBMITTED_STATUSES.map((status): Case => [
      { status, reviewable: true },
      summary.countByStatus[status],
    ]),
    ...summary.municipalities.map(({ municipalityId, countedTotal }): Case => [
      { counted, municipalityId },
      countedTotal,
    ]),
  ];
  for (const [filters, figure] of cases) {
    const { propertyCount } = await client.countAssessments({ params, query: filters });
    expect(figure, JSON.stringify(filters)).toBeGreaterThan(0);
    expect([(await listAllPages(filters)).length, propertyCount], JSON.stringify(filters)).toEqual([
      figure,
      figure,
    ]);
  }

  let groupCount = 0;
  let cursor: string | undefined;
  do {
    const page = await client.listDuplicateGroups({ params, query: { view: 'likely', cursor } });
    groupCount += page.groups.length;
    cursor = page.cursor ?? undefined;
  } while (cursor);
  expect(groupCount).toBe(summary.undecidedPropertyCount);
});

test('the review queue has no excluded or superseded visit', async () => {
  const expectedVisits = visits.filter(
    visit => visit.status === 'submitted' && !visit.exclusionReason && !visit.supersededById,
  );
  expect(listSortedIds(await listAllPages({ status: 'submitted', reviewable: true }))).toEqual(
    listSortedIds(expectedVisits),
  );
});

test.each(['receivedAt', 'address', 'designation', 'estimatedLoss'])(
  'pages sorted by %s have each property once',
  async sort => {
    expect(listSortedIds(await listAllPages({ sort }))).toEqual(listSortedIds(properties));
  },
);

test('the list sorts by the merged loss', async () => {
  const listLosses = (records: Pick<Assessment, 'estimatedLoss'>[]) =>
    records.map(({ estimatedLoss }) => estimatedLoss ?? -1);
  expect(listLosses(await listAllPages({ sort: 'estimatedLoss' }))).toEqual(
    listLosses(properties).sort((left, right) => right - left),
  );
});
