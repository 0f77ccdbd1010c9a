import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  interceptRoute,
  PULL_ROUTE,
  PUSH_ROUTE,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { startWithFakeApi, syncPhones } from '../../../test/support/phone/restoreScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { listReviewQueue } from '../repositories/assessmentListRepository';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

function collectPulledIds(phone: TestPhone) {
  const pulledIds: string[] = [];
  interceptRoute(phone, PULL_ROUTE, async ({ forwardRequest }) => {
    const response = await forwardRequest();
    for (const { id } of JSON.parse(response.data).assessments) pulledIds.push(id);
    return response;
  });
  return pulledIds;
}

test('no pull returns a sent record, and one returns its review', async ({
  phone,
  organization,
}) => {
  const pulledIds = collectPulledIds(phone);
  const { id } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'approve');

  await submitAndSync(phone, organization);

  expect(pulledIds).toEqual([id]);
  expect(await phone.findAssessment(id)).toMatchObject({ status: 'approved' });
});

test('a sent record is not pulled after failed pulls and a restart of the app', async ({
  phone,
  organization,
}) => {
  interceptRoute(phone, PULL_ROUTE, dropConnection);
  await submitAndSync(phone, organization);
  await phone.restartApp();
  await phone.context.sync.waitUntilIdle();
  const pulledIds = collectPulledIds(phone);

  await syncPhones(phone);

  expect(pulledIds).toEqual([]);
});

test("a review between a write's commit and its response is pulled", async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  interceptRoute(phone, PUSH_ROUTE, async ({ forwardRequest }) => {
    const response = await forwardRequest();
    await reviewRecord(organization, id, 'return');
    return response;
  });

  await phone.submitAssessment(fields, id);
  await syncPhones(phone);

  expect(await phone.findAssessment(id)).toMatchObject({ status: 'returned' });
});

test('a record that a later write regroups is pulled', async ({ phone, organization }) => {
  const { id, fields } = await submitAndSync(phone, organization);

  await submitAndSync(phone, organization, fields);

  expect(await phone.findAssessment(id)).toMatchObject({ visitCount: 2 });
});

test("an admin's own record enters and leaves the phone's review queue without a pull", async ({
  createPhone,
  organization,
}) => {
  const phone = await createPhone({ member: organization.admin });
  const pulledIds = collectPulledIds(phone);
  const filter = { incidentId: organization.incident.id };

  const { id } = await submitAndSync(phone, organization);
  expect((await listReviewQueue(phone.context.database, filter, null)).items).toMatchObject([
    { id },
  ]);

  await withdrawAssessment(phone.context, id);
  await syncPhones(phone);
  expect((await listReviewQueue(phone.context.database, filter, null)).items).toEqual([]);
  expect(pulledIds).toEqual([]);
});

test('a record that is sent during the complete pull after a restore is not sent again', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  for (let index = 0; index < 5; index++) await submitAndSync(phone, organization);
  const { id } = await submitAndSync(phone, organization);
  api.createBackup()();
  interceptRoute(phone, PULL_ROUTE, async ({ forwardRequest }) => {
    phone.network.interceptor = null;
    await withdrawAssessment(phone.context, id);
    return forwardRequest();
  });

  await syncPhones(phone, phone);

  expect(await fetchAssessment(organization.assessor, { id })).toMatchObject({
    status: 'draft',
    version: 2,
  });
});

test('a snapshot that keeps the epoch and loses only an unpulled write is noticed', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const { epoch } = api.state;
  const restoreBackup = api.createBackup();
  interceptRoute(phone, PULL_ROUTE, dropConnection);
  const { id } = await submitAndSync(phone, organization);
  restoreBackup();
  api.state.epoch = epoch;
  phone.network.interceptor = null;

  await syncPhones(phone);

  expect(api.state.records.has(id)).toBe(true);
});
