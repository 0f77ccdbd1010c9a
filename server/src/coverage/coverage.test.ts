import {
  buildCoverageTables,
  buildMunicipalityTable,
  getBoundsAround,
  HOUR_MS,
  offsetPosition,
  sumNumbers,
  type AddressExportFormat,
  type AddressFilters,
  type AddressSelector,
  type OutcomeWrite,
} from '@aftermark/domain';
import { expect, test } from 'vitest';
import {
  createStreetRows,
  getStreetPosition,
  SPELLED_STREET_ROWS,
  STREET_SEARCHES,
  importRows,
  type AddressRow,
} from '../../../test/support/api/addressFiles';
import { submitAssessment, type TestWrite } from '../../../test/support/api/assessmentWrites';
import {
  createArea,
  createOutcome,
  fetchCoverage,
  getPointIdsByAddress,
  listAddresses,
  pullOutcomes,
  requestVisit,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import {
  downloadReport,
  issueReport,
  readCsv,
  readPdfText,
  readWorkbook,
} from '../../../test/support/api/exportFiles';
import { sendExclusion } from '../../../test/support/api/properties';
import { submitForm } from '../../../test/support/api/signIn';
import { useTestServer } from '../../../test/support/server/useTestServer';
import { encodeCursor } from '../http/pageCursor';
import { issueInvitation } from '../users/invitations';
import { MAX_LOOKUP_POINT_COUNT } from './addressListQueries';
import { OUTCOMES_PER_PULL } from './outcomeHandlers';

const server = await useTestServer();

function getPastTime(hourCount: number) {
  return new Date(Date.now() - hourCount * HOUR_MS).toISOString();
}

/** Of a workbook, only the first sheet. */
async function readDocumentText(format: 'pdf' | 'xlsx', bytes: Uint8Array) {
  if (format === 'pdf') return readPdfText(bytes);
  return JSON.stringify((await readWorkbook(bytes)).worksheets[0]!.getSheetValues());
}

async function createCounty(rows: AddressRow[] = createStreetRows(4)) {
  const organization = await server.createOrganization();
  const { admin, assessor, incident, municipality } = organization;
  const importCounty = (countyRows: AddressRow[]) =>
    importRows(
      organization,
      countyRows.map(row => ({ town: municipality.name, ...row })),
    );
  await importCounty(rows);
  const pointIds = await getPointIdsByAddress(admin);
  const params = { id: incident.id };
  return {
    ...organization,
    pointIds,
    importCounty,
    markAddress: (address: string, overrides?: Partial<OutcomeWrite>) =>
      sendOutcomes(assessor, incident, [createOutcome(pointIds.get(address)!, overrides)]),
    assessAddress: (street: string, overrides?: Partial<TestWrite>) =>
      submitAssessment(organization, { street, ...overrides }),
    listStatuses: async () => (await listAddresses(organization)).map(({ status }) => status),
    listStreets: async (filters: AddressFilters) =>
      (await listAddresses(organization, filters)).map(({ street }) => street),
    selectPoints: async (body: AddressSelector) =>
      (await admin.client.selectAddressPoints({ params, body })).points,
    exportAddresses: (format: AddressExportFormat, filters?: AddressFilters) =>
      admin.client.exportCoverageAddresses({ params, query: { format, ...filters } }),
  };
}

test('the latest recordedAt wins, whatever the order of arrival', async () => {
  const county = await createCounty(createStreetRows(1));
  await county.markAddress('1 Canal St', { recordedAt: getPastTime(1) });
  await county.markAddress('1 Canal St', { outcome: 'inaccessible', recordedAt: getPastTime(2) });
  expect(await county.listStatuses()).toEqual(['no_damage']);
  const [result] = await county.markAddress('1 Canal St', { outcome: 'inaccessible' });
  expect(await county.listStatuses()).toEqual(['inaccessible']);
  await county.markAddress('1 Canal St', { id: result!.id, isRetracted: true });
  expect(await county.listStatuses()).toEqual(['no_damage']);
});

test('a later "no damage" leaves an address damaged and is listed as a disagreement', async () => {
  const county = await createCounty();
  await county.markAddress('2 Canal St', { recordedAt: getPastTime(2) });
  const [firstVisit, , practice] = await Promise.all(
    [1, 2, 3].map(number =>
      county.assessAddress(`${number} Canal St`, { visitedAt: getPastTime(1) }),
    ),
  );
  await sendExclusion(county.reviewer, practice!, 'practice');
  await county.markAddress('1 Canal St');
  expect(await county.listStatuses()).toEqual(['damaged', 'damaged', 'unvisited', 'unvisited']);
  expect(await county.listStreets({ flag: 'disagreement' })).toEqual(['1 Canal St']);

  await sendExclusion(county.reviewer, firstVisit!, 'no_damage');
  expect(await fetchCoverage(county)).toMatchObject({
    damagedCount: 1,
    noDamageCount: 1,
    disagreementCount: 0,
  });
});

test("a multi-family property covers its units, and a park's shed covers no lot", async () => {
  const county = await createCounty([
    ...createStreetRows(2).flatMap(row => ['1', '2'].map(unit => ({ ...row, unit }))),
    { street: 'Canal St', eastM: 100 },
  ]);
  await county.assessAddress('1 Canal St', { dwellingType: 'multi_family' });
  await county.assessAddress('2 Canal St', { dwellingType: 'outbuilding' });
  expect(await county.listStatuses()).toEqual(['damaged', 'damaged', 'unvisited', 'unvisited']);
  expect(await fetchCoverage(county)).toMatchObject({ addressCount: 4, unlistedPropertyCount: 1 });
  expect(await county.listStreets({ flag: 'unlisted' })).toEqual(['2 Canal St']);
});

test('a request is closed by a later visit or an outcome that saw it, and by nothing else', async () => {
  const county = await createCounty();
  const requests = await Promise.all(
    [...county.pointIds.values()].map(id => requestVisit(county, id)),
  );
  await county.markAddress('1 Canal St', { seenRequestIds: [requests[0]!.id] });
  await county.markAddress('2 Canal St');
  await county.assessAddress('3 Canal St');
  await county.assessAddress('4 Canal St', { visitedAt: getPastTime(1) });
  expect(await county.listStreets({ flag: 'visit_request' })).toEqual(['2 Canal St', '4 Canal St']);
});

test('a reimport keeps outcomes and areas with their points', async () => {
  const rows = createStreetRows(4);
  const county = await createCounty(rows);
  await createArea(county, 'North End', [...county.pointIds.values()]);
  await county.markAddress('1 Canal St');
  await county.markAddress('2 Canal St');
  await county.importCounty(rows.slice(1).map(row => ({ ...row, eastM: row.eastM + 7 })));

  const counts = { addressCount: 3, noDamageCount: 1, unvisitedCount: 2 };
  expect(await fetchCoverage(county)).toMatchObject({ ...counts, areas: [counts] });
  expect(await county.markAddress('1 Canal St')).toMatchObject([{ error: { code: 'not_found' } }]);
});

test('a report names a town without a visit, and keeps the coverage of its issue', async () => {
  const towns = ['Barre city', 'Berlin', 'Calais', 'Unknown place'];
  const county = await createCounty(
    createStreetRows(4).map((row, index) => ({ ...row, town: towns[index] })),
  );
  for (const name of towns.slice(1, 3)) {
    const body = { name, county: 'Washington County', ...getStreetPosition(0) };
    await county.admin.client.createMunicipality({ body });
  }
  await county.assessAddress('1 Canal St');
  await county.markAddress('2 Canal St');
  const report = await issueReport(county);
  await county.markAddress('3 Canal St');

  expect(buildMunicipalityTable(report).rows.map(({ cells }) => [cells[0], cells[5]])).toEqual([
    ['Barre city', 1],
    ['Berlin', 0],
    ['Calais (not visited)', null],
    ['Total', 1],
  ]);
  expect(buildCoverageTables(report)[0]!.rows.map(row => row.cells)).toEqual([
    ['Barre city', 1, 1, 0, 0, 0, 100],
    ['Berlin', 1, 0, 1, 0, 0, 100],
    ['Calais', 1, null, null, null, 1, 'Not visited'],
    ['No municipality', 1, null, null, null, 1, 'Not visited'],
    ['Total', 4, 1, 1, 0, 2, 50],
  ]);
  for (const format of ['pdf', 'xlsx'] as const) {
    const text = await readDocumentText(format, await downloadReport(county, report, format));
    expect(text).toContain('Calais (not visited)');
  }
});

test("an area's export and street sheet list its addresses in order, without a request's note", async () => {
  const county = await createCounty(createStreetRows(12));
  const pointIds = [...county.pointIds.values()].slice(8, 11);
  const { id: areaId } = await createArea(county, '=North End', pointIds);
  await requestVisit(county, pointIds[0]!, 'Uses oxygen');
  await county.markAddress('10 Canal St', { outcome: 'inaccessible', note: 'Gate locked' });

  expect(readCsv(await county.exportAddresses('csv', { areaId }))).toMatchObject([
    { Street: '9 Canal St', Area: "'=North End", Status: 'Not visited', 'Visit requested': 'Yes' },
    { Street: '10 Canal St', Status: 'Inaccessible', Reason: 'Gate locked' },
    { Street: '11 Canal St', 'Visit requested': 'No' },
  ]);
  for (const format of ['xlsx', 'pdf'] as const) {
    const text = await readDocumentText(format, await county.exportAddresses(format, { areaId }));
    expect(text).toMatch(/9 Canal St.*10 Canal St.*11 Canal St/s);
    expect(text).not.toMatch(/oxygen|12 Canal St/);
  }
});

test('a polygon or a street selects its points, and a degenerate polygon is refused', async () => {
  const county = await createCounty([
    ...createStreetRows(4),
    { street: '5 Canal Street', eastM: 900, town: 'Calais' },
    { street: '7 1/2 Elm St', eastM: 30 },
  ]);
  const getCorner = (eastM: number, northM: number) =>
    offsetPosition(getStreetPosition(0), eastM, northM);
  const corners = [getCorner(10, -5), getCorner(10, 5), getCorner(35, 5), getCorner(35, -5)];
  const points = await county.selectPoints({ kind: 'polygon', corners });
  expect(points.map(point => point.streetName).sort()).toEqual(['Canal St', 'Elm St']);
  await expect(
    county.selectPoints({ kind: 'polygon', corners: [0, 20, 40].map(getStreetPosition) }),
  ).rejects.toThrow('at least three corners');

  const { streets } = await county.admin.client.searchCountyStreets({ query: { search: 'can' } });
  expect(streets.map(street => street.addressCount)).toEqual([4, 1]);
  expect(await county.selectPoints({ kind: 'street', ...streets[0]! })).toHaveLength(4);
});

test('a street search ignores accents, apostrophes and spacing', async () => {
  const { admin } = await createCounty(SPELLED_STREET_ROWS);
  const findNames = async (search: string) =>
    (await admin.client.searchCountyStreets({ query: { search } })).streets.map(({ name }) => name);

  for (const [search, name] of STREET_SEARCHES) expect(await findNames(search)).toEqual([name]);
  for (const search of ['(*', 'ae'.repeat(100)]) expect(await findNames(search)).toEqual([]);
});

test('the pull has pages, and restarts for the cursor of a restored database', async () => {
  const { assessor, incident, pointIds } = await createCounty(createStreetRows(OUTCOMES_PER_PULL));
  for (const outcome of ['inaccessible', 'no_damage'] as const) {
    await sendOutcomes(
      assessor,
      incident,
      [...pointIds.values()].map(id => createOutcome(id, { outcome })),
    );
  }
  const { outcomes, cursor } = await pullOutcomes(assessor, incident);
  expect(new Set(outcomes.map(({ id }) => id)).size).toBe(2 * OUTCOMES_PER_PULL);

  const [epoch, sequence] = JSON.parse(Buffer.from(cursor, 'base64url').toString());
  for (const position of [
    ['other-epoch', sequence],
    [epoch, sequence + 1],
  ]) {
    const page = await assessor.client.pullAddressOutcomes({
      params: { id: incident.id },
      query: { since: encodeCursor(position) },
    });
    expect([page.restartReason, page.rows[0]![0]]).toEqual(['epoch', outcomes[0]!.id]);
  }
});

test('phones get the name of an assignee who joins after the assignment', async () => {
  const county = await createCounty();
  const { admin, assessor, pointIds } = county;
  const { id } = await admin.client.inviteUser({
    body: { email: 'kim@example.org', role: 'assessor' },
  });
  await createArea(county, 'North End', [...pointIds.values()], [id]);
  const { cursor: since } = await assessor.client.pullChanges();
  const url = await issueInvitation(server.pool, id, { publicUrl: server.url, sendsMail: false });
  await submitForm(await fetch(url), { name: 'Kim Adler', password: 'a long river walk' });

  const { areas } = await assessor.client.pullChanges({ query: { since } });
  expect(areas).toMatchObject([{ assigneeNames: ['Kim Adler'], version: 1 }]);
});

test('the map has the same states in a viewport with few points and with many', async () => {
  const county = await createCounty(createStreetRows(MAX_LOOKUP_POINT_COUNT + 2));
  await county.assessAddress('1 Canal St');
  await county.markAddress('2 Canal St');
  async function listCells(radiusM: number) {
    const { cells } = await county.admin.client.listCoverageCells({
      params: { id: county.incident.id },
      query: getBoundsAround(getStreetPosition(0), radiusM),
    });
    return cells.sort((left, right) => left.lng - right.lng);
  }

  const [nearCells, allCells] = [await listCells(50), await listCells(200_000)];

  expect(nearCells.map(cell => cell.status)).toEqual(['damaged', 'no_damage', 'unvisited']);
  expect(allCells[0]).toMatchObject({ street: '1 Canal St', status: 'damaged' });
  expect(sumNumbers(allCells.map(cell => cell.addressCount))).toBe(MAX_LOOKUP_POINT_COUNT + 2);
});
