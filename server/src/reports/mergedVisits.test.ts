import { EXPORT_FORMATS, LIMITS } from '@aftermark/domain';
import { describe, expect, test } from 'vitest';
import {
  createWrite,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  readArchive,
  readCsv,
  readFeatures,
  readFileText,
  readPdfText,
  readSheetRecords,
} from '../../../test/support/api/exportFiles';
import { submitWithPhotos } from '../../../test/support/api/testPhotos';
import { useTestServer } from '../../../test/support/server/useTestServer';

const HOUSE = { street: '52 Canal St', lat: 44.26, lng: -72.57, designation: 'major' } as const;
const OWNER = { contactName: 'Rosa Peña', contactPhone: '8025550142' };
const TENANT = {
  contactName: 'Sam Tran',
  contactPhone: '8025550177',
  contactEmail: 'sam@example.org',
};

const server = await useTestServer();

async function createTeam() {
  const organization = await server.createOrganization();
  const teammate = await server.createMember(organization.id, 'assessor');
  return {
    organization,
    teammate,
    client: organization.reviewer.client,
    params: { id: organization.incident.id },
  };
}

describe('a blank second visit keeps the loss, contact and photos of the first', async () => {
  const { organization, teammate, client, params } = await createTeam();
  const { assessment: firstVisit, files } = await submitWithPhotos(
    organization,
    { ...HOUSE, ...OWNER, estimatedLoss: 15_000_000, damageDescription: 'Furnace under water' },
    ['Water line', 'Foundation'],
  );
  const blankVisit = await sendWrite(teammate, createWrite(organization, HOUSE));

  test('in the summary, the count and the report', async () => {
    const expected = { countedTotal: 1, estimatedLossTotal: 15_000_000, noValueCount: 0 };
    expect(await client.getIncidentSummary({ params })).toMatchObject({
      ...expected,
      noValueCount: 0,
      undecidedPropertyCount: 1,
    });
    expect(await client.countAssessments({ params })).toEqual({
      ...expected,
      recordCount: 2,
      propertyCount: 1,
    });
    expect((await client.previewReport({ params })).jurisdiction.totals).toMatchObject({
      major: 1,
      estimatedLoss: 15_000_000,
      duplicates: 1,
    });
  });

  test('in the property list, while the visit list shows each as entered', async () => {
    const query = { incidentId: params.id };
    expect((await client.listProperties({ query })).properties).toMatchObject([
      {
        id: blankVisit.id,
        ...OWNER,
        estimatedLoss: 15_000_000,
        visitCount: 2,
        needsDecision: true,
        photos: firstVisit.photos,
      },
    ]);
    expect((await client.listAssessments({ query })).assessments).toMatchObject([
      { id: blankVisit.id, estimatedLoss: null, photos: [] },
      { id: firstVisit.id, estimatedLoss: 15_000_000 },
    ]);
  });

  test('in CSV, XLSX and GeoJSON', async () => {
    const contact = { 'Contact name': 'Rosa Peña', 'Contact phone': '(802) 555-0142' };
    expect(readCsv(await downloadExport(organization, { format: 'csv' }))).toMatchObject([
      { ...contact, 'Estimated loss ($)': '150000.00', Photos: '2', Visits: '2' },
    ]);
    expect(
      await readSheetRecords(await downloadExport(organization, { format: 'xlsx' })),
    ).toMatchObject([{ ...contact, 'Estimated loss ($)': 150_000, Photos: 2, Visits: 2 }]);
    expect(readFeatures(await downloadExport(organization, { format: 'geojson' }))).toMatchObject([
      { properties: { contactName: 'Rosa Peña', estimatedLossDollars: 150_000, photoCount: 2 } },
    ]);
  });

  test('in the PDF list, and in the property sheet of either visit', async () => {
    expect(await readPdfText(await downloadExport(organization, { format: 'pdf' }))).toMatch(
      /\$150,000.*52 Canal St.*Rosa Peña \(802\) 555-0142.*\$150,000/,
    );
    for (const { id } of [firstVisit, blankVisit]) {
      expect(await readPdfText(await client.downloadPropertySheet({ params: { id } }))).toMatch(
        /\$150,000.*Rosa Peña.*Major · Primary.*Water line.*Foundation/,
      );
    }
  });

  test('in the ZIP', async () => {
    const archive = await readArchive(await downloadExport(organization, { format: 'zip' }));
    const index = readCsv(archive.get('index.csv')!);
    expect(index.map(row => archive.get(row.File!))).toEqual(files);
    expect(index[0]).toMatchObject({ 'Record ID': blankVisit.id, 'Visit ID': firstVisit.id });
  });

  test("but the second visit's assessor gets none of them", async () => {
    const texts = [
      await readPdfText(
        await teammate.client.downloadPropertySheet({ params: { id: blankVisit.id } }),
      ),
    ];
    for (const format of EXPORT_FORMATS)
      texts.push(
        await readFileText(format, await downloadExport(organization, { format }, teammate)),
      );
    for (const text of texts) {
      expect(text).toContain('52 Canal St');
      expect(text).not.toMatch(/150,?000|Rosa|Furnace|Water line/);
    }
    expect(
      readCsv(await downloadExport(organization, { format: 'csv', search: 'Rosa' }, teammate)),
    ).toEqual([]);
  });
});

describe('the needs and contacts of two visits', async () => {
  const { organization, teammate, client, params } = await createTeam();
  await submitAssessment(organization, { ...HOUSE, ...TENANT, specialNeedsCategories: ['oxygen'] });
  await submitAssessment(organization, { ...HOUSE, specialNeedsCategories: ['dialysis'] });
  const primary = await sendWrite(
    teammate,
    createWrite(organization, {
      ...HOUSE,
      contactName: OWNER.contactName,
      utilities: ['electric'],
    }),
  );

  test('make one urgent follow-up entry, with each contact whole', async () => {
    expect((await client.listFollowUpEntries({ params })).entries).toMatchObject([
      {
        id: primary.id,
        isUrgent: true,
        utilities: ['electric'],
        specialNeedsCategories: ['oxygen', 'dialysis'],
        contacts: [{ contactName: 'Rosa Peña', contactPhone: null }, TENANT],
      },
    ]);
    expect(await client.getIncidentSummary({ params })).toMatchObject({
      specialNeedsCount: 1,
      specialNeedsWithoutPowerCount: 1,
    });
  });

  test("are found by any contact's name", async () => {
    expect((await client.listProperties({ query: { search: 'tran' } })).properties).toMatchObject([
      { id: primary.id },
    ]);
  });

  test.each([...EXPORT_FORMATS, 'sheet'] as const)('are in the %s as disclosed', async format => {
    const readText = async (query: object): Promise<string> =>
      format === 'sheet'
        ? readPdfText(await client.downloadPropertySheet({ params: { id: primary.id }, query }))
        : readFileText(format, await downloadExport(organization, { format, ...query }));

    const fullText = await readText({ specialNeeds: true });
    expect(fullText).toMatch(/Rosa Peña.*Sam Tran.{1,60}\(802\) 555-0177/);
    expect(fullText).toMatch(/Oxygen, Dialysis/);
    expect(await readText({})).not.toMatch(/Oxygen|Dialysis/);
    expect(await readText({ personalData: false })).not.toMatch(/Rosa|Sam Tran|555-0177|sam@/);
  });

  test('stay in follow-up when the property has no damage', async () => {
    await client.setExclusion({ params: { id: primary.id }, body: { reason: 'no_damage' } });
    expect(await client.getIncidentSummary({ params })).toMatchObject({
      countedTotal: 0,
      specialNeedsCount: 1,
    });
    expect((await client.listFollowUpEntries({ params })).entries).toMatchObject([
      { isUrgent: true, contacts: { length: 2 } },
    ]);
  });
});

describe('three contacts, two of them of one visit', async () => {
  const { organization, client, params } = await createTeam();
  await submitAssessment(organization, {
    ...HOUSE,
    ...TENANT,
    contactPhone: '8025550177 x4471',
    temporaryLocation: 'Hilltop Motel',
  });
  const { id } = await submitAssessment(organization, {
    ...HOUSE,
    ...OWNER,
    secondContactName: 'Lee Okafor',
    secondContactPhone: '802-555-0199 ext. 9904',
  });

  test('are listed once each by the property and the search', async () => {
    const { contacts, temporaryLocation } = await client.getProperty({ params: { id } });
    expect(contacts.map(contact => contact.contactName)).toEqual([
      'Rosa Peña',
      'Lee Okafor',
      'Sam Tran',
    ]);
    expect(temporaryLocation).toBe('Hilltop Motel');
    for (const search of ['okafor', 'tran']) {
      const query = { incidentId: params.id, search };
      expect((await client.listProperties({ query })).properties).toMatchObject([{ id }]);
    }
  });

  test.each(EXPORT_FORMATS)('are in the %s with their extensions, as disclosed', async format => {
    const readText = async (personalData: boolean) =>
      readFileText(format, await downloadExport(organization, { format, personalData }));
    expect(await readText(true)).toMatch(/Rosa Peña.*Lee Okafor.*9904.*Sam Tran.*4471/s);
    expect(await readText(false)).not.toMatch(/Okafor|555-01|extension|Motel/i);
  });
});

test("merged notes stay within Excel's cell limit, and are whole in the CSV", async () => {
  const { organization } = await createTeam();
  for (const letter of 'abcd')
    await submitAssessment(organization, {
      ...HOUSE,
      damageDescription: letter.repeat(LIMITS.noteLength),
    });
  const findNote = (row: object): string =>
    Object.values(row).find(cell => String(cell).startsWith('d'.repeat(50)));

  const [sheetRow] = await readSheetRecords(await downloadExport(organization, { format: 'xlsx' }));
  const [csvRow] = readCsv(await downloadExport(organization, { format: 'csv' }));
  expect(findNote(sheetRow!)).toHaveLength(32_767);
  expect(findNote(sheetRow!)).toContain('The CSV export has the full text.');
  expect(findNote(csvRow!).replaceAll('\n', '')).toHaveLength(4 * LIMITS.noteLength);
});
