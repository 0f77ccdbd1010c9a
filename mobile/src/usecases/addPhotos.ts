import {
  LIMITS,
  PHOTO_JPEG_QUALITY,
  PHOTO_LONG_EDGE_PX,
  type AssessmentFields,
} from '@aftermark/domain';
import { saveAssessments } from '../repositories/assessmentRepository';
import { appendPhoto, type NewPhoto } from '../repositories/photoEditRepository';
import { addUnreferencedFiles } from '../repositories/photoFileRepository';
import { listPhotoEntries } from '../repositories/photoRepository';
import { deleteUnreferencedFiles } from '../sync/photoFiles';
import { ActionError } from '../types/errors';
import type { PhotoRejection, PhotoSource } from '../types/photos';
import { findListRejection, REJECTION_MESSAGES } from '../utils/photoRejections';
import { changePhotoLists } from './changePhotos';
import { findOrBuildDraft } from './editAssessment';
import { pickPhotos } from './pickPhotos';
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
  const { files, imageResizer, ids, clock } = context.services;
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
    takenAt: new Date(source.takenAtMs ?? clock.getTimeMs()).toISOString(),
    lat: source.position?.lat ?? null,
    lng: source.position?.lng ?? null,
  };
  return { source, uri, photo };
}

/** The paths are journaled first, so a crash between a move and the commit leaves no orphan. */
async function storePhotos(
  context: UserContext,
  assessmentId: string,
  processedPhotos: ProcessedPhoto[],
  newDraftFields?: AssessmentFields,
): Promise<PhotoRejection[]> {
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
    for (const { source, uri, photo } of processedPhotos) {
      const reason = findListRejection(
        await listPhotoEntries(transaction, assessmentId),
        photo.sha256,
      );
      if (reason) {
        rejections.push({ source, reason });
      } else {
        await files.moveFile(uri, files.getDocumentUri(photo.relativePath));
        await appendPhoto(transaction, assessmentId, photo);
      }
    }
    return rejections.length < processedPhotos.length ? [assessmentId] : [];
  });
  return rejections;
}

async function importPhotos(
  context: UserContext,
  assessmentId: string,
  sources: readonly PhotoSource[],
  newDraftFields?: AssessmentFields,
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
    return [
      ...rejections,
      ...(await storePhotos(context, assessmentId, processedPhotos, newDraftFields)),
    ];
  } catch (error) {
    await deleteUnreferencedFiles(context);
    throw error;
  } finally {
    await deleteTemporaryFiles(context, processedPhotos);
  }
}

/**
 * Resizes `sources`, appends them to the record and returns those that were not added. The caller
 * deletes the source files. With `newDraftFields`, the record is created with its first photos.
 */
export function addPhotos(
  context: UserContext,
  assessmentId: string,
  sources: readonly PhotoSource[],
  newDraftFields?: AssessmentFields,
): Promise<PhotoRejection[]> {
  return context.enqueuePhotoImport(() =>
    importPhotos(context, assessmentId, sources, newDraftFields),
  );
}

export function addCapturedPhoto(
  context: UserContext,
  { assessmentId, source }: { assessmentId: string; source: PhotoSource },
): Promise<PhotoRejection[]> {
  return addPhotos(context, assessmentId, [source]).finally(() =>
    deleteTemporaryFiles(context, [source]),
  );
}

export async function addPickedPhotos(
  context: UserContext,
  assessmentId: string,
): Promise<PhotoRejection[]> {
  const photos = await listPhotoEntries(context.database, assessmentId);
  const remainingCount = LIMITS.photosPerAssessment - photos.length;
  if (remainingCount <= 0)
    throw new ActionError('validation_failed', REJECTION_MESSAGES.limit_reached);
  const sources = await pickPhotos(context, remainingCount);
  return addPhotos(context, assessmentId, sources).finally(() =>
    deleteTemporaryFiles(context, sources),
  );
}
