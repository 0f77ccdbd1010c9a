import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import {
  createRevision,
  fetchAssessment,
  sendWrite,
} from '../../../test/support/api/assessmentWrites';
import { test as baseTest } from '../../../test/support/phone/phoneFixtures';
import {
  attachPhoto,
  listStatuses,
  reviewRecord,
  submitAndSync,
} from '../../../test/support/phone/phoneScenarios';
import { findPhoto } from '../repositories/photoRepository';
import { reconcileServerRecord } from '../sync/pullRules';
import { removePhotos } from './removePhotos';
import { resolveConflict } from './resolveConflict';
import { withdrawAssessment } from './withdrawAssessment';

const test = baseTest.extend<{ conflict: { id: string; photoId: string } }>({
  /** Both phones fixed a returned record, and `secondPhone` synced first. */
  conflict: async ({ phone, secondPhone, organization }, provide) => {
    const { id, fields } = await submitAndSync(phone, organization);
    await reviewRecord(organization, id, 'return');
    await Promise.all([phone.runSync(), secondPhone.runSync()]);
    const photo = await attachPhoto(phone, id);
    await secondPhone.submitAssessment({ ...fields, waterDepthInches: 40 }, id);
    await secondPhone.runSync();
    await phone.submitAssessment({ ...fields, waterDepthInches: 18 }, id);
    await phone.runSync();
    await provide({ id, photoId: photo.id });
  },
});

test('an edit of an older version is a conflict that holds both versions', async ({
  phone,
  conflict,
}) => {
  expect(await phone.findAssessment(conflict.id)).toMatchObject({
    syncState: 'conflict',
    waterDepthInches: 18,
    serverAssessment: { waterDepthInches: 40 },
  });
});

test('a conflict ends when a pull shows that the server has accepted its submission', async ({
  phone,
  organization,
  conflict,
}) => {
  const local = (await phone.findAssessment(conflict.id))!;
  const remote = { ...local.serverAssessment!, statusEvents: local.statusEvents };

  expect(reconcileServerRecord(local, remote, organization.assessor.user)).toMatchObject({
    assessment: { syncState: 'synced', serverAssessment: null },
  });
});

test('choosing the local version sends its fields and photos', async ({
  phone,
  organization,
  conflict: { id, photoId },
}) => {
  await resolveConflict(phone.context, { id, choice: 'local' });
  await phone.runSync();

  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'synced',
    serverAssessment: null,
  });
  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    status: 'submitted',
    waterDepthInches: 18,
    photos: [{ id: photoId, remoteKey: expect.any(String) }],
  });
});

test("choosing the server's version keeps the unsent photo on the phone", async ({
  phone,
  conflict: { id, photoId },
}) => {
  await resolveConflict(phone.context, { id, choice: 'server' });
  await phone.runSync();

  const { files } = phone.services;
  const photo = await findPhoto(phone.context.database, photoId);
  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'synced',
    waterDepthInches: 40,
  });
  expect(photo).toMatchObject({ isDetached: true });
  expect(await files.hasFile(files.getDocumentUri(photo!.relativePath!))).toBe(true);
});

test('the local version cannot replace an approved record', async ({
  phone,
  organization,
  conflict: { id },
}) => {
  await reviewRecord(organization, id, 'approve');
  await phone.runSync();

  await expect(resolveConflict(phone.context, { id, choice: 'local' })).rejects.toMatchObject({
    code: 'not_editable',
  });
});

test('an approval that the phone has not seen makes the choice a conflict again', async ({
  phone,
  organization,
  conflict: { id },
}) => {
  await reviewRecord(organization, id, 'approve');

  await resolveConflict(phone.context, { id, choice: 'local' });
  await phone.runSync();

  expect(await phone.findAssessment(id)).toMatchObject({
    syncState: 'conflict',
    waterDepthInches: 18,
    serverAssessment: { status: 'approved', waterDepthInches: 40 },
  });
});

test('the same change on two phones is no conflict', async ({
  phone,
  secondPhone,
  organization,
}) => {
  const { id } = await submitAndSync(phone, organization);
  await secondPhone.runSync();

  for (const device of [secondPhone, phone]) {
    await withdrawAssessment(device.context, id);
    await device.runSync();
  }

  const record = await phone.findAssessment(id);
  expect(record).toMatchObject({ syncState: 'synced' });
  expect(listStatuses(record)).toEqual(['submitted', 'draft']);
});

test('the local version does not list a photo whose file the other phone removed', async ({
  phone,
  secondPhone,
  organization,
}) => {
  const { id, fields } = await submitAndSync(secondPhone, organization);
  const photo = await attachPhoto(secondPhone, id);
  await secondPhone.runSync();
  await reviewRecord(organization, id, 'return');
  await Promise.all([phone.runSync(), secondPhone.runSync()]);
  await removePhotos(secondPhone.context, [photo.id]);
  await secondPhone.submitAssessment(fields, id);
  await secondPhone.runSync();
  await phone.submitAssessment({ ...fields, waterDepthInches: 18 }, id);
  await phone.runSync();

  await resolveConflict(phone.context, { id, choice: 'local' });
  await phone.runSync();

  expect(await fetchAssessment(organization.reviewer, { id })).toMatchObject({
    waterDepthInches: 18,
    photos: [],
  });
});

test.for([
  [{ specialNeeds: true, specialNeedsCategories: ['oxygen'] }, 'conflict'],
  [{}, 'synced'],
])(
  'a resubmission with a photo and %j after a correction by the office ends as %s',
  async ([changes, syncState], { phone, organization }) => {
    const { id, fields } = await submitAndSync(phone, organization);
    const original = await fetchAssessment(organization.admin, { id });
    await reviewRecord(organization, id, 'return');
    await phone.runSync();
    await sendWrite(
      organization.admin,
      createRevision(original, { id: randomUUID(), version: 0, supersedesId: id }),
    );
    const photo = await attachPhoto(phone, id);
    await phone.submitAssessment({ ...fields, ...changes }, id);
    await phone.runSync();

    expect(await phone.findAssessment(id)).toMatchObject({ ...changes, syncState });
    if (syncState === 'conflict')
      await expect(resolveConflict(phone.context, { id, choice: 'local' })).rejects.toThrow(
        'can’t replace',
      );
    await resolveConflict(phone.context, { id, choice: 'server' });
    expect(await phone.findAssessment(id)).toMatchObject({
      specialNeeds: false,
      syncState: 'synced',
    });
    expect(await findPhoto(phone.context.database, photo.id)).toMatchObject({ id: photo.id });
  },
);
