import { LIMITS } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test as baseTest } from '../../../test/support/phone/phoneFixtures';
import { countFiles, readPhotos } from '../../../test/support/phone/phonePhotos';
import {
  attachPhoto,
  interceptRoute,
  PUSH_ROUTE,
  reconnectPhone,
  submitWithPhotos,
  type SyncedRecord,
} from '../../../test/support/phone/phoneScenarios';
import { dropConnection } from '../../../test/support/phone/testNetwork';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { listAbsentPhotos } from '../repositories/photoUploadRepository';
import { deleteDraft } from './deleteDraft';
import { resolveConflict } from './resolveConflict';
import { withdrawAssessment } from './withdrawAssessment';

interface SharedDraft extends SyncedRecord {
  /** Returns the ids of the added photos. */
  submitWithMorePhotos(device: TestPhone, photoCount: number): Promise<string[]>;
  /** Asserts that the server and both phones list `photoCount` photos, all received. */
  expectReceivedPhotos(photoCount: number): Promise<void>;
}

/** `draft` is a withdrawn record on both phones, with one photo that `phone` took. */
const test = baseTest.extend<{ draft: SharedDraft }>({
  draft: async ({ phone, secondPhone, organization }, provide) => {
    const { id, fields } = await submitWithPhotos(phone, organization, 1);
    await withdrawAssessment(phone.context, id);
    for (const device of [phone, secondPhone]) await device.runSync();
    await provide({
      id,
      fields,
      async submitWithMorePhotos(device, photoCount) {
        const photoIds = [];
        while (photoIds.length < photoCount) photoIds.push((await attachPhoto(device, id)).id);
        await device.submitAssessment(fields, id);
        await device.runSync();
        return photoIds;
      },
      async expectReceivedPhotos(photoCount) {
        const expected = Array(photoCount).fill({ remoteKey: expect.any(String) });
        for (const device of [secondPhone, phone]) {
          await reconnectPhone(device);
          expect(await readPhotos(device, id)).toMatchObject(expected);
        }
        const { photos } = await fetchAssessment(organization.reviewer, { id });
        expect(photos).toMatchObject(expected);
      },
    });
  },
});

test('"Keep mine" keeps the photos of both phones', async ({ phone, secondPhone, draft }) => {
  for (const device of [phone, secondPhone]) await draft.submitWithMorePhotos(device, 2);

  await resolveConflict(secondPhone.context, { id: draft.id, choice: 'local' });

  await draft.expectReceivedPhotos(5);
  expect(await countFiles(phone)).toMatchObject({ storedCount: 3 });
});

test('"Keep mine" omits only the photo that the user cleared', async ({
  phone,
  secondPhone,
  draft,
}) => {
  const omittedPhotoIds = (await draft.submitWithMorePhotos(phone, 2)).slice(1);
  await draft.submitWithMorePhotos(secondPhone, 2);

  await resolveConflict(secondPhone.context, { id: draft.id, choice: 'local', omittedPhotoIds });

  await draft.expectReceivedPhotos(4);
  expect((await readPhotos(phone, draft.id)).map(({ id }) => id)).not.toContain(omittedPhotoIds[0]);
});

test('"Keep mine" detaches the local photos beyond the limit', async ({
  phone,
  secondPhone,
  draft,
}) => {
  for (const device of [phone, secondPhone]) await draft.submitWithMorePhotos(device, 11);

  await resolveConflict(secondPhone.context, { id: draft.id, choice: 'local' });

  await draft.expectReceivedPhotos(LIMITS.photosPerAssessment);
  expect(await countUnsentItems(secondPhone.context.database)).toMatchObject({
    attentionCount: 1,
    waitingCount: 0,
    unsentPhotoCount: 3,
  });
});

test.for(['acknowledged', 'resubmitted after a lost response'])(
  'a submission that is %s lists no photo that was deleted with the draft on another phone',
  async (outcome, { phone, secondPhone, draft }) => {
    await attachPhoto(secondPhone, draft.id);
    await deleteDraft(phone.context, draft.id);
    await phone.runSync();

    if (outcome !== 'acknowledged') {
      interceptRoute(secondPhone, PUSH_ROUTE, request =>
        request.forwardRequest().then(dropConnection),
      );
      await draft.submitWithMorePhotos(secondPhone, 0);
      await withdrawAssessment(secondPhone.context, draft.id);
    }
    await draft.submitWithMorePhotos(secondPhone, 2);

    await draft.expectReceivedPhotos(3);
  },
);

test('a photo that only another phone has is reported until the server receives it', async ({
  phone,
  secondPhone,
  draft,
}) => {
  interceptRoute(phone, 'POST /photos/', dropConnection);
  await draft.submitWithMorePhotos(phone, 1);
  await secondPhone.runSync();
  const { database } = secondPhone.context;
  expect(await listAbsentPhotos(database)).toMatchObject([{ id: draft.id, absentCount: 1 }]);

  phone.network.interceptor = null;
  phone.clock.advanceTime(30_000);
  for (const device of [phone, secondPhone]) await device.runSync();
  expect(await listAbsentPhotos(database)).toEqual([]);
});
