import type { Page } from '@playwright/test';
import { fetchAssessment, submitAssessment } from '../../support/api/assessmentWrites';
import {
  expectAccessible,
  getBodyRows,
  fetchSummary,
  getSidebarLink,
  getVisitCard,
  submitLikelyPair,
  submitThreeVisits,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { dropNextResponse } from '../support/network';

/** Without live updates, the page stays as it is in the second before one arrives. */
async function reloadWithoutSocket(page: Page): Promise<void> {
  await page.routeWebSocket(/socket\.io/, socket => socket.close());
  await page.reload();
  await expect(getButton(page, 'Confirm one property')).toBeVisible();
}

test('compares a pair, counts the chosen record and undoes the decision', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer, 'duplicates');
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  const [earlier] = await submitLikelyPair(organization);
  await expect(getBodyRows(page, 'Fields of each visit').getByRole('cell')).toHaveText([
    'Damage designation',
    'Minor',
    'Major',
  ]);
  await expectAccessible(page);

  await getVisitCard(page, 1).getByLabel('Primary').check();
  await getButton(page, 'Confirm one property').click();
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({ isCounted: true });

  await getButton(page, 'Undo last decision').click();
  await expect(getButton(page, 'Confirm one property')).toBeEnabled();
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({ isCounted: false });
});

test('counts both records after "separate", until that is undone from the Decided tab', async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  const overview = await openDashboard(organization.reviewer);
  const page = await openDashboard(organization.admin, 'duplicates');

  await page.getByText('Separate properties').click();
  await getButton(page, 'Confirm 2 properties').click();
  await expect(overview.getByRole('link', { name: 'Properties counted 2' })).toBeVisible();

  await page.getByRole('tab', { name: 'Decided' }).click();
  await expect(page.getByText(`Decided by ${organization.admin.user.displayName}`)).toBeVisible();
  await getButton(page, 'Undo decision').click();
  await expect(overview.getByRole('link', { name: 'Properties counted 1' })).toBeVisible();
  await expect(getSidebarLink(page, 'Duplicates')).toHaveText('Duplicates 1');
});

test("opens the next group after the user's decision, but not after a colleague's", async ({
  organization,
  openDashboard,
}) => {
  const [earlier, later] = await submitLikelyPair(organization);
  for (const street of ['1 Elm St', '1 Elm St', '9 Oak St', '9 Oak St'])
    await submitAssessment(organization, { street });
  const page = await openDashboard(organization.reviewer, 'duplicates');
  await expect(page.getByRole('link', { name: '52 Canal St' })).toHaveCount(2);

  await organization.admin.client.resolveDuplicate({
    body: { primaryAssessmentId: earlier.id, otherAssessmentId: later.id, resolution: 'duplicate' },
  });
  await expect(page.getByText('This group has left the list')).toBeVisible();
  await expect(page.getByText(`Decided by ${organization.admin.user.displayName}`)).toBeVisible();
  await getButton(page, 'Next group').click();
  await expect(page.getByRole('link', { name: '1 Elm St' })).toHaveCount(2);

  await getButton(page, 'Confirm one property').click();
  await expect(page.getByRole('link', { name: '9 Oak St' })).toHaveCount(2);
});

test('decides three visits at once, with disagreements first', async ({
  organization,
  openDashboard,
}) => {
  for (const street of ['1 Elm St', '1 Elm St']) await submitAssessment(organization, { street });
  const visits = await submitThreeVisits(organization);
  const page = await openDashboard(organization.reviewer, 'duplicates');
  const groups = page.getByRole('list', { name: 'Groups' }).getByRole('listitem');
  const result = page.getByRole('status', { name: 'Result' });
  await expect(groups).toHaveText([/52 Canal St3 visits.*Visits disagree/, /1 Elm St/]);
  await expect(getBodyRows(page, 'Fields of each visit').first()).toHaveText(
    'Damage designationMinorMajorMajor',
  );
  await expect(result).toHaveText('Counts as one property: Major (visit 3).');

  await page.getByLabel('Property of visit 1').selectOption('Its own property');
  await getVisitCard(page, 2).getByLabel('Primary').check();
  await expect(result).toHaveText('Counts as 2 properties: Minor (visit 1), Major (visit 2).');
  await expectAccessible(page);
  await getButton(page, 'Confirm 2 properties').click();

  await expect(groups).toHaveText([/1 Elm St/]);
  expect(
    await Promise.all(visits.map(visit => fetchAssessment(organization.reviewer, visit))),
  ).toMatchObject([{ isCounted: true }, { isCounted: true }, { propertyId: visits[1].id }]);
  await page.getByRole('tab', { name: 'Decided' }).click();
  await expect(groups).toHaveText([/52 Canal St3 visits/]);
});

test('tells the second of two reviewers who decided first, and a stale Undo overwrites nothing', async ({
  server,
  organization,
  openDashboard,
}) => {
  const colleague = await server.createMember(organization.id, 'reviewer', {
    displayName: 'Sam Ortiz',
  });
  await submitLikelyPair(organization);
  const firstPage = await openDashboard(organization.reviewer, 'duplicates');
  const secondPage = await openDashboard(colleague, 'duplicates');
  await reloadWithoutSocket(firstPage);
  await reloadWithoutSocket(secondPage);

  await getVisitCard(firstPage, 1).getByLabel('Primary').check();
  await getButton(firstPage, 'Confirm one property').click();
  await expect(firstPage.getByText('No likely duplicates')).toBeVisible();
  await getButton(secondPage, 'Confirm one property').click();
  await expect(secondPage.getByRole('alert')).toContainText(organization.reviewer.user.displayName);
  expect(await fetchSummary(organization)).toMatchObject({
    countByDesignation: { minor: 1, major: 0 },
  });

  await secondPage.getByRole('tab', { name: 'Decided' }).click();
  await expect(getButton(secondPage, 'Undo decision')).toBeVisible();
  await secondPage.getByText('Separate properties').click();
  await getButton(secondPage, 'Confirm 2 properties').click();
  await expect(secondPage.getByText('Decided by Sam Ortiz')).toBeVisible();
  await getButton(firstPage, 'Undo last decision').click();
  await expect(firstPage.getByRole('alert')).toContainText('Sam Ortiz');
  await expect(getButton(firstPage, 'Undo last decision')).toBeHidden();
  expect(await fetchSummary(organization)).toMatchObject({ countedTotal: 2 });
});

test('keeps an open group as it was when a colleague changes it, and asks before undoing their decision', async ({
  server,
  organization,
  openDashboard,
}) => {
  const [earlier] = await submitLikelyPair(organization);
  // The colleague has the same name, so only the id tells the two apart.
  const adminName = organization.reviewer.user.displayName;
  const admin = await server.createMember(organization.id, 'admin', { displayName: adminName });
  const page = await openDashboard(organization.reviewer, 'duplicates');
  await getButton(page, 'Confirm one property').click();
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  await page.getByRole('tab', { name: 'Decided' }).click();
  await expect(getButton(page, 'Undo decision')).toBeEnabled();

  const adminPage = await openDashboard(admin, `properties/${earlier.id}`);
  await getButton(adminPage, 'Make primary').click();

  await expect(page.getByRole('alert')).toContainText(
    `changed while it was open. Decided by ${adminName}`,
  );
  await expect(getButton(page, 'Undo decision')).toBeDisabled();
  await getButton(page, 'Continue').click();
  await expect(getVisitCard(page, 1).getByLabel('Primary')).toBeChecked();
  await getButton(page, 'Undo decision').click();
  await expect(page.getByRole('dialog')).toContainText(`Decided by ${adminName}`);
  await getButton(page, 'Undo it').click();
  await expect(getVisitCard(page, 2).getByLabel('Primary')).toBeChecked();
});

test('stores a decision once when its response is lost', async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  const page = await openDashboard(organization.reviewer, 'duplicates');
  await dropNextResponse(page, '**/decision');

  await page.getByText('Separate properties').click();
  await getButton(page, 'Confirm 2 properties').click();
  await expect(page.getByText('Saved as 2 properties.')).toBeVisible();
  await expect(page.getByText('No likely duplicates')).toBeVisible();

  await getButton(page, 'Undo last decision').click();
  await expect(getButton(page, 'Confirm one property')).toBeEnabled();
  expect(await fetchSummary(organization)).toMatchObject({ countedTotal: 1 });
});

test('shows the next group after a decision that was made in Review', async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  for (const street of ['1 Elm St', '1 Elm St']) await submitAssessment(organization, { street });
  const page = await openDashboard(organization.reviewer, 'duplicates');
  await expect(page.getByRole('link', { name: '52 Canal St' })).toHaveCount(2);

  await getSidebarLink(page, 'Review').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Confirm one property').click();
  await expect(page.getByText('Approved 52 Canal St.')).toBeVisible();
  await getSidebarLink(page, 'Duplicates').click();

  await expect(page.getByRole('link', { name: '1 Elm St' })).toHaveCount(2);
});

test('joins a possible duplicate, which counts separately until then', async ({
  organization,
  openDashboard,
}) => {
  const site = { street: '52 Canal St', lat: 44.26, lng: -72.57 };
  await submitAssessment(organization, site);
  await submitAssessment(organization, { ...site, structureType: 'business' });
  const page = await openDashboard(organization.reviewer, 'duplicates?view=possible');
  await expect(getButton(page, 'Confirm 2 properties')).toBeVisible();
  await expect(page.getByRole('list', { name: 'Groups' }).getByRole('listitem')).toHaveCount(1);

  await page.getByText('Same property').click();
  await getButton(page, 'Confirm one property').click();

  await expect(page.getByText('No possible duplicates')).toBeVisible();
  expect(await fetchSummary(organization)).toMatchObject({ countedTotal: 1 });
});
