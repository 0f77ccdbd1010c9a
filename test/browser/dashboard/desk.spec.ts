import type { Page } from '@playwright/test';
import { getStreetPosition, importRows } from '../../support/api/addressFiles';
import { submitAssessment } from '../../support/api/assessmentWrites';
import { getPointIdsByAddress, listAddresses, requestVisit } from '../../support/api/coverage';
import type { TestOrganization } from '../../support/server/testServer';
import {
  expectAccessible,
  fetchSummary,
  getBodyRows,
  getSidebarLink,
  getVisitCard,
  selectMenuItem,
} from '../support/dashboard';
import { expect } from '../support/fixtures';
import { getButton } from '../support/locators';
import { test as base } from '../support/street';

const KEYSTROKE_LIMIT = 15;
const HOUSE = { street: '52 Canal St', ...getStreetPosition(0) };

const getStreetField = (page: Page) => page.getByRole('combobox', { name: 'Street address' });
const getSavedRows = (page: Page) =>
  page.getByRole('region', { name: 'Last saved' }).getByRole('listitem');

function importCounty(organization: TestOrganization) {
  const details = { town: organization.municipality.name, siteType: 'SINGLE FAMILY DWELLING' };
  return importRows(organization, [
    { street: '52 Canal St', eastM: 0, dollars: 210_000, ...details },
    { street: '54 Canal St', eastM: 12, ...details },
    { street: '52 Cedar Rd', eastM: 900, ...details },
    ...['Apt 1', 'Apt 2'].map(unit => ({ street: '60 Canal St', eastM: 50, unit, ...details })),
  ]);
}

const test = base.extend<{ desk: Page }>({
  /** The paper form, with the sheet's date and observer entered by keyboard. */
  desk: async ({ organization, openDashboard }, use) => {
    await importCounty(organization);
    const page = await openDashboard(organization.admin, 'desk', {
      timezoneId: 'America/New_York',
    });
    await expect(page.getByLabel('Date of the visit')).toBeFocused();
    await page.keyboard.type('07112024\nGrace Okafor\n');
    await use(page);
  },
});

async function chooseAddress(page: Page, text: string, street: string) {
  await expect(getStreetField(page)).toBeFocused();
  await page.keyboard.type(text);
  await expect(page.getByRole('listbox').getByRole('option').first()).toContainText(street);
  await page.keyboard.press('Enter');
  await expect(getStreetField(page)).toHaveValue(street);
}

/** Enter then stops at the unit and the municipality. */
async function typeUnlistedAddress(page: Page, street: string) {
  await page.keyboard.type(`${street}\n`);
  await expect(page.getByLabel('Unit', { exact: true })).toBeFocused();
  await page.keyboard.type('\n\n');
}

async function saveRow(page: Page, expectedRowCount: number) {
  await page.keyboard.press('Control+Enter');
  await expect(getSavedRows(page)).toHaveCount(expectedRowCount);
}

function dropResponses(page: Page, url: RegExp, times: number) {
  return page.route(url, route => route.fetch().then(() => route.abort()), { times });
}

test('a paper row takes at most 15 keystrokes besides names and amounts', async ({
  desk,
  waitForRecords,
}) => {
  const counter = await desk.evaluateHandle(() => {
    const state = { keystrokeCount: 0 };
    document.addEventListener('keydown', () => state.keystrokeCount++, { capture: true });
    return state;
  });
  await chooseAddress(desk, '54 c', '54 Canal St');
  await desk.keyboard.press('3');
  // `insertText` sends no key event, so only the names and amounts are left out of the count.
  for (const text of ['2 ft 6', '45k', 'Maria Holt', '802 555 0142']) {
    await desk.keyboard.insertText(text);
    await desk.keyboard.press('Enter');
  }
  await desk.keyboard.press('y');
  await expectAccessible(desk);
  await saveRow(desk, 1);

  expect((await counter.jsonValue()).keystrokeCount).toBeLessThanOrEqual(KEYSTROKE_LIMIT);
  expect(await waitForRecords(1)).toMatchObject([
    {
      street: '54 Canal St',
      locationSource: 'address_point',
      dwellingType: 'single_family',
      designation: 'major',
      waterDepthInches: 30,
      estimatedLoss: 4_500_000,
      contactName: 'Maria Holt',
      contactPhone: '8025550142',
      insured: 'yes',
      primaryResidence: null,
      visitedAt: '2024-07-11T16:00:00.000Z',
      source: { kind: 'paper', observerName: 'Grace Okafor' },
    },
  ]);
  await expect(getStreetField(desk)).toBeFocused();
  await expect(desk.getByLabel('Owner or occupant name')).toBeEmpty();
  await expect(desk.getByLabel('Seen by')).toHaveValue('Grace Okafor');

  await getSavedRows(desk).getByRole('link').click();
  await expect(getVisitCard(desk, 1)).toContainText('Visit 1 · Grace Okafor');
  await expect(getVisitCard(desk, 1)).toContainText(
    'Jul 11, 2024 · From a paper sheet · No photos',
  );
});

test('a misspelled repeat is one property, and a neighbor does not interrupt', async ({
  organization,
  desk,
  waitForRecords,
}) => {
  const visit = await submitAssessment(organization, HOUSE);
  await typeUnlistedAddress(desk, '52 Cannal St');
  await desk.keyboard.press('2');
  await desk.keyboard.press('Control+Enter');
  await expect(getButton(desk, 'Use 52 Canal St')).toBeFocused();
  await desk.keyboard.press('Enter');
  await expect(getButton(desk, 'Same property')).toBeFocused();
  await expectAccessible(desk);
  await desk.keyboard.press('Escape');
  await expect(desk.getByRole('region', { name: 'Already assessed' })).toContainText('Minor');
  await desk.keyboard.press('Control+Enter');
  await expect(getButton(desk, 'Same property')).toBeFocused();
  await desk.keyboard.press('Enter');
  await expect(getSavedRows(desk)).toHaveCount(1);

  await chooseAddress(desk, '54 c', '54 Canal St');
  await desk.keyboard.press('4');
  await expect(desk.getByRole('region', { name: 'Assessed nearby' })).toContainText('52 Canal St');
  await saveRow(desk, 2);
  expect((await waitForRecords(3))[1]).toMatchObject({
    confirmedSameId: visit.id,
    isCounted: false,
  });
  expect((await fetchSummary(organization)).countedTotal).toBe(2);
});

test('a row that is confirmed separate counts, and a closed incident takes no row', async ({
  organization,
  desk,
}) => {
  const { admin, incident } = organization;
  await submitAssessment(organization, HOUSE);
  await chooseAddress(desk, '52 ca', '52 Canal St');
  await desk.keyboard.press('1');
  await desk.keyboard.press('Control+Enter');
  await getButton(desk, 'A separate property').click();
  await expect(getSavedRows(desk)).toHaveCount(1);
  expect((await fetchSummary(organization)).countedTotal).toBe(2);

  await admin.client.updateIncident({ params: { id: incident.id }, body: { open: false } });
  await expect(desk.getByText(`${incident.name} is closed`)).toBeVisible();
});

test('records no damage and inaccessible, and takes one back', async ({ organization, desk }) => {
  const pointIds = await getPointIdsByAddress(organization.admin);
  await requestVisit(organization, pointIds.get('52 Cedar Rd')!);
  await desk.keyboard.type('52 c');
  await expect(desk.getByRole('listbox').getByRole('option')).toHaveCount(2);
  await expect(desk.getByRole('listbox')).toHaveAttribute('aria-busy', 'false');
  await desk.keyboard.press('ArrowDown');
  await desk.keyboard.type('\n5');
  await desk.getByLabel('This visit answers the request').check();
  await saveRow(desk, 1);
  await chooseAddress(desk, '54 c', '54 Canal St');
  await desk.keyboard.type('6Bridge out\n\n');
  await expect(getSavedRows(desk)).toHaveCount(2);
  expect(await listAddresses(organization, { status: 'visited' })).toMatchObject([
    { status: 'inaccessible', outcomeNote: 'Bridge out · Seen by Grace Okafor' },
    { street: '52 Cedar Rd', status: 'no_damage', hasOpenRequest: false },
  ]);

  await typeUnlistedAddress(desk, '7 Quarry Ln');
  await desk.keyboard.press('5');
  await desk.keyboard.press('Control+Enter');
  await expect(desk.getByText('needs an address from the county’s list')).toBeVisible();
  await getButton(desk, 'Undo 54 Canal St').click();
  await expect(getSavedRows(desk)).toHaveCount(1);
  expect(await listAddresses(organization, { status: 'visited' })).toHaveLength(1);
  expect((await fetchSummary(organization)).countedTotal).toBe(0);
});

test('keeps its input through an error, a reload and an expired session, and saves it once', async ({
  organization: { admin },
  desk,
  waitForRecords,
}) => {
  const lossField = desk.getByLabel('Estimated loss');
  await chooseAddress(desk, '54 c', '54 Canal St');
  await desk.keyboard.type('3\n45.000\nMaria Holt');
  await desk.keyboard.press('Control+Enter');
  await expect(lossField).toBeFocused();
  await expect(desk.getByText('Enter dollars like 200,000')).toBeVisible();
  await desk.reload();
  await expect(lossField).toHaveValue('45.000');
  await lossField.fill('45,000');

  await desk.context().clearCookies();
  await desk.keyboard.press('Control+Enter');
  await desk.getByRole('link', { name: 'Sign in' }).click();
  await desk.getByLabel('E-mail').fill(admin.user.email);
  await desk.getByLabel('Password', { exact: true }).fill(admin.password);
  await getButton(desk, 'Sign in').click();

  await dropResponses(desk, /\/assessments\/[\w-]+$/, 1);
  await getButton(desk, 'Save and next').click();
  await expect(desk.getByRole('alert')).toContainText('May not be saved');
  await desk.reload();
  await expect(lossField).toBeDisabled();
  await expect(getButton(desk, 'Send again')).toBeFocused();
  await desk.keyboard.press('Enter');
  await expect(getSavedRows(desk)).toHaveCount(1);
  expect(await waitForRecords(1)).toMatchObject([
    { estimatedLoss: 4_500_000, contactName: 'Maria Holt' },
  ]);
});

test('refuses a date outside the incident, and shows an error among the other fields', async ({
  desk,
}) => {
  await chooseAddress(desk, '54 c', '54 Canal St');
  await desk.keyboard.press('1');
  await getButton(desk, 'More fields').click();
  await desk.getByLabel('Occupant has special needs').check();
  await getButton(desk, 'More fields').click();
  await desk.getByLabel('Date of the visit').fill('2024-07-01');
  await getButton(desk, 'Save and next').click();
  await expect(desk.getByText('The incident began on Jul 10, 2024.')).toBeVisible();
  await expect(desk.getByText('Choose at least one category.')).toBeVisible();
  await desk.getByLabel('Date of the visit').fill('2972-07-11');
  await expect(desk.getByText('This date is in the future.')).toBeVisible();
  await expectAccessible(desk);
});

test('a reviewer turns a call into one visit request, and withdraws it', async ({
  organization,
  openDashboard,
}) => {
  await importCounty(organization);
  await submitAssessment(organization, HOUSE);
  const page = await openDashboard(organization.reviewer);
  await getSidebarLink(page, 'Desk').click();
  await expect(page.getByText('Nobody is waiting for a visit')).toBeVisible();
  await getButton(page, 'Request a visit').click();
  await expect(page.getByText('Choose an address from the county’s list')).toBeVisible();

  await getStreetField(page).focus();
  await chooseAddress(page, '60 c', '60 Canal St');
  await page.getByLabel('Unit').selectOption('Apt 2');
  await page.getByLabel('Note').fill('Ray Lund, 555-0177: water in the furnace');
  await dropResponses(page, /\/visit-requests$/, 2);
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('alert')).toContainText('The server didn’t answer');
  await getButton(page, 'Request a visit').click();
  await expect(page.getByLabel('Note')).toBeEmpty();
  expect(await listAddresses(organization, { flag: 'visit_request' })).toMatchObject([
    { unit: 'Apt 2', status: 'unvisited', openRequests: [{ reason: 'resident_call' }] },
  ]);
  expect((await fetchSummary(organization)).countedTotal).toBe(1);

  await chooseAddress(page, '52 ca', '52 Canal St');
  await expect(page.getByText('Already assessed: Minor')).toBeVisible();
  await expect(getBodyRows(page, 'Addresses')).toContainText(['water in the furnace']);
  await expectAccessible(page);
  await selectMenuItem(page, 'Actions for 60 Canal St', 'Withdraw the request');
  await getButton(page, 'Withdraw').click();
  await expect(page.getByText('Nobody is waiting for a visit')).toBeVisible();
});
