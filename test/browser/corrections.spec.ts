import type { Assessment } from '@aftermark/domain';
import { getStreetPosition, importRows } from '../support/api/addressFiles';
import {
  createRevision,
  fetchAssessment,
  sendReview,
  sendWrite,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { listAddresses } from '../support/api/coverage';
import type { TestOrganization } from '../support/server/testServer';
import { expectNoSeriousViolations } from './support/accessibility';
import { openAdminList } from './support/admin';
import {
  expectAccessible,
  fetchSummary,
  getBodyRows,
  getVisitCard,
  selectMenuItem,
  waitForLiveConnection,
} from './support/dashboard';
import { expect } from './support/fixtures';
import {
  chooseDesignation,
  getAssessmentCard,
  getVisibleText,
  submitAssessmentForm,
} from './support/form';
import { getButton } from './support/locators';
import { setControls } from './support/phone';
import { test } from './support/street';

const HOUSE = { street: '52 Canal St', contactName: 'Ray Lund', ...getStreetPosition(0) };

async function submitReviewedRecord(organization: TestOrganization, action: 'approve' | 'return') {
  return sendReview(organization.reviewer, await submitAssessment(organization, HOUSE), action);
}

function resubmitRecord({ assessor }: TestOrganization, record: Assessment) {
  const changes = { status: 'submitted', designation: 'destroyed', waterDepthInches: 48 } as const;
  return sendWrite(assessor, createRevision(record, changes));
}

test('a departed member’s returned record is corrected, approved and counted once', async ({
  organization,
  openDashboard,
}) => {
  const { admin, assessor, reviewer, municipality } = organization;
  const menuName = `Actions for ${assessor.user.displayName}`;
  await importRows(organization, [{ street: HOUSE.street, eastM: 0, town: municipality.name }]);
  const original = await submitReviewedRecord(organization, 'return');
  const page = await openDashboard(admin, 'team');
  const dialog = page.getByRole('dialog');
  await selectMenuItem(page, menuName, 'Change role');
  await dialog.getByRole('radio', { name: 'Reviewer' }).check();
  await expect(dialog).toContainText('1 returned record to finish');
  await getButton(dialog, 'Cancel').click();
  await selectMenuItem(page, menuName, 'Deactivate');
  await getButton(dialog, 'Request a visit').click();
  await expect(dialog).toContainText('Visit requested');
  await getButton(dialog, 'Deactivate').click();
  await expect(dialog).toBeHidden();
  expect(await listAddresses(organization)).toMatchObject([
    { openRequests: [{ reason: 'second_look', note: original.reviewComment }] },
  ]);

  await selectMenuItem(page, menuName, 'Returned records');
  await dialog.getByRole('link', { name: 'Add a correction' }).click();
  await expect(page.getByLabel('Owner or occupant name')).toHaveValue('Ray Lund');
  await page.getByRole('radio', { name: 'Major' }).check();
  await page.getByLabel('Water depth', { exact: true }).fill('30');
  await expect(getBodyRows(page, 'Changes')).toHaveCount(2);
  await expectAccessible(page);
  await getButton(page, 'Submit correction').click();
  await expect(getVisitCard(page, 1)).toContainText('Corrected');

  const reviewPage = await openDashboard(reviewer, 'review');
  await expect(getBodyRows(reviewPage, 'Changes')).toHaveText([
    /^Damage designation\s*Minor\s*Major$/,
    /^Water depth\s*Not recorded\s*30 in$/,
  ]);
  await expect(reviewPage.getByRole('checkbox', { name: HOUSE.street })).toBeHidden();
  await getButton(reviewPage, 'Approve').click();
  await expect
    .poll(() => fetchSummary(organization))
    .toMatchObject({
      countedTotal: 1,
      countByDesignation: { minor: 0, major: 1 },
      countByStatus: { submitted: 0, returned: 0, approved: 1 },
    });
  const { version, designation } = original;
  expect(await fetchAssessment(admin, original)).toMatchObject({ version, designation });

  await reviewPage.goto('/dashboard/properties?counted=false');
  const assessorFilter = reviewPage.getByRole('combobox', { name: 'Assessor' });
  await assessorFilter.selectOption(admin.user.displayName);
  await expect(reviewPage.getByText('No visits match')).toBeVisible();
  await assessorFilter.selectOption(assessor.user.displayName);
  await reviewPage.getByRole('link', { name: HOUSE.street }).click();
  await expect(reviewPage.getByText('Replaced by a correction.')).toBeVisible();
});

test('a correction says when a colleague’s arrives first, and can be discarded', async ({
  organization,
  openDashboard,
  waitForRecords,
}) => {
  const original = await submitReviewedRecord(organization, 'approve');
  const page = await openDashboard(organization.admin, `properties/${original.id}`);
  await page.getByRole('link', { name: 'Add a correction' }).click();
  await getButton(page, 'Submit correction').click();
  await expect(page.getByRole('alert')).toHaveText('Nothing is changed yet.');
  await page.getByLabel('Estimated loss').fill('9000');
  await waitForLiveConnection(page);

  await submitAssessment(organization, {
    ...HOUSE,
    contactName: 'Ray Lunde',
    supersedesId: original.id,
  });
  await getButton(page, 'Start again').click();
  await expect(page.getByLabel('Owner or occupant name')).toHaveValue('Ray Lunde');
  await page.getByLabel('Estimated loss').fill('9000');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('A correction is waiting for review.')).toBeVisible();
  await page.getByRole('link', { name: 'Add a correction' }).click();
  await expect(page.getByLabel('Estimated loss')).toBeEmpty();
  await waitForRecords(2);
});

test('a correction that is sent again after a resubmission keeps its input, and asks first', async ({
  organization,
  openDashboard,
  waitForRecords,
}) => {
  const original = await submitReviewedRecord(organization, 'return');
  const page = await openDashboard(organization.admin, `properties/${original.id}`);
  await page.getByRole('link', { name: 'Add a correction' }).click();
  await page.getByLabel('Estimated loss').fill('9000');
  await page.route('**/assessments/*', route => route.abort());
  await getButton(page, 'Submit correction').click();
  await expect(getButton(page, 'Send again')).toBeVisible();
  await page.unroute('**/assessments/*');
  await resubmitRecord(organization, original);

  await getButton(page, 'Send again').click();

  const { displayName } = organization.assessor.user;
  await expect(page.getByText(`${displayName} has resubmitted`)).toBeVisible();
  await getButton(page, 'Keep my values').click();
  await getButton(page, 'Submit correction').click();
  expect(await waitForRecords(2)).toMatchObject([
    { designation: 'destroyed', isCounted: false },
    { designation: 'minor', estimatedLoss: 900_000, isCounted: true },
  ]);
});

test('a phone’s correction shows a resubmission that arrived first, and keeps its input', async ({
  organization,
  openPhone,
  waitForRecords,
}) => {
  const original = await submitReviewedRecord(organization, 'approve');
  const phone = await openPhone(organization.assessor);
  await getAssessmentCard(phone, HOUSE.street).click();
  await setControls(phone, { network: 'offline' });
  await getButton(phone, 'Add a correction').click();
  await chooseDesignation(phone, 'Affected');
  await submitAssessmentForm(phone);
  await getVisibleText(phone, '1 waiting to sync').click();
  await resubmitRecord(organization, await sendReview(organization.admin, original, 'reopen'));
  await setControls(phone, { network: 'wifi' });

  await getVisibleText(phone, /has resubmitted the assessment/).click();
  await getButton(phone, 'Edit draft').click();
  await expect(getButton(phone, 'Edit draft')).toBeHidden();
  const designationRow = phone.getByRole('group', { name: 'Damage designation' });
  await expect(designationRow).toContainText(/Destroyed\s*Affected/);
  await expectNoSeriousViolations(phone);
  await chooseDesignation(phone, 'Major');
  await expect(designationRow).toContainText(/Destroyed\s*Major/);
  await submitAssessmentForm(phone);

  expect(await waitForRecords(2)).toMatchObject([
    { designation: 'destroyed', isCounted: false },
    { designation: 'major', isCounted: true },
  ]);
});

test('an assessor corrects an approved record on the phone, and the reviewer sees the change', async ({
  organization,
  openPhone,
  waitForRecords,
}) => {
  const original = await submitReviewedRecord(organization, 'approve');
  const phone = await openPhone(organization.assessor);
  await getAssessmentCard(phone, HOUSE.street).click();
  await getButton(phone, 'Add a correction').click();
  await chooseDesignation(phone, 'Affected');
  await submitAssessmentForm(phone);
  expect(await waitForRecords(2)).toMatchObject([
    { isCounted: true },
    { ...HOUSE, designation: 'affected', supersedesId: original.id },
  ]);

  const reviewerPhone = await openPhone(organization.reviewer);
  await getAssessmentCard(reviewerPhone, HOUSE.street).click();
  await expect(reviewerPhone.getByRole('group', { name: 'Changes' })).toContainText(
    /changes 1 field\s*Damage designation · was Minor\s*Affected/,
  );
  await expectNoSeriousViolations(reviewerPhone);
  await getButton(reviewerPhone, 'Approve').click();

  await getAssessmentCard(phone, HOUSE.street).filter({ hasText: 'Corrected' }).click();
  await expect(getVisibleText(phone, 'Replaced by a correction')).toBeVisible();
  await expect(getButton(phone, 'Add a correction')).toBeHidden();
  await getButton(phone, 'View the correction').click();
  await expect(getVisibleText(phone, 'This correction changes 1 field')).toBeVisible();
  expect((await fetchSummary(organization)).countedTotal).toBe(1);
});

test('an admin finishes a member’s returned record on the phone', async ({
  organization,
  openPhone,
  waitForRecords,
}) => {
  const original = await submitReviewedRecord(organization, 'return');
  const phone = await openPhone(organization.admin);
  await openAdminList(phone, 'Users');
  await phone.getByRole('button', { name: organization.assessor.user.displayName }).click();
  await expect(getVisibleText(phone, '1 returned record to finish')).toBeVisible();
  await getAssessmentCard(phone, HOUSE.street).click();
  await getButton(phone, 'Add a correction').click();
  await submitAssessmentForm(phone);

  expect(await waitForRecords(2)).toMatchObject([
    { status: 'returned', isCounted: false },
    { ...HOUSE, supersedesId: original.id, isCounted: true },
  ]);
});
