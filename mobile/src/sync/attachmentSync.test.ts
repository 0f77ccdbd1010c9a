import { LIMITS } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test as baseTest } from '../../../test/support/phone/phoneFixtures';
import { countFiles, readPhotos } from '../../../test/support/phone/phonePhotos';
import {
  attachPhoto,
  holdNextRequest,
  listStatuses,
  reconnectPhone,
  reviewRecord,
  signIn,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import { createFields, type TestPhone } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import { changeTeamAttachment } from '../usecases/changeTeamAttachment';
import { deleteDraft } from '../usecases/deleteDraft';
import { fetchAssessment as downloadAssessment } from '../usecases/fetchAssessment';
import { movePhotos } from '../usecases/movePhotos';
import { removePhotos } from '../usecases/removePhotos';
import { setPhotoCaption } from '../usecases/setPhotoCaption';
import { withdrawAssessment } from '../usecases/withdrawAssessment';

const RECEIVED = { remoteKey: expect.any(String) };
const ALL_SYNCED = { waitingCount: 0, attentionCount: 0, draftCount: 0, unsentPhotoCount: 0 };

const test = baseTest.extend<{ photographer: TestPhone }>({
  photographer: async ({ server, createPhone, organization }, provide) =>
    provide(await createPhone({ member: await server.createMember(organization.id, 'assessor') })),
});

function countUnsent(phone: TestPhone) {
  return countUnsentItems(phone.context.database);
}

/** The server stores the attachment, and the phone does not learn of it. */
async function attachWithLostResponse(phone: TestPhone, assessmentId: string) {
  phone.network.interceptor = ({ route, forwardRequest }) =>
    route.endsWith('/attachments') ? forwardRequest().then(dropConnection) : forwardRequest();
  const photo = await attachPhoto(phone, assessmentId);
  await phone.context.sync.waitUntilIdle();
  phone.network.setConnection({ isConnected: false });
  return photo;
}

test.for(['none', 'return', 'approve'] as const)(
  'a photo added offline uploads and changes no version (review: %s)',
  async (action, { phone, photographer, organization }) => {
    const { id } = await submitAndSync(phone, organization);
    if (action !== 'none') await reviewRecord(organization, id, action);
    const before = await fetchAssessment(organization.reviewer, { id });
    for (const device of [phone, photographer]) {
      await device.runSync();
      device.network.setConnection({ isConnected: false });
      await attachPhoto(device, id, { isOutsideForm: true });
      await device.restartApp();
      expect(await countUnsent(device)).toMatchObject({ waitingCount: 1, unsentPhotoCount: 1 });
      expect(await listPhotoBacklog(device.context.database)).toMatchObject([
        { street: before.street },
      ]);
      await reconnectPhone(device);
      expect(await countUnsent(device)).toMatchObject(ALL_SYNCED);
    }

    const after = await fetchAssessment(organization.reviewer, { id });
    const attachment = { ...RECEIVED, isAddedAfterApproval: action === 'approve' };
    expect(after).toMatchObject({
      version: before.version,
      photos: [],
      attachments: [attachment, attachment],
    });
    expect(listStatuses(after)).toEqual(listStatuses(before));
    await phone.runSync();
    expect(new Set((await readPhotos(phone, id)).map(photo => photo.addedById)).size).toBe(2);
  },
);

test('an attachment follows its unsent record, and survives sign-out', async ({
  phone,
  organization,
}) => {
  phone.network.setConnection({ isConnected: false });
  const id = await phone.submitAssessment(createFields(organization));
  await attachPhoto(phone, id);
  expect(await countUnsent(phone)).toMatchObject({ waitingCount: 1 });
  await phone.runtime.sessions.signOut();
  phone.network.setConnection({ isConnected: true });
  await signIn(phone, organization.assessor);
  await phone.runSync();
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    version: 1,
    attachments: [RECEIVED],
  });
});

test('after a lost response, a move or removal by the author or a reviewer stands', async ({
  phone,
  organization,
}) => {
  const { reviewer } = organization;
  const source = await submitAndSync(phone, organization);
  const { id: assessmentId } = await submitAndSync(phone, organization);
  for (const changePhoto of [
    (id: string) => movePhotos(phone.context, { photoIds: [id], assessmentId }),
    (id: string) => removePhotos(phone.context, [id]),
    (id: string) => reviewer.client.updateAttachment({ params: { id }, body: { assessmentId } }),
    (id: string) => reviewer.client.removeAttachment({ params: { id } }),
  ]) {
    await changePhoto((await attachWithLostResponse(phone, source.id)).id);
    await reconnectPhone(phone);
  }

  expect((await fetchAssessment(reviewer, source)).attachments).toEqual([]);
  expect((await fetchAssessment(reviewer, { id: assessmentId })).attachments).toMatchObject([
    RECEIVED,
    RECEIVED,
  ]);
  expect(await readPhotos(phone, source.id)).toEqual([]);
  expect(await readPhotos(phone, assessmentId)).toHaveLength(2);
  expect(await countFiles(phone)).toMatchObject({ storedCount: 2 });
  expect(await countUnsent(phone)).toMatchObject(ALL_SYNCED);
});

test('a photo that moves while its addition is in flight arrives on the other record', async ({
  phone,
  organization,
}) => {
  const source = await submitAndSync(phone, organization);
  const destination = await submitAndSync(phone, organization);
  const heldRequest = holdNextRequest(phone, `POST /assessments/${source.id}/attachments`);
  const { id } = await attachPhoto(phone, source.id);
  const sendHeldRequest = await heldRequest;
  await movePhotos(phone.context, { photoIds: [id], assessmentId: destination.id });
  sendHeldRequest();
  await phone.runSync();
  expect((await fetchAssessment(organization.reviewer, destination)).attachments).toMatchObject([
    { id, ...RECEIVED },
  ]);
});

test.for(['before', 'after'])(
  'a photo that is moved back stays there when the first move arrives %s the second',
  async (order, { phone, organization }) => {
    const source = await submitAndSync(phone, organization);
    const destination = await submitAndSync(phone, organization);
    const { id } = await attachPhoto(phone, source.id);
    await phone.runSync();
    let sendDelayedMove: (() => Promise<unknown>) | undefined;
    phone.network.interceptor = async ({ route, forwardRequest }) => {
      if (!route.startsWith('PATCH /attachments')) return forwardRequest();
      sendDelayedMove ??= forwardRequest;
      return dropConnection();
    };
    await movePhotos(phone.context, { photoIds: [id], assessmentId: destination.id });
    await phone.context.sync.waitUntilIdle();

    phone.network.interceptor = async ({ route, forwardRequest }) => {
      if (order === 'before' && route.startsWith('PATCH /attachments')) await sendDelayedMove!();
      return forwardRequest();
    };
    await movePhotos(phone.context, { photoIds: [id], assessmentId: source.id });
    await phone.runSync();
    await sendDelayedMove!();

    expect(await fetchAssessment(organization.reviewer, source)).toMatchObject({
      attachments: [{ id }],
    });
    expect(await countUnsent(phone)).toMatchObject(ALL_SYNCED);
  },
);

test('a caption written offline arrives, and undoes no move by its author or a reviewer', async ({
  phone,
  organization,
}) => {
  const { reviewer } = organization;
  const source = await submitAndSync(phone, organization);
  const destination = await submitAndSync(phone, organization);
  const { id } = await attachWithLostResponse(phone, source.id);
  await setPhotoCaption(phone.context, { photoId: id, caption: 'Roof' });
  await reviewer.client.updateAttachment({
    params: { id },
    body: { assessmentId: destination.id },
  });
  await reconnectPhone(phone);
  expect(await fetchAssessment(reviewer, destination)).toMatchObject({
    version: 1,
    attachments: [{ caption: 'Roof', ...RECEIVED }],
  });

  phone.network.setConnection({ isConnected: false });
  await setPhotoCaption(phone.context, { photoId: id, caption: '' });
  expect(await countUnsent(phone)).toMatchObject({ waitingCount: 1 });
  await movePhotos(phone.context, { photoIds: [id], assessmentId: source.id });
  await reconnectPhone(phone);
  expect(await fetchAssessment(reviewer, source)).toMatchObject({
    version: 1,
    attachments: [{ caption: null }],
  });
  expect(await countUnsent(phone)).toMatchObject(ALL_SYNCED);
});

test('attachments of a withdrawn record wait visibly, and join it when it is resubmitted', async ({
  phone,
  photographer,
  organization,
}) => {
  const { id, fields } = await submitAndSync(phone, organization);
  await photographer.runSync();
  await attachPhoto(photographer, id);
  await photographer.runSync();
  photographer.network.setConnection({ isConnected: false });
  await attachPhoto(photographer, id);
  await withdrawAssessment(phone.context, id);
  await phone.runSync();

  expect(await reconnectPhone(photographer)).toBeNull();
  expect(await countUnsent(photographer)).toMatchObject({ attentionCount: 1, waitingCount: 0 });
  expect(await listPhotoBacklog(photographer.context.database)).toMatchObject([
    { street: fields.street, photos: [{ refusal: 'withdrawn' }, { refusal: 'withdrawn' }] },
  ]);

  await phone.submitAssessment(fields, id);
  await phone.runSync();
  await photographer.runSync();
  expect(await countUnsent(photographer)).toMatchObject(ALL_SYNCED);
  expect((await fetchAssessment(organization.reviewer, { id })).attachments).toMatchObject([
    RECEIVED,
    RECEIVED,
  ]);
});

test('attachments of a deleted record move to a record or into a draft', async ({
  phone,
  photographer,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization);
  const neighbor = await submitAndSync(phone, organization);
  await photographer.runSync();
  const photos = [await attachPhoto(photographer, id), await attachPhoto(photographer, id)];
  await photographer.runSync();
  await withdrawAssessment(phone.context, id);
  await deleteDraft(phone.context, id);
  await phone.runSync();
  await photographer.runSync();
  expect(await countUnsent(photographer)).toMatchObject({ attentionCount: 1 });

  const fields = createFields(organization);
  const draftId = await photographer.saveDraft(fields);
  await movePhotos(photographer.context, { photoIds: [photos[0]!.id], assessmentId: neighbor.id });
  await movePhotos(photographer.context, { photoIds: [photos[1]!.id], assessmentId: draftId });
  await photographer.submitAssessment(fields, draftId);
  await photographer.runSync();

  const { reviewer } = organization;
  expect((await fetchAssessment(reviewer, neighbor)).attachments).toMatchObject([
    { id: photos[0]!.id, ...RECEIVED },
  ]);
  expect((await fetchAssessment(reviewer, { id: draftId })).photos).toMatchObject([
    { sha256: photos[1]!.sha256, ...RECEIVED },
  ]);
  expect(await countUnsent(photographer)).toMatchObject(ALL_SYNCED);
  expect(await countFiles(photographer)).toMatchObject({ storedCount: 2 });
});

test('an attachment past the limit waits, and goes when another is removed', async ({
  phone,
  photographer,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization);
  for (let index = 0; index < LIMITS.attachmentsPerAssessment; index++)
    await attachPhoto(phone, id);
  await expect(attachPhoto(phone, id)).rejects.toThrow('attachment_limit_reached');
  await phone.runSync();
  await photographer.runSync();
  await attachPhoto(photographer, id);
  await photographer.runSync();
  expect(await readPhotos(photographer, id)).toMatchObject([{ refusal: 'rejected' }]);

  await removePhotos(phone.context, [(await readPhotos(phone, id))[0]!.id]);
  await phone.runSync();
  await photographer.runSync();
  expect(await readPhotos(photographer, id)).toMatchObject([{ refusal: null, ...RECEIVED }]);
});

test("a reviewer's move and removal reach both phones of the author", async ({
  phone,
  secondPhone,
  photographer,
  createPhone,
  organization,
}) => {
  const source = await submitAndSync(photographer, organization);
  const destination = await submitAndSync(photographer, organization);
  await phone.runSync();
  await attachPhoto(phone, source.id);
  await attachPhoto(phone, source.id);
  await phone.runSync();
  await secondPhone.runSync();
  expect(await readPhotos(secondPhone, source.id)).toHaveLength(2);

  const reviewerPhone = await createPhone({ member: organization.reviewer });
  await downloadAssessment(reviewerPhone.context, source.id);
  const [moved, removed] = await readPhotos(reviewerPhone, source.id);
  await changeTeamAttachment(reviewerPhone.context, {
    attachment: moved!,
    destinationId: destination.id,
  });
  await changeTeamAttachment(reviewerPhone.context, { attachment: removed!, destinationId: null });
  expect(await readPhotos(reviewerPhone, source.id)).toEqual([]);

  for (const device of [phone, secondPhone]) {
    await device.runSync();
    expect(await readPhotos(device, source.id)).toEqual([]);
    expect(await readPhotos(device, destination.id)).toMatchObject([{ id: moved!.id }]);
  }
  expect(await countFiles(phone)).toMatchObject({ storedCount: 1 });
});
