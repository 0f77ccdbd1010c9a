import { importAddressFile } from '../../server/src/addresses/import/importAddresses';
import { getTestDataPath, hasTestData } from '../support/data/testData';
import { expect, test } from './support/fixtures';
import {
  chooseStructure,
  getAssessmentCard,
  getTextField,
  getVisibleText,
  openNewAssessment,
  submitAssessmentForm,
} from './support/form';
import { getButton } from './support/locators';
import { setControls } from './support/phone';
import { addFloodPhotos } from './support/photos';

test.skip(!hasTestData, 'TEST_DATA_DIRECTORY is not set');

test('a house in Washington County, VT, goes from offline capture to the reviewer', async ({
  server,
  organization,
  openPhone,
}) => {
  await importAddressFile(
    server.pool,
    organization.id,
    getTestDataPath('address-points/vt_washington_county_e911.csv'),
  );
  const reviewerPhone = await openPhone(organization.reviewer);
  const phone = await openPhone(organization.assessor, { lat: 44.20084, lng: -72.49227 });
  await openNewAssessment(phone);
  await getButton(phone, 'Use my location').click();
  await expect(getTextField(phone, 'Street address')).toHaveValue('31 Onward St');
  await expect(getTextField(phone, 'ZIP code')).toHaveValue('05641');

  await setControls(phone, { network: 'offline' });
  await chooseStructure(phone);
  await addFloodPhotos(phone);
  await submitAssessmentForm(phone);
  await phone.reload();
  await expect(getVisibleText(phone, '1 waiting to sync')).toBeVisible();

  await setControls(phone, { network: 'wifi' });
  const card = getAssessmentCard(reviewerPhone, '31 Onward St');
  await expect(card).toContainText('· 2 photos');
  await card.click();
  const images = reviewerPhone.getByRole('button', { name: /^Photo \d/ }).locator('img');
  await expect
    .poll(() => images.evaluateAll(elements => elements.map(image => image.naturalWidth > 0)))
    .toEqual([true, true]);
});
