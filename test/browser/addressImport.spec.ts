import type { Page } from '@playwright/test';
import { createStreetRows, formatAddressFile, importRows } from '../support/api/addressFiles';
import { createArea, getPointIdsByAddress } from '../support/api/coverage';
import { createFeature, createGisFiles } from '../support/data/gisFiles';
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

test('an admin chooses the layer of a GeoPackage', async ({ organization, openDashboard }) => {
  const files = await createGisFiles('GPKG', {
    roads: [
      createFeature({ NAME: 'Elm St' }, 'LineString', [
        [-72.5, 44.2],
        [-72.4, 44.2],
      ]),
    ],
    sites: [
      createFeature(
        { ADDRESS: '7 ELM ST', SITETYPE: 'Mobile Home', ESN: 399 },
        'Point',
        [-72.5, 44.2],
      ),
    ],
  });
  const page = await openDashboard(organization.admin, SETUP_PATH);
  await chooseFile(page, files['county.gpkg']!);

  await expect(page.getByText('Choose the layer or sheet')).toBeVisible();
  await expect(page.getByRole('option', { name: 'roads (1 line)' })).toBeDisabled();
  await page.getByLabel('Layer or sheet').selectOption('sites');
  await expect(page.getByRole('row', { name: /7 Elm St.*Mobile Home.*44\.20000/ })).toBeVisible();
  await expect(page.getByText('Columns not used: ESN.')).toBeVisible();
  await startImport(page);
  await expect(page.getByText('1 added, 0 updated')).toBeVisible();
});

test('an admin chooses the coordinate system of a table, and sees its points first', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, SETUP_PATH);
  const rows = Array.from(
    { length: 30 },
    (_value, index) => `${index + 1} Elm St,${500_619 - 30 * index},${188_955 + 40 * (index % 2)}`,
  );
  await chooseFile(page, Buffer.from(['address,x,y', ...rows].join('\n')));
  const systemSelect = page.getByPlaceholder('Search, or type an EPSG code');
  await expect(page.getByText('The coordinates are projected')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import addresses' })).toBeDisabled();

  await systemSelect.fill('6590');
  await page.getByRole('option', { name: 'EPSG:6590' }).click();
  await expect(page.getByText('This may not be your county.')).toBeVisible();

  await systemSelect.click();
  await page.getByRole('listbox').getByRole('option').first().click();
  await expect(systemSelect).toHaveValue(/Vermont \(Meters\)/);
  await expect(page.getByRole('row', { name: /^1 Elm St.*44\.20083/ })).toBeVisible();
  await expect(page.getByRole('application', { name: 'Map of the first addresses' })).toBeVisible();
  await expectNoSeriousViolations(page);
  await startImport(page);
  await expect(page.getByText('30 addresses', { exact: true })).toBeVisible();
});

test('a removal needs a confirmation, runs once, and survives a change of tab', async ({
  organization,
  openDashboard,
}) => {
  const { admin } = organization;
  await importRows(organization, createStreetRows(10));
  await createArea(organization, 'Canal', [...(await getPointIdsByAddress(admin)).values()]);
  const page = await openDashboard(admin, SETUP_PATH);
  let requestCount = 0;
  let isRequestHeld = false;
  await page.route('**/addresses/import?*', async route => {
    requestCount++;
    await expect.poll(() => isRequestHeld).toBe(false);
    await route.continue();
  });
  await chooseFile(page, Buffer.from(formatAddressFile(createStreetRows(2))));

  await page.getByRole('button', { name: 'Import addresses' }).dblclick();
  const dialog = page.getByRole('dialog', { name: 'Remove 8 addresses?' });
  await expect(dialog).toContainText('8 in a survey area');
  await dialog.getByRole('button', { name: 'Cancel' }).click();
  expect(requestCount).toBe(1);
  expect((await admin.client.getAddressSummary()).pointCount).toBe(10);

  // A colleague imports more while the question is open, so it is asked again.
  await startImport(page);
  await expect(dialog).toBeVisible();
  await importRows(organization, createStreetRows(11));
  await dialog.getByRole('button', { name: 'Remove 8 addresses' }).click();
  const removeButton = page.getByRole('button', { name: 'Remove 9 addresses' });
  await expect(removeButton).toBeVisible();
  isRequestHeld = true;
  await removeButton.click();
  await page.getByRole('tab', { name: 'License' }).click();
  await page.getByRole('tab', { name: 'Addresses' }).click();
  await expect(page.getByRole('progressbar', { name: 'Import progress' })).toBeAttached();

  await page.getByRole('tab', { name: 'License' }).click();
  isRequestHeld = false;
  await expect(page.getByText('The address import has finished.')).toBeVisible();
  await page.getByRole('tab', { name: 'Addresses' }).click();
  await expect(page.getByText('0 added, 0 updated, 2 unchanged, 9 removed.')).toBeVisible();
});
