import { submitAssessment } from '../../support/assessmentWrites';
import { createCompleteOverrides } from '../../support/completeFields';
import { issueReport, readCsv, readPdfText, readSheetRecords } from '../../support/exportFiles';
import {
  expectAccessible,
  getBodyRows,
  getSidebarLink,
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

  const pdf = await downloadFile(page.getByRole('link', { name: 'Download report 1 as PDF' }));
  expect(pdf.name).toBe('July Flood Initial Damage Assessment 1.pdf');
  expect(await readPdfText(pdf.bytes)).toContain(MARKUP_STREET);
  const workbook = await downloadFile(
    page.getByRole('link', { name: 'Download report 1 as Excel' }),
  );
  expect(await readSheetRecords(workbook.bytes, 'Street sheet')).toHaveLength(3);

  await page.getByRole('tab', { name: 'Next report' }).click();
  await waitForLiveConnection(page);
  await submitAssessment(organization, { designation: 'destroyed' });
  await expect(page.getByRole('region', { name: 'Totals' })).toContainText(
    'Destroyed1+1 since report 1',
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
  await issueReport(organization);

  await getButton(page, 'Issue report 1').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
    'The next report is number 2',
  );
  await getButton(page, 'Cancel').click();
  await expect(getBodyRows(page, 'Issued reports')).toHaveCount(1);
});

test("exports the list's filters, states the personal data and logs each download", async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  await submitAssessment(organization, createCompleteOverrides({ designation: 'minor' }));
  const page = await openDashboard(organization.reviewer, 'assessments?designation=minor');
  const dialog = page.getByRole('dialog', { name: 'Export assessments' });

  await getButton(page, 'Export').click();
  await expect(dialog).toContainText('1 counted record · July Flood · Minor');
  await expect(dialog).toContainText('This file holds personal data');
  await expectAccessible(page);
  await dialog.getByLabel('Include special needs').check();
  const workbook = await downloadFile(getButton(dialog, 'Download'));
  expect(await readSheetRecords(workbook.bytes)).toMatchObject([
    { 'Contact name': 'Rosa Peña', 'Special needs categories': 'Oxygen, Language' },
  ]);

  await getButton(page, 'Export').click();
  await dialog.getByRole('radio', { name: 'CSV' }).click();
  await dialog.getByLabel('Add the 1 record left out').check();
  await dialog.getByLabel('Include contact and insurance details').uncheck();
  await expect(dialog).toContainText('Personal details are left out');
  const rows = readCsv((await downloadFile(getButton(dialog, 'Download'))).bytes);
  expect(rows).toMatchObject([{ Counted: 'No' }, { Counted: 'Yes' }]);
  expect(rows[1]).not.toHaveProperty('Contact name');

  await getSidebarLink(page, 'Reports').click();
  await page.getByRole('tab', { name: 'Export log' }).click();
  await expect(getBodyRows(page, 'Export log')).toHaveText([
    /\.csv2 records · Minor.*Left outCompleted/,
    /\.xlsx1 counted record · Minor.*special needsCompleted/,
  ]);
  await expectAccessible(page);
});

test('the export dialog stays open with a message when the server is unreachable', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer, 'reports');
  await getButton(page, 'Export').click();
  await expect(page.getByRole('dialog')).toContainText('0 counted records');
  await page.context().setOffline(true);
  await getButton(page, 'Download').click();
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('Check your connection');
});
