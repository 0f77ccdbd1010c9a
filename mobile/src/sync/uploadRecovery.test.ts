import { HOUR_MS, MAX_UPLOAD_ATTEMPTS, MINUTE_MS, type ErrorCode } from '@aftermark/domain';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { test } from '../../../test/support/phone/phoneFixtures';
import { readPhotos } from '../../../test/support/phone/phonePhotos';
import {
  interceptRoute,
  reviewRecord,
  submitAndSync,
  submitWithPhotos,
} from '../../../test/support/phone/phoneScenarios';
import { createErrorResponse } from '../../../test/support/phone/testNetwork';
import type { TestPhone } from '../../../test/support/phone/testPhone';
import { countUnsentItems } from '../repositories/assessmentCountRepository';
import { findUploadOutage, listAbsentPhotos } from '../repositories/photoUploadRepository';
import { movePhotos } from '../usecases/movePhotos';
import { removePhotos } from '../usecases/removePhotos';
import { retryPhotoUploads } from '../usecases/retryPhotoUploads';
import { syncNow } from '../usecases/syncNow';

const UPLOAD_ROUTE = 'POST /photos/';
const NOTHING_UNSENT = { attentionCount: 0, waitingCount: 0, unsentPhotoCount: 0 };

function failUploads(phone: TestPhone, code: ErrorCode, routePrefix = UPLOAD_ROUTE) {
  interceptRoute(phone, routePrefix, async request => createErrorResponse(request, code));
}

async function readCounts({ context }: TestPhone) {
  await context.sync.waitUntilIdle();
  return countUnsentItems(context.database);
}

async function exhaustAttempts(phone: TestPhone) {
  for (let attemptIndex = 0; attemptIndex < MAX_UPLOAD_ATTEMPTS; attemptIndex++) {
    phone.clock.advanceTime(HOUR_MS);
    await phone.context.sync.waitUntilIdle();
  }
}

test.for(['storage_full', 'unavailable'] as const)(
  '12 hours of %s use no attempt and one upload per backoff, and then the queue resumes',
  async (code, { phone, organization }) => {
    failUploads(phone, code);
    const { id } = await submitWithPhotos(phone, organization, 3);
    await submitWithPhotos(phone, organization, 3);
    await phone.restartApp();
    for (let elapsedMs = 0; elapsedMs < 12 * HOUR_MS; elapsedMs += 30 * MINUTE_MS) {
      phone.clock.advanceTime(30 * MINUTE_MS);
      await phone.runSync();
    }

    expect(phone.network.sentRoutes.filter(route => route.startsWith(UPLOAD_ROUTE))).toHaveLength(
      14,
    );
    expect((await readPhotos(phone, id)).map(photo => photo.attempts)).toEqual([0, 0, 0]);
    expect(await readCounts(phone)).toMatchObject({ attentionCount: 0, waitingCount: 2 });

    phone.network.interceptor = null;
    phone.clock.advanceTime(HOUR_MS);
    expect(await readCounts(phone)).toMatchObject(NOTHING_UNSENT);
    expect(await findUploadOutage(phone.context.database)).toBeNull();
  },
);

test('one photo that always gets 503 does not suspend the others', async ({
  phone,
  organization,
}) => {
  failUploads(phone, 'unavailable');
  const { id } = await submitWithPhotos(phone, organization, 3);
  const [firstPhoto] = await readPhotos(phone, id);
  failUploads(phone, 'unavailable', UPLOAD_ROUTE + firstPhoto!.id);

  phone.clock.advanceTime(30_000);

  expect(await readCounts(phone)).toMatchObject({ unsentPhotoCount: 1 });
});

test.for(['internal_error', 'storage_full'] as const)(
  '"Sync now" sends a photo during its backoff after %s',
  async (code, { phone, organization }) => {
    failUploads(phone, code);
    await submitWithPhotos(phone, organization, 1);
    phone.network.interceptor = null;
    await phone.runSync();
    expect(await readCounts(phone)).toMatchObject({ unsentPhotoCount: 1 });

    await syncNow(phone.context);

    expect(await readCounts(phone)).toMatchObject(NOTHING_UNSENT);
  },
);

test('failed photos need attention, and "Retry all" sends those of every record', async ({
  phone,
  organization,
}) => {
  failUploads(phone, 'internal_error');
  await submitWithPhotos(phone, organization, 2);
  await submitWithPhotos(phone, organization, 1);
  await exhaustAttempts(phone);
  expect(await readCounts(phone)).toMatchObject({ attentionCount: 2, waitingCount: 0 });

  phone.network.interceptor = null;
  await retryPhotoUploads(phone.context, null);

  expect(await readCounts(phone)).toMatchObject(NOTHING_UNSENT);
});

test('failed photos of an approved record can be moved or removed, and it stays incomplete', async ({
  phone,
  organization,
}) => {
  const destination = await submitAndSync(phone, organization);
  failUploads(phone, 'internal_error');
  const { id } = await submitWithPhotos(phone, organization, 2);
  await reviewRecord(organization, id, 'approve');
  await phone.runSync();
  await exhaustAttempts(phone);
  phone.network.interceptor = null;
  const [movedPhoto, removedPhoto] = await readPhotos(phone, id);

  await movePhotos(phone.context, { photoIds: [movedPhoto!.id], assessmentId: destination.id });
  await removePhotos(phone.context, [removedPhoto!.id]);

  expect(await readCounts(phone)).toMatchObject(NOTHING_UNSENT);
  expect((await fetchAssessment(organization.reviewer, destination)).attachments).toMatchObject([
    { sha256: movedPhoto!.sha256, remoteKey: expect.any(String) },
  ]);
  expect(await listAbsentPhotos(phone.context.database)).toMatchObject([{ id, absentCount: 2 }]);
});
