import {
  createWrite,
  sendReview,
  sendWrites,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getAssessmentCard, getVisibleText } from './support/form';
import { getHeading } from './support/home';
import { getButton } from './support/locators';

test('Home counts, filters, searches and pages the assessor’s records', async ({
  organization,
  openPhone,
}) => {
  await submitAssessment(organization, { street: '3 Ferry Ln', designation: 'destroyed' });
  await sendWrites(
    organization.assessor,
    Array.from({ length: 150 }, () => createWrite(organization)),
  );
  await sendReview(
    organization.reviewer,
    await submitAssessment(organization, { street: '8 Peña Blvd' }),
    'return',
  );
  const phone = await openPhone(organization.assessor);
  const cards = phone.getByRole('button', { name: organization.municipality.name });
  await expect(phone.getByRole('group', { name: 'Minor: 151' })).toBeVisible();
  await expect(phone.getByRole('radio', { name: 'All (152)' })).toBeChecked();
  await expect(cards.first()).toContainText('8 Peña Blvd');
  await expectNoSeriousViolations(phone);

  await phone.getByRole('radio', { name: 'Returned (1)' }).click();
  await expect(cards).toHaveText([/8 Peña Blvd/]);

  await getButton(phone, 'Search').click();
  await phone.getByRole('searchbox').pressSequentially('FERRY');
  await expect(getHeading(phone, 'No assessments match')).toBeVisible();
  await phone.getByRole('radio', { name: 'All' }).click();
  await expect(cards).toHaveText([/3 Ferry Ln/]);

  await getButton(phone, 'Cancel').click();
  const oldestCard = getAssessmentCard(phone, '3 Ferry Ln');
  await expect(oldestCard).toBeHidden();
  await expect(async () => {
    await phone.mouse.wheel(0, 10_000);
    expect(await oldestCard.isVisible()).toBe(true);
  }).toPass({ intervals: [200] });
  expect(await cards.count()).toBeLessThan(40);
});

test('the assessor chooses among open incidents, and a closed one takes no new assessment', async ({
  organization,
  openPhone,
}) => {
  const { admin, assessor, incident } = organization;
  await submitAssessment(organization, { street: '3 Ferry Ln' });
  const storm = await admin.client.createIncident({
    body: { name: 'August Storm', hazardType: 'wind', startDate: '2024-08-03' },
  });
  const phone = await openPhone(assessor);
  await getButton(phone, 'Choose incident').click();
  await phone.getByRole('button', { name: storm.name }).click();
  await expect(getHeading(phone, 'No assessments yet. Tap New assessment.')).toBeVisible();

  await getButton(phone, `Active incident: ${storm.name}`).click();
  await expectNoSeriousViolations(phone);
  await phone.getByRole('button', { name: incident.name }).click();
  await expect(getAssessmentCard(phone, '3 Ferry Ln')).toBeVisible();

  for (const { id } of [storm, incident])
    await admin.client.updateIncident({ params: { id }, body: { open: false } });
  await expect(getButton(phone, 'New assessment')).toBeDisabled();
  await getButton(phone, 'Choose incident').click();
  await expect(getVisibleText(phone, 'Ask your administrator to open an incident.')).toBeVisible();
});
