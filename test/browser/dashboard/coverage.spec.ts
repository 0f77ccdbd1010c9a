import type { Page } from '@playwright/test';
import { createStreetRows, getStreetPosition, importRows } from '../../support/api/addressFiles';
import { submitAssessment } from '../../support/api/assessmentWrites';
import {
  createArea,
  createOutcome,
  fetchCoverage,
  getPointIdsByAddress,
  sendOutcomes,
} from '../../support/api/coverage';
import { readCsv, readPdfText } from '../../support/api/exportFiles';
import type { TestOrganization } from '../../support/server/testServer';
import {
  expectAccessible,
  getBodyRows,
  getSidebarLink,
  selectMenuItem,
  waitForLiveConnection,
} from '../support/dashboard';
import { downloadFile } from '../support/downloads';
import { expect, test } from '../support/fixtures';

/** Canal St has the western half of the map, and Elm St, in another town, its eastern end. */
async function importCounty(organization: TestOrganization) {
  const { admin, municipality } = organization;
  const body = { name: 'Calais', county: municipality.county, ...getStreetPosition(0) };
  await admin.client.createMunicipality({ body });
  await importRows(organization, [
    ...createStreetRows(10).map(row => ({ ...row, town: municipality.name })),
    ...[1, 2, 3].map(number => ({
      street: `${number} Elm St`,
      eastM: 500 + 20 * number,
      town: 'Calais',
    })),
  ]);
  return getPointIdsByAddress(admin);
}

async function chooseOption(page: Page, label: string, text: string) {
  await page.getByRole('combobox', { name: label }).fill(text);
  await page.getByRole('option', { name: text }).click();
}

/** Each corner is a fraction of the map's width and of its height. */
async function clickCorners(page: Page, corners: number[][]) {
  const { x, y, width, height } = (await page.getByRole('application').boundingBox())!;
  for (const [left, top] of corners) await page.mouse.click(x + left! * width, y + top! * height);
}

test('says what to import when the county has no addresses', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, 'coverage');
  await page.getByRole('link', { name: 'Import addresses' }).click();
  await expect(page).toHaveURL(/setup.*tab=addresses/);
});

test('an admin draws an area, adds a street, assigns it and prints it', async ({
  organization,
  openDashboard,
}) => {
  const { admin, assessor } = organization;
  await importCounty(organization);
  const page = await openDashboard(admin, 'coverage');
  const count = page.getByRole('status', { name: 'Selected addresses' });
  const saveButton = page.getByRole('button', { name: 'Save area' });
  await page.getByRole('button', { name: 'New area' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('North End');
  await saveButton.click();
  await expect(page.getByRole('alert')).toContainText('This area has no addresses');

  await clickCorners(page, [
    [0.02, 0.3],
    [0.5, 0.3],
  ]);
  await page.getByRole('button', { name: 'Add these addresses' }).click();
  await expect(page.getByRole('alert')).toContainText('at least three corners');
  await clickCorners(page, [
    [0.5, 0.7],
    [0.02, 0.7],
    [0.02, 0.3],
  ]);
  await expect(count).toContainText('10 addresses');
  await chooseOption(page, 'Add a street', 'Elm');
  await expect(count).toContainText('13 addresses');
  await page.getByRole('button', { name: 'Remove Canal St' }).click();
  await expect(count).toHaveText('3 addresses');
  await page.getByRole('button', { name: 'Undo' }).click();
  await chooseOption(page, 'Assigned to', assessor.user.displayName);
  await expectAccessible(page);
  await saveButton.click();

  const row = page.getByRole('article', { name: 'North End' });
  await expect(row).toContainText(assessor.user.displayName);
  await expect(row).toContainText('13 of 13 addresses left');
  await page.getByRole('button', { name: 'Print street sheets' }).click();
  const { bytes } = await downloadFile(page.getByRole('menuitem', { name: 'North End' }));
  expect(await readPdfText(new Uint8Array(bytes))).toMatch(/North End.*10 Canal St.*3 Elm St/s);
});

test('a lost response creates one area, with the content of the last save', async ({
  organization,
  openDashboard,
}) => {
  await importCounty(organization);
  const page = await openDashboard(organization.admin, 'coverage');
  await page.getByRole('button', { name: 'New area' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('North End');
  await chooseOption(page, 'Add a street', 'Elm');
  await page.getByRole('button', { name: 'Remove Elm St' }).waitFor();
  await page.route('**/areas', route => route.fetch().then(() => route.abort()));
  await page.getByRole('button', { name: 'Save area' }).click();
  await expect(page.getByRole('alert')).toContainText('The server didn’t answer');

  await page.unrouteAll();
  await page.getByRole('textbox', { name: 'Name' }).fill('Uptown');
  await page.getByRole('button', { name: 'Save area' }).click();
  await expect(page.getByRole('article')).toHaveText([/Uptown/]);
});

test('a stale assignment says who acted first', async ({ organization, openDashboard, server }) => {
  const { admin, assessor } = organization;
  const pointIds = await importCounty(organization);
  const { id, version } = await createArea(organization, 'North End', [...pointIds.values()]);
  const otherAdmin = await server.createMember(organization.id, 'admin');
  const page = await openDashboard(admin, 'coverage');
  await waitForLiveConnection(page);
  await page.getByRole('button', { name: 'Assign' }).click();
  await chooseOption(page, 'Assigned to', assessor.user.displayName);
  const assigneeIds = [otherAdmin.user.id];
  await otherAdmin.client.updateArea({ params: { id }, body: { version, assigneeIds } });
  await expect(page.getByText('This area has just changed.')).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText(
    `${otherAdmin.user.displayName} changed this area first`,
  );
  expect((await fetchCoverage(organization)).areas).toMatchObject([{ assigneeIds }]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('article')).toContainText(assessor.user.displayName);

  await selectMenuItem(page, 'Actions for North End', 'Edit name or addresses');
  await page.getByRole('button', { name: 'Remove Canal St' }).click();
  await page.getByRole('button', { name: 'Save area' }).click();
  await expect(page.getByRole('article')).toContainText('3 of 3 addresses left');
  await selectMenuItem(page, 'Actions for North End', 'Delete');
  await page.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('No areas yet')).toBeVisible();
});

test('a reviewer follows figures to their addresses, and sees a disagreement', async ({
  organization,
  openDashboard,
}) => {
  const { assessor, reviewer, incident } = organization;
  const pointIds = await importCounty(organization);
  await submitAssessment(organization, { street: '1 Canal St', ...getStreetPosition(0) });
  const page = await openDashboard(reviewer);
  await waitForLiveConnection(page);
  await sendOutcomes(
    assessor,
    incident,
    [1, 2, 3].map(number => createOutcome(pointIds.get(`${number} Canal St`)!)),
  );
  await expect(getBodyRows(page, 'Totals by municipality')).toHaveText([
    /30%/,
    /Calais–+Not visited/,
  ]);

  await page.getByRole('link', { name: '1 disagreement' }).click();
  await expect(getBodyRows(page, 'Addresses')).toHaveText([/1 Canal St.*Minor.*Later marked/]);
  await selectMenuItem(page, 'Actions for 1 Canal St', 'Request a visit');
  await page.getByRole('textbox', { name: 'Note' }).fill('Check the basement');
  await page.getByRole('button', { name: 'Request visit' }).click();
  await expect(getBodyRows(page, 'Addresses')).toHaveText([/Needs a visit.*Check the basement/]);
  await expectAccessible(page);

  await getSidebarLink(page, 'Coverage').click();
  await expect(page.getByRole('link', { name: '1 address needs a visit' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('link', { name: 'No damage 2' }).click();
  await page.getByRole('button', { name: 'Export' }).click();
  const { bytes } = await downloadFile(page.getByRole('menuitem', { name: 'CSV' }));
  expect(readCsv(bytes).map(row => row.Street)).toEqual(['2 Canal St', '3 Canal St']);
});

test("an admin enters a paper sheet's outcomes, and undoes one", async ({
  organization,
  openDashboard,
}) => {
  await importCounty(organization);
  const page = await openDashboard(organization.admin, 'coverage/addresses?search=elm');
  const rows = getBodyRows(page, 'Addresses');
  await page.getByRole('button', { name: 'No damage at 1 Elm St' }).click();
  await selectMenuItem(page, 'Actions for 2 Elm St', 'Mark as inaccessible');
  await expect(rows.nth(1)).toContainText('Inaccessible');
  await page.getByRole('button', { name: 'No damage at 2 Elm St' }).click();
  await expect(rows.nth(1)).not.toContainText('Inaccessible');
  await selectMenuItem(page, 'Actions for 2 Elm St', 'Undo “No damage”');
  await expect(rows.nth(1)).toContainText('Inaccessible');
  expect(await fetchCoverage(organization)).toMatchObject({
    noDamageCount: 1,
    inaccessibleCount: 1,
  });
});
