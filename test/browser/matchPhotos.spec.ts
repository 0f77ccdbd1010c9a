import type { Page } from '@playwright/test';
import { fetchAssessment, sendReview } from '../support/api/assessmentWrites';
import { createWalkPhoto, submitWalkVisit } from '../support/api/photoWalk';
import { createTestJpeg } from '../support/api/testPhotos';
import { getStreetPosition } from '../support/api/addressFiles';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getAssessmentCard, getVisibleText } from './support/form';
import { getButton } from './support/locators';
import { chooseFiles } from './support/photos';

async function expectGroups(phone: Page, fileNamesByGroup: Record<string, string[]>) {
  for (const [groupName, fileNames] of Object.entries(fileNamesByGroup)) {
    const group = phone.getByRole('group', { name: groupName });
    await group.scrollIntoViewIfNeeded();
    await expect(group.getByRole('button')).toHaveCount(fileNames.length);
    for (const name of fileNames) await expect(group.getByRole('button', { name })).toBeVisible();
  }
}

test("a mixed batch is matched to own houses and a teammate's approved one", async ({
  server,
  openPhone,
  organization,
}) => {
  const teammate = await server.createMember(organization.id, 'assessor');
  const houses = [
    await submitWalkVisit(organization, '10 Elm St', 0, 0),
    await submitWalkVisit(organization, '12 Elm St', 25, 8),
    await submitWalkVisit(organization, '14 Elm St', 90, 16),
    await submitWalkVisit({ ...organization, assessor: teammate }, '30 Elm St', 400, 30),
  ];
  await sendReview(organization.reviewer, houses[3]!, 'approve');
  const countReceivedPhotos = () =>
    Promise.all(
      houses.map(async house => {
        const { attachments } = await fetchAssessment(organization.reviewer, house);
        return attachments.filter(photo => photo.remoteKey).length;
      }),
    );

  const phone = await openPhone(organization.assessor);
  await phone.getByRole('button', { name: 'Match photos' }).click();
  const firstPhoto = await createWalkPhoto(2, 1);
  await chooseFiles(phone, {
    'no-time.jpg': await createWalkPhoto(92, null),
    'first-house.jpg': firstPhoto,
    'no-position.jpg': await createWalkPhoto(null, 11),
    'gps-error.jpg': await createWalkPhoto(16, 3),
    'second-house.jpg': await createWalkPhoto(27, 12),
    'no-metadata.jpg': await createWalkPhoto(null, null),
    'approved.jpg': await createWalkPhoto(400, 32),
    'not-assessed.jpg': await createWalkPhoto(900, 50),
  });
  await chooseFiles(
    phone,
    {
      'same-house.jpg': await createWalkPhoto(902, 51),
      'copy.jpg': firstPhoto,
      'clip.mp4': firstPhoto,
    },
    'Add more',
  );
  await expect(phone.getByText('clip.mp4 was not added. Videos')).toBeVisible();
  await expect(phone.getByText('copy.jpg was not added. The same photo')).toBeVisible();

  await expectGroups(phone, {
    'Unassigned photos': ['no-metadata.jpg'],
    '10 Elm St': ['first-house.jpg', 'gps-error.jpg'],
    '12 Elm St': ['no-position.jpg', 'second-house.jpg'],
    '30 Elm St': ['approved.jpg'],
    'Unknown address': ['not-assessed.jpg', 'same-house.jpg'],
    '14 Elm St': ['no-time.jpg'],
  });
  await expect(phone.getByRole('group', { name: '30 Elm St' })).toContainText('after approval');
  await phone.getByRole('checkbox', { name: 'Start a draft with 2 photos' }).click();
  await expectNoSeriousViolations(phone);

  const checkbox = phone.getByRole('group', { name: '14 Elm St' }).getByRole('checkbox');
  await checkbox.click();
  await phone.getByRole('button', { name: 'no-metadata.jpg' }).click();
  await getAssessmentCard(phone.getByRole('dialog'), '14 Elm St').click();
  await getButton(phone, 'Back').click();
  await getButton(phone, 'Keep editing').click();
  await phone.getByRole('group', { name: '10 Elm St' }).hover();
  await phone.mouse.wheel(0, 2_000);
  await expect(checkbox).toHaveAccessibleName('Add 2 photos');
  await expect(checkbox).not.toBeChecked();
  await checkbox.click();
  expect(await countReceivedPhotos()).toEqual([0, 0, 0, 0]);

  await getButton(phone, 'Attach 9 photos').click();
  await expect(getVisibleText(phone, '9 photos attached to 5 assessments')).toBeVisible();
  await expect.poll(countReceivedPhotos).toEqual([2, 2, 2, 1]);
  await getButton(phone, 'Back').click();
  await expect(getAssessmentCard(phone, 'No address yet')).toContainText('Draft');
});

test('one placed photo sets a wrong clock, and the rest are proposed', async ({
  server,
  openPhone,
  organization,
}) => {
  const teammate = {
    ...organization,
    assessor: await server.createMember(organization.id, 'assessor'),
  };
  for (let index = 0; index < 6; index++)
    await submitWalkVisit(teammate, `${index + 1}0 Elm St`, index * 30, index * 10);
  const phone = await openPhone(
    organization.assessor,
    {},
    { colorScheme: 'dark', viewport: { width: 320, height: 844 } },
  );
  await phone.getByRole('button', { name: 'Match photos' }).click();
  const files: Record<string, Buffer> = {};
  for (const minute of [11, 13, 15, 21, 22, 23, 24, 25, 31, 33, 35])
    files[`IMG_${minute}.jpg`] = await createWalkPhoto(null, minute + 180);
  await chooseFiles(phone, files);

  await expect(getVisibleText(phone, '11 photos unassigned')).toBeVisible();
  await getButton(phone, 'Place this photo').click();
  await getButton(phone, 'Leave this photo out').click();
  await getButton(phone, 'Place this photo').click();
  const sheet = phone.getByRole('dialog');
  const houseIndex = Number(/IMG_(\d)/.exec(await sheet.getByText('IMG_').innerText())![1]);
  await expect(getAssessmentCard(sheet, '10 Elm St')).toBeVisible();
  await getAssessmentCard(sheet, `${houseIndex + 1}0 Elm St`).click();

  await expect(phone.getByText(/Clock is (3 hours|2 hours 59 minutes).* fast/)).toBeVisible();
  for (const [address, name] of [
    ['20 Elm St', 'IMG_13'],
    ['30 Elm St', 'IMG_22'],
    ['40 Elm St', 'IMG_33'],
  ]) {
    const photo = phone.getByRole('group', { name: address }).getByRole('button', { name });
    await photo.scrollIntoViewIfNeeded();
    await expect(photo).toBeVisible();
  }
});

test('a photo starts a separate draft, and one without a position joins it', async ({
  openPhone,
  organization,
}) => {
  const phone = await openPhone(organization.assessor, { textScale: 2 });
  await phone.getByRole('button', { name: 'Match photos' }).click();
  await chooseFiles(phone, {
    'left.jpg': await createWalkPhoto(0, 1),
    'right.jpg': await createWalkPhoto(8, 3),
    'inside.jpg': await createWalkPhoto(null, null),
  });
  const sheet = phone.getByRole('dialog');

  await phone.getByRole('button', { name: 'left.jpg' }).click();
  await getButton(sheet, 'Start a separate draft here').click();
  await phone.getByRole('button', { name: 'inside.jpg' }).click();
  await expect(getAssessmentCard(sheet, 'No address yet')).toHaveCount(2);
  await getAssessmentCard(sheet, 'No address yet').first().click();

  await expect(phone.getByRole('checkbox', { name: 'Start a draft with 2 photos' })).toBeChecked();
  await expect(getButton(phone, 'Attach 2 photos')).toBeVisible();
});

test('Back during Attach keeps the screen until it shows the result', async ({
  openPhone,
  organization,
}) => {
  await submitWalkVisit(organization, '10 Elm St', 0, 0);
  const phone = await openPhone(organization.assessor);
  await phone.getByRole('button', { name: 'Match photos' }).click();
  const jpeg = await createTestJpeg({ position: getStreetPosition(0) });
  const imageStartIndex = jpeg.indexOf(Buffer.from([0xff, 0xdb]));
  await chooseFiles(phone, { 'front.jpg': jpeg, 'cut.jpg': jpeg.subarray(0, imageStartIndex) });
  const resumeDecoding = await phone.evaluateHandle(() => {
    const decodeImage = createImageBitmap;
    let resume: () => void;
    const resumption = new Promise<void>(resolve => (resume = resolve));
    Object.assign(window, {
      createImageBitmap: (blob: Blob) => resumption.then(() => decodeImage(blob)),
    });
    return resume!;
  });

  await getButton(phone, 'Attach 2 photos').click();
  await getButton(phone, 'Back').click();
  await expect(phone.getByText('Still attaching')).toBeVisible();
  await resumeDecoding.evaluate(resume => resume());

  await expect(getVisibleText(phone, '1 photo attached to 1 assessment')).toBeVisible();
  await expect(phone.getByText('cut.jpg was not added. The file is damaged')).toBeVisible();
});
