import type { Locator, Page } from '@playwright/test';
import {
  fetchAssessment,
  resubmitAsDestroyed,
  sendReview,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  chooseAnswer,
  fillSection,
  getAssessmentCard,
  getTextField,
  getVisibleText,
  submitAssessmentForm,
} from './support/form';
import { confirmAction, disconnectPhone, getHeading } from './support/home';
import { getButton } from './support/locators';
import { dropNextResponse } from './support/network';
import { openTab, setControls } from './support/phone';

async function chooseFilter(phone: Page, label: string, option: string): Promise<void> {
  await phone.getByRole('button', { name: `${label}:` }).click();
  await chooseAnswer(phone, label, option);
}

/** The list recycles its views, so their order in the DOM is not their order on screen. */
async function expectCardOrder(cards: Locator, streets: string[]): Promise<void> {
  const listTexts = () =>
    cards.evaluateAll(elements =>
      elements
        .sort((left, right) => left.getBoundingClientRect().y - right.getBoundingClientRect().y)
        .map(element => element.textContent),
    );
  await expect.poll(listTexts).toEqual(streets.map(street => expect.stringContaining(street)));
}

test('acceptance check 8: a returned record shows the comment, is resubmitted, and has 3 status events', async ({
  organization,
  openPhone,
}) => {
  const comment = 'Please measure the water line and enter the depth.';
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  const reviewerPhone = await openPhone(organization.reviewer);
  await getAssessmentCard(reviewerPhone, '7 Quarry Rd').click();
  await confirmAction(reviewerPhone, 'Return', 'Return to assessor');
  await expect(reviewerPhone.getByText('Tell the assessor what to fix.')).toBeVisible();
  await reviewerPhone.getByRole('checkbox', { name: 'Water depth' }).click();
  await expectNoSeriousViolations(reviewerPhone);
  await getButton(reviewerPhone, 'Return to assessor').click();
  await expect(reviewerPhone.getByText('Nothing to review')).toBeVisible();

  const phone = await openPhone(organization.assessor);
  const card = getAssessmentCard(phone, '7 Quarry Rd');
  await expect(card).toContainText('Returned');
  await card.click();
  await expect(phone.getByText(comment, { exact: true })).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Edit and resubmit').click();
  await fillSection(phone, 'Damage', { 'Water depth': '12' });
  await submitAssessmentForm(phone);

  await card.click();
  await expect(
    phone.getByRole('list', { name: 'Status history' }).getByRole('listitem'),
  ).toContainText(['Resubmitted', 'Returned', 'Submitted']);
  await expect(phone.getByRole('button', { name: /Edit|Withdraw/ })).toHaveCount(0);
  await expect(getAssessmentCard(reviewerPhone, '7 Quarry Rd')).toBeVisible();
  expect(await fetchAssessment(organization.reviewer, record)).toMatchObject({
    waterDepthInches: 12,
    statusEvents: [{}, { comment }, {}],
  });
});

test('the queue counts and filters, and a decision moves on to the next record of the filter', async ({
  organization,
  openPhone,
}) => {
  const berlin = await organization.admin.client.createMunicipality({
    body: { name: 'Berlin', county: 'Washington County', lat: 44.21, lng: -72.58 },
  });
  await submitAssessment(organization, { street: '1 Elm St', designation: 'major' });
  await submitAssessment(organization, {
    street: '2 Elm St',
    structureType: 'business',
    municipalityId: berlin.id,
  });
  await submitAssessment(organization, { street: '3 Elm St', designation: 'major' });
  const phone = await openPhone(organization.reviewer, {}, { colorScheme: 'dark' });
  const cards = phone.getByRole('button', { name: 'Elm St' });
  for (const name of ['Major: 2', 'Minor: 1', 'Residential: 2', 'Business: 1']) {
    await expect(phone.getByRole('group', { name })).toBeVisible();
  }
  await expectNoSeriousViolations(phone);

  await chooseFilter(phone, 'Municipality', 'Berlin');
  await expect(cards).toHaveText([/2 Elm St/]);
  await chooseFilter(phone, 'Designation', 'Major');
  await getButton(phone, 'Clear filters').click();
  await chooseFilter(phone, 'Designation', 'Major');
  await expect(cards).toHaveCount(2);

  await getAssessmentCard(phone, '1 Elm St').click();
  await getButton(phone, 'Skip').click();
  await expect(getHeading(phone, '3 Elm St')).toBeVisible();
  await expect(getButton(phone, 'Approve')).toBeEnabled();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Approve').click();
  await expect(getHeading(phone, '1 Elm St')).toBeVisible();
  await getButton(phone, 'Approve').click();
  await expect(phone.getByText('No assessments match')).toBeVisible();
});

test('a new submission is first in the queue, which can be searched and reviewed oldest first', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '1 Elm St' });
  await submitAssessment(organization, { street: '2 Elm St', contactName: 'Rosa Peña' });
  const phone = await openPhone(organization.reviewer);
  const cards = phone.getByRole('button', { name: 'Elm St' });
  await submitAssessment(organization, { street: '3 Elm St' });
  await expectCardOrder(cards, ['3 Elm St', '2 Elm St', '1 Elm St']);

  await getButton(phone, 'Search').click();
  await phone.getByRole('searchbox').fill('pena');
  await expect(cards).toHaveText([/2 Elm St/]);
  await getButton(phone, 'Cancel').click();

  await getButton(phone, 'Newest first').click();
  await expectCardOrder(cards, ['1 Elm St', '2 Elm St', '3 Elm St']);
  await getAssessmentCard(phone, '1 Elm St').click();
  await getButton(phone, 'Skip').click();
  await expect(getHeading(phone, '2 Elm St')).toBeVisible();
});

test('offline, Approve and Return are disabled with a reason, and a typed comment is kept', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '7 Quarry Rd' });
  const phone = await openPhone(organization.reviewer);
  await getAssessmentCard(phone, '7 Quarry Rd').click();
  await getButton(phone, 'Return').click();
  await getTextField(phone, 'Comment').fill('Wrong house?');
  await disconnectPhone(phone);
  await expect(getButton(phone, 'Return to assessor')).toBeDisabled();
  await getButton(phone, 'Close').click();
  await expect(getVisibleText(phone, 'Review decisions need a connection.')).toBeVisible();
  await expect(getButton(phone, 'Approve')).toBeDisabled();
  await expect(getButton(phone, 'Return')).toBeDisabled();

  await setControls(phone, { network: 'wifi' });
  await expect(getButton(phone, 'Approve')).toBeEnabled();
  await getButton(phone, 'Return').click();
  await expect(getTextField(phone, 'Comment')).toHaveValue('Wrong house?');
});

test('when two reviewers act at once, the second is told who decided', async ({
  server,
  organization,
  openPhone,
}) => {
  const otherReviewer = await server.createMember(organization.id, 'reviewer', {
    displayName: 'Priya Raman',
  });
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  const phone = await openPhone(organization.reviewer);
  await phone.route('**/review', async route => {
    await sendReview(otherReviewer, record, 'return');
    await route.continue();
  });
  await getAssessmentCard(phone, '7 Quarry Rd').click();
  await getButton(phone, 'Approve').click();
  await expect(phone.getByText('Someone else acted first. Returned by Priya Raman')).toBeVisible();
  expect(await fetchAssessment(otherReviewer, record)).toMatchObject({ status: 'returned' });
  await getButton(phone, 'Next assessment').click();
  await expect(phone.getByText('Nothing to review')).toBeVisible();
});

test('an admin excludes an approved record, includes it again and reopens it', async ({
  organization,
  openPhone,
}) => {
  const { admin, reviewer } = organization;
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  await sendReview(reviewer, record, 'approve');
  const phone = await openPhone(admin);
  await openTab(phone, 'Review');
  await chooseFilter(phone, 'Status', 'Approved');
  await getAssessmentCard(phone, '7 Quarry Rd').click();

  await getButton(phone, 'Exclude from totals').click();
  await phone.getByRole('button', { name: 'Practice record' }).click();
  await expect(phone.getByText('Excluded from the totals: Practice record.')).toBeVisible();
  expect(await fetchAssessment(admin, record)).toMatchObject({ isCounted: false });
  await getButton(phone, 'Include in totals').click();
  await expect(getButton(phone, 'Exclude from totals')).toBeVisible();

  await confirmAction(phone, 'Reopen', 'Reopen and return to assessor');
  await expect(phone.getByText(`Reopened by ${admin.user.displayName}`)).toBeVisible();
  expect(await fetchAssessment(admin, record)).toMatchObject({
    status: 'returned',
    isCounted: true,
  });
});

test('an excluded record names who excluded it, and leaves the queue and the Returned list', async ({
  organization,
  openPhone,
}) => {
  const { assessor, reviewer } = organization;
  await submitAssessment(organization, { street: '7 Quarry Rd' });
  const returned = await submitAssessment(organization, { street: '9 Mill Rd' });
  await sendReview(reviewer, returned, 'return');
  await reviewer.client.setExclusion({ params: { id: returned.id }, body: { reason: 'practice' } });

  const reviewerPhone = await openPhone(reviewer);
  await getAssessmentCard(reviewerPhone, '7 Quarry Rd').click();
  await getButton(reviewerPhone, 'Exclude from totals').click();
  await reviewerPhone.getByRole('button', { name: 'The whole property leaves the totals' }).click();
  await expect(reviewerPhone.getByRole('listitem').first()).toContainText(
    new RegExp(`Excluded: No damage.*${reviewer.user.displayName}`),
  );
  await getButton(reviewerPhone, 'Next assessment').click();
  await expect(reviewerPhone.getByText('Nothing to review')).toBeVisible();
  await getButton(reviewerPhone, 'Search').click();
  await reviewerPhone.getByRole('searchbox').fill('quarry');
  await expect(getAssessmentCard(reviewerPhone, '7 Quarry Rd')).toContainText('Excluded');

  const phone = await openPhone(assessor);
  await expect(getAssessmentCard(phone, '9 Mill Rd')).toContainText('Excluded');
  await phone.getByRole('radio', { name: 'Returned (0)' }).click();
  await expect(phone.getByText('No assessments match')).toBeVisible();
});

test('a record that is resubmitted while it is open is approved only after a question', async ({
  organization,
  openPhone,
}) => {
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  const phone = await openPhone(organization.reviewer);
  await getAssessmentCard(phone, '7 Quarry Rd').click();
  await expect(getButton(phone, 'Approve')).toBeEnabled();
  await resubmitAsDestroyed(organization, record);
  await expect(phone.getByRole('list', { name: 'Status history' })).toContainText('Withdrawn');

  await getButton(phone, 'Approve').click();
  await expect(phone.getByRole('dialog')).toContainText('Its designation is Destroyed.');
  await dropNextResponse(phone, '**/review');
  await getButton(phone, 'Approve new version').click();

  await expect(getButton(phone, 'Next assessment')).toBeVisible();
  await expect(phone.getByText('Your decision')).toBeHidden();
});

test('a comment stays on screen when a colleague approves the record', async ({
  server,
  organization,
  openPhone,
}) => {
  const colleague = await server.createMember(organization.id, 'reviewer', {
    displayName: 'Priya Raman',
  });
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  const phone = await openPhone(organization.reviewer);
  await getAssessmentCard(phone, '7 Quarry Rd').click();
  await getButton(phone, 'Return').click();
  await getTextField(phone, 'Comment').fill('Check the roof.');

  await sendReview(colleague, record, 'approve');

  await expect(phone.getByRole('dialog')).toContainText(
    /Approved by Priya Raman.*no longer return/,
  );
  await expect(getTextField(phone, 'Comment')).toHaveValue('Check the roof.');
});

test('Skip opens the next result of the search', async ({ organization, openPhone }) => {
  for (const street of ['1 Elm St', '2 Oak St', '3 Elm St'])
    await submitAssessment(organization, { street });
  const phone = await openPhone(organization.reviewer);
  await getButton(phone, 'Search').click();
  await phone.getByRole('searchbox').fill('elm');
  await expect(phone.getByRole('button', { name: /\d (Elm|Oak) St/ })).toHaveCount(2);
  await getAssessmentCard(phone, '3 Elm St').click();
  await getButton(phone, 'Skip').click();
  await expect(getHeading(phone, '1 Elm St')).toBeVisible();
});
