import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import { URGENT_NEED } from '../../../test/support/api/followUp';
import { test } from '../../../test/support/phone/phoneFixtures';
import { findUrgentList } from '../repositories/followUpRepository';
import { refreshUrgentList } from './refreshUrgentList';

test('the urgent list is stored for one incident, and deleted when its reviewer becomes an assessor', async ({
  createPhone,
  organization,
}) => {
  const { admin, reviewer, incident } = organization;
  const { id } = await submitAssessment(organization, URGENT_NEED);
  await submitAssessment(organization, { specialNeedsCategories: ['language'] });
  const phone = await createPhone({ member: reviewer });
  const { database } = phone.context;
  const key = { incidentId: incident.id, list: 'special_needs' } as const;

  await refreshUrgentList(phone.context, key);
  expect(await findUrgentList(database, key)).toMatchObject({ entries: [{ id }] });
  expect(await findUrgentList(database, { ...key, incidentId: randomUUID() })).toBeNull();

  await admin.client.updateUser({ params: { id: reviewer.user.id }, body: { role: 'assessor' } });
  await phone.runSync();
  expect(await findUrgentList(database, key)).toBeNull();
});
