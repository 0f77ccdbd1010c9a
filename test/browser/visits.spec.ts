import { expect, type Page } from '@playwright/test';
import { createWrite, sendWrite, submitAssessment } from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import {
  fillSection,
  getAssessmentCard,
  getSectionHeader,
  getVisibleText,
  submitAssessmentForm,
} from './support/form';
import { getButton } from './support/locators';
import { openTab } from './support/phone';
import { DEVICE_POSITION, test } from './support/street';

const MOBILE_HOME = {
  street: '9 Mill Rd',
  unit: 'Lot 4',
  dwellingType: 'manufactured',
  ...DEVICE_POSITION,
} as const;

async function openTeamMap(phone: Page): Promise<void> {
  await openTab(phone, 'Map');
  await phone.getByRole('switch', { name: 'Show the team’s assessments' }).click();
}

async function addVisitFromMap(phone: Page): Promise<void> {
  await openTeamMap(phone);
  await getButton(phone, '9 Mill Rd, Lot 4, Minor').click();
  await getButton(phone, 'Add a visit').click();
  await expect(getVisibleText(phone, 'Your visit is added to it')).toBeVisible();
}

test('"Add a visit" starts from a teammate’s address and type, and is grouped without a question', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  const firstVisit = await sendWrite(
    organization.admin,
    createWrite(organization, { ...MOBILE_HOME, contactName: 'June Haskell' }),
  );
  const phone = await openPhoneOnStreet();
  await addVisitFromMap(phone);
  await expect(getSectionHeader(phone, 'Location')).toContainText('9 Mill Rd, Lot 4');
  await expectNoSeriousViolations(phone);
  await phone.getByRole('radio', { name: /^Major/ }).click();
  await submitAssessmentForm(phone);
  expect(await waitForRecords(2)).toMatchObject([
    { isCounted: false },
    { ...MOBILE_HOME, isCounted: true, confirmedSameId: firstVisit.id, contactName: null },
  ]);
});

test('an added visit whose unit is changed is a property of its own', async ({
  organization,
  openPhoneOnStreet,
  waitForRecords,
}) => {
  await sendWrite(organization.admin, createWrite(organization, MOBILE_HOME));
  const phone = await openPhoneOnStreet();
  await addVisitFromMap(phone);
  await phone.getByRole('radio', { name: /^Major/ }).click();
  await fillSection(phone, 'Location', { Unit: 'Lot 5' });
  await getButton(phone, 'Submit as a separate unit').click();
  expect(await waitForRecords(2)).toMatchObject([
    { isCounted: true },
    { isCounted: true, confirmedSameId: null },
  ]);
});

test('an own record that is no longer primary says so, without private fields, and has no team pin', async ({
  organization,
  openPhoneOnStreet,
}) => {
  await submitAssessment(organization, MOBILE_HOME);
  await sendWrite(
    organization.admin,
    createWrite(organization, {
      ...MOBILE_HOME,
      designation: 'major',
      contactName: 'June Haskell',
    }),
  );
  const phone = await openPhoneOnStreet();
  await phone.getByRole('button', { name: 'Kept with another visit' }).click();
  await expect(phone.getByText('Nothing is lost: your photos')).toBeVisible();
  await getButton(phone, 'View the primary visit').click();
  await expect(phone.getByText('You see a summary')).toBeVisible();
  await expect(phone.getByText('June Haskell')).toHaveCount(0);

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Back').click();
  await openTeamMap(phone);
  await expect(getButton(phone, '9 Mill Rd, Lot 4, Major')).toBeVisible();
  await expect(getButton(phone, '9 Mill Rd, Lot 4, Minor')).toHaveCount(0);
});

test('different units of one building have no duplicate badge, and need no decision', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, MOBILE_HOME);
  await submitAssessment(organization, { ...MOBILE_HOME, unit: 'Lot 5' });
  const phone = await openPhone(organization.reviewer);
  await getAssessmentCard(phone, '9 Mill Rd, Lot 5').click();
  await expect(getAssessmentCard(phone, '9 Mill Rd, Lot 4')).toContainText('Another unit');
  await expect(phone.getByText('duplicate')).toHaveCount(0);
  await getButton(phone, 'Approve').click();
  await expect(getVisibleText(phone, 'Approved 9 Mill Rd, Lot 5')).toBeVisible();
});
