import { formatPosition, HOUR_MS, type Position } from '@aftermark/domain';
import { expect, type Page } from '@playwright/test';
import { getStreetPosition, importRows } from '../support/api/addressFiles';
import {
  chooseAddress,
  chooseStructure,
  getAssessmentCard,
  getSectionHeader,
  getTextField,
  getVisibleText,
  openNewAssessment,
  submitAssessmentForm,
} from './support/form';
import { dragPointer } from './support/gestures';
import { disconnectPhone } from './support/home';
import { getButton } from './support/locators';
import { openTab, setControls, signIn } from './support/phone';
import { createSecondMunicipality, DEVICE_POSITION, test } from './support/street';

function getPin(phone: Page, position: Position) {
  return phone.getByLabel(`Pin at ${formatPosition(position)}`);
}

test('acceptance check 3: "Use my location" fills street and ZIP code, with the pin at the device', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  await expect(getTextField(phone, 'Street address')).toHaveValue('52 Canal St');
  await expect(getTextField(phone, 'ZIP code')).toHaveValue('05641');
  await expect(getPin(phone, DEVICE_POSITION)).toBeVisible();
  await expect(phone.getByText('Weak GPS')).toBeHidden();

  await setControls(phone, { ...getStreetPosition(14), accuracyM: 51, network: 'offline' });
  await getButton(phone, 'Use my location').click();
  await expect(getTextField(phone, 'Street address')).toHaveValue('54 Canal St');
  await expect(phone.getByText('Weak GPS: the pin may be off by 167 ft.')).toBeVisible();
});

test('acceptance check 4: without the location permission the address is typed and the pin is at the municipality center', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const berlin = await createSecondMunicipality(organization);
  const phone = await openPhoneOnStreet({ controls: { locationPermission: 'denied' } });
  await openNewAssessment(phone);
  await expect(phone.getByText('Location is off for Aftermark.')).toBeVisible();
  await expect(getPin(phone, organization.municipality)).toBeVisible();
  for (const label of ['Street address', 'Unit', 'ZIP code']) {
    await expect(getTextField(phone, label)).toBeEmpty();
    await expect(getTextField(phone, label)).toBeEditable();
  }

  await getTextField(phone, 'Street address').fill('9 Mill St');
  await phone.getByRole('combobox', { name: 'Municipality' }).selectOption('Berlin');
  await expect(getPin(phone, berlin)).toBeVisible();
  await chooseStructure(phone);
  await submitAssessmentForm(phone);
  expect(await waitForRecords(1)).toMatchObject([
    { municipalityId: berlin.id, locationSource: 'municipality_center', addressStatus: 'entered' },
  ]);
});

test('an approximate location asks for Precise Location, which then works with a wrong clock', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet({
    controls: { locationPermission: 'approximate', clockOffsetMs: HOUR_MS },
  });
  await openTab(phone, 'Streets');
  await expect(getVisibleText(phone, 'Turn on Precise Location')).toBeVisible();
  await openTab(phone, 'Map');
  await getButton(phone, 'Turn on Precise Location').click();
  await expect(phone.getByText('The phone opens Settings.')).toBeVisible();

  await openTab(phone, 'Home');
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  await expect(getVisibleText(phone, 'Turn on Precise Location')).toBeVisible();
  await expect(getTextField(phone, 'Street address')).toBeEmpty();

  await setControls(phone, { locationPermission: 'granted' });
  await phone.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(getPin(phone, DEVICE_POSITION)).toBeVisible();
  await expect(getButton(phone, 'Open Settings')).toBeHidden();
});

test('moving the pin keeps typed text, and typing suggests addresses', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  const nearestAddress = phone
    .getByRole('radiogroup', { name: 'Nearest addresses' })
    .getByRole('radio')
    .first();
  await expect(nearestAddress).toContainText('52 Canal St');
  await getTextField(phone, 'Street address').fill('54 can');
  const suggestion = phone.getByRole('radiogroup', { name: 'Suggestions' }).getByRole('radio');
  await expect(suggestion).toContainText('54 Canal St');

  await dragPointer(getPin(phone, DEVICE_POSITION), 60, 0);
  await expect(nearestAddress).toContainText('60 Canal St');
  await expect(getTextField(phone, 'Street address')).toHaveValue('54 can');

  await suggestion.click();
  await expect(getTextField(phone, 'Street address')).toHaveValue('54 Canal St');
  await expect(suggestion).toBeHidden();
});

test('an address point without a municipality asks for confirmation', async ({
  organization,
  openPhoneOnStreet,
}) => {
  await createSecondMunicipality(organization);
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await chooseAddress(phone, '70 Canal St');
  await expect(phone.getByText('Is this address in Barre city?')).toBeInViewport();
  await getButton(phone, 'Yes, Barre city').click();
  await expect(getSectionHeader(phone, 'Location')).toContainText('70 Canal St, Barre city');
});

test('an address that cannot be looked up is marked to verify, and is filled at the next connection', async ({
  organization,
  openPhone,
}) => {
  await importRows(organization, [{ street: '52 Canal St', eastM: 0 }]);
  const { assessor } = organization;
  const phone = await openPhone(null, DEVICE_POSITION);
  await phone.route(/\/addresses\b/, route => route.abort());
  await signIn(phone, assessor.user.email, assessor.password);
  await expect(getButton(phone, 'New assessment')).toBeVisible();
  await disconnectPhone(phone);
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  await expect(getVisibleText(phone, 'Address to verify')).toBeVisible();
  await getButton(phone, 'Save draft').click();
  await expect(getAssessmentCard(phone, 'No address yet')).toContainText('Address to verify');

  await phone.unrouteAll();
  await setControls(phone, { network: 'wifi' });
  await expect(getAssessmentCard(phone, '52 Canal St')).toBeVisible();
});
