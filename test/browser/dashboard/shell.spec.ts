import { submitAssessment } from '../../support/api/assessmentWrites';
import {
  getBodyRows,
  getPageHeading,
  getSidebarLink,
  selectMenuItem,
  submitLikelyPair,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

const PHONE_VIEWPORT = { width: 320, height: 640 };

test('fits each page on a small phone and requests nothing from another origin', async ({
  server,
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  await submitAssessment(organization, {
    specialNeeds: true,
    specialNeedsCategories: ['oxygen'],
    utilities: ['electric'],
  });
  const page = await openDashboard(organization.admin, 'unknown', { viewport: PHONE_VIEWPORT });
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  await page.reload();

  for (const name of [
    'Overview',
    'Properties',
    'Coverage',
    'Desk',
    'Review',
    'Duplicates',
    'Photos',
    'Follow-up',
    'Reports',
    'Team',
    'Setup',
  ]) {
    await getButton(page, 'Open menu').click();
    await page.getByRole('dialog').getByRole('link', { name }).click();
    await expect(page).toHaveTitle(`${name} · Aftermark`);
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    expect(await page.evaluate(() => document.documentElement.scrollWidth), name).toBe(
      PHONE_VIEWPORT.width,
    );
    const listScrollingParts = () =>
      page
        .locator('[role=tablist], [role=group]:has(> table)')
        .evaluateAll(parts =>
          parts.filter(part => part.scrollWidth > part.clientWidth).map(part => part.textContent),
        );
    await expect.poll(listScrollingParts, name).toEqual([]);
  }
  expect([...origins]).toEqual([server.url]);
});

test('keeps the selected incident from page to page', async ({ organization, openDashboard }) => {
  const { id: incidentId } = await organization.admin.client.createIncident({
    body: { name: 'Ice Storm', hazardType: 'winter', startDate: '2023-01-05' },
  });
  await submitAssessment(organization);
  await submitAssessment(organization, { incidentId, street: '7 Frost Rd' });
  const page = await openDashboard(organization.reviewer);

  await selectMenuItem(page, organization.incident.name, 'Ice Storm');
  await expect(getPageHeading(page)).toHaveText('Ice Storm');
  await getSidebarLink(page, 'Properties').click();

  await expect(getBodyRows(page, 'Properties')).toHaveText([/7 Frost Rd/]);
});

test('shows a failed request as an error with Retry, not as an empty list', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization);
  const page = await openDashboard(organization.reviewer);
  // Without a socket, only Retry can reload the list.
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.route(
    url => url.pathname === '/properties',
    route => route.abort(),
  );
  await page.goto('/dashboard/properties');
  await expect(page.getByRole('alert')).toContainText('The server didn’t answer');

  await page.unrouteAll();
  await getButton(page, 'Retry').click();

  await expect(getBodyRows(page, 'Properties')).toHaveCount(1);
});

test('keeps the data while offline and catches up afterwards', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization);
  const page = await openDashboard(organization.reviewer, 'properties');
  await expect(getBodyRows(page, 'Properties')).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(page.getByText('Live updates are paused.')).toBeVisible();
  await submitAssessment(organization);
  await expect(getBodyRows(page, 'Properties')).toHaveCount(1);

  await page.context().setOffline(false);
  await expect(getBodyRows(page, 'Properties')).toHaveCount(2);
});
