import { expect, test } from 'vitest';
import {
  createRevision,
  fetchAssessment,
  sendWrite,
} from '../../../test/support/api/assessmentWrites';
import {
  reconnectPhone,
  reviewRecord,
  submitAndSync,
  submitWithPhotos,
} from '../../../test/support/phone/phoneScenarios';
import {
  startWithFakeApi,
  startWithServer,
  syncPhones,
  withdrawAndDelete,
} from '../../../test/support/phone/restoreScenarios';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import { findAssessments } from '../repositories/assessmentRepository';
import { deleteDraft } from '../usecases/deleteDraft';
import { resolveConflict } from '../usecases/resolveConflict';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

async function expectDeleted(id: string, ...phones: TestPhone[]) {
  for (const { context } of phones) {
    expect(await findAssessments(context.database, [id])).toEqual([]);
    await expect(context.api.getAssessment({ params: { id } })).rejects.toMatchObject({
      code: 'not_found',
    });
  }
}

test('after each pg_restore, one sync repeats the deletion of a submission and of a draft', async () => {
  const { organization, createBackup, phone } = await startWithServer();
  const submitted = await submitWithPhotos(phone, organization, 1);
  const draft = await submitAndSync(phone, organization);
  await withdrawAssessment(phone.context, draft.id);
  await syncPhones(phone);
  const restoreServer = await createBackup();
  await deleteDraft(phone.context, draft.id);
  await withdrawAndDelete(phone, submitted.id);

  for (let restoreCount = 0; restoreCount < 2; restoreCount++) {
    await restoreServer();
    expect(await fetchAssessment(organization.reviewer, submitted)).toMatchObject({
      isCounted: true,
    });
    await syncPhones(phone);

    await expectDeleted(submitted.id, phone);
    await expectDeleted(draft.id, phone);
  }
});

test('a deletion that is sent before the phone notices the restore repeats its withdrawal', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const { id } = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  await withdrawAssessment(phone.context, id);
  await syncPhones(phone);
  restoreBackup();

  await deleteDraft(phone.context, id);
  await syncPhones(phone);

  await expectDeleted(id, phone);
});

test("the user's second phone repeats a deletion that it has pulled", async () => {
  const { api, organization, phone, startPhone } = await startWithFakeApi();
  const { id } = await submitAndSync(phone, organization);
  const secondPhone = await startPhone();
  const restoreBackup = api.createBackup();
  await withdrawAndDelete(phone, id);
  await syncPhones(secondPhone);
  restoreBackup();

  await syncPhones(secondPhone);

  await expectDeleted(id, secondPhone);
});

test.for(['first', 'last'])(
  'a second phone that missed the deletion and syncs %s does not bring the record back',
  async order => {
    const { api, organization, phone, startPhone } = await startWithFakeApi();
    const restored = await submitAndSync(phone, organization);
    const restoreBackup = api.createBackup();
    const lost = await submitAndSync(phone, organization);
    const secondPhone = await startPhone();
    for (const { id } of [restored, lost]) await withdrawAndDelete(phone, id);
    restoreBackup();

    if (order === 'last') {
      await syncPhones(phone, secondPhone);
      await expectDeleted(restored.id, secondPhone);
    }
    await syncPhones(secondPhone, phone, secondPhone);

    for (const { id } of [restored, lost]) await expectDeleted(id, phone, secondPhone);
  },
);

test("a second phone's submission that followed the deletion survives its repetition", async () => {
  const { api, organization, phone, startPhone } = await startWithFakeApi();
  const { id, fields } = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  await withdrawAssessment(phone.context, id);
  await syncPhones(phone);
  const secondPhone = await startPhone();
  secondPhone.network.setConnection({ isConnected: false });
  await secondPhone.submitAssessment({ ...fields, designation: 'major' }, id);
  await deleteDraft(phone.context, id);
  await syncPhones(phone);
  await reconnectPhone(secondPhone);
  restoreBackup();

  await syncPhones(phone, secondPhone, phone);

  const expected = { status: 'submitted', designation: 'major' };
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject(expected);
  expect(await phone.findAssessment(id)).toMatchObject(expected);
});

test('a review of the restored record stands, and is shown once as a conflict', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const { id } = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  await withdrawAndDelete(phone, id);
  restoreBackup();
  await reviewRecord(organization, id, 'approve');

  await syncPhones(phone);
  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'conflict',
    isDeletionRefused: true,
    serverAssessment: { status: 'approved' },
  });

  await resolveConflict(phone.context, { id, choice: 'server' });
  api.createBackup()();
  await syncPhones(phone);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced', status: 'approved' });
});

test('reviewers are told of a deletion that a review overtook, until it is excluded or resubmitted', async () => {
  const { organization, createBackup, phone } = await startWithServer();
  const { admin, assessor, reviewer } = organization;
  const approved = await submitAndSync(phone, organization, { street: '1 Elm St' });
  const returned = await submitAndSync(phone, organization, { street: '2 Elm St' });
  const unreviewed = await submitAndSync(phone, organization);
  const restoreServer = await createBackup();
  for (const { id } of [approved, returned, unreviewed]) await withdrawAndDelete(phone, id);
  await restoreServer();
  await reviewRecord(organization, approved.id, 'approve');
  const returnedRecord = await reviewRecord(organization, returned.id, 'return');
  const { restores } = await admin.client.listRestoreNotices();
  const dismissNotice = () =>
    admin.client.dismissRestoreNotice({ params: { id: restores[0]!.id } });
  const params = { id: approved.id };
  await dismissNotice();
  await admin.client.reportLostDeletion({ params });
  expect((await reviewer.client.listRestoreNotices()).restores).toEqual([]);

  await syncPhones(phone);
  expect(await reviewer.client.listRestoreNotices()).toMatchObject({
    restores,
    lostDeletions: [
      { id: approved.id, assessorName: assessor.user.displayName },
      { id: returned.id },
    ],
  });

  await reviewer.client.setExclusion({ params, body: { reason: 'practice' } });
  await sendWrite(assessor, createRevision(returnedRecord, { status: 'submitted' }));
  expect((await reviewer.client.listRestoreNotices()).lostDeletions).toEqual([]);
  await dismissNotice();
  await assessor.client.reportLostDeletion({ params: { id: returned.id } });
  expect((await reviewer.client.listRestoreNotices()).restores).toEqual([]);
});

test('a second restore that loses that review repeats the deletion', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const { id } = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  await withdrawAndDelete(phone, id);
  restoreBackup();
  await reviewRecord(organization, id, 'return');
  await syncPhones(phone);
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'conflict' });

  restoreBackup();
  await syncPhones(phone);

  await expectDeleted(id, phone);
});

test('a lost withdrawal of an edited draft is repeated, or a conflict after a review', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const unreviewed = await submitAndSync(phone, organization);
  const reviewed = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  for (const { id, fields } of [unreviewed, reviewed]) {
    await withdrawAssessment(phone.context, id);
    await syncPhones(phone);
    await phone.saveDraft({ ...fields, waterDepthInches: 18 }, id);
  }
  restoreBackup();
  await reviewRecord(organization, reviewed.id, 'approve');

  await syncPhones(phone);

  expect(await fetchAssessment(organization.assessor, unreviewed)).toMatchObject({
    status: 'draft',
  });
  expect(await phone.findAssessment(reviewed.id)).toMatchObject({
    syncState: 'conflict',
    waterDepthInches: 18,
  });
});

test('the deletion of a draft that an earlier restore left without events is repeated', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const restoreEmptyBackup = api.createBackup();
  const { id, fields } = await submitAndSync(phone, organization);
  await withdrawAssessment(phone.context, id);
  await syncPhones(phone);
  restoreEmptyBackup();
  await syncPhones(phone);
  const restoreBackup = api.createBackup();
  await phone.submitAssessment(fields, id);
  await withdrawAndDelete(phone, id);
  restoreBackup();

  await syncPhones(phone);

  await expectDeleted(id, phone);
});
