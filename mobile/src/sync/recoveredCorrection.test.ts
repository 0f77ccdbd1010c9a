import { isRecoveredCorrection } from '@aftermark/domain';
import { expect, test } from 'vitest';
import { fetchAssessment, submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  attachPhoto,
  interceptRoute,
  PUSH_ROUTE,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
  submitWithPhotos,
} from '../../../test/support/phone/phoneScenarios';
import {
  reopenRecord,
  startWithFakeApi,
  startWithServer,
  submitAndApprove,
  syncPhones,
} from '../../../test/support/phone/restoreScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import {
  listRecoveredCorrections,
  listReviewQueue,
  listUnsentItems,
} from '../repositories/assessmentListRepository';
import { listPhotos } from '../repositories/photoRepository';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import { detachCorrection } from '../usecases/detachCorrection';
import { fetchAssessment as downloadAssessment } from '../usecases/fetchAssessment';
import { startCorrection } from '../usecases/startCorrection';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

/** An Approved Minor record in the backup, which is then reopened. */
async function startWithReopenedRecord() {
  const scenario = await startWithFakeApi();
  const { api, organization, phone } = scenario;
  const record = await submitAndApprove(phone, organization);
  const restoreBackup = api.createBackup();
  await reopenRecord(phone, organization, record.id);
  const listCorrections = () =>
    [...api.state.records.values()].flatMap(({ assessment }) =>
      assessment.supersedesId ? assessment : [],
    );
  return { ...scenario, ...record, restoreBackup, listCorrections };
}

async function submitCorrection(phone: TestPhone, originalId: string) {
  const draft = await startCorrection(phone.context, originalId);
  await phone.submitAssessment({ ...draft, designation: 'major' }, draft.id);
  await syncPhones(phone);
  return draft.id;
}

test('after pg_restore, a revision that followed a reopening is reviewed as a correction', async () => {
  const { organization, createBackup, phone, startPhone } = await startWithServer();
  const { reviewer, incident } = organization;
  const { id, fields } = await submitWithPhotos(phone, organization, 1);
  await reviewRecord(organization, id, 'approve');
  const restoreServer = await createBackup();
  await reopenRecord(phone, organization, id);
  const photo = await attachPhoto(phone, id);
  await phone.submitAssessment({ ...fields, designation: 'destroyed' }, id);
  await syncPhones(phone);
  await reviewRecord(organization, id, 'approve');
  await syncPhones(phone);

  await restoreServer();
  await syncPhones(phone);

  const { database } = (await startPhone(reviewer)).context;
  const { items } = await listReviewQueue(database, { incidentId: incident.id }, null);
  expect(items).toMatchObject([{ designation: 'destroyed' }]);
  const correction = await fetchAssessment(reviewer, items[0]!);
  const remoteKey = expect.any(String);
  expect(correction).toMatchObject({ supersedesId: id, photos: [{ id: photo.id, remoteKey }] });
  expect(isRecoveredCorrection(correction)).toBe(true);
  expect(await listRecoveredCorrections(phone.context.database)).toMatchObject([
    { id: correction.id },
  ]);
  expect(await listUnsentItems(phone.context.database)).toEqual([]);

  await reviewRecord(organization, correction.id, 'approve');
  expect(await fetchAssessment(reviewer, { id })).toMatchObject({
    supersededById: correction.id,
    photos: [{ remoteKey }],
  });
  expect(await reviewer.client.getIncidentSummary({ params: { id: incident.id } })).toMatchObject({
    countedTotal: 1,
    countByDesignation: { destroyed: 1 },
  });
});

test('two phones, a lost response and a second restore give one correction with its photo', async () => {
  const { phone, startPhone, id, fields, restoreBackup, listCorrections } =
    await startWithReopenedRecord();
  const photo = await attachPhoto(phone, id);
  await phone.submitAssessment({ ...fields, designation: 'destroyed' }, id);
  await syncPhones(phone);
  const secondPhone = await startPhone();

  for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
    restoreBackup();
    interceptRoute(secondPhone, PUSH_ROUTE, async ({ forwardRequest }) => {
      const response = await forwardRequest();
      return listCorrections().length > 0 ? dropConnection() : response;
    });
    expect(await secondPhone.runSync()).toBe('offline');
    await syncPhones(phone);
    await reconnectPhone(secondPhone);

    const photos = [{ id: photo.id, remoteKey: expect.any(String) }];
    const corrections = listCorrections();
    expect(corrections).toMatchObject([{ designation: 'destroyed', status: 'submitted', photos }]);
    for (const { context } of [phone, secondPhone]) {
      expect(await listPhotos(context.database, corrections[0]!.id)).toMatchObject(photos);
      expect(await listUnsentItems(context.database)).toEqual([]);
      expect(await listPhotoBacklog(context.database)).toEqual([]);
    }
  }
});

test.for(['before', 'after'])(
  'a resubmission %s the phone notices that the reopening is lost becomes a correction',
  async order => {
    const { phone, id, fields, restoreBackup, listCorrections } = await startWithReopenedRecord();
    const revisedFields = { ...fields, designation: 'destroyed' as const };
    await phone.saveDraft(revisedFields, id);
    restoreBackup();

    if (order === 'after') await syncPhones(phone);
    await phone.submitAssessment(revisedFields, id);
    await syncPhones(phone);

    expect(listCorrections()).toMatchObject([{ supersedesId: id, designation: 'destroyed' }]);
    expect(await phone.findAssessment(id)).toMatchObject({
      status: 'approved',
      syncState: 'synced',
    });
  },
);

test("an outdated phone's revision does not replace the newer one", async () => {
  const { organization, phone, startPhone, id, fields, restoreBackup, listCorrections } =
    await startWithReopenedRecord();
  await phone.submitAssessment({ ...fields, designation: 'major' }, id);
  await syncPhones(phone);
  const outdatedPhone = await startPhone();
  await reviewRecord(organization, id, 'return');
  await syncPhones(phone);
  phone.clock.advanceTime(1_000);
  await phone.submitAssessment({ ...fields, designation: 'destroyed' }, id);
  await syncPhones(phone);
  restoreBackup();

  await syncPhones(phone, outdatedPhone);

  expect(listCorrections().filter(record => !record.supersededById)).toMatchObject([
    { designation: 'destroyed' },
  ]);
});

test('a lost resubmission that changed nothing needs no correction', async () => {
  const { phone, id, fields, restoreBackup, listCorrections } = await startWithReopenedRecord();
  await phone.submitAssessment(fields, id);
  await syncPhones(phone);
  restoreBackup();

  await syncPhones(phone);

  expect(listCorrections()).toEqual([]);
  expect(await phone.findAssessment(id)).toMatchObject({ status: 'approved', syncState: 'synced' });
});

test("a correction waits for a teammate's phone to send its original", async () => {
  const { api, organization, phone, startPhone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const original = await submitAndSync(phone, organization);
  const adminPhone = await startPhone(organization.admin);
  await downloadAssessment(adminPhone.context, original.id);
  const id = await submitCorrection(adminPhone, original.id);
  restoreBackup();

  await syncPhones(adminPhone);
  expect(await listUnsentItems(adminPhone.context.database)).toMatchObject([
    { id, reason: 'submission', isOriginalMissing: true },
  ]);

  await syncPhones(phone, adminPhone);
  expect(await fetchAssessment(organization.reviewer, original)).toMatchObject({
    supersededById: id,
  });
  expect(await listUnsentItems(adminPhone.context.database)).toEqual([]);
});

test('a correction that is pushed before the phone notices the restore follows its original', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const original = await submitAndApprove(phone, organization);
  restoreBackup();

  const id = await submitCorrection(phone, original.id);

  expect(await fetchAssessment(organization.reviewer, original)).toMatchObject({
    supersededById: id,
  });
});

test('a correction whose original no phone has can be sent as a visit of its own', async () => {
  const { api, organization, startPhone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const original = await submitAssessment(organization);
  const adminPhone = await startPhone(organization.admin);
  await downloadAssessment(adminPhone.context, original.id);
  const id = await submitCorrection(adminPhone, original.id);
  restoreBackup();
  await syncPhones(adminPhone);

  await detachCorrection(adminPhone.context, id);
  await syncPhones(adminPhone);

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    supersedesId: null,
    visitedAt: original.visitedAt,
    isCounted: true,
  });
});

test('a new correction of a withdrawn record is refused, and does not wait', async () => {
  const { organization, phone, startPhone } = await startWithFakeApi();
  const original = await submitAndSync(phone, organization);
  const adminPhone = await startPhone(organization.admin);
  await downloadAssessment(adminPhone.context, original.id);
  await withdrawAssessment(phone.context, original.id);
  await syncPhones(phone);

  const id = await submitCorrection(adminPhone, original.id);

  expect(await listUnsentItems(adminPhone.context.database)).toMatchObject([
    { id, reason: 'refusal' },
  ]);
});
