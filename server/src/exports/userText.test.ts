import { LIMITS } from '@aftermark/domain';
import excel from 'exceljs';
import { expect, test } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  downloadReport,
  issueReport,
  readCsv,
  readFeatures,
  readPdfText,
  readSheetRecords,
  readWorkbook,
} from '../../../test/support/api/exportFiles';
import { useTestServer } from '../../../test/support/server/useTestServer';

const FORMULAS = ['=SUM(A1:A9)', '+1+1', '-2+3', '@SUM(A1)'];
const VIETNAMESE_NAME = 'Nguyễn Thị Phượng';
const REMARKS = 'Said "no",\tthen left;\nC:\\new \\N <b>&</b> (2x4) -> porch';

const server = await useTestServer();
const organization = await server.createOrganization();
const { admin, reviewer, incident, municipality } = organization;
await admin.client.updateIncident({
  params: { id: incident.id },
  body: { name: '=Peña "Flood"\r\nX-Test: 1/../a' },
});
await admin.client.updateMunicipality({
  params: { id: municipality.id },
  body: { name: '@Cañon City' },
});
const record = await submitAssessment(organization, {
  street: '1 Đặng Peña Ave',
  postalCode: '07030',
  contactName: VIETNAMESE_NAME,
  damageDescription: REMARKS,
});
for (const street of FORMULAS)
  await submitAssessment(organization, { street, designation: 'major' });
const report = await issueReport(organization);

async function readSheetText(overrides: object): Promise<string> {
  const other = await server.createOrganization();
  const { id } = await submitAssessment(other, overrides);
  return readPdfText(await other.reviewer.client.downloadPropertySheet({ params: { id } }));
}

test('ZIP 07030 and "Peña" survive in XLSX; CSV has a byte order mark', async () => {
  const expected = {
    'Street address': '1 Đặng Peña Ave',
    'ZIP code': '07030',
    'Contact name': VIETNAMESE_NAME,
    Remarks: REMARKS,
  };
  const xlsx = await downloadExport(organization, { format: 'xlsx', designation: 'minor' });
  expect(await readSheetRecords(xlsx)).toMatchObject([expected]);
  expect((await readWorkbook(xlsx)).worksheets[0]!.getCell('D2')).toMatchObject({
    value: '07030',
    numFmt: '@',
  });

  const csv = await downloadExport(organization, { format: 'csv', designation: 'minor' });
  expect([...csv.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(readCsv(csv)).toMatchObject([expected]);
});

test('CSV escapes a formula and leaves a negative number alone', async () => {
  const rows = readCsv(await downloadExport(organization, { format: 'csv', designation: 'major' }));
  expect(rows.map(row => row['Street address']).sort()).toEqual(
    FORMULAS.map(text => `'${text}`).sort(),
  );
  expect(rows[0]).toMatchObject({
    Municipality: "'@Cañon City",
    Longitude: expect.stringMatching(/^-72\.\d+$/),
  });
});

test('a workbook stores a formula as unchanged text', async () => {
  for (const bytes of [
    await downloadExport(organization, { format: 'xlsx' }),
    await downloadReport(organization, report, 'xlsx'),
  ]) {
    const cells: excel.Cell[] = [];
    (await readWorkbook(bytes)).eachSheet(sheet =>
      sheet.eachRow(row => row.eachCell(cell => cells.push(cell))),
    );
    expect(cells.map(cell => cell.value)).toEqual(
      expect.arrayContaining([...FORMULAS, '@Cañon City', '07030']),
    );
    expect(cells.map(cell => cell.type)).not.toContain(excel.ValueType.Formula);
  }
});

test('a character that XML forbids does not corrupt the workbook', async () => {
  const other = await server.createOrganization();
  await submitAssessment(other, { damageDescription: 'a\uffffb' });
  expect(await readSheetRecords(await downloadExport(other, { format: 'xlsx' }))).toMatchObject([
    { Remarks: 'a\ufffdb' },
  ]);
});

test('GeoJSON holds the text unchanged', async () => {
  const features = readFeatures(await downloadExport(organization, { format: 'geojson' }));
  expect(features.flatMap(({ properties }) => Object.values(properties))).toEqual(
    expect.arrayContaining([...FORMULAS, VIETNAMESE_NAME, REMARKS, '07030']),
  );
});

test('each PDF prints accents, Vietnamese and markup as typed', async () => {
  const sheetText = await readPdfText(
    await reviewer.client.downloadPropertySheet({ params: { id: record.id } }),
  );
  expect(sheetText).toContain(VIETNAMESE_NAME);
  expect(sheetText).toContain(REMARKS.replace(/\s/g, ' '));
  for (const bytes of [
    await downloadExport(organization, { format: 'pdf' }),
    await downloadReport(organization, report, 'pdf'),
  ]) {
    const text = await readPdfText(bytes);
    for (const expected of [...FORMULAS, '1 Đặng Peña Ave 07030']) expect(text).toContain(expected);
  }
});

test('a PDF composes decomposed accents, and marks the characters that its font lacks', async () => {
  const text = await readSheetText({ contactName: `${VIETNAMESE_NAME.normalize('NFD')} 王🏠` });
  expect(text).toContain(`${VIETNAMESE_NAME} □□`);
  expect(text).toContain('□ marks a character that this document cannot print');
});

test('a PDF truncates no text of the maximum length', async () => {
  const text = await readSheetText({
    street: 'Ж'.repeat(LIMITS.streetLength),
    damageDescription: 'ю\n'.repeat(LIMITS.noteLength / 2),
  });
  expect(text.match(/Ж/g)).toHaveLength(LIMITS.streetLength);
  expect(text.match(/ю/g)).toHaveLength(LIMITS.noteLength / 2);
});

test("an incident's name stays text in the file name header", async () => {
  const response = await fetch(`${server.url}/reports/${report.id}?format=xlsx`, {
    headers: { authorization: `Bearer ${reviewer.token}` },
  });
  await response.arrayBuffer();
  expect(response.headers.has('x-test')).toBe(false);
  expect(decodeURIComponent(response.headers.get('content-disposition')!)).toMatch(
    /^attachment; .*filename\*=UTF-8''Peña Flood X-Test 1 a Initial Damage Assessment 1\.xlsx$/,
  );
});
