import { randomUUID } from 'node:crypto';
import { updateLicense } from '../../../server/src/organizations/organizationQueries';
import { submitAssessment } from '../../support/api/assessmentWrites';
import {
  expectAccessible,
  getPageHeading,
  getSidebarLink,
  selectMenuItem,
  waitForLiveConnection,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('signs in through the hosted page, returns to the link and signs out', async ({
  organization: { reviewer },
  openDashboard,
}) => {
  const page = await openDashboard(null, 'assessments?designation=major');
  await expect(getPageHeading(page)).toHaveText('Aftermark');
  await expectAccessible(page);

  await page.getByRole('link', { name: 'Sign in' }).click();
  await page.getByLabel('E-mail').fill(reviewer.user.email);
  await page.getByLabel('Password', { exact: true }).fill(reviewer.password);
  await getButton(page, 'Sign in').click();
  await expect(getButton(page, 'Designation: Major')).toBeVisible();

  await selectMenuItem(page, reviewer.user.displayName, 'Sign out');
  await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();
  expect(await page.context().cookies()).toEqual([]);
});

test('hides the data as soon as the session is revoked', async ({
  organization: { admin, reviewer },
  openDashboard,
}) => {
  const page = await openDashboard(reviewer);
  await waitForLiveConnection(page);

  await admin.client.revokeSessions({ params: { id: reviewer.user.id } });

  await expect(page.getByRole('link', { name: 'Sign in' })).toBeVisible();
});

test('sends an assessor to the phone app, and keeps a reviewer out of admin pages', async ({
  organization,
  openDashboard,
}) => {
  await expect(getPageHeading(await openDashboard(organization.assessor))).toHaveText(
    'Use the phone app',
  );

  const page = await openDashboard(organization.reviewer, 'team');
  await expect(getPageHeading(page)).toHaveText('Administrators only');
  await expect(getSidebarLink(page, 'Setup')).toBeHidden();
});

test('closes when the license expires and opens again after renewal', async ({
  server,
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.admin);
  await waitForLiveConnection(page);

  await updateLicense(server.pool, organization.id, { licenseStatus: 'expired' });
  await page.reload();
  await expect(getPageHeading(page)).toHaveText('License required');

  await updateLicense(server.pool, organization.id, { licenseStatus: 'active' });
  await getButton(page, 'Retry').click();
  await expect(getPageHeading(page)).toHaveText(organization.incident.name);
});

test('names what was not found', async ({ server, organization, openDashboard }) => {
  const foreignRecord = await submitAssessment(await server.createOrganization());
  const page = await openDashboard(organization.reviewer);

  for (const [path, subject] of [
    ['unknown', 'Page'],
    ['assessments/1', 'Assessment'],
    [`assessments/${foreignRecord.id}`, 'Assessment'],
    [`review?incidentId=${randomUUID()}`, 'Incident'],
  ]) {
    await page.goto(`/dashboard/${path}`);
    await expect(getPageHeading(page)).toHaveText(`${subject} not found`);
  }
  await page.getByRole('link', { name: 'Go to Overview' }).click();
  await expect(getPageHeading(page)).toHaveText(organization.incident.name);
});

test('says that the session has ended when a download is refused', async ({
  server,
  organization,
  openDashboard,
}) => {
  const { reviewer } = organization;
  const { id } = await submitAssessment(organization);
  const page = await openDashboard(reviewer, `properties/${id}`);
  await page.route('**/license', async route => {
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [reviewer.user.id]);
    await route.continue();
  });

  await getButton(page, 'Property sheet').click();
  await getButton(page, 'Download PDF').click();

  await expect(getPageHeading(page)).toHaveText('Your session has ended');
});
