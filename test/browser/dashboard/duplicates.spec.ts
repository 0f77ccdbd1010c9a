import { fetchAssessment, submitAssessment } from '../../support/assessmentWrites';
import {
  expectAccessible,
  getBodyRows,
  getSidebarLink,
  submitLikelyPair,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

test('compares a pair, counts the chosen record and undoes the decision', async ({
  organization,
  openDashboard,
}) => {
  const page = await openDashboard(organization.reviewer, 'duplicates');
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  const [earlier] = await submitLikelyPair(organization);
  await expect(getBodyRows(page, 'Fields of both records').getByRole('cell')).toHaveText([
    'Damage designation',
    'Minor',
    'Major',
  ]);
  await expectAccessible(page);

  await getButton(page, 'Same property, count A').click();
  await expect(page.getByText('No likely duplicates')).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({ isCounted: true });

  await getButton(page, 'Undo last decision').click();
  await expect(getButton(page, 'Separate properties')).toBeEnabled();
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({ isCounted: false });
});

test('counts both records after "separate", until that is undone from the Decided tab', async ({
  organization,
  openDashboard,
}) => {
  await submitLikelyPair(organization);
  const overview = await openDashboard(organization.reviewer);
  const page = await openDashboard(organization.admin, 'duplicates');

  await getButton(page, 'Separate properties').click();
  await expect(overview.getByRole('link', { name: 'Properties counted 2' })).toBeVisible();

  await page.getByRole('tab', { name: 'Decided' }).click();
  await expect(page.getByText(`Decided by ${organization.admin.user.displayName}`)).toBeVisible();
  await getButton(page, 'Undo decision').click();
  await expect(overview.getByRole('link', { name: 'Properties counted 1' })).toBeVisible();
  await expect(getSidebarLink(page, 'Duplicates')).toHaveText('Duplicates 1');
});

test("opens the next pair after the user's decision, but not after a colleague's", async ({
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
  await expect(page.getByText('This pair has left the list')).toBeVisible();
  await getButton(page, 'Next pair').click();
  await expect(page.getByRole('link', { name: '1 Elm St' })).toHaveCount(2);

  await getButton(page, 'Same property, count B').click();
  await expect(page.getByRole('link', { name: '9 Oak St' })).toHaveCount(2);
});
