import type { Page } from '@playwright/test';
import { stringify } from 'csv-stringify/sync';
import { submitAssessment } from '../../support/api/assessmentWrites';
import { readCsv } from '../../support/api/exportFiles';
import {
  createSheet,
  importSpreadsheet,
  listImportedRecords,
} from '../../support/api/spreadsheets';
import { getTestDataPath, hasTestData } from '../../support/data/testData';
import { expectAccessible, fetchSummary, getBodyRows } from '../support/dashboard';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';

const IMPORT_TIMEOUT_MS = 60_000;

function chooseFile(page: Page, file: string | Buffer) {
  return page
    .getByLabel('Spreadsheet file')
    .setInputFiles(
      typeof file === 'string' ? file : { name: 'barre.csv', mimeType: 'text/csv', buffer: file },
    );
}

function selectOption(page: Page, name: string, label: string) {
  return page.getByRole('combobox', { name, exact: true }).selectOption({ label });
}

async function importRows(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).click();
  await expect(page.getByText('Import finished.')).toBeVisible({ timeout: IMPORT_TIMEOUT_MS });
}

test('an admin maps a town’s list, imports it through a lost response, and undoes it', async ({
  organization,
  openDashboard,
}) => {
  test.slow();
  await submitAssessment(organization, { street: '1 Elm Street' });
  const page = await openDashboard(organization.admin, 'desk/imports');
  await expect(page.getByText('No spreadsheets yet')).toBeVisible();
  const sheet = createSheet([
    { Date: '8/7/2024', Amount: '$4,000', Owner: 'Rosa Peña' },
    { Damage: 'Red tag', Amount: '90k' },
    { Damage: 'No Damage' },
    { Amount: 'a lot' },
  ]);
  await chooseFile(page, Buffer.from(stringify(sheet), 'latin1'));
  await expect(page.getByRole('alert')).toContainText('not valid utf-8');
  await selectOption(page, 'Encoding', 'Windows-1252 (Excel CSV)');

  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(preview.getByRole('button', { name: 'Import' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Month first' }).check();
  await selectOption(page, 'Damage designation for Red tag', 'Destroyed');
  await page.getByRole('combobox', { name: 'Add a field' }).fill('estimated');
  await page.getByRole('option', { name: 'Estimated loss' }).click();
  await selectOption(page, 'Estimated loss', 'Amount');
  await expect(preview).toContainText(/New properties1.*Match a property1.*Skipped1Can’t be read1/);
  await expect(getBodyRows(page, 'Rows left out').first()).toContainText(/“a lot”.*Row 5/);
  await expectAccessible(page);
  const { bytes } = await downloadFile(
    page.getByRole('button', { name: 'Download unreadable rows' }),
  );
  expect(readCsv(bytes)).toMatchObject([{ 'Original row': '5', Amount: 'a lot' }]);

  await page.route(/\/imports\?.*fileName/, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await expect(preview.getByRole('alert')).toContainText('No row is imported twice');
  await importRows(page, 'Import 2 rows');
  await expect(page.getByText('2 records from barre.csv')).toBeVisible();
  await expect(getBodyRows(page, 'Imports')).toHaveText([/barre\.csv.*2Imported/]);
  expect(await fetchSummary(organization)).toMatchObject({
    countedTotal: 2,
    countByDesignation: { destroyed: 1 },
  });

  await page.getByRole('button', { name: 'Undo barre.csv' }).click();
  await page.getByRole('button', { name: 'Undo import' }).click();
  await expect(getBodyRows(page, 'Imports')).toHaveText([/Undone/]);
  expect((await fetchSummary(organization)).countedTotal).toBe(1);

  await chooseFile(page, Buffer.from(stringify(sheet).replace('a lot', '800'), 'latin1'));
  await expect(page.getByRole('button', { name: 'Import 3 rows' })).toBeEnabled();
  await page.getByRole('button', { name: 'Reset choices' }).click();
  await expect(page.getByRole('alert')).toContainText('not valid utf-8');

  await page.goto(
    `/dashboard/properties/visits/${(await listImportedRecords(organization))[1]!.id}`,
  );
  await expect(page.getByText('From a spreadsheet (barre.csv, row 3)').first()).toBeVisible();
});

test('an admin decides on the changed and dropped rows of a list’s second version', async ({
  organization,
  openDashboard,
}) => {
  test.slow();
  const road = { Address: 'Hill Rd', 'Structure type': 'Road' };
  const firstRows = [{}, {}, {}, { ...road, Loss: 4000 }, {}];
  await importSpreadsheet(organization, createSheet(firstRows), { fileName: 'monday.csv' });
  const page = await openDashboard(organization.admin, 'desk/imports');
  const secondRows = [
    {},
    { Damage: 'Major' },
    { 'Structure type': 'Business' },
    { ...road, Loss: 9000 },
  ];
  await chooseFile(page, Buffer.from(stringify(createSheet(secondRows))));

  const preview = page.getByRole('region', { name: 'Preview' });
  const droppedRows = getBodyRows(page, 'Earlier rows that this file drops');
  await expect(getBodyRows(page, 'Changed and similar rows')).toHaveText([
    /3 Elm St.*Residential → Business.*Needs an answer/,
    /Hill Rd.*row 5 of monday\.csv.*\$4,000 → \$9,000.*Needs an answer/,
    /2 Elm St.*Minor → Major.*Changed/,
  ]);
  await expect(preview.getByRole('button', { name: 'Import' })).toBeDisabled();
  await page.getByRole('radio', { name: 'Changed rows' }).check();
  await page.getByRole('radio', { name: 'Exclude' }).check();
  await selectOption(page, 'Answer for row 5', 'New');
  await expect(droppedRows).toHaveText([/Hill Rd/, /5 Elm St/]);
  await selectOption(page, 'Answer for row 5', 'Changed');
  await expect(droppedRows).toHaveText([/5 Elm St/]);
  await expectAccessible(page);

  await importSpreadsheet(organization, createSheet([...firstRows, {}]), {
    fileName: 'tuesday.csv',
  });
  await page.getByRole('button', { name: 'Import 3 rows, exclude 1' }).click();
  await expect(preview.getByRole('alert')).toContainText('Another import has changed this list');
  await expect(droppedRows).toHaveText([/5 Elm St/, /6 Elm St/]);
  await importRows(page, 'Import 3 rows, exclude 2');
  expect(await fetchSummary(organization)).toMatchObject({
    countedTotal: 4,
    countByDesignation: { major: 1 },
    estimatedLossTotal: 900_000,
  });

  await page.getByRole('button', { name: 'Undo monday.csv' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByRole('button', { name: 'Undo import' }).click();
  await expect(dialog).toContainText('First undo the later version of this list, barre.csv.');
  await dialog.getByRole('button', { name: 'Cancel' }).click();

  await chooseFile(page, Buffer.from(stringify(createSheet([{}]))));
  await expect(droppedRows).toHaveCount(3);
  await expect(page.getByRole('radio', { name: 'Exclude' })).not.toBeChecked();
});

test.describe('published damage lists', () => {
  test.skip(!hasTestData);
  test.slow();

  test('the Glass fire imports to its published totals', async ({
    organization,
    openDashboard,
  }) => {
    for (const county of ['Napa', 'Sonoma']) {
      const body = { name: `Rural ${county}`, county, lat: 38.5, lng: -122.5 };
      await organization.admin.client.createMunicipality({ body });
    }
    const page = await openDashboard(organization.admin, 'desk/imports');
    await chooseFile(page, getTestDataPath('damage-records/calfire_dins_glass_2020.csv'));
    await selectOption(page, 'Municipality', 'County');
    await selectOption(page, 'Municipality for Napa', 'Rural Napa');
    await selectOption(page, 'Municipality for Sonoma', 'Rural Sonoma');
    await selectOption(page, 'Structure type for Mixed Commercial/Residential', 'Business');
    await selectOption(page, 'Structure type for Hospital', 'Business');
    await page.getByRole('radio', { name: 'Separate structures' }).check();
    await importRows(page, 'Import 1,810 rows');
    expect((await fetchSummary(organization)).countByDesignation).toEqual({
      affected: 229,
      minor: 40,
      major: 13,
      destroyed: 1528,
    });
  });

  test('the Cedar Rapids workbook imports with one designation for all rows', async ({
    organization,
    openDashboard,
  }) => {
    const page = await openDashboard(organization.admin, 'desk/imports');
    await chooseFile(page, getTestDataPath('damage-records/cedar_rapids_placards_2020.xlsx'));
    await selectOption(page, 'Municipality', 'One value for all rows');
    await selectOption(page, 'Municipality for all rows', organization.municipality.name);
    await selectOption(page, 'Damage designation', 'One value for all rows');
    await selectOption(page, 'Damage designation for all rows', 'Major');
    await selectOption(page, 'Structure type for EXEMPT COMM', 'Business');
    await importRows(page, 'Import 140 rows');
    expect((await fetchSummary(organization)).countByDesignation.major).toBe(140);
  });
});
