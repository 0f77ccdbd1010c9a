import { LIMITS } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getStreetPosition, importRows } from '../../../test/support/api/addressFiles';
import {
  createRevision,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import {
  createSheet,
  fetchTotals,
  importSpreadsheet,
  listImportedRecords,
  previewSpreadsheet,
} from '../../../test/support/api/spreadsheets';
import { createWorkbook } from '../../../test/support/data/gisFiles';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const SEPARATE = { sameAddress: 'separate' } as const;
const CABIN = { Address: '9 Camp Rd' };

const server = await useTestServer();

async function listImports({ admin, incident }: TestOrganization) {
  return (await admin.client.listImports({ params: { id: incident.id } })).imports;
}

test('a row is placed by its position, else by the county’s list, else at the center', async () => {
  const organization = await server.createOrganization();
  const { municipality } = organization;
  await importRows(organization, [
    { street: '2 Elm St', eastM: 0, town: 'Barre city' },
    { street: '4 Elm St', eastM: 90, town: 'Barre city' },
  ]);
  const sheet = createSheet([{ Lat: 44.3, Long: -72.4 }, {}, {}, { Town: '' }, { Town: '' }]);
  const { skippedRows } = await importSpreadsheet(organization, sheet, { fileName: 'barre.csv' });

  expect(await listImportedRecords(organization)).toMatchObject([
    { lat: 44.3, lng: -72.4, source: { kind: 'spreadsheet', fileName: 'barre.csv', rowNumber: 2 } },
    { ...getStreetPosition(0), locationSource: 'address_point', addressStatus: 'matched' },
    { lat: municipality.lat, locationSource: 'municipality_center', addressStatus: 'to_verify' },
    { municipalityId: municipality.id, locationSource: 'address_point' },
  ]);
  expect(skippedRows).toMatchObject([
    { message: 'Municipality (blank): Choose a municipality.', rowNumbers: [6] },
  ]);
});

test('a file with fewer rows than the incident has visits finds its match', async () => {
  const organization = await server.createOrganization();
  await submitAssessment(organization, { street: '1 Elm Street' });
  await submitAssessment(organization, { street: '2 Elm Street' });

  expect(await previewSpreadsheet(organization, createSheet([{}]))).toMatchObject({
    newCount: 0,
    matchedCount: 1,
  });
});

test('an undated row joins a field visit without displacing it, and a later date displaces it', async () => {
  const organization = await server.createOrganization();
  const visit = { designation: 'major', visitedAt: '2024-07-10T00:30:00-04:00' } as const;
  await submitAssessment(organization, { ...visit, street: '1 Elm Street' });
  await submitAssessment(organization, { ...visit, street: '2 Elm Street' });
  const sheet = createSheet([{}, { Damage: 'Destroyed', Date: '7/14/2024' }, {}]);
  const query = { timeZone: 'America/New_York' };

  expect(await previewSpreadsheet(organization, sheet, query)).toMatchObject({
    newCount: 1,
    matchedCount: 2,
  });
  expect(await listImportedRecords(organization)).toEqual([]);
  await importSpreadsheet(organization, sheet, query);
  expect((await fetchTotals(organization)).countByDesignation).toEqual({
    affected: 0,
    minor: 1,
    major: 1,
    destroyed: 1,
  });
  expect((await listImportedRecords(organization)).map(record => record.visitedAt)).toEqual([
    '2024-07-10T04:00:00.000Z',
    '2024-07-14T16:00:00.000Z',
    '2024-07-10T04:00:00.000Z',
  ]);
});

describe('rows at one address', () => {
  const sheet = createSheet([CABIN, CABIN, { ...CABIN, Notes: 'Roof' }]);

  test('are not imported until the admin says what they are', async () => {
    await expect(importSpreadsheet(await server.createOrganization(), sheet)).rejects.toMatchObject(
      {
        fieldErrors: { sameAddress: expect.stringContaining('rows 2 and 3 at 9 Camp Rd') },
      },
    );
  });

  test.each([
    ['separate', 3, 3],
    ['repeats', 2, 1],
  ] as const)(
    'as %s give %i records and %i properties',
    async (sameAddress, createdCount, countedTotal) => {
      const organization = await server.createOrganization();
      expect((await previewSpreadsheet(organization, sheet, { sameAddress })).newCount).toBe(
        countedTotal,
      );
      expect(await importSpreadsheet(organization, sheet, { sameAddress })).toMatchObject({
        createdCount,
      });
      expect(await fetchTotals(organization)).toMatchObject({
        countedTotal,
        undecidedPropertyCount: 0,
      });
    },
  );

  test('that are separate still match a field visit, once', async () => {
    const organization = await server.createOrganization();
    await submitAssessment(organization, { street: CABIN.Address });
    expect(await previewSpreadsheet(organization, sheet, SEPARATE)).toMatchObject({
      newCount: 2,
      matchedCount: 1,
    });
    await importSpreadsheet(organization, sheet, SEPARATE);
    expect((await fetchTotals(organization)).countedTotal).toBe(3);
  });
});

describe('a row that was imported before', () => {
  test('is skipped in the same file, also when two requests run at once', async () => {
    const organization = await server.createOrganization();
    const sheet = createSheet(Array(250).fill({}));
    const results = await Promise.all([1, 2].map(() => importSpreadsheet(organization, sheet)));
    expect(results[0]!.createdCount + results[1]!.createdCount).toBe(250);
    expect(await importSpreadsheet(organization, sheet)).toMatchObject({
      id: results[0]!.id,
      createdCount: 0,
      skippedRows: [{ reason: 'already_imported', count: 250 }],
    });
    expect(await listImports(organization)).toMatchObject([
      { createdCount: 250, state: 'finished' },
    ]);
  });

  test('is skipped in a longer, reordered workbook, whose further identical row is a further structure', async () => {
    const organization = await server.createOrganization();
    await importSpreadsheet(organization, createSheet([CABIN, CABIN]), SEPARATE);
    const rows = [{}, CABIN, CABIN, CABIN].map((row, index) => ({ ...row, Line: index + 1 }));
    const workbook = await createWorkbook({ List: createSheet(rows) });
    expect((await importSpreadsheet(organization, workbook, SEPARATE)).createdCount).toBe(2);
    expect((await fetchTotals(organization)).countedTotal).toBe(4);
  });

  test('is not confused with the same cells in another town’s file', async () => {
    const organization = await server.createOrganization();
    const body = { name: 'Calais', county: 'Washington County', lat: 44.37, lng: -72.49 };
    await organization.admin.client.createMunicipality({ body });
    for (const value of ['Barre city', 'Calais'])
      await importSpreadsheet(organization, createSheet([{}]), {
        mapping: { municipality: { value } },
      });
    expect((await fetchTotals(organization)).countedTotal).toBe(2);
  });
});

test('an interrupted import resumes as the same import, which a later file displaces', async () => {
  const organization = await server.createOrganization();
  const sheet = createSheet(Array(400).fill({}));
  await server.pool.query(
    'ALTER TABLE imported_rows ADD CONSTRAINT failure CHECK (row_number < 350)',
  );
  await expect(importSpreadsheet(organization, sheet)).rejects.toMatchObject({ statusCode: 500 });
  await server.pool.query(`ALTER TABLE imported_rows DROP CONSTRAINT failure;
    UPDATE imports SET updated_at = now() - interval '1 minute'`);
  expect(await listImports(organization)).toMatchObject([
    { state: 'interrupted', createdCount: 300, pendingCount: 100 },
  ]);

  expect((await importSpreadsheet(organization, sheet)).createdCount).toBe(100);
  expect(await listImports(organization)).toMatchObject([{ state: 'finished', createdCount: 400 }]);
  expect((await fetchTotals(organization)).countedTotal).toBe(400);

  const changedRows = [...Array(380).fill({}), ...Array(20).fill({ Damage: 'Major' })];
  await importSpreadsheet(organization, createSheet(changedRows));
  expect((await fetchTotals(organization)).countByDesignation.major).toBe(20);
});

test('undo excludes the records and their corrections, and the corrected file imports whole', async () => {
  const organization = await server.createOrganization();
  const { admin } = organization;
  await submitAssessment(organization, { street: '1 Elm St' });
  const { id } = await importSpreadsheet(organization, createSheet([{}, {}, {}]));
  const original = (await listImportedRecords(organization))[1]!;
  await sendWrite(
    admin,
    createRevision(original, { id: randomUUID(), version: 0, supersedesId: original.id }),
  );

  await Promise.all([1, 2].map(() => admin.client.undoImport({ params: { id } })));
  expect(await fetchTotals(organization)).toMatchObject({ countedTotal: 1, excludedCount: 4 });

  const result = await importSpreadsheet(organization, createSheet([{}, {}, { Damage: 'Major' }]));
  expect(result).toMatchObject({ createdCount: 3, skippedRows: [] });
  await admin.client.undoImport({ params: { id } });
  expect((await fetchTotals(organization)).countedTotal).toBe(3);
  expect((await listImports(organization)).map(({ state }) => state)).toEqual([
    'finished',
    'undone',
  ]);
});

test('a file past the row limit is refused whole', async () => {
  const organization = await server.createOrganization();
  await expect(
    importSpreadsheet(organization, [
      ['Address'],
      ...Array(LIMITS.importRows + 1).fill(['1 Elm St']),
    ]),
  ).rejects.toThrow('more than 50,000 rows');
  expect(await listImports(organization)).toEqual([]);
});
