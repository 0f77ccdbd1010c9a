import { DAY_MS, normalizeFields } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { createCompleteFields } from '../../../test/support/data/completeFields';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  holdNextRequest,
  interceptRoute,
  listStatuses,
  PUSH_ROUTE,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

const YEAR_MS = 365 * DAY_MS;

function dropPushResponses(phone: TestPhone): void {
  interceptRoute(phone, PUSH_ROUTE, ({ forwardRequest }) => forwardRequest().then(dropConnection));
}

test('a record with every field is equal on the phone, the server and a second phone', async ({
  phone,
  secondPhone,
  organization,
}) => {
  const fields = createCompleteFields({
    incidentId: organization.incident.id,
    municipalityId: organization.municipality.id,
  });
  const { id } = await submitAndSync(phone, organization, fields);
  await secondPhone.runSync();

  const { photos, ...serverRecord } = await fetchAssessment(organization.reviewer, { id });
  expect(normalizeFields(serverRecord)).toEqual(fields);
  expect(await phone.findAssessment(id)).toMatchObject({ ...serverRecord, syncState: 'synced' });
  expect(await secondPhone.findAssessment(id)).toEqual(await phone.findAssessment(id));
});

test('a lost response gives one record, one event and no conflict', async ({
  phone,
  organization,
}) => {
  dropPushResponses(phone);
  const { id } = await submitAndSync(phone, organization);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });

  await phone.restartApp();
  await reconnectPhone(phone);

  const { assessments } = await organization.reviewer.client.listAssessments();
  expect(assessments).toMatchObject([
    { id, version: 1, statusEvents: [{ toStatus: 'submitted' }] },
  ]);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced', version: 1 });
});

test('a lost response gives no conflict when the record is edited before the retry', async ({
  phone,
  organization,
}) => {
  dropPushResponses(phone);
  const { id, fields } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  await phone.submitAssessment({ ...fields, designation: 'major' }, id);

  await reconnectPhone(phone);

  const serverRecord = await fetchAssessment(organization.reviewer, { id });
  expect(serverRecord).toMatchObject({ designation: 'major', version: 2 });
  expect(listStatuses(serverRecord)).toEqual(['submitted', 'draft', 'submitted']);
  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'synced',
    designation: 'major',
  });
});

test('a retry after a lost response accepts a review made in between', async ({
  phone,
  organization,
}) => {
  dropPushResponses(phone);
  const { id } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'approve');

  await reconnectPhone(phone);

  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced', status: 'approved' });
});

test('eight identical sends at once all get 200 and store one row', async ({
  phone,
  organization,
}) => {
  let statusCodes: number[] = [];
  interceptRoute(phone, PUSH_ROUTE, async ({ forwardRequest }) => {
    const responses = await Promise.all(Array.from({ length: 8 }, forwardRequest));
    statusCodes = responses.map(response => JSON.parse(response.data).results[0].statusCode);
    return responses[7]!;
  });

  const { id } = await submitAndSync(phone, organization);

  expect(statusCodes).toEqual(Array(8).fill(200));
  const { assessments } = await organization.reviewer.client.listAssessments();
  expect(assessments).toMatchObject([{ id, version: 1 }]);
});

test('only the revision sent is acknowledged when a record is edited during its upload', async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization);
  const heldRequest = holdNextRequest(phone, PUSH_ROUTE);
  const id = await phone.submitAssessment(fields);
  const sendHeldRequest = await heldRequest;
  await withdrawAssessment(phone.context, id);
  await phone.submitAssessment({ ...fields, designation: 'destroyed' }, id);

  interceptRoute(phone, PUSH_ROUTE, dropConnection);
  sendHeldRequest();
  await phone.context.sync.waitUntilIdle();
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    designation: 'minor',
  });
  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'pending',
    designation: 'destroyed',
  });

  await reconnectPhone(phone);
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    designation: 'destroyed',
  });
});

test('a draft edited during the upload of its withdrawal keeps the edit on the phone', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  const heldRequest = holdNextRequest(phone, PUSH_ROUTE);
  await withdrawAssessment(phone.context, id);
  const sendHeldRequest = await heldRequest;
  await phone.saveDraft({ ...fields, unit: 'Garage' }, id);

  sendHeldRequest();
  await phone.runSync();

  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'local', unit: 'Garage' });
  expect(await fetchAssessment(organization.assessor, { id })).toMatchObject({
    status: 'draft',
    unit: null,
  });
});

test('a wrong clock affects neither order nor retries, and the server stores its own receipt time', async ({
  phone,
  organization,
}) => {
  const startTime = new Date().toISOString();
  phone.network.interceptor = dropConnection;
  phone.clock.shiftWallClock(YEAR_MS);
  const firstId = await phone.submitAssessment(createFields(organization));
  phone.clock.shiftWallClock(-5 * YEAR_MS);
  const secondId = await phone.submitAssessment(createFields(organization));
  await phone.context.sync.waitUntilIdle();
  let sentIds: string[] = [];
  interceptRoute(phone, PUSH_ROUTE, ({ config, forwardRequest }) => {
    sentIds = JSON.parse(config.data).assessments.map(({ id }: { id: string }) => id);
    return forwardRequest();
  });

  phone.clock.shiftWallClock(-YEAR_MS);
  phone.clock.advanceTime(60_000);
  await phone.context.sync.waitUntilIdle();

  expect(sentIds).toEqual([firstId, secondId]);
  const { submittedAt, receivedAt } = await fetchAssessment(organization.reviewer, {
    id: secondId,
  });
  expect([receivedAt, startTime, submittedAt].sort()).toEqual([submittedAt, startTime, receivedAt]);
});
