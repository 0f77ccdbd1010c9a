import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import { listUnsentItems } from '../repositories/assessmentListRepository';
import { resolveConflict } from './resolveConflict';
import { saveDraft } from './saveDraft';
import { submitAssessment } from './submitAssessment';
import { withdrawAssessment } from './withdrawAssessment';

test.for([true, false])(
  'a revision that is pulled while the form is open is a conflict at submit (autosave: %s)',
  async (hasAutosave, { phone, secondPhone, organization }) => {
    const { id, fields } = await submitAndSync(phone, organization);
    await reviewRecord(organization, id, 'return');
    await Promise.all([phone.runSync(), secondPhone.runSync()]);
    const input = { id, fields, initialAssessment: await phone.findAssessment(id) };
    await secondPhone.submitAssessment({ ...fields, waterDepthInches: 40 }, id);
    await secondPhone.runSync();
    await reviewRecord(organization, id, 'return');
    await phone.runSync();

    if (hasAutosave) await saveDraft(phone.context, { ...input, invalidInputs: {} });
    await submitAssessment(phone.context, input);
    await phone.runSync();

    expect(await phone.findAssessment(id)).toMatchObject({
      syncState: 'conflict',
      waterDepthInches: null,
      serverAssessment: { waterDepthInches: 40 },
    });
  },
);

test('a form that another one has saved over can neither save nor submit', async ({
  phone,
  organization,
}) => {
  const input = { id: randomUUID(), fields: createFields(organization), invalidInputs: {} };
  await saveDraft(phone.context, { ...input, saveCount: 0 });
  await saveDraft(phone.context, {
    ...input,
    saveCount: 1,
    fields: { ...input.fields, carrier: 'Newest' },
  });
  for (const writeRecord of [saveDraft, submitAssessment]) {
    await expect(writeRecord(phone.context, { ...input, saveCount: 1 })).rejects.toMatchObject({
      code: 'version_conflict',
    });
  }
  expect(await phone.findAssessment(input.id)).toMatchObject({
    carrier: 'Newest',
    status: 'draft',
  });
});

test('a withdrawal that is acknowledged while the form is open is no conflict', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  const initialAssessment = await phone.findAssessment(id);
  await reconnectPhone(phone);

  await submitAssessment(phone.context, { id, fields, initialAssessment });
  await phone.runSync();

  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'synced',
    status: 'submitted',
  });
});

test('a conflict that arrives while the form is open loses neither input nor a photo', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'return');
  await withdrawAssessment(phone.context, id);
  await phone.runSync();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'conflict', status: 'draft' });

  const photo = await attachPhoto(phone, id);
  await phone.submitAssessment({ ...fields, waterDepthInches: 18 }, id);
  await resolveConflict(phone.context, { id, choice: 'local' });
  await phone.runSync();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    waterDepthInches: 18,
    photos: [{ id: photo.id, remoteKey: expect.any(String) }],
  });
});

test('a draft whose incident has closed is listed in Sync status, and can be submitted', async ({
  phone,
  organization,
}) => {
  const { admin, incident } = organization;
  const { database } = phone.context;
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  await attachPhoto(phone, id);
  expect(await listUnsentItems(database)).toEqual([]);

  await admin.client.updateIncident({ params: incident, body: { open: false } });
  await phone.runSync();
  expect(await listUnsentItems(database)).toMatchObject([{ id, reason: 'draft' }]);

  await phone.submitAssessment(fields, id);
  await phone.runSync();
  expect(await fetchAssessment(admin, { id })).toMatchObject({
    photos: [{ remoteKey: expect.any(String) }],
  });
});
