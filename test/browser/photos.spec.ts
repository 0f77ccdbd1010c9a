import { offsetPosition } from '@aftermark/domain';
import {
  createPhotoEntry,
  fetchAssessment,
  sendReview,
  submitAssessment,
} from '../support/api/assessmentWrites';
import { createTestJpeg, uploadPhoto } from '../support/api/testPhotos';
import type { TestOrganization } from '../support/server/testServer';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import {
  getAssessmentCard,
  getVisibleText,
  openNewAssessment,
  openSection,
  startAssessment,
  submitAssessmentForm,
  takePhotos,
} from './support/form';
import { dragPointer } from './support/gestures';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';
import { chooseFiles } from './support/photos';

const PIN = { lat: 44.26, lng: -72.57 };

async function listReceivedPhotos({ reviewer }: TestOrganization) {
  const { assessments } = await reviewer.client.pullChanges();
  return assessments.flatMap(({ photos }) => photos).filter(photo => photo.remoteKey);
}

test('20 photos captured offline arrive byte for byte when every third request is dropped', async ({
  openPhone,
  organization,
}) => {
  test.slow();
  const phone = await openPhone(organization.assessor);
  await setControls(phone, { network: 'offline' });
  await startAssessment(phone, { street: '52 Canal St' });
  await getButton(phone, 'Open camera').click();
  for (let photoCount = 1; photoCount <= 20; photoCount++) {
    await getButton(phone, 'Shutter').click();
    await expect(getVisibleText(phone, `${photoCount} of 20 photos`)).toBeVisible();
  }
  await getButton(phone, 'Shutter').click();
  await expect(getVisibleText(phone, 'can have up to 20 photos')).toBeVisible();
  await expect(phone.getByRole('heading', { name: '52 Canal St' })).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Done').click();
  await submitAssessmentForm(phone);

  await phone.reload();
  await setControls(phone, { network: 'unreliable' });
  await expect.poll(() => listReceivedPhotos(organization), { timeout: 90_000 }).toHaveLength(20);
  for (const { id, sha256 } of await listReceivedPhotos(organization)) {
    const bytes = await organization.reviewer.client.downloadPhoto({ params: { id } });
    expect(createPhotoEntry(bytes).sha256).toBe(sha256);
  }
});

test('without the camera permission the picker works, and bad input gets a message', async ({
  openPhone,
  organization,
}) => {
  const phone = await openPhone(organization.assessor, { cameraPermission: 'denied' });
  await openNewAssessment(phone);
  await getButton(phone, 'Open camera').click();
  await expect(phone.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await chooseFiles(phone, {
    'front.jpg': await createTestJpeg(),
    'notes.jpg': Buffer.from('notes'),
  });
  await expect(getVisibleText(phone, 'notes.jpg was not added')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Done').click();

  await openSection(phone, 'Photos');
  await expect(getButton(phone, 'Photo 1, cover')).toBeVisible();
  await expect(getButton(phone, 'Take photos')).toBeHidden();
  await getButton(phone, 'Open Settings').click();
  await expect(phone.getByText('The phone opens')).toBeVisible();
});

test('a full disk gets a message, and the earlier photos stay', async ({
  openPhone,
  organization,
}) => {
  const phone = await openPhone(organization.assessor);
  await openNewAssessment(phone);
  await getButton(phone, 'Open camera').click();
  await getButton(phone, 'Shutter').click();
  await expect(getButton(phone, 'View the last photo')).toBeVisible();
  await setControls(phone, { isStorageFull: true });
  await getButton(phone, 'Shutter').click();

  await expect(phone.getByRole('alert').filter({ hasText: 'storage' })).toBeVisible();
  await expect(getVisibleText(phone, '1 of 20 photos')).toBeVisible();
});

test('photos are captioned, made the cover, moved and removed', async ({
  openPhone,
  organization,
}) => {
  const neighborPosition = offsetPosition(PIN, 300, 0);
  const neighbor = await submitAssessment(organization, {
    street: '9 Mill St',
    ...neighborPosition,
  });
  const phone = await openPhone(organization.assessor, PIN);
  await startAssessment(phone, { street: '52 Canal St' });
  await openSection(phone, 'Photos');
  await chooseFiles(phone, {
    'blurred.jpg': await createTestJpeg(),
    'roof.jpg': await createTestJpeg(),
    'neighbor.jpg': await createTestJpeg({ position: neighborPosition }),
  });
  await expect(getVisibleText(phone, 'Taken 984 ft from the pin.')).toBeVisible();

  await getButton(phone, 'Photo 3').click();
  await getButton(phone, 'Move').click();
  await getAssessmentCard(phone, '9 Mill St').click();
  await getButton(phone, 'Photo 2').click();
  await getButton(phone, 'Roof').click();
  await getButton(phone, 'Make cover').click();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Done').click();
  await expect(getButton(phone, 'Photo 1, Roof, cover')).toBeVisible();
  await getButton(phone, 'Photo 2').click();
  await getButton(phone, 'Remove').click();
  await getButton(phone.getByRole('dialog', { name: 'Remove this photo?' }), 'Remove').click();

  await expect(getVisibleText(phone, '1 of 20 photos')).toBeVisible();
  await expect
    .poll(() => fetchAssessment(organization.reviewer, neighbor))
    .toMatchObject({ attachments: [{ remoteKey: expect.any(String) }] });
});

test('a photo that is not on this phone can be removed, and offers no Move', async ({
  openPhone,
  organization,
}) => {
  const jpeg = await createTestJpeg();
  const photo = createPhotoEntry(jpeg);
  const record = await submitAssessment(organization, { street: '52 Canal St', photos: [photo] });
  await uploadPhoto(organization.assessor, photo.id, jpeg);
  await sendReview(organization.reviewer, record, 'return');
  const phone = await openPhone(organization.assessor);
  await getAssessmentCard(phone, '52 Canal St').click();
  await getButton(phone, 'Edit and resubmit').click();
  await openSection(phone, 'Photos');
  await getButton(phone, 'Photo 1, cover').click();

  await expect(getButton(phone, 'Remove')).toBeVisible();
  await expect(getButton(phone, 'Move')).toBeHidden();
});

test('with "Wi-Fi only" on a hotspot, the app says why photos wait and offers "Send now"', async ({
  openPhone,
  organization,
}) => {
  const phone = await openPhone(organization.assessor, { network: 'hotspot' });
  await openTab(phone, 'Settings');
  await phone.getByRole('radio', { name: 'Wi-Fi only' }).click();
  await openTab(phone, 'Home');
  await startAssessment(phone, { street: '52 Canal St' });
  await takePhotos(phone, 2);
  await submitAssessmentForm(phone);

  await phone.getByRole('button', { name: '1 waiting to sync' }).click();
  await expect(getVisibleText(phone, 'cellular data or a hotspot')).toBeVisible();
  await expect(getVisibleText(phone, '0 of 2 photos received').first()).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Send now').click();
  await expect.poll(() => listReceivedPhotos(organization)).toHaveLength(2);
});

test("the reviewer's viewer zooms, swipes, and shows notices and outstanding photos", async ({
  openPhone,
  organization,
}) => {
  const [frontJpeg, roofJpeg] = [await createTestJpeg(), await createTestJpeg()];
  const front = { ...createPhotoEntry(frontJpeg), caption: 'Front', ...offsetPosition(PIN, 12, 0) };
  const roof = { ...createPhotoEntry(roofJpeg), caption: 'Roof', takenAt: '2019-05-04T12:00:00Z' };
  await submitAssessment(organization, {
    street: '52 Canal St',
    ...PIN,
    photos: [front, roof, createPhotoEntry()],
  });
  await uploadPhoto(organization.assessor, front.id, frontJpeg);
  await uploadPhoto(organization.assessor, roof.id, roofJpeg);

  const phone = await openPhone(organization.reviewer);
  await getAssessmentCard(phone, '52 Canal St').click();
  await expect(getVisibleText(phone, '2 of 3 photos received').first()).toBeVisible();
  await getButton(phone, 'Photo 1, Front, received').click();
  await expect(getVisibleText(phone, '39 ft from the pin')).toBeVisible();

  const frontImage = phone.getByRole('img', { name: 'Front' });
  const getImageWidth = async () => (await frontImage.boundingBox())!.width;
  const fittedWidth = await getImageWidth();
  await frontImage.dblclick();
  await expect.poll(getImageWidth).toBeGreaterThan(2 * fittedWidth);
  await dragPointer(frontImage, -150, 0);
  await expect(getVisibleText(phone, 'Photo 1 of 3')).toBeVisible();
  await getButton(phone, 'Zoom out').click();

  await dragPointer(frontImage, -150, 0);
  await expect(phone.getByRole('img', { name: 'Roof' })).toBeVisible();
  await expect(getVisibleText(phone, 'before the incident began')).toBeVisible();
  await expectNoSeriousViolations(phone);
  await getButton(phone, 'Next photo').click();
  await expect(phone.getByRole('heading', { name: 'Not received yet' })).toBeVisible();
});
