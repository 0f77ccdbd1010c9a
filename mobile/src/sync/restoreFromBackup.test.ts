import { expect, test } from 'vitest';
import { createStreetRows, importRows } from '../../../test/support/api/addressFiles';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import {
  createOutcome,
  getPointIdsByAddress,
  pullOutcomes,
  sendOutcomes,
} from '../../../test/support/api/coverage';
import {
  attachPhoto,
  countRequests,
  interceptRoute,
  PULL_ROUTE,
  PUSH_ROUTE,
  reconnectPhone,
  reviewRecord,
  signIn,
  submitAndSync,
  submitWithPhotos,
} from '../../../test/support/phone/phoneScenarios';
import {
  reopenRecord,
  startWithFakeApi,
  startWithServer,
  submitAndApprove,
  syncPhones,
  withdrawAndDelete,
} from '../../../test/support/phone/restoreScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import {
  listRecoveredCorrections,
  listUnsentItems,
} from '../repositories/assessmentListRepository';
import { listOutcomes } from '../repositories/outcomeRepository';
import { listAbsentPhotos } from '../repositories/photoUploadRepository';
import { listIncidents } from '../repositories/referenceRepository';
import { freePhotoSpace } from '../usecases/freePhotoSpace';
import { movePhotos } from '../usecases/movePhotos';
import { recordOutcomes } from '../usecases/recordOutcomes';
import { removePhotos } from '../usecases/removePhotos';
import { replaceLostReferences } from '../usecases/replaceLostReferences';
import { retractOutcomes } from '../usecases/retractOutcomes';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

test('after pg_restore, phones that synced since the backup send again what the server lacks', async () => {
  const { organization, createBackup, startPhone, phone } = await startWithServer();
  const { assessor, reviewer } = organization;
  const unchangedRecord = await submitAndSync(phone, organization);
  const revised = await submitAndSync(phone, organization);
  const withdrawn = await submitAndSync(phone, organization);
  const approved = await submitAndSync(phone, organization);
  const restoreServer = await createBackup();

  await reviewRecord(organization, approved.id, 'approve');
  await reviewRecord(organization, revised.id, 'return');
  await withdrawAssessment(phone.context, withdrawn.id);
  await phone.runSync();
  await phone.submitAssessment({ ...revised.fields, designation: 'destroyed' }, revised.id);
  const newFields = createFields(organization);
  const newId = await phone.saveDraft(newFields);
  const photo = await attachPhoto(phone, newId);
  await phone.submitAssessment(newFields, newId);
  await phone.runSync();
  const reviewerPhone = await startPhone(reviewer);

  await restoreServer();
  await reviewerPhone.runSync();
  expect(await reviewerPhone.findAssessment(newId)).toBeNull();
  expect(await phone.runSync()).toBeNull();

  for (const [id, expected] of [
    [unchangedRecord.id, { status: 'submitted', version: 1 }],
    [revised.id, { status: 'submitted', designation: 'destroyed' }],
    [withdrawn.id, { status: 'draft' }],
    [approved.id, { status: 'submitted', version: 1 }],
    [newId, { status: 'submitted', street: newFields.street }],
  ] as const) {
    expect(await fetchAssessment(assessor, { id })).toMatchObject(expected);
    expect(await phone.findAssessment(id)).toMatchObject({ ...expected, syncState: 'synced' });
  }
  const { files } = phone.services;
  expect(await reviewer.client.downloadPhoto({ params: { id: photo.id } })).toEqual(
    await files.readBytes(files.getDocumentUri(photo.relativePath!)),
  );
});

test('after pg_restore, outcomes and retractions are sent again, and lost ones disappear', async () => {
  const { organization, createBackup, phone } = await startWithServer();
  const { admin, incident } = organization;
  await importRows(organization, createStreetRows(3));
  const pointIds = [...(await getPointIdsByAddress(admin)).values()];
  await phone.runSync();
  const markPoint = (id: string) =>
    recordOutcomes(phone.context, {
      incidentId: incident.id,
      addressPointIds: [id],
      outcome: 'no_damage',
    });
  const retractedIds = await markPoint(pointIds[0]!);
  await phone.runSync();
  const restoreServer = await createBackup();

  await retractOutcomes(phone.context, retractedIds);
  const [id] = await markPoint(pointIds[1]!);
  await sendOutcomes(admin, incident, [createOutcome(pointIds[2]!)]);
  await phone.runSync();
  await restoreServer();
  expect(await phone.runSync()).toBeNull();

  expect(await pullOutcomes(admin, incident)).toMatchObject({ outcomes: [{ id }], retractedIds });
  expect(await listOutcomes(phone.context.database, incident.id, pointIds)).toMatchObject([{ id }]);
});

test('a member whom the backup lacks sends their work after a new invitation', async () => {
  const { deployment, organization, createBackup, startPhone } = await startWithServer();
  const restoreServer = await createBackup();
  const member = await deployment.server.createMember(organization.id, 'assessor');
  const phone = await startPhone(member);
  const { id } = await submitAndSync(phone, organization);
  await attachPhoto(phone, id);
  await phone.runSync();

  await restoreServer();
  expect(await phone.runSync()).toBe('signed_out');
  const { email } = member.user;
  await signIn(phone, await deployment.server.createMember(organization.id, 'assessor', { email }));
  await phone.runSync();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ remoteKey: expect.any(String) }],
  });
});

test('a photo whose file was released before the restore is listed as not received', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const { id } = await submitWithPhotos(phone, organization, 1);
  await freePhotoSpace(phone.context);
  await attachPhoto(phone, id);
  await phone.runSync();
  restoreBackup();

  expect(await phone.runSync()).toBeNull();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    photos: [{ remoteKey: null }],
    attachments: [{ remoteKey: expect.any(String) }],
  });
  expect(await countUnsentItems(phone.context.database)).toMatchObject({ waitingCount: 0 });
});

test('a complete pull that process death interrupts sends only the lost record', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  for (let index = 0; index < 4; index++) await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  await submitAndSync(phone, organization);
  restoreBackup();
  phone.network.sentRoutes = [];
  interceptRoute(phone, PULL_ROUTE, ({ forwardRequest }) =>
    countRequests(phone, PULL_ROUTE) <= 2 ? forwardRequest() : dropConnection(),
  );

  expect(await phone.runSync()).toBe('offline');
  await phone.restartApp();
  await reconnectPhone(phone);

  expect(countRequests(phone, PUSH_ROUTE)).toBe(1);
  expect([...api.state.records.values()].map(record => record.assessment.version)).toEqual([
    1, 1, 1, 1, 2,
  ]);
});

test('a resubmission that is pushed before the phone notices the restore is accepted', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const { id, fields } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'return');
  await phone.runSync();
  restoreBackup();

  await phone.submitAssessment({ ...fields, designation: 'major' }, id);
  await phone.runSync();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    status: 'submitted',
    designation: 'major',
  });
  expect(await listUnsentItems(phone.context.database)).toEqual([]);
});

test('a lost revision becomes a correction when the older one was approved after the restore', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const { id, fields } = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  await withdrawAssessment(phone.context, id);
  await phone.submitAssessment({ ...fields, designation: 'major' }, id);
  await phone.runSync();
  restoreBackup();
  await reviewRecord(organization, id, 'approve');

  await phone.runSync();

  expect(await phone.findAssessment(id)).toMatchObject({
    status: 'approved',
    designation: 'minor',
  });
  expect(await listRecoveredCorrections(phone.context.database)).toMatchObject([
    { supersedesId: id, designation: 'major', syncState: 'synced' },
  ]);
});

test('records and drafts whose incident the backup lacks are listed in Sync status', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const incident = await organization.admin.client.createIncident({
    body: { ...organization.incident, name: 'August Flood' },
  });
  const { id } = await submitAndSync(phone, organization, { incidentId: incident.id });
  const draftId = await phone.saveDraft(createFields(organization, { incidentId: incident.id }));
  restoreBackup();

  await phone.runSync();

  const { database } = phone.context;
  expect(await listIncidents(database)).toEqual([organization.incident]);
  expect(await listUnsentItems(database)).toMatchObject([
    { id, status: 'draft', refusal: { fieldErrors: { incidentId: expect.any(String) } } },
    { id: draftId, reason: 'draft' },
  ]);
});

test("after pg_restore, attachments, moves and removals are sent again, also before a teammate's record", async () => {
  const { organization, createBackup, startPhone, phone } = await startWithServer();
  const { admin, reviewer } = organization;
  const writer = await startPhone(admin);
  const keptRecord = await submitAndSync(writer, organization);
  await phone.runSync();
  const moved = await attachPhoto(phone, keptRecord.id);
  const removed = await attachPhoto(phone, keptRecord.id);
  await phone.runSync();
  const restoreServer = await createBackup();

  const lostRecord = await submitAndSync(writer, organization);
  await phone.runSync();
  const added = await attachPhoto(phone, lostRecord.id);
  await movePhotos(phone.context, { photoIds: [moved.id], assessmentId: lostRecord.id });
  await removePhotos(phone.context, [removed.id]);
  await phone.runSync();

  await restoreServer();
  for (const device of [phone, writer, phone]) expect(await device.runSync()).toBeNull();

  expect((await fetchAssessment(reviewer, keptRecord)).attachments).toEqual([]);
  const { attachments } = await fetchAssessment(reviewer, lostRecord);
  const receivedIds = attachments.filter(photo => photo.remoteKey).map(photo => photo.id);
  expect(receivedIds.sort()).toEqual([added.id, moved.id].sort());
  expect(await countUnsentItems(phone.context.database)).toMatchObject({
    waitingCount: 0,
    attentionCount: 0,
  });
});

test('a lost attachment whose file was released is listed as not received', async () => {
  const { api, organization, phone } = await startWithFakeApi();
  const { id, fields } = await submitAndSync(phone, organization);
  const restoreBackup = api.createBackup();
  const photo = await attachPhoto(phone, id);
  await phone.runSync();
  await freePhotoSpace(phone.context);
  restoreBackup();

  await syncPhones(phone);

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ id: photo.id, remoteKey: null }],
  });
  expect(await listAbsentPhotos(phone.context.database)).toEqual([
    { id, street: fields.street, unit: null, absentCount: 1 },
  ]);
});

test('after pg_restore, a move and a review, the loss total is what it was', async () => {
  const { organization, createBackup, phone } = await startWithServer();
  const { admin, incident, municipality } = organization;
  const fetchTotals = () => admin.client.getIncidentSummary({ params: { id: incident.id } });
  const createTown = () =>
    admin.client.createMunicipality({ body: { ...municipality, name: 'Cabot town' } });
  await submitAndSync(phone, organization, { estimatedLoss: 20_000 });
  const deleted = await submitAndSync(phone, organization, { estimatedLoss: 900_000 });
  const withdrawn = await submitAndSync(phone, organization, { estimatedLoss: 60_000 });
  const corrected = await submitAndApprove(phone, organization, { estimatedLoss: 5_000 });
  const restoreServer = await createBackup();

  await withdrawAndDelete(phone, deleted.id);
  await withdrawAssessment(phone.context, withdrawn.id);
  await reopenRecord(phone, organization, corrected.id);
  await phone.submitAssessment(
    { ...corrected.fields, designation: 'destroyed', estimatedLoss: 200_000 },
    corrected.id,
  );
  const town = await createTown();
  await submitAndSync(phone, organization, { municipalityId: town.id, estimatedLoss: 40_000 });
  await reviewRecord(organization, corrected.id, 'approve');
  const expectedTotals = {
    estimatedLossTotal: 260_000,
    countedTotal: 3,
    countByDesignation: { minor: 2, destroyed: 1 },
  };
  expect(await fetchTotals()).toMatchObject(expectedTotals);

  await restoreServer();
  expect(await fetchTotals()).toMatchObject({ estimatedLossTotal: 985_000 });
  const { id: replacementId } = await createTown();
  await syncPhones(phone);
  await replaceLostReferences(phone.context, [
    { id: town.id, fieldName: 'municipalityId', replacementId },
  ]);
  await syncPhones(phone);
  const { assessments } = await admin.client.listAssessments();
  await reviewRecord(organization, assessments.find(record => record.supersedesId)!.id, 'approve');

  expect(await fetchTotals()).toMatchObject(expectedTotals);
});

test("a lost revision replaces the earlier one that the user's outdated phone has resent", async () => {
  const { api, organization, phone, startPhone } = await startWithFakeApi();
  const restoreBackup = api.createBackup();
  const { id, fields } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'return');
  await syncPhones(phone);
  const outdatedPhone = await startPhone();
  await phone.submitAssessment({ ...fields, designation: 'major' }, id);
  await syncPhones(phone);
  restoreBackup();

  await syncPhones(outdatedPhone, phone);

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    designation: 'major',
  });
});
