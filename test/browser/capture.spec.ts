import { normalizeFields } from '@aftermark/domain';
import { expect, type Page } from '@playwright/test';
import { createCompleteFields, HOUSEHOLD_DETAILS } from '../support/data/completeFields';
import {
  chooseAddress,
  chooseAnswer,
  chooseDesignation,
  chooseStructure,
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
  takePhotos,
} from './support/form';
import { confirmAction, disconnectPhone, getSyncBadge } from './support/home';
import { getButton } from './support/locators';
import { setControls } from './support/phone';
import { startRenderTracking, takeRenderedSections } from './support/renderTracking';
import { DEVICE_POSITION, test } from './support/street';

async function submitOfflineWithTwoPhotos(phone: Page): Promise<void> {
  await disconnectPhone(phone);
  await startAssessment(phone, { street: '52 Canal St' });
  await takePhotos(phone, 2);
  await submitAssessmentForm(phone);
}

test('acceptance check 1: an offline submission is pending, and the badge shows 1', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await submitOfflineWithTwoPhotos(phone);
  await expect(getAssessmentCard(phone, '52 Canal St')).toContainText('Waiting to sync');
  await expect(getSyncBadge(phone)).toContainText('1 waiting to sync');
});

test('acceptance check 2: after reconnecting, the record and both photos reach the reviewer', async ({
  organization,
  openPhone,
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await submitOfflineWithTwoPhotos(phone);
  await phone.reload();
  await expectHome(phone);

  await setControls(phone, { network: 'wifi' });
  await expect(getAssessmentCard(phone, '52 Canal St')).toContainText('Synced');
  await getAssessmentCard(phone, '52 Canal St').click();
  await expect(getVisibleText(phone, /^Synced$/)).toBeVisible();
  await expect(phone.getByRole('button', { name: /^Photo \d.*, received/ })).toHaveCount(2);
  const reviewerPhone = await openPhone(organization.reviewer);
  await expect(getAssessmentCard(reviewerPhone, '52 Canal St')).toContainText('· 2 photos');
});

for (const { tapCount, street, chooseClassification, dwellingType } of [
  { tapCount: 8, street: '52 Canal St', chooseClassification: chooseStructure, dwellingType: null },
  {
    tapCount: 7,
    street: '50 Canal St',
    chooseClassification: chooseDesignation,
    dwellingType: 'manufactured',
  },
]) {
  test(`a home with the county type ${dwellingType} and a photo takes ${tapCount} taps and no typing, offline`, async ({
    openPhoneOnStreet,
    waitForRecords,
  }) => {
    const phone = await openPhoneOnStreet({
      extraRows: [
        { street: '50 Canal St', eastM: -20, town: 'Barre city', siteType: 'Mobile Home' },
      ],
    });
    await disconnectPhone(phone);
    const eventCounts = await phone.evaluateHandle(() => {
      const counts = { pointerdown: 0, input: 0 };
      addEventListener('pointerdown', () => counts.pointerdown++, true);
      addEventListener('input', () => counts.input++, true);
      return counts;
    });

    await openNewAssessment(phone);
    await chooseAddress(phone, street);
    await chooseClassification(phone);
    await takePhotos(phone, 1);
    await expect(getButton(phone, 'Submit')).toBeInViewport({ ratio: 1 });
    await submitAssessmentForm(phone);
    expect(await eventCounts.jsonValue()).toEqual({ pointerdown: tapCount, input: 0 });

    await setControls(phone, { network: 'wifi' });
    expect(await waitForRecords(1)).toMatchObject([
      {
        street,
        addressStatus: 'matched',
        designation: 'major',
        dwellingType,
        structureValue: null,
        estimatedLoss: null,
        photos: [{}],
      },
    ]);
  });
}

test('every field, as people type it, reaches the server and a second phone', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  const checkOptions = async (...names: string[]) => {
    for (const name of names) await phone.getByRole('checkbox', { name, exact: true }).click();
  };
  await startAssessment(phone, { street: ' 112 Canal St ' });
  await fillSection(phone, 'Location', { Unit: 'Apt 2', 'ZIP code': '05999 1234' });
  await fillSection(phone, 'Structure', { 'Dwelling units': '2' });
  await chooseAnswer(phone, 'Primary residence', 'Yes');
  await fillSection(phone, 'Damage', {
    'Damage percent': '45%',
    'Water depth': '2 ft 6 in',
    'Basement water depth': '7 ft',
    'Estimated loss': '94500.50',
    Remarks: 'Kitchen floor buckled.\nFurnace under water.',
  });
  await checkOptions('Water', 'Electric', 'Mold', 'Other');
  await getTextField(phone, 'Environmental note').fill('Propane tank in the yard');
  await fillSection(phone, 'Values', { 'Structure value': '$210,000', 'Contents value': '40k' });
  await fillSection(phone, 'Insurance', {
    Carrier: 'Granite Mutual',
    'Policy number': 'HO-004417',
  });
  await chooseAnswer(phone, 'Insured', 'Yes');
  await chooseAnswer(phone, 'Flood policy', 'No');
  await fillSection(phone, 'Contact', {
    'Owner or occupant name': 'Rosa Peña',
    'E-mail': ' rosa@example.com ',
  });
  await getTextField(phone, 'Phone').pressSequentially('+1 802.555.0142 ext. 204');
  await chooseAnswer(phone, 'Role', 'Owner');
  await getButton(phone, 'Add a second contact').click();
  await fillSection(phone, 'Contact', {
    'Second contact name': 'Lee Okafor',
    'Second contact phone': '8025550177',
    'Second contact extension': '7204',
    'Second contact e-mail': 'lee@example.com',
  });
  await chooseAnswer(phone, 'Second contact role', 'Tenant');
  await chooseAnswer(phone, 'Occupants displaced', 'Yes');
  await getTextField(phone, 'Staying at').fill('Hilltop Motel');
  await chooseAnswer(phone, 'Owner-occupied', 'Yes');
  await openSection(phone, 'Special needs');
  await phone.getByRole('switch').click();
  await checkOptions('Oxygen', 'Language');
  await getTextField(phone, 'Special needs note').fill('Prefers Spanish');
  await submitAssessmentForm(phone);

  const [record] = await waitForRecords(1);
  expect(normalizeFields(record!)).toEqual(
    createCompleteFields({
      incidentId: organization.incident.id,
      municipalityId: organization.municipality.id,
      street: '112 Canal St',
      ...HOUSEHOLD_DETAILS,
      contactPhoneExtension: '204',
      ...DEVICE_POSITION,
    }),
  );

  const details: string[][] = [];
  for (const device of [phone, await openPhoneOnStreet()]) {
    await getAssessmentCard(device, '112 Canal St, Apt 2').click();
    await expect(getVisibleText(device, 'Prefers Spanish')).toBeVisible();
    const name = /^(Contact|Structure|Damage|Values|Insurance|Special needs)$/;
    details.push(await device.getByRole('group', { name }).allInnerTexts());
  }
  expect(details[0]).toHaveLength(6);
  expect(details[0]![0]).toMatch(/Lee Okafor.*ext\. 7204.*Hilltop Motel/s);
  expect(details[1]).toEqual(details[0]);

  await getButton(phone, 'Call Rosa Peña').click();
  await expect(phone.getByText('tel:+18025550142,204')).toBeVisible();
  await getButton(phone, 'Send e-mail to Rosa Peña').click();
  await expect(phone.getByText('mailto:rosa@example.com')).toBeVisible();
});

test('after a reload mid-form the draft reopens as it was, with invalid text as typed', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await fillSection(phone, 'Values', { 'Structure value': '200.000' });
  await fillSection(phone, 'Location', { 'Street address': '9 Canal St' });
  // Home, under the form, lists what SQLite holds.
  await expect(phone.getByText('9 Canal St')).toBeAttached();
  await phone.reload();

  await getAssessmentCard(phone, '9 Canal St').click();
  await expect(getSectionHeader(phone, 'Values')).toContainText('Enter dollars like');
  await openSection(phone, 'Values');
  await expect(getTextField(phone, 'Structure value')).toHaveValue('200.000');
});

test('an untouched form leaves no draft, and a deleted draft stays deleted', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await expect(phone.getByRole('radio', { name: '52 Canal St' })).toBeVisible();
  await openSection(phone, 'Contact');
  await getButton(phone, 'Back').click();

  await startAssessment(phone, { street: '9 Canal St' });
  await getButton(phone, 'Save draft').click();
  await expect(phone.getByRole('radio', { name: 'All (1)' })).toBeVisible();
  await getAssessmentCard(phone, '9 Canal St').click();
  await fillSection(phone, 'Contact', { Phone: '8025550142' });
  await confirmAction(phone, 'Delete draft', 'Delete');
  await expectHome(phone);
  await phone.reload();
  await expect(phone.getByText('No assessments yet.')).toBeVisible();
});

test('a failed autosave is shown, asks before leaving, and succeeds on Retry', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await setControls(phone, { isStorageFull: true });
  await getTextField(phone, 'Street address').fill('9 Canal St');
  await expect(getVisibleText(phone, 'out of storage')).toBeVisible();
  await confirmAction(phone, 'Back', 'Keep editing');

  await setControls(phone, { isStorageFull: false });
  await getButton(phone, 'Retry').click();
  await expect(phone.getByText('Draft saved')).toBeVisible();
  await getButton(phone, 'Back').click();
  await expect(getAssessmentCard(phone, '9 Canal St')).toBeVisible();
});

test('a double-tapped Submit gives one submission, which can be withdrawn', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '9 Canal St' });
  await fillSection(phone, 'Damage', { 'Damage percent': '60' });
  await getButton(phone, 'Submit').evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  expect(await waitForRecords(1)).toMatchObject([
    { damagePercent: 60, statusEvents: [{ toStatus: 'submitted' }] },
  ]);

  await getAssessmentCard(phone, '9 Canal St').click();
  await confirmAction(phone, 'Withdraw to edit', 'Withdraw');
  await expect(getButton(phone, 'Edit draft')).toBeVisible();
  await waitForRecords(0);
});

test('the form shows the incident, a draft can change it, and Home confirms where it went', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '9 Canal St' });
  await expect(getVisibleText(phone, 'July Flood')).toBeVisible();
  const windstorm = await organization.admin.client.createIncident({
    body: { name: 'August Wind', hazardType: 'wind', startDate: '2024-08-01' },
  });
  await phone.getByRole('combobox', { name: 'Incident' }).selectOption('August Wind');
  await getButton(phone, 'Submit').click();
  expect(await waitForRecords(1)).toMatchObject([{ incidentId: windstorm.id }]);
  await expect(getVisibleText(phone, 'Assessment submitted')).toBeVisible();

  await startAssessment(phone, { street: '11 Canal St' });
  await phone.getByRole('combobox', { name: 'Incident' }).selectOption('July Flood');
  await submitAssessmentForm(phone);
  await expect(getVisibleText(phone, '11 Canal St, under July Flood')).toBeVisible();
  await getButton(phone, 'Switch to July Flood').click();
  await expect(getAssessmentCard(phone, '11 Canal St')).toBeVisible();
});

test('"Another unit here" keeps the address and "Next property" does not; neither keeps the rest', async ({
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await chooseAddress(phone, '60 Canal St');
  await chooseAddress(phone, '60 Canal St, Apt 1');
  await chooseStructure(phone);
  await fillSection(phone, 'Contact', { Phone: '8025550142' });
  await takePhotos(phone, 1);
  await submitAssessmentForm(phone);

  await getButton(phone, 'Another unit here').click();
  await expect(getTextField(phone, 'Street address')).toHaveValue('60 Canal St');
  await expect(phone.getByRole('radio', { name: 'Apt 1, assessed' })).toBeVisible();
  await chooseAddress(phone, '60 Canal St, Apt 2');
  await chooseStructure(phone, { designation: 'Minor' });
  await getButton(phone, 'Submit as a separate unit').click();
  expect((await waitForRecords(2))[1]).toMatchObject({
    street: '60 Canal St',
    unit: 'Apt 2',
    contactPhone: null,
    photos: [],
    isCounted: true,
  });

  await getButton(phone, 'Next property').click();
  await expect(getTextField(phone, 'Street address')).toHaveValue('');
});

test('a keystroke re-renders its own section at most', async ({ openPhoneOnStreet }) => {
  const phone = await openPhoneOnStreet();
  await startRenderTracking(phone);
  await openNewAssessment(phone);
  await chooseAddress(phone, '52 Canal St');
  await chooseStructure(phone);
  await openSection(phone, 'Structure');
  await chooseAnswer(phone, 'Dwelling type', 'Multi-family');
  await openSection(phone, 'Values');
  await expect(phone.getByText('Use county value')).toBeVisible();
  // A control that scrolls under the pointer renders its hover state.
  await phone.mouse.move(0, 0);

  for (const [title, label, text] of [
    ['Structure', 'Dwelling units', '12'],
    ['Damage', 'Damage percent', '25'],
    ['Values', 'Structure value', '200,000'],
    ['Insurance', 'Carrier', 'Granite'],
    ['Contact', 'Phone', '8025550142'],
    ['Location', 'Street address', ' Ext'],
  ] as const) {
    await getSectionHeader(phone, title).press('Enter');
    await getTextField(phone, label).focus();
    expect(await takeRenderedSections(phone)).toHaveLength(8);
    await phone.keyboard.type(text);
    expect(await takeRenderedSections(phone)).toEqual([title]);
  }
});
