import type { Page } from '@playwright/test';
import { importRows } from '../../support/api/addressFiles';
import {
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  resubmitAsDestroyed,
  sendReview,
  sendWrite,
  sendWrites,
  submitAssessment,
} from '../../support/api/assessmentWrites';
import {
  expectAccessible,
  getSidebarLink,
  selectMenuItem,
  signInAgain,
  submitLikelyPair,
} from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { dropNextResponse } from '../support/network';

async function expectCurrentRecord(page: Page, street: string): Promise<void> {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: street, exact: true })).toBeVisible();
}

function getQueueItems(page: Page) {
  return page.getByRole('list', { name: 'Review queue' }).getByRole('listitem');
}

test('approves, returns and moves through the queue by keyboard', async ({
  organization,
  openDashboard,
}) => {
  const firstAssessment = await submitAssessment(organization, { street: '1 Elm St' });
  const secondAssessment = await submitAssessment(organization, { street: '2 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  await expectCurrentRecord(page, '1 Elm St');
  await expectAccessible(page);

  await page.keyboard.press('n');
  await expectCurrentRecord(page, '2 Elm St');
  await page.keyboard.press('p');
  await expectCurrentRecord(page, '1 Elm St');
  await page.keyboard.press('r');
  await expect(page.getByLabel('Comment')).toBeFocused();
  await page.keyboard.press('ControlOrMeta+Enter');
  await expect(page.getByText('Tell the assessor what to fix.')).toBeVisible();
  await expectAccessible(page);
  await page.keyboard.type('Add a photo of the furnace.');
  await page.keyboard.press('ControlOrMeta+Enter');

  await expectCurrentRecord(page, '2 Elm St');
  await page.keyboard.press('a');

  await expect(page.getByText('Nothing to review here')).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, firstAssessment)).toMatchObject({
    status: 'returned',
    reviewComment: 'Add a photo of the furnace.',
  });
  expect(await fetchAssessment(organization.reviewer, secondAssessment)).toMatchObject({
    status: 'approved',
  });
});

test('approves a selection that leaves out records with warnings or likely matches', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization);
  await submitAssessment(organization, {
    street: '9 Mill St',
    designation: 'minor',
    damagePercent: 90,
  });
  await submitAssessment(organization);
  await submitLikelyPair(organization);
  const page = await openDashboard(organization.reviewer, 'review');

  await page.getByLabel('Select all without warnings').click();
  await getButton(page, 'Approve 2 selected').click();
  await getButton(page.getByRole('dialog'), 'Approve').click();

  await expectCurrentRecord(page, '9 Mill St');
  await page.reload();
  await expect(getQueueItems(page)).toHaveText([
    /9 Mill St.*1 warning/,
    /52 Canal St/,
    /52 Canal St/,
  ]);
});

test('asks for the duplicate decision before approving a likely match', async ({
  organization,
  openDashboard,
}) => {
  const [earlier] = await submitLikelyPair(organization);
  const page = await openDashboard(organization.reviewer, 'review');

  await expect(page.getByText('Another visit is the primary')).toBeVisible();
  await getButton(page, 'Approve').click();
  const dialog = page.getByRole('dialog', { name: 'Decide on this match before you approve' });
  await expect(dialog).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({
    status: 'submitted',
  });
  await dialog.getByText('Separate properties').click();
  await getButton(dialog, 'Confirm 2 properties').click();

  await expect(getQueueItems(page)).toHaveText([/Major/]);
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({
    status: 'approved',
    isCounted: true,
  });
});

test('stays on a record that someone else reviews or withdraws, and says what happened', async ({
  server,
  organization,
  openDashboard,
}) => {
  const otherReviewer = await server.createMember(organization.id, 'reviewer', {
    displayName: 'Sam Ortiz',
  });
  const firstAssessment = await submitAssessment(organization, { street: '1 Elm St' });
  const secondAssessment = await submitAssessment(organization, { street: '2 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  await expectCurrentRecord(page, '1 Elm St');

  await sendReview(otherReviewer, firstAssessment, 'approve');
  await expect(page.getByText('Approved by Sam Ortiz')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();

  await page.keyboard.press('n');
  await expectCurrentRecord(page, '2 Elm St');
  await sendWrite(organization.assessor, createRevision(secondAssessment, { status: 'draft' }));
  await expect(page.getByText('This assessment was withdrawn')).toBeVisible();
});

test('warns of an address that the county lacks, and keeps it out of a selection', async ({
  organization,
  openDashboard,
}) => {
  await importRows(organization, [{ street: '52 Canal St', eastM: 0 }]);
  await submitAssessment(organization, { street: '520 Canal St' });
  await submitAssessment(organization, { street: '52 Canal Street' });
  const page = await openDashboard(organization.reviewer, 'review');

  await page.getByLabel('Select all without warnings').click();

  await expect(getButton(page, 'Approve 1 selected')).toBeVisible();
  await expect(getQueueItems(page).first()).toHaveText(/520 Canal St.*1 warning/);
  await expect(page.getByText('matches none of the county’s addresses')).toBeVisible();
});

test('deselects a record that changes while it is open, and asks before approving it', async ({
  organization,
  openDashboard,
}) => {
  const record = await submitAssessment(organization, { street: '1 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  await page.getByLabel('Select 1 Elm St').check();

  // Affected needs no photo, so the record keeps its checkbox.
  const statusEvents = createTransitions('submitted', 'draft', 'submitted');
  const revision = createRevision(record, { designation: 'affected', statusEvents });
  await sendWrite(organization.assessor, revision);
  await expect(page.getByRole('region', { name: 'Status history' })).toContainText('Withdrawn');
  await expect(page.getByLabel('Select 1 Elm St')).not.toBeChecked();
  await getButton(page, 'Approve').click();
  await expect(page.getByRole('dialog', { name: 'changed while it was open' })).toBeVisible();
  await getButton(page, 'Approve new version').click();

  await expect(page.getByText('Nothing to review here')).toBeVisible();
});

test('keeps the return dialog usable when the record changes or a review key is pressed', async ({
  organization,
  openDashboard,
}) => {
  const record = await submitAssessment(organization);
  await submitAssessment(organization, { street: '2 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  const dialog = page.getByRole('dialog');
  await getButton(page, 'Return').click();
  await page.getByLabel('Comment').fill('Check the designation.');

  for (const key of ['a', 'n']) await getButton(dialog, 'Cancel').press(key);
  await resubmitAsDestroyed(organization, record);
  await expect(dialog).toContainText('This assessment has just changed.');
  await getButton(dialog, 'Return').click();

  await expectCurrentRecord(page, '2 Elm St');
  const returned = await fetchAssessment(organization.reviewer, record);
  await sendWrite(organization.assessor, createRevision(returned, { status: 'submitted' }));
  await getQueueItems(page).getByText('Destroyed').click();
  await expect(
    page.getByText('Resubmitted after this comment: Check the designation.'),
  ).toBeVisible();
});

test('approves one record on a double click', async ({ organization, openDashboard }) => {
  await submitAssessment(organization, { street: '1 Elm St' });
  await submitAssessment(organization, { street: '2 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');

  await getButton(page, 'Approve').click();
  await expectCurrentRecord(page, '2 Elm St');
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });

  // Only a record that is still Submitted can be returned.
  await getButton(page, 'Return').click();
  await page.getByLabel('Comment').fill('Add a photo.');
  await getButton(page.getByRole('dialog'), 'Return').click();
  await expect(page.getByText('Returned 2 Elm St.')).toBeVisible();
});

test('shows an admin the queue without approval controls', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization);
  const page = await openDashboard(organization.admin, 'review');

  await expect(page.getByText('Only a reviewer can approve or return')).toBeVisible();
  await expect(page.getByRole('button', { name: /Approve|Return/ })).toHaveCount(0);
  await expect(page.getByRole('checkbox')).toHaveCount(0);
});

test('removes an excluded record from the queue until it is included again', async ({
  organization,
  openDashboard,
}) => {
  const { id } = await submitAssessment(organization, { street: '1 Elm St' });
  await submitAssessment(organization, { street: '2 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  await expectCurrentRecord(page, '1 Elm St');

  await selectMenuItem(page, 'More actions', 'Exclude: Practice record');
  await expectCurrentRecord(page, '2 Elm St');
  await expect(getQueueItems(page)).toHaveText([/2 Elm St/]);
  await expect(getSidebarLink(page, 'Review')).toHaveText('Review 1');

  await organization.admin.client.setExclusion({ params: { id }, body: { reason: null } });
  await expect(getQueueItems(page)).toHaveText([/1 Elm St/, /2 Elm St/]);
});

test('reports success when the response to an approval is lost', async ({
  organization,
  openDashboard,
}) => {
  await submitAssessment(organization, { street: '1 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  await dropNextResponse(page, '**/assessments/*/review');
  await getButton(page, 'Approve').click();
  await expect(page.getByText('Approved 1 Elm St.')).toBeVisible();
  await expect(page.getByText(/not (be )?saved/i)).toBeHidden();
});

test("keeps a comment through an expired session and a colleague's approval", async ({
  server,
  organization,
  openDashboard,
}) => {
  const { reviewer } = organization;
  const colleague = await server.createMember(organization.id, 'reviewer', {
    displayName: 'Priya Raman',
  });
  const record = await submitAssessment(organization);
  const page = await openDashboard(reviewer, 'review');
  await getButton(page, 'Return').click();
  await page.getByLabel('Comment').fill('Check the roof.');
  await page.route('**/assessments/*/review', async route => {
    await server.pool.query('DELETE FROM sessions WHERE user_id = $1', [reviewer.user.id]);
    await route.continue();
  });
  const dialog = page.getByRole('dialog');
  await getButton(dialog, 'Return').click();
  await signInAgain(page, reviewer);
  await expect(page.getByLabel('Comment')).toHaveValue('Check the roof.');

  await sendReview(colleague, record, 'approve');
  await expect(dialog).toContainText(/Approved by Priya Raman.*no longer return/);
  await expect(getButton(dialog, 'Return')).toBeDisabled();
  await expect(page.getByLabel('Comment')).toHaveValue('Check the roof.');
});

test('opens the following record on the next page, and after one that a colleague reviewed', async ({
  organization,
  openDashboard,
}) => {
  const { assessor, reviewer } = organization;
  const writes = Array.from({ length: 52 }, (_, index) =>
    createWrite(organization, { street: `${index + 1} Elm St` }),
  );
  await sendWrites(assessor, writes);
  const { assessments } = await reviewer.client.listAssessments({
    query: { order: 'asc', limit: 52 },
  });
  const expectRecordAt = (index: number) => expectCurrentRecord(page, assessments[index]!.street!);
  const page = await openDashboard(reviewer, 'review');

  await getButton(page, 'Next page').click();
  await expectRecordAt(50);
  await getButton(page, 'Previous page').click();
  await expectRecordAt(0);

  await getQueueItems(page).nth(48).getByRole('button').click();
  await expectRecordAt(48);
  await sendReview(reviewer, assessments[48]!, 'approve');
  await expect(getQueueItems(page).last()).toContainText(assessments[50]!.street!);
  for (const index of [49, 50, 51]) {
    await page.keyboard.press('n');
    await expectRecordAt(index);
  }
});
