import { expect } from 'vitest';
import { submitAssessment } from '../../../test/support/api/assessmentWrites';
import {
  createSheet,
  importSpreadsheet,
  listImportedRecords,
} from '../../../test/support/api/spreadsheets';
import { test } from '../../../test/support/phone/phoneFixtures';
import { attachPhoto } from '../../../test/support/phone/phoneScenarios';
import { listOwnAssessments } from '../repositories/assessmentListRepository';
import {
  findAssessments,
  findTeamAssessment,
  saveAssessments,
} from '../repositories/assessmentRepository';
import { findPhoto } from '../repositories/photoRepository';
import { MAX_UNOPENED_RECORDS, trimRecordCache } from '../repositories/recordCacheRepository';
import { deleteOutdatedSummaries, deleteReviewData } from '../repositories/teamSummaryRepository';
import { fetchAssessment } from '../usecases/fetchAssessment';
import { withdrawAssessment } from '../usecases/withdrawAssessment';
import { QUEUE_HEAD_SIZE } from './recordCache';
import { toLocalAssessment } from './revisions';

test('an admin’s phone holds their imported records as a teammate’s', async ({
  createPhone,
  organization,
}) => {
  const { admin, incident } = organization;
  const visit = await submitAssessment({ ...organization, assessor: admin });
  const phone = await createPhone({ member: admin });
  await importSpreadsheet(organization, createSheet(Array(40).fill({})));
  await importSpreadsheet(organization, createSheet([{}, ...Array(39).fill({ Damage: 'Major' })]));
  expect(await phone.runSync()).toBeNull();

  const { database } = phone.context;
  const ids = (await listImportedRecords(organization)).map(({ id }) => id);
  expect((await findAssessments(database, ids)).length).toBeLessThanOrEqual(QUEUE_HEAD_SIZE);
  expect(await fetchAssessment(phone.context, ids[0]!)).toMatchObject({ source: { rowNumber: 2 } });
  expect(await findTeamAssessment(database, ids[0]!)).toMatchObject({ street: '1 Elm St' });
  const { items } = await listOwnAssessments(database, { incidentId: incident.id }, null);
  expect(items.map(({ id }) => id)).toEqual([visit.id]);
});

test('the cached copy of an imported record takes no unsent change', async ({
  createPhone,
  organization,
}) => {
  const phone = await createPhone({ member: organization.admin });
  await importSpreadsheet(organization, createSheet([{}]));
  const [{ id }] = await listImportedRecords(organization);
  await fetchAssessment(phone.context, id);

  await expect(withdrawAssessment(phone.context, id)).rejects.toMatchObject({
    code: 'not_editable',
  });
});

test('an imported record that release 1.0.0 stored as own leaves the own list', async ({
  createPhone,
  organization,
}) => {
  const { admin, incident } = organization;
  const phone = await createPhone({ member: admin });
  await importSpreadsheet(organization, createSheet([{}]));
  const [{ source, ...record }] = await listImportedRecords(organization);
  const { database } = phone.context;
  await database.runTransaction(transaction =>
    saveAssessments(transaction, [toLocalAssessment(record, admin.user)]),
  );

  expect(await phone.runSync()).toBeNull();

  expect((await listOwnAssessments(database, { incidentId: incident.id }, null)).items).toEqual([]);
  expect(await database.queryRows('SELECT id FROM known_assessments')).toEqual([{ id: record.id }]);
});

test('no eviction deletes an imported record that has an unsent photo', async ({
  createPhone,
  organization,
}) => {
  const { admin, incident } = organization;
  const phone = await createPhone({ member: admin });
  await importSpreadsheet(organization, createSheet([{}]));
  const cachedRecord = toLocalAssessment((await listImportedRecords(organization))[0], admin.user);
  const { database, sync } = phone.context;
  await sync.stop();
  await database.runTransaction(transaction =>
    saveAssessments(transaction, [{ ...cachedRecord, status: 'draft', isOwn: true }]),
  );
  const photo = await attachPhoto(phone, cachedRecord.id);
  const laterRecords = Array.from({ length: MAX_UNOPENED_RECORDS }, (_item, index) => ({
    ...cachedRecord,
    id: `later-${index}`,
  }));

  await database.runTransaction(async transaction => {
    await saveAssessments(transaction, [cachedRecord, ...laterRecords]);
    await trimRecordCache(transaction);
    await deleteOutdatedSummaries(transaction, incident.id);
    await deleteReviewData(transaction);
  });

  expect(await findPhoto(database, photo.id)).toEqual(photo);
});
