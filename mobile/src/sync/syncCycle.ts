import { ApiError, NetworkError } from '@aftermark/api-client';
import type { SyncFailure } from '../types/sync';
import { downloadNextAddressPage } from './addressDownloader';
import { TRANSFER_TIMEOUT_MS, type CycleContext } from './CycleContext';
import { releasePhotoFiles } from './photoFiles';
import { PHOTO_UPLOAD_TIMEOUT_MS, uploadNextPhoto } from './photoUploader';
import { pullChanges } from './pullChanges';
import { pushAssessments } from './pushAssessments';
import { reportDevice } from './reportDevice';

/** Longer than an upload and its diagnosis, so that the uploader counts a timeout itself. */
const PHOTO_STEP_TIMEOUT_MS = 2 * PHOTO_UPLOAD_TIMEOUT_MS;

/** Whether the file transfers end early, so that the next cycle can start. */
type YieldCondition = (transferCount: number) => boolean;

export function toSyncFailure(error: unknown): SyncFailure {
  if (error instanceof NetworkError) return 'offline';
  if (!(error instanceof ApiError)) return 'storage_error';
  if (error.code === 'unauthenticated') return 'signed_out';
  return error.code === 'license_expired' || error.code === 'forbidden'
    ? error.code
    : 'server_error';
}

/** Pushes, pulls and reports. Returns the error, if any, for which a record is still queued. */
export async function exchangeRecords(cycle: CycleContext): Promise<ApiError | undefined> {
  let pushError = await pushAssessments(cycle);
  await pullChanges(cycle);
  // The pull queues the records that a restored server lacks.
  pushError ??= await pushAssessments(cycle);
  await reportDevice(cycle);
  return pushError;
}

/** Uploads photos and then downloads address pages, one at a time. */
export async function transferFiles(
  cycle: CycleContext,
  shouldYield: YieldCondition,
): Promise<void> {
  let uploadedCount = 0;
  for (let attemptCount = 0; !shouldYield(attemptCount); attemptCount++) {
    const result = await cycle.runStep(
      signal => uploadNextPhoto(cycle, signal),
      PHOTO_STEP_TIMEOUT_MS,
    );
    if (result === 'uploaded') uploadedCount++;
    if (result !== 'idle') continue;
    if (uploadedCount > 0) await reportDevice(cycle);
    await releasePhotoFiles(cycle);
    break;
  }

  let hasMorePages = true;
  for (let pageCount = 0; hasMorePages && !shouldYield(pageCount); pageCount++) {
    hasMorePages = await cycle.sendRequest(
      ({ signal }) => downloadNextAddressPage(cycle, signal),
      TRANSFER_TIMEOUT_MS,
    );
  }
}
