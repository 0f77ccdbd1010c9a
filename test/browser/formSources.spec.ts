import { expect, type Page } from '@playwright/test';
import { getStreetPosition } from '../support/api/addressFiles';
import {
  chooseAddress,
  chooseDesignation,
  expectHome,
  fillSection,
  getAssessmentCard,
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
import { setControls } from './support/phone';
import { createSecondMunicipality, test } from './support/street';

async function saveDraft(phone: Page): Promise<void> {
  await getButton(phone, 'Save draft').click();
  await expectHome(phone);
}

test('an unanswered question about the town blocks Submit, also in a reopened draft', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const berlin = await createSecondMunicipality(organization);
  const phone = await openPhoneOnStreet({
    extraRows: [{ street: '4 Airport Rd', eastM: 9_000, town: 'Berlin' }],
  });
  await startAssessment(phone, { street: '4 Airport Road' });
  await saveDraft(phone);
  await getAssessmentCard(phone, '4 Airport Road').click();
  await tapSubmit(phone);
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toContainText('Did you mean 4 Airport Rd in Berlin?');
  await getButton(sheet, 'Use 4 Airport Rd').click();
  expect(await waitForRecords(1)).toMatchObject([
    { street: '4 Airport Rd', municipalityId: berlin.id, locationSource: 'address_point' },
  ]);
});

test('a typed address 12 km away gets the pin, also when Submit follows at once', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet({
    extraRows: [{ street: '8 Ridge Rd', eastM: 12_000, town: 'Barre city' }],
  });
  await startAssessment(phone, { street: '9 Canal St' });
  await fillSection(phone, 'Location', { 'Street address': '8 Ridge Rd' });
  await submitAssessmentForm(phone);
  const [record] = await waitForRecords(1);
  expect(record).toMatchObject({ locationSource: 'address_point', locationAccuracyM: null });
  expect(record!.lng).toBeCloseTo(getStreetPosition(12_000).lng, 4);
});

test('an unlisted address is not submitted at the position of a distant phone', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet({
    extraRows: [{ street: '8 Ridge Rd', eastM: 3_000, town: 'Barre city' }],
  });
  await startAssessment(phone, { street: '10 Ridge Rd' });
  await tapSubmit(phone);
  await getButton(phone.getByRole('dialog'), 'Move the pin there').click();
  const [record] = await waitForRecords(1);
  expect(record!.street).toBe('10 Ridge Rd');
  expect(record!.lng).toBeCloseTo(getStreetPosition(3_000).lng, 4);
});

test('a typed unit and ZIP+4 and the chosen address stay through its row and "Use my location"', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await fillSection(phone, 'Location', { Unit: 'Apt 2', 'ZIP code': '05641-1234' });
  await setControls(phone, getStreetPosition(11));
  await getButton(phone, 'Use my location').click();
  await expect(phone.getByRole('radio').first()).toContainText('54 Canal St');
  await expect(getTextField(phone, 'Street address')).toHaveValue('52 Canal St');
  await chooseAddress(phone, '52 Canal St');
  await expect(getSectionHeader(phone, 'Location')).toContainText('52 Canal St, Apt 2');
  await openSection(phone, 'Location');
  await expect(getTextField(phone, 'ZIP code')).toHaveValue('05641-1234');
});

test('the county value of a reopened draft is cleared with its address', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St' });
  await fillSection(phone, 'Damage', { 'Damage percent': '50' });
  await openSection(phone, 'Values');
  await getButton(phone, 'Use county value: $210,000').click();
  await saveDraft(phone);
  await phone.reload();
  await getAssessmentCard(phone, '52 Canal St').click();
  await expect(getSectionHeader(phone, 'Values')).toContainText('$210,000 from county records');
  await openSection(phone, 'Location');
  await chooseAddress(phone, '54 Canal St');
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([
    { street: '54 Canal St', damagePercent: 50, structureValue: null, estimatedLoss: null },
  ]);
});

test('"Another unit here" on the detail drops the unit from the street and proposes multi-family', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '66 Canal St Apt 1' });
  await submitAssessmentForm(phone);
  await getAssessmentCard(phone, '66 Canal St Apt 1').click();
  await getButton(phone, 'Another unit here').click();
  await getTextField(phone, 'Unit').fill('Apt 2');
  await chooseDesignation(phone);
  await getButton(phone, 'Submit as a separate unit').click();
  expect(await waitForRecords(2)).toMatchObject([
    { dwellingType: 'multi_family' },
    { street: '66 Canal St', unit: 'Apt 2', dwellingType: 'multi_family', isCounted: true },
  ]);
});

test('a draft that is opened twice through the duplicate warning keeps its newest values', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  async function openOtherDraft(): Promise<void> {
    await getButton(phone, 'View that record').click();
    await getButton(phone, 'Edit draft').click();
  }
  await startAssessment(phone, { street: '9 Canal Street' });
  await saveDraft(phone);
  await startAssessment(phone, { street: '9 Canal St' });
  await fillSection(phone, 'Insurance', { Carrier: 'Older' });
  await openOtherDraft();
  await expect(getSectionHeader(phone, 'Location')).toContainText('9 Canal Street');
  await openOtherDraft();
  await expect(getSectionHeader(phone, 'Insurance')).toContainText('Older');
  await fillSection(phone, 'Insurance', { Carrier: 'Newest' });
  for (let count = 0; count < 4; count++) await getButton(phone, 'Back').click();

  await expect(getTextField(phone, 'Carrier')).toHaveValue('Newest');
  await saveDraft(phone);
  await getAssessmentCard(phone, '9 Canal St').click();
  await expect(getSectionHeader(phone, 'Insurance')).toContainText('Newest');
});

test('the camera leaves no draft until it has taken a photo', async ({ openPhoneOnStreet }) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await getButton(phone, 'Open camera').click();
  await getButton(phone, 'Done').click();
  await getButton(phone, 'Back').click();
  await phone.reload();
  await expect(getVisibleText(phone, 'No assessments yet.')).toBeVisible();

  await openNewAssessment(phone);
  await getButton(phone, 'Open camera').click();
  await getButton(phone, 'Shutter').click();
  await expect(getButton(phone, 'View the last photo')).toBeVisible();
  await phone.reload();
  await getAssessmentCard(phone, 'No address yet').click();
  await expect(getSectionHeader(phone, 'Photos')).toContainText('1 photo');
});
