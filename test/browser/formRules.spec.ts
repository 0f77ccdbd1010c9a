import { FORM_SECTIONS } from '@aftermark/domain';
import { expect } from '@playwright/test';
import { expectNoSeriousViolations } from './support/accessibility';
import {
  chooseAddress,
  chooseAnswer,
  chooseStructure,
  fillSection,
  getAssessmentCard,
  getSection,
  getSectionHeader,
  getTextField,
  getVisibleText,
  openNewAssessment,
  openSection,
  startAssessment,
  submitAssessmentForm,
  tapSubmit,
} from './support/form';
import { getButton } from './support/locators';
import { test } from './support/street';

test('acceptance check 5: Submit without a designation is blocked and highlights Structure', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await phone.getByRole('radio', { name: 'Residential' }).click();
  await openSection(phone, 'Photos');
  await tapSubmit(phone);

  await expect(getSectionHeader(phone, 'Structure')).toHaveAccessibleName(/needs attention/);
  const error = getSection(phone, 'Structure').getByRole('alert');
  await expect(error).toHaveText('Choose a damage designation.');
  await expect(error).toBeInViewport();

  await phone.getByRole('radio', { name: /^Minor/ }).click();
  await expect(getSectionHeader(phone, 'Structure')).toContainText('Residential · Minor');
  await submitAssessmentForm(phone);
});

test('acceptance check 6: special needs without a category asks for one', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St' });
  await openSection(phone, 'Special needs');
  await phone.getByRole('switch').click();
  await tapSubmit(phone);
  const error = getSection(phone, 'Special needs').getByRole('alert');
  await expect(error).toHaveText('Choose at least one category.');

  await phone.getByRole('checkbox', { name: 'Dialysis' }).click();
  await expect(error).toBeHidden();
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([{ specialNeedsCategories: ['dialysis'] }]);
});

test('acceptance check 11: a blank loss becomes $100,000, and the guide suggests Major without blocking', async ({
  organization,
  openPhone,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const warning = '50% damage suggests Major, not Minor.';
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St', designation: 'Minor' });
  await fillSection(phone, 'Values', { 'Structure value': '$200,000' });
  await fillSection(phone, 'Damage', { 'Damage percent': '50' });
  await expect(phone.getByText('50% of $200,000 structure = $100,000')).toBeVisible();
  await expect(phone.getByText(warning)).toBeVisible();
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([
    { designation: 'minor', estimatedLoss: 10_000_000, lossSource: 'computed' },
  ]);

  const reviewerPhone = await openPhone(organization.reviewer);
  await getAssessmentCard(reviewerPhone, '52 Canal St').click();
  await expect(reviewerPhone.getByText(warning)).toBeVisible();
});

test('"Help me choose" suggests a designation, and a contradicting water depth offers a change', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await phone.getByRole('radio', { name: 'Residential' }).click();
  await chooseAnswer(phone, 'Dwelling type', 'Manufactured');
  await expect(phone.getByRole('radio', { name: /^Major/ })).toContainText('Off its piers');

  await getButton(phone, 'Help me choose').click();
  const sheet = phone.getByRole('dialog');
  await sheet.getByRole('radio', { name: 'floor system' }).click();
  await sheet.getByRole('radio', { name: 'No other damage' }).click();
  await expect(sheet).toContainText('sewage or fuel');
  await sheet.getByRole('radio', { name: 'No', exact: true }).click();
  await expect(sheet).toContainText('Water in the floor system only.');
  await getButton(sheet, 'Use Minor').click();

  await getTextField(phone, 'Water depth').fill('4');
  await getButton(phone, 'Change to Major').click();
  await expect(getSectionHeader(phone, 'Structure')).toContainText('Major');
  await expect(getVisibleText(phone, 'suggests')).toBeHidden();
});

test('the county value takes one tap, and is not offered for an outbuilding', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  const countyValueButton = getButton(phone, 'Use county value: $210,000');
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await chooseStructure(phone);
  await openSection(phone, 'Values');
  await expect(getTextField(phone, 'Structure value')).toHaveValue('');
  await countyValueButton.click();
  await expect(getTextField(phone, 'Structure value')).toHaveValue('210,000');

  await getTextField(phone, 'Structure value').clear();
  await openSection(phone, 'Structure');
  await chooseAnswer(phone, 'Dwelling type', 'Outbuilding');
  await openSection(phone, 'Values');
  await expect(countyValueButton).toBeHidden();
});

for (const { colorScheme, textScale } of [
  { colorScheme: 'dark', textScale: 1 },
  { colorScheme: 'light', textScale: 2 },
] as const) {
  test(`every section fits 320 px and passes axe (${colorScheme}, ${textScale * 100}% text)`, async ({
    openPhoneOnStreet,
  }) => {
    const phone = await openPhoneOnStreet({
      controls: { textScale },
      context: { colorScheme, viewport: { width: 320, height: 640 } },
    });
    await startAssessment(phone, { street: '52 Canal St' });
    await fillSection(phone, 'Damage', { 'Damage percent': '5' });
    await fillSection(phone, 'Values', { 'Structure value': '200k', 'Contents value': '1,5' });
    await openSection(phone, 'Contact');
    await getButton(phone, 'Add a second contact').click();
    await chooseAnswer(phone, 'Second contact role', 'Tenant');
    await openSection(phone, 'Special needs');
    await phone.getByRole('switch').click();

    for (const { title } of Object.values(FORM_SECTIONS)) {
      await openSection(phone, title);
      const overflowPx = await getSection(phone, title).evaluate(
        card => card.scrollWidth - card.clientWidth,
      );
      expect(overflowPx, title).toBe(0);
      await expectNoSeriousViolations(phone);
    }
  });
}
