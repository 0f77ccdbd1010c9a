import { submitAssessment } from '../support/api/assessmentWrites';
import { attachPhoto } from '../support/api/testPhotos';
import { expect, test } from './support/fixtures';
import { getAssessmentCard } from './support/form';
import { getButton } from './support/locators';

const WARNING = 'Destroyed, but no photo shows the damage.';

test('a Destroyed home warns, and is left out of a bulk approval, until any visit has a photo', async ({
  organization,
  openPhone,
  openDashboard,
}) => {
  const house = {
    street: '52 Canal St',
    lat: 44.26,
    lng: -72.57,
    designation: 'destroyed',
  } as const;
  const { id } = await submitAssessment(organization, house);
  await submitAssessment(organization);
  const page = await openDashboard(organization.reviewer, 'review');
  await expect(page.getByText(WARNING)).toBeVisible();
  await page.getByLabel('Select all without warnings').click();
  await expect(getButton(page, 'Approve 1 selected')).toBeVisible();
  await expect(page.getByLabel('Select 52 Canal St')).toHaveCount(0);
  const phone = await openPhone(organization.reviewer);
  await getAssessmentCard(phone, '52 Canal St').click();
  await expect(phone.getByText(WARNING)).toBeVisible();

  const secondVisit = await submitAssessment(organization, { ...house, confirmedSameId: id });
  await attachPhoto(organization.admin, secondVisit);

  await expect(page.getByLabel('Select 52 Canal St')).toHaveCount(2);
  await expect(page.getByText(WARNING)).toBeHidden();
  await expect(phone.getByText(WARNING)).toBeHidden();
});
