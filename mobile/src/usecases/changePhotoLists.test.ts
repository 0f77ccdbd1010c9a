import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { countFiles, readPhotos } from '../../../test/support/phone/phonePhotos';
import {
  attachPhoto,
  holdNextRequest,
  reconnectPhone,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { createFields } from '../../../test/support/phone/testPhone';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import { freePhotoSpace } from './freePhotoSpace';
import { movePhotos } from './movePhotos';
import { removePhotos } from './removePhotos';
import { resolveConflict } from './resolveConflict';
import { setCoverPhoto } from './setCoverPhoto';
import { setPhotoCaption } from './setPhotoCaption';
import { withdrawAssessment } from './withdrawAssessment';

const RECEIVED = { remoteKey: expect.any(String) };

test('caption, cover and removal reach the server', async ({ phone, organization }) => {
  const fields = createFields(organization);
  const id = await phone.saveDraft(fields);
  const [firstPhoto, secondPhoto, thirdPhoto] = [
    await attachPhoto(phone, id),
    await attachPhoto(phone, id),
    await attachPhoto(phone, id),
  ];
  await setPhotoCaption(phone.context, { photoId: firstPhoto.id, caption: ' Peña’s roof\u0000 ' });
  await setCoverPhoto(phone.context, thirdPhoto.id);
  await removePhotos(phone.context, [secondPhoto.id]);
  expect(await countFiles(phone)).toMatchObject({ storedCount: 2 });

  await phone.submitAssessment(fields, id);
  await phone.runSync();
  expect((await fetchAssessment(organization.reviewer, { id })).photos).toMatchObject([
    { id: thirdPhoto.id, caption: null, ...RECEIVED },
    { id: firstPhoto.id, caption: 'Peña’s roof', ...RECEIVED },
  ]);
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
  expect(await fetchAssessment(organization.reviewer, source)).toMatchObject({ attachments: [] });
  expect(await fetchAssessment(organization.reviewer, destination)).toMatchObject({
    duplicateOfId: null,
    attachments: [{ sha256, ...RECEIVED }],
  });
  expect(await countFiles(phone)).toMatchObject({ storedCount: 1 });
});

test('a photo that could not join an approved record stays, and becomes an attachment', async ({
  phone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  phone.network.setConnection({ isConnected: false });
  await withdrawAssessment(phone.context, id);
  const photo = await attachPhoto(phone, id);
  await phone.submitAssessment(fields, id);
  await reviewRecord(organization, id, 'approve');
  await reconnectPhone(phone);
  await resolveConflict(phone.context, { id, choice: 'server' });
  await phone.runSync();

  expect(await listPhotoBacklog(phone.context.database)).toMatchObject([
    { photos: [{ id: photo.id, isDetached: true }] },
  ]);

  await movePhotos(phone.context, { photoIds: [photo.id], assessmentId: id });
  await phone.runSync();
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    attachments: [{ sha256: photo.sha256, ...RECEIVED }],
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

  expect(await fetchAssessment(organization.reviewer, source)).toMatchObject({ attachments: [] });
  expect(await fetchAssessment(organization.reviewer, destination)).toMatchObject({
    attachments: [{ sha256, ...RECEIVED }],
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
