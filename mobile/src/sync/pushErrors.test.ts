import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  interceptRoute,
  listStatuses,
  PUSH_ROUTE,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { createResponse } from '../../../test/support/phone/testNetwork';
import { createFields } from '../../../test/support/phone/testPhone';
import { listUnsentItems } from '../repositories/assessmentListRepository';

const SERVER_ERROR = { code: 'internal_error', message: 'Something went wrong.' };

test('a refused record becomes editable with the reason, and the rest sync', async ({
  phone,
  organization,
}) => {
  phone.network.setConnection({ isConnected: false });
  const fields = createFields(organization);
  const refusedId = await phone.submitAssessment({ ...fields, municipalityId: randomUUID() });
  const acceptedId = await phone.submitAssessment(createFields(organization));

  expect(await reconnectPhone(phone)).toBeNull();

  const message = expect.stringContaining('municipality');
  expect(await phone.findAssessment(acceptedId)).toMatchObject({ syncState: 'synced' });
  expect(await listUnsentItems(phone.context.database)).toMatchObject([
    {
      id: refusedId,
      reason: 'refusal',
      status: 'draft',
      statusEvents: [],
      refusal: { message, fieldErrors: { municipalityId: message } },
    },
  ]);

  await phone.submitAssessment(fields, refusedId);
  await phone.runSync();
  expect(await phone.findAssessment(refusedId)).toMatchObject({
    syncState: 'synced',
    refusal: null,
    statusEvents: [{ toStatus: 'submitted' }],
  });
});

test('a refused resubmission is Returned again and keeps its edits', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'return');
  await phone.runSync();

  await phone.submitAssessment(
    { ...fields, municipalityId: randomUUID(), waterDepthInches: 20 },
    id,
  );
  await phone.runSync();

  const record = await phone.findAssessment(id);
  expect(record).toMatchObject({ status: 'returned', syncState: 'local', waterDepthInches: 20 });
  expect(listStatuses(record)).toEqual(['submitted', 'returned']);
});

test('a server error for one record leaves it queued and does not stop the pull', async ({
  phone,
  secondPhone,
  organization,
}) => {
  const pulledRecord = await submitAndSync(secondPhone, organization);
  const id = randomUUID();
  interceptRoute(phone, PUSH_ROUTE, async request =>
    createResponse(request, 200, { results: [{ id, statusCode: 500, error: SERVER_ERROR }] }),
  );
  await phone.submitAssessment(createFields(organization), id);

  expect(await phone.runSync()).toBe('server_error');

  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending', refusal: null });
  expect(await phone.findAssessment(pulledRecord.id)).not.toBeNull();
});

test('a persistent server error for one record does not block the photos of others', async ({
  phone,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  await attachPhoto(phone, id);
  const failingId = await phone.submitAssessment(createFields(organization));
  interceptRoute(phone, PUSH_ROUTE, async request => {
    const { results } = JSON.parse((await request.forwardRequest()).data);
    const failure = { id: failingId, statusCode: 500, error: SERVER_ERROR };
    return createResponse(request, 200, { results: [...results.slice(0, -1), failure] });
  });
  phone.network.setConnection({ isConnected: true });

  expect(await phone.runSync()).toBe('server_error');

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ remoteKey: expect.any(String) }],
  });
});

test('an error for the device report does not block photos', async ({ phone, organization }) => {
  const { id } = await submitAndSync(phone, organization);
  interceptRoute(phone, 'PUT /devices', async request =>
    createResponse(request, 500, { error: SERVER_ERROR }),
  );

  await attachPhoto(phone, id);
  await phone.runSync();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ remoteKey: expect.any(String) }],
  });
});
