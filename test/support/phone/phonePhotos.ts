import { randomUUID } from 'node:crypto';
import { listPhotosWithAttachments } from '../../../mobile/src/repositories/attachmentRepository';
import type { LocalPhoto } from '../../../mobile/src/types/photos';
import type { TestPhone } from './testPhone';

/** Makes the picker return a temporary copy of each of `files`. */
export function setPickedFiles(
  { services }: TestPhone,
  files: Uint8Array[],
  fileNames: string[] = [],
): void {
  services.photoPicker.pickPhotos = () =>
    Promise.all(
      files.map(async (bytes, index) => {
        const uri = services.files.getCacheUri(randomUUID());
        await services.files.writeBytes(uri, bytes);
        return { uri, fileName: fileNames[index] ?? `IMG_${index}`, takenAt: null };
      }),
    );
}

export function readPhotos({ context }: TestPhone, assessmentId: string): Promise<LocalPhoto[]> {
  return listPhotosWithAttachments(context.database, assessmentId);
}

export function getPhotoUri({ services }: TestPhone, photo: LocalPhoto): string {
  return services.files.getDocumentUri(photo.relativePath!);
}

export async function countFiles({ context, services: { files } }: TestPhone) {
  const photoDirectoryUri = files.getDocumentUri(`photos/${context.getSession().user.id}`);
  return {
    storedCount: (await files.listFileNames(photoDirectoryUri)).length,
    temporaryCount: (await files.listFileNames(files.getCacheUri(''))).length,
  };
}
