import type { AftermarkClient } from '@aftermark/api-client';
import { MINUTE_MS, PHOTO_PART_NAME, type Attachment } from '@aftermark/domain';
import type { PlannedPhoto } from './planCard';

const UPLOAD_TIMEOUT_MS = 5 * MINUTE_MS;

export interface UploadContext {
  client: AftermarkClient;
  userId: string;
  signal: AbortSignal;
  /** Receives each change of the server's entry for the photo. */
  onAttachmentChange(attachment: Attachment | null): void;
}

/** Safe to repeat after a failure at any step. Returns the reason when there is nothing to add. */
export async function uploadCardPhoto(
  { photo, takenAtMs }: PlannedPhoto,
  assessmentId: string,
  { client, userId, signal, onAttachmentChange }: UploadContext,
): Promise<string | null> {
  const { jpeg, sha256, widthPx, heightPx } = await photo.resizeFile();
  let id = photo.id;
  if (photo.attachment?.sha256 === sha256 && photo.attachment.addedById === userId) {
    id = photo.attachment.id;
  } else if (photo.attachment) {
    // Another user or browser began this upload, and only they could produce its bytes.
    await client.removeAttachment({ params: { id: photo.attachment.id }, signal });
    onAttachmentChange(null);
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
  onAttachmentChange(attachment);
  if (attachment.remoteKey !== null) return null;

  const body = new FormData();
  body.append(PHOTO_PART_NAME, jpeg);
  const { remoteKey } = await client.uploadPhoto({
    params: { id },
    body,
    signal,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  });
  onAttachmentChange({ ...attachment, remoteKey });
  return null;
}
