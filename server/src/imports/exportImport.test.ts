import { describe, expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { downloadExport, readCsv } from '../../../test/support/api/exportFiles';
import {
  fetchTotals,
  importSpreadsheet,
  openEmptyIncident,
} from '../../../test/support/api/spreadsheets';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const DISCLOSURE = { personalData: true, specialNeeds: true };
const RELEASE_1_0_COLUMN_COUNT = 42;
const UNCOPIED_HEADERS = ['Record ID', 'Assessor', 'Submitted (UTC)', 'Visits', 'Incident'];

const server = await useTestServer();
const organization = await server.createOrganization();
const { incident, municipality } = organization;
const cabin = await submitAssessment(organization, { street: '9 Camp Rd' });
for (const fields of [
  createCompleteFields({ incidentId: incident.id, municipalityId: municipality.id }),
  { street: cabin.street, confirmedSeparateIds: [cabin.id] },
  { street: '3 Oak St', damagePercent: 1, structureValue: 10_000_000, postalCode: '05641-1234' },
  { street: '3 Oak St' },
  {
    street: '=SUM(A1)',
    unit: '007',
    contactName: 'None',
    damageDescription: '-2 ft, "see"\n_x0041_ @home',
  },
  {
    street: 'mill rd bridge',
    structureType: 'public_infrastructure',
    publicAssistanceCategory: 'C',
  },
  { street: '5 Pine St', locationSource: 'municipality_center' },
] satisfies Parameters<typeof submitAssessment>[1][])
  await submitAssessment(organization, fields);

async function readProperties(source: TestOrganization) {
  const rows = readCsv(await downloadExport(source, { format: 'csv', ...DISCLOSURE }));
  for (const row of rows) for (const header of UNCOPIED_HEADERS) delete row[header];
  const getKey = (row: Record<string, string>) => `${row['Street address']} ${row.Longitude}`;
  return rows.sort((left, right) => getKey(left).localeCompare(getKey(right)));
}

describe.each(['csv', 'xlsx'] as const)('an export as %s', format => {
  test('imports without options, with every field as it was', async () => {
    const target = await openEmptyIncident(organization);
    const file = await downloadExport(organization, { format, ...DISCLOSURE });
    expect(await importSpreadsheet(target, file)).toEqual({
      id: expect.any(String),
      createdCount: 7,
      removedCount: 0,
      skippedRows: [],
    });
    expect(await readProperties(target)).toEqual(await readProperties(organization));
  });

  test('adds nothing to its own incident', async () => {
    const file = await downloadExport(organization, { format });
    expect((await importSpreadsheet(organization, file)).createdCount).toBe(0);
  });
});

test('an export imports whole into an incident that starts after its visits', async () => {
  const body = { name: 'Exercise', hazardType: 'flood', startDate: '2072-07-10' } as const;
  const target = {
    ...organization,
    incident: await organization.admin.client.createIncident({ body }),
  };
  const file = await downloadExport(organization, { format: 'csv' });
  expect(await importSpreadsheet(target, file)).toMatchObject({ createdCount: 7, skippedRows: [] });
});

test('a row of an export that was copied to another address is a new property', async () => {
  const target = await openEmptyIncident(organization);
  await submitAssessment(target, { street: '1 Elm St' });
  const row = readCsv(await downloadExport(target, { format: 'csv' }))[0]!;
  const copiedRow = { ...row, 'Street address': '3 Elm St' };
  const file = [Object.keys(row), Object.values(copiedRow), Object.values(row)];
  expect((await importSpreadsheet(target, file)).skippedRows).toMatchObject([{ rowNumbers: [3] }]);
  expect((await importSpreadsheet(target, file)).createdCount).toBe(0);
  expect((await fetchTotals(target)).countedTotal).toBe(2);
});

test('an export of release 1.0.0 with uncounted visits and an unknown column gives the same totals', async () => {
  const target = await openEmptyIncident(organization);
  const records = readCsv(
    await downloadExport(organization, { format: 'csv', counted: 'all', ...DISCLOSURE }),
  );
  const rows = [Object.keys(records[0]!), ...records.map(record => Object.values(record))];
  const file = rows.map(cells => [...cells.slice(0, RELEASE_1_0_COLUMN_COUNT), 'Town']);
  expect((await importSpreadsheet(target, file)).skippedRows).toMatchObject([
    { message: 'Not counted in the export', count: 1 },
  ]);
  const { countByDesignation, countByStructureType } = await fetchTotals(organization);
  expect(await fetchTotals(target)).toMatchObject({ countByDesignation, countByStructureType });
});
