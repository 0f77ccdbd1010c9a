import { randomUUID } from 'node:crypto';
import { importRows } from '../../support/api/addressFiles';
import { createPhotoEntry, submitAssessment } from '../../support/api/assessmentWrites';
import {
  expectAccessible,
  getBodyRows,
  getPageHeading,
  submitLikelyPair,
  waitForLiveConnection,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { startAssessment, submitAssessmentForm } from '../support/form';

test('shows a submission without a reload', async ({ organization, openDashboard }) => {
  const page = await openDashboard(organization.reviewer);
  await expect(page.getByText('No properties counted yet')).toBeVisible();
  await waitForLiveConnection(page);

  // The refetches that follow the connection could deliver the first submissions by themselves.
  for (const expectedCount of [1, 2, 3]) {
    await submitAssessment(organization, { designation: 'major', estimatedLoss: 50_000_000 });
    await expect(page.getByRole('link', { name: `Major ${expectedCount}` })).toBeVisible();
  }
  await expect(page.getByRole('link', { name: 'Estimated loss $1.5M' })).toBeVisible();
});

test("shows a phone's submission on an open overview", async ({
  organization,
  openDashboard,
  openPhone,
}) => {
  const page = await openDashboard(organization.reviewer);
  await waitForLiveConnection(page);
  const phone = await openPhone(organization.assessor);
  await startAssessment(phone, { street: '3 Ferry Ln', designation: 'Destroyed' });
  await expect(page.getByRole('link', { name: 'Properties counted 0' })).toBeVisible();

  await submitAssessmentForm(phone);

  await page.getByRole('link', { name: 'Destroyed 1' }).click();
  await expect(getBodyRows(page, 'Properties')).toHaveText([/3 Ferry Ln/]);
});

test('links each number to its records', async ({ organization, openDashboard }) => {
  await submitLikelyPair(organization);
  await submitAssessment(organization, {
    designation: 'major',
    estimatedLoss: 100,
    photos: [createPhotoEntry(), createPhotoEntry()],
  });
  await submitAssessment(organization, { structureType: 'business' });
  const page = await openDashboard(organization.reviewer);
  await expect(getBodyRows(page, 'Totals by municipality').getByRole('link')).toHaveText([
    'Barre city',
    '0',
    '1',
    '2',
    '0',
    '3',
    '$1Covers 1 of 3 properties',
  ]);
  await expect(page.getByText('Counted so far')).toBeVisible();
  await expectAccessible(page);

  for (const [name, tableName, expectedCount] of [
    ['Properties counted 3', 'Properties', 3],
    ['1 repeat visit merged', 'Visits', 1],
    ['Major 2 homes', 'Properties', 2],
    ['1 business', 'Properties', 1],
    [/^Covers 1 of 3 properties/, 'Properties', 2],
    ['2 photos still uploading', 'Properties', 1],
    ['Business 1', 'Properties', 1],
    ['Submitted 4', 'Visits', 4],
  ] as const) {
    await page.getByRole('link', { name }).click();
    await expect(getBodyRows(page, tableName)).toHaveCount(expectedCount);
    await page.goBack();
  }
});

test('tells an admin about phones that have not synced', async ({
  server,
  organization: { admin, assessor },
  openDashboard,
}) => {
  const id = randomUUID();
  await assessor.client.reportDevice({
    params: { id },
    body: {
      model: 'Pixel 8',
      appVersion: '1.0.0',
      draftCount: 0,
      unsentAssessmentCount: 3,
      unsentPhotoCount: 0,
    },
  });
  await server.pool.query(
    `UPDATE devices SET last_sync_at = now() - interval '5 hours' WHERE id = $1`,
    [id],
  );
  const page = await openDashboard(admin);

  await page.getByRole('link', { name: '1 phone not heard from' }).click();

  await expect(page.getByRole('row', { name: assessor.user.displayName })).toContainText(
    /Synced 5 hr ago.*Unsent: 3 assessments.*Not heard from/,
  );
});

test('opens a property from its pin', async ({ organization, openDashboard }) => {
  await submitAssessment(organization, { street: '3 Ferry Ln', designation: 'destroyed' });
  const page = await openDashboard(organization.reviewer);
  const pin = page
    .getByRole('application', { name: 'Map of counted properties' })
    .getByText('D', { exact: true });

  await pin.hover();
  await expect(page.getByRole('tooltip')).toContainText('3 Ferry Ln');
  await pin.click();

  await expect(getPageHeading(page)).toHaveText('3 Ferry Ln');
});

test('stays on its incident when a newer one is opened', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer);
  await page.getByRole('button', { name: organization.incident.name }).click();

  await organization.admin.client.createIncident({
    body: { name: 'Ice Storm', hazardType: 'winter', startDate: '2099-01-01' },
  });

  await expect(page.getByRole('menuitem', { name: 'Ice Storm' })).toBeVisible();
  await expect(getPageHeading(page)).toContainText(organization.incident.name);
});

test('lists every row that needs attention', async ({ organization, openDashboard }) => {
  await importRows(organization, [{ street: '9 Mill St', eastM: 0 }]);
  await submitLikelyPair(organization);
  await submitAssessment(organization, {
    specialNeedsCategories: ['oxygen'],
    environmentalIssues: ['mold'],
    photos: [createPhotoEntry()],
  });
  const page = await openDashboard(organization.reviewer);
  const links = page.getByRole('region', { name: 'Needs attention' }).getByRole('link');
  await expect(links.last()).toContainText('3 waiting for review');
  expect(await links.count()).toBeGreaterThan(5);
});
