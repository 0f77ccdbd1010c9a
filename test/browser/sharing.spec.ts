import { readCsv, readPdfText } from '../support/api/exportFiles';
import { submitWithPhotos } from '../support/api/testPhotos';
import { expectNoSeriousViolations } from './support/accessibility';
import { downloadFile } from './support/downloads';
import { expect, test } from './support/fixtures';
import { getAssessmentCard, getVisibleText } from './support/form';
import { disconnectPhone } from './support/home';
import { getButton } from './support/locators';

test('the phone shares a property sheet online, and the list also offline', async ({
  organization,
  openPhone,
}) => {
  await submitWithPhotos(organization, { street: '8 Peña Blvd', postalCode: '07030' }, [
    'Water line',
  ]);
  const phone = await openPhone(organization.assessor);
  await getAssessmentCard(phone, '8 Peña Blvd').click();

  const sheet = await downloadFile(getButton(phone, 'Share property sheet'));
  expect(sheet.name).toBe('8-Pena-Blvd-property-sheet.pdf');
  const sheetText = await readPdfText(sheet.bytes);
  expect(sheetText).toMatch(/Without contact, insurance or special-needs data.*8 Peña Blvd/);
  expect(sheetText).not.toContain('Water line');

  await disconnectPhone(phone);
  await getButton(phone, 'Share property sheet').click();
  await expect(getVisibleText(phone, /The property sheet needs a connection/)).toBeVisible();
  await expectNoSeriousViolations(phone);

  await getButton(phone, 'Back').click();
  const list = await downloadFile(getButton(phone, 'Share list as CSV'));
  expect(readCsv(list.bytes)).toMatchObject([
    { 'Street address': '8 Peña Blvd', 'ZIP code': '07030', Photos: '1' },
  ]);
});
