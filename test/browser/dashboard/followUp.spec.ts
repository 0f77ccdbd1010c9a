import { createWrite, sendWrites, submitAssessment } from '../../support/api/assessmentWrites';
import { readPdfText } from '../../support/api/exportFiles';
import { fetchFollowUp, setFollowUpStatus, URGENT_NEED } from '../../support/api/followUp';
import {
  expectAccessible,
  getPageHeading,
  getSidebarLink,
  submitThreeVisits,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';

test('puts a household on oxygen without power first, and lists hazards apart', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization, {
    street: '1 Elm St',
    specialNeeds: true,
    specialNeedsCategories: ['language'],
  });
  await submitAssessment(organization, {
    street: '2 Elm St',
    environmentalIssues: ['fuel_chemical_spill'],
    environmentalNote: 'Oil tank tipped over.',
  });
  const page = await openDashboard(organization.reviewer, 'follow-up');
  const entries = page.getByRole('tabpanel').getByRole('listitem');
  await expect(entries).toHaveText([/1 Elm St.*Language/]);

  await submitAssessment(organization, {
    street: '3 Elm St',
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
    utilities: ['electric'],
    contactPhone: '8025550142',
  });
  await expect(entries).toHaveText([
    /3 Elm St.*Oxygen.*Urgent.*No power.*\(802\) 555-0142/,
    /1 Elm St/,
  ]);
  await expectAccessible(page);

  await page.getByRole('tab', { name: 'Special needs 2' }).press('ArrowRight');
  await expect(entries).toHaveText([/2 Elm St.*Fuel or chemical spill.*Oil tank tipped over/]);
});

test('shows the needs and every contact of all visits, and links to the property', async ({
  organization,
  openDashboard,
}) => {
  await submitThreeVisits(organization);
  const page = await openDashboard(organization.reviewer, 'follow-up');

  await expect(page.getByRole('tabpanel').getByRole('listitem')).toHaveText([
    /Oxygen.*Urgent.*No power.*Maria Holt \(802\) 555-0142 Ray Lund \(802\) 555-0177/,
  ]);
  await page.getByRole('link', { name: '52 Canal St' }).click();
  await expect(page.getByText('3 visits, counted once')).toBeVisible();
});

test('prints on white without the navigation, also in the dark scheme', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer, 'follow-up', { colorScheme: 'dark' });

  await page.emulateMedia({ media: 'print' });

  await expect(getPageHeading(page)).toHaveText('Follow-up');
  await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', 'dark');
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(255, 255, 255)');
  await expect(page.getByRole('navigation')).toBeHidden();
});

test('records a status despite a lost response, names a colleague who acted first, and reopens', async ({
  organization,
  openDashboard,
}) => {
  const house = { street: '52 Canal St', lat: 44.26, lng: -72.57 };
  const visit = await submitAssessment(organization, { ...house, ...URGENT_NEED });
  await submitAssessment(organization, {
    street: '1 Elm St',
    specialNeedsCategories: ['language'],
  });
  const page = await openDashboard(organization.reviewer);
  await page.getByRole('link', { name: /2 special-needs households.*1 urgent/ }).click();
  const entries = page.getByRole('tabpanel').getByRole('listitem');
  const dialog = page.getByRole('dialog');
  const saveButton = dialog.getByRole('button', { name: 'Save' });

  await page.route('**/properties/*/follow-up', route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await page.getByRole('button', { name: 'Update 52 Canal St' }).click();
  await dialog.getByLabel('Note').fill('<b>Left</b> a message');
  await saveButton.click();
  await expect(dialog).toBeHidden();
  await expect(entries.first()).toContainText(/<b>Left<\/b> a messageContacted by/);
  expect((await fetchFollowUp(organization.admin, visit)).updates).toHaveLength(1);

  await page.getByRole('button', { name: 'Update 52 Canal St' }).click();
  await dialog.getByText('Resolved', { exact: true }).click();
  await dialog.getByLabel('Note').fill('Generator delivered');
  await setFollowUpStatus(organization.admin, visit, 'resolved', 'Staying with her son');
  await expect(getSidebarLink(page, 'Follow-up')).toContainText('1');
  await saveButton.click();
  await expect(dialog).toContainText(`${organization.admin.user.displayName} acted first`);
  await expect(dialog).toContainText('Staying with her son');
  await expectAccessible(page);
  await saveButton.click();
  await expect(entries).toHaveText([/1 Elm St/]);
  await page.getByRole('button', { name: 'Resolved 1', exact: true }).click();
  await expect(entries).toHaveText([/52 Canal St.*Generator delivered/]);

  await submitAssessment(organization, { ...house, specialNeedsCategories: ['dialysis'] });
  await page.getByRole('button', { name: 'Show all' }).click();
  await page.getByLabel('Urgent only').click();
  await expect(entries).toHaveText([/52 Canal St.*Oxygen, Dialysis.*OpenNew need/]);
});

test('prints all 110 urgent households, with the filter and the as-of time', async ({
  organization,
  openDashboard,
}) => {
  const streets = Array.from({ length: 110 }, (_, index) => `${index + 1} Ferry Rd`);
  await sendWrites(organization.assessor, [
    ...streets.map(street => createWrite(organization, { street, ...URGENT_NEED })),
    createWrite(organization, { street: '999 Ferry Rd', specialNeedsCategories: ['language'] }),
  ]);
  const page = await openDashboard(organization.reviewer, 'follow-up?urgent=true');
  await expect(page.getByRole('tabpanel').getByRole('listitem')).toHaveCount(100);
  expect(await readPdfText(await page.pdf())).toMatch(/Incomplete: only 100 of\s+110 households/);

  const printRequest = page.waitForEvent('console', message => message.text() === 'print');
  await page.evaluate(() => void (window.print = () => console.warn('print')));
  await page.getByRole('button', { name: 'Print' }).click();
  await printRequest;
  const text = await readPdfText(await page.pdf());

  expect(text.match(/\d+ Ferry Rd/g)).toEqual(streets);
  expect(text).toContain('Special needs · Urgent only · Not resolved · All municipalities');
  expect(text).toMatch(/110 households, as of \w+ \d+, \d{4}, \d+:\d\d [AP]M/);
  expect(text).not.toContain('Incomplete');
});
