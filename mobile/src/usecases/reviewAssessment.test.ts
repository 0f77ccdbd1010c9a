import { offsetPosition } from '@aftermark/domain';
import { expect } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { reconnectPhone, reviewRecord } from '../../../test/support/phone/phoneScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import { decideProperty } from './decideProperty';
import { reviewAssessment } from './reviewAssessment';
import { setExclusion } from './setExclusion';

test('two offline phones that assess one house give a total of 1, and 2 after "separate"', async ({
  server,
  phone,
  createPhone,
  organization,
}) => {
  const { reviewer, incident } = organization;
  const teammatePhone = await createPhone({
    member: await server.createMember(organization.id, 'assessor'),
  });
  const getCountedTotal = async () =>
    (await reviewer.client.getIncidentSummary({ params: { id: incident.id } })).countedTotal;
  const position = { lat: 44.2595, lng: -72.574 };
  phone.network.setConnection({ isConnected: false });
  teammatePhone.network.setConnection({ isConnected: false });
  const firstId = await phone.submitAssessment(
    createFields(organization, { street: '52 Canal St', ...position }),
  );
  const secondId = await teammatePhone.submitAssessment(
    createFields(organization, { street: '52 canal street', ...offsetPosition(position, 18, 4) }),
  );

  await Promise.all([reconnectPhone(phone), reconnectPhone(teammatePhone)]);
  expect(await getCountedTotal()).toBe(1);

  const reviewerPhone = await createPhone({ member: reviewer });
  const params = { id: firstId };
  const { groupVersion } = await reviewer.client.getProperty({ params });
  const properties = [firstId, secondId].map(id => ({ primaryId: id, visitIds: [id] }));
  await decideProperty(reviewerPhone.context, { params, body: { groupVersion, properties } });
  expect(await getCountedTotal()).toBe(2);
  for (const id of [firstId, secondId]) {
    expect(await reviewerPhone.findAssessment(id)).toMatchObject({ isCounted: true });
  }
});

test('a review and an exclusion are stored on the phone when they resolve', async ({
  createPhone,
  organization,
}) => {
  const { id, version } = await submitAssessment(organization);
  const phone = await createPhone({ member: organization.reviewer });

  await reviewAssessment(phone.context, { id, version, action: 'approve' });
  expect(await phone.findAssessment(id)).toMatchObject({ status: 'approved' });

  await phone.context.sync.waitUntilIdle();
  await setExclusion(phone.context, { id, reason: 'practice' });
  expect(await phone.findAssessment(id)).toMatchObject({
    exclusionReason: 'practice',
    isCounted: false,
  });
});

test("the second of two reviewers gets a conflict and the other's result", async ({
  createPhone,
  organization,
}) => {
  const { id, version } = await submitAssessment(organization);
  const phone = await createPhone({ member: organization.reviewer });
  await reviewRecord(organization, id, 'return');

  await expect(
    reviewAssessment(phone.context, { id, version, action: 'approve' }),
  ).rejects.toMatchObject({ code: 'version_conflict' });

  expect(await phone.findAssessment(id)).toMatchObject({ status: 'returned' });
});
