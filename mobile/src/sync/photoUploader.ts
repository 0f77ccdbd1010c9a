// Sends one photo at a time. Only a failure that concerns the photo uses one of its attempts.
// An outage of the server suspends the whole queue, which then sends one photo for each backoff.
import { ApiError, NetworkError } from '@aftermark/api-client';
import {
  getUploadRetryDelayMs,
  MAX_UPLOAD_ATTEMPTS,
  MINUTE_MS,
  PHOTO_PART_NAME,
} from '@aftermark/domain';
import type { Transaction } from '../database/Database';
import {
  findNextUpload,
  findNextUploadDelayMs,
  findUploadOutage,
  saveUploadFailure,
  saveUploadOutage,
  saveUploadReceipt,
  setUploadingPhoto,
  type QueuedPhoto,
  type UploadConditions,
} from '../repositories/photoUploadRepository';
import type { ConnectionState } from '../services/DeviceNetwork';
import type { OutageReason, UploadFailureReason, UploadOutage } from '../types/photos';
import type { Preferences } from '../types/preferences';
import type { CycleContext } from './CycleContext';

/** Enough for 500 KB at 16 kbit/s. */
export const PHOTO_UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

/** A hotspot is Wi-Fi to the phone and cellular data to its owner, so it does not count as Wi-Fi. */
export function isUploadAllowed(
  setting: Preferences['photoUpload'],
  { isWifi, isMetered }: ConnectionState,
): boolean {
  return setting === 'any_network' || (isWifi && !isMetered);
}

/** Whether the local file is the cause, so that another attempt cannot succeed. */
export function isFileFailure(reason: UploadFailureReason | null): boolean {
  return reason === 'missing_file' || reason === 'damaged_file';
}

export function isOutage(reason: UploadFailureReason | null): reason is OutageReason {
  return reason === 'server_full' || reason === 'server_unavailable';
}

/** A time before the failure means that the clock was set back, which must not extend the delay. */
function getOutageDelayMs(outage: UploadOutage | null, nowMs: number): number {
  return outage && nowMs >= outage.failedAtMs ? Math.max(0, outage.retryAtMs - nowMs) : 0;
}

async function getUploadConditions({
  services,
  getPreferences,
  getConnectionState,
}: CycleContext): Promise<UploadConditions> {
  const connection = await getConnectionState();
  return {
    nowMs: services.clock.getTimeMs(),
    isNetworkAllowed: isUploadAllowed(getPreferences().photoUpload, connection),
  };
}

function sendPhoto(
  { api, services: { files }, sendRequest }: CycleContext,
  photo: QueuedPhoto,
): Promise<{ remoteKey: string }> {
  const uri = files.getDocumentUri(photo.relativePath);
  return sendRequest(async options => {
    const body = await files.createJpegFormData(PHOTO_PART_NAME, uri);
    return api.uploadPhoto({ ...options, params: { id: photo.id }, body });
  }, PHOTO_UPLOAD_TIMEOUT_MS);
}

/** Returns `null` when `error` concerns the session or the connection, and not this photo. */
async function diagnoseFailure(
  { services: { files }, isServerReachable }: CycleContext,
  photo: QueuedPhoto,
  error: unknown,
): Promise<UploadFailureReason | null> {
  // React Native reports an unreadable file as a network error, so the file is checked first.
  const uri = files.getDocumentUri(photo.relativePath);
  if (!(await files.hasFile(uri))) return 'missing_file';
  if ((await files.computeSha256(uri).catch(() => null)) !== photo.sha256) return 'damaged_file';

  if (error instanceof NetworkError) return (await isServerReachable()) ? 'interrupted' : null;
  if (!(error instanceof ApiError) || [401, 403].includes(error.statusCode)) return null;
  if (error.code === 'storage_full') return 'server_full';
  if ([429, 503].includes(error.statusCode)) return 'server_unavailable';
  if (error.code === 'validation_failed') return 'interrupted';
  return error.statusCode >= 500 ? 'server_error' : 'refused';
}

async function recordFailure(
  transaction: Transaction,
  photo: QueuedPhoto,
  reason: UploadFailureReason,
  failedAtMs: number,
): Promise<void> {
  const failure = { reason, attempts: photo.attempts, failedAtMs, retryAtMs: failedAtMs };
  const outage = await findUploadOutage(transaction);
  if (isOutage(reason)) {
    const failureCount = (outage?.failureCount ?? 0) + 1;
    const retryAtMs = failedAtMs + getUploadRetryDelayMs(failureCount);
    await saveUploadOutage(transaction, { reason, failureCount, failedAtMs, retryAtMs });
  } else {
    if (outage) await saveUploadOutage(transaction, null);
    failure.attempts = isFileFailure(reason) ? MAX_UPLOAD_ATTEMPTS : photo.attempts + 1;
    failure.retryAtMs += getUploadRetryDelayMs(failure.attempts);
  }
  await saveUploadFailure(transaction, photo.id, failure);
}

/**
 * Uploads the next due photo. An attempt is counted only after it has failed, so process death
 * counts none. Rejects, also without counting, when the phone is offline or the session has ended.
 */
export async function uploadNextPhoto(
  context: CycleContext,
  signal: AbortSignal,
): Promise<'uploaded' | 'failed' | 'idle'> {
  const { database, services } = context;
  const conditions = await getUploadConditions(context);
  const outage = await findUploadOutage(database);
  if (getOutageDelayMs(outage, conditions.nowMs) > 0) return 'idle';
  const photo = await findNextUpload(database, conditions);
  if (!photo) return 'idle';

  await database.runTransaction(transaction => setUploadingPhoto(transaction, photo.id));
  try {
    const { remoteKey } = await sendPhoto(context, photo);
    await database.runTransaction(async transaction => {
      await saveUploadReceipt(transaction, photo.id, remoteKey);
      if (outage) await saveUploadOutage(transaction, null);
    });
    return 'uploaded';
  } catch (error) {
    const reason = signal.aborted ? null : await diagnoseFailure(context, photo, error);
    if (reason === null) {
      await database.runTransaction(transaction => setUploadingPhoto(transaction, null));
      throw error;
    }
    await database.runTransaction(transaction =>
      recordFailure(transaction, photo, reason, services.clock.getTimeMs()),
    );
    return 'failed';
  }
}

/** The time until an upload is due, or `null` when none waits for a timer. */
export async function getNextUploadDelayMs(context: CycleContext): Promise<number | null> {
  const conditions = await getUploadConditions(context);
  const delayMs = await findNextUploadDelayMs(context.database, conditions);
  if (delayMs === null) return null;
  const outage = await findUploadOutage(context.database);
  return Math.max(delayMs, getOutageDelayMs(outage, conditions.nowMs));
}
