import type { AftermarkClient } from '@aftermark/api-client';
import { MINUTE_MS, PHOTO_PART_NAME, type Attachment } from '@aftermark/domain';
import pLimit from 'p-limit';
import { getErrorMessage, hasErrorCode } from '../../../api/feedback';
import type { CardStore } from './CardStore';
import { planCard, type PlannedPhoto } from './planCard';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;
const MAX_CONCURRENT_UPLOADS = 4;

interface UploadContext {
  client: AftermarkClient;
  userId: string;
  store: CardStore;
  abortController: AbortController;
}

function setAttachment(store: CardStore, sourceKey: string, attachment: Attachment | null): void {
  store.lookup.countAttachment(store.photosByKey.get(sourceKey)!.attachment, -1);
  store.lookup.countAttachment(attachment, 1);
  store.updatePhoto(sourceKey, { attachment });
}

/** Safe to repeat after a failure at any step. Returns the reason when there is nothing to add. */
async function sendPhoto(
  { photo, takenAtMs }: PlannedPhoto,
  assessmentId: string,
  { client, userId, store, abortController: { signal } }: UploadContext,
): Promise<string | null> {
  const { jpeg, sha256, widthPx, heightPx } = await photo.resizeFile();
  let id = photo.id;
  if (photo.attachment?.sha256 === sha256 && photo.attachment.addedById === userId) {
    id = photo.attachment.id;
  } else if (photo.attachment) {
    // Another user or browser began this upload, and only they could produce its bytes.
    await client.removeAttachment({ params: { id: photo.attachment.id }, signal });
    setAttachment(store, photo.sourceKey, null);
  }

  const takenAt = takenAtMs === null ? null : new Date(takenAtMs).toISOString();
  const entry = {
    id,
    sha256,
    widthPx,
    heightPx,
    takenAt,
    sourceKey: photo.sourceKey,
    ...photo.capture.position,
  };
  const { results } = await client.addAttachments({
    params: { id: assessmentId },
    body: { photos: [entry] },
    signal,
  });
  let { attachment } = results[0]!;
  if (!attachment) {
    return results[0]!.outcome === 'repeat'
      ? 'Its record already has this photo.'
      : 'Someone has removed this photo.';
  }
  if (attachment.assessmentId !== assessmentId)
    attachment = await client.updateAttachment({
      params: { id },
      body: { assessmentId, revision: attachment.revision },
      signal,
    });
  setAttachment(store, photo.sourceKey, attachment);
  if (attachment.remoteKey !== null) return null;

  const body = new FormData();
  body.append(PHOTO_PART_NAME, jpeg);
  const { remoteKey } = await client.uploadPhoto({
    params: { id },
    body,
    signal,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  setAttachment(store, photo.sourceKey, { ...attachment, remoteKey });
  return null;
}

/** A refusal concerns only its photo. Any other failure is thrown, and ends the upload. */
async function uploadPhoto(
  item: PlannedPhoto,
  assessmentId: string,
  context: UploadContext,
): Promise<void> {
  const { store } = context;
  const { sourceKey, fileName } = item.photo;
  store.updatePhoto(sourceKey, { chosenId: assessmentId });
  try {
    const skipReason = await sendPhoto(item, assessmentId, context);
    if (skipReason === null) return;
    store.photosByKey.delete(sourceKey);
    store.skipFile(fileName, skipReason);
  } catch (error) {
    const isRefusal = hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed');
    if (isRefusal) store.updatePhoto(sourceKey, { refusal: getErrorMessage(error) });
    // A photo that failed to decode has already been listed as skipped.
    else if (store.photosByKey.has(sourceKey)) throw error;
  }
}

/** Uploads the photos that are ready, until the first failure or until `abortController` aborts. */
export async function uploadCard(context: UploadContext): Promise<void> {
  const { store, abortController } = context;
  const uploads = planCard(store.getState()).groups.flatMap(({ key, items }) =>
    items.filter(item => item.status === 'ready').map(item => ({ item, assessmentId: key })),
  );
  const activity = store.startActivity('uploading', uploads.length);
  const limit = pLimit(MAX_CONCURRENT_UPLOADS);
  const errors: unknown[] = [];
  const runUpload = async ({ item, assessmentId }: (typeof uploads)[number]): Promise<void> => {
    if (abortController.signal.aborted) return;
    try {
      await uploadPhoto(item, assessmentId, context);
      activity.doneCount++;
    } catch (error) {
      if (!abortController.signal.aborted) errors.push(error);
      abortController.abort();
    }
  };
  await Promise.all(uploads.map(upload => limit(runUpload, upload)));
  if (errors.length > 0) throw errors[0];
}
