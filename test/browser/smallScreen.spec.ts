import { expect } from '@playwright/test';
import { sendReview, submitAssessment } from '../support/api/assessmentWrites';
import {
  chooseAddress,
  chooseStructure,
  getAssessmentCard,
  getSection,
  getSectionHeader,
  getTextField,
  getVisibleText,
  openNewAssessment,
  submitAssessmentForm,
  tapSubmit,
} from './support/form';
import { disconnectPhone, getHeading } from './support/home';
import { getButton } from './support/locators';
import { setControls } from './support/phone';
import { test } from './support/street';

const SMALL_PHONE = { context: { viewport: { width: 320, height: 568 } } };
const LARGE_TEXT = { controls: { textScale: 2 } };

test('"Another unit here" opens at the Unit field when the county lists no units', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet(SMALL_PHONE);
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await chooseStructure(phone);
  await submitAssessmentForm(phone);

  await getButton(phone, 'Another unit here').click();
  const warning = getVisibleText(phone, 'If this is another unit, fill in Unit.');
  await expect(getTextField(phone, 'Unit')).toBeInViewport();
  await expect(warning).toBeInViewport();
  await getTextField(phone, 'Unit').fill('Rear');
  await expect(warning).toBeHidden();
});

test('the list of Home begins within the first screen, also offline and after a submission', async ({
  organization,
  openPhoneOnStreet,
}) => {
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  await sendReview(organization.reviewer, record, 'return');
  const phone = await openPhoneOnStreet();
  const returnedChip = phone.getByRole('radio', { name: 'Returned (1)' });
  await expect(returnedChip).toBeVisible();
  await disconnectPhone(phone);
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await chooseStructure(phone);
  await submitAssessmentForm(phone);
  await expect(getButton(phone, 'Next property')).toBeVisible();
  const firstCard = getAssessmentCard(phone, '52 Canal St');
  await expect(firstCard).toBeInViewport({ ratio: 1 });

  const largeViewport = phone.viewportSize()!;
  await phone.setViewportSize(SMALL_PHONE.context.viewport);
  await expect(phone.getByText('0 Affected · 1 Minor · 1 Major · 0 Destroyed')).toBeVisible();
  await expect(returnedChip).toBeInViewport({ ratio: 1 });
  await expect(firstCard.getByText('52 Canal St')).toBeInViewport({ ratio: 1 });

  await getButton(phone, 'Dismiss').click();
  await phone.setViewportSize(largeViewport);
  await setControls(phone, LARGE_TEXT.controls);
  await expect(firstCard.getByText('52 Canal St')).toBeInViewport({ ratio: 1 });
});

test('at 200% text, the lists of Home and the queue begin within the first screen', async ({
  organization,
  openPhone,
  openPhoneOnStreet,
}) => {
  await submitAssessment(organization, { street: '7 Quarry Rd' });
  const phone = await openPhoneOnStreet(SMALL_PHONE);
  await setControls(phone, LARGE_TEXT.controls);
  await disconnectPhone(phone);
  await expect(getButton(phone, 'New assessment')).toBeInViewport({ ratio: 1 });
  await expect(getVisibleText(phone, '7 Quarry Rd')).toBeInViewport({ ratio: 1 });
  await getButton(phone, 'Show more').click();
  await expect(getVisibleText(phone, 'Addresses ready offline')).toBeVisible();
  await expect(getButton(phone, 'Match photos')).toBeVisible();
  await expect(phone.getByText('0 Affected · 1 Minor · 0 Major · 0 Destroyed')).toBeVisible();

  const reviewerPhone = await openPhone(
    organization.reviewer,
    LARGE_TEXT.controls,
    SMALL_PHONE.context,
  );
  await expect(getButton(reviewerPhone, 'Show counts')).toBeVisible();
  await expect(getVisibleText(reviewerPhone, '7 Quarry Rd')).toBeInViewport({ ratio: 1 });
  await getButton(reviewerPhone, 'Show counts').click();
  await expect(reviewerPhone.getByRole('group', { name: 'Residential: 1' })).toBeVisible();
});

test('at 200% text, Sign in is within the first screen', async ({ openPhone }) => {
  const phone = await openPhone(null, LARGE_TEXT.controls, SMALL_PHONE.context);
  await expect(getButton(phone.getByRole('toolbar'), 'Sign in')).toBeInViewport({ ratio: 1 });
});

test('at 200% text, the title of a sheet scrolls away to leave room above a keyboard', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet({ ...SMALL_PHONE, ...LARGE_TEXT });
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await phone.getByRole('radio', { name: 'Residential' }).click();
  await getButton(phone, 'Help me choose').click();
  await phone.setViewportSize({ width: 320, height: 300 });
  await phone
    .getByRole('radio', { name: 'Water at the ceiling', exact: true })
    .scrollIntoViewIfNeeded();
  await expect(getHeading(phone, 'Help me choose')).not.toBeInViewport();
});

test('at 200% text, the form keeps the open section and its error in view', async ({
  organization,
  openPhoneOnStreet,
}) => {
  await submitAssessment(organization, { street: '52 Canal St' });
  const phone = await openPhoneOnStreet(SMALL_PHONE);
  await setControls(phone, LARGE_TEXT.controls);
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  await expect(getVisibleText(phone, 'Already assessed')).toBeVisible();
  const header = phone.getByRole('toolbar').filter({ hasText: 'New assessment' });
  expect((await header.boundingBox())!.height).toBeLessThan(100);

  await getButton(phone, 'Next: Structure').click();
  await expect(getSectionHeader(phone, 'Structure')).toBeInViewport({ ratio: 1 });
  await phone.getByRole('radio', { name: 'Residential' }).click();
  await tapSubmit(phone);
  await expect(getSection(phone, 'Structure').getByRole('alert')).toBeInViewport({ ratio: 1 });
});
