import type { Assessment } from '@aftermark/domain';
import type { Page } from '@playwright/test';
import { importRows } from '../../support/addressFiles';
import {
  createRevision,
  createTransitions,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../../support/assessmentWrites';
import type { TestOrganization } from '../../support/testServer';
import { expectAccessible, submitLikelyPair } from '../support/dashboard';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';

async function expectCurrentRecord(page: Page, street: string): Promise<void> {
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByRole('heading', { name: street, exact: true })).toBeVisible();
}

function getQueueItems(page: Page) {
  return page.getByRole('list', { name: 'Review queue' }).getByRole('listitem');
}

function resubmitAsDestroyed({ assessor }: TestOrganization, record: Assessment) {
  const statusEvents = createTransitions('submitted', 'draft', 'submitted');
  return sendWrite(assessor, createRevision(record, { designation: 'destroyed', statusEvents }));
}

test('approves, returns and moves through the queue by keyboard', async ({
  organization,
  openDashboard,
}) => {
  const first = await submitAssessment(organization, { street: '1 Elm St' });
  const second = await submitAssessment(organization, { street: '2 Elm St' });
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
  expect(await fetchAssessment(organization.reviewer, first)).toMatchObject({
    status: 'returned',
    reviewComment: 'Add a photo of the furnace.',
  });
  expect(await fetchAssessment(organization.reviewer, second)).toMatchObject({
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

  await expect(page.getByText('another record counts for this property')).toBeVisible();
  await getButton(page, 'Approve').click();
  const dialog = page.getByRole('dialog', { name: 'Decide on this match before you approve' });
  await expect(dialog).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, earlier)).toMatchObject({
    status: 'submitted',
  });
  await getButton(dialog, 'Separate properties').click();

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
  const first = await submitAssessment(organization, { street: '1 Elm St' });
  const second = await submitAssessment(organization, { street: '2 Elm St' });
  const page = await openDashboard(organization.reviewer, 'review');
  await expectCurrentRecord(page, '1 Elm St');

  await sendReview(otherReviewer, first, 'approve');
  await expect(page.getByText('Approved by Sam Ortiz')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();

  await page.keyboard.press('n');
  await expectCurrentRecord(page, '2 Elm St');
  await sendWrite(organization.assessor, createRevision(second, { status: 'draft' }));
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

  await resubmitAsDestroyed(organization, record);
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
