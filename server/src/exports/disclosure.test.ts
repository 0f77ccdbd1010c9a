import { describe, expect, test } from 'vitest';
import { importRows } from '../../../test/support/api/addressFiles';
import { sendReview, submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  createOutcome,
  getPointIdsByAddress,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import {
  downloadExport,
  listLogEntries,
  readCsv,
  readFileText,
  readPdfText,
} from '../../../test/support/api/exportFiles';
import { sendExclusion } from '../../../test/support/api/properties';
import { attachPhoto, submitWithPhotos } from '../../../test/support/api/testPhotos';
import { useTestServer } from '../../../test/support/server/useTestServer';

const FILE_QUERIES = [
  { format: 'csv' },
  { format: 'xlsx' },
  { format: 'geojson' },
  { format: 'zip' },
  { format: 'pdf', layout: 'packet' },
  { format: 'csv', layout: 'fema_ia' },
  { format: 'geojson', layout: 'fema_ia' },
] as const;
const FREE_TEXT = /Alvarez|dialysis/;
const REVIEW_COMMENT = 'Add a photo of the water line.';

const server = await useTestServer();

describe('free text', async () => {
  const organization = await server.createOrganization();
  const { assessor, reviewer, incident } = organization;
  const { assessment } = await submitWithPhotos(
    organization,
    {
      street: '4 Mill St',
      damageDescription: 'Mrs. Alvarez needs dialysis.',
      environmentalIssues: ['other'],
      environmentalNote: 'Spilled dialysis fluid',
      contactName: 'Inez Alvarez',
    },
    ['Mrs. Alvarez on her porch'],
  );
  await attachPhoto(organization.admin, assessment, { caption: 'Her dialysis machine' });
  await sendReview(reviewer, assessment, 'return');
  const readSheet = async (query: object, { client } = reviewer) =>
    readPdfText(await client.downloadPropertySheet({ params: { id: assessment.id }, query }));

  test.each(FILE_QUERIES)('is in %j only with personal data', async query => {
    const readExport = async (overrides: object, member = reviewer) =>
      readFileText(
        query.format,
        await downloadExport(organization, { ...query, ...overrides }, member),
      );
    expect(await readExport({})).toContain('Mrs. Alvarez needs dialysis.');
    for (const text of [
      await readExport({ personalData: false }),
      await readExport({}, assessor),
    ]) {
      expect(text).toContain('4 Mill St');
      expect(text).not.toMatch(FREE_TEXT);
    }
  });

  test('is in a property sheet only with personal data', async () => {
    expect(await readSheet({})).toMatch(/needs dialysis.*on her porch.*Her dialysis machine/);
    for (const text of [await readSheet({ personalData: false }), await readSheet({}, assessor)]) {
      expect(text).toContain('Without contact, insurance or special-needs data');
      expect(text).not.toMatch(FREE_TEXT);
      expect(text).not.toContain(REVIEW_COMMENT);
    }
  });

  test("of a reviewer is left out of a resident's copy that has her own details", async () => {
    expect(await readSheet({})).toContain(REVIEW_COMMENT);
    const text = await readSheet({ reviewComments: false });
    expect(text).toContain('Inez Alvarez');
    expect(text).not.toContain(REVIEW_COMMENT);
    await expect(readSheet({ reviewComments: true }, assessor)).rejects.toMatchObject({
      code: 'forbidden',
    });
    await expect(readSheet({ reviewComments: true, personalData: false })).rejects.toMatchObject({
      code: 'validation_failed',
    });
  });

  test('of a search is named in a PDF only with personal data', async () => {
    const readList = async (personalData: boolean) =>
      readPdfText(
        await downloadExport(organization, { format: 'pdf', search: 'Alvarez', personalData }),
      );
    expect(await readList(true)).toContain('“Alvarez”');
    const text = await readList(false);
    expect(text).toMatch(/A search, whose text is left out.*4 Mill St/);
    expect(text).not.toMatch(FREE_TEXT);
  });

  test('of an outcome is in an address list only with personal data, as the log says', async () => {
    await importRows(organization, [{ street: '6 Mill St', eastM: 0 }]);
    const pointId = (await getPointIdsByAddress(reviewer)).get('6 Mill St')!;
    await sendOutcomes(assessor, incident, [
      createOutcome(pointId, { outcome: 'inaccessible', note: 'Away for dialysis' }),
    ]);
    for (const personalData of [true, false]) {
      const bytes = await reviewer.client.exportCoverageAddresses({
        params: { id: incident.id },
        query: { format: 'csv', personalData },
      });
      expect(readCsv(bytes)).toMatchObject([{ Reason: personalData ? 'Away for dialysis' : '' }]);
      expect((await listLogEntries(organization))[0]).toMatchObject({ personalData });
    }
  });
});

describe('the special-needs filter', async () => {
  const organization = await server.createOrganization();
  const flag = 'special_needs';
  const submitHousehold = (street: string, position = {}) =>
    submitAssessment(organization, {
      street,
      ...position,
      specialNeeds: true,
      specialNeedsCategories: ['oxygen'],
    });
  const position = { lat: 44.3, lng: -72.6 };
  await submitHousehold('1 Elm St', position);
  await submitAssessment(organization, { street: '1 Elm St', ...position });
  await sendExclusion(organization.reviewer, await submitHousehold('2 Elm St'), 'no_damage');
  await sendExclusion(organization.reviewer, await submitHousehold('3 Practice Rd'), 'practice');
  await submitAssessment(organization, { street: '4 Oak St' });

  test.each([...FILE_QUERIES, { format: 'pdf' } as const])(
    'gives every household in %j, and is logged as special-needs data',
    async query => {
      const bytes = await downloadExport(organization, { ...query, flag, personalData: false });
      const text = await readFileText(query.format, bytes);
      expect(text).toMatch(/1 Elm St.*2 Elm St/s);
      expect(text).not.toMatch(/Practice Rd|Oak St|Oxygen|Without contact/);
      if (query.format === 'pdf')
        expect(text).toContain('Contains personal and special-needs data');
      expect((await listLogEntries(organization))[0]).toMatchObject({
        fileName: expect.stringContaining('special-needs'),
        recordCount: 2,
        specialNeeds: true,
      });
    },
  );

  test('gives only damaged properties with counted=true', async () => {
    const bytes = await downloadExport(organization, { format: 'csv', flag, counted: true });
    expect(readCsv(bytes)).toMatchObject([{ 'Street address': '1 Elm St' }]);
  });

  test('is refused for an assessor', async () => {
    await expect(
      downloadExport(organization, { format: 'csv', flag }, organization.assessor),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});
