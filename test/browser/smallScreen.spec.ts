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
import { getButton } from './support/locators';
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

test('at 200% text, Home has two tiles per line and scrolls to the returned record', async ({
  organization,
  openPhoneOnStreet,
}) => {
  const record = await submitAssessment(organization, { street: '7 Quarry Rd' });
  await sendReview(organization.reviewer, record, 'return');
  const phone = await openPhoneOnStreet({ ...SMALL_PHONE, ...LARGE_TEXT });
  const tiles = phone.getByRole('group', { name: /: \d+$/ });
  await expect(tiles).toHaveCount(4);
  const offsets = await tiles.evaluateAll(elements =>
    elements.map(tile => tile.getBoundingClientRect().x),
  );
  expect(new Set(offsets).size).toBe(2);

  await getButton(phone, '1 assessment to fix').click();
  await expect(getAssessmentCard(phone, '7 Quarry Rd')).toBeInViewport({ ratio: 0.9 });
});

test('at 200% text, the form keeps the open section and its error in view', async ({
  organization,
  openPhoneOnStreet,
}) => {
  await submitAssessment(organization, { street: '52 Canal St' });
  const phone = await openPhoneOnStreet({ ...SMALL_PHONE, ...LARGE_TEXT });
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
