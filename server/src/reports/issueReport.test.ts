import { expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  downloadReport,
  getSheetRows,
  issueReport,
  readArchive,
  readCsv,
  readFeatures,
  readPdfText,
  readSheetRecords,
  readWorkbook,
} from '../../../test/support/api/exportFiles';
import { createCompleteOverrides } from '../../../test/support/data/completeFields';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();

async function addMunicipality({ admin }: TestOrganization, name: string): Promise<string> {
  const body = { name, county: 'Washington County', lat: 44.2, lng: -72.5 };
  return (await admin.client.createMunicipality({ body })).id;
}

test('an empty incident gives a valid, empty report and empty exports', async () => {
  const organization = await server.createOrganization();
  const report = await issueReport(organization);
  expect(report).toMatchObject({ number: 1, municipalities: [], jurisdiction: { changes: null } });
  const reportText = await readPdfText(await downloadReport(organization, report, 'pdf'));
  expect(reportText).toContain('Estimated loss, all properties None recorded');
  expect(reportText).not.toMatch(/NaN|Infinity|undefined|null/);
  expect(
    await readSheetRecords(await downloadReport(organization, report, 'xlsx'), 'Street sheet'),
  ).toEqual([]);

  expect(readCsv(await downloadExport(organization, { format: 'csv' }))).toEqual([]);
  expect(await readSheetRecords(await downloadExport(organization, { format: 'xlsx' }))).toEqual(
    [],
  );
  expect(readFeatures(await downloadExport(organization, { format: 'geojson' }))).toEqual([]);
  expect(await readPdfText(await downloadExport(organization, { format: 'pdf' }))).toContain(
    'No records.',
  );
  const archive = await readArchive(await downloadExport(organization, { format: 'zip' }));
  expect([...archive.keys()]).toEqual(['assessments.csv', 'index.csv']);
});

test('the PDF has every part for the jurisdiction and for each municipality', async () => {
  const organization = await server.createOrganization();
  const municipalityId = await addMunicipality(organization, 'adamant village');
  for (const street of ['10 Elm St', '1 Oak St', '9 Elm St'])
    await submitAssessment(organization, { street });
  await submitAssessment(organization, {
    street: '4 Pond Rd',
    municipalityId,
    floodInsured: 'no',
    waterDepthInches: 18,
    estimatedLoss: 1_250_000,
  });
  const report = await issueReport(organization, { timeZone: 'Pacific/Honolulu' });

  const parts = ['Damaged homes', 'Homes, businesses and public sites', 'Summary', 'Data quality'];
  const sections = [
    ['Washington County', 'July Flood', organization.reviewer.user.displayName, 'HST', ...parts],
    ['adamant village', ...parts, 'Street sheet', '4 Pond Rd', 'Minor Uninsured 18 $12,500'],
    ['Barre city', ...parts, 'Street sheet', '9 Elm St', '10 Elm St', '1 Oak St'],
  ];
  let remainingText = await readPdfText(await downloadReport(organization, report, 'pdf'));
  expect(remainingText).not.toMatch(/eligible|official|FEMA-approved/i);
  for (const expected of sections.flat()) {
    expect(remainingText).toContain(expected);
    remainingText = remainingText.slice(remainingText.indexOf(expected));
  }
});

test('the workbook stores numbers and dates as such', async () => {
  const organization = await server.createOrganization();
  await organization.admin.client.updateIncident({
    params: { id: organization.incident.id },
    body: { population: 100, perCapitaIndicator: 472 },
  });
  await submitAssessment(organization, {
    structureType: 'public_infrastructure',
    estimatedLoss: 11_800,
  });
  const report = await issueReport(organization);
  const workbook = await readWorkbook(await downloadReport(organization, report, 'xlsx'));
  expect(Object.fromEntries(getSheetRows(workbook, 'Report'))).toMatchObject({
    'Report number': 1,
    'Start date': new Date('2024-07-10'),
    'As of (UTC)': new Date(report.issuedAt),
  });
  expect(getSheetRows(workbook, 'Summary')).toContainEqual([
    'Public/Infrastructure',
    0,
    1,
    0,
    0,
    1,
    118,
    '1 of 1',
    0,
  ]);
  expect(getSheetRows(workbook, 'Summary')).toContainEqual(['Summary: Barre city']);
  expect(getSheetRows(workbook, 'Public damage')).toContainEqual(['Percent of indicator', 0.25]);
});

test('a report holds no contact, policy number or special need', async () => {
  const organization = await server.createOrganization();
  await submitAssessment(organization, createCompleteOverrides());
  const report = await issueReport(organization);
  const workbookParts = await readArchive(await downloadReport(organization, report, 'xlsx'));
  for (const text of [
    await readPdfText(await downloadReport(organization, report, 'pdf')),
    [...workbookParts.values()].join(),
  ]) {
    expect(text).toContain('112 Orchard Ave');
    expect(text).not.toMatch(/Rosa|555-?0142|HO-004417|Granite|oxygen|Spanish/i);
  }
});

test('an issued report never changes, and the next one states each change', async () => {
  const organization = await server.createOrganization();
  const { admin, incident, municipality } = organization;
  const { id } = await submitAssessment(organization, { estimatedLoss: 500_000 });
  const firstReport = await issueReport(organization);
  const firstPdf = await downloadReport(organization, firstReport, 'pdf');

  const municipalityId = await addMunicipality(organization, 'Cabot town');
  await submitAssessment(organization, {
    municipalityId,
    designation: 'major',
    estimatedLoss: 800_000,
  });
  await admin.client.setExclusion({ params: { id }, body: { reason: 'no_damage' } });
  await admin.client.updateIncident({
    params: { id: incident.id },
    body: { name: 'Renamed', hazardType: 'wind' },
  });
  await admin.client.updateMunicipality({
    params: { id: municipality.id },
    body: { name: 'Barre' },
  });
  const secondReport = await issueReport(organization);

  expect(Buffer.compare(await downloadReport(organization, firstReport, 'pdf'), firstPdf)).toBe(0);
  expect(secondReport).toMatchObject({
    number: 2,
    jurisdiction: {
      changes: { counted: 0, minor: -1, major: 1, excluded: 1, estimatedLoss: 300_000 },
    },
    municipalities: [
      { name: 'Barre', changes: { counted: -1 } },
      { name: 'Cabot town', changes: { counted: 1 } },
    ],
  });
  expect(await readPdfText(await downloadReport(organization, secondReport, 'pdf'))).toContain(
    'Estimated loss $8,000 $5,000 +$3,000',
  );
  const workbook = await readWorkbook(await downloadReport(organization, secondReport, 'xlsx'));
  expect(getSheetRows(workbook, 'Totals')).toContainEqual(['Homes: Minor', 0, 1, -1]);
  for (const statement of ['UPDATE reports SET number = 9', 'DELETE FROM report_rows']) {
    await expect(server.pool.query(statement)).rejects.toThrow('immutable');
  }
});

test('reports issued during submissions have consecutive numbers and agree with their street sheets', async () => {
  const organization = await server.createOrganization();
  const results = await Promise.all(
    Array.from({ length: 5 }, () =>
      Promise.all([issueReport(organization), submitAssessment(organization)]),
    ),
  );
  expect(results.map(([report]) => report.number).sort()).toEqual([1, 2, 3, 4, 5]);
  for (const [report] of results) {
    const rows = await readSheetRecords(
      await downloadReport(organization, report, 'xlsx'),
      'Street sheet',
    );
    expect(rows).toHaveLength(report.jurisdiction.totals.counted);
  }
});

test('a repeated request for one number issues one report', async () => {
  const organization = await server.createOrganization();
  const { id } = await issueReport(organization, { number: 1 });
  await expect(issueReport(organization, { number: 1 })).rejects.toMatchObject({
    code: 'version_conflict',
  });
  const { reports } = await organization.admin.client.listReports({
    params: { id: organization.incident.id },
  });
  expect(reports).toMatchObject([{ id, number: 1, changes: null }]);
});

test('municipalities of one name stay apart in the street sheet and in an export', async () => {
  const organization = await server.createOrganization();
  const { admin, municipality } = organization;
  const namesake = await admin.client.createMunicipality({
    body: { ...municipality, county: 'Orange County' },
  });
  for (const [index, { id }] of [municipality, namesake, municipality].entries())
    await submitAssessment(organization, { municipalityId: id, street: `${index + 1} Elm St` });

  const workbook = await readWorkbook(
    await downloadReport(organization, await issueReport(organization), 'xlsx'),
  );
  expect(
    getSheetRows(workbook, 'Street sheet')
      .slice(1)
      .map(([name]) => name),
  ).toEqual([
    'Barre city (Orange County)',
    'Barre city (Washington County)',
    'Barre city (Washington County)',
  ]);
  const rows = readCsv(await downloadExport(organization, { format: 'csv' }));
  expect(rows.map(row => row['Street address'])).toEqual(['2 Elm St', '1 Elm St', '3 Elm St']);
});
