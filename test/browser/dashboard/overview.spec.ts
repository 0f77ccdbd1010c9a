import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createPhotoEntry, submitAssessment } from '../../support/assessmentWrites';
import { findFreePort } from '../../support/findFreePort';
import { createTestJpeg } from '../../support/testPhotos';
import { startTestServer } from '../../support/testServer';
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
  await expect(getBodyRows(page, 'Assessments')).toHaveText([/3 Ferry Ln/]);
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
    '$1',
  ]);
  await expect(page.getByText('Counted so far')).toBeVisible();
  await expectAccessible(page);

  for (const [name, expectedCount] of Object.entries({
    'Properties counted 3': 3,
    '1 likely duplicate left out': 1,
    'Major 2': 2,
    '2 properties have no value': 2,
    '2 photos still uploading': 1,
    'Business 1': 1,
    'Submitted 4': 4,
  })) {
    await page.getByRole('link', { name }).click();
    await expect(getBodyRows(page, 'Assessments')).toHaveCount(expectedCount);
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

test('opens a record from its pin', async ({ organization, openDashboard }) => {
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

test('draws the tiles of MAP_TILE_URL', async ({ server, openPage }, { project }) => {
  await server.buildClient('dashboard');
  const tileOrigin = `http://127.0.0.1:${await findFreePort()}`;
  const tiledServer = await startTestServer({
    settings: { mapTileUrl: `${tileOrigin}/{z}/{x}/{y}.jpg` },
    dashboardDirectory: path.join(project.outputDir, 'build', 'dashboard'),
  });
  try {
    const organization = await tiledServer.createOrganization();
    await submitAssessment(organization);
    const page = await openPage({ baseURL: tiledServer.url });
    const body = await createTestJpeg();
    await page.route(`${tileOrigin}/**`, route =>
      route.fulfill({ body, contentType: 'image/jpeg' }),
    );
    await page
      .context()
      .addCookies([
        { name: 'aftermark_session', value: organization.reviewer.token, url: tiledServer.url },
      ]);
    await page.goto('/dashboard/');

    await expect(
      page.locator(`img.leaflet-tile-loaded[src^="${tileOrigin}"]`).first(),
    ).toBeVisible();
  } finally {
    await tiledServer.close();
  }
});
