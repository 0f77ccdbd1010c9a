import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@aftermark/domain';
import { saveAssessments } from '../repositories/assessmentRepository';
import { insertAttachment, listPhotosWithAttachments } from '../repositories/attachmentRepository';
import { appendPhoto, type NewPhoto } from '../repositories/photoEditRepository';
import { addUnreferencedFiles } from '../repositories/photoFileRepository';
import { findListRejection } from '../rules/photoRules';
import { deleteUnreferencedFiles } from '../sync/photoFiles';
import type { PhotoRejection, PhotoSource, PhotoTarget, PhotoTargetOptions } from '../types/photos';
import { changePhotoLists, prepareAddition } from './changePhotoLists';
import { findOrBuildDraft } from './editAssessment';
import type { UserContext } from './UserContext';

/** Photos leave this much space free, so that the database can still save the form. */
const RESERVED_SPACE_BYTES = 20 * 1024 * 1024;

interface ProcessedPhoto {
  source: PhotoSource;
  /** The resized temporary file. */
  uri: string;
  photo: NewPhoto;
}

/** A failure is ignored, because the operating system also clears the cache directory. */
export async function deleteTemporaryFiles(
  { services }: UserContext,
  files: readonly { uri: string }[],
): Promise<void> {
  await Promise.allSettled(files.map(file => services.files.deleteFile(file.uri)));
}

async function processPhoto(
  context: UserContext,
  source: PhotoSource,
): Promise<ProcessedPhoto | PhotoRejection> {
  const { files, imageResizer, ids } = context.services;
  const isStorageFull = async (): Promise<boolean> =>
    (await files.getFreeSpaceBytes()) < RESERVED_SPACE_BYTES;
  if (await isStorageFull()) return { source, reason: 'storage_full' };

  const image = await imageResizer
    .resizeImage(source.uri, { longEdgePx: PHOTO_LONG_EDGE_PX, quality: PHOTO_JPEG_QUALITY })
    .catch(() => null);
  if (!image) return { source, reason: (await isStorageFull()) ? 'storage_full' : 'unreadable' };

  const { uri, widthPx, heightPx } = image;
  const id = ids.createUuid();
  const photo: NewPhoto = {
    id,
    widthPx,
    heightPx,
    sha256: await files.computeSha256(uri),
    sizeBytes: await files.getSizeBytes(uri),
    relativePath: `photos/${context.getSession().user.id}/${id}.jpg`,
    takenAt: source.takenAtMs === null ? null : new Date(source.takenAtMs).toISOString(),
    lat: source.position?.lat ?? null,
    lng: source.position?.lng ?? null,
  };
  return { source, uri, photo };
}

/** The paths are journaled first, so a crash between a move and the commit leaves no orphan. */
async function storePhotos(
  context: UserContext,
  target: PhotoTarget,
  processedPhotos: ProcessedPhoto[],
): Promise<PhotoRejection[]> {
  const { assessmentId, newDraftFields } = target;
  const { files } = context.services;
  const rejections: PhotoRejection[] = [];
  const relativePaths = processedPhotos.map(({ photo }) => photo.relativePath);
  await context.database.runTransaction(transaction =>
    addUnreferencedFiles(transaction, relativePaths),
  );
  await changePhotoLists(context, async transaction => {
    if (newDraftFields) {
      const input = { id: assessmentId, fields: newDraftFields };
      await saveAssessments(transaction, [await findOrBuildDraft(context, transaction, input)]);
    }
    const addition = await prepareAddition(context, transaction, target);
    for (const { source, uri, photo } of processedPhotos) {
      const photos = await listPhotosWithAttachments(transaction, assessmentId);
      const reason = findListRejection(photos, photo.sha256, addition !== null);
      if (reason) {
        rejections.push({ source, reason });
      } else {
        await files.moveFile(uri, files.getDocumentUri(photo.relativePath));
        if (addition) await insertAttachment(transaction, assessmentId, photo, addition);
        else await appendPhoto(transaction, assessmentId, photo);
      }
    }
    return !addition && rejections.length < processedPhotos.length ? [assessmentId] : [];
  });
  return rejections;
}

async function importPhotos(
  context: UserContext,
  target: PhotoTarget,
  sources: readonly PhotoSource[],
): Promise<PhotoRejection[]> {
  const processedPhotos: ProcessedPhoto[] = [];
  const rejections: PhotoRejection[] = [];
  try {
    // One at a time, because a decoded camera image occupies about 50 MB.
    for (const source of sources) {
      const result = await processPhoto(context, source);
      if ('reason' in result) rejections.push(result);
      else processedPhotos.push(result);
    }
    if (processedPhotos.length === 0) return rejections;
    return [...rejections, ...(await storePhotos(context, target, processedPhotos))];
  } catch (error) {
    await deleteUnreferencedFiles(context);
    throw error;
  } finally {
    await deleteTemporaryFiles(context, processedPhotos);
  }
}

/**
 * Resizes `sources`, adds them to the record, and returns those that were not added. A submitted
 * record takes them as attachments. The caller deletes the source files.
 */
export function addPhotos(
  context: UserContext,
  assessmentId: string,
  sources: readonly PhotoSource[],
  options: PhotoTargetOptions = {},
): Promise<PhotoRejection[]> {
  return context.enqueuePhotoImport(() =>
    importPhotos(context, { ...options, assessmentId }, sources),
  );
}
