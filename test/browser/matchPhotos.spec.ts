import { MINUTE_MS, offsetPosition } from '@aftermark/domain';
import {
  createTransitions,
  fetchAssessment,
  sendReview,
  submitAssessment,
} from '../support/assessmentWrites';
import { createTestJpeg } from '../support/testPhotos';
import type { TestOrganization } from '../support/testServer';
import { expectNoSeriousViolations } from './support/accessibility';
import { expect, test } from './support/fixtures';
import { getAssessmentCard, getVisibleText } from './support/form';
import { getButton } from './support/locators';
import { chooseFiles } from './support/photos';

const STREET_START = { lat: 44.26, lng: -72.57 };
const WALK_START_MS = Date.parse('2024-07-11T14:00:00Z');

const getTimeMs = (minute: number) => WALK_START_MS + minute * MINUTE_MS;

/** Submits a record whose form was open for six minutes. */
function submitVisit(
  organization: TestOrganization,
  street: string,
  eastM: number,
  startMinute: number,
) {
  const at = new Date(getTimeMs(startMinute + 6)).toISOString();
  return submitAssessment(organization, {
    street,
    ...offsetPosition(STREET_START, eastM, 0),
    createdAt: new Date(getTimeMs(startMinute)).toISOString(),
    statusEvents: createTransitions('draft', 'submitted').map(event => ({ ...event, at })),
  });
}

function createPhoto(eastM: number | null, minute: number | null) {
  return createTestJpeg({
    position: eastM === null ? undefined : offsetPosition(STREET_START, eastM, 5),
    takenAtMs: minute === null ? undefined : getTimeMs(minute),
  });
}

test('a mixed batch is matched to three houses', async ({ openPhone, organization }) => {
  const houses = [
    await submitVisit(organization, '10 Elm St', 0, 0),
    await submitVisit(organization, '12 Elm St', 25, 8),
    await submitVisit(organization, '14 Elm St', 90, 16),
  ];
  await sendReview(
    organization.reviewer,
    await submitVisit(organization, '30 Elm St', 400, 30),
    'approve',
  );
  const countReceivedPhotos = () =>
    Promise.all(
      houses.map(async house => {
        const { photos } = await fetchAssessment(organization.reviewer, house);
        return photos.filter(photo => photo.remoteKey).length;
      }),
    );

  const phone = await openPhone(organization.assessor);
  await phone.getByRole('button', { name: 'Match photos' }).click();
  await chooseFiles(phone, {
    'no-time.jpg': await createPhoto(92, null),
    'first-house.jpg': await createPhoto(2, 1),
    'no-position.jpg': await createPhoto(null, 11),
    'gps-error.jpg': await createPhoto(16, 3),
    'second-house.jpg': await createPhoto(27, 12),
    'no-metadata.jpg': await createPhoto(null, null),
    'approved.jpg': await createPhoto(400, 32),
    'not-assessed.jpg': await createPhoto(900, 50),
  });

  const expectedFilesByGroup = {
    'Unassigned photos': ['no-metadata.jpg'],
    '10 Elm St': ['first-house.jpg', 'gps-error.jpg'],
    '12 Elm St': ['no-position.jpg', 'second-house.jpg'],
    '14 Elm St': ['no-time.jpg'],
    '30 Elm St': ['approved.jpg'],
    'Unknown address': ['not-assessed.jpg'],
  };
  for (const [groupName, fileNames] of Object.entries(expectedFilesByGroup)) {
    const group = phone.getByRole('group', { name: groupName });
    await group.scrollIntoViewIfNeeded();
    await expect(group.getByRole('button')).toHaveCount(fileNames.length);
    for (const name of fileNames) await expect(group.getByRole('button', { name })).toBeVisible();
  }
  await expect(phone.getByRole('group', { name: '30 Elm St' })).toContainText(
    'This assessment is approved',
  );
  await phone.getByRole('checkbox', { name: 'Start a draft with 1 photo' }).click();
  await expectNoSeriousViolations(phone);
  await phone.getByRole('button', { name: 'no-metadata.jpg' }).click();
  await getAssessmentCard(phone.getByRole('dialog'), '14 Elm St').click();
  expect(await countReceivedPhotos()).toEqual([0, 0, 0]);

  await getButton(phone, 'Attach 7 photos').click();
  await expect(getVisibleText(phone, '7 photos attached to 4 assessments')).toBeVisible();
  await expect.poll(countReceivedPhotos).toEqual([2, 2, 2]);
  await getButton(phone, 'Back').click();
  await expect(getAssessmentCard(phone, 'No address yet')).toContainText('Draft');
});
