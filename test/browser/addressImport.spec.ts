import type { Page } from '@playwright/test';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';

const SETUP_PATH = 'setup?tab=addresses';

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose address file' }).click();
  await (await fileChooser).setFiles({ name: 'addresses.csv', mimeType: 'text/csv', buffer });
}

function startImport(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Import addresses' }).click();
}

test('an admin names a column, imports a file and maps a municipality name', async ({
  organization,
  openDashboard,
}) => {
  const { admin, municipality } = organization;
  const page = await openDashboard(admin, SETUP_PATH);
  await expect(page.getByText('No addresses yet')).toBeVisible();
  const rows = [
    'Premises,Town,Zip,Y,X',
    `52 CANAL ST,${municipality.name},5641,44.2,-72.5`,
    '7 QUARRY RD,Graniteville,5654,44.3,-72.5',
    '9 QUARRY RD,Graniteville,5654,,',
  ];
  await chooseFile(page, Buffer.from(rows.join('\r\n')));

  await expect(page.getByRole('alert')).toContainText('No address column was recognized');
  await page.getByLabel('Full address').selectOption('Premises');
  await expect(page.getByRole('row', { name: /52 Canal St.*05641/ })).toBeVisible();
  await expectNoSeriousViolations(page);

  await startImport(page);
  await expect(page.getByText('2 added, 0 updated, 0 unchanged, 0 removed.')).toBeVisible();
  await expect(page.getByText('Skipped 1 row: No coordinates (row 4).')).toBeVisible();

  await page.getByLabel('Municipality for Graniteville').selectOption(municipality.name);
  await expect(page.getByRole('row', { name: /Graniteville.*Chosen/ })).toBeVisible();
  const { candidates } = await admin.client.reverseGeocode({ query: { lat: 44.3, lng: -72.5 } });
  expect(candidates).toMatchObject([{ street: '7 Quarry Rd', municipalityId: municipality.id }]);
});

test('an import that fails past the preview names the cause, and succeeds once that is fixed', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, SETUP_PATH);
  const note = 'x'.repeat(1_000);
  const rows = Array.from(
    { length: 6_000 },
    (_value, index) => `${index + 1} ${index === 3_000 ? 'Peña' : 'Canal'} St,44.2,-72.5,${note}`,
  );
  await chooseFile(page, Buffer.from(['address,lat,lon,note', ...rows].join('\n'), 'latin1'));
  await expect(page.getByRole('row', { name: /^1 Canal St/ })).toBeVisible();

  await startImport(page);
  await expect(page.getByRole('alert')).toContainText(
    'Nothing was imported. The file is not valid utf-8',
  );

  await page.getByLabel('Encoding').selectOption('windows-1252');
  await page.route('**/addresses/import?*', async route => {
    await expect(page.getByRole('progressbar', { name: 'Import progress' })).toBeAttached();
    await route.continue();
  });
  await startImport(page);
  await expect(page.getByText('6,000 addresses', { exact: true })).toBeVisible();
});
