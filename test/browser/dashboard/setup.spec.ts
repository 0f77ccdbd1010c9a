import { submitAssessment } from '../../support/api/assessmentWrites';
import { addDays } from 'date-fns';
import {
  insertOrganization,
  updateLicense,
} from '../../../server/src/organizations/organizationQueries';
import { replacePlaces } from '../../../server/src/places/placeQueries';
import {
  expectAccessible,
  getBodyRows,
  getPageHeading,
  selectMenuItem,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { dropNextResponse } from '../support/network';

test('leads a new organization from the checklist to its first incident', async ({
  server,
  openDashboard,
}) => {
  const { id } = await insertOrganization(server.pool, {
    name: 'Logan County EMA',
    jurisdictionName: 'Logan County',
    licenseExpiresAt: addDays(Date.now(), 365).toISOString(),
  });
  const page = await openDashboard(await server.createMember(id, 'admin'));
  await expect(getPageHeading(page)).toHaveText('Welcome to Aftermark');
  await expect(page.getByText('0 of 4 done')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Open an incident' }).click();
  await getButton(page, 'New incident').click();
  await page.getByLabel('Name').fill('Indian Lake Tornado');
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Hazard')).toHaveAccessibleDescription('Choose a hazard.');
  await expectAccessible(page);
  await page.getByLabel('Hazard').selectOption('Tornado');
  await page.getByLabel('Start date').fill('2024-03-14');
  await page.getByLabel('Population').fill('46,150');
  await page.getByLabel('Per-capita indicator').fill('$4.72');
  await getButton(page, 'Save').click();

  await expect(getBodyRows(page, 'Incidents')).toHaveText([
    /Indian Lake Tornado.*Mar 14, 2024.*Open.*46,150.*\$4\.72/,
  ]);
  await expect(page.getByText('1 of 4 done')).toBeVisible();

  await selectMenuItem(page, 'Actions for Indian Lake Tornado', 'Close incident');
  await getButton(page, 'Close incident').click();
  await expect(getBodyRows(page, 'Incidents')).toHaveText([/Closed/]);
});

test('counts the unfinished records before it closes an incident', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization);
  const page = await openDashboard(organization.admin, 'setup?tab=incidents');

  await selectMenuItem(page, `Actions for ${organization.incident.name}`, 'Close incident');

  await expect(page.getByRole('dialog')).toContainText('1 assessment waits for review.');
});

test('adds, renames and deactivates a municipality, and refuses a repeated name', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, 'setup?tab=municipalities');

  await getButton(page, 'Add municipality').click();
  await page.getByLabel('Name').fill('barre CITY');
  await page.getByLabel('Latitude').fill('44.4');
  await page.getByLabel('Longitude').fill('72.3 W');
  await getButton(page, 'Save').click();
  await expect(page.getByLabel('Name')).toHaveAccessibleDescription(/already/);
  await page.getByLabel('Name').fill('Cabot');
  await getButton(page, 'Save').click();

  await selectMenuItem(page, 'Actions for Cabot', 'Edit');
  await page.getByLabel('Name').fill('Cabot town');
  await getButton(page, 'Save').click();
  await selectMenuItem(page, 'Actions for Cabot town', 'Deactivate');

  await expect(getBodyRows(page, 'Municipalities')).toHaveText([
    /Barre city.*Active/,
    /Cabot town.*44\.4000, -72\.3000.*Deactivated/,
  ]);
});

test("imports a county's municipalities from the Census list", async ({
  server,
  organization,
  openDashboard,
}) => {
  const county = {
    countyId: '50023',
    county: 'Washington County',
    state: 'VT',
    stateName: 'Vermont',
    lat: 44.2,
    lng: -72.5,
    population: null,
  };
  const names = ['Barre city', 'Berlin town', 'Cabot town'];
  await replacePlaces(
    server.pool,
    names.map((name, index) => ({ ...county, name, externalPlaceId: `500000${index}` })),
  );
  const page = await openDashboard(organization.admin, 'setup?tab=municipalities');

  await getButton(page, 'Import from Census').click();
  await page.getByLabel('County or place').fill('Washington County, VT');
  await expect(page.getByRole('checkbox', { name: 'Barre city' })).toBeDisabled();
  await getButton(page, 'Select all').click();
  await expectAccessible(page);
  await getButton(page, 'Add 2 municipalities').click();

  await expect(getBodyRows(page, 'Municipalities')).toHaveText(names.map(name => new RegExp(name)));
});

test('shows the license, with a notice in its last 30 days', async ({
  server,
  organization,
  openDashboard,
}) => {
  await updateLicense(server.pool, organization.id, {
    licenseStatus: 'active',
    licenseExpiresAt: addDays(Date.now(), 10).toISOString(),
  });
  const page = await openDashboard(organization.admin, 'setup?tab=license');

  await expect(page.getByText('License active until')).toBeVisible();
  await expect(page.getByText(/The license expires in 1[01] days/)).toBeVisible();
});

test('questions a date in 2072, and opens one incident after a lost response', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin, 'setup?tab=incidents');
  await getButton(page, 'New incident').click();
  await page.getByLabel('Name').fill('Exercise');
  await page.getByLabel('Hazard').selectOption('Tornado');
  await page.getByLabel('Start date').fill('2072-03-14');
  await getButton(page, 'Save').dblclick();
  await expect(page.getByRole('alert')).toContainText('Mar 14, 2072 is in the future.');

  await dropNextResponse(page, '**/incidents');
  await getButton(page, 'Save anyway').click();
  await expect(page.getByText('The server didn’t answer')).toBeVisible();
  await getButton(page, 'Save anyway').click();

  await expect(page.getByText('Incident saved.')).toBeVisible();
  expect((await organization.admin.client.listIncidents()).incidents).toHaveLength(2);
});

test('says who changed the same field of a municipality, and replaces it on a second Save', async ({
  server,
  organization: { id, admin, municipality },
  openDashboard,
}) => {
  const colleague = await server.createMember(id, 'admin', { displayName: 'Priya Raman' });
  const page = await openDashboard(admin, 'setup?tab=municipalities');
  await selectMenuItem(page, 'Actions for Barre city', 'Edit');
  await page.getByLabel('Name').fill('Granite City');
  await colleague.client.updateMunicipality({
    params: municipality,
    body: { name: 'City of Barre', lat: 44.3 },
  });
  await expect(page.getByText('City of Barre')).toBeVisible();

  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Priya Raman has just changed the name');
  await getButton(page, 'Save').click();

  await expect(getBodyRows(page, 'Municipalities')).toHaveText([/Granite City.*44\.3000/]);
});
