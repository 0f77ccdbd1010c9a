import {
  createRevision,
  createTransitions,
  fetchAssessment,
  sendReview,
  sendWrite,
} from '../support/api/assessmentWrites';
import { createWalkPhoto, submitWalkVisit } from '../support/api/photoWalk';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getAssessmentCard, getVisibleText } from './support/form';
import { getButton } from './support/locators';
import { openTab, setControls } from './support/phone';
import { chooseFiles } from './support/photos';

test('photos are added to an approved record from its detail, moved, and removed by a reviewer', async ({
  openPhone,
  organization,
}) => {
  const { assessor, reviewer } = organization;
  const house = await sendReview(
    reviewer,
    await submitWalkVisit(organization, '10 Elm St', 0, 0),
    'approve',
  );
  const neighbor = await submitWalkVisit(organization, '12 Elm St', 90, 8);
  const countAttachments = async (record: { id: string }) =>
    (await fetchAssessment(reviewer, record)).attachments.filter(photo => photo.remoteKey).length;

  const phone = await openPhone(assessor);
  await getAssessmentCard(phone, '10 Elm St').click();
  await chooseFiles(phone, { 'scan.jpg': await createWalkPhoto(null, null) });
  await getButton(phone, 'Take photos').click();
  await getButton(phone, 'Shutter').click();
  await expect(getVisibleText(phone, '2 of 20 added photos')).toBeVisible();
  await getButton(phone, 'Done').click();
  const addition = `Added after approval by ${assessor.user.displayName}`;
  await expect(phone.getByRole('button', { name: addition })).toHaveCount(2);
  await expect.poll(() => countAttachments(house)).toBe(2);
  expect(await fetchAssessment(reviewer, house)).toMatchObject({
    status: 'approved',
    version: house.version,
  });
  await expectNoSeriousViolations(phone);

  await phone.getByRole('button', { name: /^Photo 2/ }).click();
  await expect(getVisibleText(phone, 'No time')).toBeVisible();
  await getButton(phone, 'Add a caption').click();
  await phone.getByRole('textbox', { name: 'Caption' }).fill('Back porch');
  await phone.waitForTimeout(600);
  await getButton(phone, 'Done').click();
  await expect(getButton(phone, 'Edit caption')).toBeVisible();
  await phone.waitForTimeout(600);
  await getButton(phone, 'Move').click();
  await getAssessmentCard(phone.getByRole('dialog'), '12 Elm St').click();
  await expect(phone.getByRole('button', { name: addition })).toHaveCount(1);
  await expect.poll(() => countAttachments(neighbor)).toBe(1);

  const reviewerPhone = await openPhone(reviewer);
  await openTab(reviewerPhone, 'Review');
  await getAssessmentCard(reviewerPhone, '12 Elm St').click();
  await reviewerPhone.getByRole('button', { name: /^Photo 1.*Back porch.*Added by/ }).click();
  await getButton(reviewerPhone, 'Remove').click();
  await reviewerPhone.getByRole('button', { name: 'Remove' }).last().click();
  await expect.poll(() => countAttachments(neighbor)).toBe(0);
  await expect(getVisibleText(reviewerPhone, 'No photos')).toBeVisible();
  await expect(getButton(reviewerPhone, 'Choose photos')).toBeHidden();
});

test("a photo for a teammate's withdrawn record waits in Sync status, and is moved", async ({
  server,
  openPhone,
  organization,
}) => {
  const teammate = await server.createMember(organization.id, 'assessor');
  const house = await submitWalkVisit({ ...organization, assessor: teammate }, '10 Elm St', 0, 0);
  const neighbor = await submitWalkVisit(organization, '12 Elm St', 90, 8);
  const phone = await openPhone(organization.assessor);
  await setControls(phone, { network: 'offline' });
  await phone.getByRole('button', { name: 'Match photos' }).click();
  await chooseFiles(phone, { 'front.jpg': await createWalkPhoto(0, 2) });
  await getButton(phone, 'Attach 1 photo').click();
  await expect(getVisibleText(phone, '1 photo attached to 1 assessment')).toBeVisible();
  await getButton(phone, 'Back').click();
  await getVisibleText(phone, '1 waiting to sync').click();

  await sendWrite(
    teammate,
    createRevision(house, {
      status: 'draft',
      statusEvents: createTransitions('submitted', 'draft'),
    }),
  );
  await setControls(phone, { network: 'wifi' });
  await expect(getVisibleText(phone, '1 added photo is waiting')).toBeVisible();
  await getButton(phone, 'View unsent photo 1').click();
  await getButton(phone, 'Move to another address').click();
  await getAssessmentCard(phone.getByRole('dialog'), '12 Elm St').click();

  await expect(getVisibleText(phone, 'Nothing is waiting')).toBeVisible();
  expect((await fetchAssessment(organization.reviewer, neighbor)).attachments).toMatchObject([
    { remoteKey: expect.any(String) },
  ]);
});
