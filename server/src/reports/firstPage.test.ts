import { LIMITS } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import {
  createWrite,
  sendWrites,
  type TestWrite,
} from '../../../test/support/api/assessmentWrites';
import {
  downloadExport,
  downloadReport,
  issueReport,
  readFormattedSheets,
  readPdfText,
} from '../../../test/support/api/exportFiles';
import type { TestOrganization } from '../../../test/support/server/testServer';
import { useTestServer } from '../../../test/support/server/useTestServer';

const server = await useTestServer();

async function createSurvey(overrides: Partial<TestWrite>[]) {
  const organization = await server.createOrganization();
  await sendWrites(
    organization.assessor,
    overrides.map(fields => createWrite(organization, fields)),
  );
  return { ...organization, params: { id: organization.incident.id } };
}

async function issueDocuments(organization: TestOrganization, body = {}) {
  const report = await issueReport(organization, body);
  const { text } = await extractText(
    new Uint8Array(await downloadReport(organization, report, 'pdf')),
  );
  const pages = text.map(page => page.replace(/\s+/g, ' '));
  const sheets = await readFormattedSheets(await downloadReport(organization, report, 'xlsx'));
  return {
    firstPage: pages[0]!,
    pdfText: pages.join(' '),
    sheetNames: sheets.map(([name]) => name),
    sheetLines: sheets.flatMap(([, lines]) => lines),
  };
}

async function reportPhone(member: TestOrganization['assessor'], counts = {}, lastSyncAt?: Date) {
  const id = randomUUID();
  const device = { model: 'Pixel 8', appVersion: '1.1.0' };
  await member.client.reportDevice({
    params: { id },
    body: { ...device, draftCount: 0, unsentAssessmentCount: 0, unsentPhotoCount: 0, ...counts },
  });
  if (lastSyncAt)
    await server.pool.query('UPDATE devices SET last_sync_at = $2 WHERE id = $1', [id, lastSyncAt]);
}

test('30 uninsured Destroyed homes with no percent are over the SBA threshold', async () => {
  const survey = await createSurvey(
    Array(30).fill({ designation: 'destroyed', floodInsured: 'no' }),
  );
  const { firstPage, sheetLines } = await issueDocuments(survey);
  expect(firstPage).toContain('SBA estimate 30 Over the threshold of 25.');
  expect(sheetLines).toContain('40% or more, uninsured | 30 as #,##0');
});

test('13 Destroyed homes without values are "Not estimated", and no table is empty', async () => {
  const survey = await createSurvey(Array(13).fill({ designation: 'destroyed' }));
  const { pdfText, sheetLines, sheetNames } = await issueDocuments(survey);
  const listText = await readPdfText(await downloadExport(survey, { format: 'pdf' }));

  expect(pdfText).toContain('Barre city 0 0 0 13 13 Not estimated 0 of 13');
  expect(listText).toContain('Not estimated 13 properties have no value');
  expect(pdfText + listText).not.toContain('$0');
  expect(sheetLines.join()).toContain('Not estimated | 0 of 13');
  expect(sheetLines.join()).not.toContain('"$"');
  expect(pdfText).not.toMatch(/Uncategorized|Per-capita|not being a primary residence/);
  expect(sheetNames.join()).not.toMatch(/Public damage|Non-primary/);
});

test('a partial sum states how many properties it covers', async () => {
  const survey = await createSurvey([{ estimatedLoss: 500_000 }, {}, {}]);
  const listText = await readPdfText(await downloadExport(survey, { format: 'pdf' }));
  for (const text of [(await issueDocuments(survey)).firstPage, listText])
    expect(text).toContain('$5,000 Covers 1 of 3 properties');
});

test('99.97% of the indicator is 99.9% in the PDF and in the workbook', async () => {
  const survey = await createSurvey([
    { structureType: 'public_infrastructure', estimatedLoss: 4_718_584 },
  ]);
  const body = { population: 10_000, perCapitaIndicator: 472 };
  await survey.admin.client.updateIncident({ params: survey.params, body });
  const { firstPage, pdfText, sheetLines } = await issueDocuments(survey);

  expect(firstPage).toContain('99.9% of the indicator: $4.71 per resident against $4.72.');
  expect(pdfText.match(/(99|100)(\.\d)?%/g)).toEqual(['99.9%', '99.9%']);
  expect(sheetLines).toContainEqual(
    expect.stringMatching(/^Percent of indicator \| 0\.9990*1? as 0\.0%$/),
  );
});

test('public sites without values give no percent of the indicator', async () => {
  const survey = await createSurvey([{ structureType: 'public_infrastructure' }]);
  const body = { population: 100, perCapitaIndicator: 472 };
  await survey.admin.client.updateIncident({ params: survey.params, body });
  expect((await issueDocuments(survey)).sheetLines).toContain(
    'Percent of indicator | Not estimated',
  );
});

test('unsent work and silent phones are stated in the preview and in both documents', async () => {
  const survey = await createSurvey([{}]);
  const { assessor, admin, reviewer, params } = survey;
  await reportPhone(assessor, { unsentAssessmentCount: 99 }, new Date('2023-01-01'));
  await reportPhone((await server.createOrganization()).assessor, { unsentAssessmentCount: 99 });
  expect((await issueDocuments(survey)).firstPage).not.toContain('incomplete');

  await reportPhone(assessor, {
    unsentAssessmentCount: 3,
    unsentPhotoCount: 5,
    unsentOutcomeCount: 12,
  });
  await reportPhone(admin, {}, new Date('2024-07-11'));

  expect((await reviewer.client.previewReport({ params })).unsyncedPhones).toMatchObject([
    { userName: assessor.user.displayName, unsentAssessmentCount: 3, isOverdue: false },
    { userName: admin.user.displayName, isOverdue: true },
  ]);
  const { firstPage, sheetLines } = await issueDocuments(survey);
  const expected =
    '1 phone reported unsent work: 3 assessments, 5 photos, 12 marked addresses. 1 phone has not synced for over 4 hours.';
  expect(firstPage).toContain(expected);
  expect(sheetLines).toContain(expected);
});

test('the narrative and the callback contact stay text, and the contact is offered again', async () => {
  const survey = await createSurvey([{}]);
  const narrative = '=SUM(A1:A9) <b>Peña</b> & (Đặng) \\N\nSecond line';
  const body = { narrative, callbackName: '@EOC', callbackPhone: '802-555-0142 x11' };
  const { firstPage, sheetLines } = await issueDocuments(survey, body);

  expect(firstPage).toContain(narrative.replace('\n', ' '));
  expect(firstPage).toContain('@EOC (802) 555-0142 ext. 11');
  expect(sheetLines).toContain(narrative);
  expect(sheetLines).toContain('Call back | @EOC, (802) 555-0142 ext. 11');
  expect(await survey.reviewer.client.previewReport({ params: survey.params })).toMatchObject({
    callbackName: '@EOC',
    callbackPhone: '8025550142x11',
  });
});

test('the longest narrative fits on the first page, and invalid input issues nothing', async () => {
  const survey = await createSurvey([{}]);
  await reportPhone(survey.assessor, { unsentAssessmentCount: 3 });
  const narrative = `${'The river crested. '.repeat(50).slice(0, LIMITS.reportNarrativeLength - 1)}!`;
  for (const body of [{ narrative: `${narrative}!` }, { callbackPhone: '555-0142' }])
    await expect(issueReport(survey, body)).rejects.toMatchObject({ statusCode: 422 });

  expect((await issueDocuments(survey, { narrative, number: 1 })).firstPage).toContain(narrative);
});

test('a stray position is left off the map, which says so', async () => {
  const houses = Array.from({ length: 24 }, (_, index) => ({
    lat: 44.2 + index / 1_000,
    lng: -72.5,
  }));
  const { firstPage } = await issueDocuments(await createSurvey([...houses, { lat: 1, lng: 1 }]));
  expect(firstPage).toContain('1 property lies outside this map.');
  expect(firstPage).toMatch(/\d ft /);
});
