import { submitAssessment } from '../support/api/assessmentWrites';
import { fetchFollowUp, setFollowUpStatus, URGENT_NEED } from '../support/api/followUp';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getTextField } from './support/form';
import { disconnectPhone } from './support/home';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';

test('a reviewer resolves an urgent household after a colleague acted first', async ({
  organization,
  openPhone,
}) => {
  const { admin, reviewer } = organization;
  const visit = await submitAssessment(organization, { street: '52 Canal St', ...URGENT_NEED });
  await submitAssessment(organization, { street: '1 Elm St', specialNeedsCategories: ['oxygen'] });
  await submitAssessment(organization, { street: '2 Elm St', environmentalIssues: ['asbestos'] });
  const phone = await openPhone(reviewer);
  await phone.getByText('1 household and 1 hazard not resolved').click();
  const card = phone.getByRole('group', { name: '52 Canal St' });

  await getButton(card, 'Update status').click();
  await getTextField(phone, 'Note').fill('Generator delivered');
  await getButton(phone, 'Close').click();
  await getButton(card, 'Update status').click();
  await phone.getByRole('radio', { name: 'Resolved' }).click();
  await setFollowUpStatus(admin, visit, 'contacted', 'Her son is on the way');
  await getButton(phone, 'Save').click();
  const sheet = phone.getByRole('dialog');
  await expect(sheet).toContainText(`${admin.user.displayName} acted first`);
  await expect(sheet).toContainText('Her son is on the way');
  await getButton(phone, 'Save').click();

  await expect(card).toContainText(`Generator deliveredResolved by ${reviewer.user.displayName}`);
  expect((await fetchFollowUp(admin, visit)).updates).toHaveLength(2);
  await expect(phone.getByRole('group', { name: '1 Elm St' })).toBeHidden();
  await expectNoSeriousViolations(phone);
  await phone.getByRole('radio', { name: 'Hazards (1)' }).click();
  await expect(phone.getByRole('group', { name: '2 Elm St' })).toContainText('Asbestos');
});

test('an admin calls from the stored list after a restart without a connection', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '52 Canal St', ...URGENT_NEED });
  const phone = await openPhone(organization.admin);
  await openTab(phone, 'Review');
  await expect(phone.getByText('1 household not resolved')).toBeVisible();
  await disconnectPhone(phone);
  await phone.reload();
  await submitAssessment(organization, { street: '7 Quarry Rd', ...URGENT_NEED });

  await openTab(phone, 'Review');
  await phone.getByText('1 household not resolved').click();
  await expect(phone.getByText('Offline. You can call, but not update a status.')).toBeVisible();
  await expect(phone.getByText(/^As of /)).toBeVisible();
  await expect(getButton(phone, 'Update status')).toBeDisabled();
  await getButton(phone, 'Call Maria Holt').click();
  await expect(phone.getByText('tel:+18025550142')).toBeVisible();

  await setControls(phone, { network: 'wifi' });
  await expect(phone.getByRole('group', { name: '7 Quarry Rd' })).toBeVisible();
});
