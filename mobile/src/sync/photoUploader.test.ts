import { REQUEST_TIMEOUT_MS } from '@aftermark/api-client';
import { countPhotos, formatPhotoDelivery, HOUR_MS } from '@aftermark/domain';
import { mkdirSync, renameSync } from 'node:fs';
import path from 'node:path';
import { expect } from 'vitest';
import { fetchAssessment } from '../../../test/support/api/assessmentWrites';
import { createNodeFileService } from '../../../test/support/phone/nodeFileService';
import { test as baseTest } from '../../../test/support/phone/phoneFixtures';
import { countFiles, getPhotoUri, readPhotos } from '../../../test/support/phone/phonePhotos';
import {
  attachPhoto,
  holdNextRequest,
  interceptRoute,
  reconnectPhone,
} from '../../../test/support/phone/phoneScenarios';
import {
  createResponse,
  dropConnection,
  type RequestInterceptor,
} from '../../../test/support/phone/testNetwork';
import { createFields } from '../../../test/support/phone/testPhone';
import { listPhotoBacklog } from '../repositories/photoUploadRepository';
import { updatePreferences } from '../store/preferencesSlice';
import type { LocalPhoto } from '../types/photos';
import { freePhotoSpace } from '../usecases/freePhotoSpace';
import { removePhotos } from '../usecases/removePhotos';
import { retryPhotoUploads } from '../usecases/retryPhotoUploads';
import { sendPhotosNow } from '../usecases/sendPhotosNow';
import { PHOTO_UPLOAD_TIMEOUT_MS } from './photoUploader';

interface DraftWithPhotos {
  id: string;
  firstPhoto: LocalPhoto;
  firstRoute: string;
  submitDraft(): Promise<void>;
  readFirstPhoto(): Promise<LocalPhoto>;
  readUploadStates(): Promise<string[]>;
}

const ALL_DONE = ['done', 'done', 'done'];

const respondWithServerError: RequestInterceptor = async request =>
  createResponse(request, 500, { error: { code: 'internal_error', message: 'Failed.' } });

/** `draft` has three photos. Its methods wait for the sync coordinator to become idle. */
const test = baseTest.extend<{ draft: DraftWithPhotos }>({
  draft: async ({ phone, organization }, provide) => {
    const fields = createFields(organization);
    const id = await phone.saveDraft(fields);
    const firstPhoto = await attachPhoto(phone, id);
    await attachPhoto(phone, id);
    await attachPhoto(phone, id);
    const readSettledPhotos = () =>
      phone.context.sync.waitUntilIdle().then(() => readPhotos(phone, id));
    await provide({
      id,
      firstPhoto,
      firstRoute: `POST /photos/${firstPhoto.id}`,
      submitDraft: () => phone.submitAssessment(fields, id).then(phone.context.sync.waitUntilIdle),
      readFirstPhoto: async () => (await readSettledPhotos())[0]!,
      readUploadStates: async () => (await readSettledPhotos()).map(photo => photo.uploadState),
    });
  },
});

test('both sides show "2 of 3 photos received" while one photo is not uploaded', async ({
  phone,
  organization,
  draft,
}) => {
  interceptRoute(phone, draft.firstRoute, respondWithServerError);
  await draft.submitDraft();

  const [backlogGroup] = await listPhotoBacklog(phone.context.database);
  const { photos } = await fetchAssessment(organization.reviewer, draft);
  expect(formatPhotoDelivery(backlogGroup!.counts)).toBe('2 of 3 photos received');
  expect(formatPhotoDelivery(countPhotos(photos))).toBe('2 of 3 photos received');
});

test('the backoff survives restarts, ends in "failed" after 10 failures, and Retry resumes', async ({
  phone,
  draft,
}) => {
  interceptRoute(phone, draft.firstRoute, respondWithServerError);
  await draft.submitDraft();

  const delaysMs = [30_000, 120_000, 600_000, ...Array(6).fill(HOUR_MS)];
  for (const [index, delayMs] of delaysMs.entries()) {
    await phone.restartApp();
    phone.clock.advanceTime(delayMs - 1);
    await phone.runSync();
    expect(await draft.readFirstPhoto()).toMatchObject({
      uploadState: 'queued',
      attempts: index + 1,
    });
    phone.clock.advanceTime(1);
    expect(await draft.readFirstPhoto()).toMatchObject({ attempts: index + 2 });
  }

  phone.clock.advanceTime(24 * HOUR_MS);
  await reconnectPhone(phone);
  expect(await draft.readFirstPhoto()).toMatchObject({
    uploadState: 'failed',
    failureReason: 'server_error',
  });
  await retryPhotoUploads(phone.context, draft.id);
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test('setting the clock back does not extend the backoff', async ({ phone, draft }) => {
  interceptRoute(phone, draft.firstRoute, respondWithServerError);
  await draft.submitDraft();
  phone.clock.shiftWallClock(-24 * HOUR_MS);
  await reconnectPhone(phone);
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test('a photo that arrives truncated fails the checksum and is sent again', async ({
  phone,
  draft,
}) => {
  interceptRoute(phone, draft.firstRoute, ({ config, forwardRequest }) => {
    config.data.set('file', config.data.get('file').slice(0, 100));
    return forwardRequest();
  });
  await draft.submitDraft();
  expect(await draft.readFirstPhoto()).toMatchObject({ attempts: 1, failureReason: 'interrupted' });

  phone.network.interceptor = null;
  phone.clock.advanceTime(30_000);
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test.for(['missing_file', 'damaged_file'])(
  'a photo fails with the reason %s, the queue continues, and it can be removed',
  async (failureReason, { phone, organization, draft }) => {
    const { files } = phone.services;
    const uri = getPhotoUri(phone, draft.firstPhoto);
    await (failureReason === 'missing_file'
      ? files.deleteFile(uri)
      : files.writeBytes(uri, new Uint8Array(9)));
    await draft.submitDraft();

    expect(await draft.readUploadStates()).toEqual(['failed', 'done', 'done']);
    expect(await draft.readFirstPhoto()).toMatchObject({ failureReason });
    await removePhotos(phone.context, [draft.firstPhoto.id]);
    await phone.runSync();
    expect((await fetchAssessment(organization.reviewer, draft)).photos).toHaveLength(2);
  },
);

test('a stalled upload times out, counts one attempt, and the queue continues', async ({
  phone,
  draft,
}) => {
  const heldRequest = holdNextRequest(phone, draft.firstRoute);
  void draft.submitDraft();
  await heldRequest;
  phone.clock.advanceTime(PHOTO_UPLOAD_TIMEOUT_MS);

  expect(await draft.readUploadStates()).toEqual(['queued', 'done', 'done']);
  expect(await draft.readFirstPhoto()).toMatchObject({ attempts: 1, failureReason: 'interrupted' });
});

test('a photo on a slow link has its own, longer timeout', async ({ phone, draft }) => {
  const durationMs = 12 * REQUEST_TIMEOUT_MS;
  interceptRoute(phone, draft.firstRoute, ({ config, forwardRequest }) => {
    phone.clock.advanceTime(durationMs);
    return config.timeout! > durationMs ? forwardRequest() : dropConnection();
  });
  await draft.submitDraft();
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test('no attempt is counted, and the photo is queued again, when the app is killed during an upload', async ({
  phone,
  draft,
}) => {
  interceptRoute(phone, draft.firstRoute, () => {
    phone.process.kill();
    return dropConnection();
  });
  await draft.submitDraft();
  await phone.restartApp();

  expect(await draft.readFirstPhoto()).toMatchObject({ uploadState: 'queued', attempts: 0 });
  await reconnectPhone(phone);
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test.for<[string, RequestInterceptor]>([
  ['goes offline', dropConnection],
  ['meets a captive portal', async request => createResponse(request, 200, '<html></html>')],
])('no attempt is counted when the phone %s', async ([, interceptor], { phone, draft }) => {
  interceptRoute(phone, draft.firstRoute, request => {
    phone.network.interceptor = interceptor;
    return interceptor(request);
  });
  await draft.submitDraft();

  expect(await draft.readFirstPhoto()).toMatchObject({ uploadState: 'queued', attempts: 0 });
  await reconnectPhone(phone);
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test('"Wi-Fi only" holds photos on a hotspot, and "Send now" sends only the current backlog', async ({
  phone,
  draft,
}) => {
  phone.runtime.store.dispatch(updatePreferences({ photoUpload: 'wifi_only' }));
  phone.network.setConnection({ isWifi: true, isMetered: true });
  await draft.submitDraft();
  expect(await phone.findAssessment(draft.id)).toMatchObject({ syncState: 'synced' });
  expect(await draft.readUploadStates()).toEqual(['queued', 'queued', 'queued']);

  await sendPhotosNow(phone.context);
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
  await attachPhoto(phone, draft.id);
  expect(await draft.readUploadStates()).toEqual([...ALL_DONE, 'queued']);
});

test("relative paths still resolve after an update moves the app's directory", async ({
  phone,
  draft,
}) => {
  const newDirectory = path.join(phone.directory, 'new-container');
  mkdirSync(newDirectory);
  renameSync(path.join(phone.directory, 'documents'), path.join(newDirectory, 'documents'));
  phone.services.files = createNodeFileService(newDirectory);
  await phone.restartApp();

  await draft.submitDraft();
  expect(await draft.readUploadStates()).toEqual(ALL_DONE);
});

test.for(['the user frees space', 'the incident closes'])(
  'only uploaded files are deleted when %s',
  async (trigger, { phone, organization, draft }) => {
    interceptRoute(phone, draft.firstRoute, respondWithServerError);
    await draft.submitDraft();
    expect(await countFiles(phone)).toMatchObject({ storedCount: 3 });

    if (trigger === 'the user frees space') {
      await freePhotoSpace(phone.context);
    } else {
      await organization.admin.client.updateIncident({
        params: { id: organization.incident.id },
        body: { open: false },
      });
      await phone.runSync();
    }
    expect(await countFiles(phone)).toMatchObject({ storedCount: 1 });
    expect(await phone.services.files.hasFile(getPhotoUri(phone, draft.firstPhoto))).toBe(true);
    expect(await draft.readUploadStates()).toEqual(['queued', 'done', 'done']);
  },
);
