import {
  findUnsupportedFormat,
  LIMITS,
  parseCaptureTimeMs,
  PHOTO_HEADER_BYTES,
  readPhotoCapture,
} from '@aftermark/domain';
import type { PhotoRejection, PhotoSource } from '../types/photos';
import { deleteTemporaryFiles } from './addPhotos';
import type { UserContext } from './UserContext';

/** Opens the photo library, and reads each photo's time and position before resizing drops them. */
export async function pickPhotos(
  context: UserContext,
  selectionLimit: number,
): Promise<{ sources: PhotoSource[]; rejections: PhotoRejection[] }> {
  const { photoPicker, files } = context.services;
  const sources: PhotoSource[] = [];
  const rejections: PhotoRejection[] = [];
  for (const [index, pickedPhoto] of (await photoPicker.pickPhotos(selectionLimit)).entries()) {
    const { uri, fileName, takenAt } = pickedPhoto;
    const reason =
      index < LIMITS.photosPerSelection
        ? findUnsupportedFormat(fileName ?? '')
        : 'selection_limit_reached';
    if (reason || uri === null) {
      rejections.push({ source: { uri, fileName }, reason: reason ?? 'unreadable' });
      if (uri !== null) await deleteTemporaryFiles(context, [{ uri }]);
    } else {
      const capture = await readPhotoCapture(files.readBytes(uri, PHOTO_HEADER_BYTES));
      const takenAtMs = capture.takenAtMs ?? parseCaptureTimeMs(takenAt ?? '');
      sources.push({ uri, fileName, ...capture, takenAtMs });
    }
  }
  return { sources, rejections };
}
