import { countPhotos, listRecordPhotos } from '@aftermark/domain';
import { randomUUID } from 'node:crypto';
import { expect, onTestFinished, test } from 'vitest';
import { listAbsentPhotos } from '../../../mobile/src/repositories/photoUploadRepository';
import { freePhotoSpace } from '../../../mobile/src/usecases/freePhotoSpace';
import {
  createPhotoEntry,
  createRevision,
  createTransitions,
  createWrite,
  fetchAssessment,
  sendWrite,
  submitAssessment,
} from '../../../test/support/api/assessmentWrites';
import { issueReport, readPdfText } from '../../../test/support/api/exportFiles';
import {
  attachPhoto,
  createTestJpeg,
  submitWithPhotos,
  uploadPhoto,
} from '../../../test/support/api/testPhotos';
import * as phoneScenarios from '../../../test/support/phone/phoneScenarios';
import { createTestPhone } from '../../../test/support/phone/testPhone';
import { startRestorableServer } from '../../../test/support/server/restorableServer';
import { startTestServer, type TestMember } from '../../../test/support/server/testServer';
import { deleteDiscardedFiles } from '../photos/discardedFiles';
import { createMediaStore } from '../photos/mediaStore';
import { recordHeartbeat } from './restoreQueries';

const UNANSWERED = { statusCode: 422, fieldErrors: { lastSentNumber: expect.any(String) } };

async function listNotices({ client }: TestMember) {
  return (await client.listRestoreNotices()).restores;
}

async function countReceivedPhotos(member: TestMember, record: { id: string }) {
  return countPhotos(listRecordPhotos(await fetchAssessment(member, record))).receivedPhotoCount;
}

function waitForPhotos(member: TestMember, record: { id: string }, expectedCount: number) {
  return expect
    .poll(() => countReceivedPhotos(member, record), { timeout: 20_000 })
    .toBe(expectedCount);
}

test('after pg_restore, a notice has the time of the backup until an admin dismisses it', async () => {
  const deployment = await startRestorableServer();
  const { organization, server } = deployment;
  const { admin, reviewer } = organization;
  const otherOrganization = await server.createOrganization();
  const heartbeatTimeMs = Date.now();
  await recordHeartbeat(server.pool);
  const restoreBackup = await deployment.createBackup();
  const lostRecord = await submitAssessment(organization);
  expect(await listNotices(reviewer)).toEqual([]);

  await restoreBackup();

  const notices = await listNotices(reviewer);
  expect(notices).toHaveLength(1);
  const { id, completeUntil, detectedAt } = notices[0]!;
  expect(Date.parse(completeUntil)).toBeGreaterThanOrEqual(heartbeatTimeMs);
  expect(completeUntil < lostRecord.receivedAt && lostRecord.receivedAt < detectedAt).toBe(true);

  await admin.client.dismissRestoreNotice({ params: { id } });
  await admin.client.dismissRestoreNotice({ params: { id } });
  await recordHeartbeat(deployment.server.pool);
  expect(await listNotices(reviewer)).toEqual([]);
  expect(await listNotices(otherOrganization.reviewer)).toHaveLength(1);
  await expect(issueReport(organization)).rejects.toMatchObject(UNANSWERED);

  const newOrganization = await deployment.server.createOrganization();
  expect(await listNotices(newOrganization.admin)).toEqual([]);
  expect(await issueReport(newOrganization)).toMatchObject({ number: 1 });
});

test('several instances record one restore for each snapshot step', async () => {
  const { server, organization } = await startRestorableServer();
  const { admin } = organization;
  await server.pool.query('VACUUM FULL change_counters');
  const instances = await Promise.all(
    [1, 2].map(() => startTestServer({ database: server.database })),
  );
  for (const instance of instances) onTestFinished(instance.close);
  const firstNotices = await listNotices(admin);
  expect(firstNotices).toHaveLength(1);

  await server.pool.query('VACUUM FULL change_counters');
  await Promise.all([server, ...instances].map(({ pool }) => recordHeartbeat(pool)));

  const notices = await listNotices(admin);
  expect(notices).toEqual([...firstNotices, expect.anything()]);
  await admin.client.dismissRestoreNotice({ params: { id: notices[0]!.id } });
  expect(await listNotices(admin)).toEqual([notices[1]]);
});

test('the first report after each restore needs the last number sent', async () => {
  const deployment = await startRestorableServer();
  const { organization } = deployment;
  const { admin, incident } = organization;
  const previewReport = () => admin.client.previewReport({ params: { id: incident.id } });
  await issueReport(organization);
  await submitAssessment(organization);
  const restoreBackup = await deployment.createBackup();
  await issueReport(organization);
  await issueReport(organization);

  await restoreBackup();

  expect(await previewReport()).toMatchObject({ previousNumber: 1, needsLastSentNumber: true });
  for (const body of [{}, { number: 2 }, { lastSentNumber: 0 }, { lastSentNumber: 2024 }])
    await expect(issueReport(organization, body)).rejects.toMatchObject(UNANSWERED);
  const report = await issueReport(organization, { lastSentNumber: 3 });
  expect(report).toMatchObject({ number: 4, previousNumber: 1 });
  const text = await readPdfText(
    await admin.client.downloadReport({ params: { id: report.id }, query: { format: 'pdf' } }),
  );
  expect(text).toContain('+1 since report 1');
  expect(text).toContain('The backup lacked reports 2 to 3');

  await expect(issueReport(organization, { lastSentNumber: 3 })).rejects.toMatchObject({
    statusCode: 409,
  });
  expect(await previewReport()).toMatchObject({ number: 5, needsLastSentNumber: false });
  expect(await issueReport(organization)).toMatchObject({ number: 5, previousNumber: 4 });

  // The epoch changes under the running server, as in a failover.
  await deployment.server.pool.query('VACUUM FULL change_counters');
  await expect(issueReport(organization)).rejects.toMatchObject(UNANSWERED);
  expect(await issueReport(organization, { lastSentNumber: 5 })).toMatchObject({ number: 6 });
});

test('a lost incident that is entered again needs the last number sent, and a later one does not', async () => {
  const { organization, createBackup } = await startRestorableServer();
  const addIncident = async (startDate: string) => ({
    ...organization,
    incident: await organization.admin.client.createIncident({
      body: { name: `Flood of ${startDate}`, hazardType: 'flood', startDate },
    }),
  });
  const restoreBackup = await createBackup();
  await issueReport(await addIncident('2024-08-01'));

  await restoreBackup();

  const reentered = await addIncident('2024-08-01');
  await expect(issueReport(reentered)).rejects.toMatchObject(UNANSWERED);
  expect(await issueReport(reentered, { lastSentNumber: 1 })).toMatchObject({
    number: 2,
    previousNumber: null,
  });
  expect(await issueReport(await addIncident('2999-01-01'))).toMatchObject({ number: 1 });
});

test('photos and attachments whose receipts were lost get their files without an upload', async () => {
  const { organization, createBackup } = await startRestorableServer();
  const { assessor, admin, reviewer } = organization;
  const bytes = await createTestJpeg();
  const entry = createPhotoEntry(bytes);
  const keptRecord = await submitAssessment(organization, { photos: [entry] });
  const restoreBackup = await createBackup();
  await uploadPhoto(assessor, entry.id, bytes);
  const { assessment, files } = await submitWithPhotos(organization, {}, Array(5).fill(null));
  const attachment = await attachPhoto(admin, assessment);

  await restoreBackup();

  await waitForPhotos(reviewer, keptRecord, 1);
  await sendWrite(assessor, createRevision(assessment, { version: 0 }));
  await waitForPhotos(reviewer, assessment, 5);
  await admin.client.addAttachments({
    params: { id: assessment.id },
    body: { photos: [attachment.entry] },
  });
  await waitForPhotos(reviewer, assessment, 6);
  const downloads = [entry, ...assessment.photos, attachment].map(async ({ id }) =>
    Buffer.from(await reviewer.client.downloadPhoto({ params: { id } })),
  );
  expect(await Promise.all(downloads)).toEqual([bytes, ...files, attachment.bytes]);
});

test('a phone that has released its files syncs, and its five photos are received', async () => {
  const { organization, server, createBackup } = await startRestorableServer();
  const phone = await createTestPhone({ serverUrl: server.url, member: organization.assessor });
  onTestFinished(phone.close);
  const restoreBackup = await createBackup();
  const record = await phoneScenarios.submitWithPhotos(phone, organization, 5);
  await freePhotoSpace(phone.context);

  await restoreBackup();
  await phone.runSync();

  await waitForPhotos(organization.reviewer, record, 5);
  await phone.runSync();
  expect(await listAbsentPhotos(phone.context.database)).toEqual([]);
});

test("a hash gives no access to another organization's or another member's photo", async () => {
  const { organization, server, createBackup } = await startRestorableServer();
  const { assessor } = organization;
  const otherOrganization = await server.createOrganization();
  const teammate = await server.createMember(organization.id, 'assessor');
  const restoreBackup = await createBackup();
  const { assessment } = await submitWithPhotos(organization, {});
  const photo = assessment.photos[0]!;
  const claimants = [otherOrganization, { ...organization, assessor: teammate }];
  const [foreignClaim, teamClaim] = await Promise.all(
    claimants.map(async claimant => {
      const { photos } = (await submitWithPhotos(claimant, {})).assessment;
      return createWrite(claimant, { photos: [{ ...photo, id: randomUUID() }, ...photos] });
    }),
  );

  await restoreBackup();
  await sendWrite(otherOrganization.assessor, foreignClaim!);
  await waitForPhotos(otherOrganization.assessor, foreignClaim!, 1);
  // The claim arrives first, while no record names the file's author.
  await sendWrite(teammate, teamClaim!);
  await waitForPhotos(teammate, teamClaim!, 1);
  await sendWrite(assessor, createRevision(assessment, { version: 0 }));
  await waitForPhotos(assessor, assessment, 1);

  for (const [index, claim] of [foreignClaim!, teamClaim!].entries()) {
    const { photos } = await fetchAssessment(claimants[index]!.assessor, claim);
    expect(photos).toMatchObject([{ remoteKey: null }, { remoteKey: expect.any(String) }]);
  }
  const thumbnail = await fetch(`${server.url}/photos/${photo.id}?size=thumbnail`, {
    headers: { authorization: `Bearer ${teammate.token}` },
  });
  expect(thumbnail.status).toBe(200);
  expect(thumbnail.headers.get('etag')).not.toContain(photo.sha256);
  const pull = await teammate.client.pullChanges({ query: {} });
  expect(JSON.stringify(pull)).toContain(photo.id);
  expect(JSON.stringify({ ...pull, assessments: [] })).not.toContain(photo.sha256);
});

test('the cleanup keeps a discarded file that a resent record lists', async () => {
  const deployment = await startRestorableServer();
  const { organization } = deployment;
  const { assessor } = organization;
  const expireDiscardedFiles = () =>
    deployment.server.pool.query(`UPDATE discarded_photo_files SET discarded_at = '2020-01-01'`);
  const runCleanup = ({ pool, settings } = deployment.server) =>
    deleteDiscardedFiles(
      pool,
      createMediaStore(settings.mediaDirectory),
      new AbortController().signal,
    );
  const { assessment, files } = await submitWithPhotos(organization, {});
  const statusEvents = createTransitions('submitted', 'draft', 'submitted');
  await sendWrite(assessor, createRevision(assessment, { photos: [], statusEvents }));
  await expireDiscardedFiles();
  const restoreBackup = await deployment.createBackup();
  const { id } = assessment.photos[0]!;
  const write = createWrite(organization, { photos: assessment.photos });
  await sendWrite(assessor, write);
  await uploadPhoto(assessor, id, files[0]!);

  await restoreBackup();
  await runCleanup();
  await sendWrite(assessor, write);
  await waitForPhotos(assessor, write, 1);
  await expireDiscardedFiles();
  await runCleanup();

  expect(Buffer.from(await assessor.client.downloadPhoto({ params: { id } }))).toEqual(files[0]);
});
