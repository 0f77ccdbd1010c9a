import type { PhotoRejection, PhotoSource, PhotoTarget } from '../types/photos';
import { addPhotos, deleteTemporaryFiles } from './addPhotos';
import type { UserContext } from './UserContext';

export function addCapturedPhoto(
  context: UserContext,
  { assessmentId, source, ...options }: PhotoTarget & { source: PhotoSource },
): Promise<PhotoRejection[]> {
  return addPhotos(context, assessmentId, [source], options).finally(() =>
    deleteTemporaryFiles(context, [source]),
  );
}
