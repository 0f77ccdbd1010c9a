import { HOUR_MS, LIMITS } from '@aftermark/domain';
import { expect } from 'vitest';
import { createWrite, sendWrites } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  countRequests,
  interceptIncidentPull,
  interceptRoute,
  PULL_ROUTE,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { createResponse, dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields } from '../../../test/support/phone/testPhone';
import { countOwnAssessments } from '../repositories/assessmentCountRepository';
import { findTeamAssessment } from '../repositories/assessmentRepository';
import { listPhotosWithAttachments } from '../repositories/attachmentRepository';
import { listPhotos } from '../repositories/photoRepository';
import { listIncidents, listMunicipalities } from '../repositories/referenceRepository';
import { updatePreferences } from '../store/preferencesSlice';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

test('a row that commits after the cursor passed its timestamp is still delivered', async ({
  phone,
  secondPhone,
  organization,
}) => {
  secondPhone.network.setConnection({ isConnected: false });
  secondPhone.clock.shiftWallClock(-HOUR_MS);
  const earlierId = await secondPhone.submitAssessment(createFields(organization));
  await submitAndSync(phone, organization);

  await reconnectPhone(secondPhone);
  await phone.runSync();

  expect(await phone.findAssessment(earlierId)).toMatchObject({ status: 'submitted' });
});

test('no row is skipped when a pull is interrupted between or inside pages', async ({
  phone,
  organization,
}) => {
  const recordCount = LIMITS.pageSize + 1;
  await sendWrites(
    organization.assessor,
    Array.from({ length: recordCount }, () => createWrite(organization)),
  );
  const countLocalRecords = async () =>
    (await countOwnAssessments(phone.context.database, organization.incident.id)).totalCount;
  phone.network.sentRoutes = [];
  interceptRoute(phone, PULL_ROUTE, ({ forwardRequest }) =>
    countRequests(phone, PULL_ROUTE) === 1 ? forwardRequest() : dropConnection(),
  );

  expect(await phone.runSync()).toBe('offline');
  const firstPageCount = await countLocalRecords();
  expect(firstPageCount).toBeGreaterThan(0);
  expect(firstPageCount).toBeLessThan(recordCount);

  let hasWrittenRows = false;
  phone.storageInterceptor = operation => {
    if (hasWrittenRows) phone.process.kill();
    hasWrittenRows = operation.startsWith('INSERT INTO assessments');
  };
  await reconnectPhone(phone);
  await phone.restartApp();
  expect(await countLocalRecords()).toBe(firstPageCount);

  await phone.runSync();
  expect(await countLocalRecords()).toBe(recordCount);
});

test('unsent edits, photo rows and files survive a pull that updates the record', async ({
  phone,
  secondPhone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'return');
  await Promise.all([phone.runSync(), secondPhone.runSync()]);
  await phone.saveDraft({ ...fields, waterDepthInches: 18 }, id);
  const photo = await attachPhoto(phone, id);
  await secondPhone.submitAssessment({ ...fields, waterDepthInches: 40 }, id);
  await secondPhone.runSync();

  await phone.runSync();

  const { files } = phone.services;
  expect(await phone.findAssessment(id)).toMatchObject({
    status: 'returned',
    waterDepthInches: 18,
  });
  expect(await listPhotos(phone.context.database, id)).toEqual([photo]);
  expect(await files.computeSha256(files.getDocumentUri(photo.relativePath!))).toBe(photo.sha256);
});

test('a change that keeps the version is applied', async ({ phone, organization }) => {
  const { id } = await submitAndSync(phone, organization);
  await organization.reviewer.client.setExclusion({ params: { id }, body: { reason: 'practice' } });

  await phone.runSync();

  expect(await phone.findAssessment(id)).toMatchObject({ version: 1, exclusionReason: 'practice' });
});

test('a teammate gets a summary without contact fields, and loses it at withdrawal', async ({
  server,
  phone,
  createPhone,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization, { contactName: 'Rosa Peña' });
  const teammatePhone = await createPhone({
    member: await server.createMember(organization.id, 'assessor'),
  });
  const { database } = teammatePhone.context;

  const summary = await findTeamAssessment(database, id);
  expect(summary).toMatchObject({ designation: 'minor' });
  expect(JSON.stringify(summary)).not.toContain('Rosa');
  expect(await teammatePhone.findAssessment(id)).toBeNull();

  await withdrawAssessment(phone.context, id);
  await phone.runSync();
  await teammatePhone.runSync();
  expect(await findTeamAssessment(database, id)).toBeNull();
});

test('a former reviewer at once drops what they may no longer read, and keeps the summaries', async ({
  phone,
  createPhone,
  organization,
}) => {
  const { admin, reviewer } = organization;
  const { id } = await submitAndSync(phone, organization, { contactName: 'Rosa Peña' });
  const reviewerPhone = await createPhone({ member: reviewer });
  expect(await reviewerPhone.findAssessment(id)).toMatchObject({ isOwn: false });

  await admin.client.updateUser({ params: { id: reviewer.user.id }, body: { role: 'assessor' } });
  interceptIncidentPull(reviewerPhone, dropConnection);
  await reviewerPhone.runSync();

  expect(reviewerPhone.runtime.store.getState().session).toMatchObject({
    user: { role: 'assessor' },
  });
  expect(await reviewerPhone.findAssessment(id)).toBeNull();
  const rows = await reviewerPhone.context.database.queryRows('SELECT * FROM team_summaries');
  expect(rows).toMatchObject([{ id, special_needs: null }]);
  expect(JSON.stringify(rows)).not.toMatch(/rosa/i);
});

test('unsent work of a member who became a reviewer waits until the role returns', async ({
  phone,
  organization,
}) => {
  const { admin, assessor } = organization;
  const params = { id: assessor.user.id };
  const recordWithPhoto = await submitAndSync(phone, organization);
  phone.runtime.store.dispatch(updatePreferences({ photoUpload: 'wifi_only' }));
  phone.network.setConnection({ isWifi: false });
  await attachPhoto(phone, recordWithPhoto.id);
  await phone.runSync();
  await admin.client.updateUser({ params, body: { role: 'reviewer' } });
  phone.network.setConnection({ isWifi: true });
  const id = await phone.submitAssessment(createFields(organization));
  const readPhotos = () => listPhotosWithAttachments(phone.context.database, recordWithPhoto.id);

  expect(await phone.runSync()).toBe('forbidden');
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'pending' });
  expect(await readPhotos()).toMatchObject([{ uploadState: 'queued', attempts: 0 }]);

  await admin.client.updateUser({ params, body: { role: 'assessor' } });
  await phone.runSync();
  expect(await phone.findAssessment(id)).toMatchObject({ syncState: 'synced' });
  expect(await readPhotos()).toMatchObject([{ uploadState: 'done' }]);
});

test('the first pull updates the role of a session that outlived a reinstall', async ({
  phone,
  createPhone,
  organization: { admin, assessor },
}) => {
  await admin.client.updateUser({ params: { id: assessor.user.id }, body: { role: 'reviewer' } });
  // iOS keeps the keychain of a deleted app.
  const reinstalledPhone = await createPhone({
    overrideServices: () => ({ keychain: phone.services.keychain }),
  });

  await reinstalledPhone.runSync();

  expect(reinstalledPhone.context.getSession().user.role).toBe('reviewer');
});

test('added and deactivated municipalities arrive with the pull', async ({
  phone,
  organization,
}) => {
  const { admin, municipality } = organization;
  await admin.client.createMunicipality({ body: { ...municipality, name: 'Adamant' } });
  await admin.client.updateMunicipality({ params: municipality, body: { active: false } });

  await phone.runSync();

  expect(await listMunicipalities(phone.context.database)).toMatchObject([
    { name: 'Adamant', active: true },
    { id: municipality.id, active: false },
  ]);
});

test.for([
  ['1.0.0', "DELETE FROM stored_state WHERE key = 'pullFormat'"],
  ['a later version', `UPDATE stored_state SET value = '"id,name"' WHERE key = 'pullFormat'`],
])(
  'an upgrade from %s receives the rows and properties that its cursor has passed',
  async ([, stateSql], { phone, organization }) => {
    const { database } = phone.context;
    const { id } = await submitAndSync(phone, organization, { secondContactName: 'Ana' });
    await database.runTransaction(async transaction => {
      await transaction.execute('DELETE FROM incidents');
      await transaction.execute(
        "UPDATE assessments SET record = json_remove(record, '$.secondContactName')",
      );
      await transaction.execute(stateSql!);
    });

    expect(await phone.runSync()).toBeNull();
    expect(await listIncidents(database)).toEqual([organization.incident]);
    expect(await phone.findAssessment(id)).toMatchObject({ secondContactName: 'Ana' });

    phone.network.sentRoutes.length = 0;
    await phone.runSync();
    expect(countRequests(phone, PULL_ROUTE)).toBe(2);
  },
);

test('a deleted reference row leaves the phone', async ({ phone, organization }) => {
  interceptRoute(phone, PULL_ROUTE, async request => {
    const page = JSON.parse((await request.forwardRequest()).data);
    return createResponse(request, 200, {
      ...page,
      deletedReferenceIds: [organization.incident.id],
    });
  });

  expect(await phone.runSync()).toBeNull();

  expect(await listIncidents(phone.context.database)).toEqual([]);
});
