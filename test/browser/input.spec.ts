import { formatPosition } from '@aftermark/domain';
import { expect } from '@playwright/test';
import { fetchAssessment, submitAssessment } from '../support/api/assessmentWrites';
import {
  expectHome,
  fillSection,
  getAssessmentCard,
  getSection,
  getSectionHeader,
  openNewAssessment,
  openSection,
  startAssessment,
} from './support/form';
import { doubleTap, dragPointer } from './support/gestures';
import { getHeading } from './support/home';
import { getButton } from './support/locators';
import { DEVICE_POSITION, test } from './support/street';

test('a double tap on New assessment, an address, a guide answer or Save draft is one action', async ({
  organization,
  openPhoneOnStreet,
}) => {
  for (const number of [1, 2, 3, 4, 5]) {
    await submitAssessment(organization, { street: `${number} Elm St` });
  }
  const phone = await openPhoneOnStreet();
  const pin = phone.getByLabel(`Pin at ${formatPosition(DEVICE_POSITION)}`);
  await doubleTap(getButton(phone, 'New assessment'), pin);
  await doubleTap(
    phone.getByRole('radio', { name: '52 Canal St' }),
    phone.getByRole('radio', { name: /^Affected/ }),
  );
  await expect(getSection(phone, 'Structure').getByRole('radio', { checked: true })).toHaveCount(0);

  await getButton(phone, 'Help me choose').click();
  const secondQuestion = phone.getByText('What is the worst other damage?');
  await doubleTap(phone.getByRole('radio', { name: /^Water at or above/ }), secondQuestion);
  await expect(secondQuestion).toBeVisible();
  await getButton(phone, 'Close').click();
  await openSection(phone, 'Location');
  await expect(pin).toBeVisible();

  await doubleTap(getButton(phone, 'Save draft'), getAssessmentCard(phone, '52 Canal St'));
  await expectHome(phone);
});

test('a double-tapped Submit does not answer the duplicate warning', async ({
  organization,
  openPhoneOnStreet,
}) => {
  await submitAssessment(organization, { street: '52 Canal St' });
  const phone = await openPhoneOnStreet();
  await startAssessment(phone, { street: '52 Canal St' });
  await doubleTap(getButton(phone, 'Submit'), getButton(phone, 'Same property'));
  await expect(getHeading(phone, 'Already assessed?')).toBeVisible();
});

test('a double-tapped Approve does not approve the next record', async ({
  organization,
  openPhone,
}) => {
  const nextRecord = await submitAssessment(organization, { street: '2 Elm St' });
  await submitAssessment(organization, { street: '1 Elm St' });
  const phone = await openPhone(organization.reviewer);
  const approveButton = getButton(phone, 'Approve');
  await getAssessmentCard(phone, '1 Elm St').click();
  await doubleTap(approveButton, getHeading(phone, '2 Elm St'));

  await expect(approveButton).toBeEnabled();
  expect(await fetchAssessment(organization.reviewer, nextRecord)).toMatchObject({
    status: 'submitted',
  });
});

test('a click on a button works while the focused field is invalid', async ({
  openPhoneOnStreet,
}) => {
  const phone = await openPhoneOnStreet();
  await openNewAssessment(phone);
  await fillSection(phone, 'Contact', { Phone: '802' });
  await getButton(phone, 'Next: Special needs').click({ position: { x: 20, y: 4 }, delay: 200 });
  await expect(getSectionHeader(phone, 'Special needs')).toHaveAttribute('aria-expanded', 'true');
  await expect(getSectionHeader(phone, 'Contact')).toHaveAccessibleName(/needs attention/);
});

test('a mouse drag scrolls the filter chips and presses none', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization);
  const phone = await openPhone(organization.assessor);
  await dragPointer(phone.getByRole('radio', { name: 'Returned' }), -200, 0);
  await expect(phone.getByRole('radio', { name: 'Approved' })).toBeInViewport();
  await expect(phone.getByRole('radio', { name: 'All' })).toBeChecked();
});
