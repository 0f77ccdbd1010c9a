import { randomUUID } from 'node:crypto';
import { sendReview, submitAssessment } from '../../support/api/assessmentWrites';
import { issueReport, readCsv, readPdfText, readSheetRecords } from '../../support/api/exportFiles';
import { createCompleteOverrides } from '../../support/data/completeFields';
import {
  expectAccessible,
  getBodyRows,
  getSidebarLink,
  selectMenuItem,
  submitLikelyPair,
  waitForLiveConnection,
} from '../support/dashboard';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const MARKUP_STREET = '7 <b>Elm</b> & <i>Oak St';

test('previews, checks, issues and downloads a report', async ({ organization, openDashboard }) => {
  await submitLikelyPair(organization);
  await submitAssessment(organization, { street: MARKUP_STREET, estimatedLoss: 1_200_000 });
  await submitAssessment(organization, { street: MARKUP_STREET, unit: 'Apt 2' });
  const page = await openDashboard(organization.reviewer);
  await page.getByRole('link', { name: 'Issue report' }).click();

  await expect(getBodyRows(page, 'Summary').last().getByRole('cell')).toHaveText([
    'Total',
    '0',
    '2',
    '1',
    '0',
    '3',
    '$12,000',
    '1 of 3',
    '0',
  ]);
  await expect(page.getByRole('region', { name: 'Before you issue' }).getByRole('link')).toHaveText(
    [
      /52 Canal St.*Counted as Major, also recorded as Minor/,
      new RegExp(`${MARKUP_STREET}.*as a whole and as 1 unit`),
    ],
  );
  await expectAccessible(page);

  await getButton(page, 'Issue report').click();
  await expect(page.getByRole('dialog')).toContainText('2 properties may be miscounted');
  await expectAccessible(page);
  await getButton(page, 'Issue report 1').click();
  await expect(getBodyRows(page, 'Issued reports')).toHaveText([/Report 1.*\$12,000/]);
  await expectAccessible(page);

  const pdf = await downloadFile(page.getByRole('button', { name: 'Download report 1 as PDF' }));
  expect(pdf.name).toBe('July Flood Initial Damage Assessment 1.pdf');
  expect(await readPdfText(pdf.bytes)).toContain(MARKUP_STREET);
  const workbook = await downloadFile(
    page.getByRole('button', { name: 'Download report 1 as Excel' }),
  );
  expect(await readSheetRecords(workbook.bytes, 'Street sheet')).toHaveLength(3);

  await page.getByRole('tab', { name: 'Next report' }).click();
  await waitForLiveConnection(page);
  await submitAssessment(organization, { designation: 'destroyed' });
  await expect(page.getByRole('region', { name: 'Totals' })).toContainText(
    'Destroyed1 home+1 since report 1',
  );

  await page.getByRole('combobox', { name: 'Municipality' }).selectOption('Barre city');
  await expect(page.getByRole('table', { name: 'By municipality' })).toBeHidden();
  await expect(page).toHaveURL(new RegExp(organization.municipality.id));
});

test('refuses a report number that a colleague has issued meanwhile', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, 'reports?tab=issued');
  await expect(page.getByText('No reports issued yet')).toBeVisible();
  await getButton(page, 'Issue report').click();
  await page.getByLabel('Situation').fill('The river has crested.');
  await issueReport(organization);

  await getButton(page, 'Issue report 1').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'The next report is number 2',
  );
  await getButton(page, 'Cancel').click();
  await expect(getBodyRows(page, 'Issued reports')).toHaveCount(1);

  await getButton(page, 'Issue report').click();
  await expect(page.getByLabel('Situation')).toHaveValue('The river has crested.');
});

test('after a restore, shows a notice until it is dismissed, and asks for the last number sent', async ({
  server,
  organization: { id, admin, reviewer },
  openDashboard,
}) => {
  await server.pool.query(
    `INSERT INTO restores (org_id, complete_until, incident_ids) VALUES ($1, '2024-07-11T14:05Z', '{}')`,
    [id],
  );
  const page = await openDashboard(reviewer, 'reports', { timezoneId: 'America/New_York' });
  const notice = page.getByRole('note').filter({ hasText: 'restored or moved' });
  await expect(notice).toContainText(/between Jul 11, 2024, 10:05\sAM and/);
  await expect(notice.getByRole('button')).toHaveText(['What to redo']);
  await getButton(page, 'What to redo').click();
  await expect(page.getByRole('dialog')).toContainText('Repeat deactivations');
  await getButton(page, 'Done').click();
  await waitForLiveConnection(page);

  const adminPage = await openDashboard(admin, 'team');
  await getButton(adminPage, 'Dismiss').click();
  await getButton(adminPage, 'Dismiss for everyone').click();
  await expect(notice).toBeHidden();

  await getButton(page, 'Issue report').click();
  await page.getByLabel('Last report number sent').press('Enter');
  await expect(page.getByRole('dialog')).toContainText('Enter a number from 0 to 100.');
  await page.getByLabel('Last report number sent').fill('2');
  await getButton(page, 'Issue report 3').click();
  await expect(getBodyRows(page, 'Issued reports')).toHaveText([/Report 3/]);
});

test('after a restore, lists a deleted record that was approved, until it is excluded', async ({
  server,
  organization,
  openDashboard,
}) => {
  const { id, assessor, reviewer } = organization;
  const record = await submitAssessment(organization, { street: '7 Elm St' });
  await server.pool.query(
    `INSERT INTO restores (org_id, complete_until, incident_ids) VALUES ($1, now(), '{}')`,
    [id],
  );
  await sendReview(reviewer, record, 'approve');
  const page = await openDashboard(reviewer, 'reports');
  await waitForLiveConnection(page);

  await assessor.client.reportLostDeletion({ params: { id: record.id } });

  await getButton(page, 'Show the list').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog).toContainText(`7 Elm St, deleted by ${assessor.user.displayName}`);
  await dialog.getByRole('link', { name: '7 Elm St' }).click();
  await selectMenuItem(page, 'More actions', 'Exclude: Practice record');
  await expect(page.getByText('Left out of the totals: Practice record')).toBeVisible();
  await expect(page.getByText('1 deleted assessment came back.')).toBeHidden();
});

test('warns of unsent work, and prints the narrative and the callback contact', async ({
  organization,
  openDashboard,
}) => {
  const { assessor, reviewer } = organization;
  await submitAssessment(organization, { designation: 'destroyed' });
  const page = await openDashboard(reviewer, 'reports');
  await expect(page.getByRole('link', { name: 'Estimated loss Not estimated' })).toBeVisible();
  const counts = { draftCount: 0, unsentAssessmentCount: 3, unsentPhotoCount: 0 };
  await assessor.client.reportDevice({
    params: { id: randomUUID() },
    body: { model: 'Pixel 8', appVersion: '1.1.0', ...counts },
  });

  await getButton(page, 'Issue report').click();
  await expect(page.getByRole('dialog')).toContainText('reported unsent work: 3 assessments');
  await page.getByLabel('Situation').fill('Route 12 is <b>closed</b>.');
  await page.getByLabel('Callback phone').fill('555-0142');
  await getButton(page, 'Issue report 1').click();
  await expect(page.getByRole('dialog')).toContainText('Enter a 10-digit phone number');
  await page.getByLabel('Callback phone').fill('802 555 0142');
  await getButton(page, 'Issue report 1').click();

  await expect(getBodyRows(page, 'Issued reports')).toHaveText([/Report 1.*Not estimated/]);
  const pdf = await downloadFile(getButton(page, 'Download report 1 as PDF'));
  expect(await readPdfText(pdf.bytes)).toMatch(/\(802\) 555-0142.*Route 12 is <b>closed<\/b>\./);
  await page.getByRole('tab', { name: 'Next report' }).click();
  await getButton(page, 'Show phones').click();
  await expect(getBodyRows(page, 'Phones to sync')).toContainText([assessor.user.displayName]);
  await getButton(page, 'Issue report').click();
  await expect(page.getByLabel('Callback phone')).toHaveValue('(802) 555-0142');
  await expect(page.getByLabel('Situation')).toBeEmpty();
});

test("exports the list's filters, states the personal data and logs each download", async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  await submitAssessment(organization, createCompleteOverrides({ designation: 'minor' }));
  const page = await openDashboard(organization.reviewer, 'properties?designation=minor');
  const dialog = page.getByRole('dialog', { name: 'Export properties' });

  await getButton(page, 'Export').click();
  await expect(dialog).toContainText('1 counted property · July Flood · Minor');
  await expect(dialog).toContainText('This file holds personal data');
  await expectAccessible(page);
  await dialog.getByLabel('Include special needs').check();
  const workbook = await downloadFile(getButton(dialog, 'Download'));
  expect(await readSheetRecords(workbook.bytes)).toMatchObject([
    { 'Contact name': 'Rosa Peña', 'Special needs categories': 'Oxygen, Language' },
  ]);

  await getButton(page, 'Export').click();
  await dialog.getByRole('radio', { name: 'CSV', exact: true }).click();
  await dialog.getByLabel('List each visit instead').check();
  await dialog.getByLabel('Include contact and insurance details').uncheck();
  await expect(dialog).toContainText('Personal details are left out');
  const rows = readCsv((await downloadFile(getButton(dialog, 'Download'))).bytes);
  expect(rows).toMatchObject([{ Counted: 'No' }, { Counted: 'Yes' }]);
  expect(rows[1]).not.toHaveProperty('Contact name');

  await getSidebarLink(page, 'Reports').click();
  await page.getByRole('tab', { name: 'Export log' }).click();
  await expect(getBodyRows(page, 'Export log')).toHaveText([
    /\.csv2 records · Minor.*Left outCompleted/,
    /\.xlsx1 counted property · Minor.*special needsCompleted/,
  ]);
  await expectAccessible(page);
});

test('the export dialog stays open with a message when the server is unreachable', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer, 'reports');
  await getButton(page, 'Export').click();
  await expect(page.getByRole('dialog')).toContainText('0 counted properties');
  await page.context().setOffline(true);
  await getButton(page, 'Download').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Check your connection');
});
