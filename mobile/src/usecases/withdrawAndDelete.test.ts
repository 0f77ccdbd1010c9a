import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  countRequests,
  interceptRoute,
  listStatuses,
  PUSH_ROUTE,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { dropConnection, type InterceptedRequest } from '../../../test/support/phone/testNetwork';
import { createFields } from '../../../test/support/phone/testPhone';
import { listOwnAssessments, listUnsentItems } from '../repositories/assessmentListRepository';
import { updatePreferences } from '../store/preferencesSlice';
import { deleteDraft } from './deleteDraft';
import { resolveConflict } from './resolveConflict';
import { saveDraft } from './saveDraft';
import { withdrawAssessment } from './withdrawAssessment';

const NOT_FOUND = { code: 'not_found' };
const NOT_EDITABLE = { code: 'not_editable' };

test('a record withdrawn and resubmitted offline arrives as one write with both events', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  await phone.submitAssessment(fields, id);

  await reconnectPhone(phone);

  const serverRecord = await fetchAssessment(organization.reviewer, { id });
  expect(serverRecord.version).toBe(2);
  expect(listStatuses(serverRecord)).toEqual(['submitted', 'draft', 'submitted']);
});

test('invalid text typed into a withdrawn draft survives the acknowledgement', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  const invalidInputs = { structureValue: '200.000' };
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  await saveDraft(phone.context, { id, fields, invalidInputs });

  await reconnectPhone(phone);

  expect(await phone.findAssessment(id)).toMatchObject({ version: 2, invalidInputs });
});

test('a record that was never sent is withdrawn and deleted without a request', async ({
  phone,
  organization,
}) => {
  phone.network.setConnection({ isConnected: false });
  const id = await phone.submitAssessment(createFields(organization));
  await withdrawAssessment(phone.context, id);
  await reconnectPhone(phone);
  await deleteDraft(phone.context, id);
  await phone.runSync();

  expect(await phone.findAssessment(id)).toBeNull();
  expect(countRequests(phone, PUSH_ROUTE) + countRequests(phone, `DELETE /assessments/${id}`)).toBe(
    0,
  );
});

test('a record withdrawn and deleted offline leaves every list at once and every device after sync', async ({
  phone,
  secondPhone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  const { database } = phone.context;
  await secondPhone.runSync();
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  await deleteDraft(phone.context, id);

  await expect(phone.saveDraft(fields, id)).rejects.toMatchObject(NOT_EDITABLE);
  expect((await listOwnAssessments(database, fields, null)).items).toEqual([]);
  expect(await listUnsentItems(database)).toMatchObject([{ id, reason: 'deletion' }]);

  await reconnectPhone(phone);
  await secondPhone.runSync();
  expect(await listUnsentItems(database)).toEqual([]);
  expect(await secondPhone.findAssessment(id)).toBeNull();
  await expect(fetchAssessment(organization.assessor, { id })).rejects.toMatchObject(NOT_FOUND);
});

test('a delayed submission does not recreate a deleted record', async ({ phone, organization }) => {
  let delayedRequest: InterceptedRequest | undefined;
  interceptRoute(phone, PUSH_ROUTE, request => {
    delayedRequest = request;
    return dropConnection();
  });
  const { id } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  await deleteDraft(phone.context, id);
  await reconnectPhone(phone);

  expect(await delayedRequest!.forwardRequest()).toMatchObject({ status: 200 });

  await expect(fetchAssessment(organization.assessor, { id })).rejects.toMatchObject(NOT_FOUND);
});

test('only a draft can be deleted, and only an unreviewed record withdrawn', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  await expect(deleteDraft(phone.context, id)).rejects.toMatchObject(NOT_EDITABLE);

  await reviewRecord(organization, id, 'return');
  await phone.runSync();
  await phone.submitAssessment(fields, id);
  await expect(withdrawAssessment(phone.context, id)).rejects.toMatchObject(NOT_EDITABLE);
});

test('a deletion after an unseen approval is a conflict, and the photos still arrive', async ({
  phone,
  organization,
}) => {
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  await attachPhoto(phone, id);
  phone.network.setConnection({ isWifi: false });
  phone.runtime.store.dispatch(updatePreferences({ photoUpload: 'wifi_only' }));
  await phone.submitAssessment(fields, id);
  await phone.runSync();
  phone.network.setConnection({ isConnected: false, isWifi: true });
  await withdrawAssessment(phone.context, id);
  await deleteDraft(phone.context, id);
  expect(await reviewRecord(organization, id, 'approve')).toMatchObject({
    photos: [{ remoteKey: null }],
  });

  await reconnectPhone(phone);

  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'conflict',
    serverAssessment: { status: 'approved' },
  });
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    status: 'approved',
    photos: [{ remoteKey: expect.any(String) }],
  });
});

test('edits after a withdrawal can be kept when a return arrived first', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  const editedFields = { ...fields, waterDepthInches: 18 };
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  await phone.saveDraft(editedFields, id);
  const { reviewComment } = await reviewRecord(organization, id, 'return');
  await reconnectPhone(phone);

  await resolveConflict(phone.context, { id, choice: 'local' });
  expect(await phone.findAssessment(id)).toMatchObject({
    status: 'returned',
    reviewComment,
    waterDepthInches: 18,
  });

  await phone.submitAssessment(editedFields, id);
  await phone.runSync();
  expect(listStatuses(await fetchAssessment(organization.reviewer, { id }))).toEqual([
    'submitted',
    'returned',
    'submitted',
  ]);
});

test.for(['before', 'after'])(
  'a submission %s the deletion on another phone is kept',
  async (order, { phone, secondPhone, organization }) => {
    const { id, fields } = await submitAndSync(phone, organization);
    await withdrawAssessment(phone.context, id);
    for (const device of [phone, secondPhone]) {
      await device.runSync();
      device.network.setConnection({ isConnected: false });
    }
    await deleteDraft(phone.context, id);
    await secondPhone.submitAssessment({ ...fields, designation: 'major' }, id);

    if (order === 'after') await reconnectPhone(phone);
    await reconnectPhone(secondPhone);
    await reconnectPhone(phone);

    expect(await phone.findAssessment(id)).toMatchObject({
      syncState: 'synced',
      status: 'submitted',
      designation: 'major',
    });
  },
);
