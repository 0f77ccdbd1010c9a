import { LIMITS } from '@aftermark/domain';
import { expect } from '@playwright/test';
import { submitAssessment } from '../support/api/assessmentWrites';
import {
  fillSection,
  getAssessmentCard,
  getSection,
  getTextField,
  getVisibleText,
  startAssessment,
  submitAssessmentForm,
  tapSubmit,
} from './support/form';
import { test } from './support/street';

test('a digit in the middle of a phone number is corrected where the caret is', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  const field = getTextField(phone, 'Phone');
  await startAssessment(phone, { street: '9 Canal St' });
  await fillSection(phone, 'Contact', { Phone: '802-565-0142 x11' });
  await field.blur();
  await expect(field).toHaveValue('(802) 565-0142');
  await expect(getTextField(phone, 'Extension')).toHaveValue('11');

  await field.focus();
  await field.evaluate((input: HTMLInputElement) => input.setSelectionRange(8, 8));
  await phone.keyboard.press('Backspace');
  await phone.keyboard.type('5');
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([
    { contactPhone: '8025550142', contactPhoneExtension: '11' },
  ]);
});

test('a public structure has its own questions, and none about water above the floor', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: 'Mill St bridge', structureType: 'Public' });
  await expect(getTextField(phone, 'Damage percent')).toBeVisible();
  await expect(getVisibleText(phone, /water depth/i)).toHaveCount(0);
  await fillSection(phone, 'Structure', {
    Applicant: 'Barre Public Works',
    'Dimensions of the damage': '40 ft by 18 ft',
    'Work complete': '10%',
  });
  await phone.getByRole('combobox', { name: 'Public Assistance category' }).selectOption('C');
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([
    {
      publicAssistanceApplicant: 'Barre Public Works',
      publicAssistanceCategory: 'C',
      damageDimensions: '40 ft by 18 ft',
      workCompletePercent: 10,
    },
  ]);

  await getAssessmentCard(phone, 'Mill St bridge').click();
  await expect(getVisibleText(phone, '40 ft by 18 ft')).toBeVisible();
  await expect(getVisibleText(phone, /water depth/i)).toHaveCount(0);
});

test('an implausible loss warns the assessor and the reviewer, on the phone and the dashboard', async ({
  organization: { reviewer },
  openDashboard,
  openPhone,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const warning = 'The loss of $20,000,000 is far above the property’s value of $200,000.';
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '9 Canal St' });
  await fillSection(phone, 'Values', { 'Structure value': '200k' });
  await fillSection(phone, 'Damage', { 'Estimated loss': '20000000' });
  await expect(getVisibleText(phone, warning)).toBeVisible();
  await submitAssessmentForm(phone);
  await waitForRecords(1);

  const reviewerPhone = await openPhone(reviewer);
  await getAssessmentCard(reviewerPhone, '9 Canal St').click();
  await expect(getVisibleText(reviewerPhone, warning)).toBeVisible();
  const dashboard = await openDashboard(reviewer, 'review');
  await expect(getVisibleText(dashboard, warning)).toBeVisible();
});

test('a note that is too long shows its error, although no issue is checked any more', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  const checkbox = phone.getByRole('checkbox', { name: 'Mold' });
  await startAssessment(phone, { street: '9 Canal St' });
  await checkbox.click();
  await getTextField(phone, 'Environmental note').fill('x'.repeat(LIMITS.noteLength + 1));
  await checkbox.click();
  await fillSection(phone, 'Values', {});
  await tapSubmit(phone);
  await expect(getSection(phone, 'Damage').getByRole('alert')).toContainText('10,000');
});

test('the detail wraps a long URL, and says that no special needs were recorded', async ({
  organization,
  openPhone,
}) => {
  const damageDescription = `See https://example.com/${'a1b2c3'.repeat(30)}`;
  await submitAssessment(organization, {
    street: '9 Canal St',
    damageDescription,
    specialNeeds: false,
  });
  const phone = await openPhone(organization.assessor);
  await getAssessmentCard(phone, '9 Canal St').click();
  await expect(phone.getByRole('group', { name: 'Special needs' })).toContainText('None recorded');
  const card = (await phone.getByRole('group', { name: 'Damage' }).boundingBox())!;
  const remarks = (await getVisibleText(phone, damageDescription).boundingBox())!;
  expect(remarks.x + remarks.width).toBeLessThanOrEqual(card.x + card.width);
});
