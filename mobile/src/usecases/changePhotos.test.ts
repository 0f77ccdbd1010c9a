import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { fetchAssessment, sendReview } from '../../../test/support/assessmentWrites';
import { test } from '../../../test/support/phoneFixtures';
import { countFiles, readPhotos, setPickedFiles } from '../../../test/support/phonePhotos';
import {
  attachPhoto,
  holdNextRequest,
  listStatuses,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phoneScenarios';
import { createFields } from '../../../test/support/testPhone';
import { createTestJpeg } from '../../../test/support/testPhotos';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import { updatePreferences } from '../store/preferencesSlice';
import { movePhotos, removePhotos, setCoverPhoto, setPhotoCaption } from './changePhotos';
import { freePhotoSpace } from './managePhotoBacklog';
import { matchPhotoBatch } from './matchPhotoBatch';
import { resolveConflict } from './resolveConflict';

const RECEIVED = { remoteKey: expect.any(String) };

test('caption, cover and removal reach the server', async ({ phone, organization }) => {
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  const [first, second, third] = [
    await attachPhoto(phone, id),
    await attachPhoto(phone, id),
    await attachPhoto(phone, id),
  ];
  await setPhotoCaption(phone.context, { photoId: first.id, caption: ' Peña’s roof\u0000 ' });
  await setCoverPhoto(phone.context, third.id);
  await removePhotos(phone.context, [second.id]);
  expect(await countFiles(phone)).toMatchObject({ storedCount: 2 });

  await phone.submitAssessment(fields, id);
  await phone.runSync();
  expect((await fetchAssessment(organization.reviewer, { id })).photos).toMatchObject([
    { id: third.id, caption: null, ...RECEIVED },
    { id: first.id, caption: 'Peña’s roof', ...RECEIVED },
  ]);
});

test('a photo for a Submitted record withdraws and resubmits it in one step', async ({
  phone,
  organization,
}) => {
  const record = await submitAndSync(phone, organization);
  await attachPhoto(phone, record.id);
  await phone.context.sync.waitUntilIdle();

  const assessment = await fetchAssessment(organization.reviewer, record);
  expect(listStatuses(assessment)).toEqual(['submitted', 'draft', 'submitted']);
  expect(assessment).toMatchObject({ version: 2, photos: [RECEIVED] });
});

test('a record that cannot change says why and keeps no file', async ({ phone, organization }) => {
  const { id, fields } = await submitAndSync(phone, organization);
  await reviewRecord(organization, id, 'return');
  await phone.runSync();
  await phone.submitAssessment(fields, id);
  await phone.runSync();
  await expect(attachPhoto(phone, id)).rejects.toThrow('back in review');

  await reviewRecord(organization, id, 'approve');
  await phone.runSync();
  await expect(attachPhoto(phone, id)).rejects.toThrow('approved');
  expect(await readPhotos(phone, id)).toEqual([]);
  expect(await countFiles(phone)).toMatchObject({ storedCount: 0 });
});

test('an uploaded photo moves to another record, and the two are not flagged', async ({
  phone,
  organization,
}) => {
  const source = await submitAndSync(phone, organization);
  const destination = await submitAndSync(phone, organization);
  const { id, sha256 } = await attachPhoto(phone, source.id);
  await phone.runSync();

  await movePhotos(phone.context, { photoIds: [id], assessmentId: destination.id });
  await phone.runSync();
  expect(await fetchAssessment(organization.reviewer, source)).toMatchObject({ photos: [] });
  expect(await fetchAssessment(organization.reviewer, destination)).toMatchObject({
    duplicateOfId: null,
    photos: [{ sha256, ...RECEIVED }],
  });
  expect(await countFiles(phone)).toMatchObject({ storedCount: 1 });
});

test('a photo that could not join an approved record stays, and is attached after a reopen', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  const photo = await attachPhoto(phone, id);
  const approvedRecord = await reviewRecord(organization, id, 'approve');
  await reconnectPhone(phone);
  await resolveConflict(phone.context, { id, choice: 'server' });
  await phone.runSync();

  const attachDetachedPhoto = () =>
    movePhotos(phone.context, { photoIds: [photo.id], assessmentId: id });
  expect(await listPhotoBacklog(phone.context.database)).toMatchObject([
    { photos: [{ id: photo.id, isDetached: true }] },
  ]);
  await expect(attachDetachedPhoto()).rejects.toThrow('reopen');

  await sendReview(organization.admin, approvedRecord, 'reopen');
  await phone.runSync();
  await attachDetachedPhoto();
  await phone.submitAssessment(fields, id);
  await phone.runSync();
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    photos: [{ sha256: photo.sha256, ...RECEIVED }],
  });
  expect(await listPhotoBacklog(phone.context.database)).toEqual([]);
});

test('a photo that moves during its own upload arrives on the other record', async ({
  phone,
  organization,
}) => {
  const source = await submitAndSync(phone, organization);
  const destination = await submitAndSync(phone, organization);
  const heldRequest = holdNextRequest(phone, 'POST /photos');
  const { id, sha256 } = await attachPhoto(phone, source.id);
  const sendHeldRequest = await heldRequest;

  await movePhotos(phone.context, { photoIds: [id], assessmentId: destination.id });
  sendHeldRequest();
  await freePhotoSpace(phone.context);
  await phone.runSync();

  expect(await fetchAssessment(organization.reviewer, source)).toMatchObject({ photos: [] });
  expect(await fetchAssessment(organization.reviewer, destination)).toMatchObject({
    photos: [{ sha256, ...RECEIVED }],
  });
});

test('"Free up space" works on a disk that is too full for a commit', async ({
  phone,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization);
  await attachPhoto(phone, id);
  await phone.runSync();
  phone.storageInterceptor = operation => {
    if (operation === 'COMMIT') throw new Error('database or disk is full');
    if (operation === 'files.deleteFile') phone.storageInterceptor = null;
  };

  await freePhotoSpace(phone.context);

  expect(await countFiles(phone)).toMatchObject({ storedCount: 0 });
  expect(await readPhotos(phone, id)).toMatchObject([{ relativePath: null, ...RECEIVED }]);
});

test("a draft for unmatched photos does not get another organization's last municipality", async ({
  phone,
  organization: { incident, municipality },
}) => {
  phone.runtime.store.dispatch(updatePreferences({ lastMunicipalityId: randomUUID() }));
  setPickedFiles(phone, [await createTestJpeg({ position: municipality })]);

  const { newDrafts } = await matchPhotoBatch(phone.context, incident.id);

  expect(newDrafts).toMatchObject([{ newDraftFields: { municipalityId: municipality.id } }]);
});
