import { EXPORT_FORMATS } from '@aftermark/domain';
import { describe, expect, test } from 'vitest';
import {
  createRevision,
  createWrite,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  listLogEntries,
  readCsv,
  readFeatures,
  readFileText,
  readPdfText,
  readSheetRecords,
} from '../../../test/support/api/exportFiles';
import { submitWithPhotos } from '../../../test/support/api/testPhotos';
import { createCompleteOverrides } from '../../../test/support/data/completeFields';
import { useTestServer } from '../../../test/support/server/useTestServer';

const PERSONAL_TEXT = /Rosa Peña|555-0142|rosa@|HO-004417|Granite|nsured/;
const SPECIAL_NEEDS_TEXT = /Oxygen|Spanish|Special needs|specialNeeds/;

const server = await useTestServer();
const organization = await server.createOrganization();
const { assessor, reviewer, admin } = organization;

const { assessment: home } = await submitWithPhotos(organization, createCompleteOverrides(), [
  'Water line',
]);
const canalStreet = { street: '9 Canal St', lat: 44.3, lng: -72.6 };
await submitAssessment(organization, { ...canalStreet, estimatedLoss: 100 });
await sendWrite(admin, createWrite(organization, { ...canalStreet, estimatedLoss: 1_001 }));
await submitAssessment(organization, { street: '10 Canal St' });
const practice = await submitAssessment(organization, { street: '1 Practice Rd' });
await reviewer.client.setExclusion({ params: { id: practice.id }, body: { reason: 'practice' } });
await sendWrite(
  assessor,
  createRevision(await submitAssessment(organization), { status: 'draft' }),
);

async function listStreets(filters: object, member = reviewer): Promise<unknown[]> {
  const bytes = await downloadExport(organization, { format: 'csv', ...filters }, member);
  return readCsv(bytes).map(row => row['Street address']);
}

describe('records', () => {
  test('are the counted ones by default, so that a column sums to the overview', async () => {
    const rows = readCsv(await downloadExport(organization, { format: 'csv' }));
    const summary = await reviewer.client.getIncidentSummary({ params: { id: home.incidentId } });
    const lossCents = rows.map(row => Math.round(100 * Number(row['Estimated loss ($)'])));
    expect(rows.map(row => row['Street address'])).toEqual([
      '9 Canal St',
      '10 Canal St',
      '112 Orchard Ave',
    ]);
    expect(lossCents.reduce((sum, cents) => sum + cents)).toBe(summary.estimatedLossTotal);
  });

  test.each([
    [{ designation: 'major' }, ['112 Orchard Ave']],
    [{ search: '9 canal street' }, ['9 Canal St']],
    [{ search: "o'neil $1 \\' %" }, []],
    [{ counted: false }, ['9 Canal St', '1 Practice Rd']],
    [{ counted: 'all', search: '9 Canal' }, ['9 Canal St', '9 Canal St']],
    [{ flag: 'no_value' }, ['10 Canal St']],
  ])('follow the filters %j', async (filters, expected) => {
    expect(await listStreets(filters)).toEqual(expected);
  });

  test("of an assessor are only the assessor's own", async () => {
    expect(await listStreets({}, assessor)).toEqual(['10 Canal St', '112 Orchard Ave']);
  });
});

describe.each(EXPORT_FORMATS)('personal data in %s', format => {
  const readExport = async (query: object, member = reviewer): Promise<string> =>
    readFileText(format, await downloadExport(organization, { format, ...query }, member));

  test('is included for a reviewer, with special needs only on request', async () => {
    const text = await readExport({});
    expect(text).toContain('Rosa Peña');
    expect(text).not.toMatch(SPECIAL_NEEDS_TEXT);
    expect(await readExport({ specialNeeds: true })).toContain('Oxygen');
  });

  test('is left out on request, and always for an assessor', async () => {
    for (const text of [
      await readExport({ personalData: false }),
      await readExport({ counted: 'all' }, assessor),
    ]) {
      expect(text).toContain('112 Orchard Ave');
      expect(text).not.toMatch(PERSONAL_TEXT);
      expect(text).not.toMatch(SPECIAL_NEEDS_TEXT);
    }
  });
});

test.each([
  [{ personalData: true }, assessor, 'forbidden'],
  [{ specialNeeds: true }, assessor, 'forbidden'],
  [{ specialNeeds: true, personalData: false }, reviewer, 'validation_failed'],
  [{ timeZone: 'Vermont' }, reviewer, 'validation_failed'],
])('%j is refused, not ignored', async (query, member, code) => {
  await expect(listStreets(query, member)).rejects.toMatchObject({ code });
});

test('XLSX stores numbers and dates as such, and an unknown value as an empty cell', async () => {
  const [, withoutValue, row] = await readSheetRecords(
    await downloadExport(organization, { format: 'xlsx' }),
  );
  expect(withoutValue!['Estimated loss ($)']).toBeUndefined();
  expect(row).toMatchObject({
    'Estimated loss ($)': 94_500.5,
    'Structure value ($)': 210_000,
    'Contents value ($)': 40_000,
    'Damage (%)': 45,
    'Water depth (in)': 30,
    'Dwelling units': 2,
    'GPS accuracy (m)': 5,
    Latitude: 44.2595,
    Longitude: -72.574,
    Photos: 1,
    'Utilities disrupted': 'Electric, Water',
    'Submitted (UTC)': new Date(home.submittedAt!),
  });
});

test('GeoJSON has longitude before latitude, and money in dollars', async () => {
  const features = readFeatures(await downloadExport(organization, { format: 'geojson' }));
  expect(features.at(-1)).toMatchObject({
    id: home.id,
    geometry: { type: 'Point', coordinates: [-72.574, 44.2595] },
    properties: { designation: 'Major', estimatedLossDollars: 94_500.5 },
  });
});

test('the property sheet shows the record and its photos, with personal data by role', async () => {
  const params = { id: home.id };
  const reviewerSheet = await reviewer.client.downloadPropertySheet({ params });
  expect(Buffer.from(reviewerSheet).includes('/DCTDecode')).toBe(true);
  expect(await readPdfText(reviewerSheet)).toMatch(
    /112 Orchard Ave, Apt 2 Major.*\$94,500\.50.*HO-004417.*Rosa Peña.*Water line/,
  );
  expect(await readPdfText(reviewerSheet)).not.toMatch(SPECIAL_NEEDS_TEXT);
  expect(await readPdfText(await assessor.client.downloadPropertySheet({ params }))).not.toMatch(
    PERSONAL_TEXT,
  );

  const teammate = await server.createMember(organization.id, 'assessor');
  await expect(teammate.client.downloadPropertySheet({ params })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test('the log records who exported what', async () => {
  await downloadExport(
    organization,
    { format: 'csv', designation: 'major', specialNeeds: true },
    admin,
  );
  await expect
    .poll(async () => (await listLogEntries(organization))[0], { timeout: 30_000 })
    .toMatchObject({
      userName: admin.user.displayName,
      fileName: expect.stringMatching(/^July Flood assessments \d{4}-\d\d-\d\d\.csv$/),
      filters: { designation: 'major', counted: true },
      recordCount: 1,
      personalData: true,
      specialNeeds: true,
      outcome: 'completed',
    });
});

test('the log is paged without a gap or a repeat', async () => {
  const other = await server.createOrganization();
  for (let count = 0; count < 52; count++) await downloadExport(other, { format: 'csv' });
  const params = { id: other.incident.id };
  const firstPage = await other.admin.client.listExportLog({ params });
  const lastPage = await other.admin.client.listExportLog({
    params,
    query: { cursor: firstPage.cursor! },
  });
  expect(new Set([...firstPage.entries, ...lastPage.entries].map(({ id }) => id)).size).toBe(52);
  expect(lastPage).toMatchObject({ entries: { length: 2 }, cursor: null });
});
